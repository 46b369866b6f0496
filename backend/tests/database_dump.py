"""Raw reads of the database, which bypass the decrypting column types."""

from sqlalchemy import func, select, text

from understory.models import Base, db


def dump_database():
    """Return every stored value as text, with printable bytes shown as characters."""
    db.session.execute(text("SET LOCAL bytea_output = 'escape'"))
    return "\n".join(
        row
        for name in Base.metadata.tables
        for row in db.session.scalars(text(f"SELECT row::text FROM {name} AS row"))  # noqa: S608
    )


def count_rows_by_table():
    return {
        name: db.session.scalar(select(func.count()).select_from(table))
        for name, table in Base.metadata.tables.items()
    }
