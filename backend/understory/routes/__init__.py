"""HTTP routes: each validates its input, calls one service and returns a response model."""

from understory.routes import (
    account,
    auth,
    chat,
    content_reports,
    goal_steps,
    health,
    letters,
    paths,
    reflections,
    reports,
    subscription,
    sync,
)

BLUEPRINTS = (
    account.blueprint,
    auth.blueprint,
    chat.blueprint,
    content_reports.blueprint,
    goal_steps.blueprint,
    health.blueprint,
    letters.blueprint,
    paths.blueprint,
    reflections.blueprint,
    reports.blueprint,
    subscription.blueprint,
    sync.blueprint,
)
