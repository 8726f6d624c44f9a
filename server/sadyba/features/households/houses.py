"""Adds, edits, archives and deletes houses, and invites their owners."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, literal, or_, select

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor, Role, require_role
from sadyba.core.db.audit import record_change
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.invites import build_invite, revoke_invites
from sadyba.features.accounts.models import Invite
from sadyba.features.alarms.models import AlarmState
from sadyba.features.cars.operations import mark_house_cars_changed, remove_house_cars
from sadyba.features.households import house_audit
from sadyba.features.households.queries import (
    HAS_OWNER,
    IS_ACTIVE,
    MEMBER_COUNT,
    has_history,
    select_has_owner_invite,
)
from sadyba.features.households.schemas import HouseCreate, HouseUpdate
from sadyba.features.households.vacancies import start_new_households
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.passes.operations import mark_house_passes_changed
from sadyba.features.towns.house_numbers import build_address_keys
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def lock_house_list(town_id: UUID) -> None:
    """Serialize the changes that depend on the town's other houses, also with its billing."""
    lock_ledger(town_id)
    acquire_lock(f"houses:{town_id}")


def check_unique_address(house: House) -> None:
    """Raise ConflictError for a second `12, Липова`, also one stored as the number `Липова 12`."""
    statement = select(House).where(
        House.town_id == house.town_id,
        House.id != house.id,
        or_(
            House.normalized_number.contains(house.normalized_number, autoescape=True),
            literal(house.normalized_number).contains(House.normalized_number),
        ),
    )
    keys = build_address_keys(house.number, house.street)
    for other_house in db.session.scalars(statement.execution_options(autoflush=False)):
        if keys & build_address_keys(other_house.number, other_house.street):
            message = (
                _("House %(number)s is archived. Restore it first.", number=other_house.address)
                if other_house.archived_at
                else _("House %(number)s already exists.", number=other_house.address)
            )
            raise ConflictError("house_exists", message, {"number": message})


def check_unique_identifiers(house: House) -> None:
    """Raise ConflictError if another house of the town has an identifier of unflushed `house`."""
    unique_columns = [
        ("accountNumber", House.account_number, _("House %(number)s has this account number.")),
        ("alarmHubId", House.alarm_hub_id, _("House %(number)s has this alarm hub.")),
    ]
    other_houses = select(House.address).where(House.town_id == house.town_id, House.id != house.id)
    for field, column, template in unique_columns:
        value = getattr(house, column.key)
        statement = other_houses.where(column == value).execution_options(autoflush=False)
        if value is not None and (address := db.session.scalar(statement)):
            message = template % {"number": address}
            raise ConflictError("house_exists", message, {field: message})


def reset_alarm_states(houses: list[House]) -> None:
    """Make the alarm mode of `houses` unknown until their new hubs report."""
    house_ids = [house.id for house in houses]
    db.session.execute(delete(AlarmState).where(AlarmState.house_id.in_(house_ids)))
    for house in houses:
        publish_event("alarm:state", [get_household_room(house.household_id)], houseId=house.id)


def publish_house_changes(town_id: UUID, edited_houses: list[House]) -> None:
    """Tell the staff that the register changed, and each household that its house did."""
    mark_house_passes_changed([house.id for house in edited_houses])
    mark_house_cars_changed([house.id for house in edited_houses])
    rooms = [get_role_room(town_id, role) for role in Role if role not in HOUSEHOLD]
    rooms += [get_household_room(house.household_id) for house in edited_houses]
    publish_event("house:changed", rooms)


def create_house(actor: Actor, fields: HouseCreate) -> UUID:
    claim = claim_record_id(House, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    if fields.alarm_hub_id:
        require_role(actor, MANAGERS)
    lock_house_list(actor.town_id)
    values = fields.model_dump(by_alias=False, exclude={"client_id"})
    house = House(id=claim.record_id, town_id=actor.town_id, **values)
    check_unique_address(house)
    check_unique_identifiers(house)
    db.session.add(house)
    db.session.flush()
    record_change(actor, house_audit.describe_creation(house))
    publish_house_changes(actor.town_id, [])
    return house.id


def update_house(actor: Actor, house_id: UUID, changes: HouseUpdate) -> None:
    lock_house_list(actor.town_id)
    house = load_house(actor, house_id, lock=True)
    if "alarm_hub_id" in changes.model_fields_set:
        require_role(actor, MANAGERS)
    before = house_audit.get_audited_values(house)
    apply_changes(house, changes)
    if (house.number, house.street) != (before["number"], before["street"]):
        check_unique_address(house)
    check_unique_identifiers(house)
    db.session.flush()
    if house.alarm_hub_id != before["alarmHubId"]:
        reset_alarm_states([house])
    if house_audit.get_audited_values(house) != before:
        record_change(actor, house_audit.describe_update(house, before))
        publish_house_changes(actor.town_id, [house])


def archive_house(actor: Actor, house_id: UUID) -> None:
    lock_house_list(actor.town_id)
    house = load_house(actor, house_id, lock=True)
    if house.archived_at:
        return
    if db.session.scalar(select(MEMBER_COUNT).select_from(House).where(House.id == house.id)):
        message = _("This house still has members. Remove them or transfer the house first.")
        raise ConflictError("house_has_members", message)
    house.archived_at = get_now()
    remove_house_cars(house)
    revoke_invites(Invite.house_id == house.id)
    record_change(actor, house_audit.describe_archiving(house))
    publish_house_changes(actor.town_id, [])


def restore_house(actor: Actor, house_id: UUID) -> None:
    lock_house_list(actor.town_id)
    house = load_house(actor, house_id, lock=True)
    if house.archived_at:
        house.archived_at = None
        record_change(actor, house_audit.describe_restoration(house))
        publish_house_changes(actor.town_id, [])


def delete_house(actor: Actor, house_id: UUID) -> None:
    """Delete a house that has nothing but unused invites and an alarm mode."""
    lock_house_list(actor.town_id)
    house = load_house(actor, house_id, lock=True)
    # Unlike the lock above, FOR UPDATE also waits for the inserts that refer to the house.
    db.session.refresh(house, with_for_update=True)
    if has_history(house.id):
        message = _("This house has a history, so it can't be deleted. Archive it instead.")
        raise ConflictError("house_has_history", message)
    record_change(actor, house_audit.describe_deletion(house))
    db.session.execute(delete(Invite).where(Invite.house_id == house.id))
    db.session.execute(delete(AlarmState).where(AlarmState.house_id == house.id))
    db.session.delete(house)
    publish_house_changes(actor.town_id, [])


def invite_owners(actor: Actor) -> None:
    """Issue an owner invite for each house that has neither an owner nor an active one."""
    lock_house_list(actor.town_id)
    start_new_households(actor, IS_ACTIVE)
    statement = (
        select(House)
        .where(House.town_id == actor.town_id, IS_ACTIVE, ~HAS_OWNER, ~select_has_owner_invite())
        .order_by(House.id)
        .with_for_update(key_share=True, of=House)
    )
    houses = db.session.scalars(statement).all()
    db.session.add_all(build_invite(actor.town_id, Role.OWNER, house, actor.id) for house in houses)
    if houses:
        record_change(actor, house_audit.describe_invite_sheet(len(houses)))
