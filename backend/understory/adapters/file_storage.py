"""File storage interface and its S3 adapter."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO, Protocol, cast

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from understory.settings import StorageSettings


class FileStorageError(Exception):
    """The storage server was unreachable or refused the operation."""


class FileStorage(Protocol):
    def write_file(self, key: str, source: IO[bytes]) -> None:
        """Store the content of the seekable stream source under key."""

    def open_file(self, key: str) -> IO[bytes]:
        """Return a stream of the file's content, which the caller closes."""

    def delete_file(self, key: str) -> None:
        """Delete the file; a missing key is not an error."""


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise FileStorageError from error


class S3FileStorage:
    def __init__(self, settings: StorageSettings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            region_name=settings.s3_region,
            endpoint_url=settings.s3_endpoint_url,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key,
            config=Config(connect_timeout=3, read_timeout=10, retries={"total_max_attempts": 2}),
        )

    def write_file(self, key: str, source: IO[bytes]) -> None:
        with _translate_errors():
            self._client.put_object(Bucket=self._bucket, Key=key, Body=source)

    def open_file(self, key: str) -> IO[bytes]:
        with _translate_errors():
            return cast(IO[bytes], self._client.get_object(Bucket=self._bucket, Key=key)["Body"])

    def delete_file(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)
