"""The user and the records that belong to the account but do not sync."""

from datetime import date, datetime
from typing import ClassVar

from sqlalchemy import BigInteger, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import Entity, SubscriptionStatus
from understory.models.base import Base, UserOwnedRow
from understory.models.encryption import EncryptedText


class User(Base):
    __tablename__ = "users"
    entity: ClassVar[Entity] = Entity.USER

    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None] = mapped_column(EncryptedText)
    created_at: Mapped[datetime]
    timezone: Mapped[str]
    push_token: Mapped[str | None] = mapped_column(EncryptedText)
    ai_consent: Mapped[bool] = mapped_column(default=False)
    subscription_expires_at: Mapped[datetime | None]
    # The status that devices were last told about. Access is derived from the expiry time.
    published_subscription_status: Mapped[SubscriptionStatus] = mapped_column(
        default=SubscriptionStatus.NONE
    )
    chat_quota_date: Mapped[date | None]
    chat_message_count: Mapped[int] = mapped_column(default=0)

    # The version of this row itself.
    version: Mapped[int] = mapped_column(BigInteger, default=1)
    # The highest version of any row of this user.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=1)
    # Table name to its highest version, so that a pull skips unchanged tables.
    table_versions: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)


class SubscriptionPeriod(UserOwnedRow):
    """A paid interval; /sync judges an offline write by the periods that contain its time."""

    __tablename__ = "subscription_periods"

    expires_at: Mapped[datetime] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime]


class ExportFile(Base):
    """A stored export. The record outlives its owner until the file itself is deleted."""

    __tablename__ = "export_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str | None] = mapped_column(
        Uuid(as_uuid=False), ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime]
