"""A connection pool that serves waiting threads in turn."""

import logging
from threading import RLock
from typing import Any

from sqlalchemy import QueuePool, exc
from sqlalchemy.pool import ConnectionPoolEntry

# A pool logs under its own module, so it does not inherit this level from "sqlalchemy".
logging.getLogger(__name__).setLevel(logging.WARNING)


class FairQueuePool(QueuePool):
    """Lets one thread at a time wait for a connection; the others wait for that turn.

    In QueuePool, a thread that returns a connection and asks again overtakes the thread that it
    woke, which goes to the back. Under load, some requests then wait until they time out.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(*args, **kwargs)
        self._turn_lock = RLock()  # QueuePool._do_get calls itself.

    def _do_get(self) -> ConnectionPoolEntry:
        if not self._turn_lock.acquire(timeout=self.timeout()):
            raise exc.TimeoutError(f"No connection was free within {self.timeout()} seconds.")
        try:
            return super()._do_get()
        finally:
            self._turn_lock.release()
