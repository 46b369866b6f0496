"""A database that holds data at revision 0001 stays usable at the head revision."""

from pathlib import Path

import flask_migrate
import pytest
from sqlalchemy import make_url, select

from dev.database import create_database
from tests.factories import create_auth_headers
from tests.full_account import MARKER
from tests.sync_client import SyncClient, build_entry_item
from understory.domain.enums import Entity
from understory.models import Base, User, db
from understory.models.encryption import EncryptedJson, EncryptedText

REVISION_0001_DATA = Path(__file__).parents[1] / "data" / "revision_0001.sql"


@pytest.fixture
def settings(settings):
    url = make_url(settings.database_url)
    database_url = url.set(database=f"{url.database}_migration").render_as_string(
        hide_password=False
    )
    create_database(database_url, should_reset=True)
    return settings.model_copy(update={"database_url": database_url})


@pytest.fixture
def device(client):
    flask_migrate.upgrade(revision="0001")
    with db.engine.begin() as connection:
        connection.exec_driver_sql(REVISION_0001_DATA.read_text("utf-8"))
    flask_migrate.upgrade()
    return SyncClient(client, create_auth_headers(db.session.scalars(select(User)).one()))


@pytest.mark.usefixtures("device")
def test_every_encrypted_column_is_readable():
    values = {
        str(column): db.session.scalar(select(column))
        for table in Base.metadata.tables.values()
        for column in table.c
        if isinstance(column.type, EncryptedText | EncryptedJson)
    }

    assert values
    assert [name for name, value in values.items() if MARKER not in str(value)] == []


def test_first_sync_returns_every_entity(device):
    assert {row["entity"] for row in device.pull_page()["rows"]} == set(Entity)


def test_stored_entry_accepts_an_edit(device):
    (entry,) = device.pull_rows("journalEntry")

    device.push_item(build_entry_item(entry["id"], "Edited", base_text=MARKER))

    assert device.pull_texts() == ["Edited"]
