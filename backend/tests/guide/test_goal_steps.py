from datetime import date

import pytest

from tests.factories import create_goal, create_goal_step, create_user, generate_id
from tests.guide.support import CRISIS_TEXT
from understory.models import GoalStep

STEPS = ["Walk", "Jog", "Run"]


def list_step_texts(member):
    return [step.text for step in member.list_rows(GoalStep, "order")]


def test_steps_are_stored_in_order(subscriber, run_jobs, language_model):
    language_model.script = [{"steps": STEPS}]
    goal = create_goal(subscriber.user)

    subscriber.request_steps(goal)
    run_jobs()

    assert (goal.steps_status, list_step_texts(subscriber)) == ("ready", STEPS)


def test_prompt_holds_the_goal_and_its_kept_steps(subscriber, run_jobs, language_model):
    goal = create_goal(subscriber.user, title="Run a 5k", target_date=date(2027, 3, 1))
    create_goal_step(subscriber.user, goal, text="Mine", field_timestamps={"text": 1})
    create_goal_step(subscriber.user, goal, text="Generated", order=1)

    subscriber.request_steps(goal)
    run_jobs()

    data = language_model.last_data
    assert (data.title, data.target_date) == ("Run a 5k", date(2027, 3, 1))
    assert data.kept_steps == ["Mine"]


@pytest.mark.parametrize("steps", [["a", "b"], ["a"] * 8, ["a", "b", "c" * 201]])
def test_invalid_steps_fail_the_job(subscriber, run_jobs, language_model, steps):
    language_model.script = [{"steps": steps}] * 3
    goal = create_goal(subscriber.user)

    subscriber.request_steps(goal)
    run_jobs()

    assert (goal.steps_status, list_step_texts(subscriber)) == ("failed", [])


@pytest.mark.parametrize("edited_field", ["text", "done"])
def test_only_untouched_steps_are_replaced(subscriber, run_jobs, language_model, edited_field):
    language_model.script = [{"steps": STEPS}]
    goal = create_goal(subscriber.user)
    create_goal_step(subscriber.user, goal, text="Untouched", order=0)
    create_goal_step(
        subscriber.user, goal, text="walk", order=1, field_timestamps={edited_field: 1}
    )

    subscriber.request_steps(goal)
    run_jobs()

    assert list_step_texts(subscriber) == ["walk", "Jog", "Run"]


def test_repeated_request_id_starts_no_job(subscriber, run_jobs, job_queue):
    goal, request_id = create_goal(subscriber.user), generate_id()
    subscriber.request_steps(goal, request_id)
    run_jobs()

    subscriber.request_steps(goal, request_id)

    assert (goal.steps_status, job_queue.jobs) == ("ready", [])


def test_free_member_needs_a_subscription(member):
    assert member.request_steps(create_goal(member.user)).status_code == 402


def test_crisis_title_is_flagged_before_the_subscription_check(member):
    response = member.request_steps(create_goal(member.user, title=CRISIS_TEXT))

    assert response.json["rows"][0]["fields"]["stepsStatus"] == "flagged"


def test_goal_of_another_member_is_not_found(subscriber):
    assert subscriber.request_steps(create_goal(create_user())).status_code == 404
