"""The size and shape of each seeded history."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal

ProfileName = Literal["new", "free_day_4", "subscriber_week_4", "one_month", "three_years"]

# What the fictional member of every profile wrote.
MEMBER: dict[str, Any] = json.loads(Path(__file__).with_name("member.json").read_text("utf-8"))


@dataclass(frozen=True)
class Profile:
    """An age is a number of days before today."""

    assessment_ages: tuple[int, ...] = ()
    is_subscriber: bool = False
    # Habits and journal entries span this many days, up to yesterday.
    activity_day_count: int = 0
    habit_count: int = 0
    max_habit_log_count: int = 15_000
    entry_count: int = 0
    # Messages that precede the scripted conversation of a subscriber.
    old_message_count: int = 0
    letter_count: int = 0


PROFILES: dict[ProfileName, Profile] = {
    "new": Profile(),
    "free_day_4": Profile(assessment_ages=(3,), activity_day_count=3, habit_count=1),
    "subscriber_week_4": Profile(
        assessment_ages=(57, 23),
        is_subscriber=True,
        activity_day_count=23,
        habit_count=3,
        entry_count=8,
        letter_count=3,
    ),
    "one_month": Profile(
        assessment_ages=(28,),
        is_subscriber=True,
        activity_day_count=28,
        habit_count=20,
        max_habit_log_count=400,
        entry_count=28,
        old_message_count=76,
        letter_count=3,
    ),
    "three_years": Profile(
        assessment_ages=tuple(range(1095, 0, -97)),
        is_subscriber=True,
        activity_day_count=1095,
        habit_count=20,
        entry_count=1000,
        old_message_count=2992,
        letter_count=155,
    ),
}
