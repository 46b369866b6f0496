import pytest

from tests.factories import generate_id
from tests.full_account import MARKER
from tests.sync_client import SyncClient, build_entry_item


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 200_000, b'{"items":' + b"9" * 5000 + b"}"],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "deeply nested", "huge integer"],
)
def test_malformed_body_is_refused(client, headers, body):
    response = client.post("/sync", data=body, headers=headers)

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


@pytest.mark.parametrize(("path", "megabytes"), [("/auth/request-code", 1), ("/sync", 16)])
def test_oversized_body_is_refused(client, headers, path, megabytes):
    response = client.post(path, data=b" " * (megabytes * 1024 * 1024 + 1), headers=headers)

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_sync_accepts_a_body_above_the_general_limit(client, headers):
    body = b'{"items": []}' + b" " * 2 * 1024 * 1024

    assert client.post("/sync", data=body, headers=headers).status_code == 200


@pytest.mark.parametrize("value", [b"{}", b"[]", b'""', b"0"])
def test_body_of_a_million_small_values_is_refused(client, headers, value):
    body = b'{"items": [' + b",".join([value] * 1_000_000) + b"]}"

    response = client.post("/sync", data=body, headers=headers)

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_full_batch_of_text_that_resembles_json_is_accepted(client, headers):
    items = [build_entry_item(generate_id(), '{"[\\,' * 500) for _ in range(500)]

    results = SyncClient(client, headers).push_items(*items)

    assert {result["status"] for result in results} == {"applied"}


def test_validation_error_names_the_field_and_not_the_value(client):
    response = client.post("/auth/request-code", json={"email": MARKER})

    assert response.json == {
        "code": "validation_failed",
        "requestId": response.headers["X-Request-Id"],
        "fields": ["email"],
    }


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/missing", "not_found"), ("/sync", "method_not_allowed")]
)
def test_routing_error_has_the_error_shape(client, path, expected_code):
    response = client.get(path)

    assert response.json == {"code": expected_code, "requestId": response.headers["X-Request-Id"]}


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer unknown", "Bearer é", "Basic YTpi"])
def test_invalid_authorization_is_refused(client, authorization):
    response = client.get("/changes?since=0", headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://app.example.com", True), ("https://example.org", False)]
)
def test_only_a_configured_origin_is_allowed(client, origin, is_allowed):
    response = client.get("/changes", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


@pytest.mark.settings(cors_origins=[])
def test_no_origin_is_allowed_by_default(client):
    response = client.get("/health", headers={"Origin": "https://app.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
