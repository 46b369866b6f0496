"""Conversions of instants, which have millisecond precision throughout the protocol."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

MILLISECOND = timedelta(milliseconds=1)
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def convert_to_epoch_milliseconds(instant: datetime) -> int:
    return (instant - _EPOCH) // MILLISECOND


def format_instant(instant: datetime) -> str:
    """Return instant as a fixed-width UTC string, so that strings sort in time order."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()
