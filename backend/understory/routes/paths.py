"""POST /paths."""

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.reports import CreatePathRequest
from understory.schemas.rows import RowsResponse
from understory.services.paths import start_path

blueprint = Blueprint("paths", __name__)


@blueprint.post("/paths")
@require_session
@api.validate(resp=describe_responses(200, RowsResponse, 401, 404, 409, 410))
def post_path(json: CreatePathRequest) -> RowsResponse:
    """Start the 30-day path of the latest report."""
    return RowsResponse(rows=start_path(get_user_id(), json.report_id))
