"""Everything that may reach the language model: one closed document type per job."""

from collections.abc import Iterator
from datetime import date, datetime

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from understory.domain.enums import Root


class PromptData(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, frozen=True, hide_input_in_errors=True
    )


class AnswerData(PromptData):
    question_id: str
    root: Root
    question: str
    text: str


class ReportPromptData(PromptData):
    answers: list[AnswerData]


class ReportData(PromptData):
    working: str
    working_quote: str | None
    avoiding: str
    avoiding_quote: str | None
    key_gap: str
    key_gap_quote: str | None
    root_notes: dict[str, str]
    focus_root: Root


class CorrectionData(PromptData):
    section: str
    text: str


class TaskData(PromptData):
    day_number: int
    title: str
    status: str
    variant: str | None
    difficulty: str | None


class PathData(PromptData):
    focus_root: Root
    day_number: int
    is_finished: bool
    done_count: int
    cue: str | None
    recent_tasks: list[TaskData]


class GoalData(PromptData):
    title: str
    target_date: date | None
    step_count: int
    done_step_count: int
    next_step: str | None


class SavedStepData(PromptData):
    text: str
    status: str


class TurnData(PromptData):
    role: str
    text: str
    next_step: str | None


class ChatPromptData(PromptData):
    today: date
    report: ReportData | None
    corrections: list[CorrectionData]
    path: PathData | None
    goals: list[GoalData]
    saved_steps: list[SavedStepData]
    recent_turns: list[TurnData]
    message: str


class ReflectionPromptData(PromptData):
    focus_root: Root | None
    key_gap: str | None
    entry: str
    # Identifies the version that was read; it is not sent to the model.
    entry_updated_at: datetime | None = Field(default=None, exclude=True)


class GoalPromptData(PromptData):
    today: date
    focus_root: Root | None
    title: str
    target_date: date | None
    kept_steps: list[str]


class DoneTaskData(PromptData):
    weekday: str
    title: str
    root: Root
    variant: str
    difficulty: str | None


class ActivityCounts(PromptData):
    task_count: int
    habit_tick_count: int
    journal_entry_count: int
    active_day_count: int


class LetterPromptData(PromptData):
    week_start: date
    focus_root: Root | None
    key_gap: str | None
    counts: ActivityCounts
    previous_counts: ActivityCounts
    done_tasks: list[DoneTaskData]
    strengthened_roots: list[Root]


def iterate_texts(value: object) -> Iterator[str]:
    """Yield every string in value, descending into models, lists and dictionary values."""
    if isinstance(value, str):
        yield value
    elif isinstance(value, BaseModel):
        yield from iterate_texts(value.model_dump())
    elif isinstance(value, dict):
        yield from iterate_texts(list(value.values()))
    elif isinstance(value, list):
        for item in value:
            yield from iterate_texts(item)
