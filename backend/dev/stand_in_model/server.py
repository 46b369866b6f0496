"""The stand-in's chat-completions route and the control that injects faults into it."""

import time
from http import HTTPStatus
from typing import Literal

from flask import Flask, request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, Field, ValidationError

from dev.stand_in_model.replies import parse_prompt_data, write_output
from understory.domain.prompt_data import iterate_texts


class ModelControl(BaseModel):
    mode: Literal["normal", "delay", "error", "invalid_json", "truncated", "flag"]
    delay_seconds: float = Field(default=5, ge=0, alias="delaySeconds")
    match: str = ""


def create_stand_in_app() -> Flask:
    app = Flask(__name__)
    controls_by_match = {"": ModelControl(mode="normal")}

    @app.post("/controls/model")
    def set_model_control() -> ResponseReturnValue:
        control = ModelControl.model_validate(request.get_json())
        controls_by_match[control.match] = control
        return "", HTTPStatus.NO_CONTENT

    @app.post("/v1/chat/completions")
    def create_completion() -> ResponseReturnValue:
        body = request.get_json()
        schema_name = body["response_format"]["json_schema"]["name"]
        system_prompt, user_prompt = (message["content"] for message in body["messages"])
        data = parse_prompt_data(schema_name, user_prompt)
        prompt = "\n".join([system_prompt, *iterate_texts(data)])
        control = _select_control(list(controls_by_match.values()), prompt)
        content = write_output(schema_name, data).model_dump_json(by_alias=True)
        return _build_response(control, content)

    @app.errorhandler(ValidationError)
    def describe_validation_error(error: ValidationError) -> ResponseReturnValue:
        errors = error.errors(include_input=False, include_url=False, include_context=False)
        return {"errors": errors}, HTTPStatus.UNPROCESSABLE_ENTITY

    return app


def _select_control(controls: list[ModelControl], prompt: str) -> ModelControl:
    """Return the control with the longest match in prompt; the empty match always applies."""
    matching_controls = [control for control in controls if control.match in prompt]
    return max(matching_controls, key=lambda control: len(control.match))


def _build_response(control: ModelControl, content: str) -> ResponseReturnValue:
    match control.mode:
        case "error":
            return {"error": {"message": "stand-in mode=error"}}, HTTPStatus.SERVICE_UNAVAILABLE
        case "invalid_json":
            return _build_completion("Here is my reply, in prose.")
        case "truncated":
            return _build_completion(content[: len(content) // 2], finish_reason="length")
        case "flag":
            return _build_completion('{"safetyFlag": true}')
        case "delay":
            time.sleep(control.delay_seconds)
    return _build_completion(content)


def _build_completion(content: str, finish_reason: str = "stop") -> ResponseReturnValue:
    message = {"role": "assistant", "content": content}
    return {
        "id": "stand-in",
        "object": "chat.completion",
        "created": 0,
        "model": "stand-in",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }
