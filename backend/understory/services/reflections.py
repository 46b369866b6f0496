"""The guide's reflection on one journal entry: the only way that journal text reaches the model."""

from understory.domain.enums import JobStatus
from understory.domain.model_outputs import ReflectionOutput
from understory.domain.prompt_data import ReflectionPromptData
from understory.models import JournalEntry
from understory.schemas.rows import Row
from understory.services.model_jobs.feature import ModelFeature
from understory.services.model_jobs.submission import is_repeated_request, submit_job
from understory.services.queries import find_latest_report, get_row
from understory.services.user_transaction import UserTransaction, lock_user


def request_reflection(user_id: str, request_id: str, entry_id: str) -> list[Row]:
    with lock_user(user_id) as transaction:
        entry = get_row(JournalEntry, user_id, entry_id)
        if not is_repeated_request(transaction, REFLECTION_FEATURE, request_id):
            submit_job(transaction, REFLECTION_FEATURE, request_id, entry)
        return transaction.serialize_rows(entry)


class ReflectionFeature(ModelFeature[JournalEntry, ReflectionPromptData, ReflectionOutput]):
    kind = "reflection"
    target_type = JournalEntry
    output_type = ReflectionOutput
    rate_limit = "10 per hour;30 per day"

    def get_input_texts(self, target: JournalEntry) -> list[str]:
        return [target.text]

    def build_data(
        self, transaction: UserTransaction, target: JournalEntry
    ) -> ReflectionPromptData:
        report = find_latest_report(transaction.user.id)
        return ReflectionPromptData(
            focus_root=report.focus_root if report else None,
            key_gap=report.key_gap if report else None,
            entry=target.text,
            entry_updated_at=target.updated_at,
        )

    def store_output(
        self,
        transaction: UserTransaction,
        target: JournalEntry,
        data: ReflectionPromptData,
        output: ReflectionOutput,
    ) -> None:
        target.reflection = output.reflection
        target.reflection_root = data.focus_root or output.root
        target.reflection_source_updated_at = data.entry_updated_at

    def set_status(
        self, transaction: UserTransaction, target: JournalEntry, status: JobStatus
    ) -> None:
        target.reflection_status = status
        target.safety_flag = status is JobStatus.FLAGGED
        if target.safety_flag:
            target.reflection = None
            target.reflection_root = None
            target.reflection_source_updated_at = target.updated_at
        transaction.save_row(target)


REFLECTION_FEATURE = ReflectionFeature()
