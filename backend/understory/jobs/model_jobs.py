"""Tasks that run and recover model jobs."""

from celery import shared_task

from understory.services.model_jobs import execution, recovery
from understory.services.model_jobs.submission import RUN_JOB_TASK_NAME


@shared_task(name=RUN_JOB_TASK_NAME)
def run_model_job(user_id: str, kind: str, request_id: str) -> None:
    execution.run_job(user_id, kind, request_id)


@shared_task(name="model_jobs.recover_stale_jobs")
def recover_stale_jobs() -> None:
    recovery.recover_stale_jobs()
