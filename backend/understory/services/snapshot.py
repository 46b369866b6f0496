"""Consistent reads across several tables."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection

from understory.models import db


@contextmanager
def open_snapshot() -> Iterator[Connection]:
    """Yield a connection whose statements all see the database at one instant."""
    with (
        db.engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection,
        connection.begin(),
    ):
        yield connection
