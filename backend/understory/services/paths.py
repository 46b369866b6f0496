"""The start and the end of a 30-day path."""

from uuid import uuid4

from sqlalchemy import select

from understory.content.library import load_tasks
from understory.domain.enums import PathStatus
from understory.domain.path_days import is_path_finished
from understory.errors import ApiError, ErrorCode
from understory.models import DayTask, Path, Report, db
from understory.schemas.rows import Row
from understory.services.queries import find_active_path, find_latest_report, get_row, list_tasks
from understory.services.user_transaction import UserTransaction, lock_user


def start_path(user_id: str, report_id: str) -> list[Row]:
    """Return the path of the report and its tasks, creating them on the first call."""
    with lock_user(user_id) as transaction:
        report = get_row(Report, user_id, report_id)
        if report is not find_latest_report(user_id):
            raise ApiError(ErrorCode.REPORT_OUTDATED)
        query = select(Path).filter_by(user_id=user_id, report_id=report_id)
        path = db.session.scalar(query) or create_path(transaction, report)
        return transaction.serialize_rows(path, *list_tasks(path))


def create_path(transaction: UserTransaction, report: Report) -> Path:
    path = Path(
        id=str(uuid4()),
        report_id=report.id,
        focus_root=report.focus_root,
        start_date=transaction.today,
        created_at=transaction.now,
        updated_at=transaction.now,
    )
    transaction.save_row(path)
    for library_task in load_tasks(report.focus_root):
        task = DayTask(
            id=str(uuid4()),
            path_id=path.id,
            root=report.focus_root,
            updated_at=transaction.now,
            **library_task.model_dump(),
        )
        transaction.save_row(task)
    return path


def end_active_path(transaction: UserTransaction) -> None:
    if path := find_active_path(transaction.user.id):
        is_finished = is_path_finished(path.start_date, transaction.today)
        path.status = PathStatus.COMPLETED if is_finished else PathStatus.REPLACED
        transaction.save_row(path)
