"""Development entry point: python -m dev.main <prepare | api | worker | scheduler | model>."""

import logging
import os

import click
import flask_migrate
from celery.signals import worker_shutting_down
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.controls import create_controls
from dev.database import create_database
from dev.seeds.accounts import seed_test_accounts
from dev.settings import DevSettings, load_settings
from dev.stand_in_model.server import create_stand_in_app
from understory.jobs.celery_app import create_celery
from understory.settings import Settings
from understory.structured_logging import configure_logging


@click.group()
def main() -> None:
    configure_logging(load_settings().log_level)
    # Their routine lines would bury the API's own request log and the sign-in codes.
    for logger_name in ("alembic", "celery", "httpx2", "kombu", "werkzeug"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)


@main.command("prepare")
@click.option("--reset", is_flag=True, help="Delete the database and the Redis keys first.")
@click.option("--seed", is_flag=True, help="Create the test accounts that do not exist.")
def prepare_storage(*, reset: bool, seed: bool) -> None:
    """Create and migrate the database."""
    settings = load_settings()
    _prepare_redis(settings, should_reset=reset)
    try:
        create_database(settings.database_url, should_reset=reset)
    except OperationalError as error:
        raise click.ClickException("PostgreSQL is not reachable; check DATABASE_URL.") from error
    with create_dev_app().app_context():
        flask_migrate.upgrade()
        if seed:
            seed_test_accounts()


@main.command("api")
def serve_api() -> None:
    """Serve the API and its live updates."""
    dev_settings = DevSettings()
    app = create_dev_app()
    make_server(dev_settings.api_host, dev_settings.api_port, app, threaded=True).serve_forever()


@main.command("worker")
def run_worker() -> None:
    """Run the jobs."""
    # Exit without waiting for slow model calls; the scheduler enqueues unfinished jobs again.
    worker_shutting_down.connect(lambda **_: os._exit(0), weak=False)
    create_celery(create_dev_app()).worker_main(["--quiet", "worker"])


@main.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic jobs."""
    create_celery(create_dev_app()).start(["--quiet", "beat"])


@main.command("model")
def serve_model() -> None:
    """Serve the stand-in model and the development controls on loopback."""
    port = DevSettings().model_port
    app = create_stand_in_app()
    app.register_blueprint(create_controls(create_dev_app()))
    print(f"Stand-in model (fixed templates, not an AI) on http://127.0.0.1:{port}", flush=True)
    make_server("127.0.0.1", port, app, threaded=True).serve_forever()


def _prepare_redis(settings: Settings, *, should_reset: bool) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        try:
            redis.ping()
        except RedisError as error:
            raise click.ClickException("Redis is not reachable; check REDIS_URL.") from error
        if should_reset:
            for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
                redis.delete(key)


if __name__ == "__main__":
    main()
