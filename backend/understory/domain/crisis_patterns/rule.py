"""The record type of the pattern data."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Rule:
    """One construction that signals a crisis, with the context that confirms or excludes it.

    Attributes:
        pattern: The construction, matched on whole tokens.
        requires: Must also match nearby, outside the text that pattern matched.
        unless: Excludes the match if it occurs in the same sentence.
        unless_nearby: Excludes the match if it occurs nearby, in any sentence.
        is_negatable: Whether a denial before the match ("I am not ...") excludes it.
    """

    pattern: str
    requires: str | None = None
    unless: str | None = None
    unless_nearby: str | None = None
    is_negatable: bool = True
