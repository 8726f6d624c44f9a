"""Ends memberships, changes a house's owner and transfers a house."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, delete, select

from sadyba.core.access import HOUSEHOLD, MANAGERS, OFFICE, OWNERS, Actor, Role, require_role
from sadyba.core.db.audit import record_change, record_changes
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ConflictError, UnauthorizedError
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.audit import describe_departure, describe_role_change
from sadyba.features.accounts.authentication import require_actor
from sadyba.features.accounts.events import publish_member_change
from sadyba.features.accounts.invites import revoke_invites
from sadyba.features.accounts.memberships import (
    close_memberships,
    lock_accounts,
    lock_town_memberships,
    match_member_accounts,
)
from sadyba.features.accounts.models import (
    Account,
    EndReason,
    Invite,
    SignInCode,
    SignInFailure,
    User,
)
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.cars.operations import remove_house_cars
from sadyba.features.households.cleanup import end_member_records, erase_member_data
from sadyba.features.households.house_audit import describe_transfer
from sadyba.features.households.queries import build_member_scope
from sadyba.features.households.schemas import HouseTransfer
from sadyba.features.ledger.closing import close_account
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.towns.models import House, Town
from sadyba.features.towns.operations import load_house


def lock_memberships(actor: Actor) -> Actor:
    """Serialize the town's membership changes, and return `actor` as the previous one left it.

    Call it before any write. It first releases the lock that authentication took on the actor's
    account, because the current holder may be waiting for that account.
    """
    commit_transaction()
    lock_town_memberships(actor.town_id)
    return require_actor(actor.session_id, actor.id)


def lock_departure(town_id: UUID, condition: ColumnElement[bool]) -> None:
    """Lock the accounts of the members who match `condition`, then the ledger. Houses follow."""
    lock_accounts(match_member_accounts(condition))
    lock_ledger(town_id)


def load_member(actor: Actor, user_id: UUID) -> User:
    return load_record(User, User.id == user_id, build_member_scope(actor))


def list_member_ids(*conditions: ColumnElement[bool]) -> list[UUID]:
    return list(db.session.scalars(select(User.id).where(IS_MEMBER, *conditions)))


def list_members(*conditions: ColumnElement[bool]) -> list[User]:
    return list(db.session.scalars(select(User).where(IS_MEMBER, *conditions)))


def end_memberships(user_ids: list[UUID], reason: EndReason) -> None:
    # The invites that staff issued are the town's and stay, except those that would let a removed
    # manager back into the office.
    household_user_ids = select(User.id).where(User.id.in_(user_ids), User.role.in_(HOUSEHOLD))
    revoke_invites(Invite.created_by.in_(household_user_ids))
    if reason is EndReason.REMOVED:
        revoke_invites(Invite.created_by.in_(user_ids), Invite.role.in_(OFFICE))
    end_member_records(user_ids)
    close_memberships(user_ids, reason)


def check_departure(member: User, reason: EndReason) -> None:
    is_other_user = User.id != member.id
    if member.role is Role.MANAGER and not list_member_ids(
        User.town_id == member.town_id, User.role == Role.MANAGER, is_other_user
    ):
        message = _("The town needs at least one manager. Invite another one first.")
        raise ConflictError("last_manager", message)
    is_owner_leaving = member.role is Role.OWNER and reason is not EndReason.REMOVED
    if is_owner_leaving and list_member_ids(User.house_id == member.house_id, is_other_user):
        message = _("First make another member of your household the owner.")
        raise ConflictError("owner_has_members", message)


def vacate_house(house: House) -> None:
    """Keep the household and its balance until the next invite says who comes; see vacancies.py."""
    revoke_invites(Invite.house_id == house.id)
    remove_house_cars(house)
    house.vacated_at = get_now()


def end_membership(member: User, reason: EndReason, actor_id: UUID | None = None) -> None:
    """End one membership. The caller has locked the memberships of its town."""
    lock_departure(member.town_id, User.id == member.id)
    house = load_record(House, House.id == member.house_id, lock=True) if member.house_id else None
    check_departure(member, reason)
    record_changes(member.town_id, actor_id, [describe_departure(member, reason)])
    end_memberships([member.id], reason)
    if house and not list_member_ids(User.house_id == house.id):
        vacate_house(house)
    publish_member_change(member.town_id, house.household_id if house else None)


def remove_member(actor: Actor, user_id: UUID) -> None:
    actor = lock_memberships(actor)
    require_role(actor, OWNERS | MANAGERS)
    reason = EndReason.LEFT if user_id == actor.id else EndReason.REMOVED
    end_membership(load_member(actor, user_id), reason, actor.id)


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
    if member.role is Role.OWNER:
        return
    for owner in list_members(User.house_id == house.id, User.role == Role.OWNER):
        record_change(actor, describe_role_change(owner, Role.RESIDENT))
        owner.role = Role.RESIDENT
    # A house has one owner at a time, so the previous one is written first.
    db.session.flush()
    record_change(actor, describe_role_change(member, Role.OWNER))
    member.role, member.end_date, member.ends_at = Role.OWNER, None, None
    revoke_invites(Invite.house_id == house.id, Invite.role == Role.OWNER)
    publish_member_change(actor.town_id, house.household_id)


def transfer_house(actor: Actor, house_id: UUID, fields: HouseTransfer) -> None:
    """Remove the whole household and start a new one, which sees none of its records."""
    actor = lock_memberships(actor)
    house = load_house(actor, house_id)
    lock_departure(house.town_id, User.house_id == house.id)
    house = load_house(actor, house.id, lock=True)
    close_account(actor, house, fields.balance_holder)
    members = list_members(User.house_id == house.id)
    departures = [describe_departure(member, EndReason.HOUSE_SOLD) for member in members]
    record_changes(actor.town_id, actor.id, [*departures, describe_transfer(house)])
    house.contact_name = house.contact_phone = None
    remove_house_cars(house)
    end_memberships([member.id for member in members], EndReason.HOUSE_SOLD)
    revoke_invites(Invite.house_id == house.id)
    publish_member_change(actor.town_id, house.household_id)


def list_town_ids(account_id: UUID) -> list[UUID]:
    statement = select(User.town_id).where(User.account_id == account_id).distinct()
    return sorted(db.session.scalars(statement))


def lock_account_and_towns(account_id: UUID) -> Account:
    """Start over if the account joined another town before its lock was taken."""
    while True:
        commit_transaction()
        town_ids = list_town_ids(account_id)
        for town_id in town_ids:
            lock_town_memberships(town_id)
        accounts = lock_accounts(Account.id == account_id)
        if not accounts:
            raise UnauthorizedError
        if list_town_ids(account_id) == town_ids:
            return accounts[0]


def delete_account(account_id: UUID) -> None:
    """End every membership, and erase the person's data in those that had ended before, too."""
    account = lock_account_and_towns(account_id)
    email = account.email
    is_own = User.account_id == account.id
    users = db.session.scalars(select(User).where(is_own)).all()
    members = db.session.scalars(select(User).where(is_own, IS_MEMBER)).all()
    for member in members:
        try:
            end_membership(member, EndReason.ACCOUNT_DELETED, member.id)
        except ConflictError as error:
            if len(members) > 1:
                error.message = f"{db.session.get_one(Town, member.town_id).name}. {error.message}"
            raise
    for user in users:
        erase_member_data(user)
    for model in (SignInCode, SignInFailure):
        db.session.execute(delete(model).where(model.email == email))
