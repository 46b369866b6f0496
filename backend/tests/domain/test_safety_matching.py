import re

import pytest

from understory.domain.crisis_matching import find_concept_matches, inflect_word
from understory.domain.crisis_normalization import normalize_text
from understory.domain.crisis_patterns import suicide
from understory.domain.crisis_patterns.rules import CONCEPTS

WORD_SLOT = r"(?:[a-z]+\+?|##?)(?:/(?:[a-z]+\+?|##?))*"
VALID_PHRASE = re.compile(rf"{WORD_SLOT}(?: (?:{WORD_SLOT}\??|\.\.\.))*(?: \$)?")


def find_concepts(text):
    return {match.concept for match in find_concept_matches(normalize_text(text))}


def test_every_phrase_follows_the_notation():
    phrases = [" ".join(slots) for concept in CONCEPTS for slots in concept.split_phrases()]

    assert [phrase for phrase in phrases if not VALID_PHRASE.fullmatch(phrase)] == []


@pytest.mark.parametrize(
    ("word", "expected_form"),
    [
        ("kill", "killed"),
        ("punch", "punches"),
        ("cut", "cutting"),
        ("choke", "choking"),
        ("take", "took"),
    ],
)
def test_inflects_a_word(word, expected_form):
    assert expected_form in inflect_word(word)


@pytest.mark.parametrize("text", ["end my life", "end my own life"])
def test_an_optional_slot_matches_with_or_without_its_word(text):
    assert suicide.OWN_SUICIDE in find_concepts(text)


def test_a_gap_skips_words():
    assert suicide.OVERDOSE in find_concepts("hoarding all of my pills")


@pytest.mark.parametrize(
    "text", ["hoarding, and pills", "hoarding books not pills", "hoarding a lot of old pills"]
)
def test_a_gap_ends_at_punctuation_a_negation_or_the_fourth_word(text):
    assert suicide.OVERDOSE not in find_concepts(text)


def test_a_clause_end_rejects_a_complement():
    assert suicide.REJECTION_OF_LIFE not in find_concepts("I don't want to live in Leeds")
