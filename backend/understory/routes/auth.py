"""Sign-in and sign-out."""

from http import HTTPStatus

from flask import Blueprint
from flask_limiter.util import get_remote_address

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_identity, require_session
from understory.schemas.account import RequestCodeRequest, VerifyRequest, VerifyResponse
from understory.services import sessions, sign_in

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request-code")
@api.validate(resp=describe_responses(204, None, 429, 503), security={})
def request_code(json: RequestCodeRequest) -> tuple[str, HTTPStatus]:
    """Email a sign-in code. Known and unknown addresses get the same answer."""
    sign_in.send_code(json.email, get_remote_address())
    return "", HTTPStatus.NO_CONTENT


@blueprint.post("/verify")
@api.validate(resp=describe_responses(200, VerifyResponse, 400, 429), security={})
def verify_code(json: VerifyRequest) -> VerifyResponse:
    """Exchange a code for a session token, creating the account on first use."""
    return sign_in.verify_code(json, get_remote_address())


@blueprint.post("/signout")
@require_session
@api.validate(resp=describe_responses(204, None, 401, 410))
def sign_out() -> tuple[str, HTTPStatus]:
    """End this session and close its live connections."""
    sessions.end_session(get_identity().token_hash)
    return "", HTTPStatus.NO_CONTENT
