"""The count of free guide messages on the user's row."""

from datetime import date

from understory.domain.chat_quota import ChatQuota, refund_message, spend_message
from understory.errors import ApiError, ErrorCode
from understory.services.user_transaction import UserTransaction


def spend_free_message(transaction: UserTransaction) -> date | None:
    """Count one message and return the date that it counts on; raise 402 if none is left."""
    quota = spend_message(_get_quota(transaction), transaction.today)
    if quota is None:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED)
    _save_quota(transaction, quota)
    return quota.quota_date


def refund_free_message(transaction: UserTransaction, spent_on: date) -> None:
    _save_quota(transaction, refund_message(_get_quota(transaction), spent_on))


def _get_quota(transaction: UserTransaction) -> ChatQuota:
    return ChatQuota(transaction.user.chat_quota_date, transaction.user.chat_message_count)


def _save_quota(transaction: UserTransaction, quota: ChatQuota) -> None:
    transaction.user.chat_quota_date = quota.quota_date
    transaction.user.chat_message_count = quota.message_count
    transaction.save_row(transaction.user)
