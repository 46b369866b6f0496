"""The Celery application of the worker and the scheduler."""

from typing import Any

import structlog
from celery import Celery, Task
from celery.schedules import crontab
from celery.signals import setup_logging
from flask import Flask

from understory.adapters.job_queue import build_celery_config
from understory.errors import AccountDeletedError
from understory.settings import Settings

logger = structlog.get_logger()

TASK_MODULES: list[str] = [
    "understory.jobs.model_jobs",
    "understory.jobs.retention",
    "understory.jobs.subscribers",
]
BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "recover_stale_jobs": {"task": "model_jobs.recover_stale_jobs", "schedule": 15},
    "schedule_letters": {"task": "subscribers.schedule_letters", "schedule": crontab(minute=0)},
    "publish_expired_subscriptions": {
        "task": "subscribers.publish_expired_subscriptions",
        "schedule": crontab(),
    },
    "purge_exports": {"task": "retention.purge_exports", "schedule": crontab(minute="*/10")},
    "purge_sign_in_codes": {"task": "retention.purge_sign_in_codes", "schedule": crontab(minute=5)},
    "purge_deleted_account_tokens": {
        "task": "retention.purge_deleted_account_tokens",
        "schedule": crontab(minute=5),
    },
}


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Exist as a receiver; without one, Celery replaces LOG_LEVEL and adds plain-text handlers."""


def create_celery(app: Flask) -> Celery:
    """Return a Celery application whose tasks run in an application context of app."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
            with app.app_context(), structlog.contextvars.bound_contextvars(task=self.name):
                try:
                    self.run(*args, **kwargs)
                except AccountDeletedError:
                    logger.info("job_skipped_for_deleted_account")

    settings: Settings = app.extensions["settings"]
    celery: Celery = Celery("understory", task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        build_celery_config(settings),
        beat_schedule=BEAT_SCHEDULE,
        # Every periodic task is idempotent, so the scheduler needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        # Jobs wait on the model server, not the CPU.
        worker_pool="threads",
        worker_concurrency=settings.worker_concurrency,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    celery.set_default()
    return celery
