"""Procedures that an operator runs."""

from sqlalchemy import Table, bindparam, func, select, update

from understory.errors import AccountDeletedError
from understory.models import Base, SyncEpoch, User, db
from understory.models.encryption import EncryptedJson, EncryptedText
from understory.services.user_transaction import lock_user


def rotate_sync_epoch() -> str:
    """Replace the sync epoch, which makes every device pull from version 0; return the new one."""
    statement = update(SyncEpoch).values(value=func.gen_random_uuid()).returning(SyncEpoch.value)
    epoch = db.session.scalars(statement).one()
    db.session.commit()
    return epoch


def reencrypt_columns() -> int:
    """Rewrite every encrypted value with the first key and return the number of users processed.

    Each user is one transaction under their lock, so the server can keep running.
    """
    user_count = 0
    for user_id in db.session.scalars(select(User.id)).all():
        try:
            with lock_user(user_id):
                for table in Base.metadata.sorted_tables:
                    _reencrypt_table(table, user_id)
        except AccountDeletedError:
            continue
        user_count += 1
    return user_count


def _reencrypt_table(table: Table, user_id: str) -> None:
    columns = [
        column for column in table.c if isinstance(column.type, EncryptedText | EncryptedJson)
    ]
    if not columns:
        return
    is_owned = table.c.get("user_id", table.c.id) == user_id
    query = select(table.c.id.label("row_id"), *columns).where(is_owned)
    # The column types decrypt with any key on read and encrypt with the first key on write.
    if rows := [dict(row) for row in db.session.execute(query).mappings()]:
        db.session.execute(update(table).where(is_owned, table.c.id == bindparam("row_id")), rows)
