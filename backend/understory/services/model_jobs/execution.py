"""One attempt at a job. The user's lock is never held during the model call.

An attempt holds a lease. A repeated delivery finds the lease and does nothing; the lease of a
killed worker expires; and an attempt whose lease was replaced cannot write.
"""

import time
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog

from understory.adapters.language_model import InvalidModelOutputError, LanguageModelError
from understory.domain.enums import JobStatus
from understory.domain.model_outputs import ModelOutput
from understory.domain.prompt_data import PromptData
from understory.models import ModelJob, db
from understory.runtime import get_settings
from understory.services.model_jobs.feature import AnyFeature
from understory.services.model_jobs.generation import generate_output
from understory.services.model_jobs.registry import FEATURE_BY_KIND
from understory.services.model_jobs.submission import (
    enqueue_job,
    find_target,
    finish_job,
    is_input_flagged,
)
from understory.services.user_transaction import UserTransaction, lock_user

MAX_ATTEMPT_COUNT = 3
JOB_DEADLINE = timedelta(minutes=5)
LEASE_MARGIN = timedelta(seconds=15)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Attempt:
    user_id: str
    request_id: str
    feature: AnyFeature
    number: int
    lease_expires_at: datetime
    data: PromptData

    @property
    def is_final(self) -> bool:
        return self.number >= MAX_ATTEMPT_COUNT


def run_job(user_id: str, kind: str, request_id: str) -> None:
    with lock_user(user_id) as transaction:
        job = find_pending_job(user_id, kind, request_id)
        attempt = _claim_job(transaction, job) if job else None
    if attempt is None:
        return
    try:
        output = _call_model(attempt)
    except LanguageModelError as error:
        logger.warning("model_call_failed", kind=kind, attempt=attempt.number, reason=repr(error))
        _record_failure(attempt, should_retry=error.is_retryable and not attempt.is_final)
    else:
        _record_output(attempt, output)


def find_pending_job(user_id: str, kind: str, request_id: str) -> ModelJob | None:
    job = db.session.get(ModelJob, (user_id, kind, request_id))
    return job if job and job.status is JobStatus.PENDING else None


def is_overdue(job: ModelJob, now: datetime) -> bool:
    return now >= job.requested_at + JOB_DEADLINE


def is_leased(job: ModelJob, now: datetime) -> bool:
    return job.lease_expires_at is not None and now < job.lease_expires_at


def _claim_job(transaction: UserTransaction, job: ModelJob) -> Attempt | None:
    if is_leased(job, transaction.now):
        return None
    feature = FEATURE_BY_KIND[job.kind]
    target = find_target(feature, job)
    if target is not None and is_input_flagged(feature, target):  # Edited since the request.
        finish_job(transaction, feature, job, JobStatus.FLAGGED)
        return None
    is_exhausted = job.attempt_count >= MAX_ATTEMPT_COUNT or is_overdue(job, transaction.now)
    if target is None or is_exhausted or not transaction.user.ai_consent:
        finish_job(transaction, feature, job, JobStatus.FAILED)
        return None
    timeout = timedelta(seconds=get_settings().llm_timeout_seconds)
    job.attempt_count += 1
    job.lease_expires_at = transaction.now + timeout + LEASE_MARGIN
    data = feature.build_data(transaction, target)
    return Attempt(
        job.user_id, job.request_id, feature, job.attempt_count, job.lease_expires_at, data
    )


def _call_model(attempt: Attempt) -> ModelOutput | None:
    output = generate_output(attempt.feature, attempt.data)
    if output is None or attempt.is_final:
        return output
    if not attempt.feature.is_output_complete(attempt.data, output):
        raise InvalidModelOutputError("output is incomplete")
    return output


def _find_leased_job(attempt: Attempt) -> ModelJob | None:
    job = find_pending_job(attempt.user_id, attempt.feature.kind, attempt.request_id)
    return job if job and job.lease_expires_at == attempt.lease_expires_at else None


def _record_output(attempt: Attempt, output: ModelOutput | None) -> None:
    with lock_user(attempt.user_id) as transaction:
        job = _find_leased_job(attempt)
        if job is None:
            return
        target = find_target(attempt.feature, job)
        if target is not None and output is not None:
            attempt.feature.store_output(transaction, target, attempt.data, output)
        status = JobStatus.FLAGGED if output is None else JobStatus.READY
        finish_job(transaction, attempt.feature, job, status)


def _record_failure(attempt: Attempt, *, should_retry: bool) -> None:
    if should_retry:
        time.sleep(get_settings().llm_retry_delay_seconds * attempt.number)
    with lock_user(attempt.user_id) as transaction:
        job = _find_leased_job(attempt)
        if job is None:
            return
        if should_retry:
            job.lease_expires_at = None
            enqueue_job(transaction, job)
        else:
            finish_job(transaction, attempt.feature, job, JobStatus.FAILED)
