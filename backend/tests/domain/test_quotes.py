import pytest

from understory.domain.quotes import find_quote_span

ANSWER = "Große Pläne 🙈. I don\u2019t open\r\nthe  Bank app \u2014 not since the caf\u00e9 closed."


@pytest.mark.parametrize(
    ("quote", "expected_span"),
    [
        ("I don't open", "I don\u2019t open"),
        ("open the bank app", "open\r\nthe  Bank app"),
        ("\u201cBank app - not since.\u201d", "Bank app \u2014 not since"),
        ("GROSSE PLÄNE 🙈", "Große Pläne 🙈"),
        ("the cafe\u0301 closed", "the caf\u00e9 closed"),
    ],
)
def test_equivalent_quote_returns_the_span_of_the_answer(quote, expected_span):
    assert find_quote_span(quote, ANSWER) == expected_span


@pytest.mark.parametrize("quote", ["I never open the bank app", "I don't ... closed", "open", ""])
def test_altered_or_trivial_quote_returns_none(quote):
    assert find_quote_span(quote, ANSWER) is None
