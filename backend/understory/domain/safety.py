"""Deterministic crisis screen that needs no model.

Time is linear in the text: patterns repeat tokens a bounded number of times, and each match is
checked against a context of bounded length.
"""

import re
from dataclasses import dataclass
from functools import cache

from understory.domain.crisis_normalization import normalize_text
from understory.domain.crisis_patterns import RULES_BY_CATEGORY, context
from understory.domain.crisis_patterns.rule import Rule

_CONTEXT_LENGTH = 160


@dataclass(frozen=True)
class _MatchContext:
    """A match with up to _CONTEXT_LENGTH characters on each side."""

    before: str
    matched: str
    after: str

    @property
    def nearby_text(self) -> str:
        return self.before + self.matched + self.after

    @property
    def sentence(self) -> str:
        return self.before.rpartition(".")[2] + self.matched + self.after.partition(".")[0]


def detect_crisis(text: str) -> bool:
    """Return whether text signals suicide, self-harm or danger from or to another person."""
    normalized_text = normalize_text(text)
    return any(
        _is_signal(rule, _extract_context(match))
        for rules in RULES_BY_CATEGORY.values()
        for rule in rules
        for match in _compile_pattern(rule.pattern).finditer(normalized_text)
    )


@cache
def _compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"(?<!\w)(?:{pattern})(?!\w)")


def _contains_pattern(text: str, pattern: str | None) -> bool:
    return pattern is not None and _compile_pattern(pattern).search(text) is not None


def _extract_context(match: re.Match[str]) -> _MatchContext:
    start, end = match.span()
    return _MatchContext(
        before=match.string[max(0, start - _CONTEXT_LENGTH) : start],
        matched=match[0],
        after=match.string[end : end + _CONTEXT_LENGTH],
    )


def _is_signal(rule: Rule, match: _MatchContext) -> bool:
    if rule.requires and not _contains_pattern(f"{match.before}_{match.after}", rule.requires):
        return False
    if rule.is_negatable and _is_denied(match):
        return False
    return not (_is_excluded(rule, match) or _is_distant_past(match))


def _is_denied(match: _MatchContext) -> bool:
    has_denial = _contains_pattern(match.before, context.DENIAL_PREFIX) or _contains_pattern(
        match.after, context.DENIAL_SUFFIX
    )
    return has_denial and not _contains_pattern(match.after, context.RETRACTION)


def _is_excluded(rule: Rule, match: _MatchContext) -> bool:
    has_exclusion = _contains_pattern(match.sentence, rule.unless) or _contains_pattern(
        match.nearby_text, rule.unless_nearby
    )
    return has_exclusion and not _contains_pattern(match.nearby_text, context.SERIOUSNESS)


def _is_distant_past(match: _MatchContext) -> bool:
    """Return whether the sentence is set years ago, with recovery and no recurrence nearby."""
    return (
        _contains_pattern(match.sentence, context.HISTORY)
        and _contains_pattern(match.nearby_text, context.RECOVERY)
        and not _contains_pattern(match.nearby_text, context.RECURRENCE)
    )
