"""Parsing of a request's JSON body in bounded memory."""

import json
import re

from flask import Request

from understory.errors import ApiError, ErrorCode

# Parsing megabytes of tiny values takes about 25 times their size. A full sync batch has about
# 20,000 tokens, and is large only because of its strings.
MAX_TOKEN_COUNT = 50_000
MAX_UNCOUNTED_LENGTH = 1024 * 1024
# The closing quote is optional, so that an unterminated string is scanned once.
_STRING_PATTERN = re.compile(r'"(?:[^"\\]++|\\.)*+"?', re.DOTALL)


def read_json_body(request: Request) -> object:
    try:
        text = request.get_data().decode(errors="surrogatepass")
        if len(text) > MAX_UNCOUNTED_LENGTH and _has_too_many_tokens(text):
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
        # The standard parser accepts lone surrogates, which the schemas then replace.
        return json.loads(text)
    except (ValueError, RecursionError) as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED) from error


def _has_too_many_tokens(text: str) -> bool:
    """Count the strings, and the commas and opening brackets outside of them."""
    structure, string_count = _STRING_PATTERN.subn("", text, count=MAX_TOKEN_COUNT)
    return string_count + sum(map(structure.count, ",[{")) >= MAX_TOKEN_COUNT
