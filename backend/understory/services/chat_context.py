"""What the guide knows in a chat. Its size and its query count do not grow with the history.

Corrections, goals, steps and cues arrive through /sync unscreened, so they are screened here.
"""

from collections.abc import Iterable
from itertools import accumulate
from typing import TypeVar

from sqlalchemy import func, select

from understory.domain import prompt_data
from understory.domain.entitlement import is_task_locked
from understory.domain.enums import ChatRole, JobStatus
from understory.domain.path_days import PATH_DAY_COUNT, get_day_number, is_path_finished
from understory.domain.safety import detect_crisis
from understory.models import (
    ChatMessage,
    DayTask,
    Goal,
    GoalStep,
    Report,
    ReportCorrection,
    SavedStep,
    db,
)
from understory.services.queries import find_active_path, find_latest_report, list_tasks
from understory.services.user_transaction import UserTransaction

MAX_ITEM_COUNT = 5
MAX_TASK_COUNT = 7
MAX_TURN_COUNT = 12
MAX_TOTAL_TURN_LENGTH = 6000

Item = TypeVar("Item", bound=prompt_data.PromptData)


def build_chat_context(
    transaction: UserTransaction, message: ChatMessage
) -> prompt_data.ChatPromptData:
    user_id = transaction.user.id
    report = find_latest_report(user_id)
    return prompt_data.ChatPromptData(
        today=transaction.today,
        report=_describe_report(report) if report else None,
        corrections=_list_corrections(report) if report else [],
        path=_describe_path(transaction),
        goals=_list_goals(user_id),
        saved_steps=_list_saved_steps(user_id),
        recent_turns=_list_recent_turns(user_id),
        message=message.text,
    )


def _remove_flagged(items: Iterable[Item]) -> list[Item]:
    return [item for item in items if not any(map(detect_crisis, prompt_data.iterate_texts(item)))]


def _describe_report(report: Report) -> prompt_data.ReportData:
    return prompt_data.ReportData(
        working=report.working,
        working_quote=_get_quote_text(report.working_quote),
        avoiding=report.avoiding,
        avoiding_quote=_get_quote_text(report.avoiding_quote),
        key_gap=report.key_gap,
        key_gap_quote=_get_quote_text(report.key_gap_quote),
        root_notes=report.root_notes,
        focus_root=report.focus_root,
    )


def _get_quote_text(quote: dict[str, str] | None) -> str | None:
    return quote["text"] if quote else None


def _list_corrections(report: Report) -> list[prompt_data.CorrectionData]:
    query = (
        select(ReportCorrection)
        .filter_by(user_id=report.user_id, report_id=report.id)
        .order_by(ReportCorrection.version.desc())
        .limit(MAX_ITEM_COUNT)
    )
    return _remove_flagged(
        prompt_data.CorrectionData(section=correction.section, text=correction.text)
        for correction in db.session.scalars(query)
    )


def _describe_path(transaction: UserTransaction) -> prompt_data.PathData | None:
    path = find_active_path(transaction.user.id)
    if path is None:
        return None
    day_number = get_day_number(path.start_date, transaction.today)
    tasks = list_tasks(path)
    visible_tasks = [
        task
        for task in tasks
        if task.day_number <= day_number
        and not is_task_locked(
            task.day_number,
            is_completed=task.completed_at is not None,
            is_subscriber=transaction.is_subscriber,
        )
    ]
    return prompt_data.PathData(
        focus_root=path.focus_root,
        day_number=min(day_number, PATH_DAY_COUNT),
        is_finished=is_path_finished(path.start_date, transaction.today),
        done_count=sum(task.completed_at is not None for task in tasks),
        cue=path.cue if path.cue and not detect_crisis(path.cue) else None,
        recent_tasks=[_describe_task(task, day_number) for task in visible_tasks[-MAX_TASK_COUNT:]],
    )


def _describe_task(task: DayTask, current_day_number: int) -> prompt_data.TaskData:
    return prompt_data.TaskData(
        day_number=task.day_number,
        title=task.title,
        status=_get_task_status(task, current_day_number),
        variant=task.variant if task.completed_at else None,
        difficulty=task.difficulty,
    )


def _get_task_status(task: DayTask, current_day_number: int) -> str:
    if task.completed_at:
        return "done"
    if task.skipped_on:
        return "skipped"
    return "open" if task.day_number == current_day_number else "missed"


def _list_goals(user_id: str) -> list[prompt_data.GoalData]:
    query = (
        select(Goal)
        .where(Goal.user_id == user_id, Goal.steps_status.is_distinct_from(JobStatus.FLAGGED))
        .order_by(Goal.version.desc())
        .limit(MAX_ITEM_COUNT)
    )
    return _remove_flagged(map(_describe_goal, db.session.scalars(query).all()))


def _describe_goal(goal: Goal) -> prompt_data.GoalData:
    is_goal_step = (GoalStep.user_id == goal.user_id) & (GoalStep.goal_id == goal.id)
    step_count, done_step_count = db.session.execute(
        select(func.count(), func.count().filter(GoalStep.done)).where(is_goal_step)
    ).one()
    next_step = db.session.scalar(
        select(GoalStep.text).where(is_goal_step, ~GoalStep.done).order_by(GoalStep.order).limit(1)
    )
    return prompt_data.GoalData(
        title=goal.title,
        target_date=goal.target_date,
        step_count=step_count,
        done_step_count=done_step_count,
        next_step=next_step,
    )


def _list_saved_steps(user_id: str) -> list[prompt_data.SavedStepData]:
    query = select(SavedStep).filter_by(user_id=user_id).order_by(SavedStep.version.desc())
    return _remove_flagged(
        prompt_data.SavedStepData(text=step.text, status=step.status)
        for step in db.session.scalars(query.limit(MAX_ITEM_COUNT))
    )


def _list_recent_turns(user_id: str) -> list[prompt_data.TurnData]:
    """Return the latest answered exchanges that fit the budget, oldest first."""
    query = (
        select(ChatMessage)
        .where(ChatMessage.user_id == user_id, ~ChatMessage.safety_flag)
        .where((ChatMessage.role == ChatRole.GUIDE) | (ChatMessage.reply_status == JobStatus.READY))
        .order_by(ChatMessage.created_at.desc())
        .limit(MAX_TURN_COUNT)
    )
    messages = db.session.scalars(query).all()
    total_lengths = accumulate(len(message.text) for message in messages)
    turns = [
        prompt_data.TurnData(role=message.role, text=message.text, next_step=message.next_step)
        for message, total_length in zip(messages, total_lengths, strict=True)
        if total_length <= MAX_TOTAL_TURN_LENGTH
    ]
    return turns[::-1]
