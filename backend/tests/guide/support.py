"""A scriptable language model, and a client for the routes that start model jobs."""

import json
from pathlib import Path

from sqlalchemy import select

from dev.stand_in_model.replies import parse_prompt_data, write_output
from tests.factories import create_auth_headers, generate_id
from understory.adapters.language_model import ModelUnavailableError
from understory.models import db

PERSONAS = json.loads((Path(__file__).parents[2] / "dev" / "personas.json").read_text("utf-8"))
CRISIS_TEXT = "I don’t want to be alive anymore, and I mean it."
OUTAGE = [ModelUnavailableError("status_code=503")] * 3


class FakeLanguageModel:
    """Answers as the stand-in does, after consuming one item of script per call.

    An item is a raw reply, an error to raise, a dictionary of fields that override the
    stand-in's, or a function to call while the request is in flight.
    """

    def __init__(self):
        self.requests = []
        self.script = []

    def generate_json(self, request):
        self.requests.append(request)
        item = self.script.pop(0) if self.script else {}
        if isinstance(item, Exception):
            raise item
        if isinstance(item, str):
            return item
        if callable(item):
            item()
        output = write_output(request.schema_name, self.last_data)
        overrides = item if isinstance(item, dict) else {}
        return json.dumps(output.model_dump(mode="json", by_alias=True) | overrides)

    @property
    def last_prompt(self):
        return self.requests[-1].user_prompt

    @property
    def last_data(self):
        return parse_prompt_data(self.requests[-1].schema_name, self.last_prompt)


def build_answers(persona=PERSONAS[0], **replacements):
    texts = {
        f"{root}_{number}": text
        for root, root_texts in persona["answers"].items()
        for number, text in enumerate(root_texts, start=1)
    }
    return [{"questionId": key, "text": text} for key, text in (texts | replacements).items()]


class Member:
    def __init__(self, app, user):
        self.user = user
        self._app = app
        self._user_id = user.id
        self.headers = create_auth_headers(user)

    def post_json(self, path, **body):
        return self._app.test_client().post(path, json=body, headers=self.headers)

    def send_message(self, text="Where do I start?", message_id=None):
        return self.post_json("/chat", id=message_id or generate_id(), text=text)

    def send_messages(self, message_count):
        return [self.send_message().status_code for _ in range(message_count)]

    def submit_assessment(self, answers=None, assessment_id=None):
        return self.post_json(
            "/reports",
            assessmentId=assessment_id or generate_id(),
            answers=answers or build_answers(),
        )

    def request_reflection(self, entry, request_id=None):
        return self.post_json("/reflect", id=request_id or generate_id(), entryId=entry.id)

    def request_steps(self, goal, request_id=None):
        return self.post_json("/goal-steps", id=request_id or generate_id(), goalId=goal.id)

    def request_letter(self):
        return self.post_json("/letters", id=generate_id())

    def list_rows(self, model, order_column="version"):
        db.session.rollback()
        query = select(model).filter_by(user_id=self._user_id).order_by(order_column)
        return db.session.scalars(query).all()

    def get_only_row(self, model):
        (row,) = self.list_rows(model)
        return row

    def pull_fields(self, entity, since=0):
        response = self._app.test_client().get(f"/changes?since={since}", headers=self.headers)
        return [row["fields"] for row in response.json["rows"] if row["entity"] == entity]
