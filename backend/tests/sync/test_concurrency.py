from concurrent.futures import ThreadPoolExecutor

import pytest
from flask.testing import FlaskClient
from sqlalchemy import event

from tests.factories import create_habit, create_journal_entry, generate_id
from tests.sync_client import SyncClient, build_entry_item, build_habit_item
from understory.models import db
from understory.services.user_transaction import lock_user


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=8) as executor:
        yield executor


@pytest.fixture
def other_device(app, headers):
    """A device for use from other threads."""
    return SyncClient(FlaskClient(app), headers)


def test_push_waits_for_the_user_lock_and_takes_a_later_version(user, other_device, executor):
    habit = create_habit(user)

    with lock_user(user.id) as transaction:
        push = executor.submit(other_device.push_item, build_habit_item(generate_id()))
        with pytest.raises(TimeoutError):
            push.result(timeout=0.3)
        transaction.save_row(habit)

    assert push.result()["row"]["version"] == habit.version + 1


def test_parallel_pushes_get_distinct_consecutive_versions(other_device, executor):
    items = [build_habit_item(generate_id()) for _ in range(24)]

    results = executor.map(other_device.push_item, items)

    assert sorted(result["row"]["version"] for result in results) == list(range(2, 26))


def test_pull_does_not_see_a_write_that_commits_between_its_statements(
    user, device, other_device, executor
):
    create_habit(user)
    entry_item = build_entry_item(create_journal_entry(user).id, "Edited", base_text="Plan")
    pending_items = [entry_item]

    @event.listens_for(db.engine, "after_cursor_execute", named=True)
    def edit_entry_after_habits_are_read(statement, **_):
        if "FROM habits" in statement and pending_items:
            executor.submit(other_device.push_item, pending_items.pop()).result()

    assert device.pull_texts() == ["Plan"]
    assert device.pull_texts() == ["Edited"]


def test_failed_transaction_writes_publishes_and_enqueues_nothing(user, live_updates, job_queue):
    def fail_after_writing():
        with lock_user(user.id) as transaction:
            transaction.save_row(transaction.user)
            transaction.enqueue_after_commit("task")
            raise ZeroDivisionError

    with pytest.raises(ZeroDivisionError):
        fail_after_writing()

    assert (user.sync_version, live_updates.published_changes, job_queue.jobs) == (1, [], [])
