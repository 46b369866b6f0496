"""The fields of each entity as devices receive them. A column that is not listed stays private."""

import datetime as dt

from pydantic import BaseModel

from understory.domain.enums import (
    AssessmentStatus,
    ChatRole,
    JobStatus,
    PathStatus,
    ReportSection,
    Root,
    SavedStepStatus,
    SubscriptionStatus,
    TaskDifficulty,
    TaskVariant,
)
from understory.schemas.base import Instant, ResponseModel


class RootLevels(BaseModel):
    self_direction: int
    connection: int
    financial_clarity: int
    growth_skill: int
    purpose: int
    body_energy: int


class RootNotes(BaseModel):
    self_direction: str
    connection: str
    financial_clarity: str
    growth_skill: str
    purpose: str
    body_energy: str


class Quote(ResponseModel):
    question_id: str
    text: str


class UserFields(ResponseModel):
    email: str
    display_name: str | None
    created_at: Instant
    timezone: str
    subscription_status: SubscriptionStatus
    subscription_expires_at: Instant | None
    ai_consent: bool
    ai_provider_name: str
    chat_quota_date: dt.date | None
    chat_message_count: int


class AssessmentFields(ResponseModel):
    status: AssessmentStatus
    safety_flag: bool
    flagged_question_ids: list[str]
    started_at: Instant
    completed_at: Instant | None


class AnswerFields(ResponseModel):
    assessment_id: str
    question_id: str
    root: Root
    text: str
    updated_at: Instant


class ReportFields(ResponseModel):
    assessment_id: str
    working: str
    avoiding: str
    key_gap: str
    working_quote: Quote | None
    avoiding_quote: Quote | None
    key_gap_quote: Quote | None
    root_notes: RootNotes
    root_levels: RootLevels
    focus_root: Root
    local_date: dt.date
    created_at: Instant


class ReportCorrectionFields(ResponseModel):
    report_id: str
    section: ReportSection
    text: str
    created_at: Instant
    updated_at: Instant


class PathFields(ResponseModel):
    report_id: str
    focus_root: Root
    start_date: dt.date
    cue: str | None
    reminder_time: str | None
    status: PathStatus
    created_at: Instant
    updated_at: Instant


class TaskContent(ResponseModel):
    """The part of a task that is null while the task is locked by subscription."""

    title: str | None
    body: str | None
    done_when: str | None
    minutes: int | None
    cue: str | None
    two_minute_version: str | None
    alternative: str | None


class DayTaskFields(TaskContent):
    path_id: str
    day_number: int
    root: Root
    completed_at: Instant | None
    completed_on: dt.date | None
    skipped_on: dt.date | None
    note: str | None
    variant: TaskVariant
    difficulty: TaskDifficulty | None
    updated_at: Instant


class HabitFields(ResponseModel):
    name: str
    weekdays: list[int]
    reminder_time: str | None
    archived: bool
    created_at: Instant
    updated_at: Instant


class HabitLogFields(ResponseModel):
    habit_id: str
    date: dt.date
    done: bool
    updated_at: Instant


class JournalEntryFields(ResponseModel):
    text: str
    local_date: dt.date
    conflict_source_id: str | None
    reflection: str | None
    reflection_root: Root | None
    reflection_status: JobStatus | None
    reflection_source_updated_at: Instant | None
    safety_flag: bool
    created_at: Instant
    updated_at: Instant


class ChatMessageFields(ResponseModel):
    role: ChatRole
    text: str
    safety_flag: bool
    reply_status: JobStatus | None
    reply_to_id: str | None
    next_step: str | None
    created_at: Instant


class SavedStepFields(ResponseModel):
    text: str
    status: SavedStepStatus
    created_at: Instant
    updated_at: Instant


class WeeklyLetterFields(ResponseModel):
    week_start: dt.date
    status: JobStatus
    title: str | None
    body: str | None
    root_levels: RootLevels | None
    created_at: Instant


class GoalFields(ResponseModel):
    title: str
    target_date: dt.date | None
    steps_status: JobStatus | None
    created_at: Instant
    updated_at: Instant


class GoalStepFields(ResponseModel):
    goal_id: str
    order: int
    text: str
    done: bool
    updated_at: Instant
