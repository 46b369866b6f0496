"""Serialization of all of a user's data as one JSON document, in bounded memory."""

from collections.abc import Iterator
from typing import IO

from sqlalchemy import Connection, RowMapping, select

from understory.domain.entitlement import is_subscribed
from understory.errors import AccountDeletedError
from understory.models import TABLE_BY_ENTITY, ContentReport, SubscriptionPeriod, User
from understory.runtime import get_current_time
from understory.schemas.export import ExportHeader
from understory.schemas.rows import Row
from understory.services.serialization import serialize_user_values, serialize_values
from understory.services.snapshot import open_snapshot

FETCH_ROW_COUNT = 200


def write_export_document(user_id: str, destination: IO[bytes]) -> None:
    """Write an ExportDocument: the header's fields, then the rows, one per line."""
    with open_snapshot() as connection:
        user = connection.execute(select(User).where(User.id == user_id)).mappings().first()
        if user is None:
            raise AccountDeletedError
        header_json = _load_header(connection, user).model_dump_json()
        destination.write(f'{header_json.removesuffix("}")},"rows":['.encode())
        for index, row in enumerate(_stream_rows(connection, user)):
            separator = "," if index else ""
            destination.write(f"{separator}\n{row.model_dump_json()}".encode())
        destination.write(b"\n]}\n")


def _load_header(connection: Connection, user: RowMapping) -> ExportHeader:
    periods = select(SubscriptionPeriod).where(SubscriptionPeriod.user_id == user["id"])
    content_reports = select(ContentReport).where(ContentReport.user_id == user["id"])
    return ExportHeader.model_validate(
        {
            "exported_at": get_current_time(),
            "push_token": user["push_token"],
            "subscription_periods": connection.execute(periods).mappings().all(),
            "content_reports": connection.execute(content_reports).mappings().all(),
        }
    )


def _stream_rows(connection: Connection, user: RowMapping) -> Iterator[Row]:
    now = get_current_time()
    is_subscriber = is_subscribed(user["subscription_expires_at"], now)
    yield serialize_user_values(dict(user), now)
    for entity, table in TABLE_BY_ENTITY.items():
        query = select(table).where(table.c.user_id == user["id"]).order_by(table.c.version)
        with connection.execute(query.execution_options(yield_per=FETCH_ROW_COUNT)) as result:
            for values in result.mappings():
                yield serialize_values(entity, dict(values), is_subscriber=is_subscriber)
