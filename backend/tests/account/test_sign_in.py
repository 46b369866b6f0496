import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient
from redis import Redis
from sqlalchemy import select

from tests.database_dump import dump_database
from tests.factories import create_auth_headers
from understory.models import SignInCode, db
from understory.services.keyed_hash import compute_keyed_hash

EMAIL = "ana@example.com"


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/request-code", json={"email": email}, **options)


def verify_code(client, code, email=EMAIL, timezone="Europe/Lisbon"):
    return client.post("/auth/verify", json={"email": email, "code": code, "timezone": timezone})


def get_last_code(email_sender):
    return re.search(r"\b\d{6}\b", email_sender.sent_emails[-1].text).group()


def send_wrong_codes(client, attempt_count):
    return [verify_code(client, "wrong").status_code for _ in range(attempt_count)]


@pytest.fixture
def code(client, email_sender):
    request_code(client)
    return get_last_code(email_sender)


def test_code_creates_the_account_and_a_working_token(client, code):
    body = verify_code(client, code).json

    response = client.get("/changes?since=0", headers={"Authorization": f"Bearer {body['token']}"})

    row = response.json["rows"][0]
    assert body["user"] == {"id": row["id"], **row["fields"]}
    assert (body["user"]["email"], body["user"]["timezone"]) == (EMAIL, "Europe/Lisbon")


def test_address_in_another_case_with_spaces_reaches_the_same_account(client, email_sender, code):
    user_id = verify_code(client, code).json["user"]["id"]
    request_code(client, " Ana@Example.COM\n")

    response = verify_code(client, get_last_code(email_sender), "ANA@example.com ")

    assert response.json["user"]["id"] == user_id


@pytest.mark.parametrize("typed_code", [" 004 217", "004-217\n", "００４２１７"])
@pytest.mark.usefixtures("code")
def test_pasted_code_keeps_its_leading_zeros(client, typed_code):
    db.session.scalars(select(SignInCode)).one().code_hash = compute_keyed_hash(EMAIL, "004217")
    db.session.commit()

    assert verify_code(client, typed_code).status_code == 200


def test_sign_in_adopts_the_timezone_of_the_device(client, email_sender, user):
    request_code(client, user.email)

    verify_code(client, get_last_code(email_sender), user.email, timezone="Pacific/Auckland")

    assert (user.timezone, user.version) == ("Pacific/Auckland", 2)


def test_wrong_code_is_a_400(client):
    response = verify_code(client, "123456")

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_code_works_once_even_in_parallel(app, code):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: verify_code(FlaskClient(app), code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_does_not_work_for_another_address(client, code):
    request_code(client, "ben@example.com")

    assert verify_code(client, code, "ben@example.com").status_code == 400


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_10_minutes(client, clock, code, elapsed_seconds, expected_status):
    clock.advance_time(seconds=elapsed_seconds)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_attempts_invalidate_the_code(client, code, attempt_count, expected_status):
    send_wrong_codes(client, attempt_count)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.usefixtures("code")
def test_new_code_resets_the_attempts(client, email_sender):
    send_wrong_codes(client, 5)
    request_code(client)

    assert verify_code(client, get_last_code(email_sender)).status_code == 200


def test_known_and_unknown_addresses_get_the_same_answer(client, user):
    responses = [request_code(client, user.email), request_code(client, EMAIL)]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_refused_email_is_reported(client, email_sender):
    email_sender.is_refusing = True

    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (503, "email_unavailable")


@pytest.mark.parametrize(
    "email",
    [
        "ana",
        "a@b",
        "a@example.com\nBcc: b@example.com",
        "=?utf-8?q?=0A?=@example.com",
        "a" * 300,
        1,
    ],
)
def test_invalid_address_is_refused(client, email):
    assert request_code(client, email).json["fields"] == ["email"]


def test_unknown_timezone_is_refused(client, code):
    assert verify_code(client, code, timezone="../UTC").json["fields"] == ["timezone"]


def test_pending_code_and_address_are_not_stored_in_clear(code):
    assert not re.search(rf"\b{code}\b|{EMAIL}", dump_database())


def test_token_is_not_stored_in_clear(client, code):
    assert verify_code(client, code).json["token"] not in dump_database()


@pytest.mark.settings(request_code_address_limit="1 per hour")
def test_code_requests_are_limited_per_address(client):
    responses = [request_code(client, email) for email in (EMAIL, EMAIL.upper(), "b@example.com")]

    assert [response.status_code for response in responses] == [204, 429, 204]


@pytest.mark.settings(request_code_client_limit="1 per hour")
def test_client_limit_ignores_a_forwarded_address_without_a_proxy(client):
    request_code(client)

    response = request_code(client, "b@example.com", headers={"X-Forwarded-For": "192.0.2.1"})

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


@pytest.mark.settings(request_code_client_limit="1 per hour", trusted_proxy_count=1)
def test_client_limit_uses_the_forwarded_address_behind_a_proxy(client):
    request_code(client, headers={"X-Forwarded-For": "192.0.2.1"})

    assert request_code(client, headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 204


@pytest.mark.settings(verify_address_limit="2 per hour")
def test_verification_is_limited_per_address(client):
    assert send_wrong_codes(client, 3) == [400, 400, 429]


@pytest.mark.settings(verify_client_limit="1 per hour")
def test_verification_is_limited_per_client(client):
    verify_code(client, "123456")

    assert verify_code(client, "123456", "ben@example.com").status_code == 429


@pytest.mark.usefixtures("code")
def test_rate_limit_keys_hold_no_address(settings):
    with Redis.from_url(settings.redis_url, decode_responses=True) as redis:
        keys = " ".join(redis.scan_iter(f"{settings.redis_key_prefix}*"))

    assert "request-code-address" in keys
    assert not re.search(r"ana@|127\.0\.0\.1", keys)


def test_sign_out_ends_only_its_own_session(client, user, headers):
    other_headers = create_auth_headers(user)

    assert client.post("/auth/signout", headers=headers).status_code == 204

    assert client.get("/changes?since=0", headers=headers).status_code == 401
    assert client.get("/changes?since=0", headers=other_headers).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 1), (10, 0)])
@pytest.mark.usefixtures("code")
def test_purge_deletes_expired_codes(clock, run_task, elapsed_minutes, expected_count):
    clock.advance_time(minutes=elapsed_minutes)

    run_task("retention.purge_sign_in_codes")

    assert len(db.session.scalars(select(SignInCode)).all()) == expected_count
