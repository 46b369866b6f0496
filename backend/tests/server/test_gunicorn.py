"""The production entry point under gunicorn. The test's own app acts as a second API process."""

import json
import os
import socket
import subprocess
import sys
from contextlib import ExitStack, closing
from pathlib import Path
from urllib.request import Request, urlopen

import pytest
from pydantic import SecretStr

from dev.loopback import ObjectStoreServer, serve_in_thread
from tests.factories import create_auth_headers, create_habit, create_journal_entry, create_user
from tests.full_account import MARKER
from tests.server.loopback import LiveConnection
from understory.adapters.live_updates import SocketIoLiveUpdates


def format_variable(value):
    if isinstance(value, list):
        return ",".join(map(format_variable, value))
    return value.get_secret_value() if isinstance(value, SecretStr) else str(value or "")


@pytest.fixture(scope="module")
def object_store():
    with serve_in_thread(ObjectStoreServer()) as server:
        yield server


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("gunicorn") / "log"


@pytest.fixture(scope="module")
def port(migrated_database, base_settings, object_store, log_path):  # noqa: ARG001
    environment = {name.upper(): format_variable(value) for name, value in base_settings} | {
        "S3_BUCKET": "exports",
        "S3_ENDPOINT_URL": f"http://127.0.0.1:{object_store.server_address[1]}",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
    }
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        log_path.open("w") as log_file,
        subprocess.Popen(  # noqa: S603
            [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
            cwd=Path(__file__).parents[2],
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        ) as process,
    ):
        try:
            port = listener.getsockname()[1]
            fetch_json(port, "/health", {})
            yield port
        finally:
            process.terminate()


@pytest.fixture
def live_updates(base_settings):
    return SocketIoLiveUpdates(base_settings)


@pytest.fixture
def connect(port):
    with ExitStack() as stack:
        yield lambda auth: stack.enter_context(closing(LiveConnection(port, auth)))


def fetch_json(port, path, headers):
    request = Request(f"http://127.0.0.1:{port}{path}", headers=headers)
    with urlopen(request, timeout=30) as response:  # noqa: S310
        return json.load(response)


def build_auth(headers):
    return {"token": headers["Authorization"].removeprefix("Bearer ")}


@pytest.mark.parametrize("auth", [{}, {"token": "unknown"}, {"token": 7}])
def test_connection_without_a_valid_token_is_refused(connect, auth):
    assert connect(auth).handshake_packet == '44{"message":"unauthorized"}'


def test_change_reaches_only_its_owner(connect, user, headers):
    other_connection = connect(build_auth(create_auth_headers(create_user())))
    connection = connect(build_auth(headers))

    habit = create_habit(user)

    assert connection.receive_packet() == f'42["changed",{{"version":{habit.version}}}]'
    assert other_connection.receive_packet(timeout=0.1) is None


def test_sign_out_closes_only_that_session(client, connect, user, headers):
    connection = connect(build_auth(headers))
    other_connection = connect(build_auth(create_auth_headers(user)))

    client.post("/auth/signout", headers=headers)
    create_habit(user)

    assert connection.receive_packet() == "41"
    assert other_connection.receive_packet().startswith('42["changed"')


def test_deletion_closes_the_connections_of_other_sessions(client, connect, user, headers):
    connection = connect(build_auth(create_auth_headers(user)))

    client.delete("/account", json={"confirmation": "DELETE"}, headers=headers)

    assert connection.receive_packet() == "41"


def test_export_streams_from_the_object_store(port, user, headers, object_store):
    create_journal_entry(user, text=MARKER)

    document = fetch_json(port, "/export", headers)

    assert document["rows"][-1]["fields"]["text"] == MARKER
    assert document in map(json.loads, object_store.objects.values())


def test_request_is_logged_with_its_id_and_without_its_query(port, log_path):
    fetch_json(port, f"/health?text={MARKER}", {})

    log = log_path.read_text()

    entry = json.loads(log.splitlines()[-1])
    assert (entry["route"], entry["status"], len(entry["request_id"])) == ("/health", 200, 32)
    assert MARKER not in log
