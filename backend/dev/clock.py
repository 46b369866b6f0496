"""An adjustable clock that the API, the worker and the scheduler share through Redis."""

from datetime import UTC, datetime, timedelta

from redis import Redis

from understory.settings import Settings


class AdjustableClock:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._key = f"{settings.redis_key_prefix}clock-offset-seconds"

    def get_current_time(self) -> datetime:
        offset_seconds = float(self._redis.get(self._key) or 0)
        return datetime.now(UTC) + timedelta(seconds=offset_seconds)

    def set_current_time(self, now: datetime | None) -> None:
        """Continue from now in every process; None returns to system time."""
        if now is None:
            self._redis.delete(self._key)
        else:
            self._redis.set(self._key, (now - datetime.now(UTC)).total_seconds())
