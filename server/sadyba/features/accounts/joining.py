"""Turns an invite into a membership, at sign-in or for a signed-in account."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor, Role
from sadyba.core.db.audit import record_changes
from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ConflictError, InvalidFieldError, RateLimitError
from sadyba.core.time.clock import get_day_bounds, get_now
from sadyba.features.accounts.audit import describe_joining
from sadyba.features.accounts.authentication import build_refusal
from sadyba.features.accounts.codes import count_failures, lock_email, record_failure
from sadyba.features.accounts.events import publish_member_change
from sadyba.features.accounts.invites import check_member_limits, revoke_invites
from sadyba.features.accounts.memberships import lock_accounts, lock_town_memberships
from sadyba.features.accounts.models import Account, FailureKind, Invite, User, UserSession
from sadyba.features.accounts.queries import IS_MEMBER, match_active_memberships
from sadyba.features.accounts.sessions import close_sockets
from sadyba.features.towns.models import House, Town

MAX_INVITE_FAILURES_PER_HOUR = 10


def load_invite(email: str, code: str) -> Invite:
    """Find the invite and lock its town's memberships. An unknown `code` counts against `email`."""
    failure_count = count_failures(email, FailureKind.INVITE, timedelta(hours=1))
    if failure_count >= MAX_INVITE_FAILURES_PER_HOUR:
        message = _(
            "%(count)s wrong invite codes. Try again in an hour.",
            count=MAX_INVITE_FAILURES_PER_HOUR,
        )
        raise RateLimitError("too_many_invite_failures", message)

    invite = db.session.scalar(select(Invite).where(Invite.code == code))
    if invite is None:
        record_failure(email, FailureKind.INVITE)
        message = _("We don't know this invite code. Check it and try again.")
        raise InvalidFieldError("inviteCode", message, "invite_invalid")
    lock_town_memberships(invite.town_id)
    return invite


def check_not_member(invite: Invite, account: Account) -> None:
    """An account has one membership in a house, and each staff role once in a town."""
    is_same = User.house_id == invite.house_id if invite.house_id else User.role == invite.role
    statement = select(User.id).where(
        User.account_id == account.id, User.town_id == invite.town_id, IS_MEMBER, is_same
    )
    if db.session.scalar(statement):
        raise ConflictError("already_member", _("You already have the access this invite gives."))


def create_membership(invite: Invite, account: Account) -> User:
    user = User(account=account, town_id=invite.town_id, house_id=invite.house_id, role=invite.role)
    if invite.end_date:
        timezone = ZoneInfo(db.session.get_one(Town, invite.town_id).timezone)
        user.end_date = invite.end_date
        user.ends_at = get_day_bounds(invite.end_date, timezone)[1]
    db.session.add(user)
    db.session.flush()
    return user


def redeem_invite(invite: Invite, account: Account) -> User:
    """Return the membership that `invite` gives the locked `account`, also on a retry."""
    household_id = db.session.scalar(
        select(House.household_id)
        .where(House.id == invite.house_id)
        .with_for_update(key_share=True)
    )
    db.session.refresh(invite, with_for_update=True)
    if invite.used_by:
        is_own = (User.id == invite.used_by) & (User.account_id == account.id)
        if user := db.session.scalar(select(User).where(is_own, match_active_memberships())):
            return user
        raise ConflictError("invite_used", _("This invite has already been used."))
    is_house_sold = invite.household_id != household_id
    if invite.revoked_at or invite.expires_at <= get_now() or is_house_sold:
        raise ConflictError(
            "invite_expired", _("This invite is no longer valid. Ask for a new one.")
        )
    check_not_member(invite, account)
    if invite.house_id:
        check_member_limits(invite.house_id, invite.role)

    user = create_membership(invite, account)
    invite.used_by = user.id
    record_changes(user.town_id, user.id, [describe_joining(user)])
    if invite.role is Role.OWNER:
        revoke_invites(Invite.house_id == invite.house_id, Invite.role == Role.OWNER)
    close_sockets(UserSession.account_id == account.id)
    publish_member_change(invite.town_id, household_id)
    return user


def add_membership(actor: Actor, invite_code: str) -> User:
    # Releases the account lock that authentication took, which comes after the town's.
    commit_transaction()
    lock_email(actor.email)
    invite = load_invite(actor.email, invite_code)
    accounts = lock_accounts(Account.id == actor.account_id)
    if not accounts:
        raise build_refusal(actor.session_id)
    return redeem_invite(invite, accounts[0])
