"""A temporary PostgreSQL cluster, run from the programs that pg_config locates."""

import os
import shutil
import signal
import subprocess
from pathlib import Path

from dev.production_stack.processes import ServerProcess, find_free_port

ROLE_NAME = "understory"


class PostgresqlCluster:
    def __init__(self, directory: Path) -> None:
        output = subprocess.check_output(["pg_config", "--bindir"], text=True)  # noqa: S607
        self._programs = Path(output.strip())
        self._directory = directory
        self._user = "nobody" if os.geteuid() == 0 else None  # PostgreSQL refuses to run as root.
        port = find_free_port()
        self.url = f"postgresql://{ROLE_NAME}@127.0.0.1:{port}/postgres"
        self.server = ServerProcess(
            "postgresql",
            [self._programs / "postgres", "-D", "data", "-h", "127.0.0.1", "-k", "", f"-p{port}"],
            directory,
            is_ready=lambda: self._run_program("pg_isready", "-d", self.url).returncode == 0,
            user=self._user,
            # Immediate shutdown: every backend aborts, and the next start runs crash recovery.
            kill_signal=signal.SIGQUIT,
        )

    def create(self) -> None:
        """Replace the data directory with an empty cluster and start it."""
        self.server.kill()
        shutil.rmtree(self._directory / "data", ignore_errors=True)
        shutil.chown(self._directory, self._user or os.geteuid())
        options = ["--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        self._run_program("initdb", *options, "-U", ROLE_NAME, "data").check_returncode()
        self.server.start()

    def write_backup(self) -> None:
        self._run_program("pg_dump", "-Fc", "-f", "backup", "-d", self.url).check_returncode()

    def restore_backup(self) -> None:
        self.create()
        self._run_program("pg_restore", "-d", self.url, "backup").check_returncode()

    def _run_program(self, name: str, *arguments: str) -> subprocess.CompletedProcess[bytes]:
        return subprocess.run(  # noqa: S603
            [self._programs / name, *arguments],
            cwd=self._directory,
            env={},
            user=self._user,
            stdout=subprocess.DEVNULL,
            check=False,
        )
