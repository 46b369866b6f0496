"""GET /health."""

from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from understory.models import db
from understory.routes.api import api, describe_responses
from understory.schemas.base import ResponseModel

blueprint = Blueprint("health", __name__)


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@api.validate(resp=describe_responses(200, HealthResponse, 503), security={})
def get_health() -> HealthResponse:
    """Report whether this process can reach the database."""
    db.session.execute(select(1))
    return HealthResponse()
