"""Access to the settings and adapters that the entry point passed to create_app."""

from dataclasses import dataclass
from datetime import datetime
from typing import cast

from flask import current_app

from understory.adapters.clock import Clock
from understory.adapters.email import EmailSender
from understory.adapters.file_storage import FileStorage
from understory.adapters.job_queue import JobQueue
from understory.adapters.language_model import LanguageModel
from understory.adapters.live_updates import LiveUpdates
from understory.adapters.purchases import PurchaseVerifier
from understory.domain.instants import truncate_to_milliseconds
from understory.settings import Settings


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    email_sender: EmailSender
    file_storage: FileStorage
    job_queue: JobQueue
    language_model: LanguageModel
    live_updates: LiveUpdates
    purchase_verifier: PurchaseVerifier


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])


def get_current_time() -> datetime:
    """Return the current UTC time at the precision of the wire format."""
    return truncate_to_milliseconds(get_adapters().clock.get_current_time())
