"""Factories that commit rows. Keyword arguments override column values."""

from datetime import timedelta
from uuid import uuid4

from understory.domain.enums import (
    AssessmentStatus,
    ChatRole,
    Root,
    SubscriptionStatus,
)
from understory.models import (
    Assessment,
    ChatMessage,
    DayTask,
    Goal,
    GoalStep,
    Habit,
    HabitLog,
    JournalEntry,
    Path,
    Report,
    SubscriptionPeriod,
    User,
    db,
)
from understory.runtime import get_current_time
from understory.services.sessions import create_session
from understory.services.user_transaction import lock_user


def generate_id():
    return str(uuid4())


def create_user(**values):
    defaults = {
        "id": generate_id(),
        "email": f"{uuid4().hex}@example.com",
        "timezone": "UTC",
        "ai_consent": True,
        "created_at": get_current_time(),
    }
    user = User(**defaults | values)
    db.session.add(user)
    db.session.commit()
    return user


def create_subscriber(**values):
    """Return a user whose subscription began 30 days ago and ends in 30 days."""
    now = get_current_time()
    user = create_user(
        subscription_expires_at=now + timedelta(days=30),
        published_subscription_status=SubscriptionStatus.ACTIVE,
        **values,
    )
    db.session.add(
        SubscriptionPeriod(
            user_id=user.id,
            starts_at=now - timedelta(days=30),
            expires_at=user.subscription_expires_at,
        )
    )
    db.session.commit()
    return user


def create_auth_headers(user):
    token = create_session(user.id)
    db.session.commit()
    return {"Authorization": f"Bearer {token}"}


def create_row(user, model, **values):
    """Commit a synced row, with a generated id and current timestamps by default."""
    timestamps = {
        name: get_current_time() for name in ("created_at", "updated_at") if hasattr(model, name)
    }
    row = model(**{"id": generate_id()} | timestamps | values)
    with lock_user(user.id) as transaction:
        transaction.save_row(row)
    return row


def create_report(user, **values):
    now = get_current_time()
    assessment = create_row(
        user, Assessment, status=AssessmentStatus.REPORTED, started_at=now, completed_at=now
    )
    defaults = {
        "assessment_id": assessment.id,
        "working": "You keep your walks.",
        "avoiding": "You put off the bank.",
        "key_gap": "You plan and do not start.",
        "root_notes": dict.fromkeys(Root, "A note."),
        "root_levels": dict.fromkeys(Root, 3),
        "focus_root": Root.PURPOSE,
        "local_date": now.date(),
    }
    return create_row(user, Report, **defaults | values)


def create_path(user, **values):
    """Commit a path without tasks, and a report unless report_id is given."""
    defaults = {
        "report_id": values.get("report_id") or create_report(user).id,
        "focus_root": Root.PURPOSE,
        "start_date": get_current_time().date(),
    }
    return create_row(user, Path, **defaults | values)


def create_day_task(user, **values):
    defaults = {
        "path_id": values.get("path_id") or create_path(user).id,
        "day_number": 1,
        "root": Root.PURPOSE,
        "title": "Task title",
        "body": "Task body",
        "done_when": "Task done when",
        "minutes": 5,
        "cue": "Task cue",
        "two_minute_version": "Task two-minute version",
        "alternative": "Task alternative",
    }
    return create_row(user, DayTask, **defaults | values)


def create_habit(user, **values):
    return create_row(user, Habit, **{"name": "Walk", "weekdays": [1, 3, 5]} | values)


def create_habit_log(user, habit, date, *, done=True):
    return create_row(
        user, HabitLog, id=f"{habit.id}:{date}", habit_id=habit.id, date=date, done=done
    )


def create_journal_entry(user, **values):
    defaults = {"text": "Plan", "local_date": get_current_time().date()}
    return create_row(user, JournalEntry, **defaults | values)


def create_chat_message(user, **values):
    return create_row(user, ChatMessage, **{"role": ChatRole.GUIDE, "text": "Hello."} | values)


def create_goal(user, **values):
    return create_row(user, Goal, **{"title": "Run a 5k"} | values)


def create_goal_step(user, goal, **values):
    return create_row(user, GoalStep, **{"goal_id": goal.id, "order": 0, "text": "Walk"} | values)
