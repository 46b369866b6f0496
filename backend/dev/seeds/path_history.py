"""Assessments, paths and task outcomes."""

from uuid import uuid4

from sqlalchemy import select

from dev.seeds.profiles import MEMBER
from dev.seeds.timeline import Timeline
from understory.domain.enums import TaskDifficulty, TaskVariant
from understory.models import DayTask, Report, db
from understory.services.paths import create_path
from understory.services.queries import list_tasks
from understory.services.reports import REPORT_FEATURE, create_assessment, save_answers
from understory.services.user_transaction import UserTransaction

_MISSED_DAYS = {2, 9, 10, 19, 27}
_VARIANT_BY_DAY = {12: TaskVariant.TWO_MINUTE, 18: TaskVariant.ALTERNATIVE}
_DIFFICULTY_BY_DAY = {
    1: TaskDifficulty.ABOUT_RIGHT,
    5: TaskDifficulty.EASY,
    8: TaskDifficulty.ABOUT_RIGHT,
    16: TaskDifficulty.HARD,
    21: TaskDifficulty.ABOUT_RIGHT,
    22: TaskDifficulty.EASY,
}


def seed_path(timeline: Timeline, assessment_index: int) -> list[DayTask]:
    """Take an assessment, start its path and return the tasks. Two sets of answers alternate."""
    transaction = timeline.transaction
    answers = MEMBER["firstAnswers"] | (MEMBER["changedAnswers"] if assessment_index % 2 else {})
    answer_texts = {
        f"{root}_{number}": text
        for root, texts in answers.items()
        for number, text in enumerate(texts, start=1)
    }
    assessment = create_assessment(transaction, str(uuid4()))
    save_answers(transaction, assessment, answer_texts)
    timeline.complete_job(REPORT_FEATURE, assessment)
    query = select(Report).filter_by(user_id=assessment.user_id, assessment_id=assessment.id)
    path = create_path(transaction, db.session.scalars(query).one())
    path.cue = MEMBER["cue"]
    return list_tasks(path)


def seed_task_outcome(transaction: UserTransaction, task: DayTask) -> None:
    if task.day_number in _MISSED_DAYS:
        return
    task.completed_at = task.updated_at = transaction.now
    task.completed_on = transaction.today
    task.note = MEMBER["taskNotes"].get(str(task.day_number))
    task.variant = _VARIANT_BY_DAY.get(task.day_number, TaskVariant.FULL)
    task.difficulty = _DIFFICULTY_BY_DAY.get(task.day_number)
    transaction.save_row(task)
