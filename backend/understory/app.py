"""The application factory."""

from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from understory import commands
from understory.models import db
from understory.models.connection_pool import FairQueuePool
from understory.models.encryption import create_cipher
from understory.routes import BLUEPRINTS
from understory.routes.error_handlers import register_error_handlers
from understory.routes.live_updates import register_live_updates
from understory.routes.request_logging import register_request_logging
from understory.runtime import Adapters
from understory.services.rate_limits import register_rate_limiter
from understory.settings import Settings

MAX_BODY_BYTES = 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# The timeout frees a user's lock whose holder lost power or network, and so never disconnects.
DATABASE_SESSION_OPTIONS = "-c timezone=UTC -c idle_in_transaction_session_timeout=60s"


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.extensions.update(settings=settings, adapters=adapters, cipher=create_cipher(settings))

    _register_database(app, settings)
    register_request_logging(app)
    register_error_handlers(app)
    register_rate_limiter(app, settings)
    CORS(app, origins=settings.cors_origins, expose_headers=["X-Request-Id"], max_age=3600)
    for blueprint in (*BLUEPRINTS, commands.blueprint):
        app.register_blueprint(blueprint)
    register_live_updates(app, settings)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _register_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "hide_parameters": True,
        "pool_pre_ping": True,  # Replaces connections that a PostgreSQL restart closed.
        "poolclass": FairQueuePool,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "connect_args": {"connect_timeout": 5, "options": DATABASE_SESSION_OPTIONS},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
