"""Child processes that listen on loopback and end with their owner."""

import os
import random
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

Value = TypeVar("Value")

# Below the ephemeral range, so that no outgoing connection takes a port during a restart.
_CANDIDATE_PORTS = iter(random.sample(range(24_000, 32_768), k=8000))


def find_free_port() -> int:
    for port in _CANDIDATE_PORTS:
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port
    raise RuntimeError("No port from 24000 to 32767 is free.")


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(get_value: Callable[[], Value | None], timeout_seconds: float = 60) -> Value:
    """Return the first truthy result of get_value, or raise TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value} returned {value!r} for {timeout_seconds} seconds.")
        time.sleep(0.05)
    return value


@dataclass
class ServerProcess:
    """A restartable command. It runs in directory and appends its output to <name>.log there."""

    name: str
    command: Sequence[str | Path]
    directory: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def log_path(self) -> Path:
        return self.directory / f"{self.name}.log"

    def spawn(self) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(  # noqa: S603
                self.command,
                cwd=self.directory,
                env={"PATH": os.environ["PATH"], **self.environment},
                user=self.user,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        return self.process

    def start(self) -> None:
        process = self.spawn()
        wait_until(lambda: process.poll() is not None or self.is_ready())
        if process.returncode is not None:
            raise RuntimeError(f"{self.name} exited at startup:\n{self.log_path.read_text()}")

    def kill(self) -> None:
        """End the process and its children as a crash would, with no orderly shutdown."""
        if self.process is not None and self.process.poll() is None:
            os.killpg(self.process.pid, self.kill_signal)
            self.process.wait()
