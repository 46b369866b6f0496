"""The application with its production adapters, configured from the environment."""

from flask import Flask

from understory.adapters.clock import SystemClock
from understory.adapters.email import SmtpEmailSender
from understory.adapters.file_storage import S3FileStorage
from understory.adapters.job_queue import CeleryJobQueue
from understory.adapters.language_model import ChatCompletionsModel, LanguageModel
from understory.adapters.live_updates import SocketIoLiveUpdates
from understory.adapters.purchases import RejectingPurchaseVerifier
from understory.app import create_app
from understory.runtime import Adapters
from understory.settings import Settings, StorageSettings
from understory.structured_logging import configure_logging


def create_language_model(settings: Settings) -> LanguageModel:
    return ChatCompletionsModel(
        base_url=settings.llm_base_url,
        model=settings.llm_model,
        api_key=settings.llm_api_key.get_secret_value(),
        timeout_seconds=settings.llm_timeout_seconds,
    )


def create_production_app() -> Flask:
    settings = Settings()
    configure_logging(settings.log_level)
    adapters = Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        file_storage=S3FileStorage(StorageSettings()),
        job_queue=CeleryJobQueue(settings),
        language_model=create_language_model(settings),
        live_updates=SocketIoLiveUpdates(settings),
        purchase_verifier=RejectingPurchaseVerifier(),
    )
    return create_app(settings, adapters)
