"""Job queue interface and its Celery adapter."""

from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from understory.settings import Settings

logger = structlog.get_logger()


class JobQueue(Protocol):
    def enqueue_job(self, task_name: str, *arguments: str) -> None:
        """Request one run of the task. arguments are ids, never member text.

        Delivery can repeat or be lost; the scheduler enqueues stale jobs again.
        """


def build_celery_config(settings: Settings) -> dict[str, object]:
    """Return the broker configuration that producers and workers share."""
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": 2,
        },
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
    }


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = Celery(set_as_current=False)
        self._celery.conf.update(build_celery_config(settings))
        # A request must not wait for an unreachable broker.
        self._celery.conf.broker_transport_options.update(max_retries=0, socket_timeout=2)
        self._celery.conf.task_publish_retry_policy = {"max_retries": 1, "interval_start": 0}

    def enqueue_job(self, task_name: str, *arguments: str) -> None:
        try:
            self._celery.send_task(task_name, args=arguments)
        except OperationalError:
            logger.exception("enqueue_failed", task_name=task_name)
