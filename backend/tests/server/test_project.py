"""Checks that generated files, documented settings and import rules match the code."""

import re
import subprocess
import sys
from pathlib import Path

import pytest
from pydantic import ValidationError

from understory.jobs.celery_app import BEAT_SCHEDULE, create_celery
from understory.settings import Settings, StorageSettings

BACKEND_DIRECTORY = Path(__file__).parents[2]


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_imports_follow_the_layer_contracts():
    command = [Path(sys.executable).with_name("lint-imports"), "--no-cache"]

    result = subprocess.run(  # noqa: S603
        command, cwd=BACKEND_DIRECTORY, capture_output=True, text=True, check=False
    )

    assert result.returncode == 0, result.stdout


def test_every_scheduled_task_is_registered(app):
    celery = create_celery(app)
    celery.loader.import_default_modules()

    assert {entry["task"] for entry in BEAT_SCHEDULE.values()} <= celery.tasks.keys()


@pytest.mark.parametrize("path", [".env.example", "docs/deployment.md"])
def test_every_setting_is_documented(path):
    names = {name.upper() for name in Settings.model_fields | StorageSettings.model_fields}

    words = re.findall(r"\w+", (BACKEND_DIRECTORY.parent / path).read_text(encoding="utf-8"))

    assert names - set(words) == set()


@pytest.mark.parametrize("name", ["llm_base_url", "smtp_host", "secret_key", "encryption_keys"])
def test_required_setting_has_no_default(base_settings, monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        Settings(**base_settings.model_dump(exclude={name}))


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("encryption_keys", "secret-value"),
        ("secret_key", "secret-value"),
        ("database_url", "mysql://secret-value"),
    ],
)
def test_invalid_secret_is_refused_without_being_printed(base_settings, name, value):
    with pytest.raises(ValidationError, match=name) as error:
        Settings(**base_settings.model_dump() | {name: value})

    assert value not in str(error.value)
