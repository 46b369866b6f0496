"""The rules that the app also applies. Its Jest tests read the same files."""

import json
from datetime import date
from pathlib import Path

import pytest

from understory.domain.chat_quota import ChatQuota, spend_message
from understory.domain.letter_schedule import get_previous_week_start
from understory.domain.path_days import get_day_number

VECTOR_DIRECTORY = Path(__file__).parents[3] / "test-vectors"


def parametrize_vectors(file_name):
    vectors = json.loads((VECTOR_DIRECTORY / file_name).read_bytes())
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector["name"])


def count_admitted_messages(quota, today):
    next_quota = spend_message(quota, today)
    return 0 if next_quota is None else 1 + count_admitted_messages(next_quota, today)


@parametrize_vectors("free-messages.json")
def test_free_messages_left(vector):
    quota_date = vector["chatQuotaDate"] and date.fromisoformat(vector["chatQuotaDate"])
    quota = ChatQuota(quota_date, vector["chatMessageCount"])

    message_count = count_admitted_messages(quota, date.fromisoformat(vector["today"]))

    assert message_count == vector["expectedCount"]


@parametrize_vectors("letter-week.json")
def test_letter_week(vector):
    week_start = get_previous_week_start(date.fromisoformat(vector["today"]))

    assert week_start.isoformat() == vector["expectedWeekStart"]


@parametrize_vectors("path-day-number.json")
def test_path_day_number(vector):
    start_date = date.fromisoformat(vector["startDate"])

    day_number = get_day_number(start_date, date.fromisoformat(vector["today"]))

    assert day_number == vector["expectedDayNumber"]
