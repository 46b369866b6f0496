"""The start and the end of a job, both under the user's lock."""

from sqlalchemy import update

from understory.domain.enums import JobStatus
from understory.domain.safety import detect_crisis
from understory.errors import ApiError, ErrorCode
from understory.models import ModelJob, SyncedRow, db
from understory.services.message_allowance import refund_free_message
from understory.services.model_jobs.feature import AnyFeature
from understory.services.rate_limits import enforce_rate_limit_if_available
from understory.services.user_transaction import UserTransaction

RUN_JOB_TASK_NAME = "model_jobs.run_model_job"


def is_repeated_request(transaction: UserTransaction, feature: AnyFeature, request_id: str) -> bool:
    """Return whether request_id has a job that is running or has a result."""
    job = db.session.get(ModelJob, (transaction.user.id, feature.kind, request_id))
    return job is not None and job.status is not JobStatus.FAILED


def is_input_flagged(feature: AnyFeature, target: SyncedRow) -> bool:
    return any(map(detect_crisis, feature.get_input_texts(target)))


def submit_job(
    transaction: UserTransaction, feature: AnyFeature, request_id: str, target: SyncedRow
) -> None:
    """Start a job that a member requested. The crisis screen precedes every refusal."""
    job = create_job(transaction, feature, request_id, target)
    if is_input_flagged(feature, target):
        finish_job(transaction, feature, job, JobStatus.FLAGGED)
        return
    if not transaction.user.ai_consent:
        raise ApiError(ErrorCode.AI_CONSENT_REQUIRED)
    feature.admit_job(transaction, job)
    enforce_rate_limit_if_available(feature.kind, feature.rate_limit, transaction.user.id)
    feature.set_status(transaction, target, JobStatus.PENDING)
    enqueue_job(transaction, job)


def create_job(
    transaction: UserTransaction, feature: AnyFeature, request_id: str, target: SyncedRow
) -> ModelJob:
    """Return a pending job for request_id, which supersedes any running job for target."""
    db.session.execute(
        update(ModelJob)
        .filter_by(user_id=transaction.user.id, kind=feature.kind, target_id=target.id)
        .filter_by(status=JobStatus.PENDING)
        .values(status=JobStatus.FAILED)
    )
    return db.session.merge(
        ModelJob(
            user_id=transaction.user.id,
            kind=feature.kind,
            request_id=request_id,
            target_id=target.id,
            status=JobStatus.PENDING,
            requested_at=transaction.now,
            attempt_count=0,
            lease_expires_at=None,
            quota_date=None,
        )
    )


def enqueue_job(transaction: UserTransaction, job: ModelJob) -> None:
    transaction.enqueue_after_commit(RUN_JOB_TASK_NAME, job.user_id, job.kind, job.request_id)


def find_target(feature: AnyFeature, job: ModelJob) -> SyncedRow | None:
    """Return the job's target, or None if the member has deleted it."""
    return db.session.get(feature.target_type, (job.user_id, job.target_id))


def finish_job(
    transaction: UserTransaction, feature: AnyFeature, job: ModelJob, status: JobStatus
) -> None:
    """Record a final status. A job that delivers no coaching costs no free message."""
    job.status = status
    if status is not JobStatus.READY and job.quota_date is not None:
        refund_free_message(transaction, job.quota_date)
    if target := find_target(feature, job):
        feature.set_status(transaction, target, status)
