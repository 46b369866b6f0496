from email import message_from_bytes

import pytest
from structlog.testing import capture_logs

from dev.loopback import SmtpServer, serve_in_thread
from tests.factories import generate_id
from tests.server.loopback import reserve_refusing_port
from tests.sync_client import SyncClient, build_habit_item
from understory.adapters.email import EmailDeliveryError, SmtpEmailSender
from understory.adapters.job_queue import CeleryJobQueue
from understory.adapters.live_updates import SocketIoLiveUpdates


@pytest.fixture
def smtp_server():
    with serve_in_thread(SmtpServer()) as server:
        yield server


def create_sender(settings, smtp_server, security="none"):
    values = {"smtp_port": smtp_server.server_address[1], "smtp_security": security}
    return SmtpEmailSender(settings.model_copy(update=values))


def test_email_reaches_the_smtp_server(settings, smtp_server):
    create_sender(settings, smtp_server).send_email("ana@example.com", "Subject", "Text")

    message = message_from_bytes(smtp_server.messages[0])
    assert (message["To"], message.get_payload()) == ("ana@example.com", "Text\r\n")


def test_refused_recipient_raises(settings, smtp_server):
    with pytest.raises(EmailDeliveryError):
        create_sender(settings, smtp_server).send_email("refused@example.com", "Subject", "Text")


def test_email_is_not_sent_in_clear_when_starttls_is_unavailable(settings, smtp_server):
    with pytest.raises(EmailDeliveryError):
        create_sender(settings, smtp_server, "starttls").send_email("a@example.com", "S", "Text")

    assert smtp_server.messages == []


class TestWhileRedisIsDown:
    @pytest.fixture
    def settings(self, settings):
        with reserve_refusing_port() as port:
            yield settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}"})

    @pytest.fixture
    def live_updates(self, settings):
        return SocketIoLiveUpdates(settings)

    def test_push_succeeds(self, client, headers):
        result = SyncClient(client, headers).push_item(build_habit_item(generate_id()))

        assert result["status"] == "applied"

    def test_sign_in_is_unavailable_and_not_unlimited(self, client):
        response = client.post("/auth/request-code", json={"email": "ana@example.com"})

        assert (response.status_code, response.json["code"]) == (503, "service_unavailable")

    def test_failed_enqueue_is_logged_and_not_raised(self, settings):
        with capture_logs() as logs:
            CeleryJobQueue(settings).enqueue_job("task", "id")

        assert [entry["event"] for entry in logs] == ["enqueue_failed"]
