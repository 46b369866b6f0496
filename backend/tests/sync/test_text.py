import json
from pathlib import Path

import pytest

from tests.sync_client import build_entry_item, build_habit_item, build_item
from understory.domain.text import measure_text, sanitize_text

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/text-length.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_text_rules_match_the_shared_vectors(vector):
    text = sanitize_text(vector["input"])

    assert (text, measure_text(text)) == (vector["sanitized"], vector["length"])


@pytest.mark.parametrize(
    "text",
    [
        "  padded\r\n",
        "a" * 9_999 + "😀",
        " " + "a" * 10_000 + "\n",
        "“it’s”'; DROP TABLE users; -- %s %(id)s {code}",
    ],
    ids=["whitespace", "emoji at the limit", "whitespace past the limit", "syntax"],
)
def test_entry_text_is_stored_unchanged(device, row_id, text):
    device.push_item(build_entry_item(row_id, text))

    assert device.pull_texts() == [text]


def test_entry_with_unbounded_whitespace_is_rejected(device, row_id):
    result = device.push_item(build_entry_item(row_id, "a" + " " * 20_000))

    assert (result["status"], result["code"]) == ("rejected", "invalid_item")


def test_nul_and_lone_surrogates_are_sanitized(device, row_id):
    device.push_item(build_entry_item(row_id, "a\0b\ud83d"))

    assert device.pull_texts() == ["ab\ufffd"]


def test_base_text_is_sanitized_like_the_stored_text(device, row_id):
    device.push_item(build_entry_item(row_id, "a\0b"))

    device.push_item(build_entry_item(row_id, "abc", base_text="a\0b"))

    assert device.pull_texts() == ["abc"]


def test_habit_name_is_trimmed(device, row_id):
    device.push_item(build_habit_item(row_id))

    result = device.push_item(build_item("habit", row_id, {"name": " Run\n"}))

    assert result["row"]["fields"]["name"] == "Run"
