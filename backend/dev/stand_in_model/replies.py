"""Dispatch from a request's schema name to the writer of its reply."""

from collections.abc import Callable
from typing import Any

from dev.stand_in_model.chat_writer import write_chat_reply
from dev.stand_in_model.goal_writer import write_goal_steps
from dev.stand_in_model.letter_writer import write_letter
from dev.stand_in_model.reflection_writer import write_reflection
from dev.stand_in_model.report_writer import write_report
from understory.content.prompt_templates import DATA_END_TAG, DATA_START_TAG
from understory.domain import prompt_data
from understory.domain.model_outputs import ModelOutput

_WRITERS: dict[str, tuple[type[prompt_data.PromptData], Callable[[Any], ModelOutput]]] = {
    "report": (prompt_data.ReportPromptData, write_report),
    "chat": (prompt_data.ChatPromptData, write_chat_reply),
    "reflection": (prompt_data.ReflectionPromptData, write_reflection),
    "goal_steps": (prompt_data.GoalPromptData, write_goal_steps),
    "letter": (prompt_data.LetterPromptData, write_letter),
}


def parse_prompt_data(schema_name: str, user_prompt: str) -> prompt_data.PromptData:
    data_type, _ = _WRITERS[schema_name]
    data_json = user_prompt.removeprefix(DATA_START_TAG).removesuffix(DATA_END_TAG)
    return data_type.model_validate_json(data_json)


def write_output(schema_name: str, data: prompt_data.PromptData) -> ModelOutput:
    _, writer = _WRITERS[schema_name]
    return writer(data)
