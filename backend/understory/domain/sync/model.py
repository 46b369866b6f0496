"""Inputs and working state of a merge."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from understory.domain.enums import Entity, RejectionCode

RowKey = tuple[Entity, str]
# Column name to value.
RowValues = dict[str, Any]

UNASSIGNED_VERSION = 0


class ChangeRejectedError(Exception):
    def __init__(self, code: RejectionCode) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True)
class Change:
    """A sync item whose field values are valid. fields is keyed by column name."""

    item_id: str
    entity: Entity
    row_id: str
    is_delete: bool
    fields: Mapping[str, Any]
    base_text: str | None
    updated_at: datetime

    @property
    def key(self) -> RowKey:
        return self.entity, self.row_id


@dataclass(frozen=True)
class MergeContext:
    now: datetime
    timezone: str
    is_subscriber: bool
    subscription_periods: Sequence[tuple[datetime, datetime]]
    path_creation_times: Mapping[str, datetime] = field(default_factory=dict)


@dataclass
class RowSet:
    """The rows that a batch can affect, and a record of which ones the merge changed."""

    live_rows: dict[RowKey, RowValues] = field(default_factory=dict)
    tombstone_versions: dict[RowKey, int] = field(default_factory=dict)
    changed_keys: dict[RowKey, None] = field(default_factory=dict)  # An ordered set.
    _copy_keys: defaultdict[str, list[RowKey]] = field(default_factory=lambda: defaultdict(list))

    def add_stored_row(self, entity: Entity, row: RowValues) -> None:
        key = (entity, row["id"])
        if row.get("conflict_source_id") and key not in self.live_rows:
            self._copy_keys[row["conflict_source_id"]].append(key)
        self.live_rows[key] = row

    def write_row(self, entity: Entity, row: RowValues) -> None:
        self.add_stored_row(entity, row)
        self.changed_keys[entity, row["id"]] = None

    def delete_row(self, key: RowKey) -> None:
        if key not in self.tombstone_versions:
            self.live_rows.pop(key, None)
            self.tombstone_versions[key] = UNASSIGNED_VERSION
            self.changed_keys[key] = None

    def get_conflict_copies(self, source_id: str) -> list[RowValues]:
        return [self.live_rows[key] for key in self._copy_keys[source_id] if key in self.live_rows]

    def get_goal_step_keys(self, goal_id: str) -> list[RowKey]:
        return [key for key, row in self.live_rows.items() if row.get("goal_id") == goal_id]
