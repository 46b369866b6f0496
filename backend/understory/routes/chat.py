"""POST /chat."""

from http import HTTPStatus

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.guide import ChatRequest
from understory.schemas.rows import RowsResponse
from understory.services.chat import send_message

blueprint = Blueprint("chat", __name__)


@blueprint.post("/chat")
@require_session
@api.validate(resp=describe_responses(202, RowsResponse, 401, 402, 409, 410, 429))
def post_message(json: ChatRequest) -> tuple[RowsResponse, HTTPStatus]:
    """Store a message and start writing the reply."""
    rows = send_message(get_user_id(), json.id, json.text)
    return RowsResponse(rows=rows), HTTPStatus.ACCEPTED
