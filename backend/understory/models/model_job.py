"""Bookkeeping of model calls. It holds no member text and does not sync."""

from datetime import date, datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import JobStatus
from understory.models.base import UserOwnedRow


class ModelJob(UserOwnedRow):
    __tablename__ = "model_jobs"
    __table_args__ = (Index(None, "requested_at", postgresql_where=text("status = 'pending'")),)

    kind: Mapped[str] = mapped_column(primary_key=True)
    request_id: Mapped[str] = mapped_column(primary_key=True)
    target_id: Mapped[str]
    status: Mapped[JobStatus]
    requested_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None]
    quota_date: Mapped[date | None]
