"""The stand-in model, served in this process so that its calls can be counted and blocked."""

import logging
from threading import Event

from werkzeug.serving import make_server

from dev.stand_in_model.server import create_stand_in_app


class BlockableModel:
    def __init__(self) -> None:
        logging.getLogger("werkzeug").setLevel(logging.WARNING)
        self._calls: list[None] = []  # list.append is atomic; += is not.
        self._is_open = Event()
        self._is_open.set()
        app = create_stand_in_app()
        app.before_request(self._record_call)
        self.server = make_server("127.0.0.1", 0, app, threaded=True)

    @property
    def call_count(self) -> int:
        return len(self._calls)

    def block_calls(self) -> None:
        self._is_open.clear()

    def release_calls(self) -> None:
        self._is_open.set()

    def _record_call(self) -> None:
        self._calls.append(None)
        self._is_open.wait()
