"""Declarative base, and the columns and constraints that member tables share."""

import enum
from datetime import datetime
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    BigInteger,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Text,
    Uuid,
    event,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, Mapper, mapped_column

from understory.domain.enums import Entity


def _get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=_get_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata)


class UserOwnedRow(Base):
    """A row whose primary key starts with its owner, and which is deleted with the owner."""

    __abstract__ = True

    user_id: Mapped[str] = mapped_column(
        Uuid(as_uuid=False),
        ForeignKey("users.id", ondelete="CASCADE"),
        primary_key=True,
        sort_order=-2,
    )


class VersionedRow(UserOwnedRow):
    """A row that /changes returns once its version exceeds the device's cursor."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    version: Mapped[int] = mapped_column(BigInteger)


@event.listens_for(VersionedRow, "instrument_class", propagate=True)
def _add_version_index(mapper: Mapper[VersionedRow], _model: type[VersionedRow]) -> None:
    Index(None, mapper.local_table.c.user_id, mapper.local_table.c.version)


class SyncedRow(VersionedRow):
    """A live row of one entity. A deleted row is removed and leaves a Tombstone."""

    __abstract__ = True

    entity: ClassVar[Entity]


class WritableRow(SyncedRow):
    """A row with fields that devices write through /sync."""

    __abstract__ = True

    updated_at: Mapped[datetime]
    # Column name to the epoch milliseconds of its last winning write.
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)


def reference_parent(column_name: str, parent_table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key within one user's rows, checked at commit so write order is free."""
    return ForeignKeyConstraint(
        ["user_id", column_name],
        [f"{parent_table_name}.user_id", f"{parent_table_name}.id"],
        deferrable=True,
        initially="DEFERRED",
    )
