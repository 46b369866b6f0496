"""POST /reports."""

from http import HTTPStatus

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.reports import CreateReportRequest
from understory.schemas.rows import RowsResponse
from understory.services.reports import submit_assessment

blueprint = Blueprint("reports", __name__)


@blueprint.post("/reports")
@require_session
@api.validate(resp=describe_responses(202, RowsResponse, 401, 409, 410, 429))
def post_report(json: CreateReportRequest) -> tuple[RowsResponse, HTTPStatus]:
    """Store the answers and start writing the report."""
    answer_texts = {answer.question_id: answer.text for answer in json.answers}
    rows = submit_assessment(get_user_id(), json.assessment_id, answer_texts)
    return RowsResponse(rows=rows), HTTPStatus.ACCEPTED
