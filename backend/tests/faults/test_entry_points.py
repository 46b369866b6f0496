import re
from dataclasses import replace

import pytest

from dev.production_stack.processes import find_free_port, wait_until
from dev.production_stack.stack import run_production_stack
from tests.faults.steps import request_report, wait_for_reports


@pytest.fixture(scope="module")
def stack():
    with run_production_stack(PYTHONPROFILEIMPORTTIME="1") as stack:
        yield stack


def list_imported_packages(process):
    return set(re.findall(r"^import time:.*\| +(\w+)", process.log_path.read_text(), re.MULTILINE))


def run_without_setting(process, setting_name):
    """Return the exit code and the output of a second instance of process."""
    instance = replace(
        process,
        name=f"{process.name}-without-{setting_name}",
        command=[re.sub(r":\d+$", f":{find_free_port()}", part) for part in process.command],
        environment=process.environment | {setting_name: ""},
    )
    try:
        return instance.spawn().wait(timeout=30), instance.log_path.read_text()
    finally:
        instance.kill()


def test_new_member_signs_in_and_receives_a_report(device):
    assessment_id = request_report(device)

    assert wait_for_reports(device) == [assessment_id]


def test_sandbox_receipt_is_refused(device):
    response = device.send_request("POST /subscription", {"receipt": "sandbox:yearly:now"})

    assert (response.status, response.json["code"]) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    ("process_name", "ready_message"),
    [("api", "/auth/verify"), ("worker", "ready."), ("scheduler", "beat: Starting")],
)
@pytest.mark.usefixtures("device")
def test_process_imports_no_development_code(stack, process_name, ready_message):
    process = getattr(stack, process_name)
    wait_until(lambda: ready_message in process.log_path.read_text())

    packages = list_imported_packages(process)

    assert "understory" in packages
    assert packages & {"dev", "tests", "benchmarks", "pytest", "hypothesis"} == set()


@pytest.mark.parametrize(
    ("process_name", "setting_name"),
    [
        ("api", "LLM_BASE_URL"),
        ("api", "SMTP_HOST"),
        ("api", "SECRET_KEY"),
        ("api", "ENCRYPTION_KEYS"),
        ("worker", "LLM_BASE_URL"),
        ("scheduler", "ENCRYPTION_KEYS"),
    ],
)
def test_process_refuses_to_start_without_a_setting(stack, process_name, setting_name):
    exit_code, output = run_without_setting(getattr(stack, process_name), setting_name)

    assert exit_code != 0
    assert f"{setting_name.lower()}\n  Field required" in output
