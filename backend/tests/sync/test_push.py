import pytest

from tests.factories import (
    create_chat_message,
    create_goal,
    create_goal_step,
    create_habit,
    create_journal_entry,
    create_report,
    generate_id,
)
from tests.sync_client import (
    TODAY,
    build_delete_item,
    build_entry_item,
    build_habit_item,
    build_item,
    build_log_item,
    format_time,
)
from understory.domain.enums import ChatRole


def test_first_item_creates_the_row_at_its_own_time(device, row_id):
    result = device.push_item(build_habit_item(row_id, at="09:00"))

    assert result["status"] == "applied"
    assert result["row"]["fields"] == {
        "name": "Walk",
        "weekdays": [1],
        "reminderTime": None,
        "archived": False,
        "createdAt": format_time("09:00"),
        "updatedAt": format_time("09:00"),
    }


def test_returned_row_equals_the_pulled_row(device, row_id):
    result = device.push_item(build_entry_item(row_id, "Plan"))

    assert device.pull_rows("journalEntry") == [result["row"]]


def test_parent_and_child_apply_in_one_batch(device, row_id):
    results = device.push_items(build_habit_item(row_id), build_log_item(row_id))

    assert [result["status"] for result in results] == ["applied", "applied"]


def test_ticking_one_date_twice_keeps_one_log(device, user):
    habit = create_habit(user)

    device.push_item(build_log_item(habit.id, at="01:00"))
    device.push_item(build_log_item(habit.id, at="11:00"))

    assert [row["fields"]["done"] for row in device.pull_rows("habitLog")] == [True]


def test_repeated_item_changes_nothing_and_returns_the_current_row(device, row_id):
    first_item = build_entry_item(row_id, "One")
    device.push_item(first_item)
    latest_result = device.push_item(build_entry_item(row_id, "Two", base_text="One"))

    result = device.push_item(first_item)

    assert (result["status"], result["row"]) == ("applied", latest_result["row"])


def test_item_repeated_within_a_batch_applies_once(device, row_id):
    first_item = build_entry_item(row_id, "One")

    device.push_items(first_item, build_entry_item(row_id, "Two", base_text="One"), first_item)

    assert device.pull_texts() == ["Two"]


def test_rejected_item_is_evaluated_again_on_retry(device, row_id):
    log_item = build_log_item(row_id)
    assert device.push_item(log_item)["code"] == "not_found"
    device.push_item(build_habit_item(row_id))

    assert device.push_item(log_item)["row"]["fields"]["done"] is True


@pytest.mark.parametrize(
    "overrides",
    [
        {"entity": "report"},
        {"entity": ["habit"]},
        {"entityId": "a\0b"},
        {"op": "merge"},
        {"fields": None},
        {"fields": {"text": " \n", "localDate": TODAY}},
        {"fields": {"text": "a" * 10_001, "localDate": TODAY}},
        {"fields": {"text": 7, "localDate": TODAY}},
        {"fields": {"text": "a", "localDate": "2027-02-30"}},
        {"fields": {"text": "a", "localDate": TODAY, "\ud800": 1}},
        {"updatedAt": "0001-01-01T00:00:00+14:00"},
        {"updatedAt": "2027-01-13T12:00:00"},
        {"updatedAt": 1_800_000_000},
    ],
)
def test_invalid_item_is_rejected_alone(device, overrides):
    invalid_item = build_entry_item(generate_id(), "Invalid") | overrides

    results = device.push_items(invalid_item, build_entry_item(generate_id(), "Valid"))

    assert results[0] == {
        "id": invalid_item["id"],
        "status": "rejected",
        "code": "invalid_item",
        "row": None,
    }
    assert device.pull_texts() == ["Valid"]


def test_item_that_is_not_an_object_is_rejected_alone(device, row_id):
    results = device.push_items(None, build_habit_item(row_id))

    assert [result["status"] for result in results] == ["rejected", "applied"]


def test_server_field_is_not_writable_and_the_current_row_is_returned(device, user):
    entry = create_journal_entry(user, reflection="From Wren")

    result = device.push_item(build_item("journalEntry", entry.id, {"reflection": "Forged"}))

    assert (result["code"], result["row"]["fields"]["reflection"]) == ("invalid_item", "From Wren")


