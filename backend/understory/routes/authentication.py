"""Bearer authentication of routes."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast

from flask import g, request

from understory.errors import ApiError, ErrorCode
from understory.services.sessions import Identity, authenticate_token

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def require_session(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Refuse a request without a valid token, before its body is read."""

    @wraps(view)
    def authenticate_request(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise ApiError(ErrorCode.UNAUTHORIZED)
        g.identity = authenticate_token(authorization.token)
        return view(*args, **kwargs)

    return authenticate_request


def get_identity() -> Identity:
    return cast(Identity, g.identity)


def get_user_id() -> str:
    return get_identity().user_id
