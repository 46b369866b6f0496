"""The transaction in which all of a user's data is written.

Locking the user's row serializes writers, so versions become visible in increasing order and a
device's cursor never skips a row.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date

from understory.domain.entitlement import is_subscribed
from understory.domain.instants import get_local_date
from understory.errors import AccountDeletedError
from understory.models import SyncedRow, Tombstone, User, db
from understory.runtime import get_adapters, get_current_time
from understory.schemas.rows import Row
from understory.services.serialization import serialize_instance, serialize_user


class UserTransaction:
    def __init__(self, user: User) -> None:
        self.user = user
        self.now = get_current_time()
        self.pending_jobs: list[tuple[str, tuple[str, ...]]] = []
        self._changed_rows: dict[User | SyncedRow | Tombstone, None] = {}

    @property
    def is_subscriber(self) -> bool:
        return is_subscribed(self.user.subscription_expires_at, self.now)

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.user.timezone)

    def allocate_versions(self, table_name: str, count: int) -> range:
        """Reserve the next count versions for rows of the table."""
        first_version = self.user.sync_version + 1
        self.user.sync_version += count
        self.user.table_versions = {**self.user.table_versions, table_name: self.user.sync_version}
        return range(first_version, first_version + count)

    def save_row(self, row: User | SyncedRow | Tombstone) -> None:
        """Add a new or modified row to the transaction and give it the next version."""
        if not isinstance(row, User):
            row.user_id = self.user.id
        (row.version,) = self.allocate_versions(row.__tablename__, 1)
        db.session.add(row)
        self._changed_rows[row] = None

    def delete_row(self, row: SyncedRow) -> None:
        """Remove row and leave a tombstone; its id cannot be used again."""
        self.save_row(Tombstone(entity=row.entity, id=row.id))
        self._changed_rows.pop(row, None)
        db.session.delete(row)

    def enqueue_after_commit(self, task_name: str, *arguments: str) -> None:
        self.pending_jobs.append((task_name, arguments))

    def serialize_rows(self, *rows: User | SyncedRow | Tombstone) -> list[Row]:
        db.session.flush()  # Applies column defaults to new rows.
        return [
            serialize_user(row, self.now)
            if isinstance(row, User)
            else serialize_instance(row, is_subscriber=self.is_subscriber)
            for row in rows
        ]

    def serialize_changed_rows(self) -> list[Row]:
        return self.serialize_rows(*self._changed_rows)


@contextmanager
def lock_user(user_id: str) -> Iterator[UserTransaction]:
    """Lock the user's row; on exit commit, then notify devices and enqueue jobs.

    An exception rolls everything back. Raises AccountDeletedError if the user does not exist.
    The block must not contain a slow call (model, SMTP, storage) or another lock_user.
    """
    db.session.expire_all()  # Anything loaded before the lock may be stale.
    try:
        user = db.session.get(User, user_id, with_for_update=True)
        if user is None:
            raise AccountDeletedError
        initial_version = user.sync_version
        transaction = UserTransaction(user)
        yield transaction
        final_version = user.sync_version
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise

    adapters = get_adapters()
    if final_version != initial_version:
        adapters.live_updates.publish_change(user_id, final_version)
    for task_name, arguments in transaction.pending_jobs:
        adapters.job_queue.enqueue_job(task_name, *arguments)
