"""The body of every error response."""

from pydantic import Field

from understory.errors import ErrorCode
from understory.schemas.base import ResponseModel


class ErrorResponse(ResponseModel):
    code: ErrorCode
    request_id: str
    fields: list[str] = Field(default_factory=list, exclude_if=lambda paths: not paths)
