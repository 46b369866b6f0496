"""Goals and their steps."""

from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import Entity, JobStatus
from understory.models.base import WritableRow, reference_parent
from understory.models.encryption import EncryptedText


class Goal(WritableRow):
    __tablename__ = "goals"
    entity = Entity.GOAL

    title: Mapped[str] = mapped_column(EncryptedText)
    target_date: Mapped[date | None]
    steps_status: Mapped[JobStatus | None]
    created_at: Mapped[datetime]


class GoalStep(WritableRow):
    __tablename__ = "goal_steps"
    __table_args__ = (reference_parent("goal_id", "goals"), Index(None, "user_id", "goal_id"))
    entity = Entity.GOAL_STEP

    goal_id: Mapped[str]
    order: Mapped[int]
    text: Mapped[str] = mapped_column(EncryptedText)
    done: Mapped[bool] = mapped_column(default=False)

    @property
    def is_edited(self) -> bool:
        """Whether the member created, edited or ticked this step."""
        return "text" in self.field_timestamps or "done" in self.field_timestamps
