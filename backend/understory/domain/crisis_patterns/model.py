"""The record types and the phrase notation of the crisis screen."""

import re
from dataclasses import dataclass


@dataclass(frozen=True, eq=False)
class Concept:
    """A vocabulary of phrases with one meaning, separated by commas or line ends.

    Phrases match the output of `normalize_text`: lower case, contractions expanded, apostrophes
    and intensifiers removed. A phrase is a sequence of slots, and the first is never optional:

        end/take   either word
        end+       any inflection: end, ends, ended, ending
        own?       an optional slot
        #          a number in digits; ## is one of two or more digits
        ...        up to three words, without a negation or punctuation
        $          the end of a clause: "want to live $" does not match "want to live in Leeds"
    """

    phrases: str

    def split_phrases(self) -> list[list[str]]:
        """Return each phrase as a list of slots."""
        return [phrase.split() for phrase in re.split(r"[,\n]", self.phrases) if phrase.strip()]


@dataclass(frozen=True, kw_only=True)
class Rule:
    """A co-occurrence of concepts, in any order, that flags a text.

    Attributes:
        signals: One of these must match.
        cues: Unless empty, cue_count of these must match near the signal without overlapping it.
        cue_count: The number of distinct cues needed, other than the signal's own concept.
        is_sentence_scoped: Whether the cues must be in the signal's sentence.
        unless: Any of these in the signal's sentence excludes the signal.
        unless_nearby: Any of these near the signal, in any sentence, excludes it.
    """

    signals: tuple[Concept, ...]
    cues: tuple[Concept, ...] = ()
    cue_count: int = 1
    is_sentence_scoped: bool = False
    unless: tuple[Concept, ...] = ()
    unless_nearby: tuple[Concept, ...] = ()
