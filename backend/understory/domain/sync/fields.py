"""Field-level merge of one upsert into one row."""

from understory.domain.enums import Entity
from understory.domain.instants import convert_to_epoch_milliseconds, get_local_date
from understory.domain.sync.model import Change, MergeContext, RowValues

# Values of a new row's required columns that its first item need not, or cannot, carry.
_INITIAL_VALUES: dict[Entity, RowValues] = {
    Entity.HABIT: {"archived": False},
    Entity.JOURNAL_ENTRY: {"safety_flag": False},
    Entity.GOAL_STEP: {"done": False},
}
# These fields move in one direction only, whatever the order of writes.
_MONOTONIC_FIELDS = {"completed_at", "completed_on", "start_date"}


def create_row(change: Change) -> RowValues:
    timestamp = convert_to_epoch_milliseconds(change.updated_at)
    return {
        **_INITIAL_VALUES.get(change.entity, {}),
        **change.fields,
        "id": change.row_id,
        "created_at": change.updated_at,
        "updated_at": change.updated_at,
        "field_timestamps": dict.fromkeys(change.fields, timestamp),
    }


def merge_fields(row: RowValues, change: Change, context: MergeContext) -> RowValues:
    """Return row with the fields of change that win.

    A tie goes to change: the items of a device with a fast clock all clamp to the same instant
    and must still apply in order.
    """
    timestamp = convert_to_epoch_milliseconds(change.updated_at)
    winning_fields = {
        name: value
        for name, value in change.fields.items()
        if name not in _MONOTONIC_FIELDS
        and timestamp >= row["field_timestamps"].get(name, timestamp)
    }
    winning_fields |= _merge_completion(row, change, context) | _merge_start_date(row, change)
    if not winning_fields:
        return row
    return {
        **row,
        **winning_fields,
        "updated_at": max(row["updated_at"], change.updated_at),
        "field_timestamps": row["field_timestamps"] | dict.fromkeys(winning_fields, timestamp),
    }


def _merge_completion(row: RowValues, change: Change, context: MergeContext) -> RowValues:
    """Keep the earliest completion, together with its local date."""
    if not change.fields.get("completed_at"):
        return {}
    completed_at = min(change.fields["completed_at"], context.now)
    if row["completed_at"] is not None and row["completed_at"] <= completed_at:
        return {}
    completed_on = change.fields.get("completed_on") or get_local_date(
        completed_at, context.timezone
    )
    return {"completed_at": completed_at, "completed_on": completed_on}


def _merge_start_date(row: RowValues, change: Change) -> RowValues:
    start_date = change.fields.get("start_date")
    return {"start_date": start_date} if start_date and start_date > row["start_date"] else {}
