"""Search of normalized text for the phrases of every crisis concept."""

import re
from collections import defaultdict
from functools import cache
from typing import NamedTuple

from understory.domain.crisis_patterns.model import Concept
from understory.domain.crisis_patterns.rules import CONCEPTS
from understory.domain.crisis_patterns.words import CLAUSE_BOUNDARY, IRREGULAR_FORMS

_GAP_PATTERN = r"(?: (?!not |never )\w++){0,3}?"
_CLAUSE_END_PATTERN = rf"(?= (?:[.,]|{CLAUSE_BOUNDARY.replace('/', '|')})(?!\w))"
_SHORT_SYLLABLE = re.compile(r"[^aeiou]*[aeiou][bdgmnpt]")
_TOKEN = re.compile(r"\S+")


class ConceptMatch(NamedTuple):
    """An occurrence of concept at the character offsets [start, end) of normalized text."""

    concept: Concept
    start: int
    end: int
    sentence_index: int

    def overlaps(self, other: "ConceptMatch") -> bool:
        return self.start < other.end and other.start < self.end

    def is_within(self, other: "ConceptMatch", distance: int) -> bool:
        return abs(self.start - other.start) <= distance


def inflect_word(word: str) -> list[str]:
    """Return word with its -s, -ed, -ing and irregular forms."""
    stem = word + word[-1] if _SHORT_SYLLABLE.fullmatch(word) else word.removesuffix("e")
    plural_suffix = "es" if word.endswith(("s", "sh", "ch")) else "s"
    irregular_forms = IRREGULAR_FORMS.get(word, "").split()
    return [word, word + plural_suffix, stem + "ed", stem + "ing", *irregular_forms]


@cache
def _expand_slot(slot: str) -> tuple[str, ...]:
    return tuple(
        form
        for word in slot.removesuffix("?").split("/")
        for form in (inflect_word(word[:-1]) if word.endswith("+") else [word])
    )


def _translate_slot(slot: str) -> str:
    """Return the regular expression for slot and the space before it."""
    if slot == "...":
        return _GAP_PATTERN
    if slot == "$":
        return _CLAUSE_END_PATTERN
    words = "|".join(_expand_slot(slot)).replace("##", r"\d{2,}+").replace("#", r"\d++")
    return f"(?: (?:{words}))?" if slot.endswith("?") else f" (?:{words})"


def _index_phrases() -> dict[str, dict[Concept, list[list[str]]]]:
    """Return the remaining slots of every phrase, by first word and concept."""
    index: dict[str, dict[Concept, list[list[str]]]] = defaultdict(lambda: defaultdict(list))
    for concept in CONCEPTS:
        for first_slot, *remaining_slots in concept.split_phrases():
            for word in _expand_slot(first_slot):
                index[word][concept].append(remaining_slots)
    return dict(index)


_PHRASE_INDEX = _index_phrases()
VOCABULARY = frozenset(
    word
    for concept in CONCEPTS
    for phrase in concept.split_phrases()
    for slot in phrase
    for word in _expand_slot(slot)
    if word.isalpha()
)


@cache
def _compile_continuations(first_word: str) -> list[tuple[Concept, re.Pattern[str]]]:
    """Return, for each concept, a pattern for the text after first_word, longest phrase first."""
    continuations = []
    for concept, phrases in _PHRASE_INDEX[first_word].items():
        longest_first = sorted(phrases, key=len, reverse=True)
        pattern = "|".join("".join(map(_translate_slot, slots)) for slots in longest_first)
        continuations.append((concept, re.compile(rf"(?:{pattern})(?!\w)")))
    return continuations


def find_concept_matches(normalized_text: str) -> list[ConceptMatch]:
    """Return the concept matches in the output of normalize_text, ordered by start."""
    matches = []
    sentence_index = 0
    for token in _TOKEN.finditer(normalized_text):
        word = "#" if token[0].isdigit() else token[0]
        if word == ".":
            sentence_index += 1
        elif word in _PHRASE_INDEX:
            for concept, pattern in _compile_continuations(word):
                if rest := pattern.match(normalized_text, token.end()):
                    matches.append(ConceptMatch(concept, token.start(), rest.end(), sentence_index))
    return matches
