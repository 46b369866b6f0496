"""The weekly letter: at most one per user and week, on demand or on schedule."""

from contextlib import suppress
from datetime import date
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from understory.domain.enums import JobStatus
from understory.domain.letter_schedule import WEEK, get_previous_week_start, is_letter_due
from understory.domain.model_outputs import LetterOutput
from understory.domain.prompt_data import LetterPromptData
from understory.domain.root_levels import calculate_weekly_levels, select_strengthened_roots
from understory.errors import AccountDeletedError
from understory.models import User, WeeklyLetter, db
from understory.runtime import get_current_time
from understory.schemas.rows import Row
from understory.services.model_jobs.feature import ModelFeature
from understory.services.model_jobs.submission import create_job, enqueue_job, submit_job
from understory.services.queries import find_latest_report
from understory.services.subscriptions import require_subscription
from understory.services.user_transaction import UserTransaction, lock_user
from understory.services.weekly_activity import count_activity, list_done_tasks


def request_letter(user_id: str, request_id: str) -> list[Row]:
    """Return last week's letter, started if necessary; no row if that week had no activity."""
    with lock_user(user_id) as transaction:
        require_subscription(transaction)
        if letter := prepare_letter(transaction):
            submit_job(transaction, LETTER_FEATURE, request_id, letter)
        letter = _find_letter(user_id, get_previous_week_start(transaction.today))
        return transaction.serialize_rows(letter) if letter else []


def schedule_letters() -> None:
    """Start last week's letter for each consenting subscriber for whom it is due."""
    now = get_current_time()
    latest_week_start = (
        select(func.max(WeeklyLetter.week_start))
        .where(WeeklyLetter.user_id == User.id, WeeklyLetter.status != JobStatus.FAILED)
        .scalar_subquery()
    )
    query = select(User.id, User.timezone, latest_week_start).where(
        User.subscription_expires_at > now, User.ai_consent
    )
    for user_id, timezone, week_start in db.session.execute(query).all():
        local_time = now.astimezone(ZoneInfo(timezone))
        if is_letter_due(local_time) and week_start != get_previous_week_start(local_time.date()):
            with suppress(AccountDeletedError), lock_user(user_id) as transaction:
                if letter := prepare_letter(transaction):
                    job = create_job(transaction, LETTER_FEATURE, letter.id, letter)
                    enqueue_job(transaction, job)


def prepare_letter(transaction: UserTransaction) -> WeeklyLetter | None:
    """Return last week's letter as pending, or None if it needs no job or had no activity."""
    week_start = get_previous_week_start(transaction.today)
    letter = _find_letter(transaction.user.id, week_start)
    if letter is not None and letter.status is not JobStatus.FAILED:
        return None
    if count_activity(transaction.user.id, week_start).active_day_count == 0:
        return None
    letter = letter or WeeklyLetter(
        id=str(uuid4()), week_start=week_start, created_at=transaction.now
    )
    LETTER_FEATURE.set_status(transaction, letter, JobStatus.PENDING)
    return letter


def _find_letter(user_id: str, week_start: date) -> WeeklyLetter | None:
    return db.session.scalar(select(WeeklyLetter).filter_by(user_id=user_id, week_start=week_start))


class LetterFeature(ModelFeature[WeeklyLetter, LetterPromptData, LetterOutput]):
    kind = "letter"
    target_type = WeeklyLetter
    output_type = LetterOutput
    rate_limit = "10 per hour"

    def get_input_texts(self, target: WeeklyLetter) -> list[str]:
        """Return no texts: a letter is written from counts and library titles."""
        return []

    def build_data(self, transaction: UserTransaction, target: WeeklyLetter) -> LetterPromptData:
        user_id = transaction.user.id
        report = find_latest_report(user_id)
        done_tasks = list_done_tasks(user_id, target.week_start)
        return LetterPromptData(
            week_start=target.week_start,
            focus_root=report.focus_root if report else None,
            key_gap=report.key_gap if report else None,
            counts=count_activity(user_id, target.week_start),
            previous_counts=count_activity(user_id, target.week_start - WEEK),
            done_tasks=done_tasks,
            strengthened_roots=select_strengthened_roots(task.root for task in done_tasks),
        )

    def store_output(
        self,
        transaction: UserTransaction,
        target: WeeklyLetter,
        data: LetterPromptData,
        output: LetterOutput,
    ) -> None:
        target.title = output.title
        target.body = output.body
        if report := find_latest_report(transaction.user.id):
            target.root_levels = calculate_weekly_levels(
                report.root_levels, data.strengthened_roots
            )

    def set_status(
        self, transaction: UserTransaction, target: WeeklyLetter, status: JobStatus
    ) -> None:
        target.status = status
        transaction.save_row(target)


LETTER_FEATURE = LetterFeature()
