"""Deterministic crisis screen that needs no model.

Time is linear in the text: phrases have a bounded length, and each match is compared only with
the matches in a window of bounded length.
"""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator

from understory.domain.crisis_matching import ConceptMatch, find_concept_matches
from understory.domain.crisis_normalization import normalize_text
from understory.domain.crisis_patterns import context
from understory.domain.crisis_patterns.model import Concept, Rule
from understory.domain.crisis_patterns.rules import RULES

# Distances in characters of normalized text.
_WINDOW_LENGTH = 160
_SENTENCE_WINDOW_LENGTH = 100
_DENIAL_WINDOW_LENGTH = 80

_DENIAL_PREFIX = re.compile(context.DENIAL_PREFIX)
_SIGNALS = frozenset(signal for rule in RULES for signal in rule.signals)


def detect_crisis(text: str) -> bool:
    """Return whether text signals suicide, self-harm or danger from or to another person."""
    normalized_text = normalize_text(text)
    matches = _discard_idioms(find_concept_matches(normalized_text))
    return any(
        _is_crisis(signal, neighbors, normalized_text)
        for signal, neighbors in _find_signal_windows(matches)
    )


def _discard_idioms(matches: list[ConceptMatch]) -> list[ConceptMatch]:
    """Return the matches that do not overlap a match of context.IDIOM."""
    idiom_offsets = {
        offset
        for match in matches
        if match.concept is context.IDIOM
        for offset in range(match.start, match.end)
    }
    return [match for match in matches if idiom_offsets.isdisjoint(range(match.start, match.end))]


def _find_signal_windows(
    matches: list[ConceptMatch],
) -> Iterator[tuple[ConceptMatch, list[ConceptMatch]]]:
    """Yield each signal with the matches that start within _WINDOW_LENGTH of its start."""
    buckets: dict[int, list[ConceptMatch]] = defaultdict(list)
    for match in matches:
        buckets[match.start // _WINDOW_LENGTH].append(match)
    for signal in (match for match in matches if match.concept in _SIGNALS):
        index = signal.start // _WINDOW_LENGTH
        candidates = buckets[index - 1] + buckets[index] + buckets[index + 1]
        yield signal, [other for other in candidates if signal.is_within(other, _WINDOW_LENGTH)]


def _is_crisis(signal: ConceptMatch, neighbors: list[ConceptMatch], text: str) -> bool:
    sentence = [
        other
        for other in neighbors
        if other.sentence_index == signal.sentence_index
        and signal.is_within(other, _SENTENCE_WINDOW_LENGTH)
    ]
    return (
        any(
            _has_cues(rule, signal, sentence if rule.is_sentence_scoped else neighbors)
            and not _is_excluded(rule, sentence, neighbors)
            for rule in RULES
            if signal.concept in rule.signals
        )
        and not _is_denied(signal, neighbors, text)
        and not _is_distant_past(sentence, neighbors)
    )


def _has_cues(rule: Rule, signal: ConceptMatch, matches: Iterable[ConceptMatch]) -> bool:
    cues = {
        match.concept
        for match in matches
        if match.concept in rule.cues and not match.overlaps(signal)
    }
    return len(cues - {signal.concept}) >= rule.cue_count if rule.cues else True


def _is_excluded(rule: Rule, sentence: list[ConceptMatch], neighbors: list[ConceptMatch]) -> bool:
    has_exclusion = _contains_any(sentence, rule.unless) or _contains_any(
        neighbors, rule.unless_nearby
    )
    return has_exclusion and not _contains_any(neighbors, [context.SERIOUSNESS])


def _is_denied(signal: ConceptMatch, neighbors: list[ConceptMatch], text: str) -> bool:
    prefix_start = max(0, signal.start - _DENIAL_WINDOW_LENGTH)
    has_denial = _DENIAL_PREFIX.search(text, prefix_start, signal.start) is not None or any(
        other.concept is context.DENIAL and other.sentence_index == signal.sentence_index
        for other in neighbors
    )
    return has_denial and not _contains_any(neighbors, [context.RETRACTION])


def _is_distant_past(sentence: list[ConceptMatch], neighbors: list[ConceptMatch]) -> bool:
    return (
        _contains_any(sentence, [context.HISTORY])
        and _contains_any(neighbors, [context.RECOVERY])
        and not _contains_any(neighbors, [context.RECURRENCE])
    )


def _contains_any(matches: Iterable[ConceptMatch], concepts: Collection[Concept]) -> bool:
    return any(match.concept in concepts for match in matches)
