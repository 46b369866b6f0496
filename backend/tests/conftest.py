"""Fixtures: an application on a migrated PostgreSQL database, with fakes passed in."""

import os
from datetime import UTC, datetime
from uuid import uuid4

import flask_migrate
import pytest
from flask.testing import FlaskClient
from redis import Redis
from sqlalchemy import make_url, text

from dev.database import create_database
from dev.file_storage import LocalFileStorage
from tests.factories import create_auth_headers, create_user
from tests.fakes import FakeClock, FakeEmailSender, FakeJobQueue, FakeLiveUpdates
from tests.guide.support import FakeLanguageModel
from understory.adapters.purchases import RejectingPurchaseVerifier
from understory.app import create_app
from understory.jobs.celery_app import create_celery
from understory.models import db
from understory.runtime import Adapters
from understory.settings import Settings
from understory.structured_logging import configure_logging

STACK_INDEX = int(os.environ.get("TEST_STACK_INDEX", "0"))
REDIS_KEY_PREFIX = f"understory-pytest-{STACK_INDEX}:"
# Deleting the users cascades to every other table with test data.
DELETE_TEST_DATA = text(
    "DELETE FROM users; DELETE FROM export_files; DELETE FROM sign_in_codes;"
    "DELETE FROM deleted_account_tokens"
)


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context and database session, as a server does."""

    def open(self, *args, **kwargs):
        db.session.rollback()  # Objects that the test holds reload on next access.
        with self.application.app_context():
            return super().open(*args, buffered=True, **kwargs)


@pytest.fixture(scope="session", autouse=True)
def _production_logging():
    configure_logging("INFO")


@pytest.fixture(scope="session")
def base_settings():
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost:5432")
    database_url = server_url.set(database=f"understory_pytest_{STACK_INDEX}")
    defaults = {
        name: field.default
        for name, field in Settings.model_fields.items()
        if not field.is_required()
    }
    # Passing every value keeps the developer's environment out of the tests.
    return Settings(
        **defaults
        | {
            "database_url": database_url.render_as_string(hide_password=False),
            "redis_url": os.environ.get("REDIS_URL") or "redis://localhost:6379/0",
            "redis_key_prefix": REDIS_KEY_PREFIX,
            "secret_key": "test-secret-key-000000000000000000000",
            "encryption_keys": "dGVzdC1vbmx5LWVuY3J5cHRpb24ta2V5LTAwMDAwMDA=",
            "cors_origins": "https://app.example.com",
            "smtp_host": "127.0.0.1",
            "smtp_sender": "Understory <hello@example.com>",
            "llm_base_url": "http://127.0.0.1/v1",
            "llm_model": "test-model",
            "llm_api_key": "test-key",
            "llm_provider_name": "Test Provider",
        }
    )


@pytest.fixture(scope="session")
def migrated_database(base_settings):
    create_database(base_settings.database_url, should_reset=True)
    with create_app(base_settings, adapters=None).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()
    yield
    with Redis.from_url(base_settings.redis_url) as redis:
        for key in redis.scan_iter(f"{REDIS_KEY_PREFIX}*"):
            redis.delete(key)


@pytest.fixture
def settings(request, base_settings):
    """Override values with @pytest.mark.settings(name=value)."""
    marker = request.node.get_closest_marker("settings")
    overrides = marker.kwargs if marker else {}
    key_prefix = f"{REDIS_KEY_PREFIX}{uuid4().hex}:"
    return base_settings.model_copy(update={"redis_key_prefix": key_prefix, **overrides})


@pytest.fixture
def clock():
    return FakeClock(datetime(2027, 1, 13, 12, tzinfo=UTC))


@pytest.fixture
def email_sender():
    return FakeEmailSender()


@pytest.fixture
def file_storage(tmp_path):
    return LocalFileStorage(tmp_path)


@pytest.fixture
def job_queue():
    return FakeJobQueue()


@pytest.fixture
def live_updates():
    return FakeLiveUpdates()


@pytest.fixture
def language_model():
    return FakeLanguageModel()


@pytest.fixture
def purchase_verifier():
    return RejectingPurchaseVerifier()


@pytest.fixture
def adapters(
    clock, email_sender, file_storage, job_queue, language_model, live_updates, purchase_verifier
):
    return Adapters(
        clock=clock,
        email_sender=email_sender,
        file_storage=file_storage,
        job_queue=job_queue,
        language_model=language_model,
        live_updates=live_updates,
        purchase_verifier=purchase_verifier,
    )


@pytest.fixture
def app(migrated_database, settings, adapters):  # noqa: ARG001
    app = create_app(settings, adapters)
    app.test_client_class = IsolatedClient
    with app.app_context():
        yield app
        db.session.rollback()
        db.session.execute(DELETE_TEST_DATA)
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def user(app):  # noqa: ARG001
    return create_user()


@pytest.fixture
def headers(user):
    return create_auth_headers(user)


@pytest.fixture
def run_task(app):
    """Return a function that runs a Celery task by name, as the worker would."""
    celery = create_celery(app)
    celery.loader.import_default_modules()

    def run_named_task(task_name, *arguments):
        db.session.rollback()
        celery.tasks[task_name](*arguments)

    return run_named_task


@pytest.fixture
def run_jobs(job_queue, run_task):
    """Return a function that runs the enqueued jobs until the queue is empty."""

    def run_enqueued_jobs():
        while job_queue.jobs:
            task_name, arguments = job_queue.jobs.pop(0)
            run_task(task_name, *arguments)

    return run_enqueued_jobs
