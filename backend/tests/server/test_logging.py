import json
import subprocess
import sys
from pathlib import Path

import pytest

from tests.full_account import MARKER

# Logging is configured per process, so each case runs in its own.
SCRIPT = """
import logging, sys, structlog
from understory.structured_logging import configure_logging

configure_logging("INFO")
try:
    raise KeyError(sys.argv[1])
except KeyError as error:
    {statement}
"""


@pytest.mark.parametrize(
    "statement",
    [
        "structlog.get_logger().exception('failed')",
        "logging.getLogger('celery').error('Task raised %r', error, exc_info=True)",
    ],
    ids=["application", "library"],
)
def test_exception_is_logged_with_its_type_and_without_its_message(statement):
    result = subprocess.run(  # noqa: S603
        [sys.executable, "-c", SCRIPT.format(statement=statement), MARKER],
        cwd=Path(__file__).parents[2],
        capture_output=True,
        text=True,
        check=True,
    )

    assert json.loads(result.stderr)["exception"][0]["type"] == "builtins.KeyError"
    assert MARKER not in result.stderr
