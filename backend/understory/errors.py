"""The error type that services raise and the API renders as {code, requestId, fields?}."""

from enum import StrEnum
from http import HTTPStatus


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_CODE = "invalid_code"
    INVALID_RECEIPT = "invalid_receipt"
    UNAUTHORIZED = "unauthorized"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    AI_CONSENT_REQUIRED = "ai_consent_required"
    REPORT_OUTDATED = "report_outdated"
    SYNC_EPOCH_CHANGED = "sync_epoch_changed"
    ACCOUNT_DELETED = "account_deleted"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    EMAIL_UNAVAILABLE = "email_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SUBSCRIPTION_REQUIRED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.AI_CONSENT_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.REPORT_OUTDATED: HTTPStatus.CONFLICT,
    ErrorCode.SYNC_EPOCH_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.GONE,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.EMAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """A refusal with a stable code. fields holds the paths of invalid fields, never values."""

    def __init__(self, code: ErrorCode, fields: list[str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.fields = fields


class AccountDeletedError(ApiError):
    """The user no longer exists: a request answers 410 and a job ends without writing."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED)
