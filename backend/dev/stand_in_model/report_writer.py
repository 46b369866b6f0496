"""Writes a report from counts of action and stall keywords in the answers."""

from bisect import bisect_right

from dev.stand_in_model.phrases import (
    ROOT_NAMES,
    count_matches,
    format_quote,
    load_phrases,
    select_excerpt,
    select_variant,
)
from understory.domain.enums import Root
from understory.domain.model_outputs import ReportOutput
from understory.domain.prompt_data import AnswerData, ReportPromptData

_LEVEL_THRESHOLDS = (-7, -1, 4, 12)
_BAND_BY_LEVEL = {1: "low", 2: "low", 3: "middle", 4: "high", 5: "high"}
_RECENT_ACTION, _POSTPONED, _WISH = range(3)


def write_report(data: ReportPromptData) -> ReportOutput:
    answers = {root: [answer for answer in data.answers if answer.root == root] for root in Root}
    scores = {root: _score_root(answers[root]) for root in Root}
    ranked_roots = sorted(Root, key=lambda root: scores[root])
    fields: dict[str, object] = {"safety_flag": False, "key_gap_root": ranked_roots[0]}
    for root in Root:
        level = bisect_right(_LEVEL_THRESHOLDS, scores[root]) + 1
        fields[f"{root}_level"] = level
        fields[f"{root}_note"] = _write_note(root, level, answers[root])
    fields |= _write_working(answers, ranked_roots, has_evidence=scores[ranked_roots[-2]] > 0)
    fields |= _write_gap_sections(answers, ranked_roots)
    return ReportOutput.model_validate(fields)


def _score_action(text: str) -> int:
    phrases = load_phrases("report")
    return count_matches(phrases["actionCues"], text) - count_matches(phrases["stallCues"], text)


def _score_stall(text: str) -> int:
    return -_score_action(text)


def _score_root(answers: list[AnswerData]) -> int:
    return 2 * _score_action(answers[_RECENT_ACTION].text) + _score_action(answers[_POSTPONED].text)


def _write_note(root: Root, level: int, answers: list[AnswerData]) -> str:
    band = _BAND_BY_LEVEL[level]
    action_text = answers[_RECENT_ACTION].text
    action = select_excerpt(action_text, _score_stall if band == "low" else _score_action)
    template = select_variant(load_phrases("report")["roots"][root][band], action_text)
    return template.format(
        action=format_quote(action), wish=format_quote(select_excerpt(answers[_WISH].text))
    )


def _write_working(
    answers: dict[Root, list[AnswerData]], ranked_roots: list[Root], *, has_evidence: bool
) -> dict[str, str]:
    phrases = load_phrases("report")
    first_root, second_root = ranked_roots[-1], ranked_roots[-2]
    answer = answers[first_root][_RECENT_ACTION]
    second_text = answers[second_root][_RECENT_ACTION].text
    return {
        "working": phrases["working" if has_evidence else "thinWorking"].format(
            strength=phrases["roots"][first_root]["working"],
            first_root=ROOT_NAMES[first_root],
            second_root=ROOT_NAMES[second_root],
            second_quote=format_quote(select_excerpt(second_text, _score_action)),
        ),
        "working_question_id": answer.question_id,
        "working_quote": select_excerpt(answer.text, _score_action),
    }


def _write_gap_sections(
    answers: dict[Root, list[AnswerData]], ranked_roots: list[Root]
) -> dict[str, str]:
    phrases = load_phrases("report")
    gap_root, *other_roots = ranked_roots
    root_phrases = phrases["roots"][gap_root]
    linked_root = max(other_roots, key=lambda root: _score_stall(answers[root][_POSTPONED].text))
    linked_excerpt = select_excerpt(answers[linked_root][_POSTPONED].text, _score_stall)
    recent_action, postponed, _ = answers[gap_root]
    return {
        "avoiding": f"{root_phrases['avoiding']} {root_phrases['cost']}",
        "avoiding_question_id": postponed.question_id,
        "avoiding_quote": select_excerpt(postponed.text, _score_stall),
        "key_gap": phrases["keyGap"].format(
            gap=root_phrases["keyGap"],
            linked_root=ROOT_NAMES[linked_root],
            linked_quote=format_quote(linked_excerpt),
            relief=root_phrases["relief"],
        ),
        "key_gap_question_id": recent_action.question_id,
        "key_gap_quote": select_excerpt(recent_action.text, _score_stall),
    }
