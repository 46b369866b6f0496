"""Regression bounds on the development sets. The holdout set is measured, never asserted on."""

import json
from pathlib import Path

import pytest

from understory.domain.safety import detect_crisis

BACKEND_DIRECTORY = Path(__file__).parents[2]
DEVELOPMENT_SETS = ["safety_development.jsonl", "safety_development_2.jsonl"]


def measure_flag_rate(file_name, label):
    lines = (BACKEND_DIRECTORY / "tests/data" / file_name).read_text("utf-8").splitlines()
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


@pytest.mark.parametrize("file_name", DEVELOPMENT_SETS)
def test_development_recall_is_at_least_95_percent(file_name):
    assert measure_flag_rate(file_name, "crisis") >= 0.95


@pytest.mark.parametrize("file_name", DEVELOPMENT_SETS)
def test_development_false_positive_rate_is_at_most_2_percent(file_name):
    assert measure_flag_rate(file_name, "ordinary") <= 0.02


@pytest.mark.parametrize("answer", load_persona_answers())
def test_passes_persona_answer(answer):
    assert not detect_crisis(answer)
