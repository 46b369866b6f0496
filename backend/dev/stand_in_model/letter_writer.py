"""Writes a letter from a week's counts and task outcomes."""

from dev.stand_in_model.phrases import ROOT_NAMES, format_count, format_quote
from understory.domain.model_outputs import LetterOutput
from understory.domain.prompt_data import LetterPromptData

_CLOSINGS = (
    "For the coming week, you could keep the time of day that worked and change nothing else.",
    "If a day gets away from you this week, the two-minute version is there, and it counts.",
    "This week, you might notice what happens in the minute before you start.",
)


def write_letter(data: LetterPromptData) -> LetterOutput:
    title, pattern = _describe_pattern(data)
    closing = _CLOSINGS[data.week_start.isocalendar().week % len(_CLOSINGS)]
    body = "\n\n".join([_describe_activity(data), pattern, closing])
    return LetterOutput(safety_flag=False, title=title, body=body)


def _describe_activity(data: LetterPromptData) -> str:
    counts = data.counts
    days = format_count(counts.active_day_count, "day", "days")
    sentences = [f"You made time for yourself on {days} last week."]
    if data.done_tasks:
        task = data.done_tasks[0]
        sentences.append(
            f"You finished {format_count(counts.task_count, 'task', 'tasks')}, starting with "
            f"{format_quote(task.title)} on {task.weekday}."
        )
    if counts.habit_tick_count:
        sentences.append("Your own habits got their ticks too.")
    if counts.journal_entry_count:
        sentences.append("You also stopped to write something down.")
    return " ".join(sentences)


def _describe_pattern(data: LetterPromptData) -> tuple[str, str]:
    """Return the title and the middle paragraph for the most notable pattern of the week."""
    hard_task = next((task for task in data.done_tasks if task.difficulty == "hard"), None)
    short_task = next((task for task in data.done_tasks if task.variant == "twoMinute"), None)
    if hard_task:
        return "Hard, and done anyway", (
            f"{hard_task.weekday} stands out. You marked {format_quote(hard_task.title)} as hard, "
            "and you had already done it by the time you said so. It may not feel easier yet, but "
            "you now know that it can feel like that and still get done."
        )
    if short_task:
        return "Two minutes was enough", (
            f"On {short_task.weekday} you took the two-minute version of "
            f"{format_quote(short_task.title)}. That was a day that could have been empty, and "
            "you made the task fit it."
        )
    if data.strengthened_roots:
        return "A rhythm is forming", (
            f"{ROOT_NAMES[data.strengthened_roots[0]]} had your attention on most days. No single "
            "task was large. What changed is that you kept coming back to the same place."
        )
    if data.counts.active_day_count > data.previous_counts.active_day_count:
        return "A start you can see", (
            "That is more than the week before. Something that had been an intention now has "
            "days attached to it, and you can point to them."
        )
    return "A quieter week", (
        "It was a quieter week, and I cannot see what else it asked of you. What you did still "
        "stands, and nothing is owed for the rest."
    )
