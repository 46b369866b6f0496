"""Session tokens, which are stored only as hashes."""

import hashlib
import secrets
from dataclasses import dataclass

from sqlalchemy import bindparam, delete, select

from understory.errors import AccountDeletedError, ApiError, ErrorCode
from understory.models import AuthSession, DeletedAccountToken, db
from understory.runtime import get_adapters, get_current_time

_SELECT_SESSION_USER_ID = select(AuthSession.user_id).where(
    AuthSession.token_hash == bindparam("token_hash")
)


@dataclass(frozen=True)
class Identity:
    user_id: str
    token_hash: str


def _hash_token(token: str) -> str:
    # A token has 256 random bits, so an unkeyed hash cannot be reversed by search.
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def create_session(user_id: str) -> str:
    """Add a session to the current transaction and return its token."""
    token = secrets.token_urlsafe(32)
    db.session.add(
        AuthSession(token_hash=_hash_token(token), user_id=user_id, created_at=get_current_time())
    )
    return token


def authenticate_token(token: str) -> Identity:
    """Return the token's identity, or raise unauthorized or account_deleted."""
    token_hash = _hash_token(token)
    # A connection of its own returns to the pool before the request body is read.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        user_id = connection.scalar(_SELECT_SESSION_USER_ID, {"token_hash": token_hash})
        if user_id is not None:
            return Identity(user_id, token_hash)
        deleted_token_hash = connection.scalar(
            select(DeletedAccountToken.token_hash).where(
                DeletedAccountToken.token_hash == token_hash,
                DeletedAccountToken.expires_at > get_current_time(),
            )
        )
    raise AccountDeletedError if deleted_token_hash else ApiError(ErrorCode.UNAUTHORIZED)


def end_session(token_hash: str) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.token_hash == token_hash))
    db.session.commit()
    get_adapters().live_updates.disconnect_session(token_hash)
