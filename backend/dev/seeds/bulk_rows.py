"""The numerous rows of a history, inserted in bulk."""

from datetime import timedelta
from itertools import cycle, islice
from uuid import uuid4

from dev.seeds.profiles import MEMBER, Profile
from dev.seeds.timeline import Timeline
from understory.domain.enums import ChatRole, JobStatus
from understory.models import ChatMessage, Habit, HabitLog, JournalEntry

_MISSED_TICK_INTERVAL = 6
_OLD_CHAT_MIN_AGE = 24


def seed_habits(timeline: Timeline, profile: Profile) -> None:
    created_at = timeline.get_instant(profile.activity_day_count, hour=7)
    habits = [
        {
            "id": str(uuid4()),
            "name": template["name"],
            "weekdays": template["weekdays"],
            "reminder_time": template.get("reminderTime"),
            "created_at": created_at + timedelta(seconds=index),
            "updated_at": created_at,
        }
        for index, template in enumerate(MEMBER["habits"][: profile.habit_count])
    ]
    logs = (
        {
            "id": f"{habit['id']}:{log_date}",
            "habit_id": habit["id"],
            "date": log_date,
            "done": True,
            "updated_at": timeline.get_instant(age, hour=20),
        }
        for age in range(1, profile.activity_day_count + 1)
        for log_date in [timeline.today - timedelta(days=age)]
        for index, habit in enumerate(habits)
        if log_date.isoweekday() % 7 in habit["weekdays"] and (age + index) % _MISSED_TICK_INTERVAL
    )
    timeline.insert_rows(Habit, habits)
    timeline.insert_rows(HabitLog, list(islice(logs, profile.max_habit_log_count)))


def seed_journal_entries(timeline: Timeline, profile: Profile) -> None:
    ages = _distribute_ages(profile.entry_count, profile.activity_day_count, min_age=1)
    entries = [
        {
            "id": str(uuid4()),
            "text": text,
            "local_date": timeline.today - timedelta(days=age),
            "created_at": timeline.get_instant(age, hour=21),
            "updated_at": timeline.get_instant(age, hour=21),
        }
        for age, text in zip(ages, cycle(MEMBER["journalEntries"]))
    ]
    timeline.insert_rows(JournalEntry, entries)


def seed_old_messages(timeline: Timeline, profile: Profile) -> None:
    exchange_count = profile.old_message_count // 2
    ages = _distribute_ages(exchange_count, profile.activity_day_count, _OLD_CHAT_MIN_AGE)
    messages = []
    for index, (age, exchange) in enumerate(zip(ages, cycle(MEMBER["oldExchanges"]))):
        sent_at = timeline.get_instant(age, hour=12) + timedelta(seconds=10 * index)
        message = {
            "id": str(uuid4()),
            "role": ChatRole.USER,
            "text": exchange["message"],
            "created_at": sent_at,
            "reply_status": JobStatus.READY,
            "reply_to_id": None,
        }
        reply = {
            "id": str(uuid4()),
            "role": ChatRole.GUIDE,
            "text": exchange["reply"],
            "created_at": sent_at + timedelta(seconds=5),
            "reply_status": None,
            "reply_to_id": message["id"],
        }
        messages += [message, reply]
    timeline.insert_rows(ChatMessage, messages)


def _distribute_ages(count: int, max_age: int, min_age: int) -> list[int]:
    """Return count evenly spaced ages from max_age down to min_age."""
    return [max_age - index * (max_age - min_age) // max(count - 1, 1) for index in range(count)]
