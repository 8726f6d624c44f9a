"""Removes members, changes a house's owner, transfers a house and deletes an account."""

from dataclasses import replace
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, select, update

from sadyba.core.access import MANAGERS, OWNERS, Actor, Role, require_role
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.queries import load_record
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ConflictError, UnauthorizedError
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.events import publish_member_change
from sadyba.features.accounts.models import Invite, User, UserSession
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.accounts.sessions import end_sessions
from sadyba.features.bills.operations import transfer_unpaid_bills
from sadyba.features.households.cleanup import end_member_records, erase_member_data
from sadyba.features.households.queries import build_member_scope
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def lock_memberships(actor: Actor) -> Actor:
    """Serialize the town's membership changes, and return `actor` as the previous one left it.

    Call it before any write. It first releases the lock that authentication took on the actor's
    session, because the current holder may be waiting to delete that session.
    """
    commit_transaction()
    acquire_lock(f"memberships:{actor.town_id}")
    role = db.session.scalar(select(User.role).where(User.id == actor.id, IS_MEMBER))
    if role is None:
        raise UnauthorizedError
    return replace(actor, role=role)


def lock_sessions(condition: ColumnElement[bool]) -> None:
    """Wait for the running writes of the users who match `condition`, and block their next ones.

    Every write locks its session and then its house, so the reverse order would deadlock.
    """
    statement = select(UserSession.id).join(User).where(condition)
    db.session.execute(statement.with_for_update(of=UserSession))


def load_member(actor: Actor, user_id: UUID) -> User:
    return load_record(User, User.id == user_id, build_member_scope(actor))


def list_member_ids(*conditions: ColumnElement[bool]) -> list[UUID]:
    return list(db.session.scalars(select(User.id).where(IS_MEMBER, *conditions)))


def revoke_invites(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Invite)
        .where(Invite.used_by.is_(None), Invite.revoked_at.is_(None), *conditions)
        .values(revoked_at=get_now())
    )


def end_memberships(user_ids: list[UUID]) -> None:
    revoke_invites(Invite.created_by.in_(user_ids))
    end_member_records(user_ids)
    # A statement, because a loaded User may predate a write that this removal waited for.
    db.session.execute(
        update(User)
        .where(User.id.in_(user_ids))
        .values(removed_at=get_now(), email=None, phone=None)
    )
    end_sessions(UserSession.user_id.in_(user_ids))


def check_removal(actor: Actor, member: User) -> None:
    is_other_user = User.id != member.id
    if member.role is Role.MANAGER and not list_member_ids(
        User.town_id == member.town_id, User.role == Role.MANAGER, is_other_user
    ):
        message = _("The town needs at least one manager. Invite another one first.")
        raise ConflictError("last_manager", message)
    is_owner_leaving = member.id == actor.id and member.role is Role.OWNER
    if is_owner_leaving and list_member_ids(User.house_id == member.house_id, is_other_user):
        message = _("First make another member of your household the owner.")
        raise ConflictError("owner_has_members", message)


def replace_household(house: House) -> None:
    """Hide the vacated house's records, except its unpaid bills, from whoever joins next."""
    house.household_id = uuid4()
    transfer_unpaid_bills(house)


def end_membership(actor: Actor, member: User) -> None:
    lock_sessions(User.id == member.id)
    house = load_house(actor, member.house_id, lock=True) if member.house_id else None
    check_removal(actor, member)
    end_memberships([member.id])
    if house and not list_member_ids(User.house_id == house.id):
        replace_household(house)
    publish_member_change(actor.town_id, house.household_id if house else None)


def remove_member(actor: Actor, user_id: UUID) -> None:
    actor = lock_memberships(actor)
    require_role(actor, OWNERS | MANAGERS)
    end_membership(actor, load_member(actor, user_id))


def delete_account(actor: Actor) -> None:
    actor = lock_memberships(actor)
    user = load_member(actor, actor.id)
    end_membership(actor, user)
    erase_member_data(user, actor.email)


def assign_owner(actor: Actor, user_id: UUID) -> None:
    """Make the member the owner of their house. The previous owner stays as a resident."""
    actor = lock_memberships(actor)
    # A retry by the previous owner succeeds, although a resident no longer sees the member.
    if actor.house_id and user_id in list_member_ids(
        User.house_id == actor.house_id, User.role == Role.OWNER
    ):
        return
    member = load_member(actor, user_id)
    require_role(actor, OWNERS | MANAGERS)
    if member.house_id is None:
        raise ConflictError("not_in_household", _("Staff don't belong to a house."))
    house = load_house(actor, member.house_id, lock=True)
    db.session.execute(
        update(User)
        .where(User.house_id == house.id, User.role == Role.OWNER, IS_MEMBER)
        .values(role=Role.RESIDENT)
    )
    member.role = Role.OWNER
    revoke_invites(Invite.house_id == house.id, Invite.role == Role.OWNER)
    publish_member_change(actor.town_id, house.household_id)


def transfer_house(actor: Actor, house_id: UUID) -> None:
    """Remove the whole household and start a new one, which sees none of its records."""
    actor = lock_memberships(actor)
    house = load_house(actor, house_id)
    lock_sessions(User.house_id == house.id)
    house = load_house(actor, house.id, lock=True)
    revoke_invites(Invite.house_id == house.id)
    end_memberships(list_member_ids(User.house_id == house.id))
    replace_household(house)
    publish_member_change(actor.town_id, house.household_id)
