"""Text primitives that the reply writers share."""

import json
import re
import zlib
from collections.abc import Callable, Sequence
from functools import cache
from pathlib import Path
from typing import Any

from understory.domain.enums import Root

ROOT_NAMES = {
    Root.SELF_DIRECTION: "Self-Direction",
    Root.CONNECTION: "Connection",
    Root.FINANCIAL_CLARITY: "Financial Clarity",
    Root.GROWTH_SKILL: "Growth and Skill",
    Root.PURPOSE: "Purpose",
    Root.BODY_ENERGY: "Body and Energy",
}
MIN_EXCERPT_WORD_COUNT = 6
MAX_EXCERPT_WORD_COUNT = 26
MAX_EXCERPT_LENGTH = 180
_NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
_SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?\n\U0001f300-\U0001faff])\s+")


@cache
def load_phrases(name: str) -> Any:  # noqa: ANN401
    """Return the parsed content of data/<name>.json."""
    return json.loads((Path(__file__).parent / "data" / f"{name}.json").read_text("utf-8"))


def select_variant(variants: Sequence[str], seed_text: str) -> str:
    """Return the same variant for the same seed_text, in every process."""
    return variants[zlib.crc32(seed_text.encode()) % len(variants)]


def count_matches(patterns: Sequence[str], text: str) -> int:
    """Return how many of patterns occur in text at the start of a word, ignoring apostrophes."""
    normalized_text = re.sub("['\u2019]", "", text.casefold())
    return sum(re.search(rf"\b(?:{pattern})", normalized_text) is not None for pattern in patterns)


def find_topic(topics: Sequence[dict[str, Any]], text: str) -> dict[str, Any]:
    """Return the topic with the most keywords in text; the first one wins a tie."""
    return max(topics, key=lambda topic: count_matches(topic["keywords"], text))


def select_excerpt(text: str, score_excerpt: Callable[[str], float] = lambda _: 0) -> str:
    """Return the highest-scoring quotable run of sentences; the earliest wins a tie."""
    sentences = _SENTENCE_END_PATTERN.split(text.strip())
    excerpts = [_join_sentences(sentences[index:]) for index in range(len(sentences))]
    return max(excerpts, key=lambda excerpt: (_is_complete(excerpt), score_excerpt(excerpt)))[
        :MAX_EXCERPT_LENGTH
    ].rstrip(".,;: ")


def format_quote(text: str) -> str:
    return f"\u201c{text.rstrip('.')}\u201d"


def format_count(count: int, singular: str, plural: str) -> str:
    number = _NUMBER_WORDS[count] if count < len(_NUMBER_WORDS) else str(count)
    return f"{number} {singular if count == 1 else plural}"


def _join_sentences(sentences: list[str]) -> str:
    words: list[str] = []
    for sentence in sentences:
        words += sentence.split()
        if len(words) >= MIN_EXCERPT_WORD_COUNT:
            break
    return " ".join(words)


def _is_complete(excerpt: str) -> bool:
    return MIN_EXCERPT_WORD_COUNT <= len(excerpt.split()) <= MAX_EXCERPT_WORD_COUNT
