"""Turns a session and the selected membership into an Actor, or into the reason for refusal."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import Flask, Response, g, request
from flask_babel import gettext as _
from flask_jwt_extended import JWTManager
from jwt import Key
from sqlalchemy import ColumnElement, select, update

from sadyba.core.access import MEMBERSHIP_HEADER, Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import AnySelect, fetch_rows
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ApiError, ForbiddenError, UnauthorizedError
from sadyba.core.http.error_handlers import build_error_response
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import Account, EndedSession, EndReason, User, UserSession
from sadyba.features.accounts.queries import match_active_memberships
from sadyba.features.towns.models import House, Town

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(hours=1)
# A token never expires, so the leeway only admits one issued by a clock that is ahead of this one.
MAX_CLOCK_SKEW = timedelta(days=1)


class MembershipUnavailableError(ForbiddenError):
    """The same for an ended membership and for another account's, so it reveals neither."""

    def __init__(self) -> None:
        super().__init__("membership_ended", _("You no longer have access here."))


class NoMembershipsError(ApiError):
    status_code = 401

    def __init__(self, reason: EndReason) -> None:
        messages = {
            EndReason.REMOVED: _("The office or the owner of the house has ended your access."),
            EndReason.LEFT: _("You have left your last house or job."),
            EndReason.HOUSE_SOLD: _("Your house has passed to a new owner."),
            EndReason.EXPIRED: _("Your access had an end date, which has passed."),
            EndReason.ACCOUNT_DELETED: _("Your account has been deleted."),
        }
        super().__init__("no_memberships", messages[reason])


def match_live_session(session_id: UUID) -> ColumnElement[bool]:
    is_in_use = UserSession.last_used_at > get_now() - SESSION_IDLE_TIMEOUT
    return (UserSession.id == session_id) & is_in_use


def select_actors(session_id: UUID) -> AnySelect:
    """Select the fields of Actor and the session's `last_used_at`, oldest membership first."""
    return (
        select(
            User.id,
            User.account_id,
            UserSession.id.label("session_id"),
            UserSession.last_used_at,
            User.role,
            Account.language,
            Account.email,
            Account.display_name,
            Account.phone,
            User.town_id,
            Town.name.label("town_name"),
            Town.timezone.label("town_timezone"),
            User.house_id,
            House.address.label("house_number"),
            House.household_id,
        )
        .join_from(UserSession, Account)
        .join(User, User.account_id == Account.id)
        .join(Town, Town.id == User.town_id)
        .outerjoin(House, House.id == User.house_id)
        .where(match_live_session(session_id), match_active_memberships())
        .order_by(User.created_at, User.id)
    )


def list_actors(
    session_id: UUID, *conditions: ColumnElement[bool], lock: bool = False
) -> list[Actor]:
    """Return the active memberships of a live session's account that match `conditions`.

    With `lock`, ending the session or any of the memberships waits for this transaction.
    """
    statement = select_actors(session_id).where(*conditions)
    if lock:
        # A statement of its own, so that the next one sees a removal that this one waited for.
        account = select(Account.id).join(UserSession).where(UserSession.id == session_id)
        db.session.execute(account.with_for_update(read=True, key_share=True, of=Account))
        statement = statement.with_for_update(read=True, key_share=True, of=UserSession)
    rows = fetch_rows(statement)
    now = get_now()
    idle_durations = [now - row.pop("last_used_at") for row in rows]
    if any(duration >= LAST_USE_RESOLUTION for duration in idle_durations):
        db.session.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
        commit_transaction()
        return list_actors(session_id, *conditions, lock=lock)
    return [Actor(**row) for row in rows]


def load_actor(
    session_id: UUID, membership_id: UUID | None = None, *, lock: bool = False
) -> Actor | None:
    """Return the membership `membership_id`, by default the one that the session signed in with."""
    actors = list_actors(session_id, User.id == (membership_id or UserSession.user_id), lock=lock)
    return actors[0] if actors else None


def build_refusal(session_id: UUID) -> ApiError:
    """Explain why `load_actor` returned None."""
    if list_actors(session_id):
        return MembershipUnavailableError()
    if ended_session := db.session.get(EndedSession, session_id):
        return NoMembershipsError(ended_session.reason)
    # The last membership has reached `ends_at`, and the periodic task has not run yet.
    if db.session.scalar(select(UserSession.id).where(match_live_session(session_id))):
        return NoMembershipsError(EndReason.EXPIRED)
    return UnauthorizedError()


def require_actor(
    session_id: UUID, membership_id: UUID | None = None, *, lock: bool = False
) -> Actor:
    actor = load_actor(session_id, membership_id, lock=lock)
    if actor is None:
        raise build_refusal(session_id)
    return actor


def authenticate_request(session_id: UUID) -> Actor:
    lock = request.method != "GET"
    header = request.headers.get(MEMBERSHIP_HEADER)
    if header:
        try:
            membership_id = UUID(header)
        except ValueError:
            raise build_refusal(session_id) from None
        return require_actor(session_id, membership_id, lock=lock)
    if actor := load_actor(session_id, lock=lock):
        return actor
    if g.is_account_route and (actors := list_actors(session_id, lock=lock)):
        return actors[0]
    raise build_refusal(session_id)


def init_authentication(app: Flask) -> None:
    app.config["JWT_SECRET_KEY"] = Key.load(app.config["SECRET_KEY"], "HS256")
    app.config["JWT_DECODE_LEEWAY"] = MAX_CLOCK_SKEW.total_seconds()
    jwt = JWTManager(app)

    @jwt.user_lookup_loader
    def load_request_actor(_header: dict[str, Any], claims: dict[str, Any]) -> Actor:
        return authenticate_request(UUID(claims["sub"]))

    @jwt.unauthorized_loader
    @jwt.invalid_token_loader
    @jwt.expired_token_loader
    def reject_token(*_details: object) -> Response:
        return build_error_response(UnauthorizedError())