def test_edit_keeps_the_reflection(device, user):
    entry = create_journal_entry(user, text="Plan", reflection="From Wren")

    device.push_item(build_entry_item(entry.id, "Plan rent", base_text="Plan"))

    assert device.pull_rows("journalEntry")[0]["fields"]["reflection"] == "From Wren"


def test_partial_item_for_an_unknown_row_is_not_found(device, row_id):
    assert device.push_item(build_item("habit", row_id, {"archived": True}))["code"] == "not_found"


def test_log_id_must_name_its_habit_and_date(device, user):
    habit = create_habit(user)
    item = build_log_item(habit.id) | {"entityId": f"{habit.id}:2027-01-01"}

    assert device.push_item(item)["code"] == "invalid_item"


def test_habit_cannot_be_deleted(device, user):
    habit = create_habit(user)

    assert device.push_item(build_delete_item("habit", habit.id))["code"] == "invalid_item"


@pytest.mark.parametrize(
    ("role", "expected_status"), [(ChatRole.GUIDE, "applied"), (ChatRole.USER, "rejected")]
)
def test_only_a_guide_message_can_be_saved_as_a_step(device, user, role, expected_status):
    message = create_chat_message(user, role=role)

    result = device.push_item(
        build_item("savedStep", message.id, {"text": "Go", "status": "saved"})
    )

    assert result["status"] == expected_status


def test_report_correction_is_stored(device, user, row_id):
    fields = {"reportId": create_report(user).id, "section": "keyGap", "text": "Not quite"}

    device.push_item(build_item("reportCorrection", row_id, fields))

    assert device.pull_rows("reportCorrection")[0]["fields"].items() >= fields.items()


def test_delete_leaves_a_tombstone_that_a_later_upsert_cannot_undo(device, user):
    goal = create_goal(user)
    goal_id = goal.id
    tombstone = device.push_item(build_delete_item("goal", goal_id, at="09:00"))["row"]

    result = device.push_item(build_item("goal", goal_id, {"title": "Back"}, at="11:00"))

    assert (tombstone["deleted"], tombstone["fields"]) == (True, None)
    assert (result["status"], result["row"]) == ("applied", tombstone)


def test_deleting_a_goal_deletes_only_its_steps(device, user):
    goal = create_goal(user)
    create_goal_step(user, goal)
    other_step = create_goal_step(user, create_goal(user))

    device.push_item(build_delete_item("goal", goal.id))

    assert [row["id"] for row in device.pull_rows("goalStep")] == [other_step.id]


def test_step_added_to_a_deleted_goal_becomes_a_tombstone(device, user, row_id):
    goal_id = create_goal(user).id
    device.push_item(build_delete_item("goal", goal_id))
    fields = {"goalId": goal_id, "order": 0, "text": "Walk", "done": False}

    result = device.push_item(build_item("goalStep", row_id, fields))

    assert (result["status"], result["row"]["deleted"]) == ("applied", True)


@pytest.mark.parametrize(
    ("fields", "is_edited"),
    [({"done": True}, True), ({"text": "Run"}, True), ({"order": 2}, False)],
)
def test_editing_or_ticking_marks_a_step_as_edited(device, user, fields, is_edited):
    step = create_goal_step(user, create_goal(user))

    device.push_item(build_item("goalStep", step.id, fields))

    assert step.is_edited is is_edited


def test_batch_of_501_items_is_refused(client, headers):
    items = [build_habit_item(generate_id()) for _ in range(501)]

    response = client.post("/sync", json={"items": items}, headers=headers)

    assert (response.status_code, response.json["fields"]) == (422, ["items"])


def test_push_publishes_the_new_version(device, user, live_updates, row_id):
    result = device.push_item(build_habit_item(row_id))

    assert live_updates.published_changes == [(user.id, result["row"]["version"])]


def test_push_that_changes_nothing_publishes_nothing(device, live_updates, row_id):
    device.push_item(build_log_item(row_id))

    assert live_updates.published_changes == []
