"""Every route is checked; a new private route fails here until build_bodies lists it."""

import pytest
from flask import Flask
from sqlalchemy import select

from tests.factories import create_auth_headers, create_subscriber, generate_id
from tests.full_account import MARKER, create_full_account
from tests.sync_client import build_delete_item, build_item, build_log_item
from understory.domain.enums import Root
from understory.models import SYNCED_MODELS, db
from understory.routes import BLUEPRINTS

PUBLIC_ROUTES = {"GET /health", "POST /auth/request-code", "POST /auth/verify"}


def list_private_routes():
    app = Flask(__name__, static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    return sorted(routes - PUBLIC_ROUTES)


def build_bodies(ids):
    """Return a valid body for each route that refers to the rows in ids wherever it can."""
    question_ids = [f"{root}_{number}" for root in Root for number in (1, 2, 3)]
    answers = [{"questionId": each, "text": "I walked to the park twice."} for each in question_ids]
    return {
        "DELETE /account": {"confirmation": "DELETE"},
        "GET /changes": None,
        "GET /export": None,
        "PATCH /account": {"displayName": "Other"},
        "POST /auth/signout": None,
        "POST /chat": {"id": ids["chatMessage"], "text": "Hello"},
        "POST /content-reports": {
            "id": generate_id(),
            "entity": "report",
            "entityId": ids["report"],
            "reason": "other",
        },
        "POST /goal-steps": {"id": generate_id(), "goalId": ids["goal"]},
        "POST /letters": {"id": ids["weeklyLetter"]},
        "POST /paths": {"reportId": ids["report"]},
        "POST /reflect": {"id": generate_id(), "entryId": ids["journalEntry"]},
        "POST /reports": {"assessmentId": ids["assessment"], "answers": answers},
        "POST /subscription": {"receipt": "receipt"},
        "POST /sync": {
            "items": [
                build_log_item(ids["habit"]),
                *[build_item(entity, row_id, {}) for entity, row_id in ids.items()],
                *[build_delete_item(entity, row_id) for entity, row_id in ids.items()],
            ]
        },
    }


@pytest.mark.parametrize("route", list_private_routes())
def test_route_refuses_a_missing_token(client, route):
    method, path = route.split()

    response = client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("route", list_private_routes())
def test_route_neither_serves_nor_changes_another_members_data(client, route):
    owner = create_full_account()
    owner_headers = create_auth_headers(owner)
    ids = {model.entity: db.session.scalar(select(model.id)) for model in SYNCED_MODELS}
    expected_page = client.get("/changes?since=0", headers=owner_headers).json
    method, path = route.split()

    response = client.open(
        f"{path}?since=0",
        method=method,
        json=build_bodies(ids)[route],
        headers=create_auth_headers(create_subscriber()),
    )

    assert response.status_code in {200, 202, 204, 400, 404}
    assert MARKER not in response.text
    assert owner.id not in response.text
    assert client.get("/changes?since=0", headers=owner_headers).json == expected_page
