"""What a seeded subscriber asked of the guide."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seeds.profiles import MEMBER
from dev.seeds.timeline import Timeline
from understory.domain.enums import ChatRole
from understory.domain.instants import convert_to_epoch_milliseconds
from understory.models import Goal, JournalEntry, db
from understory.services.chat import CHAT_FEATURE, append_message
from understory.services.goal_steps import GOAL_STEPS_FEATURE, list_steps
from understory.services.letters import LETTER_FEATURE, prepare_letter
from understory.services.reflections import REFLECTION_FEATURE


def seed_letter(timeline: Timeline) -> None:
    if letter := prepare_letter(timeline.transaction):
        timeline.complete_job(LETTER_FEATURE, letter)


def seed_exchange(timeline: Timeline, text: str) -> None:
    message = append_message(timeline.transaction, str(uuid4()), ChatRole.USER, text)
    timeline.complete_job(CHAT_FEATURE, message)


def seed_reflections(timeline: Timeline) -> None:
    """Reflect on the latest, third latest and fifth latest entries."""
    query = select(JournalEntry).filter_by(user_id=timeline.transaction.user.id)
    entries = db.session.scalars(query.order_by(JournalEntry.local_date.desc()).limit(5)).all()
    for entry in entries[::2]:
        timeline.complete_job(REFLECTION_FEATURE, entry)


def seed_goal(timeline: Timeline) -> None:
    transaction = timeline.transaction
    goal = Goal(
        id=str(uuid4()),
        title=MEMBER["goal"]["title"],
        target_date=timeline.today + timedelta(days=60),
        created_at=transaction.now,
        updated_at=transaction.now,
    )
    transaction.save_row(goal)
    timeline.complete_job(GOAL_STEPS_FEATURE, goal)
    for step in list_steps(goal)[: MEMBER["goal"]["doneStepCount"]]:
        step.done = True
        step.field_timestamps = {"done": convert_to_epoch_milliseconds(transaction.now)}
        transaction.save_row(step)
