"""Entitlement, which only a verified receipt extends."""

from contextlib import suppress
from datetime import datetime

from sqlalchemy import select

from understory.adapters.purchases import InvalidReceiptError
from understory.domain.entitlement import FREE_DAY_COUNT, get_subscription_status
from understory.domain.enums import SubscriptionStatus
from understory.errors import AccountDeletedError, ApiError, ErrorCode
from understory.models import DayTask, SubscriptionPeriod, User, db
from understory.runtime import get_adapters, get_current_time
from understory.schemas.rows import Row
from understory.services.rate_limits import enforce_rate_limit_if_available
from understory.services.user_transaction import UserTransaction, lock_user

RECEIPT_RATE_LIMIT = "30 per hour"


def require_subscription(transaction: UserTransaction) -> None:
    if not transaction.is_subscriber:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED)


def redeem_receipt(user_id: str, receipt: str) -> list[Row]:
    enforce_rate_limit_if_available("receipt", RECEIPT_RATE_LIMIT, user_id)
    try:
        expires_at = get_adapters().purchase_verifier.verify_receipt(receipt)
    except InvalidReceiptError:
        raise ApiError(ErrorCode.INVALID_RECEIPT) from None
    with lock_user(user_id) as transaction:
        extend_subscription(transaction, expires_at)
        return transaction.serialize_changed_rows() or transaction.serialize_rows(transaction.user)


def extend_subscription(transaction: UserTransaction, expires_at: datetime) -> None:
    """Move the expiry time forward to expires_at; an earlier time changes nothing."""
    user = transaction.user
    # A device may have pulled locked tasks during a lapse that was not yet published.
    _publish_status(transaction)
    if user.subscription_expires_at is not None and expires_at <= user.subscription_expires_at:
        return
    user.subscription_expires_at = expires_at
    transaction.save_row(user)
    if transaction.is_subscriber:
        db.session.add(
            SubscriptionPeriod(user_id=user.id, starts_at=transaction.now, expires_at=expires_at)
        )
    _publish_status(transaction)


def publish_expired_subscriptions() -> None:
    query = select(User.id).where(
        User.published_subscription_status == SubscriptionStatus.ACTIVE,
        User.subscription_expires_at <= get_current_time(),
    )
    for user_id in db.session.scalars(query).all():
        with suppress(AccountDeletedError), lock_user(user_id) as transaction:
            _publish_status(transaction)


def _publish_status(transaction: UserTransaction) -> None:
    """On a change of status, give new versions to the user and the tasks that lock or unlock."""
    user = transaction.user
    status = get_subscription_status(user.subscription_expires_at, transaction.now)
    if status is user.published_subscription_status:
        return
    user.published_subscription_status = status
    transaction.save_row(user)
    query = select(DayTask).where(
        DayTask.user_id == user.id,
        DayTask.day_number > FREE_DAY_COUNT,
        DayTask.completed_at.is_(None),
    )
    for task in db.session.scalars(query).all():
        transaction.save_row(task)
