from datetime import UTC, datetime

import pytest

from tests.factories import create_day_task, create_goal
from understory.adapters.purchases import RejectingPurchaseVerifier
from understory.domain.instants import convert_to_epoch_milliseconds
from understory.models import SubscriptionPeriod

EXPIRY_TASK = "subscribers.publish_expired_subscriptions"


def redeem_receipt(member, receipt="sandbox:monthly:now"):
    return member.post_json("/subscription", receipt=receipt)


def build_receipt(purchased_at):
    return f"sandbox:monthly:{convert_to_epoch_milliseconds(purchased_at)}"


def test_purchase_returns_the_user_and_the_unlocked_tasks(member):
    create_day_task(member.user, day_number=4, title="Day 4")

    user, task = (row["fields"] for row in redeem_receipt(member).json["rows"])

    assert (user["subscriptionStatus"], task["title"]) == ("active", "Day 4")


def test_repeated_receipt_records_one_period(member):
    redeem_receipt(member)

    response = redeem_receipt(member)

    assert response.json["rows"][0]["fields"]["subscriptionStatus"] == "active"
    assert len(member.list_rows(SubscriptionPeriod, "expires_at")) == 1


def test_earlier_receipt_does_not_shorten_the_subscription(member):
    redeem_receipt(member, "sandbox:yearly:now")

    redeem_receipt(member, "sandbox:monthly:now")

    assert member.user.subscription_expires_at == datetime(2028, 1, 13, 12, tzinfo=UTC)


def test_lapsed_receipt_grants_nothing(member):
    response = redeem_receipt(member, build_receipt(datetime(2026, 1, 1, tzinfo=UTC)))

    assert response.json["rows"][0]["fields"]["subscriptionStatus"] == "expired"
    assert member.list_rows(SubscriptionPeriod, "expires_at") == []


@pytest.mark.parametrize("receipt", ["paid", "sandbox:weekly:now", f"sandbox:yearly:{'9' * 30}"])
def test_invalid_receipt_is_refused(member, receipt):
    response = redeem_receipt(member, receipt)

    assert (response.status_code, response.json["code"]) == (400, "invalid_receipt")


@pytest.mark.parametrize("purchase_verifier", [RejectingPurchaseVerifier()])
def test_release_verifier_refuses_sandbox_receipts(member):
    assert redeem_receipt(member).status_code == 400


@pytest.mark.parametrize(
    ("now", "expected_status_code"),
    [(datetime(2027, 2, 28, 23, 59, tzinfo=UTC), 202), (datetime(2027, 3, 1, tzinfo=UTC), 402)],
)
def test_access_lasts_until_the_paid_date(member, clock, now, expected_status_code):
    redeem_receipt(member, build_receipt(datetime(2027, 1, 30, tzinfo=UTC)))
    clock.now = now

    assert member.request_letter().status_code == expected_status_code


def test_expiry_publishes_the_status_and_relocks_tasks(subscriber, clock, run_task):
    cursor = create_day_task(subscriber.user, day_number=4).version
    clock.advance_time(days=30)

    run_task(EXPIRY_TASK)

    assert subscriber.pull_fields("user", cursor)[0]["subscriptionStatus"] == "expired"
    assert subscriber.pull_fields("dayTask", cursor)[0]["title"] is None


def test_expiry_is_published_once(subscriber, clock, run_task, live_updates):
    clock.advance_time(days=30)

    run_task(EXPIRY_TASK)
    run_task(EXPIRY_TASK)

    assert [user_id for user_id, _ in live_updates.published_changes] == [subscriber.user.id]


def test_past_content_stays_readable_after_expiry(subscriber, clock, run_task):
    create_day_task(subscriber.user, day_number=4, title="Day 4", completed_at=clock.now)
    create_goal(subscriber.user, title="Run a 5k")
    clock.advance_time(days=30)

    run_task(EXPIRY_TASK)

    assert subscriber.pull_fields("dayTask")[0]["title"] == "Day 4"
    assert subscriber.pull_fields("goal")[0]["title"] == "Run a 5k"


def test_renewal_after_an_unpublished_lapse_resends_the_tasks(subscriber, clock):
    cursor = create_day_task(subscriber.user, day_number=4, title="Day 4").version
    clock.advance_time(days=31)

    redeem_receipt(subscriber)

    assert subscriber.pull_fields("dayTask", cursor)[0]["title"] == "Day 4"
