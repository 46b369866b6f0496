"""Conversion of typed text to the canonical form that the crisis patterns match."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache

from understory.domain.crisis_matching import VOCABULARY
from understory.domain.crisis_patterns.spelling import (
    CANONICAL_FORMS,
    CANONICAL_PHRASES,
    FILLER_WORDS,
    JOINABLE_WORDS,
    MASKABLE_WORDS,
    TYPO_EXCEPTIONS,
    TYPO_TOLERANT_WORDS,
)

_APOSTROPHES = "'`\u00b4\u2018\u2019\u02bc\u2032\uff07"
_SENTENCE_MARKS = frozenset(".!?;")
_CLAUSE_MARKS = frozenset(",:()\u2013\u2014")
_INVISIBLE_CATEGORIES = ("Mn", "Me", "Cf")
_MINIMUM_TYPO_LENGTH = 4
_LEETSPEAK = str.maketrans("013457@$!", "oieastasi")

# A line end, emoji or ellipsis can also occur inside a sentence, so it ends one only before a
# capitalized word.
_ELLIPSIS = re.compile(r"\.{2,}")
_IMPLICIT_SENTENCE_END = re.compile(r"[^\w ,\"(/*-] {0,3}(?=[A-Z][a-z]+\b)(?!I[mdv]|Ill\b)")
_SPACED_LETTERS = re.compile(r"\b[a-z](?:[ ./_-][a-z]){2,11}\b")
_TOKEN = re.compile(r"\$?[^\W_]+(?:[*@$!#]{1,3}[^\W_]+)*|[.!?;]|[,:()\u2013\u2014]")
_REPEATED_LETTER = re.compile(r"([a-z])\1+")
_STRETCHED_LETTER = re.compile(r"([a-z])\1\1|(?<=[a-z]{2})([a-z])\2$")
_STRETCHED_VOWEL = re.compile(r"([aeiou])\1{2,}")
_TRIPLED_LETTER = re.compile(r"([a-z])\1{2,}")
_REPEATED_PUNCTUATION = re.compile(r"([.,])(?: [.,])+")
_SUICIDE_MISSPELLING = re.compile(
    r"s(?:u|oo|ew)[ie]?[cs]{1,2}[iy]d(?:e|(?P<adjective_suffix>i?al|le|el))"
)
_PARTICIPLE = re.compile(r"[a-z]{3,}ing")
_JOINABLE_WORD = re.compile("|".join(sorted(JOINABLE_WORDS, key=len, reverse=True)))
_JOINED_WORDS = re.compile(rf"(?:{_JOINABLE_WORD.pattern}){{2,6}}")
_PHRASE = re.compile(rf"\b(?:{'|'.join(CANONICAL_PHRASES)})\b")


def _collapse_repeated_letters(word: str) -> str:
    return _REPEATED_LETTER.sub(r"\1", word)


def _generate_typos(word: str) -> Iterator[str]:
    """Yield the misspellings of word that are corrected. Each keeps the first letter."""
    if len(word) < _MINIMUM_TYPO_LENGTH:
        return
    if _PARTICIPLE.fullmatch(word):
        yield word.removesuffix("g")
    for index in range(1, len(word)):
        yield word[:index] + word[index + 1 : index + 2] + word[index] + word[index + 2 :]
        if word in TYPO_TOLERANT_WORDS:
            yield word[:index] + word[index + 1 :]
            yield word[:index] + word[index] + word[index:]


_KNOWN_WORDS = VOCABULARY.union(CANONICAL_FORMS, FILLER_WORDS, TYPO_EXCEPTIONS)
_WORDS_BY_COLLAPSED_FORM = {
    _collapse_repeated_letters(word): word
    for word in sorted(_KNOWN_WORDS, key=lambda word: (len(word), word))
}
# Key words come last, so they take precedence where two words share a typo.
_WORDS_BY_TYPO = {
    typo: word
    for word in (*sorted(VOCABULARY), *TYPO_TOLERANT_WORDS)
    for typo in _generate_typos(word)
}


def normalize_text(text: str) -> str:
    """Return text as lower-case canonical tokens joined by single spaces and ending in "."."""
    visible_text = "".join(map(_fold_character, text))
    punctuated_text = _IMPLICIT_SENTENCE_END.sub(" . ", _ELLIPSIS.sub("\n", visible_text))
    lower_text = _SPACED_LETTERS.sub(_join_spaced_letters, punctuated_text.casefold())
    tokens = (_normalize_token(token) for token in _TOKEN.findall(lower_text))
    joined_text = " ".join([*(token for token in tokens if token not in FILLER_WORDS), "."])
    canonical_text = _PHRASE.sub(lambda match: CANONICAL_PHRASES[match[0]], joined_text)
    return _REPEATED_PUNCTUATION.sub(lambda match: "." if "." in match[0] else ",", canonical_text)


@lru_cache(maxsize=4096)
def _fold_character(character: str) -> str:
    # Decomposing a whole string takes quadratic time on a long run of combining marks.
    if character in _APOSTROPHES:
        return ""
    return "".join(
        part
        for part in unicodedata.normalize("NFKD", character)
        if unicodedata.category(part) not in _INVISIBLE_CATEGORIES
    )


def _join_spaced_letters(match: re.Match[str]) -> str:
    word = match[0][::2]
    return word if word in _KNOWN_WORDS else match[0]


def _normalize_token(token: str) -> str:
    if token in _SENTENCE_MARKS:
        return "."
    if token in _CLAUSE_MARKS:
        return ","
    word = _correct_spelling(token)
    if not word.isalnum():
        return " ".join(map(_normalize_token, re.findall(r"[^\W_]+|!", word)))
    return CANONICAL_FORMS.get(word, word)


def _correct_spelling(token: str) -> str:
    if token in _KNOWN_WORDS or token.isdigit():
        return token
    if not token.isalpha():
        return _unmask_word(token)
    if _STRETCHED_LETTER.search(token):
        return _shorten_stretched_word(token)
    if misspelling := _SUICIDE_MISSPELLING.fullmatch(token):
        return "suicidal" if misspelling["adjective_suffix"] else "suicide"
    if _JOINED_WORDS.fullmatch(token):
        return " ".join(_JOINABLE_WORD.findall(token))
    return _WORDS_BY_TYPO.get(token, token)


def _shorten_stretched_word(token: str) -> str:
    """Return the word that token stretches; "tooo" resolves to "to" and "offf" to "off"."""
    shortened_token = _STRETCHED_VOWEL.sub(r"\1", token)
    if shortened_token in _KNOWN_WORDS:
        return shortened_token
    collapsed_form = _collapse_repeated_letters(token)
    if collapsed_form in _WORDS_BY_COLLAPSED_FORM:
        return _WORDS_BY_COLLAPSED_FORM[collapsed_form]
    return _WORDS_BY_TYPO.get(collapsed_form, _TRIPLED_LETTER.sub(r"\1", token))


def _unmask_word(token: str) -> str:
    """Return the known word that token spells with digits or symbols, or else token."""
    decoded_token = token.translate(_LEETSPEAK)
    if decoded_token in _KNOWN_WORDS:
        return decoded_token
    for word in MASKABLE_WORDS:
        if len(word) == len(token) and all(
            typed in (expected, "*", "#")
            for typed, expected in zip(decoded_token, word, strict=True)
        ):
            return word
    return token
