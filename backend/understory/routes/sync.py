"""The push and pull routes of the sync protocol."""

from flask import Blueprint, request

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.sync import ChangesQuery, ChangesResponse, SyncRequest, SyncResponse
from understory.services import sync_pull, sync_push

# Holds a full batch of 10,000-character ASCII entries with their baseText.
MAX_SYNC_BODY_BYTES = 16 * 1024 * 1024

blueprint = Blueprint("sync", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_SYNC_BODY_BYTES


@blueprint.post("/sync")
@require_session
@api.validate(resp=describe_responses(200, SyncResponse, 401, 409, 410, 413))
def push_items(json: SyncRequest) -> SyncResponse:
    """Apply a batch of items in order and return one result per item."""
    return sync_push.push_items(get_user_id(), json.items, json.sync_epoch)


@blueprint.get("/changes")
@require_session
@api.validate(resp=describe_responses(200, ChangesResponse, 401, 410))
def pull_changes(query: ChangesQuery) -> ChangesResponse:
    """Return the next page of rows whose version exceeds since."""
    return sync_pull.pull_changes(get_user_id(), query.since)
