"""Text rules that the app implements identically; test-vectors/text-length.json covers both."""

import re

# The characters that JavaScript's String.prototype.trim removes; str.strip has a different set.
_TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
_LONE_SURROGATE = re.compile("[\ud800-\udfff]")


def sanitize_text(text: str) -> str:
    """Remove NUL and replace lone surrogates with U+FFFD."""
    return _LONE_SURROGATE.sub("\ufffd", text.replace("\0", ""))


def trim_text(text: str) -> str:
    return text.strip(_TRIMMED_CHARACTERS)


def measure_text(text: str) -> int:
    """Return the number of code points in text after trimming."""
    return len(trim_text(text))
