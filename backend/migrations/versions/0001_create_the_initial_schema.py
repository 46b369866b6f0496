"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0001"
down_revision = None

ENCRYPTED = sa.LargeBinary()
ENUM = sa.String(32)
INSTANT = sa.DateTime(timezone=True)


def _build_key(name: str, column_type: object) -> sa.Column:
    return sa.Column(name, column_type, primary_key=True)


def _require(name: str, column_type: object) -> sa.Column:
    return sa.Column(name, column_type, nullable=False)


def _reference_parent(name: str, parent: str) -> sa.ForeignKeyConstraint:
    parent_key = [f"{parent}.user_id", f"{parent}.id"]
    return sa.ForeignKeyConstraint(
        ["user_id", name], parent_key, deferrable=True, initially="DEFERRED"
    )


def _create_owned_table(name: str, *items: sa.schema.SchemaItem) -> None:
    owner = sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE")
    op.create_table(name, _build_key("user_id", sa.Uuid), *items, owner)


def _create_versioned_table(name: str, *items: sa.schema.SchemaItem) -> None:
    columns = [_build_key("id", sa.Text), _require("version", sa.BigInteger)]
    _create_owned_table(name, *columns, *items, sa.Index(None, "user_id", "version"))


def _create_writable_table(name: str, *items: sa.schema.SchemaItem) -> None:
    columns = [_require("updated_at", INSTANT), _require("field_timestamps", JSONB)]
    _create_versioned_table(name, *columns, *items)


