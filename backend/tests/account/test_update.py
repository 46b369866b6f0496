import pytest


def update_account(client, headers, **values):
    return client.patch("/account", json=values, headers=headers)


def test_update_returns_the_user_row_with_a_new_version(client, headers):
    response = update_account(
        client, headers, displayName=" Ana 🌱 ", timezone="Asia/Calcutta", aiConsent=False
    )

    (row,) = response.json["rows"]
    expected_fields = {"displayName": "Ana 🌱", "timezone": "Asia/Calcutta", "aiConsent": False}
    assert row["fields"].items() >= expected_fields.items()
    assert client.get("/changes?since=1", headers=headers).json["rows"] == [row]


def test_omitted_field_is_unchanged(client, headers, user):
    update_account(client, headers, displayName="Ana")

    update_account(client, headers, pushToken="token")

    assert (user.display_name, user.push_token) == ("Ana", "token")


def test_blank_name_clears_the_name(client, headers, user):
    update_account(client, headers, displayName="Ana")

    update_account(client, headers, displayName=" ")

    assert user.display_name is None


def test_unchanged_value_keeps_the_version(client, headers):
    assert update_account(client, headers, timezone="UTC").json["rows"][0]["version"] == 1


@pytest.mark.parametrize(
    ("name", "value"), [("displayName", "a" * 61), ("timezone", "Mars/Base"), ("aiConsent", "yes")]
)
def test_invalid_value_names_its_field(client, headers, name, value):
    response = update_account(client, headers, **{name: value})

    assert (response.status_code, response.json["fields"]) == (422, [name])


def test_subscription_is_not_writable(client, headers):
    response = update_account(client, headers, subscriptionExpiresAt="2099-01-01T00:00:00.000Z")

    assert response.json["rows"][0]["fields"]["subscriptionStatus"] == "none"
