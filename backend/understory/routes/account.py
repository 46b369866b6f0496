"""Account settings, export and deletion."""

from http import HTTPStatus

from flask import Blueprint, Response, send_file

from understory.routes.api import api, describe_responses
from understory.routes.authentication import get_user_id, require_session
from understory.schemas.account import DeleteAccountRequest, UpdateAccountRequest
from understory.schemas.export import ExportDocument
from understory.schemas.rows import RowsResponse
from understory.services import account, export_files

blueprint = Blueprint("account", __name__)


@blueprint.patch("/account")
@require_session
@api.validate(resp=describe_responses(200, RowsResponse, 401, 410))
def update_account(json: UpdateAccountRequest) -> RowsResponse:
    """Change the account's settings."""
    return account.update_account(get_user_id(), json)


@blueprint.delete("/account")
@require_session
@api.validate(json=DeleteAccountRequest, resp=describe_responses(204, None, 401, 410))
def delete_account() -> tuple[str, HTTPStatus]:
    """Delete every row, file and session of the account."""
    account.delete_account(get_user_id())
    return "", HTTPStatus.NO_CONTENT


@blueprint.get("/export")
@require_session
@api.validate(resp=describe_responses(200, ExportDocument, 401, 410, 429, 503))
def download_export() -> Response:
    """Download all of the account's data as a JSON attachment."""
    return send_file(
        export_files.create_export(get_user_id()),
        mimetype="application/json",
        as_attachment=True,
        download_name="understory-export.json",
    )
