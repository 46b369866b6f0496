"""The Socket.IO endpoint. Its one event, "changed", tells a device to pull."""

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from understory.adapters.live_updates import get_channel_name, get_session_room, get_user_room
from understory.errors import ApiError, ErrorCode
from understory.services.sessions import authenticate_token
from understory.settings import Settings

MAX_MESSAGE_BYTES = 4096


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects the clients of a closed room, in whichever API process holds them."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


def _authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise SocketRefusedError(ErrorCode.UNAUTHORIZED)
    try:
        identity = authenticate_token(token)
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    join_room(get_user_room(identity.user_id))
    join_room(get_session_room(identity.token_hash))


def register_live_updates(app: Flask, settings: Settings) -> None:
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs omit transports.
        app,
        client_manager=DisconnectingRedisManager(
            settings.redis_url, channel=get_channel_name(settings)
        ),
        async_mode="threading",
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # The token is sent explicitly, never as a cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socket_server.on_event("connect", _authenticate_socket)
