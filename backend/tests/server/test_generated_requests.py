"""No request generated from openapi.json makes a route, or the job that it starts, fail."""

import json
import re
from urllib.parse import urlencode

import hypothesis
import pytest
from sqlalchemy import select

from dev.purchases import SandboxPurchaseVerifier
from tests.factories import create_auth_headers
from tests.full_account import create_full_account
from tests.server.request_strategies import OPERATIONS, generate_valid_input, mutate_value
from understory.models import SYNCED_MODELS, User, db

# Examples share one account on purpose: later ones meet the rows that earlier ones wrote.
SEEDED = hypothesis.settings(
    derandomize=True,
    deadline=None,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
EXAMPLE_COUNTS = {"POST /sync": 150, "DELETE /account": 8}
ROUTES_WITH_BODY = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]


@pytest.fixture
def purchase_verifier(clock):
    return SandboxPurchaseVerifier(clock)


@pytest.fixture
def send_input(client, run_jobs):
    """Return a function that sends a body or query as a member who has a row of every entity."""
    row_ids = {}

    def send_route_input(route, value):
        user = db.session.scalar(select(User))
        if user is None:  # The first example, or one after DELETE /account.
            user = create_full_account()
            row_ids.update({m.entity: db.session.scalar(select(m.id)) for m in SYNCED_MODELS})
        method, path = route.split()
        body = re.sub(r"<(\w+)>", lambda match: row_ids.get(match[1], ""), json.dumps(value))
        query = "" if route in ROUTES_WITH_BODY else urlencode(value, errors="surrogatepass")
        headers = create_auth_headers(user)
        response = client.open(f"{path}?{query}", method=method, data=body, headers=headers)
        run_jobs()
        return response

    return send_route_input


def list_documented_statuses(route):
    return {int(status) for status in OPERATIONS[route]["responses"] if int(status) < 500}


@pytest.mark.parametrize("route", OPERATIONS)
def test_generated_input_gets_a_documented_status(send_input, route):
    valid_inputs = generate_valid_input(route)

    @hypothesis.settings(SEEDED, max_examples=EXAMPLE_COUNTS.get(route, 20))
    @hypothesis.given(valid_inputs | mutate_value(valid_inputs))
    def check_status(value):
        assert send_input(route, value).status_code in list_documented_statuses(route)

    check_status()


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_deeply_nested_body_is_refused(client, headers, route):
    method, path = route.split()
    body = b'{"items":' * 50_000 + b"0" + b"}" * 50_000

    response = client.open(path, method=method, data=body, headers=headers)

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_oversized_body_is_refused_without_being_read(client, headers, route):
    method, path = route.split()
    announced_length = {"CONTENT_LENGTH": str(16 * 1024 * 1024 + 1)}

    response = client.open(path, method=method, headers=headers, environ_overrides=announced_length)

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
