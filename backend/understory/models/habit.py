"""Habits and their daily logs."""

import datetime as dt

from sqlalchemy import Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import Entity
from understory.models.base import WritableRow, reference_parent
from understory.models.encryption import EncryptedText


class Habit(WritableRow):
    __tablename__ = "habits"
    entity = Entity.HABIT

    name: Mapped[str] = mapped_column(EncryptedText)
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    reminder_time: Mapped[str | None]
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[dt.datetime]


class HabitLog(WritableRow):
    __tablename__ = "habit_logs"
    __table_args__ = (reference_parent("habit_id", "habits"), Index(None, "user_id", "date"))
    entity = Entity.HABIT_LOG

    habit_id: Mapped[str]
    date: Mapped[dt.date]
    done: Mapped[bool]
