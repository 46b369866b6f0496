"""Language model interface and its chat-completions adapter.

Error messages never include the request or the response, because both hold member text.
"""

from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Protocol

import openai
from pydantic import BaseModel, Field, ValidationError

CONNECT_TIMEOUT_SECONDS = 3.0
_TRANSIENT_CLIENT_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}


@dataclass(frozen=True)
class ModelRequest:
    """One prompt and the JSON Schema that its reply must satisfy."""

    schema_name: str
    output_schema: dict[str, object]
    system_prompt: str
    user_prompt: str = field(repr=False)


class LanguageModelError(Exception):
    """A model call produced no usable output."""

    is_retryable = True


class ModelUnavailableError(LanguageModelError):
    """The server was unreachable, overloaded or answered 5xx."""


class InvalidModelOutputError(LanguageModelError):
    """The reply was truncated, malformed or failed validation."""


class ModelTimeoutError(LanguageModelError):
    """The request timed out; a retry would multiply the member's wait."""

    is_retryable = False


class ModelRequestRejectedError(LanguageModelError):
    """The server refused the key, the model name or the request (4xx)."""

    is_retryable = False


class LanguageModel(Protocol):
    def generate_json(self, request: ModelRequest) -> str:
        """Return the unvalidated reply text, or raise a LanguageModelError."""


class _Message(BaseModel):
    content: str


class _Choice(BaseModel):
    finish_reason: str
    message: _Message


class _Completion(BaseModel):
    """The part of a response that is read; the openai client does not validate responses."""

    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsModel:
    """Client for any server of the OpenAI-compatible chat-completions protocol."""

    def __init__(self, base_url: str, model: str, api_key: str, timeout_seconds: float) -> None:
        self._model = model
        self._client = openai.OpenAI(
            base_url=base_url,
            api_key=api_key,
            timeout=openai.Timeout(timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
            max_retries=0,
        )

    def generate_json(self, request: ModelRequest) -> str:
        response_body = self._post_request(request)
        try:
            choice = _Completion.model_validate_json(response_body).choices[0]
        except ValidationError:
            raise InvalidModelOutputError("response body is not a chat completion") from None
        if choice.finish_reason != "stop":
            raise InvalidModelOutputError("finish_reason is not 'stop'")
        return choice.message.content

    def _post_request(self, request: ModelRequest) -> bytes:
        try:
            return self._client.chat.completions.with_raw_response.create(
                model=self._model,
                messages=[
                    {"role": "system", "content": request.system_prompt},
                    {"role": "user", "content": request.user_prompt},
                ],
                response_format={
                    "type": "json_schema",
                    "json_schema": {
                        "name": request.schema_name,
                        "schema": request.output_schema,
                        "strict": True,
                    },
                },
            ).content
        except openai.APITimeoutError:
            raise ModelTimeoutError("request timed out") from None
        except openai.APIConnectionError:
            raise ModelUnavailableError("connection failed") from None
        except openai.APIStatusError as error:
            raise _convert_status(error.status_code) from None


def _convert_status(status_code: int) -> LanguageModelError:
    is_server_error = status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
    if is_server_error or status_code in _TRANSIENT_CLIENT_STATUSES:
        return ModelUnavailableError(f"status_code={status_code}")
    return ModelRequestRejectedError(f"status_code={status_code}")
