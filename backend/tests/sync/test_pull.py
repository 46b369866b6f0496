import pytest

from tests.factories import create_habit, create_journal_entry, generate_id
from tests.sync_client import build_delete_item, build_entry_item, build_habit_item, format_time


def test_first_pull_returns_the_user(device, user):
    page = device.pull_page()

    assert [(row["entity"], row["id"]) for row in page["rows"]] == [("user", user.id)]
    assert (page["cursor"], page["hasMore"], page["serverTime"]) == (1, False, format_time("12:00"))


def test_rows_after_the_cursor_arrive_in_version_order(device, user):
    create_habit(user)
    cursor = device.pull_page()["cursor"]
    expected_ids = [create_journal_entry(user).id, create_habit(user).id]

    assert [row["id"] for row in device.pull_page(cursor)["rows"]] == expected_ids


def test_deleted_row_arrives_as_a_tombstone(device, user):
    entry_id = create_journal_entry(user, text="Plan").id
    device.push_item(build_delete_item("journalEntry", entry_id, base_text="Plan"))

    assert device.pull_page(since=1)["rows"] == [
        {"entity": "journalEntry", "id": entry_id, "version": 3, "deleted": True, "fields": None}
    ]


def test_pages_cover_every_row_once(device):
    device.push_items(*[build_habit_item(generate_id()) for _ in range(300)])
    device.push_items(*[build_entry_item(generate_id(), "Plan") for _ in range(300)])

    first_page = device.pull_page(since=1)
    second_page = device.pull_page(first_page["cursor"])

    assert (len(first_page["rows"]), first_page["hasMore"]) == (500, True)
    assert second_page["hasMore"] is False
    rows = first_page["rows"] + second_page["rows"]
    assert [row["version"] for row in rows] == list(range(2, 602))


def test_superseded_versions_do_not_shorten_a_page(device):
    habit_ids = [generate_id() for _ in range(300)]
    device.push_items(*[build_habit_item(habit_id, at="10:00") for habit_id in habit_ids])
    device.push_items(*[build_habit_item(habit_id, at="11:00") for habit_id in habit_ids])

    page = device.pull_page(since=1)

    assert (len(page["rows"]), page["hasMore"]) == (300, False)


def test_cursor_above_the_server_version_returns_the_server_cursor(device):
    page = device.pull_page(since=10**30)

    assert (page["rows"], page["cursor"], page["hasMore"]) == ([], 1, False)


@pytest.mark.parametrize("query", ["", "?since=-1", "?since=abc", "?since=1.5"])
def test_invalid_cursor_is_refused(client, headers, query):
    response = client.get(f"/changes{query}", headers=headers)

    assert (response.status_code, response.json["fields"]) == (422, ["since"])


def test_rotation_command_changes_the_epoch(app, device):
    previous_epoch = device.pull_page()["syncEpoch"]

    result = app.test_cli_runner().invoke(args=["rotate-sync-epoch"])

    assert result.exit_code == 0
    assert device.pull_page()["syncEpoch"] != previous_epoch
