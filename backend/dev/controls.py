"""Routes with which a developer or a test moves the clock, runs a task or seeds an account."""

from http import HTTPStatus
from typing import Literal
from uuid import uuid4

from flask import Blueprint, Flask, request
from flask.typing import ResponseReturnValue
from pydantic import AwareDatetime, BaseModel

from dev.clock import AdjustableClock
from dev.seeds.accounts import seed_account
from dev.seeds.profiles import ProfileName
from understory.models import db
from understory.runtime import get_adapters, get_current_time, get_settings
from understory.schemas.account import Timezone
from understory.services.serialization import serialize_session_user
from understory.services.sessions import create_session

_TASK_NAMES = {
    "letters": "subscribers.schedule_letters",
    "subscriptions": "subscribers.publish_expired_subscriptions",
    "stale_jobs": "model_jobs.recover_stale_jobs",
}


class ClockControl(BaseModel):
    now: AwareDatetime | None


class SchedulerControl(BaseModel):
    task: Literal["letters", "subscriptions", "stale_jobs"]


class AccountControl(BaseModel):
    profile: ProfileName
    timezone: Timezone = "UTC"


def create_controls(api_app: Flask) -> Blueprint:
    """Return routes for the stand-in's server that act on the database and queue of api_app."""
    blueprint = Blueprint("controls", __name__, url_prefix="/controls")

    @blueprint.post("/clock")
    def set_clock() -> ResponseReturnValue:
        control = ClockControl.model_validate(request.get_json())
        with api_app.app_context():
            AdjustableClock(get_settings()).set_current_time(control.now)
        return "", HTTPStatus.NO_CONTENT

    @blueprint.post("/scheduler")
    def enqueue_periodic_task() -> ResponseReturnValue:
        control = SchedulerControl.model_validate(request.get_json())
        with api_app.app_context():
            get_adapters().job_queue.enqueue_job(_TASK_NAMES[control.task])
        return "", HTTPStatus.NO_CONTENT

    @blueprint.post("/accounts")
    def create_account() -> ResponseReturnValue:
        control = AccountControl.model_validate(request.get_json())
        email = f"member-{uuid4().hex[:8]}@example.com"
        with api_app.app_context():
            user = seed_account(email, control.profile, control.timezone)
            token = create_session(user.id)
            db.session.commit()
            session_user = serialize_session_user(user, get_current_time())
        return {"email": email, "token": token, "user": session_user.model_dump(mode="json")}

    return blueprint
