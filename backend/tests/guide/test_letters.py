from datetime import UTC, date, datetime

import pytest

from tests import factories
from tests.guide.support import OUTAGE, Member
from understory.domain.enums import Root
from understory.models import WeeklyLetter

LAST_MONDAY = date(2027, 1, 4)
LAST_SUNDAY = date(2027, 1, 10)


@pytest.fixture
def run_scheduler(run_task, run_jobs):
    def schedule_and_run_jobs():
        run_task("subscribers.schedule_letters")
        run_jobs()

    return schedule_and_run_jobs


def complete_tasks(user, completed_on, task_count=1, **values):
    path = factories.create_path(user)
    completed_at = datetime.combine(completed_on, datetime.min.time(), UTC)
    for day_number in range(1, task_count + 1):
        factories.create_day_task(
            user,
            **{"path_id": path.id, "day_number": day_number, "completed_at": completed_at}
            | {"completed_on": completed_on, **values},
        )


def test_free_member_needs_a_subscription(member):
    assert member.request_letter().status_code == 402


def test_request_without_consent_is_refused(app):
    subscriber = Member(app, factories.create_subscriber(ai_consent=False))
    complete_tasks(subscriber.user, LAST_MONDAY)

    assert subscriber.request_letter().status_code == 409
    assert subscriber.list_rows(WeeklyLetter) == []


def test_week_without_activity_gets_no_letter(subscriber):
    complete_tasks(subscriber.user, date(2027, 1, 3))
    factories.create_journal_entry(subscriber.user, local_date=date(2027, 1, 11))
    habit = factories.create_habit(subscriber.user)
    factories.create_habit_log(subscriber.user, habit, LAST_MONDAY, done=False)

    response = subscriber.request_letter()

    assert (response.status_code, response.json["rows"]) == (202, [])


def test_habit_tick_is_activity(subscriber, run_jobs):
    habit = factories.create_habit(subscriber.user)
    factories.create_habit_log(subscriber.user, habit, LAST_SUNDAY)

    subscriber.request_letter()
    run_jobs()

    letter = subscriber.get_only_row(WeeklyLetter)
    assert (letter.status, letter.week_start, letter.root_levels) == ("ready", LAST_MONDAY, None)


def test_prompt_counts_journal_entries_without_their_text(
    subscriber, run_scheduler, language_model
):
    factories.create_journal_entry(subscriber.user, text="MARKER", local_date=LAST_MONDAY)

    run_scheduler()

    assert language_model.last_data.counts.journal_entry_count == 1
    assert "MARKER" not in language_model.last_prompt


def test_prompt_holds_task_outcomes_without_notes(subscriber, run_scheduler, language_model):
    complete_tasks(
        subscriber.user,
        LAST_SUNDAY,
        title="Call",
        variant="twoMinute",
        difficulty="hard",
        note="X7",
    )

    run_scheduler()

    (task,) = language_model.last_data.done_tasks
    assert (task.title, task.variant, task.difficulty) == ("Call", "twoMinute", "hard")
    assert "X7" not in language_model.last_prompt


@pytest.mark.parametrize(("task_count", "expected_level"), [(4, 3), (5, 4)])
def test_five_tasks_raise_the_report_level(subscriber, run_scheduler, task_count, expected_level):
    complete_tasks(subscriber.user, LAST_MONDAY, task_count, root=Root.PURPOSE)

    run_scheduler()

    expected_levels = dict.fromkeys(Root, 3) | {"purpose": expected_level}
    assert subscriber.get_only_row(WeeklyLetter).root_levels == expected_levels


def test_week_gets_one_letter(subscriber, run_scheduler, language_model):
    complete_tasks(subscriber.user, LAST_MONDAY)

    subscriber.request_letter()
    run_scheduler()
    response = subscriber.request_letter()
    run_scheduler()

    assert response.json["rows"][0]["id"] == subscriber.get_only_row(WeeklyLetter).id
    assert len(language_model.requests) == 1


def test_failed_letter_is_retried_by_the_next_run(subscriber, run_scheduler, language_model):
    language_model.script = [*OUTAGE]
    complete_tasks(subscriber.user, LAST_MONDAY)
    run_scheduler()

    run_scheduler()

    assert subscriber.get_only_row(WeeklyLetter).status == "ready"


def test_activity_that_arrives_late_gets_a_letter(subscriber, run_scheduler):
    run_scheduler()
    complete_tasks(subscriber.user, LAST_SUNDAY)

    run_scheduler()

    assert subscriber.get_only_row(WeeklyLetter).week_start == LAST_MONDAY


def test_flagged_letter_has_no_text(subscriber, run_scheduler, language_model):
    language_model.script = [{"safetyFlag": True}]
    complete_tasks(subscriber.user, LAST_MONDAY)

    run_scheduler()

    letter = subscriber.get_only_row(WeeklyLetter)
    assert (letter.status, letter.title, letter.body) == ("flagged", None, None)


@pytest.mark.usefixtures("app")
def test_scheduler_skips_free_and_unconsenting_members(run_task, job_queue):
    complete_tasks(factories.create_user(), LAST_MONDAY)
    complete_tasks(factories.create_subscriber(ai_consent=False), LAST_MONDAY)

    run_task("subscribers.schedule_letters")

    assert job_queue.jobs == []


@pytest.mark.parametrize(
    ("now", "expected_week_starts"),
    [
        (datetime(2027, 2, 8, 13, 59, tzinfo=UTC), []),
        (datetime(2027, 2, 8, 14, 0, tzinfo=UTC), [date(2027, 2, 1)]),
    ],
    ids=["Monday 05:59", "Monday 06:00"],
)
def test_task_at_2330_on_sunday_in_los_angeles_counts_in_that_week(
    app, clock, run_scheduler, now, expected_week_starts
):
    subscriber = Member(app, factories.create_subscriber(timezone="America/Los_Angeles"))
    completed_at = datetime(2027, 2, 8, 7, 30, tzinfo=UTC)
    complete_tasks(subscriber.user, date(2027, 2, 7), completed_at=completed_at)
    clock.now = now

    run_scheduler()

    letters = subscriber.list_rows(WeeklyLetter)
    assert [letter.week_start for letter in letters] == expected_week_starts
