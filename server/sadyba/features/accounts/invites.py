"""Issues and revokes invites."""

import secrets
from datetime import date, timedelta
from uuid import UUID, uuid4

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, select, update

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor, Role, require_role
from sadyba.core.db.audit import record_change, record_changes
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.time.clock import get_day_bounds, get_now
from sadyba.features.accounts.audit import describe_invite, describe_revocation
from sadyba.features.accounts.models import Invite, User
from sadyba.features.accounts.queries import IS_MEMBER, build_invite_scope
from sadyba.features.accounts.schemas import InviteFields
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_active_house

# Omits 0, O, 1, I and L, which are easily confused.
INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=14)
MAX_MEMBERS_PER_HOUSE = 30


def build_invite(
    town_id: UUID, role: Role, house: House | None = None, created_by: UUID | None = None
) -> Invite:
    return Invite(
        id=uuid4(),
        town_id=town_id,
        code="".join(secrets.choice(INVITE_ALPHABET) for _index in range(INVITE_CODE_LENGTH)),
        role=role,
        house_id=house.id if house else None,
        household_id=house.household_id if house else None,
        created_by=created_by,
        expires_at=get_now() + INVITE_LIFETIME,
    )


def create_manager_invite(town_id: UUID) -> Invite:
    invite = build_invite(town_id, Role.MANAGER)
    db.session.add(invite)
    record_changes(town_id, None, [describe_invite(invite)])
    return invite


def check_member_limits(house_id: UUID, role: Role) -> None:
    roles = db.session.scalars(select(User.role).where(User.house_id == house_id, IS_MEMBER)).all()
    if role is Role.OWNER and Role.OWNER in roles:
        raise ConflictError("owner_exists", _("This house already has an owner."))
    if len(roles) >= MAX_MEMBERS_PER_HOUSE:
        message = _("A house can have up to %(count)s members.", count=MAX_MEMBERS_PER_HOUSE)
        raise ConflictError("house_full", message)


def set_end_date(actor: Actor, invite: Invite, end_date: date) -> None:
    if invite.role is not Role.RESIDENT:
        raise InvalidFieldError("endDate", _("Only a resident's invite can have an end date."))
    if end_date < actor.today:
        raise InvalidFieldError("endDate", _("This date has already passed."))
    invite.end_date = end_date
    invite.expires_at = min(invite.expires_at, get_day_bounds(end_date, actor.timezone)[1])


def create_invite(actor: Actor, fields: InviteFields) -> UUID:
    claim = claim_record_id(Invite, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    if fields.role is not Role.RESIDENT:
        require_role(actor, MANAGERS)

    house = None
    if fields.role in HOUSEHOLD:
        house_id = fields.house_id or actor.house_id
        if house_id is None:
            raise InvalidFieldError("houseId", _("Choose a house."))
        house = load_active_house(actor, house_id, lock=True)
        check_member_limits(house.id, fields.role)
    elif fields.house_id:
        raise InvalidFieldError("houseId", _("Staff don't belong to a house."))

    invite = build_invite(actor.town_id, fields.role, house, actor.id)
    invite.id = claim.record_id
    if fields.end_date:
        set_end_date(actor, invite, fields.end_date)
    db.session.add(invite)
    record_change(actor, describe_invite(invite))
    return invite.id


def revoke_invite(actor: Actor, invite_id: UUID) -> None:
    scope = build_invite_scope(actor)
    invite = load_record(Invite, Invite.id == invite_id, scope, lock=True)
    if invite.used_by:
        raise ConflictError("invite_used", _("This invite has already been used."))
    if invite.revoked_at is None:
        invite.revoked_at = get_now()
        record_change(actor, describe_revocation(invite))


def revoke_invites(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Invite)
        .where(Invite.used_by.is_(None), Invite.revoked_at.is_(None), *conditions)
        .values(revoked_at=get_now())
    )
