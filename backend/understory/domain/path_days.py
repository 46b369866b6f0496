"""Calendar arithmetic of a 30-day path."""

from datetime import date

PATH_DAY_COUNT = 30


def get_day_number(start_date: date, today: date) -> int:
    """Return the day of the path that today is; 1 before the start, above 30 after the end."""
    return max((today - start_date).days + 1, 1)


def is_path_finished(start_date: date, today: date) -> bool:
    return get_day_number(start_date, today) > PATH_DAY_COUNT
