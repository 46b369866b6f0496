"""Rows as devices receive them: a union discriminated on entity."""

from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from understory.schemas.base import ResponseModel
from understory.schemas.fields import (
    AnswerFields,
    AssessmentFields,
    ChatMessageFields,
    DayTaskFields,
    GoalFields,
    GoalStepFields,
    HabitFields,
    HabitLogFields,
    JournalEntryFields,
    PathFields,
    ReportCorrectionFields,
    ReportFields,
    SavedStepFields,
    UserFields,
    WeeklyLetterFields,
)


class BaseRow(ResponseModel):
    """The part that all rows share. fields is null only in a tombstone."""

    id: str
    version: int
    deleted: bool


class UserRow(BaseRow):
    entity: Literal["user"]
    fields: UserFields | None


class AssessmentRow(BaseRow):
    entity: Literal["assessment"]
    fields: AssessmentFields | None


class AnswerRow(BaseRow):
    entity: Literal["answer"]
    fields: AnswerFields | None


class ReportRow(BaseRow):
    entity: Literal["report"]
    fields: ReportFields | None


class ReportCorrectionRow(BaseRow):
    entity: Literal["reportCorrection"]
    fields: ReportCorrectionFields | None


class PathRow(BaseRow):
    entity: Literal["path"]
    fields: PathFields | None


class DayTaskRow(BaseRow):
    entity: Literal["dayTask"]
    fields: DayTaskFields | None


class HabitRow(BaseRow):
    entity: Literal["habit"]
    fields: HabitFields | None


class HabitLogRow(BaseRow):
    entity: Literal["habitLog"]
    fields: HabitLogFields | None


class JournalEntryRow(BaseRow):
    entity: Literal["journalEntry"]
    fields: JournalEntryFields | None


class ChatMessageRow(BaseRow):
    entity: Literal["chatMessage"]
    fields: ChatMessageFields | None


class SavedStepRow(BaseRow):
    entity: Literal["savedStep"]
    fields: SavedStepFields | None


class WeeklyLetterRow(BaseRow):
    entity: Literal["weeklyLetter"]
    fields: WeeklyLetterFields | None


class GoalRow(BaseRow):
    entity: Literal["goal"]
    fields: GoalFields | None


class GoalStepRow(BaseRow):
    entity: Literal["goalStep"]
    fields: GoalStepFields | None


Row = TypeAliasType(
    "Row",
    Annotated[
        UserRow
        | AssessmentRow
        | AnswerRow
        | ReportRow
        | ReportCorrectionRow
        | PathRow
        | DayTaskRow
        | HabitRow
        | HabitLogRow
        | JournalEntryRow
        | ChatMessageRow
        | SavedStepRow
        | WeeklyLetterRow
        | GoalRow
        | GoalStepRow,
        Field(discriminator="entity"),
    ],
)


class RowsResponse(ResponseModel):
    rows: list[Row]
