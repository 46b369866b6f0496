from collections import Counter

import pytest

from tests.database_dump import count_rows_by_table
from tests.factories import create_auth_headers, create_day_task, create_journal_entry
from tests.full_account import create_full_account
from understory.models import TABLE_BY_ENTITY

# Credentials and protocol bookkeeping, which hold nothing that a member did or wrote.
UNEXPORTED_TABLES = {
    "applied_sync_items",
    "auth_sessions",
    "deleted_account_tokens",
    "export_files",
    "model_jobs",
    "sign_in_codes",
    "sync_epoch",
    "tombstones",
}


def count_exported_rows(document):
    table_names = {"user": "users"} | {key: table.name for key, table in TABLE_BY_ENTITY.items()}
    return dict(Counter(table_names[row["entity"]] for row in document["rows"])) | {
        "subscription_periods": len(document["subscriptionPeriods"]),
        "content_reports": len(document["contentReports"]),
    }


def test_export_holds_every_row_of_every_member_table(client):
    document = client.get("/export", headers=create_auth_headers(create_full_account())).json

    assert count_exported_rows(document) == {
        name: count
        for name, count in count_rows_by_table().items()
        if name not in UNEXPORTED_TABLES
    }


def test_export_is_a_versioned_uncached_attachment(client, headers):
    response = client.get("/export", headers=headers)

    assert response.json["formatVersion"] == 1
    assert response.headers["Content-Disposition"].startswith("attachment")
    assert response.headers["Cache-Control"] == "no-store"


def test_entry_keeps_its_text_and_local_date(client, user, headers):
    text = '"]} \\ \n 🌱'
    create_journal_entry(user, text=text, local_date="2027-03-10")

    fields = client.get("/export", headers=headers).json["rows"][-1]["fields"]

    assert (fields["text"], fields["localDate"]) == (text, "2027-03-10")


def test_export_holds_no_locked_task_text(client, user, headers):
    create_day_task(user, day_number=4)

    response = client.get("/export", headers=headers)

    assert '"dayNumber":4' in response.text
    assert "Task " not in response.text


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (60, 0)])
def test_stored_file_expires_after_an_hour(
    client, headers, clock, file_storage, run_task, elapsed_minutes, expected_count
):
    client.get("/export", headers=headers)
    clock.advance_time(minutes=elapsed_minutes)

    run_task("retention.purge_exports")

    assert len(list(file_storage.directory.rglob("*.json"))) == expected_count
    assert count_rows_by_table()["export_files"] == expected_count


@pytest.mark.settings(export_limit="1 per hour")
def test_exports_are_rate_limited(client, headers):
    client.get("/export", headers=headers)

    assert client.get("/export", headers=headers).status_code == 429
