from contextlib import closing

from dev.production_stack.api_client import build_entry_item
from dev.production_stack.processes import wait_until
from tests.faults.steps import pull_texts, request_report, wait_for_reports
from tests.server.loopback import LiveConnection


def receive_change_event(device, connection):
    device.push_items([build_entry_item("Plan")]).require_success()
    return (connection.receive_packet(timeout=0.5) or "").startswith('42["changed"')


def test_job_requested_while_redis_is_down_runs_once_after_the_restart(stack, device):
    wait_until(lambda: "ready." in stack.worker.log_path.read_text())
    stack.redis.kill()
    assessment_id = request_report(device)
    wait_until(lambda: "ERROR" in stack.scheduler.log_path.read_text().upper())

    stack.redis.start()

    assert wait_for_reports(device) == [assessment_id]
    assert stack.model.call_count == 1


def test_open_connection_receives_changes_after_a_redis_restart(stack, device):
    with closing(LiveConnection(stack.port, {"token": device.token})) as connection:
        wait_until(lambda: receive_change_event(device, connection))
        stack.redis.kill()
        device.push_items([build_entry_item("During the outage")]).require_success()

        stack.redis.start()

        assert wait_until(lambda: receive_change_event(device, connection), timeout_seconds=15)
        assert pull_texts(device).count("During the outage") == 1
