"""Members' complaints about AI text."""

from understory.domain.enums import Entity
from understory.models import SYNCED_MODELS, ContentReport, db
from understory.schemas.guide import ContentReportRequest
from understory.services.queries import get_row
from understory.services.rate_limits import enforce_rate_limit_if_available
from understory.services.user_transaction import lock_user

CONTENT_REPORT_RATE_LIMIT = "60 per hour"
_MODEL_BY_ENTITY = {model.entity: model for model in SYNCED_MODELS}


def store_content_report(user_id: str, request: ContentReportRequest) -> None:
    """Store the complaint once per request.id."""
    enforce_rate_limit_if_available("content_report", CONTENT_REPORT_RATE_LIMIT, user_id)
    with lock_user(user_id) as transaction:
        if db.session.get(ContentReport, (user_id, request.id)):
            return
        row = get_row(_MODEL_BY_ENTITY[Entity(request.entity)], user_id, request.entity_id)
        db.session.add(
            ContentReport(
                user_id=user_id,
                id=request.id,
                entity=row.entity,
                entity_id=row.id,
                reason=request.reason,
                created_at=transaction.now,
            )
        )
