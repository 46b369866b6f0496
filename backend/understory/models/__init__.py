"""SQLAlchemy tables. Importing this package registers all of them."""

from understory.models.account import ExportFile, SubscriptionPeriod, User
from understory.models.assessment import Answer, Assessment, Report, ReportCorrection
from understory.models.auth import AuthSession, DeletedAccountToken, SignInCode
from understory.models.base import Base, SyncedRow, db
from understory.models.goal import Goal, GoalStep
from understory.models.guide import ChatMessage, ContentReport, SavedStep, WeeklyLetter
from understory.models.habit import Habit, HabitLog
from understory.models.journal import JournalEntry
from understory.models.model_job import ModelJob
from understory.models.path import DayTask, Path
from understory.models.sync import AppliedSyncItem, SyncEpoch, Tombstone

SYNCED_MODELS: tuple[type[SyncedRow], ...] = (
    Assessment,
    Answer,
    Report,
    ReportCorrection,
    Path,
    DayTask,
    Habit,
    HabitLog,
    JournalEntry,
    ChatMessage,
    SavedStep,
    WeeklyLetter,
    Goal,
    GoalStep,
)
TABLE_BY_ENTITY = {
    model.entity: Base.metadata.tables[model.__tablename__] for model in SYNCED_MODELS
}
TOMBSTONE_TABLE = Base.metadata.tables[Tombstone.__tablename__]

__all__ = [
    "SYNCED_MODELS",
    "TABLE_BY_ENTITY",
    "TOMBSTONE_TABLE",
    "Answer",
    "AppliedSyncItem",
    "Assessment",
    "AuthSession",
    "Base",
    "ChatMessage",
    "ContentReport",
    "DayTask",
    "DeletedAccountToken",
    "ExportFile",
    "Goal",
    "GoalStep",
    "Habit",
    "HabitLog",
    "JournalEntry",
    "ModelJob",
    "Path",
    "Report",
    "ReportCorrection",
    "SavedStep",
    "SignInCode",
    "SubscriptionPeriod",
    "SyncEpoch",
    "SyncedRow",
    "Tombstone",
    "User",
    "WeeklyLetter",
    "db",
]
