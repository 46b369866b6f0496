"""Bookkeeping tables of the sync protocol."""

from sqlalchemy import Uuid
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import Entity
from understory.models.base import Base, UserOwnedRow, VersionedRow


class Tombstone(VersionedRow):
    __tablename__ = "tombstones"

    entity: Mapped[Entity] = mapped_column(primary_key=True)


class AppliedSyncItem(UserOwnedRow):
    """The id of an applied item, which makes a repeated delivery a no-op."""

    __tablename__ = "applied_sync_items"

    item_id: Mapped[str] = mapped_column(primary_key=True)


class SyncEpoch(Base):
    """A single row whose value changes after a restore from backup."""

    __tablename__ = "sync_epoch"

    value: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
