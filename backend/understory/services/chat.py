"""A member's message to the guide, and its reply."""

from uuid import uuid4

from sqlalchemy import func, select

from understory.domain.enums import ChatRole, JobStatus
from understory.domain.instants import MILLISECOND
from understory.domain.model_outputs import ChatOutput
from understory.domain.prompt_data import ChatPromptData
from understory.models import ChatMessage, ModelJob, db
from understory.schemas.rows import Row
from understory.services.chat_context import build_chat_context
from understory.services.message_allowance import spend_free_message
from understory.services.model_jobs.feature import ModelFeature
from understory.services.model_jobs.submission import submit_job
from understory.services.user_transaction import UserTransaction, lock_user


def send_message(user_id: str, message_id: str, text: str) -> list[Row]:
    """Store the message and start its reply; a repeat runs again only after a failure."""
    with lock_user(user_id) as transaction:
        message = db.session.get(ChatMessage, (user_id, message_id))
        if message is None or message.reply_status is JobStatus.FAILED:
            message = message or append_message(transaction, message_id, ChatRole.USER, text)
            message.text = text
            submit_job(transaction, CHAT_FEATURE, message_id, message)
        query = select(ChatMessage).filter_by(user_id=user_id, reply_to_id=message_id)
        return transaction.serialize_rows(transaction.user, message, *db.session.scalars(query))


def append_message(
    transaction: UserTransaction, message_id: str, role: ChatRole, text: str
) -> ChatMessage:
    """Add a message whose created_at is later than that of every other message of the user."""
    latest_time = db.session.scalar(
        select(func.max(ChatMessage.created_at)).filter_by(user_id=transaction.user.id)
    )
    created_at = max(transaction.now, latest_time + MILLISECOND) if latest_time else transaction.now
    message = ChatMessage(id=message_id, role=role, text=text, created_at=created_at)
    transaction.save_row(message)
    return message


def _append_reply(transaction: UserTransaction, message: ChatMessage, text: str) -> ChatMessage:
    reply = append_message(transaction, str(uuid4()), ChatRole.GUIDE, text)
    reply.reply_to_id = message.id
    return reply


class ChatFeature(ModelFeature[ChatMessage, ChatPromptData, ChatOutput]):
    kind = "chat"
    target_type = ChatMessage
    output_type = ChatOutput
    rate_limit = "20 per minute;300 per day"

    def get_input_texts(self, target: ChatMessage) -> list[str]:
        return [target.text]

    def admit_job(self, transaction: UserTransaction, job: ModelJob) -> None:
        if not transaction.is_subscriber:
            job.quota_date = spend_free_message(transaction)

    def build_data(self, transaction: UserTransaction, target: ChatMessage) -> ChatPromptData:
        return build_chat_context(transaction, target)

    def store_output(
        self,
        transaction: UserTransaction,
        target: ChatMessage,
        data: ChatPromptData,
        output: ChatOutput,
    ) -> None:
        _append_reply(transaction, target, output.reply).next_step = output.next_step

    def set_status(
        self, transaction: UserTransaction, target: ChatMessage, status: JobStatus
    ) -> None:
        if status is JobStatus.FLAGGED:
            target.safety_flag = True
            _append_reply(transaction, target, "").safety_flag = True
        target.reply_status = status
        transaction.save_row(target)


CHAT_FEATURE = ChatFeature()
