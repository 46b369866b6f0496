"""The daily allowance of free guide messages."""

from dataclasses import dataclass
from datetime import date

FREE_DAILY_MESSAGE_COUNT = 5


@dataclass(frozen=True)
class ChatQuota:
    quota_date: date | None
    message_count: int


def spend_message(quota: ChatQuota, today: date) -> ChatQuota | None:
    """Return quota with one more message counted, or None if it is exhausted.

    quota_date never moves backwards, so westward travel does not reset the count.
    """
    if quota.quota_date is None or today > quota.quota_date:
        return ChatQuota(today, 1)
    if quota.message_count >= FREE_DAILY_MESSAGE_COUNT:
        return None
    return ChatQuota(quota.quota_date, quota.message_count + 1)


def refund_message(quota: ChatQuota, spent_on: date) -> ChatQuota:
    """Return quota without a message counted on spent_on; a later day's count is unchanged."""
    if quota.quota_date != spent_on:
        return quota
    return ChatQuota(spent_on, quota.message_count - 1)
