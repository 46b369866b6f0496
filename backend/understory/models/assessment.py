"""An assessment, its answers, its report and the member's corrections to that report."""

from datetime import date, datetime

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from understory.domain.enums import AssessmentStatus, Entity, ReportSection, Root
from understory.models.base import SyncedRow, WritableRow, reference_parent
from understory.models.encryption import EncryptedJson, EncryptedText


class Assessment(SyncedRow):
    __tablename__ = "assessments"
    entity = Entity.ASSESSMENT

    status: Mapped[AssessmentStatus]
    safety_flag: Mapped[bool] = mapped_column(default=False)
    flagged_question_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    started_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class Answer(SyncedRow):
    __tablename__ = "answers"
    __table_args__ = (
        reference_parent("assessment_id", "assessments"),
        UniqueConstraint("user_id", "assessment_id", "question_id"),
    )
    entity = Entity.ANSWER

    assessment_id: Mapped[str]
    question_id: Mapped[str]
    root: Mapped[Root]
    text: Mapped[str] = mapped_column(EncryptedText)
    updated_at: Mapped[datetime]


class Report(SyncedRow):
    __tablename__ = "reports"
    __table_args__ = (
        reference_parent("assessment_id", "assessments"),
        UniqueConstraint("user_id", "assessment_id"),
    )
    entity = Entity.REPORT

    assessment_id: Mapped[str]
    working: Mapped[str] = mapped_column(EncryptedText)
    avoiding: Mapped[str] = mapped_column(EncryptedText)
    key_gap: Mapped[str] = mapped_column(EncryptedText)
    # A quote is {"question_id": ..., "text": ...}.
    working_quote: Mapped[dict[str, str] | None] = mapped_column(EncryptedJson)
    avoiding_quote: Mapped[dict[str, str] | None] = mapped_column(EncryptedJson)
    key_gap_quote: Mapped[dict[str, str] | None] = mapped_column(EncryptedJson)
    root_notes: Mapped[dict[str, str]] = mapped_column(EncryptedJson)
    root_levels: Mapped[dict[str, int]] = mapped_column(JSONB)
    focus_root: Mapped[Root]
    local_date: Mapped[date]
    created_at: Mapped[datetime]


class ReportCorrection(WritableRow):
    __tablename__ = "report_corrections"
    __table_args__ = (reference_parent("report_id", "reports"),)
    entity = Entity.REPORT_CORRECTION

    report_id: Mapped[str]
    section: Mapped[ReportSection]
    text: Mapped[str] = mapped_column(EncryptedText)
    created_at: Mapped[datetime]
