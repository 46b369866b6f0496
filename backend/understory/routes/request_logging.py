"""Request ids, and one log line per request."""

import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    response.headers["Cache-Control"] = "no-store"
    logger.info(
        "request",
        method=request.method,
        # The matched rule, because the raw path and query string are client input.
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    structlog.contextvars.clear_contextvars()
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)
