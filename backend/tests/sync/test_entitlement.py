from datetime import date

import pytest

from tests.factories import create_day_task, create_goal, create_path
from tests.sync_client import build_completion_item, build_item

CONTENT_FIELDS = ["title", "body", "doneWhen", "minutes", "cue", "twoMinuteVersion", "alternative"]


def get_task_content(row):
    return {row["fields"][name] for name in CONTENT_FIELDS}


def test_day_3_text_reaches_a_free_member(device, user):
    create_day_task(user, day_number=3)

    assert None not in get_task_content(device.pull_rows("dayTask")[0])


def test_day_4_text_is_withheld_from_a_free_member(device, user):
    create_day_task(user, day_number=4)

    assert get_task_content(device.pull_rows("dayTask")[0]) == {None}


def test_day_4_text_reaches_a_subscriber(subscriber_device, subscriber):
    create_day_task(subscriber, day_number=4)

    assert None not in get_task_content(subscriber_device.pull_rows("dayTask")[0])


def test_only_completed_tasks_stay_readable_after_expiry(subscriber_device, subscriber, clock):
    create_day_task(subscriber, day_number=4, completed_at=clock.now)
    create_day_task(subscriber, day_number=5)
    clock.advance_time(days=30)

    rows = subscriber_device.pull_rows("dayTask")

    assert [row["fields"]["title"] for row in rows] == ["Task title", None]


def test_free_member_cannot_complete_day_4_or_read_it_from_the_rejection(device, user):
    result = device.push_item(build_completion_item(create_day_task(user, day_number=4).id))

    assert result["code"] == "subscription_required"
    assert get_task_content(result["row"]) == {None}


def test_offline_completion_is_accepted_after_expiry(subscriber_device, subscriber, clock):
    task = create_day_task(subscriber, day_number=4)
    clock.advance_time(days=40)

    assert subscriber_device.push_item(build_completion_item(task.id))["status"] == "applied"


def test_backdated_completion_on_a_path_created_after_expiry_is_rejected(
    subscriber_device, subscriber, clock
):
    clock.advance_time(days=40)
    task = create_day_task(subscriber, day_number=4)

    result = subscriber_device.push_item(build_completion_item(task.id))

    assert get_task_content(result["row"]) == {None}


def test_goal_created_after_expiry_is_rejected(subscriber_device, clock, row_id):
    clock.advance_time(days=40)
    item = build_item("goal", row_id, {"title": "Run"}) | {"updatedAt": "2027-02-20T12:00:00.000Z"}

    assert subscriber_device.push_item(item)["code"] == "subscription_required"


def test_goal_from_before_the_purchase_is_accepted_from_a_subscriber(subscriber_device, row_id):
    item = build_item("goal", row_id, {"title": "Run"}) | {"updatedAt": "2026-01-01T12:00:00.000Z"}

    assert subscriber_device.push_item(item)["status"] == "applied"


def test_free_member_can_edit_an_existing_goal(device, user):
    result = device.push_item(build_item("goal", create_goal(user).id, {"title": "Swim"}))

    assert result["row"]["fields"]["title"] == "Swim"


def test_free_member_cannot_move_the_start_date(device, user):
    path = create_path(user, start_date=date(2027, 1, 5))

    result = device.push_item(build_item("path", path.id, {"startDate": "2027-01-10"}))

    assert result["code"] == "subscription_required"


@pytest.mark.parametrize(
    ("start_date", "expected_status", "expected_date"),
    [
        ("2027-01-14", "applied", "2027-01-14"),
        ("2027-01-15", "rejected", "2027-01-05"),
        ("2027-01-04", "applied", "2027-01-05"),
    ],
)
def test_start_date_moves_only_forward_and_at_most_to_tomorrow(
    subscriber_device, subscriber, start_date, expected_status, expected_date
):
    path = create_path(subscriber, start_date=date(2027, 1, 5))

    result = subscriber_device.push_item(build_item("path", path.id, {"startDate": start_date}))

    assert result["status"] == expected_status
    assert result["row"]["fields"]["startDate"] == expected_date
