"""POST /sync: deduplicate the items, load their rows, merge, and write in bulk."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Text, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from understory.domain.enums import Entity, RejectionCode
from understory.domain.sync.merge import merge_changes
from understory.domain.sync.model import Change, MergeContext, RowKey, RowSet
from understory.domain.sync.rules import requires_subscription_history
from understory.errors import ApiError, ErrorCode
from understory.models import AppliedSyncItem, Base, Path, SubscriptionPeriod, SyncEpoch, db
from understory.schemas.items import SyncItem
from understory.schemas.rows import Row
from understory.schemas.sync import (
    AppliedResult,
    InvalidItem,
    RejectedResult,
    SyncResponse,
    SyncResult,
)
from understory.services.serialization import serialize_tombstone, serialize_values
from understory.services.sync_storage import load_row_set, store_row_set
from understory.services.user_transaction import UserTransaction, lock_user

_APPLIED_ITEMS = Base.metadata.tables[AppliedSyncItem.__tablename__]
_NEW_ITEM_IDS = (
    insert(_APPLIED_ITEMS)
    .from_select(
        ["user_id", "item_id"],
        select(
            bindparam("owner_id", type_=_APPLIED_ITEMS.c.user_id.type),
            func.unnest(bindparam("item_ids", type_=ARRAY(Text))),
        ),
    )
    .on_conflict_do_nothing()
    .returning(_APPLIED_ITEMS.c.item_id)
    .cte()
)
# The epoch shares this statement, so that checking it costs a push no round trip.
_RECORD_ITEM_IDS = select(
    SyncEpoch.value, select(func.array_agg(_NEW_ITEM_IDS.c.item_id)).scalar_subquery()
)


def push_items(
    user_id: str, items: Sequence[SyncItem | InvalidItem], sync_epoch: str | None
) -> SyncResponse:
    with lock_user(user_id) as transaction:
        changes = [_convert_item(item) for item in items if not isinstance(item, InvalidItem)]
        current_epoch, new_changes = _record_new_changes(user_id, changes)
        if sync_epoch not in (None, current_epoch):
            raise ApiError(ErrorCode.SYNC_EPOCH_CHANGED)
        row_keys = [_get_row_key(item) for item in items]
        rows = load_row_set(user_id, new_changes, filter(None, row_keys))

        rejections = merge_changes(rows, new_changes, _load_context(transaction, new_changes))

        store_row_set(transaction, rows)
        _forget_item_ids(user_id, list(rejections))
        is_subscriber = transaction.is_subscriber
        results = [
            _build_result(item, _serialize_row(rows, key, is_subscriber=is_subscriber), rejections)
            for item, key in zip(items, row_keys, strict=True)
        ]
        return SyncResponse(results=results, server_time=transaction.now)


def _get_row_key(item: SyncItem | InvalidItem) -> RowKey | None:
    if isinstance(item, InvalidItem):
        return item.row_key
    return Entity(item.entity), item.entity_id


def _convert_item(item: SyncItem) -> Change:
    return Change(
        item_id=item.id,
        entity=Entity(item.entity),
        row_id=item.entity_id,
        is_delete=item.op == "delete",
        fields=item.fields,
        base_text=item.base_text,
        updated_at=item.updated_at,
    )


def _record_new_changes(user_id: str, changes: list[Change]) -> tuple[str, list[Change]]:
    """Record the item ids; return the sync epoch and the changes with a new id, once each."""
    parameters = {"owner_id": user_id, "item_ids": [change.item_id for change in changes]}
    epoch, recorded_ids = db.session.connection().execute(_RECORD_ITEM_IDS, parameters).one()
    new_item_ids = set(recorded_ids or ())
    new_changes: dict[str, Change] = {}
    for change in changes:
        if change.item_id in new_item_ids:
            new_changes.setdefault(change.item_id, change)
    return epoch, list(new_changes.values())


def _forget_item_ids(user_id: str, item_ids: list[str]) -> None:
    """Remove the ids of rejected items, so that a retry is evaluated and not taken as applied."""
    if item_ids:
        db.session.execute(
            delete(AppliedSyncItem).where(
                AppliedSyncItem.user_id == user_id, AppliedSyncItem.item_id.in_(item_ids)
            )
        )


def _load_context(transaction: UserTransaction, changes: list[Change]) -> MergeContext:
    periods = []
    if not transaction.is_subscriber and any(map(requires_subscription_history, changes)):
        query = select(SubscriptionPeriod).where(SubscriptionPeriod.user_id == transaction.user.id)
        periods = [(period.starts_at, period.expires_at) for period in db.session.scalars(query)]
    return MergeContext(
        now=transaction.now,
        timezone=transaction.user.timezone,
        is_subscriber=transaction.is_subscriber,
        subscription_periods=periods,
        path_creation_times=_load_path_creation_times(transaction.user.id) if periods else {},
    )


def _load_path_creation_times(user_id: str) -> dict[str, datetime]:
    query = select(Path.id, Path.created_at).where(Path.user_id == user_id)
    return {row.id: row.created_at for row in db.session.execute(query)}


def _serialize_row(rows: RowSet, key: RowKey | None, *, is_subscriber: bool) -> Row | None:
    if key in rows.tombstone_versions:
        return serialize_tombstone(*key, rows.tombstone_versions[key])
    if key in rows.live_rows:
        return serialize_values(key[0], rows.live_rows[key], is_subscriber=is_subscriber)
    return None


def _build_result(
    item: SyncItem | InvalidItem, row: Row | None, rejections: dict[str, RejectionCode]
) -> SyncResult:
    code = RejectionCode.INVALID_ITEM if isinstance(item, InvalidItem) else rejections.get(item.id)
    if code is None and row is not None:
        return AppliedResult(id=item.id, row=row)
    return RejectedResult(id=item.id, code=code or RejectionCode.NOT_FOUND, row=row)
