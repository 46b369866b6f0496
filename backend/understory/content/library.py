"""Loaders of the assessment questions and the task library."""

from functools import cache
from importlib.resources import files

from pydantic import BaseModel, ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel

from understory.domain.enums import Root


class Question(BaseModel):
    id: str
    root: Root
    prompt: str


class LibraryTask(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    day_number: int
    title: str
    body: str
    done_when: str
    minutes: int
    cue: str
    two_minute_version: str
    alternative: str | None


@cache
def load_questions() -> dict[str, Question]:
    """Return the questions by id, in assessment order."""
    content = files("understory.content").joinpath("questions.json").read_bytes()
    questions = TypeAdapter(list[Question]).validate_json(content)
    return {question.id: question for question in questions}


@cache
def load_tasks(root: Root) -> list[LibraryTask]:
    content = files("understory.content").joinpath("tasks", f"{root}.json").read_bytes()
    return TypeAdapter(list[LibraryTask]).validate_json(content)
