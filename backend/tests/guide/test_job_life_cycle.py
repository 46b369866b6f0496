import pytest
from structlog.testing import capture_logs

from tests.server.loopback import reserve_refusing_port
from understory.adapters.job_queue import CeleryJobQueue
from understory.adapters.language_model import ModelRequestRejectedError, ModelTimeoutError
from understory.models import ChatMessage, ModelJob, db

RECOVERY_TASK = "model_jobs.recover_stale_jobs"


class WorkerKilledError(Exception):
    pass


def list_reply_statuses(member):
    """Return ["ready", None] for one message and its reply."""
    return [message.reply_status for message in member.list_rows(ChatMessage, "created_at")]


def test_queue_holds_only_ids(member, job_queue):
    message_id = member.send_message().json["rows"][1]["id"]

    assert job_queue.jobs == [("model_jobs.run_model_job", (member.user.id, "chat", message_id))]


def test_delivery_after_completion_does_nothing(member, job_queue, run_jobs, language_model):
    member.send_message()
    job_queue.jobs *= 2

    run_jobs()

    assert list_reply_statuses(member) == ["ready", None]
    assert len(language_model.requests) == 1


def test_delivery_during_the_model_call_does_nothing(member, job_queue, run_jobs, language_model):
    member.send_message()
    job_queue.jobs *= 2
    language_model.script = [run_jobs]

    run_jobs()

    assert list_reply_statuses(member) == ["ready", None]
    assert len(language_model.requests) == 1


def test_model_call_holds_no_database_connection(member, run_jobs, language_model):
    connection_counts = []
    language_model.script = [lambda: connection_counts.append(db.engine.pool.checkedout())]

    member.send_message()
    run_jobs()

    assert connection_counts == [0]


@pytest.mark.parametrize("reply", ["Sorry.", "{}", '{"safetyFlag": false, "reply": " "}'])
def test_invalid_output_is_retried(member, run_jobs, language_model, reply):
    language_model.script = [reply, reply]

    member.send_message()
    run_jobs()

    assert list_reply_statuses(member) == ["ready", None]


def test_job_fails_after_three_attempts(member, run_jobs, language_model):
    language_model.script = ["Sorry."] * 4

    member.send_message()
    run_jobs()

    assert list_reply_statuses(member) == ["failed"]
    assert len(language_model.requests) == 3


@pytest.mark.parametrize("error", [ModelTimeoutError(), ModelRequestRejectedError()])
def test_permanent_error_is_not_retried(member, run_jobs, language_model, error):
    language_model.script = [error]

    member.send_message()
    run_jobs()

    assert list_reply_statuses(member) == ["failed"]


def test_failure_log_holds_no_member_text(member, run_jobs, language_model):
    language_model.script = [{"reply": ["MARKER"]}]
    member.send_message("MARKER")

    with capture_logs() as log_entries:
        run_jobs()

    assert "model_call_failed" in str(log_entries)
    assert "MARKER" not in str(log_entries)


def test_lost_enqueue_is_recovered(member, job_queue, clock, run_task, run_jobs):
    member.send_message()
    job_queue.jobs.clear()

    clock.advance_time(seconds=15)
    run_task(RECOVERY_TASK)
    run_jobs()

    assert list_reply_statuses(member) == ["ready", None]


def test_job_of_a_killed_worker_is_recovered(member, language_model, clock, run_task, run_jobs):
    language_model.script = [WorkerKilledError()]
    member.send_message()
    with pytest.raises(WorkerKilledError):
        run_jobs()

    clock.advance_time(seconds=75)
    run_task(RECOVERY_TASK)
    run_jobs()

    assert list_reply_statuses(member) == ["ready", None]


def test_attempt_with_a_replaced_lease_cannot_write(
    member, language_model, clock, run_task, run_jobs
):
    def complete_in_another_worker():
        clock.advance_time(seconds=75)
        run_task(RECOVERY_TASK)
        run_jobs()

    language_model.script = [complete_in_another_worker]
    member.send_message()
    run_jobs()

    assert len(language_model.requests) == 2
    assert list_reply_statuses(member) == ["ready", None]


def test_job_fails_and_is_refunded_at_the_deadline(member, clock, run_task):
    member.send_message()

    clock.advance_time(minutes=5)
    run_task(RECOVERY_TASK)

    assert list_reply_statuses(member) == ["failed"]
    assert member.user.chat_message_count == 0


def test_withdrawn_consent_prevents_the_model_call(member, client, run_jobs, language_model):
    member.send_message()
    client.patch("/account", json={"aiConsent": False}, headers=member.headers)

    run_jobs()

    assert list_reply_statuses(member) == ["failed"]
    assert language_model.requests == []


def test_account_deleted_during_the_call_gets_no_rows(member, client, run_jobs, language_model):
    language_model.script = [
        lambda: client.delete("/account", json={"confirmation": "DELETE"}, headers=member.headers)
    ]
    member.send_message()

    run_jobs()

    assert member.list_rows(ChatMessage) == []
    assert member.list_rows(ModelJob, "request_id") == []


class TestUnreachableRedis:
    @pytest.fixture
    def settings(self, settings):
        with reserve_refusing_port() as port:
            yield settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}"})

    @pytest.fixture
    def job_queue(self, settings):
        return CeleryJobQueue(settings)

    def test_message_is_accepted(self, member):
        assert member.send_message().status_code == 202
        assert list_reply_statuses(member) == ["pending"]
