"""Bodies of POST /sync and GET /changes."""

from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from typing_extensions import TypeAliasType

from understory.domain.enums import Entity, RejectionCode
from understory.schemas.base import Instant, RequestModel, ResponseModel, Text
from understory.schemas.items import RowId, SyncItem
from understory.schemas.rows import Row

MAX_BATCH_SIZE = 500


@dataclass(frozen=True)
class InvalidItem:
    """The readable parts of an item that failed validation."""

    id: str = ""
    row_key: tuple[Entity, str] | None = None


class _ItemIdentity(RequestModel):
    id: Text


class _ItemTarget(RequestModel):
    entity: Entity
    entity_id: RowId


def _describe_invalid_item(value: object) -> InvalidItem:
    try:
        item_id = _ItemIdentity.model_validate(value).id
    except ValidationError:
        return InvalidItem()
    try:
        target = _ItemTarget.model_validate(value)
    except ValidationError:
        return InvalidItem(item_id)
    return InvalidItem(item_id, (target.entity, target.entity_id))


def _validate_item_alone(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return _describe_invalid_item(value)


class SyncRequest(RequestModel):
    items: Annotated[
        list[Annotated[SyncItem, WrapValidator(_validate_item_alone)]],
        Field(max_length=MAX_BATCH_SIZE),
    ]
    # The epoch of the device's last pull; None before its first.
    sync_epoch: Text | None = None


class AppliedResult(ResponseModel):
    id: str
    status: Literal["applied"] = "applied"
    row: Row


class RejectedResult(ResponseModel):
    id: str
    status: Literal["rejected"] = "rejected"
    code: RejectionCode
    row: Row | None


SyncResult = TypeAliasType(
    "SyncResult", Annotated[AppliedResult | RejectedResult, Field(discriminator="status")]
)


class SyncResponse(ResponseModel):
    results: list[SyncResult]
    server_time: Instant


class ChangesQuery(RequestModel):
    since: int = Field(ge=0)


class ChangesResponse(ResponseModel):
    rows: list[Row]
    cursor: int
    has_more: bool
    sync_epoch: str
    server_time: Instant
