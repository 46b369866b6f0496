"""Enumerations shared by the tables and the wire format."""

from enum import StrEnum


class Root(StrEnum):
    """The six life areas, in the order that breaks ties."""

    SELF_DIRECTION = "self_direction"
    CONNECTION = "connection"
    FINANCIAL_CLARITY = "financial_clarity"
    GROWTH_SKILL = "growth_skill"
    PURPOSE = "purpose"
    BODY_ENERGY = "body_energy"


class Entity(StrEnum):
    USER = "user"
    ASSESSMENT = "assessment"
    ANSWER = "answer"
    REPORT = "report"
    REPORT_CORRECTION = "reportCorrection"
    PATH = "path"
    DAY_TASK = "dayTask"
    HABIT = "habit"
    HABIT_LOG = "habitLog"
    JOURNAL_ENTRY = "journalEntry"
    CHAT_MESSAGE = "chatMessage"
    SAVED_STEP = "savedStep"
    WEEKLY_LETTER = "weeklyLetter"
    GOAL = "goal"
    GOAL_STEP = "goalStep"


class JobStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
    FLAGGED = "flagged"


class SubscriptionStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    EXPIRED = "expired"


class AssessmentStatus(StrEnum):
    SUBMITTED = "submitted"
    REPORTED = "reported"
    FAILED = "failed"
    FLAGGED = "flagged"


class ReportSection(StrEnum):
    WORKING = "working"
    AVOIDING = "avoiding"
    KEY_GAP = "keyGap"
    SELF_DIRECTION = Root.SELF_DIRECTION.value
    CONNECTION = Root.CONNECTION.value
    FINANCIAL_CLARITY = Root.FINANCIAL_CLARITY.value
    GROWTH_SKILL = Root.GROWTH_SKILL.value
    PURPOSE = Root.PURPOSE.value
    BODY_ENERGY = Root.BODY_ENERGY.value


class PathStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    REPLACED = "replaced"


class TaskVariant(StrEnum):
    FULL = "full"
    TWO_MINUTE = "twoMinute"
    ALTERNATIVE = "alternative"


class TaskDifficulty(StrEnum):
    EASY = "easy"
    ABOUT_RIGHT = "aboutRight"
    HARD = "hard"


class ChatRole(StrEnum):
    USER = "user"
    GUIDE = "guide"


class SavedStepStatus(StrEnum):
    SAVED = "saved"
    DONE = "done"
    DISMISSED = "dismissed"


class ContentReportReason(StrEnum):
    HARMFUL = "harmful"
    INACCURATE = "inaccurate"
    UNHELPFUL = "unhelpful"
    OTHER = "other"


class RejectionCode(StrEnum):
    INVALID_ITEM = "invalid_item"
    NOT_FOUND = "not_found"
    SUBSCRIPTION_REQUIRED = "subscription_required"
