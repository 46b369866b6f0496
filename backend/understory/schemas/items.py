"""Sync items. Each ItemFields type is the allowlist of one entity's client-writable fields."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StrictBool, StrictInt, StringConstraints, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypeAliasType, TypedDict

from understory.domain.enums import ReportSection, SavedStepStatus, TaskDifficulty, TaskVariant
from understory.schemas.base import (
    UUID_PATTERN,
    RequestDate,
    RequestInstant,
    RequestModel,
    Text,
    TimeOfDay,
    TrimmedText,
    Uuid,
    limit_length,
)

# A UUID, with the ":<date>" suffix of a habit log or the ":<number>" suffix of a server-made row.
RowId = Annotated[str, StringConstraints(pattern=f"^{UUID_PATTERN}(:[0-9-]{{1,10}})?$")]
StepText = Annotated[TrimmedText, limit_length(1, 200)]
Weekday = Annotated[StrictInt, Field(ge=0, le=6)]


@with_config(ConfigDict(alias_generator=to_camel, extra="forbid"))
class ItemFields(TypedDict):
    pass


class ReportCorrectionItemFields(ItemFields, total=False):
    report_id: RowId
    section: ReportSection
    text: Annotated[TrimmedText, limit_length(1, 1000)]


class PathItemFields(ItemFields, total=False):
    start_date: RequestDate
    cue: Annotated[TrimmedText, limit_length(1, 60)] | None
    reminder_time: TimeOfDay | None


class DayTaskItemFields(ItemFields, total=False):
    completed_at: RequestInstant | None
    completed_on: RequestDate | None
    skipped_on: RequestDate | None
    note: Annotated[Text, limit_length(0, 1000)] | None
    variant: TaskVariant
    difficulty: TaskDifficulty | None


class HabitItemFields(ItemFields, total=False):
    name: Annotated[TrimmedText, limit_length(1, 60)]
    weekdays: Annotated[list[Weekday], Field(min_length=1, max_length=7)]
    reminder_time: TimeOfDay | None
    archived: StrictBool


class HabitLogItemFields(ItemFields, total=False):
    habit_id: RowId
    date: RequestDate
    done: StrictBool


class JournalEntryItemFields(ItemFields, total=False):
    text: Annotated[Text, limit_length(1, 10_000)]
    local_date: RequestDate


class SavedStepItemFields(ItemFields, total=False):
    text: StepText
    status: SavedStepStatus


class GoalItemFields(ItemFields, total=False):
    title: Annotated[TrimmedText, limit_length(1, 80)]
    target_date: RequestDate | None


class GoalStepItemFields(ItemFields, total=False):
    goal_id: RowId
    order: Annotated[StrictInt, Field(ge=0, le=1_000_000)]
    text: StepText
    done: StrictBool


class BaseItem(RequestModel):
    id: Uuid
    entity_id: RowId
    op: Literal["upsert", "delete"]
    base_text: Text | None = None
    updated_at: RequestInstant


class ReportCorrectionItem(BaseItem):
    entity: Literal["reportCorrection"]
    fields: ReportCorrectionItemFields


class PathItem(BaseItem):
    entity: Literal["path"]
    fields: PathItemFields


class DayTaskItem(BaseItem):
    entity: Literal["dayTask"]
    fields: DayTaskItemFields


class HabitItem(BaseItem):
    entity: Literal["habit"]
    fields: HabitItemFields


class HabitLogItem(BaseItem):
    entity: Literal["habitLog"]
    fields: HabitLogItemFields


class JournalEntryItem(BaseItem):
    entity: Literal["journalEntry"]
    fields: JournalEntryItemFields


class SavedStepItem(BaseItem):
    entity: Literal["savedStep"]
    fields: SavedStepItemFields


class GoalItem(BaseItem):
    entity: Literal["goal"]
    fields: GoalItemFields


class GoalStepItem(BaseItem):
    entity: Literal["goalStep"]
    fields: GoalStepItemFields


SyncItem = TypeAliasType(
    "SyncItem",
    Annotated[
        ReportCorrectionItem
        | PathItem
        | DayTaskItem
        | HabitItem
        | HabitLogItem
        | JournalEntryItem
        | SavedStepItem
        | GoalItem
        | GoalStepItem,
        Field(discriminator="entity"),
    ],
)