def upgrade() -> None:
    op.create_table(
        "deleted_account_tokens", _build_key("token_hash", sa.Text), _require("expires_at", INSTANT)
    )
    op.create_table(
        "sign_in_codes",
        _build_key("email_hash", sa.Text),
        _require("code_hash", sa.Text),
        _require("expires_at", INSTANT),
        _require("failed_attempt_count", sa.Integer),
    )
    op.create_table("sync_epoch", _build_key("value", sa.Uuid))
    op.create_table(
        "users",
        _build_key("id", sa.Uuid),
        _require("email", sa.Text),
        sa.Column("display_name", ENCRYPTED),
        _require("created_at", INSTANT),
        _require("timezone", sa.Text),
        sa.Column("push_token", ENCRYPTED),
        _require("ai_consent", sa.Boolean),
        sa.Column("subscription_expires_at", INSTANT),
        _require("published_subscription_status", ENUM),
        sa.Column("chat_quota_date", sa.Date),
        _require("chat_message_count", sa.Integer),
        _require("version", sa.BigInteger),
        _require("sync_version", sa.BigInteger),
        _require("table_versions", JSONB),
        sa.UniqueConstraint("email"),
    )
    _create_owned_table("applied_sync_items", _build_key("item_id", sa.Text))
    _create_versioned_table(
        "assessments",
        _require("status", ENUM),
        _require("safety_flag", sa.Boolean),
        _require("flagged_question_ids", ARRAY(sa.Text)),
        _require("started_at", INSTANT),
        sa.Column("completed_at", INSTANT),
    )
    op.create_table(
        "auth_sessions",
        _build_key("token_hash", sa.Text),
        _require("user_id", sa.Uuid),
        _require("created_at", INSTANT),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.Index(None, "user_id"),
    )
    _create_versioned_table(
        "chat_messages",
        _require("role", ENUM),
        _require("text", ENCRYPTED),
        _require("created_at", INSTANT),
        _require("safety_flag", sa.Boolean),
        sa.Column("reply_status", ENUM),
        sa.Column("reply_to_id", sa.Text),
        sa.Column("next_step", ENCRYPTED),
        sa.UniqueConstraint("user_id", "reply_to_id"),
        sa.Index(None, "user_id", "created_at"),
    )
    _create_owned_table(
        "content_reports",
        _build_key("id", sa.Text),
        _require("entity", ENUM),
        _require("entity_id", sa.Text),
        _require("reason", ENUM),
        _require("created_at", INSTANT),
    )
    op.create_table(
        "export_files",
        _build_key("key", sa.Text),
        sa.Column("user_id", sa.Uuid),
        _require("expires_at", INSTANT),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.Index(None, "user_id"),
    )
    _create_writable_table(
        "goals",
        _require("title", ENCRYPTED),
        sa.Column("target_date", sa.Date),
        sa.Column("steps_status", ENUM),
        _require("created_at", INSTANT),
    )
    _create_writable_table(
        "habits",
        _require("name", ENCRYPTED),
        _require("weekdays", ARRAY(sa.SmallInteger)),
        sa.Column("reminder_time", sa.Text),
        _require("archived", sa.Boolean),
        _require("created_at", INSTANT),
    )
    _create_writable_table(
        "journal_entries",
        _require("text", ENCRYPTED),
        _require("local_date", sa.Date),
        _require("created_at", INSTANT),
        sa.Column("conflict_source_id", sa.Text),
        sa.Column("reflection", ENCRYPTED),
        sa.Column("reflection_root", ENUM),
        sa.Column("reflection_status", ENUM),
        sa.Column("reflection_source_updated_at", INSTANT),
        _require("safety_flag", sa.Boolean),
        sa.Index(None, "user_id", "conflict_source_id"),
        sa.Index(None, "user_id", "local_date"),
    )
    _create_owned_table(
        "model_jobs",
        _build_key("kind", sa.Text),
        _build_key("request_id", sa.Text),
        _require("target_id", sa.Text),
        _require("status", ENUM),
        _require("requested_at", INSTANT),
        _require("attempt_count", sa.Integer),
        sa.Column("lease_expires_at", INSTANT),
        sa.Column("quota_date", sa.Date),
        sa.Index(None, "requested_at", postgresql_where=sa.text("status = 'pending'")),
    )
    _create_owned_table(
        "subscription_periods", _build_key("expires_at", INSTANT), _require("starts_at", INSTANT)
    )
    _create_versioned_table("tombstones", _build_key("entity", ENUM))
    _create_versioned_table(
        "weekly_letters",
        _require("week_start", sa.Date),
        _require("status", ENUM),
        sa.Column("title", ENCRYPTED),
        sa.Column("body", ENCRYPTED),
        sa.Column("root_levels", JSONB),
        _require("created_at", INSTANT),
        sa.UniqueConstraint("user_id", "week_start"),
    )
    _create_versioned_table(
        "answers",
        _require("assessment_id", sa.Text),
        _require("question_id", sa.Text),
        _require("root", ENUM),
        _require("text", ENCRYPTED),
        _require("updated_at", INSTANT),
        _reference_parent("assessment_id", "assessments"),
        sa.UniqueConstraint("user_id", "assessment_id", "question_id"),
    )
    _create_writable_table(
        "goal_steps",
        _require("goal_id", sa.Text),
        _require("order", sa.Integer),
        _require("text", ENCRYPTED),
        _require("done", sa.Boolean),
        _reference_parent("goal_id", "goals"),
        sa.Index(None, "user_id", "goal_id"),
    )
    _create_writable_table(
        "habit_logs",
        _require("habit_id", sa.Text),
        _require("date", sa.Date),
        _require("done", sa.Boolean),
        _reference_parent("habit_id", "habits"),
        sa.Index(None, "user_id", "date"),
    )
    _create_versioned_table(
        "reports",
        _require("assessment_id", sa.Text),
        _require("working", ENCRYPTED),
        _require("avoiding", ENCRYPTED),
        _require("key_gap", ENCRYPTED),
        sa.Column("working_quote", ENCRYPTED),
        sa.Column("avoiding_quote", ENCRYPTED),
        sa.Column("key_gap_quote", ENCRYPTED),
        _require("root_notes", ENCRYPTED),
        _require("root_levels", JSONB),
        _require("focus_root", ENUM),
        _require("local_date", sa.Date),
        _require("created_at", INSTANT),
        _reference_parent("assessment_id", "assessments"),
        sa.UniqueConstraint("user_id", "assessment_id"),
    )
    _create_writable_table(
        "saved_steps",
        _require("text", ENCRYPTED),
        _require("status", ENUM),
        _require("created_at", INSTANT),
        _reference_parent("id", "chat_messages"),
    )
    _create_writable_table(
        "paths",
        _require("report_id", sa.Text),
        _require("focus_root", ENUM),
        _require("start_date", sa.Date),
        sa.Column("cue", ENCRYPTED),
        sa.Column("reminder_time", sa.Text),
        _require("status", ENUM),
        _require("created_at", INSTANT),
        _reference_parent("report_id", "reports"),
        sa.UniqueConstraint("user_id", "report_id"),
    )
    _create_writable_table(
        "report_corrections",
        _require("report_id", sa.Text),
        _require("section", ENUM),
        _require("text", ENCRYPTED),
        _require("created_at", INSTANT),
        _reference_parent("report_id", "reports"),
    )
    _create_writable_table(
        "day_tasks",
        _require("path_id", sa.Text),
        _require("day_number", sa.Integer),
        _require("root", ENUM),
        _require("title", sa.Text),
        _require("body", sa.Text),
        _require("done_when", sa.Text),
        _require("minutes", sa.Integer),
        _require("cue", sa.Text),
        _require("two_minute_version", sa.Text),
        sa.Column("alternative", sa.Text),
        sa.Column("completed_at", INSTANT),
        sa.Column("completed_on", sa.Date),
        sa.Column("skipped_on", sa.Date),
        sa.Column("note", ENCRYPTED),
        _require("variant", ENUM),
        sa.Column("difficulty", ENUM),
        _reference_parent("path_id", "paths"),
        sa.UniqueConstraint("user_id", "path_id", "day_number"),
        sa.Index(None, "user_id", "completed_on"),
    )
    op.execute("INSERT INTO sync_epoch (value) VALUES (gen_random_uuid())")


def downgrade() -> None:
    raise RuntimeError("revision 0001 has no downgrade; drop the database instead")
