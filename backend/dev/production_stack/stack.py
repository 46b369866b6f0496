"""A release of the server with every dependency, all on loopback and all temporary."""

import re
import secrets
import shutil
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, closing, contextmanager, suppress
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from cryptography.fernet import Fernet

from dev.loopback import ObjectStoreServer, SmtpServer, serve_in_thread
from dev.production_stack.api_client import ApiClient
from dev.production_stack.model_server import BlockableModel
from dev.production_stack.postgresql import PostgresqlCluster
from dev.production_stack.processes import ServerProcess, find_free_port, is_listening

BACKEND_DIRECTORY = Path(__file__).parents[2]


class ProductionStack:
    """The production processes run from a copy of the files that docs/deployment.md lists."""

    def __init__(self, resources: ExitStack, settings: Mapping[str, str]) -> None:
        self._resources = resources
        self.directory = self._copy_release()
        self.port = find_free_port()
        self.postgresql = PostgresqlCluster(self._create_directory())
        redis_port = find_free_port()
        self.redis = ServerProcess(
            "redis",
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            self.directory,
            is_ready=lambda: is_listening(redis_port),
        )
        self.model = BlockableModel()
        self.smtp = resources.enter_context(serve_in_thread(SmtpServer()))
        self._object_store = resources.enter_context(serve_in_thread(ObjectStoreServer()))
        resources.enter_context(serve_in_thread(self.model.server))
        resources.callback(self.model.release_calls)

        self.environment = {**self._build_environment(redis_port), **settings}
        self.api = self._define_process("api", "gunicorn", "--bind", f"127.0.0.1:{self.port}")
        self.api.is_ready = self._is_api_healthy
        celery_command = ["celery", "--app", "understory.worker"]
        self.worker = self._define_process("worker", *celery_command, "worker")
        self.scheduler = self._define_process("scheduler", *celery_command, "beat")
        for process in (self.postgresql.server, self.redis, *self.application_processes):
            resources.callback(process.kill)

    @property
    def application_processes(self) -> list[ServerProcess]:
        return [self.scheduler, self.worker, self.api]

    def start_application(self) -> None:
        for process in self.application_processes:
            process.start()

    def kill_application(self) -> None:
        for process in self.application_processes:
            process.kill()

    def run_flask_command(self, *arguments: str) -> None:
        command = self._define_process("flask", "flask", "--app", "understory.wsgi", *arguments)
        if command.spawn().wait() != 0:
            raise subprocess.SubprocessError(command.log_path.read_text())

    def create_client(self, token: str = "") -> ApiClient:
        client = ApiClient(self.port, token)
        self._resources.callback(client.connection.close)
        return client

    def read_sign_in_code(self) -> str:
        """Return the code in the latest email."""
        return str(re.findall(r"code is (\d+)", self.smtp.messages[-1].decode())[0])

    def sign_in(self) -> ApiClient:
        """Return the client of a new member who has consented to AI."""
        client = self.create_client()
        email = f"{uuid4().hex}@example.com"
        client.send_request("POST /auth/request-code", {"email": email}).require_success()
        body = {"email": email, "code": self.read_sign_in_code(), "timezone": "UTC"}
        client.token = client.send_request("POST /auth/verify", body).json["token"]
        client.send_request("PATCH /account", {"aiConsent": True}).require_success()
        return client

    def _is_api_healthy(self) -> bool:
        client = ApiClient(self.port)
        with closing(client.connection), suppress(ConnectionError):
            return client.send_request("GET /health").status == HTTPStatus.OK
        return False

    def _create_directory(self) -> Path:
        return Path(self._resources.enter_context(TemporaryDirectory(prefix="understory-")))

    def _copy_release(self) -> Path:
        directory = self._create_directory()
        shutil.copytree(BACKEND_DIRECTORY / "understory", directory / "understory")
        shutil.copytree(BACKEND_DIRECTORY / "migrations", directory / "migrations")
        shutil.copy(BACKEND_DIRECTORY / "gunicorn.conf.py", directory)
        return directory

    def _define_process(self, name: str, module: str, *arguments: str) -> ServerProcess:
        command = [sys.executable, "-m", module, *arguments]
        return ServerProcess(name, command, self.directory, environment=self.environment)

    def _build_environment(self, redis_port: int) -> dict[str, str]:
        return {
            "DATABASE_URL": self.postgresql.url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "SECRET_KEY": secrets.token_hex(),
            "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.smtp.server_address[1]),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "Understory <hello@example.com>",
            "LLM_BASE_URL": f"http://127.0.0.1:{self.model.server.port}/v1",
            "LLM_MODEL": "stand-in",
            "LLM_API_KEY": "stand-in",
            "LLM_PROVIDER_NAME": "Stand-in",
            "S3_BUCKET": "exports",
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{self._object_store.server_address[1]}",
            "S3_ACCESS_KEY_ID": "understory",
            "S3_SECRET_ACCESS_KEY": secrets.token_hex(),
            "AWS_EC2_METADATA_DISABLED": "true",
        }


@contextmanager
def run_production_stack(**settings: str) -> Iterator[ProductionStack]:
    """Yield a migrated, running stack. settings are environment variables of its application."""
    with ExitStack() as resources:
        stack = ProductionStack(resources, settings)
        stack.postgresql.create()
        stack.redis.start()
        stack.run_flask_command("db", "upgrade")
        stack.start_application()
        yield stack
