"""GET /changes: the rows of one user above a version, read from one snapshot."""

from collections.abc import Iterator
from operator import attrgetter

from sqlalchemy import Connection, Select, Table, bindparam, select, union_all

from understory.domain.entitlement import is_subscribed
from understory.errors import AccountDeletedError
from understory.models import TABLE_BY_ENTITY, TOMBSTONE_TABLE, SyncEpoch, User
from understory.runtime import get_current_time
from understory.schemas.rows import Row
from understory.schemas.sync import ChangesResponse
from understory.services.serialization import (
    serialize_tombstone,
    serialize_user_values,
    serialize_values,
)
from understory.services.snapshot import open_snapshot

PAGE_SIZE = 500

_SELECT_USER = select(User.__table__, select(SyncEpoch.value).label("sync_epoch")).where(
    User.id == bindparam("user_id")
)


def _build_page_query(table: Table) -> Select[*tuple[object, ...]]:
    columns = [column for column in table.c if column.name not in {"user_id", "field_timestamps"}]
    return select(*columns).where(
        table.c.user_id == bindparam("user_id"),
        table.c.version > bindparam("since"),
        table.c.version <= bindparam("cursor"),
    )


_PAGE_QUERIES = {
    table: _build_page_query(table) for table in (*TABLE_BY_ENTITY.values(), TOMBSTONE_TABLE)
}
_ENTITY_BY_TABLE = {table: entity for entity, table in TABLE_BY_ENTITY.items()}


def pull_changes(user_id: str, since: int) -> ChangesResponse:
    now = get_current_time()
    with open_snapshot() as connection:
        user = connection.execute(_SELECT_USER, {"user_id": user_id}).mappings().first()
        if user is None:
            raise AccountDeletedError
        changed_tables = [
            table for table in _PAGE_QUERIES if user["table_versions"].get(table.name, 0) > since
        ]
        page = {"user_id": user_id, "since": since, "cursor": user["sync_version"]}
        if changed_tables and page["cursor"] - since > PAGE_SIZE:
            page["cursor"] = _find_page_end(connection, changed_tables, page) or page["cursor"]
        is_subscriber = is_subscribed(user["subscription_expires_at"], now)
        rows = list(_load_rows(connection, changed_tables, page, is_subscriber=is_subscriber))

    if since < user["version"] <= page["cursor"]:
        rows.append(serialize_user_values(dict(user), now))
    return ChangesResponse(
        rows=sorted(rows, key=attrgetter("version")),
        cursor=page["cursor"],
        has_more=page["cursor"] < user["sync_version"],
        sync_epoch=user["sync_epoch"],
        server_time=now,
    )


def _find_page_end(connection: Connection, tables: list[Table], page: dict[str, int]) -> int | None:
    """Return the version of the row that fills the page, or None if fewer rows remain."""
    first_versions = [
        _PAGE_QUERIES[table]
        .with_only_columns(table.c.version)
        .order_by(table.c.version)
        .limit(PAGE_SIZE)
        for table in tables
    ]
    versions = union_all(*first_versions).subquery()
    query = select(versions.c.version).order_by(versions.c.version).offset(PAGE_SIZE - 1).limit(1)
    page_end: int | None = connection.scalar(query, page)
    return page_end


def _load_rows(
    connection: Connection, tables: list[Table], page: dict[str, int], *, is_subscriber: bool
) -> Iterator[Row]:
    for table in tables:
        result = connection.execute(_PAGE_QUERIES[table], page)
        column_names = tuple(result.keys())
        for row in result.all():
            if table is TOMBSTONE_TABLE:
                yield serialize_tombstone(row.entity, row.id, row.version)
            else:
                values = dict(zip(column_names, row, strict=True))  # Faster than Row._asdict.
                yield serialize_values(_ENTITY_BY_TABLE[table], values, is_subscriber=is_subscriber)
