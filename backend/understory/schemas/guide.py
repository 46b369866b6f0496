"""Requests to the guide, and complaints about what it wrote."""

from typing import Annotated, Literal

from understory.domain.enums import ContentReportReason
from understory.schemas.base import RequestModel, TrimmedText, Uuid, limit_length


class ChatRequest(RequestModel):
    id: Uuid
    text: Annotated[TrimmedText, limit_length(1, 1000)]


class ReflectRequest(RequestModel):
    id: Uuid
    entry_id: Uuid


class GoalStepsRequest(RequestModel):
    id: Uuid
    goal_id: Uuid


class LetterRequest(RequestModel):
    id: Uuid


class ContentReportRequest(RequestModel):
    id: Uuid
    entity: Literal["report", "chatMessage", "journalEntry", "weeklyLetter", "goal"]
    entity_id: Uuid
    reason: ContentReportReason
