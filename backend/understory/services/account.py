"""Account settings and deletion."""

from datetime import timedelta

from sqlalchemy import delete, insert, literal, select

from understory.models import AuthSession, DeletedAccountToken, SignInCode, db
from understory.runtime import get_adapters, get_current_time
from understory.schemas.account import UpdateAccountRequest
from understory.schemas.rows import RowsResponse
from understory.services.export_files import delete_export_files, expire_user_exports
from understory.services.keyed_hash import compute_keyed_hash
from understory.services.user_transaction import lock_user

DELETED_TOKEN_LIFETIME = timedelta(days=30)


def update_account(user_id: str, request: UpdateAccountRequest) -> RowsResponse:
    with lock_user(user_id) as transaction:
        user = transaction.user
        if request.timezone is not None:
            user.timezone = request.timezone
        if request.ai_consent is not None:
            user.ai_consent = request.ai_consent
        if "display_name" in request.model_fields_set:
            user.display_name = request.display_name or None
        if "push_token" in request.model_fields_set:
            user.push_token = request.push_token or None
        if db.session.is_modified(user):
            transaction.save_row(user)
        return RowsResponse(rows=transaction.serialize_rows(user))


def delete_account(user_id: str) -> None:
    """Delete the user, whose foreign keys cascade to every row, then their files and sockets."""
    with lock_user(user_id) as transaction:
        session_tokens = select(
            AuthSession.token_hash, literal(transaction.now + DELETED_TOKEN_LIFETIME)
        ).where(AuthSession.user_id == user_id)
        db.session.execute(
            insert(DeletedAccountToken).from_select(["token_hash", "expires_at"], session_tokens)
        )
        # A verification in progress locks the code before the user; waiting would deadlock.
        unlocked_code = (
            select(SignInCode.email_hash)
            .where(SignInCode.email_hash == compute_keyed_hash(transaction.user.email))
            .with_for_update(skip_locked=True)
        )
        db.session.execute(delete(SignInCode).where(SignInCode.email_hash.in_(unlocked_code)))
        export_keys = expire_user_exports(user_id)
        db.session.delete(transaction.user)
    get_adapters().live_updates.disconnect_user(user_id)
    delete_export_files(export_keys)


def purge_expired_tokens() -> None:
    db.session.execute(
        delete(DeletedAccountToken).where(DeletedAccountToken.expires_at <= get_current_time())
    )
    db.session.commit()
