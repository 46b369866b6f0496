"""Submission of an assessment, and the report written from it."""

from collections.abc import Mapping
from uuid import uuid4

from sqlalchemy import select

from understory.content.library import load_questions
from understory.domain.enums import AssessmentStatus, JobStatus
from understory.domain.model_outputs import ReportOutput
from understory.domain.prompt_data import AnswerData, ReportPromptData
from understory.domain.quotes import verify_report_quotes
from understory.domain.root_levels import select_focus_root
from understory.domain.safety import detect_crisis
from understory.models import Answer, Assessment, Report, db
from understory.schemas.rows import Row
from understory.services.model_jobs.feature import ModelFeature
from understory.services.model_jobs.submission import submit_job
from understory.services.paths import end_active_path
from understory.services.user_transaction import UserTransaction, lock_user

_ASSESSMENT_STATUS_BY_JOB_STATUS = {
    JobStatus.PENDING: AssessmentStatus.SUBMITTED,
    JobStatus.READY: AssessmentStatus.REPORTED,
    JobStatus.FAILED: AssessmentStatus.FAILED,
    JobStatus.FLAGGED: AssessmentStatus.FLAGGED,
}
_RESUBMITTABLE_STATUSES = {AssessmentStatus.FAILED, AssessmentStatus.FLAGGED}


def submit_assessment(
    user_id: str, assessment_id: str, answer_texts: Mapping[str, str]
) -> list[Row]:
    """Store answer_texts, keyed by question id, and start the report unless it has started."""
    with lock_user(user_id) as transaction:
        assessment = db.session.get(Assessment, (user_id, assessment_id))
        if assessment is None or assessment.status in _RESUBMITTABLE_STATUSES:
            assessment = assessment or create_assessment(transaction, assessment_id)
            save_answers(transaction, assessment, answer_texts)
            submit_job(transaction, REPORT_FEATURE, assessment_id, assessment)
        query = select(Report).filter_by(user_id=user_id, assessment_id=assessment_id)
        reports = db.session.scalars(query).all()
        return transaction.serialize_rows(assessment, *_list_answers(assessment), *reports)


def create_assessment(transaction: UserTransaction, assessment_id: str) -> Assessment:
    assessment = Assessment(
        id=assessment_id, status=AssessmentStatus.SUBMITTED, started_at=transaction.now
    )
    transaction.save_row(assessment)
    return assessment


def save_answers(
    transaction: UserTransaction, assessment: Assessment, answer_texts: Mapping[str, str]
) -> None:
    stored_answers = {answer.question_id: answer for answer in _list_answers(assessment)}
    for question in load_questions().values():
        answer = stored_answers.get(question.id) or Answer(
            id=f"{assessment.id}:{question.id}",
            assessment_id=assessment.id,
            question_id=question.id,
            root=question.root,
        )
        answer.text = answer_texts[question.id]
        answer.updated_at = transaction.now
        transaction.save_row(answer)


def _list_answers(assessment: Assessment) -> list[Answer]:
    """Return the answers in question order, which is the order that save_answers versions them."""
    query = select(Answer).filter_by(user_id=assessment.user_id, assessment_id=assessment.id)
    return list(db.session.scalars(query.order_by(Answer.version)))


class ReportFeature(ModelFeature[Assessment, ReportPromptData, ReportOutput]):
    kind = "report"
    target_type = Assessment
    output_type = ReportOutput
    rate_limit = "10 per hour;30 per day"

    def get_input_texts(self, target: Assessment) -> list[str]:
        return [answer.text for answer in _list_answers(target)]

    def build_data(self, transaction: UserTransaction, target: Assessment) -> ReportPromptData:
        answers = [
            AnswerData(
                question_id=answer.question_id,
                root=answer.root,
                question=load_questions()[answer.question_id].prompt,
                text=answer.text,
            )
            for answer in _list_answers(target)
        ]
        return ReportPromptData(answers=answers)

    def is_output_complete(self, data: ReportPromptData, output: ReportOutput) -> bool:
        return all(verify_report_quotes(data, output))

    def store_output(
        self,
        transaction: UserTransaction,
        target: Assessment,
        data: ReportPromptData,
        output: ReportOutput,
    ) -> None:
        working_quote, avoiding_quote, key_gap_quote = verify_report_quotes(data, output)
        report = Report(
            id=str(uuid4()),
            assessment_id=target.id,
            working=output.working,
            avoiding=output.avoiding,
            key_gap=output.key_gap,
            working_quote=working_quote,
            avoiding_quote=avoiding_quote,
            key_gap_quote=key_gap_quote,
            root_notes=output.get_root_notes(),
            root_levels=output.get_root_levels(),
            focus_root=select_focus_root(output.get_root_levels(), output.key_gap_root),
            local_date=transaction.today,
            created_at=transaction.now,
        )
        transaction.save_row(report)
        end_active_path(transaction)
        target.completed_at = transaction.now

    def set_status(
        self, transaction: UserTransaction, target: Assessment, status: JobStatus
    ) -> None:
        target.status = _ASSESSMENT_STATUS_BY_JOB_STATUS[status]
        target.safety_flag = status is JobStatus.FLAGGED
        suspect_answers = _list_answers(target) if target.safety_flag else []
        target.flagged_question_ids = [
            answer.question_id for answer in suspect_answers if detect_crisis(answer.text)
        ]
        transaction.save_row(target)


REPORT_FEATURE = ReportFeature()
