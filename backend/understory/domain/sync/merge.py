"""Application of a batch of changes, in order, to a set of rows."""

from collections.abc import Iterable
from dataclasses import replace

from understory.domain.enums import Entity, RejectionCode
from understory.domain.sync.conflicts import preserve_unseen_text
from understory.domain.sync.fields import create_row, merge_fields
from understory.domain.sync.model import Change, ChangeRejectedError, MergeContext, RowSet
from understory.domain.sync.rules import get_parent_key, validate_delete, validate_upsert


def merge_changes(
    rows: RowSet, changes: Iterable[Change], context: MergeContext
) -> dict[str, RejectionCode]:
    """Apply changes to rows and return the rejection code of each item id that was refused."""
    rejections = {}
    for change in changes:
        try:
            _merge_change(rows, _clamp_time(change, context), context)
        except ChangeRejectedError as error:
            rejections[change.item_id] = error.code
    return rejections


def _clamp_time(change: Change, context: MergeContext) -> Change:
    """Limit updated_at to server time, so that a fast clock cannot outrank later edits."""
    return replace(change, updated_at=context.now) if change.updated_at > context.now else change


def _merge_change(rows: RowSet, change: Change, context: MergeContext) -> None:
    previous_row = rows.live_rows.get(change.key)
    if change.is_delete:
        _merge_delete(rows, change)
    elif change.key not in rows.tombstone_versions:  # A delete is final.
        _merge_upsert(rows, change, context)
    preserve_unseen_text(rows, change, previous_row, context)


def _merge_delete(rows: RowSet, change: Change) -> None:
    validate_delete(change)
    rows.delete_row(change.key)
    if change.entity is Entity.GOAL:
        for step_key in rows.get_goal_step_keys(change.row_id):
            rows.delete_row(step_key)


def _merge_upsert(rows: RowSet, change: Change, context: MergeContext) -> None:
    stored_row = rows.live_rows.get(change.key)
    if stored_row is None and get_parent_key(change) in rows.tombstone_versions:
        rows.delete_row(change.key)  # A step added offline to a goal that was deleted meanwhile.
        return
    validate_upsert(rows, change, context)
    row = merge_fields(stored_row, change, context) if stored_row else create_row(change)
    if row != stored_row:
        rows.write_row(change.entity, row)
