from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from dev.seeds.accounts import TEST_ACCOUNTS, seed_account, seed_test_accounts
from tests.guide.support import Member
from understory import models
from understory.domain.instants import get_local_date
from understory.domain.path_days import get_day_number


def seed_member(app, profile_name, timezone="UTC"):
    return Member(app, seed_account("member@example.com", profile_name, timezone))


@pytest.mark.usefixtures("app")
def test_test_accounts_are_seeded_once():
    seed_test_accounts()
    seed_test_accounts()

    assert sorted(models.db.session.scalars(select(models.User.email))) == sorted(TEST_ACCOUNTS)


@pytest.mark.parametrize("timezone", ["Pacific/Auckland", "America/Los_Angeles"])
def test_free_member_is_on_day_4(app, clock, timezone):
    path = seed_member(app, "free_day_4", timezone).get_only_row(models.Path)

    assert get_day_number(path.start_date, get_local_date(clock.now, timezone)) == 4


def test_subscriber_has_a_completed_and_an_active_path(app):
    paths = seed_member(app, "subscriber_week_4").pull_fields("path")

    assert [(path["focusRoot"], path["status"]) for path in paths] == [
        ("financial_clarity", "completed"),
        ("connection", "active"),
    ]


@pytest.mark.parametrize("day", range(11, 18))
def test_subscriber_has_three_letters_on_any_weekday(app, clock, day):
    clock.now = datetime(2027, 1, day, 1, tzinfo=UTC)

    assert len(seed_member(app, "subscriber_week_4").list_rows(models.WeeklyLetter)) == 3


def test_three_year_profile_has_the_benchmark_size(app):
    member = seed_member(app, "three_years")

    counted_models = [models.JournalEntry, models.HabitLog, models.ChatMessage, models.Path]
    assert [len(member.list_rows(model)) for model in counted_models] == [1000, 15000, 3000, 12]
