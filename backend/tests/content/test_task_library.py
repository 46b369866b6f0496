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
FREE_TASKS_BY_ID = {
    task_id: task for task_id, task in TASKS_BY_ID.items() if task["dayNumber"] <= 3
}
TEXT_FIELDS = ["title", "body", "doneWhen", "cue", "twoMinuteVersion", "alternative"]
BANNED_WORD_PATTERN = re.compile(
    r"\b(?:just|should|fasting|calories?|weigh(?:t|ing)?|supplements?|medications?"
    r"|invest(?:ing|ments?)?|borrow(?:ing)?|affirmations?|trauma)\b",
    re.IGNORECASE,
)
BANNED_PUNCTUATION_PATTERN = re.compile(r"[!—'\"]")

parametrize_tasks = pytest.mark.parametrize("task", TASKS_BY_ID.values(), ids=list(TASKS_BY_ID))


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


@parametrize_tasks
def test_task_has_expected_fields(task):
    assert set(task) == {"dayNumber", "minutes", *TEXT_FIELDS}


@parametrize_tasks
def test_title_has_1_to_45_characters(task):
    assert 1 <= len(task["title"]) <= 45


@parametrize_tasks
def test_title_has_no_trailing_period(task):
    assert not task["title"].endswith(".")


@parametrize_tasks
def test_body_has_1_to_60_words(task):
    assert 1 <= len(task["body"].split()) <= 60


@parametrize_tasks
def test_two_minute_version_has_1_to_35_words(task):
    assert 1 <= len(task["twoMinuteVersion"].split()) <= 35


@parametrize_tasks
def test_alternative_has_1_to_35_words(task):
    assert 1 <= len(task["alternative"].split()) <= 35


@parametrize_tasks
def test_done_when_is_one_sentence(task):
    assert re.fullmatch(r"[A-Z][^.?]+\.", task["doneWhen"])


@parametrize_tasks
def test_cue_is_a_lowercase_phrase(task):
    assert re.fullmatch(r"[a-z]+(?: [a-z]+)+", task["cue"])


@parametrize_tasks
def test_task_takes_2_to_15_minutes(task):
    assert task["minutes"] in range(2, 16)


@pytest.mark.parametrize("task", FREE_TASKS_BY_ID.values(), ids=list(FREE_TASKS_BY_ID))
def test_free_task_takes_at_most_5_minutes(task):
    assert task["minutes"] <= 5


@parametrize_tasks
def test_text_has_no_banned_word(task):
    assert BANNED_WORD_PATTERN.findall(join_text_fields(task)) == []


@parametrize_tasks
def test_text_has_no_banned_punctuation(task):
    assert BANNED_PUNCTUATION_PATTERN.findall(join_text_fields(task)) == []
