"""Bodies of the sign-in and account routes."""

from typing import Annotated, Literal
from zoneinfo import available_timezones

from email_validator import validate_email
from pydantic import AfterValidator, StrictBool

from understory.schemas.base import RequestModel, ResponseModel, TrimmedText, limit_length
from understory.schemas.fields import UserFields

_TIMEZONES = available_timezones()


def _normalize_email(address: str) -> str:
    if "=?" in address:
        raise ValueError("a mail header would decode this address as an RFC 2047 encoded word")
    email = validate_email(address.lower(), check_deliverability=False)
    return email.ascii_email or email.normalized


def _validate_timezone(name: str) -> str:
    if name not in _TIMEZONES:
        raise ValueError("expected an IANA time zone name")
    return name


Email = Annotated[TrimmedText, limit_length(3, 254), AfterValidator(_normalize_email)]
Timezone = Annotated[str, AfterValidator(_validate_timezone)]


class RequestCodeRequest(RequestModel):
    email: Email


class VerifyRequest(RequestModel):
    email: Email
    code: Annotated[TrimmedText, limit_length(0, 64)]
    timezone: Timezone


class SessionUser(UserFields):
    id: str


class VerifyResponse(ResponseModel):
    token: str
    user: SessionUser


class UpdateAccountRequest(RequestModel):
    """An omitted field is unchanged. Null or "" clears displayName and pushToken."""

    timezone: Timezone | None = None
    display_name: Annotated[TrimmedText, limit_length(0, 60)] | None = None
    push_token: Annotated[TrimmedText, limit_length(0, 4096)] | None = None
    ai_consent: StrictBool | None = None


class DeleteAccountRequest(RequestModel):
    confirmation: Literal["DELETE"]
