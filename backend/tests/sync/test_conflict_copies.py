import pytest

from tests.factories import create_day_task
from tests.sync_client import build_delete_item, build_entry_item, build_item


@pytest.fixture
def entry_id(device, row_id):
    device.push_item(build_entry_item(row_id, "Plan", at="08:00"))
    return row_id


@pytest.mark.parametrize("second_time", ["09:00", "11:00"], ids=["loses", "wins"])
def test_concurrent_edits_keep_both_texts(device, entry_id, second_time):
    device.push_item(build_entry_item(entry_id, "Plan rent", base_text="Plan", at="10:00"))
    device.push_item(build_entry_item(entry_id, "Plan trip", base_text="Plan", at=second_time))

    assert device.pull_texts() == ["Plan rent", "Plan trip"]


def test_copy_names_its_source(device, entry_id):
    device.push_item(build_entry_item(entry_id, "Old", base_text="", at="07:00"))

    fields = [row["fields"] for row in device.pull_rows("journalEntry")]

    assert [(each["text"], each["conflictSourceId"]) for each in fields] == [
        ("Plan", None),
        ("Old", entry_id),
    ]


def test_edit_of_seen_text_makes_no_copy(device, entry_id):
    device.push_item(build_entry_item(entry_id, "Plan rent", base_text="Plan"))

    assert device.pull_texts() == ["Plan rent"]


def test_identical_concurrent_edits_make_no_copy(device, entry_id):
    device.push_item(build_entry_item(entry_id, "Same", base_text="Plan", at="10:00"))
    device.push_item(build_entry_item(entry_id, "Same", base_text="Plan", at="09:00"))

    assert device.pull_texts() == ["Same"]


def test_edit_after_pulling_from_a_fast_clock_wins_without_a_copy(device, clock, entry_id):
    device.push_item(build_entry_item(entry_id, "From A", base_text="Plan", at="13:00"))
    clock.advance_time(minutes=1)

    device.push_item(build_entry_item(entry_id, "From B", base_text="From A", at="12:01"))

    assert device.pull_texts() == ["From B"]


def test_edit_of_a_deleted_entry_survives_as_a_copy(device, entry_id):
    device.push_item(build_delete_item("journalEntry", entry_id, base_text="Plan"))

    result = device.push_item(build_entry_item(entry_id, "Plan more", base_text="Plan"))

    assert result["row"]["deleted"] is True
    assert device.pull_texts() == ["Plan more"]


def test_delete_keeps_text_that_its_author_did_not_see(device, entry_id):
    device.push_item(build_entry_item(entry_id, "Plan more", base_text="Plan"))

    device.push_item(build_delete_item("journalEntry", entry_id, base_text="Plan"))

    assert device.pull_texts() == ["Plan more"]


def test_delete_of_seen_text_leaves_nothing(device, entry_id):
    device.push_item(build_delete_item("journalEntry", entry_id, base_text="Plan"))

    assert device.pull_texts() == []


def test_losing_autosaves_leave_only_the_last_copy(device, entry_id):
    device.push_item(build_entry_item(entry_id, "Winner", base_text="Plan", at="11:00"))

    device.push_item(build_entry_item(entry_id, "Plan a", base_text="Plan", at="09:00"))
    device.push_items(
        build_entry_item(entry_id, "Plan ab", base_text="Plan a", at="09:01"),
        build_entry_item(entry_id, "Plan abc", base_text="Plan ab", at="09:02"),
    )

    assert device.pull_texts() == ["Plan abc", "Winner"]


def test_same_losing_text_is_copied_once(device, entry_id):
    device.push_item(build_entry_item(entry_id, "Old", at="07:00"))
    device.push_item(build_entry_item(entry_id, "Old", at="07:01"))

    assert device.pull_texts() == ["Old", "Plan"]


def test_replaced_task_note_is_saved_to_the_journal(device, user):
    task = create_day_task(user, note="From A")

    result = device.push_item(build_item("dayTask", task.id, {"note": "From B"}, base_text=""))

    assert result["row"]["fields"]["note"] == "From B"
    assert device.pull_texts() == ["From A"]


def test_blank_note_is_not_copied(device, user):
    task = create_day_task(user, note=" ")

    device.push_item(build_item("dayTask", task.id, {"note": "From B"}))

    assert device.pull_texts() == []
