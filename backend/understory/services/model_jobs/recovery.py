"""Recovery of jobs whose enqueue was lost or whose worker died."""

from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select

from understory.domain.enums import JobStatus
from understory.errors import AccountDeletedError
from understory.models import ModelJob, db
from understory.runtime import get_current_time
from understory.services.model_jobs.execution import find_pending_job, is_leased, is_overdue
from understory.services.model_jobs.registry import FEATURE_BY_KIND
from understory.services.model_jobs.submission import enqueue_job, finish_job
from understory.services.user_transaction import lock_user

STALE_AGE = timedelta(seconds=10)


def recover_stale_jobs() -> None:
    """Fail each job that is past its deadline, and enqueue each other one that is not running."""
    query = select(ModelJob.user_id, ModelJob.kind, ModelJob.request_id).where(
        ModelJob.status == JobStatus.PENDING,
        ModelJob.requested_at <= get_current_time() - STALE_AGE,
    )
    for user_id, kind, request_id in db.session.execute(query).all():
        with suppress(AccountDeletedError):
            _recover_job(user_id, kind, request_id)


def _recover_job(user_id: str, kind: str, request_id: str) -> None:
    with lock_user(user_id) as transaction:
        job = find_pending_job(user_id, kind, request_id)
        if job is None:
            return
        if is_overdue(job, transaction.now):
            finish_job(transaction, FEATURE_BY_KIND[kind], job, JobStatus.FAILED)
        elif not is_leased(job, transaction.now):
            enqueue_job(transaction, job)
