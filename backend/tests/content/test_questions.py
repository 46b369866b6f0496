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

parametrize_questions = pytest.mark.parametrize(
    "question", QUESTIONS, ids=lambda question: question["id"]
)


def test_each_root_has_three_questions_in_root_order():
    assert [question["id"] for question in QUESTIONS] == EXPECTED_IDS


@pytest.mark.parametrize("field_name", ["prompt", "hint"])
def test_text_is_unique(field_name):
    assert len({question[field_name] for question in QUESTIONS}) == len(QUESTIONS)


@parametrize_questions
def test_question_has_expected_fields(question):
    assert set(question) == {"id", "root", "prompt", "hint"}


@parametrize_questions
def test_root_matches_id_prefix(question):
    assert question["root"] == question["id"].rpartition("_")[0]


@parametrize_questions
def test_prompt_is_one_question(question):
    assert re.fullmatch(r"[^.?]+\?", question["prompt"])


@parametrize_questions
def test_prompt_has_at_most_25_words(question):
    assert len(question["prompt"].split()) <= 25


@parametrize_questions
def test_hint_has_1_to_20_words(question):
    assert 1 <= len(question["hint"].split()) <= 20


@parametrize_questions
def test_text_has_no_banned_word_or_punctuation(question):
    assert BANNED_TEXT_PATTERN.findall(f"{question['prompt']} {question['hint']}") == []
