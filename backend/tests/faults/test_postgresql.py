from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import psycopg

from dev.production_stack.api_client import build_entry_item
from dev.production_stack.processes import wait_until
from tests.faults.steps import pull_texts, request_report, wait_for_reports


def crash_postgresql_during_push(stack, device, items):
    """Return the response to a push that had recorded its item ids but not written its rows."""
    with ThreadPoolExecutor() as executor, closing(psycopg.connect(stack.postgresql.url)) as lock:
        lock.execute("LOCK journal_entries IN SHARE MODE")
        response = executor.submit(device.push_items, items)
        wait_until(lambda: lock.execute("SELECT 1 FROM pg_locks WHERE NOT granted").fetchone())
        stack.postgresql.server.kill()
        return response.result()


def test_push_interrupted_by_a_crash_applies_once_on_retry(stack, device):
    acknowledged_item, interrupted_item = build_entry_item("Before"), build_entry_item("During")
    device.push_items([acknowledged_item]).require_success()

    interrupted_response = crash_postgresql_during_push(stack, device, [interrupted_item])
    stack.postgresql.server.start()
    results = device.push_items([acknowledged_item, interrupted_item]).json["results"]

    assert interrupted_response.status == 503
    assert [result["status"] for result in results] == ["applied", "applied"]
    assert pull_texts(device) == ["Before", "During"]


def test_report_in_progress_is_stored_after_a_restart(stack, device):
    stack.model.block_calls()
    assessment_id = request_report(device)
    wait_until(lambda: stack.model.call_count == 1)

    stack.postgresql.server.kill()
    stack.postgresql.server.start()
    stack.model.release_calls()

    assert wait_for_reports(device) == [assessment_id]


def test_restore_changes_the_epoch_and_accepts_the_lost_entry_again(stack, device):
    device.push_items([build_entry_item("In the backup")]).require_success()
    stack.postgresql.write_backup()
    lost_item = build_entry_item("After the backup")
    device.push_items([lost_item]).require_success()
    previous_page = device.pull_page(since=0).json

    stack.kill_application()
    stack.postgresql.restore_backup()
    stack.run_flask_command("db", "upgrade")
    stack.run_flask_command("rotate-sync-epoch")
    stack.start_application()

    device = stack.create_client(device.token)
    assert device.pull_page(previous_page["cursor"]).json["syncEpoch"] != previous_page["syncEpoch"]
    assert pull_texts(device) == ["In the backup"]
    assert device.push_items([lost_item]).json["results"][0]["status"] == "applied"
    assert pull_texts(device) == ["In the backup", "After the backup"]
