"""The decorator that validates a route's input and describes the route in OpenAPI."""

from typing import Any

import flask
from pydantic import BaseModel, ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from spectree.plugins.base import Context
from spectree.plugins.flask_plugin import FlaskPlugin

from understory.errors import ApiError, ErrorCode
from understory.routes.json_body import read_json_body
from understory.schemas.errors import ErrorResponse

MAX_REPORTED_FIELD_COUNT = 20


def _validate_input(model: type[BaseModel], value: object) -> BaseModel:
    try:
        return model.model_validate(value)
    except ValidationError as error:
        paths = [".".join(map(str, detail["loc"])) for detail in error.errors() if detail["loc"]]
        raise ApiError(ErrorCode.VALIDATION_FAILED, paths[:MAX_REPORTED_FIELD_COUNT]) from error


class ApiPlugin(FlaskPlugin):
    """Validates the JSON body of every method, DELETE included, and never buffers a response."""

    def request_validation(self, request: flask.Request, query: Any, json: Any, *_: Any) -> None:  # noqa: ANN401
        request.context = Context(  # type: ignore[attr-defined]
            _validate_input(query, request.args.to_dict()) if query else None,
            _validate_input(json, read_json_body(request)) if json else None,
            None,
            None,
            None,
        )

    def validate_response(self, resp: Any, *_: Any) -> tuple[flask.Response, None]:  # noqa: ANN401
        """Serialize the response model, which was validated when it was constructed."""
        body, status = resp if isinstance(resp, tuple) else (resp, 200)
        if isinstance(body, BaseModel):
            body = flask.Response(body.model_dump_json(), mimetype="application/json")
        return flask.make_response(body, status), None


api = SpecTree(
    "flask",
    backend=ApiPlugin,
    title="Understory API",
    version="1.0.0",
    annotations=True,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[
        SecurityScheme(
            name="session", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
    security={"session": []},
)


def describe_responses(
    status: int, model: type[BaseModel] | None, *error_statuses: int
) -> Response:
    """Return a route's success response and its error responses, for api.validate(resp=...)."""
    error_models = {f"HTTP_{error_status}": ErrorResponse for error_status in error_statuses}
    return Response(**{f"HTTP_{status}": model}, **error_models)
