"""Editorial constraints on questions.json."""

import json
import re
from pathlib import Path

import pytest

QUESTIONS_PATH = Path(__file__).parents[2] / "understory" / "content" / "questions.json"
QUESTIONS = json.loads(QUESTIONS_PATH.read_text(encoding="utf-8"))
ROOT_KEYS = [
    "self_direction",
    "connection",
    "financial_clarity",
    "growth_skill",
    "purpose",
    "body_energy",
]
EXPECTED_IDS = [f"{root_key}_{number}" for root_key in ROOT_KEYS for number in (1, 2, 3)]
BANNED_TEXT_PATTERN = re.compile(r"\b(?:why|just|should)\b|[!—'\"]", re.IGNORECASE)


def find_violations(is_valid):
    """Return the id of every question for which is_valid is false."""
    return [question["id"] for question in QUESTIONS if not is_valid(question)]


def test_each_root_has_three_questions_in_root_order():
    assert [question["id"] for question in QUESTIONS] == EXPECTED_IDS


@pytest.mark.parametrize("field_name", ["prompt", "hint"])
def test_text_is_unique(field_name):
    assert len({question[field_name] for question in QUESTIONS}) == len(QUESTIONS)


def test_questions_have_expected_fields():
    assert find_violations(lambda question: set(question) == {"id", "root", "prompt", "hint"}) == []


def test_roots_match_id_prefixes():
    assert find_violations(lambda question: question["root"] == question["id"][:-2]) == []


def test_each_prompt_is_one_question():
    assert find_violations(lambda question: re.fullmatch(r"[^.?]+\?", question["prompt"])) == []


@pytest.mark.parametrize(("field_name", "max_word_count"), [("prompt", 25), ("hint", 20)])
def test_text_is_within_its_word_limit(field_name, max_word_count):
    assert find_violations(lambda each: 1 <= len(each[field_name].split()) <= max_word_count) == []


@pytest.mark.parametrize("field_name", ["prompt", "hint"])
def test_text_has_no_banned_word_or_punctuation(field_name):
    assert find_violations(lambda each: not BANNED_TEXT_PATTERN.search(each[field_name])) == []
