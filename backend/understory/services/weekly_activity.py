"""What a member did in one Monday-to-Sunday week, by the local dates that devices recorded."""

from datetime import date, timedelta

from sqlalchemy import select

from understory.domain.prompt_data import ActivityCounts, DoneTaskData
from understory.models import DayTask, HabitLog, JournalEntry, db


def count_activity(user_id: str, week_start: date) -> ActivityCounts:
    week = _get_week_bounds(week_start)
    task_query = select(DayTask.completed_on).where(
        DayTask.user_id == user_id, DayTask.completed_on.between(*week)
    )
    tick_query = select(HabitLog.date).where(
        HabitLog.user_id == user_id, HabitLog.date.between(*week), HabitLog.done
    )
    entry_query = select(JournalEntry.local_date).where(
        JournalEntry.user_id == user_id,
        JournalEntry.local_date.between(*week),
        JournalEntry.conflict_source_id.is_(None),
    )
    task_dates = db.session.scalars(task_query).all()
    tick_dates = db.session.scalars(tick_query).all()
    entry_dates = db.session.scalars(entry_query).all()
    return ActivityCounts(
        task_count=len(task_dates),
        habit_tick_count=len(tick_dates),
        journal_entry_count=len(entry_dates),
        active_day_count=len({*task_dates, *tick_dates, *entry_dates}),
    )


def list_done_tasks(user_id: str, week_start: date) -> list[DoneTaskData]:
    query = (
        select(DayTask)
        .filter_by(user_id=user_id)
        .where(DayTask.completed_on.between(*_get_week_bounds(week_start)))
        .order_by(DayTask.completed_at)
    )
    return [
        DoneTaskData(
            weekday=f"{task.completed_on:%A}",
            title=task.title,
            root=task.root,
            variant=task.variant,
            difficulty=task.difficulty,
        )
        for task in db.session.scalars(query)
    ]


def _get_week_bounds(week_start: date) -> tuple[date, date]:
    return week_start, week_start + timedelta(days=6)
