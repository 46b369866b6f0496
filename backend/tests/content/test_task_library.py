"""Editorial constraints on the task files in content/tasks."""

import json
import re
from collections import Counter
from pathlib import Path

import pytest

TASKS_DIRECTORY = Path(__file__).parents[2] / "understory" / "content" / "tasks"
TASKS_BY_ROOT = {
    path.stem: json.loads(path.read_text(encoding="utf-8"))
    for path in sorted(TASKS_DIRECTORY.glob("*.json"))
}
TASKS_BY_ID = {
    f"{root_key}-{task['dayNumber']}": task
    for root_key, tasks in TASKS_BY_ROOT.items()
    for task in tasks
}
TEXT_FIELDS = ["title", "body", "doneWhen", "cue", "twoMinuteVersion", "alternative"]
BANNED_WORD_PATTERN = re.compile(
    r"\b(?:just|should|fasting|calories?|weigh(?:t|ing)?|supplements?|medications?"
    r"|invest(?:ing|ments?)?|borrow(?:ing)?|affirmations?|trauma)\b",
    re.IGNORECASE,
)
BANNED_PUNCTUATION_PATTERN = re.compile(r"[!—'\"]")


def find_violations(is_valid):
    """Return the id of every task for which is_valid is false."""
    return [task_id for task_id, task in TASKS_BY_ID.items() if not is_valid(task)]


def join_text_fields(task):
    return " ".join(task[field_name] for field_name in TEXT_FIELDS)


def find_duplicates(field_name):
    value_counts = Counter(task[field_name].casefold() for task in TASKS_BY_ID.values())
    return [value for value, count in value_counts.items() if count > 1]


def test_each_root_has_a_task_file():
    assert set(TASKS_BY_ROOT) == {
        "self_direction",
        "connection",
        "financial_clarity",
        "growth_skill",
        "purpose",
        "body_energy",
    }


@pytest.mark.parametrize("root_key", TASKS_BY_ROOT)
def test_root_has_days_1_to_30_in_order(root_key):
    assert [task["dayNumber"] for task in TASKS_BY_ROOT[root_key]] == list(range(1, 31))


@pytest.mark.parametrize(
    "field_name", ["title", "body", "doneWhen", "twoMinuteVersion", "alternative"]
)
def test_text_is_unique_across_roots(field_name):
    assert find_duplicates(field_name) == []


def test_tasks_have_expected_fields():
    assert find_violations(lambda task: set(task) == {"dayNumber", "minutes", *TEXT_FIELDS}) == []


def test_titles_have_1_to_45_characters():
    assert find_violations(lambda task: 1 <= len(task["title"]) <= 45) == []


def test_titles_have_no_trailing_period():
    assert find_violations(lambda task: not task["title"].endswith(".")) == []


@pytest.mark.parametrize(
    ("field_name", "max_word_count"), [("body", 60), ("twoMinuteVersion", 35), ("alternative", 35)]
)
def test_text_is_within_its_word_limit(field_name, max_word_count):
    assert find_violations(lambda task: 1 <= len(task[field_name].split()) <= max_word_count) == []


def test_done_when_is_one_sentence():
    assert find_violations(lambda task: re.fullmatch(r"[A-Z][^.?]+\.", task["doneWhen"])) == []


def test_cues_are_lowercase_phrases():
    assert find_violations(lambda task: re.fullmatch(r"[a-z]+(?: [a-z]+)+", task["cue"])) == []


def test_tasks_take_2_to_15_minutes():
    assert find_violations(lambda task: task["minutes"] in range(2, 16)) == []


def test_free_tasks_take_at_most_5_minutes():
    assert find_violations(lambda task: task["dayNumber"] > 3 or task["minutes"] <= 5) == []


@pytest.mark.parametrize(
    "pattern", [BANNED_WORD_PATTERN, BANNED_PUNCTUATION_PATTERN], ids=["words", "punctuation"]
)
def test_text_has_nothing_banned(pattern):
    assert find_violations(lambda task: not pattern.search(join_text_fields(task))) == []
