"""The S3 adapter against SeaweedFS, which checks signatures."""

import shutil
from contextlib import closing
from io import BytesIO

import boto3
import pytest

from dev.production_stack.api_client import build_entry_item
from dev.production_stack.processes import ServerProcess, find_free_port, is_listening
from dev.production_stack.stack import run_production_stack
from understory.adapters.file_storage import FileStorageError, S3FileStorage
from understory.settings import StorageSettings

BUCKET = "exports"
ACCESS_KEY_ID, SECRET_ACCESS_KEY = "understory", "test-secret-access-key"


def build_seaweedfs_command(s3_port):
    """Use "weed server", because the admin ports of "weed mini" ignore -ip.bind."""
    ports = {"s3.port": s3_port, "s3.port.grpc": find_free_port(), "s3.port.iceberg": 0} | {
        f"{component}.{option}": find_free_port()
        for component in ("master", "volume", "filer")
        for option in ("port", "port.grpc")
    }
    return [
        *["weed", "server", "-s3", "-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"],
        *[
            "-master.telemetry=false",
            "-master.peers=none",
            "-master.volumeSizeLimitMB=64",
            "-volume.max=0",
        ],
        *["-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"],
        *[f"-{option}={port}" for option, port in ports.items()],
    ]


@pytest.fixture(scope="module")
def endpoint_url(tmp_path_factory):
    if shutil.which("weed") is None:
        pytest.fail("The S3 tests need SeaweedFS: put its weed program on PATH.", pytrace=False)
    port = find_free_port()
    server = ServerProcess(
        "seaweedfs",
        build_seaweedfs_command(port),
        tmp_path_factory.mktemp("seaweedfs"),
        is_ready=lambda: is_listening(port),
        environment={
            "AWS_ACCESS_KEY_ID": ACCESS_KEY_ID,
            "AWS_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY,
        },
    )
    try:
        server.start()
        yield f"http://127.0.0.1:{port}"
    finally:
        server.kill()


@pytest.fixture(scope="module")
def s3_client(endpoint_url):
    client = boto3.client(
        "s3",
        region_name="us-east-1",
        endpoint_url=endpoint_url,
        aws_access_key_id=ACCESS_KEY_ID,
        aws_secret_access_key=SECRET_ACCESS_KEY,
    )
    with closing(client):
        client.create_bucket(Bucket=BUCKET)
        # The first write waits for a volume, which can outlast the adapter's timeout.
        client.put_object(Bucket=BUCKET, Key="first", Body=b"content")
        yield client


@pytest.fixture(scope="module")
def storage_settings(endpoint_url, s3_client):  # noqa: ARG001
    return StorageSettings(
        s3_bucket=BUCKET,
        s3_region="us-east-1",
        s3_endpoint_url=endpoint_url,
        s3_access_key_id=ACCESS_KEY_ID,
        s3_secret_access_key=SECRET_ACCESS_KEY,
    )


@pytest.fixture(scope="module")
def stack(storage_settings):
    with run_production_stack(**{name.upper(): value for name, value in storage_settings}) as stack:
        yield stack


def list_export_keys(s3_client):
    listing = s3_client.list_objects_v2(Bucket=BUCKET, Prefix="exports/")
    return {item["Key"] for item in listing.get("Contents", [])}


def test_written_file_is_read_back(storage_settings):
    storage = S3FileStorage(storage_settings)
    content = bytes(range(256)) * 40_000

    storage.write_file("large", BytesIO(content))

    with closing(storage.open_file("large")) as stream:
        assert stream.read() == content


def test_deleted_file_cannot_be_read_and_can_be_deleted_again(storage_settings):
    storage = S3FileStorage(storage_settings)
    storage.write_file("deleted", BytesIO(b"content"))

    storage.delete_file("deleted")
    storage.delete_file("deleted")

    with pytest.raises(FileStorageError):
        storage.open_file("deleted")


def test_wrong_secret_raises(storage_settings):
    storage = S3FileStorage(storage_settings.model_copy(update={"s3_secret_access_key": "wrong"}))

    with pytest.raises(FileStorageError):
        storage.write_file("refused", BytesIO(b"content"))


def test_export_is_stored_and_streamed(device, s3_client):
    device.push_items([build_entry_item("Exported text")]).require_success()
    previous_keys = list_export_keys(s3_client)

    response = device.send_request("GET /export")

    (key,) = list_export_keys(s3_client) - previous_keys
    assert response.json["rows"][-1]["fields"]["text"] == "Exported text"
    assert s3_client.get_object(Bucket=BUCKET, Key=key)["Body"].read() == response.body


def test_deletion_removes_only_that_members_exports(stack, device, s3_client):
    stack.sign_in().send_request("GET /export").require_success()
    expected_keys = list_export_keys(s3_client)
    device.send_request("GET /export").require_success()

    device.send_request("DELETE /account", {"confirmation": "DELETE"}).require_success()

    assert list_export_keys(s3_client) == expected_keys
