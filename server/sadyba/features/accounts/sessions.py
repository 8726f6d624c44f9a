"""Session rows and the bearer tokens that name them."""

from collections.abc import Sequence
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, delete, select, update

from sadyba.core.db.database import acquire_lock, db
from sadyba.core.messaging.realtime import disconnect_socket
from sadyba.features.accounts.models import SocketConnection, User, UserSession
from sadyba.integrations.push_gateway import PushPlatform


def create_session(user: User, device_name: str | None = None) -> UserSession:
    session = UserSession(account_id=user.account_id, user_id=user.id, device_name=device_name)
    db.session.add(session)
    db.session.flush()
    return session


def create_token(session: UserSession) -> str:
    return str(create_access_token(str(session.id), expires_delta=False))


def close_sockets(*conditions: ColumnElement[bool]) -> None:
    """Disconnect the matching sessions. One that is still valid reconnects to its current rooms."""
    socket_ids = select(SocketConnection.socket_id).join(UserSession).where(*conditions)
    for socket_id in db.session.scalars(socket_ids):
        disconnect_socket(socket_id)


def end_sessions(*conditions: ColumnElement[bool]) -> Sequence[UUID]:
    """Delete the matching sessions with their push tokens and sockets. Return their ids."""
    session_ids = db.session.scalars(
        select(UserSession.id).where(*conditions).with_for_update()
    ).all()
    close_sockets(UserSession.id.in_(session_ids))
    db.session.execute(delete(UserSession).where(UserSession.id.in_(session_ids)))
    return session_ids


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
