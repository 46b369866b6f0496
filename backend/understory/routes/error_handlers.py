"""Rendering of every failure in the one error shape."""

from http import HTTPStatus

import structlog
from flask import Flask, Response, g
from redis import RedisError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from understory.adapters.file_storage import FileStorageError
from understory.errors import STATUS_BY_CODE, ApiError, ErrorCode
from understory.schemas.errors import ErrorResponse

logger = structlog.get_logger()

_CODE_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def _render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, request_id=g.request_id, fields=error.fields or [])
    return Response(body.model_dump_json(), STATUS_BY_CODE[error.code], mimetype="application/json")


def _render_http_exception(error: HTTPException) -> Response:
    return _render_api_error(ApiError(_CODE_BY_HTTP_STATUS.get(error.code, ErrorCode.BAD_REQUEST)))


def _render_unavailable_dependency(error: Exception) -> Response:
    logger.error("dependency_unavailable", exc_info=error)
    return _render_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE))


def _render_unexpected_error(error: Exception) -> Response:
    logger.error("unexpected_error", exc_info=error)
    return _render_api_error(ApiError(ErrorCode.INTERNAL_ERROR))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    app.register_error_handler(HTTPException, _render_http_exception)
    for error_type in (exc.OperationalError, exc.TimeoutError, RedisError, FileStorageError):
        app.register_error_handler(error_type, _render_unavailable_dependency)
    app.register_error_handler(Exception, _render_unexpected_error)
