"""The real adapter against the stand-in model on loopback."""

import json
from threading import Thread

import pytest
from werkzeug.serving import make_server

from dev.stand_in_model.server import create_stand_in_app
from tests.server.loopback import reserve_refusing_port
from understory.adapters.language_model import (
    ChatCompletionsModel,
    InvalidModelOutputError,
    ModelRequestRejectedError,
    ModelTimeoutError,
    ModelUnavailableError,
)
from understory.content.prompt_templates import build_model_request
from understory.domain.model_outputs import ReflectionOutput
from understory.domain.prompt_data import ReflectionPromptData
from understory.models import ChatMessage
from understory.services.model_jobs.registry import FEATURE_BY_KIND

DATA = ReflectionPromptData(focus_root=None, key_gap=None, entry="I walked to the “old” canal 🌱")
REQUEST = build_model_request("reflection", DATA, ReflectionOutput)


def create_model(port, path="/v1", timeout_seconds=10):
    return ChatCompletionsModel(f"http://127.0.0.1:{port}{path}", "test", "key", timeout_seconds)


@pytest.fixture
def server():
    server = make_server("127.0.0.1", 0, create_stand_in_app(), threaded=True)
    thread = Thread(target=server.serve_forever, args=[0.01])
    thread.start()
    yield server
    server.shutdown()
    thread.join()


@pytest.fixture
def language_model(server):
    return create_model(server.port)


def set_control(server, **control):
    assert server.app.test_client().post("/controls/model", json=control).status_code == 204


def test_reply_is_returned(language_model):
    output = ReflectionOutput.model_validate_json(language_model.generate_json(REQUEST))

    assert DATA.entry in output.reflection


@pytest.mark.parametrize(
    ("mode", "expected_error"),
    [("error", ModelUnavailableError), ("truncated", InvalidModelOutputError)],
)
def test_fault_raises_its_typed_error(server, language_model, mode, expected_error):
    set_control(server, mode=mode)

    with pytest.raises(expected_error):
        language_model.generate_json(REQUEST)


def test_slow_server_raises_a_timeout(server):
    set_control(server, mode="delay", delaySeconds=1)

    with pytest.raises(ModelTimeoutError):
        create_model(server.port, timeout_seconds=0.05).generate_json(REQUEST)


def test_wrong_base_url_raises_a_rejection(server):
    with pytest.raises(ModelRequestRejectedError, match="status_code=404"):
        create_model(server.port, path="/v2").generate_json(REQUEST)


def test_closed_port_raises_unavailable():
    with reserve_refusing_port() as port, pytest.raises(ModelUnavailableError):
        create_model(port).generate_json(REQUEST)


@pytest.mark.parametrize(
    "body",
    [
        "<html>",
        '{"choices": []}',
        '{"choices": [{"finish_reason": "stop", "message": {"content": null}}]}',
    ],
)
def test_malformed_completion_raises_invalid_output(server, language_model, body):
    server.app.view_functions["create_completion"] = lambda: body

    with pytest.raises(InvalidModelOutputError):
        language_model.generate_json(REQUEST)


@pytest.mark.parametrize(
    ("control", "expected_status"),
    [
        ({"mode": "normal"}, "ready"),
        ({"mode": "error"}, "failed"),
        ({"mode": "invalid_json"}, "failed"),
        ({"mode": "truncated"}, "failed"),
        ({"mode": "flag"}, "flagged"),
        ({"mode": "error", "match": '"this" message'}, "failed"),
        ({"mode": "error", "match": "another message"}, "ready"),
    ],
)
def test_control_determines_the_job_status(server, member, run_jobs, control, expected_status):
    set_control(server, **control)

    member.send_message('Answer "this" message')
    run_jobs()

    assert member.list_rows(ChatMessage, "created_at")[0].reply_status == expected_status


@pytest.mark.parametrize("kind", FEATURE_BY_KIND)
def test_output_schema_is_flat_and_strict(kind):
    schema = FEATURE_BY_KIND[kind].output_type.model_json_schema()

    assert "$ref" not in json.dumps(schema)
    assert schema["required"] == list(schema["properties"])
    assert schema["additionalProperties"] is False
