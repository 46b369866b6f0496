"""The form of a sign-in code."""

import unicodedata

CODE_LENGTH = 6


def normalize_code(typed_code: str) -> str:
    """Return typed_code without spaces or separators, and with any script's digits as ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in typed_code
        if character.isalnum()
    )
