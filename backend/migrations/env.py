"""Alembic environment, run by Flask-Migrate inside an application context."""

from typing import Literal

from alembic import context
from flask import current_app

from understory.models import db
from understory.models.encryption import EncryptedJson, EncryptedText


def render_encrypted_type(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render an encrypted column as its SQL type, so that migrations import no application code."""
    return "sa.LargeBinary()" if isinstance(item, EncryptedText | EncryptedJson) else False


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        render_item=render_encrypted_type,
        **current_app.extensions["migrate"].configure_args | {"render_as_batch": False},
    )
    with context.begin_transaction():
        context.run_migrations()
