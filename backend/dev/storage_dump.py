"""Print each Redis command of this stack until standard input closes, then every database row."""

import sys
from threading import Thread

from redis import Redis
from redis.client import Monitor
from sqlalchemy import text

from dev.app import create_dev_app
from understory.models import Base, db
from understory.runtime import get_settings


def print_commands(monitor: Monitor, key_prefix: str) -> None:
    for event in monitor.listen():  # type: ignore[no-untyped-call]
        if key_prefix in event["command"]:
            sys.stdout.write(f"redis {event['command']!a}\n")


def print_rows() -> None:
    """Print each row as PostgreSQL stores it, without the column types that decrypt."""
    for table_name in Base.metadata.tables:
        query = text(f"SELECT stored_row::text FROM {table_name} stored_row")  # noqa: S608
        for row_text in db.session.scalars(query):
            sys.stdout.write(f"{table_name} {row_text}\n")


def main() -> None:
    with create_dev_app().app_context():
        settings = get_settings()
        client = Redis.from_url(str(settings.redis_url), socket_timeout=None)
        # The monitor is never closed: its thread blocks on the connection until the process ends.
        monitor = client.monitor().__enter__()  # type: ignore[no-untyped-call]
        arguments = (monitor, settings.redis_key_prefix)
        Thread(target=print_commands, args=arguments, daemon=True).start()
        sys.stdout.write("ready\n")
        sys.stdout.flush()
        sys.stdin.read()
        print_rows()


if __name__ == "__main__":
    main()
