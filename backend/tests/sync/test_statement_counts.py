import pytest
from sqlalchemy import event

from tests.factories import create_habit, create_journal_entry, generate_id
from tests.sync_client import build_delete_item, build_entry_item, build_habit_item, build_log_item
from understory.models import db


@pytest.fixture
def count_statements(app):  # noqa: ARG001
    """Return a function that counts the SQL statements of one call, authentication included."""
    statements = []

    @event.listens_for(db.engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    def count_call_statements(function, *arguments):
        statements.clear()
        function(*arguments)
        return len(statements)

    return count_call_statements


def build_mixed_items():
    habit_id, entry_id, deleted_id = generate_id(), generate_id(), generate_id()
    return [
        build_habit_item(habit_id),
        build_log_item(habit_id),
        build_log_item(generate_id()),
        build_entry_item(entry_id, "Plan"),
        build_entry_item(entry_id, "Conflict"),
        build_delete_item("journalEntry", deleted_id),
    ]


def test_habit_tick_takes_at_most_7_statements(device, user, count_statements):
    item = build_log_item(create_habit(user).id)

    assert count_statements(device.push_item, item) <= 7


def test_empty_pull_takes_at_most_2_statements(device, user, count_statements):
    cursor = create_habit(user).version

    assert count_statements(device.pull_page, cursor) <= 2


def test_pull_reads_only_the_table_that_changed(device, user, count_statements):
    cursor = create_habit(user).version
    create_journal_entry(user)

    assert count_statements(device.pull_page, cursor) == 3


def test_statement_count_does_not_grow_with_batch_size(device, count_statements):
    large_batch = [item for _ in range(80) for item in build_mixed_items()]

    small_batch_count = count_statements(device.push_items, *build_mixed_items())

    assert count_statements(device.push_items, *large_batch) == small_batch_count
