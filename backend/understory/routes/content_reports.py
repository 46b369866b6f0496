"""POST /content-reports."""

from http import HTTPStatus

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.guide import ContentReportRequest
from understory.services.content_reports import store_content_report

blueprint = Blueprint("content_reports", __name__)


@blueprint.post("/content-reports")
@require_session
@api.validate(resp=describe_responses(204, None, 401, 404, 410, 429))
def post_content_report(json: ContentReportRequest) -> tuple[str, HTTPStatus]:
    """Store a complaint about an AI text for the operator."""
    store_content_report(get_user_id(), json)
    return "", HTTPStatus.NO_CONTENT
