"""An account with a row in every table that belongs to a user."""

from tests import factories
from understory.domain import enums
from understory.models import (
    Answer,
    AppliedSyncItem,
    ContentReport,
    ExportFile,
    ModelJob,
    ReportCorrection,
    SavedStep,
    WeeklyLetter,
    db,
)
from understory.runtime import get_current_time
from understory.services.user_transaction import lock_user

MARKER = "MEMBER-TEXT-MARKER"


def create_full_account():
    """Return a subscriber whose every member-written or guide-written text is MARKER."""
    user = factories.create_subscriber(display_name=MARKER, push_token=MARKER)
    factories.create_auth_headers(user)
    _create_assessment_rows(user)
    _create_daily_rows(user)
    _create_unsynced_rows(user)
    return user


def _create_assessment_rows(user):
    quote = {"question_id": "purpose_1", "text": MARKER}
    report = factories.create_report(
        user,
        **dict.fromkeys(["working", "avoiding", "key_gap"], MARKER),
        **dict.fromkeys(["working_quote", "avoiding_quote", "key_gap_quote"], quote),
        root_notes=dict.fromkeys(enums.Root, MARKER),
    )
    factories.create_row(
        user, Answer, assessment_id=report.assessment_id, root=enums.Root.PURPOSE, **quote
    )
    factories.create_row(
        user, ReportCorrection, report_id=report.id, section="working", text=MARKER
    )
    path = factories.create_path(user, report_id=report.id, cue=MARKER)
    factories.create_day_task(user, path_id=path.id, note=MARKER)


def _create_daily_rows(user):
    today = get_current_time().date()
    factories.create_habit_log(user, factories.create_habit(user, name=MARKER), today)
    factories.create_journal_entry(user, text=MARKER, reflection=MARKER)
    message = factories.create_chat_message(user, text=MARKER, next_step=MARKER)
    factories.create_row(user, SavedStep, id=message.id, text=MARKER, status="saved")
    factories.create_row(
        user, WeeklyLetter, week_start=today, status="ready", title=MARKER, body=MARKER
    )
    factories.create_goal_step(user, factories.create_goal(user, title=MARKER), text=MARKER)


def _create_unsynced_rows(user):
    deleted_entry = factories.create_journal_entry(user)
    row_id = factories.generate_id()
    with lock_user(user.id) as transaction:
        transaction.delete_row(deleted_entry)
        now = transaction.now
        rows = [
            AppliedSyncItem(item_id=row_id),
            ContentReport(
                id=row_id, entity="goal", entity_id=row_id, reason="other", created_at=now
            ),
            ExportFile(key=row_id, expires_at=now),
            ModelJob(
                kind="chat", request_id=row_id, target_id=row_id, status="ready", requested_at=now
            ),
        ]
        for row in rows:
            row.user_id = user.id
            db.session.add(row)
