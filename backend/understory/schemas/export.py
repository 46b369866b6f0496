"""The exported document."""

from typing import Literal

from understory.domain.enums import ContentReportReason, Entity
from understory.schemas.base import Instant, ResponseModel
from understory.schemas.rows import Row


class ExportedSubscriptionPeriod(ResponseModel):
    starts_at: Instant
    expires_at: Instant


class ExportedContentReport(ResponseModel):
    id: str
    entity: Entity
    entity_id: str
    reason: ContentReportReason
    created_at: Instant


class ExportHeader(ResponseModel):
    format_version: Literal[1] = 1
    exported_at: Instant
    push_token: str | None
    subscription_periods: list[ExportedSubscriptionPeriod]
    content_reports: list[ExportedContentReport]


class ExportDocument(ExportHeader):
    rows: list[Row]
