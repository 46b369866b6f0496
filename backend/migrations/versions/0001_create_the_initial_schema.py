"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_account_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_deleted_account_tokens")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("value", sa.Uuid(as_uuid=False), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("push_token", sa.LargeBinary(), nullable=True),
        sa.Column("ai_consent", sa.Boolean(), nullable=False),
        sa.Column("subscription_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "published_subscription_status",
            sa.Enum(
                "none", "active", "expired", name="subscriptionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("chat_quota_date", sa.Date(), nullable=True),
        sa.Column("chat_message_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("table_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "applied_sync_items",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_sync_items_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "item_id", name=op.f("pk_applied_sync_items")),
    )
    op.create_table(
        "assessments",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "reported",
                "failed",
                "flagged",
                name="assessmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("safety_flag", sa.Boolean(), nullable=False),
        sa.Column("flagged_question_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assessments_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_assessments")),
    )
    op.create_index(
        op.f("ix_assessments_user_id_version"), "assessments", ["user_id", "version"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "chat_messages",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "guide", name="chatrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("safety_flag", sa.Boolean(), nullable=False),
        sa.Column(
            "reply_status",
            sa.Enum(
                "pending",
                "ready",
                "failed",
                "flagged",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reply_to_id", sa.Text(), nullable=True),
        sa.Column("next_step", sa.LargeBinary(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_messages_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "user_id", "reply_to_id", name=op.f("uq_chat_messages_user_id_reply_to_id")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_user_id_created_at"),
        "chat_messages",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_messages_user_id_version"),
        "chat_messages",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "content_reports",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "user",
                "assessment",
                "answer",
                "report",
                "reportCorrection",
                "path",
                "dayTask",
                "habit",
                "habitLog",
                "journalEntry",
                "chatMessage",
                "savedStep",
                "weeklyLetter",
                "goal",
                "goalStep",
                name="entity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harmful",
                "inaccurate",
                "unhelpful",
                "other",
                name="contentreportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_content_reports_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_content_reports")),
    )
    op.create_table(
        "export_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_export_files_users"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_export_files")),
    )
    op.create_index(op.f("ix_export_files_user_id"), "export_files", ["user_id"], unique=False)
    op.create_table(
        "goals",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("target_date", sa.Date(), nullable=True),
        sa.Column(
            "steps_status",
            sa.Enum(
                "pending",
                "ready",
                "failed",
                "flagged",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_goals_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_goals")),
    )
    op.create_index(op.f("ix_goals_user_id_version"), "goals", ["user_id", "version"], unique=False)
    op.create_table(
        "habits",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("reminder_time", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_habits_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_habits")),
    )
    op.create_index(
        op.f("ix_habits_user_id_version"), "habits", ["user_id", "version"], unique=False
    )
    op.create_table(
        "journal_entries",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conflict_source_id", sa.Text(), nullable=True),
        sa.Column("reflection", sa.LargeBinary(), nullable=True),
        sa.Column(
            "reflection_root",
            sa.Enum(
                "self_direction",
                "connection",
                "financial_clarity",
                "growth_skill",
                "purpose",
                "body_energy",
                name="root",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "reflection_status",
            sa.Enum(
                "pending",
                "ready",
                "failed",
                "flagged",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reflection_source_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("safety_flag", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_journal_entries_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_journal_entries")),
    )
    op.create_index(
        op.f("ix_journal_entries_user_id_conflict_source_id"),
        "journal_entries",
        ["user_id", "conflict_source_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_journal_entries_user_id_local_date"),
        "journal_entries",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_journal_entries_user_id_version"),
        "journal_entries",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "model_jobs",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "ready",
                "failed",
                "flagged",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("quota_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_model_jobs_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "request_id", name=op.f("pk_model_jobs")),
    )
    op.create_index(
        op.f("ix_model_jobs_requested_at"),
        "model_jobs",
        ["requested_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "subscription_periods",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_subscription_periods_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "expires_at", name=op.f("pk_subscription_periods")),
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "user",
                "assessment",
                "answer",
                "report",
                "reportCorrection",
                "path",
                "dayTask",
                "habit",
                "habitLog",
                "journalEntry",
                "chatMessage",
                "savedStep",
                "weeklyLetter",
                "goal",
                "goalStep",
                name="entity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "entity", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_version"), "tombstones", ["user_id", "version"], unique=False
    )
    op.create_table(
        "weekly_letters",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "ready",
                "failed",
                "flagged",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.LargeBinary(), nullable=True),
        sa.Column("body", sa.LargeBinary(), nullable=True),
        sa.Column(
            "root_levels", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_weekly_letters_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_weekly_letters")),
        sa.UniqueConstraint(
            "user_id", "week_start", name=op.f("uq_weekly_letters_user_id_week_start")
        ),
    )
    op.create_index(
        op.f("ix_weekly_letters_user_id_version"),
        "weekly_letters",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "answers",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("assessment_id", sa.Text(), nullable=False),
        sa.Column("question_id", sa.Text(), nullable=False),
        sa.Column(
            "root",
            sa.Enum(
                "self_direction",
                "connection",
                "financial_clarity",
                "growth_skill",
                "purpose",
                "body_energy",
                name="root",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "assessment_id"],
            ["assessments.user_id", "assessments.id"],
            name=op.f("fk_answers_assessments"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_answers_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_answers")),
        sa.UniqueConstraint(
            "user_id",
            "assessment_id",
            "question_id",
            name=op.f("uq_answers_user_id_assessment_id_question_id"),
        ),
    )
    op.create_index(
        op.f("ix_answers_user_id_version"), "answers", ["user_id", "version"], unique=False
    )
    op.create_table(
        "goal_steps",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("goal_id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "goal_id"],
            ["goals.user_id", "goals.id"],
            name=op.f("fk_goal_steps_goals"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_goal_steps_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_goal_steps")),
    )
    op.create_index(
        op.f("ix_goal_steps_user_id_goal_id"), "goal_steps", ["user_id", "goal_id"], unique=False
    )
    op.create_index(
        op.f("ix_goal_steps_user_id_version"), "goal_steps", ["user_id", "version"], unique=False
    )
    op.create_table(
        "habit_logs",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("habit_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "habit_id"],
            ["habits.user_id", "habits.id"],
            name=op.f("fk_habit_logs_habits"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_habit_logs_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_habit_logs")),
    )
    op.create_index(
        op.f("ix_habit_logs_user_id_date"), "habit_logs", ["user_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_habit_logs_user_id_version"), "habit_logs", ["user_id", "version"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("assessment_id", sa.Text(), nullable=False),
        sa.Column("working", sa.LargeBinary(), nullable=False),
        sa.Column("avoiding", sa.LargeBinary(), nullable=False),
        sa.Column("key_gap", sa.LargeBinary(), nullable=False),
        sa.Column("working_quote", sa.LargeBinary(), nullable=True),
        sa.Column("avoiding_quote", sa.LargeBinary(), nullable=True),
        sa.Column("key_gap_quote", sa.LargeBinary(), nullable=True),
        sa.Column("root_notes", sa.LargeBinary(), nullable=False),
        sa.Column("root_levels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "focus_root",
            sa.Enum(
                "self_direction",
                "connection",
                "financial_clarity",
                "growth_skill",
                "purpose",
                "body_energy",
                name="root",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "assessment_id"],
            ["assessments.user_id", "assessments.id"],
            name=op.f("fk_reports_assessments"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "user_id", "assessment_id", name=op.f("uq_reports_user_id_assessment_id")
        ),
    )
    op.create_index(
        op.f("ix_reports_user_id_version"), "reports", ["user_id", "version"], unique=False
    )
    op.create_table(
        "saved_steps",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "saved", "done", "dismissed", name="savedstepstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "id"],
            ["chat_messages.user_id", "chat_messages.id"],
            name=op.f("fk_saved_steps_chat_messages"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_steps_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_saved_steps")),
    )
    op.create_index(
        op.f("ix_saved_steps_user_id_version"), "saved_steps", ["user_id", "version"], unique=False
    )
    op.create_table(
        "paths",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("report_id", sa.Text(), nullable=False),
        sa.Column(
            "focus_root",
            sa.Enum(
                "self_direction",
                "connection",
                "financial_clarity",
                "growth_skill",
                "purpose",
                "body_energy",
                name="root",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("cue", sa.LargeBinary(), nullable=True),
        sa.Column("reminder_time", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "completed", "replaced", name="pathstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "report_id"],
            ["reports.user_id", "reports.id"],
            name=op.f("fk_paths_reports"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_paths_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_paths")),
        sa.UniqueConstraint("user_id", "report_id", name=op.f("uq_paths_user_id_report_id")),
    )
    op.create_index(op.f("ix_paths_user_id_version"), "paths", ["user_id", "version"], unique=False)
    op.create_table(
        "report_corrections",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("report_id", sa.Text(), nullable=False),
        sa.Column(
            "section",
            sa.Enum(
                "working",
                "avoiding",
                "keyGap",
                "self_direction",
                "connection",
                "financial_clarity",
                "growth_skill",
                "purpose",
                "body_energy",
                name="reportsection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "report_id"],
            ["reports.user_id", "reports.id"],
            name=op.f("fk_report_corrections_reports"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_report_corrections_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_report_corrections")),
    )
    op.create_index(
        op.f("ix_report_corrections_user_id_version"),
        "report_corrections",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "day_tasks",
        sa.Column("user_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("path_id", sa.Text(), nullable=False),
        sa.Column("day_number", sa.Integer(), nullable=False),
        sa.Column(
            "root",
            sa.Enum(
                "self_direction",
                "connection",
                "financial_clarity",
                "growth_skill",
                "purpose",
                "body_energy",
                name="root",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("done_when", sa.Text(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("cue", sa.Text(), nullable=False),
        sa.Column("two_minute_version", sa.Text(), nullable=False),
        sa.Column("alternative", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_on", sa.Date(), nullable=True),
        sa.Column("skipped_on", sa.Date(), nullable=True),
        sa.Column("note", sa.LargeBinary(), nullable=True),
        sa.Column(
            "variant",
            sa.Enum(
                "full", "twoMinute", "alternative", name="taskvariant", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "difficulty",
            sa.Enum(
                "easy", "aboutRight", "hard", name="taskdifficulty", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_timestamps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "path_id"],
            ["paths.user_id", "paths.id"],
            name=op.f("fk_day_tasks_paths"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_day_tasks_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_day_tasks")),
        sa.UniqueConstraint(
            "user_id", "path_id", "day_number", name=op.f("uq_day_tasks_user_id_path_id_day_number")
        ),
    )
    op.create_index(
        op.f("ix_day_tasks_user_id_completed_on"),
        "day_tasks",
        ["user_id", "completed_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_day_tasks_user_id_version"), "day_tasks", ["user_id", "version"], unique=False
    )
    op.execute("INSERT INTO sync_epoch (value) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index(op.f("ix_day_tasks_user_id_version"), table_name="day_tasks")
    op.drop_index(op.f("ix_day_tasks_user_id_completed_on"), table_name="day_tasks")
    op.drop_table("day_tasks")
    op.drop_index(op.f("ix_report_corrections_user_id_version"), table_name="report_corrections")
    op.drop_table("report_corrections")
    op.drop_index(op.f("ix_paths_user_id_version"), table_name="paths")
    op.drop_table("paths")
    op.drop_index(op.f("ix_saved_steps_user_id_version"), table_name="saved_steps")
    op.drop_table("saved_steps")
    op.drop_index(op.f("ix_reports_user_id_version"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_habit_logs_user_id_version"), table_name="habit_logs")
    op.drop_index(op.f("ix_habit_logs_user_id_date"), table_name="habit_logs")
    op.drop_table("habit_logs")
    op.drop_index(op.f("ix_goal_steps_user_id_version"), table_name="goal_steps")
    op.drop_index(op.f("ix_goal_steps_user_id_goal_id"), table_name="goal_steps")
    op.drop_table("goal_steps")
    op.drop_index(op.f("ix_answers_user_id_version"), table_name="answers")
    op.drop_table("answers")
    op.drop_index(op.f("ix_weekly_letters_user_id_version"), table_name="weekly_letters")
    op.drop_table("weekly_letters")
    op.drop_index(op.f("ix_tombstones_user_id_version"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_table("subscription_periods")
    op.drop_index(
        op.f("ix_model_jobs_requested_at"),
        table_name="model_jobs",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("model_jobs")
    op.drop_index(op.f("ix_journal_entries_user_id_version"), table_name="journal_entries")
    op.drop_index(op.f("ix_journal_entries_user_id_local_date"), table_name="journal_entries")
    op.drop_index(
        op.f("ix_journal_entries_user_id_conflict_source_id"), table_name="journal_entries"
    )
    op.drop_table("journal_entries")
    op.drop_index(op.f("ix_habits_user_id_version"), table_name="habits")
    op.drop_table("habits")
    op.drop_index(op.f("ix_goals_user_id_version"), table_name="goals")
    op.drop_table("goals")
    op.drop_index(op.f("ix_export_files_user_id"), table_name="export_files")
    op.drop_table("export_files")
    op.drop_table("content_reports")
    op.drop_index(op.f("ix_chat_messages_user_id_version"), table_name="chat_messages")
    op.drop_index(op.f("ix_chat_messages_user_id_created_at"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_assessments_user_id_version"), table_name="assessments")
    op.drop_table("assessments")
    op.drop_table("applied_sync_items")
    op.drop_table("users")
    op.drop_table("sync_epoch")
    op.drop_table("sign_in_codes")
    op.drop_table("deleted_account_tokens")
