"""Socket.IO events. They carry ids only and are published after the transaction commits."""

from collections.abc import Callable, Iterable
from functools import partial
from time import monotonic
from typing import Any, Literal
from uuid import UUID

from flask import Flask, current_app, g
from flask_socketio import SocketIO
from socketio import RedisManager, Server

from sadyba.config import Settings
from sadyba.core.access import Actor, Role
from sadyba.core.db.transaction import run_after_commit
from sadyba.core.messaging.redis import REDIS_CLIENT_OPTIONS

MAX_PACKET_BYTES = 4096
# Per request or task. While Redis is stalled, each message takes 2 s to fail.
MAX_PUBLISHING_SECONDS = 4
# Without long polling, a client needs no sticky session across workers.
ENGINE_OPTIONS: dict[str, Any] = {"transports": ["websocket"]}

socketio = SocketIO()

# For each room prefix that clients may join, a function that raises NotFoundError for an actor
# who may not see the record.
room_scopes: dict[str, Callable[[Actor, UUID], object]] = {}


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_town_room(town_id: UUID) -> str:
    return f"town:{town_id}"


def get_role_room(town_id: UUID, role: Role) -> str:
    return f"town:{town_id}:{role}"


def get_household_room(household_id: UUID) -> str:
    return f"household:{household_id}"


def get_publisher() -> Server:
    publisher: Server = current_app.extensions["socket_publisher"]
    return publisher


def publish_after_commit(send_message: Callable[[], object]) -> None:
    """Drop the message once publishing has taken MAX_PUBLISHING_SECONDS in this request or task.

    Otherwise a committed write with many messages would exceed the request's deadline.
    """

    def send_within_time_limit() -> None:
        elapsed_seconds = g.get("publishing_seconds", 0)
        if elapsed_seconds < MAX_PUBLISHING_SECONDS:
            started_at = monotonic()
            send_message()
            g.publishing_seconds = elapsed_seconds + monotonic() - started_at

    run_after_commit(send_within_time_limit)


def publish_event(event_name: str, rooms: Iterable[str], **ids: UUID) -> None:
    """Send `event_name` once to each socket in `rooms`. Keyword names are the payload's keys."""
    room_names = list(rooms)
    # An empty `to` would address every socket.
    if room_names:
        payload = {name: str(value) for name, value in ids.items()}
        publish_after_commit(partial(get_publisher().emit, event_name, payload, to=room_names))


def disconnect_socket(socket_id: str) -> None:
    publish_after_commit(partial(get_publisher().disconnect, socket_id))


def init_realtime(
    app: Flask, settings: Settings, async_mode: Literal["gevent", "threading"]
) -> None:
    channel = f"{settings.redis_key_prefix}:sockets"
    socketio.init_app(
        app,
        async_mode=async_mode,
        client_manager=RedisManager(settings.redis_url, channel=channel),
        # Sockets authenticate by token, never by cookie, and phones send arbitrary origins.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
        manage_session=False,
        **ENGINE_OPTIONS,
    )
    # The subscriber above blocks on reads by design; publishing needs its own timeouts.
    publishing_manager = RedisManager(
        settings.redis_url, channel=channel, write_only=True, redis_options=REDIS_CLIENT_OPTIONS
    )
    app.extensions["socket_publisher"] = Server(
        client_manager=publishing_manager, async_mode="threading"
    )
