"""The structured reply of each model job.

The schemas are flat, and lengths are checked only in Python: several servers reject $ref, and
constrained decoding would cut a text off at maxLength.
"""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, WithJsonSchema
from pydantic.alias_generators import to_camel

from understory.domain.enums import Root
from understory.domain.text import sanitize_text

MAX_STEP_LENGTH = 200


def _limit_text(max_length: int) -> AfterValidator:
    def validate_text(text: str) -> str:
        trimmed_text = sanitize_text(text).strip()
        if not 1 <= len(trimmed_text) <= max_length:
            raise ValueError(f"length must be between 1 and {max_length}")
        return trimmed_text

    return AfterValidator(validate_text)


_STRING_SCHEMA = {"type": "string"}
Title = Annotated[str, _limit_text(80)]
Step = Annotated[str, _limit_text(MAX_STEP_LENGTH)]
Note = Annotated[str, _limit_text(700)]
Passage = Annotated[str, _limit_text(1500)]
Steps = Annotated[
    list[Step],
    Field(min_length=3, max_length=7),
    WithJsonSchema({"type": "array", "items": _STRING_SCHEMA}),
]
Level = Annotated[
    int, Field(ge=1, le=5), WithJsonSchema({"type": "integer", "enum": [1, 2, 3, 4, 5]})
]
RootKey = Annotated[Root, WithJsonSchema({**_STRING_SCHEMA, "enum": [root.value for root in Root]})]


class ModelOutput(BaseModel):
    """The field that every reply has. A flagged reply is valid with nothing else."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        hide_input_in_errors=True,
        json_schema_extra={"additionalProperties": False},
    )

    safety_flag: bool


class ReportOutput(ModelOutput):
    # Each note precedes its level, and all precede the sections, so that the model states the
    # evidence before it rates a root or chooses the key gap.
    self_direction_note: Note
    self_direction_level: Level
    connection_note: Note
    connection_level: Level
    financial_clarity_note: Note
    financial_clarity_level: Level
    growth_skill_note: Note
    growth_skill_level: Level
    purpose_note: Note
    purpose_level: Level
    body_energy_note: Note
    body_energy_level: Level
    working_question_id: str
    working_quote: str
    working: Passage
    avoiding_question_id: str
    avoiding_quote: str
    avoiding: Passage
    key_gap_root: RootKey
    key_gap_question_id: str
    key_gap_quote: str
    key_gap: Passage

    def get_root_notes(self) -> dict[str, str]:
        return {root: getattr(self, f"{root}_note") for root in Root}

    def get_root_levels(self) -> dict[str, int]:
        return {root: getattr(self, f"{root}_level") for root in Root}


class ChatOutput(ModelOutput):
    reply: Passage
    next_step: Annotated[Step | None, BeforeValidator(lambda step: step or None)]


class ReflectionOutput(ModelOutput):
    reflection: Passage
    root: RootKey


class GoalStepsOutput(ModelOutput):
    steps: Steps


class LetterOutput(ModelOutput):
    title: Title
    body: Passage
