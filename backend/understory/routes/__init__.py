"""HTTP routes: each validates its input, calls one service and returns a response model."""

from understory.routes import account, auth, health, sync

BLUEPRINTS = (
    account.blueprint,
    auth.blueprint,
    health.blueprint,
    sync.blueprint,
)
