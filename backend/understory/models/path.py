"""A 30-day path and its tasks."""

from datetime import date, datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import Entity, PathStatus, Root, TaskDifficulty, TaskVariant
from understory.models.base import WritableRow, reference_parent
from understory.models.encryption import EncryptedText


class Path(WritableRow):
    __tablename__ = "paths"
    __table_args__ = (
        reference_parent("report_id", "reports"),
        UniqueConstraint("user_id", "report_id"),
    )
    entity = Entity.PATH

    report_id: Mapped[str]
    focus_root: Mapped[Root]
    start_date: Mapped[date]
    cue: Mapped[str | None] = mapped_column(EncryptedText)
    reminder_time: Mapped[str | None]
    status: Mapped[PathStatus] = mapped_column(default=PathStatus.ACTIVE)
    created_at: Mapped[datetime]


class DayTask(WritableRow):
    __tablename__ = "day_tasks"
    __table_args__ = (
        reference_parent("path_id", "paths"),
        UniqueConstraint("user_id", "path_id", "day_number"),
        Index(None, "user_id", "completed_on"),
    )
    entity = Entity.DAY_TASK

    path_id: Mapped[str]
    day_number: Mapped[int]
    root: Mapped[Root]

    # Copied from the task library, so that a library edit does not change a started path.
    title: Mapped[str]
    body: Mapped[str]
    done_when: Mapped[str]
    minutes: Mapped[int]
    cue: Mapped[str]
    two_minute_version: Mapped[str]
    alternative: Mapped[str | None]

    completed_at: Mapped[datetime | None]
    completed_on: Mapped[date | None]
    skipped_on: Mapped[date | None]
    note: Mapped[str | None] = mapped_column(EncryptedText)
    variant: Mapped[TaskVariant] = mapped_column(default=TaskVariant.FULL)
    difficulty: Mapped[TaskDifficulty | None]
