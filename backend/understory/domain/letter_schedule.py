"""Which week a letter covers, and when the scheduler may write it."""

from calendar import MONDAY
from datetime import date, datetime, timedelta

WEEK = timedelta(days=7)
LETTER_HOUR = 6


def get_previous_week_start(today: date) -> date:
    """Return the Monday of the last complete Monday-to-Sunday week before today."""
    return today - timedelta(days=today.weekday()) - WEEK


def is_letter_due(local_time: datetime) -> bool:
    """Return False only on Monday before LETTER_HOUR."""
    return local_time.weekday() != MONDAY or local_time.hour >= LETTER_HOUR
