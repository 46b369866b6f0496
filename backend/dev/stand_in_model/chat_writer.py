"""Writes a chat reply: an opening for the message's intent, one citation and a closing."""

from dev.stand_in_model.phrases import (
    ROOT_NAMES,
    find_topic,
    format_count,
    format_quote,
    load_phrases,
    select_excerpt,
    select_variant,
)
from understory.domain.model_outputs import ChatOutput
from understory.domain.prompt_data import ChatPromptData


def write_chat_reply(data: ChatPromptData) -> ChatOutput:
    intent = find_topic(load_phrases("chat")["intents"], data.message)
    opening = select_variant(intent["openings"], data.message)
    citation = _cite_evidence(data, intent["evidence"]) if intent["evidence"] else ""
    first_paragraph = " ".join(filter(None, [opening, _cite_saved_step(data), citation]))
    return ChatOutput(
        safety_flag=False,
        reply=f"{first_paragraph}\n\n{intent['closing']}",
        next_step=_select_step(data) if intent["offersStep"] else None,
    )


def _cite_evidence(data: ChatPromptData, preferred_kind: str) -> str:
    citations = {
        "gap": _cite_gap(data),
        "progress": _cite_progress(data),
        "working": _cite_working(data),
        "goal": _cite_goal(data),
    }
    candidates = [citations[preferred_kind], *citations.values()]
    return next(filter(None, candidates), load_phrases("chat")["withoutReport"])


def _cite_gap(data: ChatPromptData) -> str | None:
    if data.corrections:
        correction = format_quote(select_excerpt(data.corrections[0].text))
        return f"You put me right about your report, and I am going by your version: {correction}."
    if data.report is None or data.report.key_gap_quote is None:
        return None
    return (
        f"Your report points to {ROOT_NAMES[data.report.focus_root]}, and the line I keep coming "
        f"back to is your own: {format_quote(data.report.key_gap_quote)}."
    )


def _cite_working(data: ChatPromptData) -> str | None:
    if data.report is None or data.report.working_quote is None:
        return None
    return f"You wrote {format_quote(data.report.working_quote)}, and that still counts."


def _cite_progress(data: ChatPromptData) -> str | None:
    if data.path is None:
        return None
    done_tasks = [task for task in data.path.recent_tasks if task.status == "done"]
    if not done_tasks:
        return None
    task = done_tasks[-1]
    outcome = ", even though it felt hard" if task.difficulty == "hard" else ""
    return (
        f"You have done {format_count(data.path.done_count, 'task', 'tasks')} on this path, most "
        f"recently {format_quote(task.title)} from day {task.day_number}{outcome}."
    )


def _cite_goal(data: ChatPromptData) -> str | None:
    if not data.goals:
        return None
    goal = data.goals[0]
    if goal.next_step is None:
        return f"You set yourself {format_quote(goal.title)}, and it has no open step yet."
    return f"For {format_quote(goal.title)}, that piece is {format_quote(goal.next_step)}."


def _cite_saved_step(data: ChatPromptData) -> str | None:
    acknowledgement = "I saw that you did the step you saved."
    is_done = bool(data.saved_steps) and data.saved_steps[0].status == "done"
    is_acknowledged = any(acknowledgement in turn.text for turn in data.recent_turns)
    return acknowledgement if is_done and not is_acknowledged else None


def _select_step(data: ChatPromptData) -> str:
    phrases = load_phrases("chat")
    steps = (
        phrases["steps"][data.report.focus_root] if data.report else phrases["stepsWithoutReport"]
    )
    offered_steps = {turn.next_step for turn in data.recent_turns}
    new_steps = [step for step in steps if step not in offered_steps]
    return select_variant(new_steps or steps, data.message)
