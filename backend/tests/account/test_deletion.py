import pytest
from celery import shared_task

from dev.file_storage import LocalFileStorage
from tests.database_dump import count_rows_by_table
from tests.factories import create_auth_headers
from tests.full_account import create_full_account
from understory.adapters.file_storage import FileStorageError
from understory.models import Goal
from understory.services.account import delete_account
from understory.services.user_transaction import lock_user

TABLES_WITHOUT_MEMBER_DATA = {"deleted_account_tokens", "sync_epoch"}


class ControllableFileStorage(LocalFileStorage):
    is_unavailable = False
    before_write = None

    def write_file(self, key, source):
        if self.before_write:
            self.before_write()
        super().write_file(key, source)

    def delete_file(self, key):
        if self.is_unavailable:
            raise FileStorageError
        super().delete_file(key)

    def list_files(self):
        return list(self.directory.rglob("*.json"))


@pytest.fixture
def file_storage(tmp_path):
    return ControllableFileStorage(tmp_path)


@shared_task(name="tests.create_goal")
def create_goal_in_job(user_id):
    with lock_user(user_id) as transaction:
        now = transaction.now
        transaction.save_row(Goal(id="goal", title="Run", created_at=now, updated_at=now))


def request_deletion(client, headers, confirmation="DELETE"):
    return client.delete("/account", json={"confirmation": confirmation}, headers=headers)


def get_populated_tables():
    return {name for name, count in count_rows_by_table().items() if count}


def test_deletion_empties_every_member_table(client):
    user = create_full_account()
    client.post("/auth/request-code", json={"email": user.email})
    assert get_populated_tables() | TABLES_WITHOUT_MEMBER_DATA == count_rows_by_table().keys()

    response = request_deletion(client, create_auth_headers(user))

    assert response.status_code == 204
    assert get_populated_tables() == TABLES_WITHOUT_MEMBER_DATA


def test_deletion_leaves_other_accounts_alone(client):
    create_full_account()
    expected_counts = count_rows_by_table() | {"deleted_account_tokens": 2}

    request_deletion(client, create_auth_headers(create_full_account()))

    assert count_rows_by_table() == expected_counts


@pytest.mark.parametrize("confirmation", ["delete", "", None])
def test_deletion_needs_the_confirmation(client, headers, confirmation):
    response = request_deletion(client, headers, confirmation)

    assert (response.status_code, response.json["fields"]) == (422, ["confirmation"])
    assert "users" in get_populated_tables()


def test_deletion_removes_stored_files(client, headers, file_storage):
    client.get("/export", headers=headers)

    request_deletion(client, headers)

    assert file_storage.list_files() == []


def test_file_that_could_not_be_deleted_is_purged_later(client, headers, file_storage, run_task):
    client.get("/export", headers=headers)
    file_storage.is_unavailable = True
    assert request_deletion(client, headers).status_code == 204
    file_storage.is_unavailable = False

    run_task("retention.purge_exports")

    assert file_storage.list_files() == []


def test_export_in_progress_leaves_no_file(client, user, headers, file_storage):
    user_id = user.id
    file_storage.before_write = lambda: delete_account(user_id)

    response = client.get("/export", headers=headers)

    assert (response.status_code, file_storage.list_files()) == (410, [])


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 410), (30, 401)])
def test_other_device_gets_410_for_30_days(
    client, user, headers, clock, elapsed_days, expected_status
):
    request_deletion(client, create_auth_headers(user))
    clock.advance_time(days=elapsed_days)

    assert client.get("/changes?since=0", headers=headers).status_code == expected_status


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (30, 0)])
def test_token_hashes_are_purged_after_30_days(
    client, headers, clock, run_task, elapsed_days, expected_count
):
    request_deletion(client, headers)
    clock.advance_time(days=elapsed_days)

    run_task("retention.purge_deleted_account_tokens")

    assert count_rows_by_table()["deleted_account_tokens"] == expected_count


def test_running_job_recreates_nothing(client, user, headers, run_task):
    user_id = user.id
    request_deletion(client, headers)

    run_task("tests.create_goal", user_id)

    assert get_populated_tables() == TABLES_WITHOUT_MEMBER_DATA
