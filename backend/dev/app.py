"""The application with the development stand-ins handed in."""

from flask import Flask

from dev.clock import AdjustableClock
from dev.file_storage import LocalFileStorage
from dev.purchases import SandboxPurchaseVerifier
from dev.settings import LOCAL_DATA_DIRECTORY, load_settings
from understory.adapters.email import SmtpEmailSender
from understory.adapters.job_queue import CeleryJobQueue
from understory.adapters.live_updates import SocketIoLiveUpdates
from understory.app import create_app
from understory.production import create_language_model
from understory.runtime import Adapters


def create_dev_app() -> Flask:
    settings = load_settings()
    clock = AdjustableClock(settings)
    adapters = Adapters(
        clock=clock,
        email_sender=SmtpEmailSender(settings),
        file_storage=LocalFileStorage(LOCAL_DATA_DIRECTORY / "files"),
        job_queue=CeleryJobQueue(settings),
        language_model=create_language_model(settings),
        live_updates=SocketIoLiveUpdates(settings),
        purchase_verifier=SandboxPurchaseVerifier(clock),
    )
    return create_app(settings, adapters)
