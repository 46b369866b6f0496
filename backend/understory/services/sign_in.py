"""Sign-in by emailed code."""

import hmac
import secrets
from datetime import timedelta
from uuid import uuid4

import structlog
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from understory.adapters.email import EmailDeliveryError
from understory.domain.sign_in_code import CODE_LENGTH, normalize_code
from understory.errors import ApiError, ErrorCode
from understory.models import SignInCode, User, db
from understory.runtime import get_adapters, get_current_time, get_settings
from understory.schemas.account import VerifyRequest, VerifyResponse
from understory.services.keyed_hash import compute_keyed_hash
from understory.services.rate_limits import enforce_rate_limit
from understory.services.serialization import serialize_session_user
from understory.services.sessions import create_session
from understory.services.user_transaction import lock_user

logger = structlog.get_logger()

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5
EMAIL_SUBJECT = "Your Understory sign-in code"
EMAIL_TEXT = """Your Understory code is {code}

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


def send_code(email: str, client_address: str) -> None:
    """Email a new code, which replaces any earlier code for the address."""
    settings = get_settings()
    enforce_rate_limit("request-code-client", settings.request_code_client_limit, client_address)
    enforce_rate_limit("request-code-address", settings.request_code_address_limit, email)

    code = "".join(secrets.choice("0123456789") for _ in range(CODE_LENGTH))
    _store_code(email, code)
    text = EMAIL_TEXT.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        get_adapters().email_sender.send_email(email, EMAIL_SUBJECT, text)
    except EmailDeliveryError as error:
        logger.exception("email_delivery_failed")
        raise ApiError(ErrorCode.EMAIL_UNAVAILABLE) from error


def verify_code(request: VerifyRequest, client_address: str) -> VerifyResponse:
    settings = get_settings()
    enforce_rate_limit("verify-client", settings.verify_client_limit, client_address)
    enforce_rate_limit("verify-address", settings.verify_address_limit, request.email)

    _consume_code(request.email, normalize_code(request.code))
    user_id = _get_or_create_user_id(request.email, request.timezone)
    with lock_user(user_id) as transaction:
        user = transaction.user
        if user.timezone != request.timezone:
            user.timezone = request.timezone
            transaction.save_row(user)
        return VerifyResponse(
            token=create_session(user_id), user=serialize_session_user(user, transaction.now)
        )


def purge_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    db.session.commit()


def _store_code(email: str, code: str) -> None:
    values = {
        "code_hash": compute_keyed_hash(email, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failed_attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=compute_keyed_hash(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    db.session.commit()


def _consume_code(email: str, code: str) -> None:
    """Delete the matching code, or count a failure. The row lock serializes parallel guesses."""
    stored_code = db.session.get(SignInCode, compute_keyed_hash(email), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT
    ):
        raise ApiError(ErrorCode.INVALID_CODE)
    if not hmac.compare_digest(stored_code.code_hash, compute_keyed_hash(email, code)):
        stored_code.failed_attempt_count += 1
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE)
    db.session.delete(stored_code)


def _get_or_create_user_id(email: str, timezone: str) -> str:
    user = db.session.scalar(select(User).where(User.email == email).with_for_update())
    if user is None:
        user = User(id=str(uuid4()), email=email, timezone=timezone, created_at=get_current_time())
        db.session.add(user)
        db.session.flush()
    return user.id
