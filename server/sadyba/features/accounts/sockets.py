"""Authenticates each socket and authorizes each room that it joins."""

from typing import cast
from uuid import UUID

from flask import request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import join_room, leave_room, rooms
from jwt import PyJWTError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ApiError
from sadyba.core.messaging.realtime import (
    get_household_room,
    get_role_room,
    get_town_room,
    get_user_room,
    room_scopes,
    socketio,
)
from sadyba.features.accounts.authentication import list_actors
from sadyba.features.accounts.models import SocketConnection
from sadyba.features.accounts.socket_leases import open_socket_ids, start_renewal_loop


def get_socket_id() -> str:
    return cast(str, vars(request)["sid"])


def authenticate_socket(auth: object) -> list[Actor]:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        claims = decode_token(str(token))
    except (PyJWTError, JWTExtendedException):
        return []
    return list_actors(UUID(claims["sub"]), lock=True)


@socketio.on("connect")
def handle_connect(auth: object = None) -> None:
    """Join the rooms of every membership, so that an alarm arrives whichever one is selected."""
    actors = authenticate_socket(auth)
    if not actors:
        raise SocketRefusedError("unauthorized")
    db.session.add(SocketConnection(socket_id=get_socket_id(), session_id=actors[0].session_id))
    commit_transaction()
    open_socket_ids.add(get_socket_id())
    start_renewal_loop()
    for actor in actors:
        join_room(get_user_room(actor.id))
        join_room(get_town_room(actor.town_id))
        join_room(get_role_room(actor.town_id, actor.role))
        if actor.household_id:
            join_room(get_household_room(actor.household_id))


@socketio.on("disconnect")
def handle_disconnect(_reason: object = None) -> None:
    socket_id = get_socket_id()
    open_socket_ids.discard(socket_id)
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))
    commit_transaction()


def can_read_record(actor: Actor, room: str) -> bool:
    prefix, _separator, suffix = room.partition(":")
    if prefix not in room_scopes:
        return False
    try:
        record_id = UUID(suffix)
        room_scopes[prefix](actor, record_id)
    except (ApiError, ValueError):
        return False
    # Events go to the canonical spelling of the id, so any other room would receive none.
    return suffix == str(record_id)


def can_join_room(room: str) -> bool:
    connection = db.session.get(SocketConnection, get_socket_id())
    actors = list_actors(connection.session_id) if connection else []
    return any(can_read_record(actor, room) for actor in actors)


@socketio.on("join")
def handle_join(room: object = None) -> dict[str, bool]:
    is_allowed = isinstance(room, str) and (room in rooms() or can_join_room(room))
    if is_allowed:
        join_room(str(room))
    return {"ok": is_allowed}


@socketio.on("leave")
def handle_leave(room: object = None) -> None:
    if isinstance(room, str) and room.partition(":")[0] in room_scopes:
        leave_room(room)
