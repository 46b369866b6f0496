"""Rate limits, counted in Redis under hashed keys."""

from contextlib import suppress

from flask import Flask, current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse_many
from redis import RedisError

from understory.errors import ApiError, ErrorCode
from understory.services.keyed_hash import compute_keyed_hash
from understory.settings import Settings

# Some limits are counted while the user's row is locked and a database connection is held.
REDIS_TIMEOUT_SECONDS = 1


def register_rate_limiter(app: Flask, settings: Settings) -> None:
    app.extensions["rate_limiter"] = Limiter(
        get_remote_address,
        app=app,
        storage_uri=settings.redis_url,
        storage_options={
            "key_prefix": f"{settings.redis_key_prefix}limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )


def enforce_rate_limit(scope: str, limits: str, subject: str) -> None:
    """Count one use of scope by subject; raise rate_limited above limits, as in "5 per hour"."""
    limiter: Limiter = current_app.extensions["rate_limiter"]
    subject_hash = compute_keyed_hash(scope, subject)
    if not all(limiter.limiter.hit(limit, scope, subject_hash) for limit in parse_many(limits)):
        raise ApiError(ErrorCode.RATE_LIMITED)


def enforce_rate_limit_if_available(scope: str, limits: str, subject: str) -> None:
    """Enforce limits unless Redis is down; for a member's action that an outage must not refuse."""
    with suppress(RedisError):
        enforce_rate_limit(scope, limits, subject)
