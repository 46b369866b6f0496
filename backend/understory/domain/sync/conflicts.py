"""Conflict copies: text is discarded only by someone who saw it."""

from dataclasses import replace
from uuid import UUID, uuid5

from understory.domain.enums import Entity
from understory.domain.instants import get_local_date
from understory.domain.sync.fields import create_row
from understory.domain.sync.model import Change, MergeContext, RowSet, RowValues
from understory.domain.sync.rules import get_text_field
from understory.domain.text import measure_text


def preserve_unseen_text(
    rows: RowSet, change: Change, previous_row: RowValues | None, context: MergeContext
) -> None:
    """Update the conflict copies of the row that change was just merged into."""
    text_field = get_text_field(change)
    if text_field is None:
        return
    _delete_seen_copies(rows, change)

    previous_text = previous_row[text_field] if previous_row else None
    incoming_text = None if change.is_delete else change.fields[text_field]
    current_text = rows.live_rows.get(change.key, {}).get(text_field)
    if incoming_text != current_text:
        _save_copy(rows, change, incoming_text, previous_row, context)
    elif previous_text not in (current_text, change.base_text):
        _save_copy(rows, change, previous_text, previous_row, context)


def _delete_seen_copies(rows: RowSet, change: Change) -> None:
    """Delete the copies that change supersedes; each autosave would otherwise leave one."""
    for copy in rows.get_conflict_copies(change.row_id):
        if copy["text"] == change.base_text:
            rows.delete_row((Entity.JOURNAL_ENTRY, copy["id"]))


def _save_copy(
    rows: RowSet,
    change: Change,
    text: str | None,
    source_row: RowValues | None,
    context: MergeContext,
) -> None:
    saved_texts = [copy["text"] for copy in rows.get_conflict_copies(change.row_id)]
    if text is None or measure_text(text) == 0 or text in saved_texts:
        return
    local_date = (
        change.fields.get("local_date")
        or (source_row or {}).get("local_date")
        or get_local_date(change.updated_at, context.timezone)
    )
    copy_change = replace(
        change,
        entity=Entity.JOURNAL_ENTRY,
        row_id=str(uuid5(UUID(change.item_id), "conflict-copy")),
        fields={"text": text, "local_date": local_date},
    )
    copy = create_row(copy_change) | {"conflict_source_id": change.row_id}
    rows.write_row(Entity.JOURNAL_ENTRY, copy)
