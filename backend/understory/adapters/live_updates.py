"""Live update interface and its Socket.IO adapter. Messages carry ids and versions only."""

from typing import Protocol

from socketio import RedisManager

from understory.settings import Settings

NAMESPACE = "/"


class LiveUpdates(Protocol):
    """Best-effort notifications: no method raises when the message cannot be delivered."""

    def publish_change(self, user_id: str, version: int) -> None:
        """Tell the user's connected devices to pull."""

    def disconnect_session(self, token_hash: str) -> None:
        """Close the connections that authenticated with this token."""

    def disconnect_user(self, user_id: str) -> None:
        """Close all connections of the user."""


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def get_session_room(token_hash: str) -> str:
    return f"session:{token_hash}"


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}live-updates"


class SocketIoLiveUpdates:
    """Publishes through Redis to every API process. RedisManager logs and drops a failure."""

    def __init__(self, settings: Settings) -> None:
        self._manager = RedisManager(
            settings.redis_url,
            channel=get_channel_name(settings),
            write_only=True,
            redis_options={"socket_connect_timeout": 0.5, "socket_timeout": 0.5},
        )

    def publish_change(self, user_id: str, version: int) -> None:
        self._manager.emit("changed", {"version": version}, NAMESPACE, get_user_room(user_id))

    def disconnect_session(self, token_hash: str) -> None:
        self._manager.close_room(get_session_room(token_hash), NAMESPACE)

    def disconnect_user(self, user_id: str) -> None:
        self._manager.close_room(get_user_room(user_id), NAMESPACE)
