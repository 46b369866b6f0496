"""POST /reflect."""

from http import HTTPStatus

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.guide import ReflectRequest
from understory.schemas.rows import RowsResponse
from understory.services.reflections import request_reflection

blueprint = Blueprint("reflections", __name__)


@blueprint.post("/reflect")
@require_session
@api.validate(resp=describe_responses(202, RowsResponse, 401, 404, 409, 410, 429))
def post_reflection(json: ReflectRequest) -> tuple[RowsResponse, HTTPStatus]:
    """Start writing a reflection on a journal entry."""
    rows = request_reflection(get_user_id(), json.id, json.entry_id)
    return RowsResponse(rows=rows), HTTPStatus.ACCEPTED
