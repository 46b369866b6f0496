from concurrent.futures import ThreadPoolExecutor

from flask.testing import FlaskClient

from tests.factories import create_user, generate_id
from tests.guide.support import CRISIS_TEXT, OUTAGE, Member
from understory.models import ChatMessage


def test_sixth_daily_message_requires_a_subscription(member):
    assert member.send_messages(6) == [202] * 5 + [402]
    assert len(member.list_rows(ChatMessage)) == 5


def test_subscriber_has_no_daily_limit(subscriber):
    assert subscriber.send_messages(6) == [202] * 6


def test_ten_concurrent_messages_admit_exactly_five(app, member):
    def send_message(_index):
        body = {"id": generate_id(), "text": "Hello"}
        return FlaskClient(app).post("/chat", json=body, headers=member.headers).status_code

    with ThreadPoolExecutor(max_workers=10) as executor:
        status_codes = sorted(executor.map(send_message, range(10)))

    assert status_codes == [202] * 5 + [402] * 5


def test_count_resets_at_local_midnight(app, clock):
    member = Member(app, create_user(timezone="Asia/Singapore"))
    member.send_messages(5)

    clock.advance_time(hours=4)

    assert member.send_message().status_code == 202


def test_westward_travel_does_not_reset_the_count(app, client):
    member = Member(app, create_user(timezone="Pacific/Auckland"))
    member.send_messages(5)

    client.patch("/account", json={"timezone": "America/Los_Angeles"}, headers=member.headers)

    assert member.send_message().status_code == 402


def test_failed_reply_is_refunded(member, run_jobs, language_model):
    language_model.script = [*OUTAGE]

    member.send_message()
    run_jobs()

    assert member.get_only_row(ChatMessage).reply_status == "failed"
    assert member.pull_fields("user")[0]["chatMessageCount"] == 0


def test_burst_of_messages_is_rate_limited(subscriber):
    assert subscriber.send_messages(21)[-2:] == [202, 429]


def test_crisis_message_is_not_rate_limited(subscriber):
    subscriber.send_messages(21)

    assert subscriber.send_message(CRISIS_TEXT).status_code == 202
