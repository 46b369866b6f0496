import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from tests.database_dump import dump_database
from tests.factories import create_auth_headers
from tests.full_account import MARKER, create_full_account
from understory.app import create_app
from understory.models import db

NEW_KEY = SecretStr(Fernet.generate_key().decode())


@pytest.fixture
def restart_with_keys(settings, adapters):
    """Return a function that creates another application on the same database."""
    apps = []

    def create_app_with_keys(*keys):
        apps.append(create_app(settings.model_copy(update={"encryption_keys": keys}), adapters))
        return apps[-1]

    yield create_app_with_keys
    for app in apps:
        with app.app_context():
            db.engine.dispose()


def test_member_text_is_in_no_column(app):  # noqa: ARG001
    user = create_full_account()

    dump = dump_database()

    assert user.email in dump
    assert MARKER not in dump


def test_rotation_makes_the_old_key_unnecessary(client, settings, restart_with_keys):
    headers = create_auth_headers(create_full_account())
    expected_document = client.get("/export", headers=headers).json
    rotating_app = restart_with_keys(NEW_KEY, *settings.encryption_keys)

    with rotating_app.app_context():
        result = rotating_app.test_cli_runner().invoke(args=["rotate-encryption-key"])

    assert result.exit_code == 0
    new_client = restart_with_keys(NEW_KEY).test_client()
    assert new_client.get("/export", headers=headers, buffered=True).json == expected_document


def test_missing_key_is_an_error_and_not_empty_text(app, restart_with_keys):  # noqa: ARG001
    headers = create_auth_headers(create_full_account())

    response = restart_with_keys(NEW_KEY).test_client().get("/changes?since=0", headers=headers)

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
