"""What the guide writes, and the member's responses to it."""

from datetime import date, datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import (
    ChatRole,
    ContentReportReason,
    Entity,
    JobStatus,
    SavedStepStatus,
)
from understory.models.base import SyncedRow, UserOwnedRow, WritableRow, reference_parent
from understory.models.encryption import EncryptedText


class ChatMessage(SyncedRow):
    __tablename__ = "chat_messages"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        UniqueConstraint("user_id", "reply_to_id"),
    )
    entity = Entity.CHAT_MESSAGE

    role: Mapped[ChatRole]
    text: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[datetime]
    safety_flag: Mapped[bool] = mapped_column(default=False)
    reply_status: Mapped[JobStatus | None]
    reply_to_id: Mapped[str | None]
    next_step: Mapped[str | None] = mapped_column(EncryptedText)


class SavedStep(WritableRow):
    __tablename__ = "saved_steps"
    __table_args__ = (reference_parent("id", "chat_messages"),)
    entity = Entity.SAVED_STEP

    text: Mapped[str] = mapped_column(EncryptedText)
    status: Mapped[SavedStepStatus]
    created_at: Mapped[datetime]


class WeeklyLetter(SyncedRow):
    __tablename__ = "weekly_letters"
    __table_args__ = (UniqueConstraint("user_id", "week_start"),)
    entity = Entity.WEEKLY_LETTER

    week_start: Mapped[date]
    status: Mapped[JobStatus]
    title: Mapped[str | None] = mapped_column(EncryptedText)
    body: Mapped[str | None] = mapped_column(EncryptedText)
    root_levels: Mapped[dict[str, int] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime]


class ContentReport(UserOwnedRow):
    """A member's complaint about one AI text, stored for the operator."""

    __tablename__ = "content_reports"

    id: Mapped[str] = mapped_column(primary_key=True)
    entity: Mapped[Entity]
    entity_id: Mapped[str]
    reason: Mapped[ContentReportReason]
    created_at: Mapped[datetime]
