"""In-memory adapters that record their calls."""

from collections import namedtuple
from datetime import timedelta

from understory.adapters.email import EmailDeliveryError

SentEmail = namedtuple("SentEmail", "recipient subject text")


class FakeClock:
    def __init__(self, now):
        self.now = now

    def get_current_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeEmailSender:
    def __init__(self):
        self.sent_emails = []
        self.is_refusing = False

    def send_email(self, recipient, subject, text):
        if self.is_refusing:
            raise EmailDeliveryError
        self.sent_emails.append(SentEmail(recipient, subject, text))


class FakeJobQueue:
    def __init__(self):
        self.jobs = []

    def enqueue_job(self, task_name, *arguments):
        self.jobs.append((task_name, arguments))


class FakeLiveUpdates:
    def __init__(self):
        self.published_changes = []
        self.disconnected_token_hashes = []
        self.disconnected_user_ids = []

    def publish_change(self, user_id, version):
        self.published_changes.append((user_id, version))

    def disconnect_session(self, token_hash):
        self.disconnected_token_hashes.append(token_hash)

    def disconnect_user(self, user_id):
        self.disconnected_user_ids.append(user_id)
