"""Requests that turn an assessment into a report and a path."""

from typing import Annotated

from pydantic import Field, field_validator

from understory.content.library import load_questions
from understory.schemas.base import RequestModel, TrimmedText, Uuid, limit_length

QUESTION_COUNT = len(load_questions())


class SubmittedAnswer(RequestModel):
    question_id: str
    text: Annotated[TrimmedText, limit_length(20, 1500)]


class CreateReportRequest(RequestModel):
    assessment_id: Uuid
    answers: list[SubmittedAnswer] = Field(min_length=QUESTION_COUNT, max_length=QUESTION_COUNT)

    @field_validator("answers")
    @classmethod
    def require_every_question(cls, answers: list[SubmittedAnswer]) -> list[SubmittedAnswer]:
        if {answer.question_id for answer in answers} != load_questions().keys():
            raise ValueError("expected one answer for each question id")
        return answers


class CreatePathRequest(RequestModel):
    report_id: Uuid
