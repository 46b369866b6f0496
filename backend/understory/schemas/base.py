"""Base models and scalar types of the wire format."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    PlainValidator,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from understory.domain.instants import format_instant, truncate_to_milliseconds
from understory.domain.text import measure_text, sanitize_text, trim_text

UUID_PATTERN = r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"
# Journal text and notes are stored untrimmed, so their surrounding whitespace needs its own bound.
MAX_PADDING_LENGTH = 10_000


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def _parse_text(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError("expected a string")
    return sanitize_text(value)


def _require_iso_prefix(value: object) -> object:
    """Refuse the numbers that pydantic reads as timestamps, and years that overflow arithmetic."""
    if not (isinstance(value, str) and value[4:5] == "-" and "1900" <= value[:4] <= "2999"):
        raise ValueError("expected an ISO 8601 string with a year from 1900 to 2999")
    return value


def _normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC, because ISO 8601 allows offsets that PostgreSQL refuses."""
    return truncate_to_milliseconds(instant.astimezone(UTC))


def limit_length(minimum: int, maximum: int) -> AfterValidator:
    """Return a validator of a text's length in code points after trimming."""

    def validate_length(text: str) -> str:
        if len(text) > maximum + MAX_PADDING_LENGTH or not minimum <= measure_text(text) <= maximum:
            raise ValueError(f"expected {minimum} to {maximum} characters")
        return text

    return AfterValidator(validate_length)


# Request scalars.
Text = Annotated[str, PlainValidator(_parse_text, json_schema_input_type=str)]
TrimmedText = Annotated[Text, AfterValidator(trim_text)]
Uuid = Annotated[str, StringConstraints(pattern=f"^{UUID_PATTERN}$")]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
RequestDate = Annotated[date, BeforeValidator(_require_iso_prefix)]
RequestInstant = Annotated[
    AwareDatetime, BeforeValidator(_require_iso_prefix), AfterValidator(_normalize_instant)
]

# Response scalar.
Instant = Annotated[
    datetime,
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
