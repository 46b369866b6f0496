"""An upsert of many rows as one statement with one JSON parameter.

executemany converts every value in Python and runs the statement once per row.
"""

from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Executable, Table, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from understory.models import db
from understory.models.encryption import EncryptedText, encrypt_text


def upsert_rows(table: Table, rows: Iterable[Mapping[str, Any]]) -> None:
    """Insert or replace rows, which map column names to values; each primary key occurs once."""
    # JSON bypasses the column types. A Fernet token is ASCII, which PostgreSQL reads as bytea.
    encrypted_names = [column.name for column in table.c if isinstance(column.type, EncryptedText)]
    records = [
        {**row, **{name: encrypt_text(row[name]) for name in encrypted_names}} for row in rows
    ]
    db.session.connection().execute(_build_upsert(table), {"records": to_json(records).decode()})


@cache
def _build_upsert(table: Table) -> Executable:
    column_names = table.c.keys()
    records = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("records", type_=Text), JSON)
    ).table_valued(*column_names)
    statement = insert(table).from_select(column_names, select(records))
    new_values = {column.name: column for column in statement.excluded if not column.primary_key}
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)
