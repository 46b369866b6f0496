"""Generation of a goal's steps. Steps that the member wrote, edited or ticked are kept."""

from uuid import uuid4

from sqlalchemy import select

from understory.domain.enums import JobStatus
from understory.domain.model_outputs import GoalStepsOutput
from understory.domain.prompt_data import GoalPromptData
from understory.models import Goal, GoalStep, ModelJob, db
from understory.schemas.rows import Row
from understory.services.model_jobs.feature import ModelFeature
from understory.services.model_jobs.submission import is_repeated_request, submit_job
from understory.services.queries import find_latest_report, get_row
from understory.services.subscriptions import require_subscription
from understory.services.user_transaction import UserTransaction, lock_user

MAX_PROMPT_STEP_COUNT = 20


def request_goal_steps(user_id: str, request_id: str, goal_id: str) -> list[Row]:
    with lock_user(user_id) as transaction:
        goal = get_row(Goal, user_id, goal_id)
        if not is_repeated_request(transaction, GOAL_STEPS_FEATURE, request_id):
            submit_job(transaction, GOAL_STEPS_FEATURE, request_id, goal)
        return transaction.serialize_rows(goal, *list_steps(goal))


def list_steps(goal: Goal) -> list[GoalStep]:
    query = select(GoalStep).filter_by(user_id=goal.user_id, goal_id=goal.id)
    return list(db.session.scalars(query.order_by(GoalStep.order)))


def _list_kept_texts(goal: Goal) -> list[str]:
    return [step.text for step in list_steps(goal) if step.is_edited][:MAX_PROMPT_STEP_COUNT]


class GoalStepsFeature(ModelFeature[Goal, GoalPromptData, GoalStepsOutput]):
    kind = "goal_steps"
    target_type = Goal
    output_type = GoalStepsOutput
    rate_limit = "20 per hour;60 per day"

    def get_input_texts(self, target: Goal) -> list[str]:
        return [target.title, *_list_kept_texts(target)]

    def admit_job(self, transaction: UserTransaction, job: ModelJob) -> None:
        require_subscription(transaction)

    def build_data(self, transaction: UserTransaction, target: Goal) -> GoalPromptData:
        report = find_latest_report(transaction.user.id)
        return GoalPromptData(
            today=transaction.today,
            focus_root=report.focus_root if report else None,
            title=target.title,
            target_date=target.target_date,
            kept_steps=_list_kept_texts(target),
        )

    def store_output(
        self,
        transaction: UserTransaction,
        target: Goal,
        data: GoalPromptData,
        output: GoalStepsOutput,
    ) -> None:
        for step in list_steps(target):
            if not step.is_edited:
                transaction.delete_row(step)
        kept_steps = list_steps(target)
        kept_texts = {step.text.casefold() for step in kept_steps}
        new_texts = [text for text in output.steps if text.casefold() not in kept_texts]
        first_order = kept_steps[-1].order + 1 if kept_steps else 0
        for order, text in enumerate(new_texts, start=first_order):
            step = GoalStep(
                id=str(uuid4()),
                goal_id=target.id,
                order=order,
                text=text,
                updated_at=transaction.now,
            )
            transaction.save_row(step)

    def set_status(self, transaction: UserTransaction, target: Goal, status: JobStatus) -> None:
        target.steps_status = status
        transaction.save_row(target)


GOAL_STEPS_FEATURE = GoalStepsFeature()
