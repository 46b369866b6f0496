import sqlite3
from contextlib import closing
from threading import Thread

import pytest
from sqlalchemy import exc

from understory.models.connection_pool import FairQueuePool


@pytest.fixture
def pool():
    with closing(sqlite3.connect(":memory:", check_same_thread=False)) as connection:
        yield FairQueuePool(lambda: connection, pool_size=1, max_overflow=0, timeout=1)


def record_checkout(pool, names, name):
    with closing(pool.connect()):
        names.append(name)


def test_thread_that_returns_a_connection_does_not_overtake_a_waiting_one(pool):
    names = []
    waiting_thread = Thread(target=record_checkout, args=[pool, names, "waiting"])
    with closing(pool.connect()):
        waiting_thread.start()
        waiting_thread.join(timeout=0.3)

    record_checkout(pool, names, "returning")

    waiting_thread.join()
    assert names == ["waiting", "returning"]


def test_exhausted_pool_times_out(pool):
    with closing(pool.connect()), pytest.raises(exc.TimeoutError):
        pool.connect()
