"""Hashing of guessable values, such as addresses and six-digit codes."""

import hmac

from understory.runtime import get_settings


def compute_keyed_hash(*parts: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, "\0".join(parts).encode(), "sha256").hexdigest()
