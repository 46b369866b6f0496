"""Creation of an account with a history that ends at the development clock's current time."""

from calendar import MONDAY
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from tzlocal import get_localzone_name

from dev.seeds import bulk_rows, guide_history, path_history
from dev.seeds.profiles import MEMBER, PROFILES, Profile, ProfileName
from dev.seeds.timeline import Timeline
from understory.models import DayTask, User, db
from understory.runtime import get_current_time
from understory.services.subscriptions import extend_subscription
from understory.services.user_transaction import lock_user

TEST_ACCOUNTS: dict[str, ProfileName] = {
    "new@example.com": "new",
    "free@example.com": "free_day_4",
    "subscriber@example.com": "subscriber_week_4",
}
_REMAINING_SUBSCRIPTION = timedelta(days=30)


def seed_test_accounts() -> None:
    """Create each of TEST_ACCOUNTS that does not exist, in this computer's time zone."""
    for email, profile_name in TEST_ACCOUNTS.items():
        if db.session.scalar(select(User.id).filter_by(email=email)) is None:
            seed_account(email, profile_name, get_localzone_name())


def seed_account(email: str, profile_name: ProfileName, timezone: str) -> User:
    profile = PROFILES[profile_name]
    user = User(id=str(uuid4()), email=email, timezone=timezone, created_at=get_current_time())
    db.session.add(user)
    db.session.flush()
    if profile.assessment_ages:
        with lock_user(user.id) as transaction:
            _seed_history(Timeline(transaction), profile)
    db.session.commit()
    return user


def _seed_history(timeline: Timeline, profile: Profile) -> None:
    transaction = timeline.transaction
    timeline.set_time(profile.assessment_ages[0], hour=7)
    transaction.user.created_at = transaction.now
    transaction.user.ai_consent = True
    transaction.save_row(transaction.user)
    if profile.is_subscriber:
        extend_subscription(transaction, timeline.now + _REMAINING_SUBSCRIPTION)
    bulk_rows.seed_habits(timeline, profile)
    bulk_rows.seed_journal_entries(timeline, profile)
    bulk_rows.seed_old_messages(timeline, profile)
    _seed_days(timeline, profile)
    if profile.is_subscriber:
        guide_history.seed_reflections(timeline)
        timeline.set_time(age=8, hour=18)
        guide_history.seed_goal(timeline)


def _seed_days(timeline: Timeline, profile: Profile) -> None:
    """Replay the days in order, so that each AI text cites only what preceded it."""
    transaction = timeline.transaction
    remaining_tasks: list[DayTask] = []
    for age in range(profile.assessment_ages[0], -1, -1):
        timeline.set_time(age, hour=6)
        if transaction.today.weekday() == MONDAY and age < 7 * profile.letter_count:
            guide_history.seed_letter(timeline)
        timeline.set_time(age, hour=9)
        if age in profile.assessment_ages:
            remaining_tasks = path_history.seed_path(timeline, profile.assessment_ages.index(age))
        if remaining_tasks and age > 0:
            path_history.seed_task_outcome(transaction, remaining_tasks.pop(0))
        timeline.set_time(age, hour=19)
        if profile.is_subscriber and (text := MEMBER["chatMessagesByAge"].get(str(age))):
            guide_history.seed_exchange(timeline, text)
