"""What a device may write to each entity."""

from datetime import timedelta

from understory.domain.entitlement import FREE_DAY_COUNT
from understory.domain.enums import ChatRole, Entity, RejectionCode
from understory.domain.instants import get_local_date
from understory.domain.sync.model import (
    Change,
    ChangeRejectedError,
    MergeContext,
    RowKey,
    RowSet,
    RowValues,
)

DELETABLE_ENTITIES = (Entity.REPORT_CORRECTION, Entity.JOURNAL_ENTRY, Entity.GOAL, Entity.GOAL_STEP)

# The entities that a device can create, with the fields that the first item must carry.
_REQUIRED_FIELDS = {
    Entity.REPORT_CORRECTION: {"report_id", "section", "text"},
    Entity.HABIT: {"name", "weekdays"},
    Entity.HABIT_LOG: {"habit_id", "date", "done"},
    Entity.JOURNAL_ENTRY: {"text", "local_date"},
    Entity.SAVED_STEP: {"text", "status"},
    Entity.GOAL: {"title"},
    Entity.GOAL_STEP: {"goal_id", "order", "text"},
}
_PARENT_FIELDS = {
    Entity.REPORT_CORRECTION: (Entity.REPORT, "report_id"),
    Entity.HABIT_LOG: (Entity.HABIT, "habit_id"),
    Entity.GOAL_STEP: (Entity.GOAL, "goal_id"),
}
_TEXT_FIELDS = {Entity.JOURNAL_ENTRY: "text", Entity.DAY_TASK: "note"}


def get_parent_key(change: Change) -> RowKey | None:
    if change.entity is Entity.SAVED_STEP:
        return Entity.CHAT_MESSAGE, change.row_id
    if change.entity in _PARENT_FIELDS:
        parent_entity, field_name = _PARENT_FIELDS[change.entity]
        if field_name in change.fields:
            return parent_entity, change.fields[field_name]
    return None


def get_text_field(change: Change) -> str | None:
    """Return the field protected by conflict copies, if change replaces or deletes it."""
    field_name = _TEXT_FIELDS.get(change.entity)
    return field_name if change.is_delete or field_name in change.fields else None


def requires_subscription_history(change: Change) -> bool:
    return change.entity in {Entity.PATH, Entity.DAY_TASK, Entity.GOAL}


def validate_delete(change: Change) -> None:
    if change.entity not in DELETABLE_ENTITIES:
        raise ChangeRejectedError(RejectionCode.INVALID_ITEM)


def validate_upsert(rows: RowSet, change: Change, context: MergeContext) -> None:
    """Raise ChangeRejectedError unless the member may apply change."""
    stored_row = rows.live_rows.get(change.key)
    if change.entity is Entity.HABIT_LOG and change.row_id != _get_habit_log_id(change):
        raise ChangeRejectedError(RejectionCode.INVALID_ITEM)
    if _is_start_date_too_late(change, context):
        raise ChangeRejectedError(RejectionCode.INVALID_ITEM)
    if not (stored_row or _can_create_row(change)) or not _has_parent(rows, change):
        raise ChangeRejectedError(RejectionCode.NOT_FOUND)
    if _is_paid_change(change, stored_row) and not _is_entitled(change, stored_row, context):
        raise ChangeRejectedError(RejectionCode.SUBSCRIPTION_REQUIRED)


def _get_habit_log_id(change: Change) -> str:
    return f"{change.fields.get('habit_id')}:{change.fields.get('date')}"


def _is_start_date_too_late(change: Change, context: MergeContext) -> bool:
    if "start_date" not in change.fields:
        return False
    tomorrow = get_local_date(context.now, context.timezone) + timedelta(days=1)
    return bool(change.fields["start_date"] > tomorrow)


def _can_create_row(change: Change) -> bool:
    required_fields = _REQUIRED_FIELDS.get(change.entity)
    return required_fields is not None and required_fields <= change.fields.keys()


def _has_parent(rows: RowSet, change: Change) -> bool:
    parent_key = get_parent_key(change)
    if parent_key is None:
        return True
    parent = rows.live_rows.get(parent_key)
    if change.entity is Entity.SAVED_STEP:
        return parent is not None and parent["role"] is ChatRole.GUIDE
    return parent is not None


def _is_paid_change(change: Change, stored_row: RowValues | None) -> bool:
    if stored_row is None:
        return change.entity is Entity.GOAL
    if "start_date" in change.fields:
        return bool(change.fields["start_date"] > stored_row["start_date"])
    if change.fields.get("completed_at"):
        return stored_row["day_number"] > FREE_DAY_COUNT and stored_row["completed_at"] is None
    return False


def _is_entitled(change: Change, stored_row: RowValues | None, context: MergeContext) -> bool:
    """Accept a current subscriber too, so that a rejected item can be retried after a purchase."""
    # A change cannot predate its path, whatever time the device claims.
    path_id = (stored_row or {}).get("path_id", change.row_id)
    changed_at = max(change.updated_at, context.path_creation_times.get(path_id, change.updated_at))
    return context.is_subscriber or any(
        starts_at <= changed_at < expires_at
        for starts_at, expires_at in context.subscription_periods
    )
