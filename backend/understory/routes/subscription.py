"""POST /subscription."""

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.rows import RowsResponse
from understory.schemas.subscription import SubscriptionRequest
from understory.services.subscriptions import redeem_receipt

blueprint = Blueprint("subscription", __name__)


@blueprint.post("/subscription")
@require_session
@api.validate(resp=describe_responses(200, RowsResponse, 400, 401, 410, 429))
def post_receipt(json: SubscriptionRequest) -> RowsResponse:
    """Verify a store receipt and extend the subscription."""
    return RowsResponse(rows=redeem_receipt(get_user_id(), json.receipt))
