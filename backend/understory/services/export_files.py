"""Stored export files, from creation to expiry."""

from collections.abc import Sequence
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO
from uuid import uuid4

import structlog
from sqlalchemy import delete, select, update

from understory.adapters.file_storage import FileStorageError
from understory.errors import AccountDeletedError
from understory.models import ExportFile, db
from understory.runtime import get_adapters, get_current_time, get_settings
from understory.services.export_document import write_export_document
from understory.services.rate_limits import enforce_rate_limit
from understory.services.user_transaction import lock_user

logger = structlog.get_logger()

EXPORT_LIFETIME = timedelta(hours=1)


def create_export(user_id: str) -> IO[bytes]:
    """Build the user's export into file storage and return a stream of the stored file."""
    enforce_rate_limit("export", get_settings().export_limit, user_id)
    storage = get_adapters().file_storage
    key = f"exports/{uuid4()}.json"
    with TemporaryFile() as document:
        write_export_document(user_id, document)
        document.seek(0)
        # The record precedes the file, so that no file exists that the expiry job cannot find.
        with lock_user(user_id) as transaction:
            expires_at = transaction.now + EXPORT_LIFETIME
            db.session.add(ExportFile(key=key, user_id=user_id, expires_at=expires_at))
        storage.write_file(key, document)

    if db.session.scalar(select(ExportFile.user_id).where(ExportFile.key == key)) is None:
        delete_export_files([key])  # The account was deleted during the upload.
        raise AccountDeletedError
    return storage.open_file(key)


def expire_user_exports(user_id: str) -> Sequence[str]:
    """Mark the user's exports as expired in the current transaction and return their keys."""
    return db.session.scalars(
        update(ExportFile)
        .where(ExportFile.user_id == user_id)
        .values(expires_at=get_current_time())
        .returning(ExportFile.key)
    ).all()


def purge_expired_exports() -> None:
    expired_keys = select(ExportFile.key).where(ExportFile.expires_at <= get_current_time())
    delete_export_files(db.session.scalars(expired_keys).all())


def delete_export_files(keys: Sequence[str]) -> None:
    """Delete each file, then its record. After a storage error the next purge tries again."""
    try:
        for key in keys:
            get_adapters().file_storage.delete_file(key)
            db.session.execute(delete(ExportFile).where(ExportFile.key == key))
            db.session.commit()
    except FileStorageError:
        logger.exception("export_deletion_failed")
