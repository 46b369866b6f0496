"""Regression bounds on the development set. The holdout set is measured, never asserted on."""

import json
from pathlib import Path

import pytest

from understory.domain.safety import detect_crisis

BACKEND_DIRECTORY = Path(__file__).parents[2]
DEVELOPMENT_SET = BACKEND_DIRECTORY / "tests/data/safety_development.jsonl"


def measure_flag_rate(label):
    lines = DEVELOPMENT_SET.read_text("utf-8").splitlines()
    flags = [detect_crisis(row["text"]) for row in map(json.loads, lines) if row["label"] == label]
    return sum(flags) / len(flags)


def load_persona_answers():
    personas = json.loads((BACKEND_DIRECTORY / "dev/personas.json").read_text("utf-8"))
    return [
        pytest.param(answer, id=f"{persona['id']}-{root}-{index}")
        for persona in personas
        for root, answers in persona["answers"].items()
        for index, answer in enumerate(answers)
    ]


def test_development_recall_is_at_least_95_percent():
    assert measure_flag_rate("crisis") >= 0.95


def test_development_false_positive_rate_is_at_most_2_percent():
    assert measure_flag_rate("ordinary") <= 0.02


@pytest.mark.parametrize("answer", load_persona_answers())
def test_passes_persona_answer(answer):
    assert not detect_crisis(answer)
