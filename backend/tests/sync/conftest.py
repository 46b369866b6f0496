import pytest

from tests.factories import create_auth_headers, create_subscriber, generate_id
from tests.sync_client import SyncClient


@pytest.fixture
def device(client, headers):
    return SyncClient(client, headers)


@pytest.fixture
def subscriber(app):  # noqa: ARG001
    return create_subscriber()


@pytest.fixture
def subscriber_device(client, subscriber):
    return SyncClient(client, create_auth_headers(subscriber))


@pytest.fixture
def row_id():
    return generate_id()
