"""Session rows and the bearer tokens that name them."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import Flask, Response, request
from flask_jwt_extended import JWTManager, create_access_token
from jwt import Key
from sqlalchemy import ColumnElement, delete, select, update

from sadyba.core.access import Actor
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.queries import AnySelect
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import UnauthorizedError
from sadyba.core.http.error_handlers import build_error_response
from sadyba.core.messaging.realtime import disconnect_socket
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import SocketConnection, User, UserSession
from sadyba.features.towns.models import House, Town
from sadyba.integrations.push_gateway import PushPlatform

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(hours=1)
# A token never expires, so the leeway only admits one issued by a clock that is ahead of this one.
MAX_CLOCK_SKEW = timedelta(days=1)


def select_actor(session_id: UUID) -> AnySelect:
    """Select the fields of Actor, and the session's `last_used_at`."""
    return (
        select(
            User.id,
            UserSession.id.label("session_id"),
            UserSession.last_used_at,
            User.role,
            User.language,
            User.email,
            User.display_name,
            User.phone,
            User.town_id,
            Town.name.label("town_name"),
            Town.timezone.label("town_timezone"),
            User.house_id,
            House.address.label("house_number"),
            House.household_id,
        )
        .join_from(UserSession, User)
        .join(Town, Town.id == User.town_id)
        .outerjoin(House, House.id == User.house_id)
        .where(UserSession.id == session_id, User.removed_at.is_(None))
    )


def load_actor(session_id: UUID, *, lock: bool = False) -> Actor | None:
    """Return the user of a live session. With `lock`, ending it waits for this transaction."""
    statement = select_actor(session_id)
    if lock:
        statement = statement.with_for_update(read=True, key_share=True, of=UserSession)
    row = db.session.execute(statement).first()
    if row is None:
        return None
    actor_fields = row._asdict()
    last_used_at = actor_fields.pop("last_used_at")
    now = get_now()
    if now - last_used_at >= SESSION_IDLE_TIMEOUT:
        return None
    if now - last_used_at >= LAST_USE_RESOLUTION:
        db.session.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
        commit_transaction()
        return load_actor(session_id, lock=lock)
    return Actor(**actor_fields)


def create_session(user: User, device_name: str | None = None) -> UserSession:
    session = UserSession(user_id=user.id, device_name=device_name)
    db.session.add(session)
    db.session.flush()
    return session


def create_token(session: UserSession) -> str:
    return str(create_access_token(str(session.id), expires_delta=False))


def end_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their push tokens, and close their sockets."""
    session_ids = db.session.scalars(
        select(UserSession.id).where(*conditions).with_for_update()
    ).all()
    for socket_id in db.session.scalars(
        select(SocketConnection.socket_id).where(SocketConnection.session_id.in_(session_ids))
    ):
        disconnect_socket(socket_id)
    db.session.execute(delete(UserSession).where(UserSession.id.in_(session_ids)))


def set_push_token(session_id: UUID, token: str | None, platform: PushPlatform | None) -> None:
    """Give `token` to one session and remove it from any other."""
    if token:
        acquire_lock(f"push_token:{token}")
        db.session.execute(
            update(UserSession).where(UserSession.push_token == token).values(push_token=None)
        )
    db.session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(push_token=token, push_platform=platform)
    )


def init_sessions(app: Flask) -> None:
    app.config["JWT_SECRET_KEY"] = Key.load(app.config["SECRET_KEY"], "HS256")
    app.config["JWT_DECODE_LEEWAY"] = MAX_CLOCK_SKEW.total_seconds()
    jwt = JWTManager(app)

    @jwt.user_lookup_loader
    def load_request_actor(_header: dict[str, Any], claims: dict[str, Any]) -> Actor | None:
        # The lock makes a concurrent member removal wait for this write and then clean it up.
        return load_actor(UUID(claims["sub"]), lock=request.method != "GET")

    @jwt.unauthorized_loader
    @jwt.invalid_token_loader
    @jwt.expired_token_loader
    @jwt.user_lookup_error_loader
    def reject_token(*_details: object) -> Response:
        return build_error_response(UnauthorizedError())
