"""POST /letters."""

from http import HTTPStatus

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.guide import LetterRequest
from understory.schemas.rows import RowsResponse
from understory.services.letters import request_letter

blueprint = Blueprint("letters", __name__)


@blueprint.post("/letters")
@require_session
@api.validate(resp=describe_responses(202, RowsResponse, 401, 402, 409, 410, 429))
def post_letter(json: LetterRequest) -> tuple[RowsResponse, HTTPStatus]:
    """Start writing last week's letter; rows is empty if that week had no activity."""
    rows = request_letter(get_user_id(), json.id)
    return RowsResponse(rows=rows), HTTPStatus.ACCEPTED
