"""Development entry point: python -m dev.main <prepare | api | worker | scheduler | model>."""

import click
import flask_migrate
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.database import create_database
from dev.settings import DevSettings, load_settings
from understory.jobs.celery_app import create_celery
from understory.settings import Settings
from understory.structured_logging import configure_logging


@click.group()
def main() -> None:
    configure_logging(load_settings().log_level)


@main.command()
@click.option("--reset", is_flag=True, help="Delete the database and the Redis keys first.")
def prepare(*, reset: bool) -> None:
    """Create and migrate the database."""
    settings = load_settings()
    _prepare_redis(settings, should_reset=reset)
    try:
        create_database(settings.database_url, should_reset=reset)
    except OperationalError as error:
        raise click.ClickException("PostgreSQL is not reachable; check DATABASE_URL.") from error
    with create_dev_app().app_context():
        flask_migrate.upgrade()


@main.command()
def api() -> None:
    """Serve the API and its live updates."""
    dev_settings = DevSettings()
    app = create_dev_app()
    make_server(dev_settings.api_host, dev_settings.api_port, app, threaded=True).serve_forever()


@main.command()
def worker() -> None:
    """Run the jobs."""
    create_celery(create_dev_app()).worker_main(["--quiet", "worker"])


@main.command()
def scheduler() -> None:
    """Enqueue the periodic jobs."""
    create_celery(create_dev_app()).start(["--quiet", "beat"])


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
