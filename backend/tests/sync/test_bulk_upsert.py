from sqlalchemy import TypeDecorator

from tests.database_dump import dump_database
from tests.full_account import MARKER
from tests.sync_client import build_entry_item, build_habit_item
from understory.models import SYNCED_MODELS
from understory.models.base import WritableRow
from understory.models.encryption import EncryptedText


def test_pushed_text_is_stored_encrypted(device, row_id):
    device.push_item(build_entry_item(row_id, MARKER))

    assert device.pull_texts() == [MARKER]
    assert MARKER not in dump_database()


def test_writable_tables_use_no_custom_type_that_the_upsert_would_bypass():
    columns = [
        column
        for model in SYNCED_MODELS
        if issubclass(model, WritableRow)
        for column in model.__table__.c
        if isinstance(column.type, TypeDecorator)
    ]

    assert {type(column.type) for column in columns} == {EncryptedText}


def test_instant_with_an_extreme_offset_is_stored_in_utc(device, row_id):
    device.push_item(build_habit_item(row_id) | {"updatedAt": "2027-01-13T23:59:00+23:59"})

    assert device.pull_rows("habit")[0]["fields"]["updatedAt"] == "2027-01-13T00:00:00.000Z"
