"""Bulk reads and writes for a sync batch: a fixed number of statements per entity."""

from collections import defaultdict
from collections.abc import Iterable
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Executable, Table, Text, any_, bindparam, delete, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from understory.domain.enums import Entity
from understory.domain.sync.model import Change, RowKey, RowSet
from understory.domain.sync.rules import DELETABLE_ENTITIES, get_parent_key, get_text_field
from understory.models import TABLE_BY_ENTITY, TOMBSTONE_TABLE, db
from understory.services.bulk_upsert import upsert_rows
from understory.services.user_transaction import UserTransaction

# The column through which a change affects rows other than its own.
_DEPENDENT_COLUMN_NAMES = {Entity.JOURNAL_ENTRY: "conflict_source_id", Entity.GOAL_STEP: "goal_id"}


def load_row_set(user_id: str, changes: list[Change], result_keys: Iterable[RowKey]) -> RowSet:
    """Load the rows of result_keys, and the parents and dependents that changes need."""
    row_ids = _group_ids([*result_keys, *filter(None, map(get_parent_key, changes))])
    source_ids = _group_ids(filter(None, map(_get_dependents_key, changes)))
    connection = db.session.connection()
    rows = RowSet()

    for entity in (row_ids.keys() | source_ids.keys()) & TABLE_BY_ENTITY.keys():
        parameters = {"owner_id": user_id, "ids": row_ids[entity], "source_ids": source_ids[entity]}
        for row in connection.execute(_build_select(entity), parameters).all():
            rows.add_stored_row(entity, row._asdict())

    missing_ids = [
        row_id
        for entity in DELETABLE_ENTITIES
        for row_id in row_ids[entity]
        if (entity, row_id) not in rows.live_rows
    ]
    if missing_ids:
        query = select(TOMBSTONE_TABLE).where(_match_ids(TOMBSTONE_TABLE))
        for row in connection.execute(query, {"owner_id": user_id, "ids": missing_ids}):
            rows.tombstone_versions[row.entity, row.id] = row.version
    return rows


def store_row_set(transaction: UserTransaction, rows: RowSet) -> None:
    """Give each changed row its next version and write it."""
    written_ids = _group_ids(key for key in rows.changed_keys if key in rows.live_rows)
    deleted_ids = _group_ids(key for key in rows.changed_keys if key not in rows.live_rows)
    # Table order puts a parent's version before its children's.
    for entity in TABLE_BY_ENTITY:
        if entity in written_ids:
            _write_rows(transaction, rows, entity, written_ids[entity])
        if entity in deleted_ids:
            _delete_rows(transaction, rows, entity, deleted_ids[entity])


def _write_rows(transaction: UserTransaction, rows: RowSet, entity: Entity, ids: list[str]) -> None:
    table = TABLE_BY_ENTITY[entity]
    null_values = dict.fromkeys(table.c.keys()) | {"user_id": transaction.user.id}
    for row_id, version in zip(
        ids, transaction.allocate_versions(table.name, len(ids)), strict=True
    ):
        rows.live_rows[entity, row_id] = (
            null_values | rows.live_rows[entity, row_id] | {"version": version}
        )
    upsert_rows(table, (rows.live_rows[entity, row_id] for row_id in ids))


def _delete_rows(
    transaction: UserTransaction, rows: RowSet, entity: Entity, ids: list[str]
) -> None:
    table = TABLE_BY_ENTITY[entity]
    user_id = transaction.user.id
    versions = transaction.allocate_versions(TOMBSTONE_TABLE.name, len(ids))
    tombstones: list[dict[str, Any]] = []
    for row_id, version in zip(ids, versions, strict=True):
        rows.tombstone_versions[entity, row_id] = version
        tombstones.append({"user_id": user_id, "entity": entity, "id": row_id, "version": version})
    connection = db.session.connection()
    connection.execute(delete(table).where(_match_ids(table)), {"owner_id": user_id, "ids": ids})
    upsert_rows(TOMBSTONE_TABLE, tombstones)


def _get_dependents_key(change: Change) -> RowKey | None:
    """Return the entity of the rows that depend on the changed row, and the id they refer to."""
    if get_text_field(change):
        return Entity.JOURNAL_ENTRY, change.row_id
    if change.entity is Entity.GOAL and change.is_delete:
        return Entity.GOAL_STEP, change.row_id
    return None


def _group_ids(keys: Iterable[RowKey]) -> defaultdict[Entity, list[str]]:
    ids_by_entity: defaultdict[Entity, list[str]] = defaultdict(list)
    for entity, row_id in dict.fromkeys(keys):
        ids_by_entity[entity].append(row_id)
    return ids_by_entity


def _match_ids(
    table: Table, column_name: str = "id", parameter: str = "ids"
) -> ColumnElement[bool]:
    ids = bindparam(parameter, type_=ARRAY(Text))
    return (table.c.user_id == bindparam("owner_id")) & (table.c[column_name] == any_(ids))


@cache
def _build_select(entity: Entity) -> Executable:
    table = TABLE_BY_ENTITY[entity]
    conditions = [_match_ids(table)]
    if entity in _DEPENDENT_COLUMN_NAMES:
        conditions.append(_match_ids(table, _DEPENDENT_COLUMN_NAMES[entity], "source_ids"))
    return select(table).where(or_(*conditions))
