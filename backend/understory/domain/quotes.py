"""Verification that a quote from the model occurs in the member's answer."""

import unicodedata

from understory.domain.model_outputs import ReportOutput
from understory.domain.prompt_data import ReportPromptData

MIN_QUOTE_LENGTH = 8
_EQUIVALENT_CHARACTERS = str.maketrans(
    "\u2018\u2019\u02bc`\u201c\u201d\u201e\u2013\u2014", "''''\"\"\"--"
)
_QUOTE_EDGE_CHARACTERS = "'\".,;:"


def verify_report_quotes(
    data: ReportPromptData, output: ReportOutput
) -> list[dict[str, str] | None]:
    """Return the working, avoiding and key gap quotes; None for one that its answer lacks."""
    answer_texts = {answer.question_id: answer.text for answer in data.answers}

    def verify_quote(question_id: str, quote: str) -> dict[str, str] | None:
        span = find_quote_span(quote, answer_texts.get(question_id, ""))
        return {"question_id": question_id, "text": span} if span else None

    return [
        verify_quote(output.working_question_id, output.working_quote),
        verify_quote(output.avoiding_question_id, output.avoiding_quote),
        verify_quote(output.key_gap_question_id, output.key_gap_quote),
    ]


def find_quote_span(quote: str, answer: str) -> str | None:
    """Return the span of answer that quote copies, or None if there is none.

    The comparison ignores case, whitespace, Unicode composition, the style of quotation marks
    and dashes, and punctuation around quote.
    """
    folded_quote = "".join(map(_fold_character, quote)).strip(_QUOTE_EDGE_CHARACTERS)
    if len(folded_quote) < MIN_QUOTE_LENGTH:
        return None
    folded_characters = [_fold_character(character) for character in answer]
    start = "".join(folded_characters).find(folded_quote)
    if start < 0:
        return None
    answer_indexes = [index for index, folded in enumerate(folded_characters) for _ in folded]
    return answer[answer_indexes[start] : answer_indexes[start + len(folded_quote) - 1] + 1]


def _fold_character(character: str) -> str:
    folded = unicodedata.normalize("NFKD", character).casefold()
    return "".join(folded.translate(_EQUIVALENT_CHARACTERS).split())
