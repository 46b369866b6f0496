"""What a device does in the fault tests."""

from dev.production_stack.api_client import build_report_request
from dev.production_stack.processes import wait_until


def request_report(device):
    request = build_report_request()
    device.send_request("POST /reports", request).require_success()
    return request["assessmentId"]


def wait_for_reports(device):
    """Return the assessment id of each report, once there is one."""
    reports = wait_until(lambda: device.pull_rows("report"))
    return [report["fields"]["assessmentId"] for report in reports]


def pull_texts(device):
    return [entry["fields"]["text"] for entry in device.pull_rows("journalEntry")]
