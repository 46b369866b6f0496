from uuid import uuid4

from celery import Celery

from dev.production_stack.processes import wait_until
from tests.faults.steps import request_report, wait_for_reports
from understory.services.model_jobs.submission import RUN_JOB_TASK_NAME


def enqueue_job(stack, *arguments):
    with Celery(broker=stack.environment["REDIS_URL"], set_as_current=False) as celery:
        celery.conf.broker_transport_options = {"global_keyprefix": "understory:"}
        celery.send_task(RUN_JOB_TASK_NAME, arguments)


def count_finished_jobs(stack):
    lines = stack.worker.log_path.read_text().splitlines()
    return sum(RUN_JOB_TASK_NAME in line and "succeeded" in line for line in lines)


def test_report_is_written_once_after_its_worker_is_killed(stack, device):
    stack.model.block_calls()
    assessment_id = request_report(device)
    wait_until(lambda: stack.model.call_count == 1)

    stack.worker.kill()
    stack.model.release_calls()
    stack.worker.start()

    assert wait_for_reports(device) == [assessment_id]
    assert stack.model.call_count == 2


def test_job_delivered_again_during_and_after_its_run_has_one_reply(stack, device):
    (user,) = device.pull_rows("user")
    message_id = str(uuid4())
    stack.model.block_calls()
    device.send_request("POST /chat", {"id": message_id, "text": "Where do I start?"})
    wait_until(lambda: stack.model.call_count == 1)

    enqueue_job(stack, user["id"], "chat", message_id)
    wait_until(lambda: count_finished_jobs(stack) == 1)
    stack.model.release_calls()
    wait_until(lambda: count_finished_jobs(stack) == 2)
    enqueue_job(stack, user["id"], "chat", message_id)
    wait_until(lambda: count_finished_jobs(stack) == 3)

    roles = sorted(message["fields"]["role"] for message in device.pull_rows("chatMessage"))
    assert roles == ["guide", "user"]
    assert stack.model.call_count == 1
    assert device.pull_rows("user")[0]["fields"]["chatMessageCount"] == 1
