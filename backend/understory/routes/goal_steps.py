"""POST /goal-steps."""

from http import HTTPStatus

from flask import Blueprint

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.guide import GoalStepsRequest
from understory.schemas.rows import RowsResponse
from understory.services.goal_steps import request_goal_steps

blueprint = Blueprint("goal_steps", __name__)


@blueprint.post("/goal-steps")
@require_session
@api.validate(resp=describe_responses(202, RowsResponse, 401, 402, 404, 409, 410, 429))
def post_goal_steps(json: GoalStepsRequest) -> tuple[RowsResponse, HTTPStatus]:
    """Start writing the steps of a goal."""
    rows = request_goal_steps(get_user_id(), json.id, json.goal_id)
    return RowsResponse(rows=rows), HTTPStatus.ACCEPTED
