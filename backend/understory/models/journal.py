"""Journal entries, conflict copies included."""

from datetime import date, datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import Entity, JobStatus, Root
from understory.models.base import WritableRow
from understory.models.encryption import EncryptedText


class JournalEntry(WritableRow):
    __tablename__ = "journal_entries"
    __table_args__ = (
        Index(None, "user_id", "local_date"),
        Index(None, "user_id", "conflict_source_id"),
    )
    entity = Entity.JOURNAL_ENTRY

    text: Mapped[str] = mapped_column(EncryptedText)
    local_date: Mapped[date]
    created_at: Mapped[datetime]
    # The entry or task whose text this conflict copy preserves; the source may be deleted.
    conflict_source_id: Mapped[str | None]
    reflection: Mapped[str | None] = mapped_column(EncryptedText)
    reflection_root: Mapped[Root | None]
    reflection_status: Mapped[JobStatus | None]
    reflection_source_updated_at: Mapped[datetime | None]
    safety_flag: Mapped[bool] = mapped_column(default=False)
