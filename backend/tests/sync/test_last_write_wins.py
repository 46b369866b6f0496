from tests.factories import create_day_task
from tests.sync_client import (
    build_completion_item,
    build_habit_item,
    build_item,
    build_log_item,
    format_time,
)


def test_losing_item_is_answered_with_the_winning_row(device, row_id):
    device.push_items(build_habit_item(row_id), build_log_item(row_id, done=True, at="11:00"))

    result = device.push_item(build_log_item(row_id, done=False, at="10:00"))

    assert (result["status"], result["row"]["fields"]["done"]) == ("applied", True)


def test_older_write_to_another_field_still_applies(device, row_id):
    device.push_item(build_habit_item(row_id, at="09:00"))
    device.push_item(build_item("habit", row_id, {"name": "Run"}, at="11:00"))

    result = device.push_item(build_item("habit", row_id, {"weekdays": [0]}, at="10:00"))

    fields = result["row"]["fields"]
    assert (fields["name"], fields["weekdays"]) == ("Run", [0])
    assert fields["updatedAt"] == format_time("11:00")


def test_future_timestamp_is_clamped_so_a_later_edit_wins(device, clock, row_id):
    device.push_item(build_habit_item(row_id, at="13:00"))
    clock.advance_time(minutes=5)

    result = device.push_item(build_item("habit", row_id, {"name": "Run"}, at="12:05"))

    assert result["row"]["fields"]["name"] == "Run"


def test_items_clamped_to_one_instant_apply_in_order(device, row_id):
    results = device.push_items(
        build_habit_item(row_id, at="13:00"),
        build_item("habit", row_id, {"name": "Run"}, at="13:01"),
    )

    assert results[1]["row"]["fields"]["name"] == "Run"


def test_task_keeps_its_earliest_completion_with_that_date(device, user):
    task = create_day_task(user)

    results = device.push_items(
        build_completion_item(task.id, at="11:00"),
        build_completion_item(task.id, at="01:00", completed_on="2027-01-12"),
        build_completion_item(task.id, at="10:00"),
    )

    fields = results[-1]["row"]["fields"]
    assert (fields["completedAt"], fields["completedOn"]) == (format_time("01:00"), "2027-01-12")


def test_completion_cannot_be_unset(device, user):
    task = create_day_task(user)
    device.push_item(build_completion_item(task.id, at="10:00"))

    result = device.push_item(build_item("dayTask", task.id, {"completedAt": None}))

    assert result["row"]["fields"]["completedAt"] == format_time("10:00")


def test_completion_is_never_in_the_future(device, user):
    result = device.push_item(build_completion_item(create_day_task(user).id, at="18:00"))

    assert result["row"]["fields"]["completedAt"] == format_time("12:00")
