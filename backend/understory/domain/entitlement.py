"""What a subscription unlocks."""

from datetime import datetime

from understory.domain.enums import SubscriptionStatus

FREE_DAY_COUNT = 3


def get_subscription_status(expires_at: datetime | None, now: datetime) -> SubscriptionStatus:
    if expires_at is None:
        return SubscriptionStatus.NONE
    return SubscriptionStatus.ACTIVE if now < expires_at else SubscriptionStatus.EXPIRED


def is_subscribed(expires_at: datetime | None, now: datetime) -> bool:
    return get_subscription_status(expires_at, now) is SubscriptionStatus.ACTIVE


def is_task_locked(day_number: int, *, is_completed: bool, is_subscriber: bool) -> bool:
    """Return whether the task's text must be withheld from the member."""
    return day_number > FREE_DAY_COUNT and not (is_completed or is_subscriber)
