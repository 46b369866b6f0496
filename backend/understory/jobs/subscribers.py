"""Periodic tasks for subscribers."""

from celery import shared_task

from understory.services import letters, subscriptions


@shared_task(name="subscribers.schedule_letters")
def schedule_letters() -> None:
    letters.schedule_letters()


@shared_task(name="subscribers.publish_expired_subscriptions")
def publish_expired_subscriptions() -> None:
    subscriptions.publish_expired_subscriptions()
