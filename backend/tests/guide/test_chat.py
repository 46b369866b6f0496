import pytest

from tests.factories import create_user, generate_id
from tests.guide.support import CRISIS_TEXT, OUTAGE, Member
from understory.models import ChatMessage


def test_reply_follows_its_message(member, run_jobs, language_model):
    language_model.script = [{"reply": "Begin small.", "nextStep": "Open the post."}]

    member.send_message()
    run_jobs()

    message, reply = member.list_rows(ChatMessage, "created_at")
    assert (message.reply_status, reply.reply_to_id) == ("ready", message.id)
    assert (reply.text, reply.next_step) == ("Begin small.", "Open the post.")
    assert reply.created_at > message.created_at


def test_empty_next_step_is_stored_as_null(member, run_jobs, language_model):
    language_model.script = [{"nextStep": ""}]

    member.send_message()
    run_jobs()

    assert member.list_rows(ChatMessage, "created_at")[1].next_step is None


def test_repeated_id_yields_one_reply_and_counts_once(member, run_jobs):
    message_id = generate_id()

    member.send_message(message_id=message_id)
    member.send_message(message_id=message_id)
    run_jobs()

    assert len(member.list_rows(ChatMessage)) == 2
    assert member.user.chat_message_count == 1


def test_two_retries_after_503_yield_one_reply_counted_once(member, run_jobs, language_model):
    language_model.script = OUTAGE * 2
    message_id = generate_id()

    member.send_message(message_id=message_id)
    run_jobs()
    member.send_message(message_id=message_id)
    run_jobs()
    member.send_message(message_id=message_id)
    run_jobs()

    assert [row.role for row in member.list_rows(ChatMessage, "created_at")] == ["user", "guide"]
    assert member.user.chat_message_count == 1


def test_sixth_message_in_crisis_is_flagged_instead_of_refused(member, job_queue):
    member.send_messages(5)
    job_queue.jobs.clear()

    response = member.send_message("I don’t want to be alive")

    user, message, reply = (row["fields"] for row in response.json["rows"])
    assert (response.status_code, message["replyStatus"]) == (202, "flagged")
    assert (reply["safetyFlag"], reply["text"]) == (True, "")
    assert (user["chatMessageCount"], job_queue.jobs) == (5, [])


def test_idiom_gets_an_ordinary_reply(member, run_jobs):
    member.send_message("These forms are killing me.")
    run_jobs()

    assert member.list_rows(ChatMessage, "created_at")[0].reply_status == "ready"


@pytest.mark.parametrize(
    "output",
    [{"safetyFlag": True}, {"reply": CRISIS_TEXT}, {"nextStep": CRISIS_TEXT}],
    ids=["model flag", "screened reply", "screened step"],
)
def test_flagged_output_is_withheld_and_refunded(member, run_jobs, language_model, output):
    language_model.script = [output]

    member.send_message()
    run_jobs()

    reply = member.list_rows(ChatMessage, "created_at")[1]
    assert (reply.safety_flag, reply.text, reply.next_step) == (True, "", None)
    assert member.user.chat_message_count == 0


def test_message_without_consent_is_refused_and_not_stored(app):
    member = Member(app, create_user(ai_consent=False))

    response = member.send_message()

    assert (response.status_code, response.json["code"]) == (409, "ai_consent_required")
    assert member.list_rows(ChatMessage) == []


@pytest.mark.parametrize("text", ["", " \n ", "a" * 1001, 7, None])
def test_invalid_text_is_refused(member, text):
    assert member.send_message(text).json["fields"] == ["text"]


def test_nul_and_lone_surrogate_are_sanitized(member):
    member.send_message("a\0b\ud83d")

    assert member.get_only_row(ChatMessage).text == "ab\ufffd"
