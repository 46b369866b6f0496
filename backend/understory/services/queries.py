"""Reads of one user's rows that several services share."""

from typing import TypeVar

from sqlalchemy import select

from understory.domain.enums import PathStatus
from understory.errors import ApiError, ErrorCode
from understory.models import DayTask, Path, Report, SyncedRow, db

RowType = TypeVar("RowType", bound=SyncedRow)


def get_row(model: type[RowType], user_id: str, row_id: str) -> RowType:
    """Return the user's row, or raise not_found."""
    row = db.session.get(model, (user_id, row_id))
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return row


def find_latest_report(user_id: str) -> Report | None:
    # A report is never modified, so its version records the order of creation.
    query = select(Report).filter_by(user_id=user_id).order_by(Report.version.desc()).limit(1)
    return db.session.scalar(query)


def find_active_path(user_id: str) -> Path | None:
    return db.session.scalar(select(Path).filter_by(user_id=user_id, status=PathStatus.ACTIVE))


def list_tasks(path: Path) -> list[DayTask]:
    query = select(DayTask).filter_by(user_id=path.user_id, path_id=path.id)
    return list(db.session.scalars(query.order_by(DayTask.day_number)))
