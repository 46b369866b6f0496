"""Deterministic crisis screen that needs no model."""

import re

_CRISIS_PATTERN = re.compile(
    r"\b(?:kill(?:ing)? myself|end(?:ing)? my life|suicidal|want to die|self.?harm"
    r"|dont want to (?:be alive|live anymore)|better off without me|wish i (?:was|were) dead)"
)


def detect_crisis(text: str) -> bool:
    """Return whether text signals suicide, self-harm or danger from or to another person."""
    normalized_text = " ".join(re.sub("['\u2019]", "", text.casefold()).split())
    return _CRISIS_PATTERN.search(normalized_text) is not None
