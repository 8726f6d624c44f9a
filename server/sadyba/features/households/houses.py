"""Adds and edits houses, and invites their owners."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, select

from sadyba.core.access import HOUSEHOLD, Actor, Role
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.features.accounts.invites import build_invite
from sadyba.features.alarms.models import AlarmState
from sadyba.features.households.queries import HAS_OWNER, select_has_owner_invite
from sadyba.features.households.schemas import HouseCreate, HouseUpdate
from sadyba.features.passes.operations import mark_house_passes_changed
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def lock_house_list(town_id: UUID) -> None:
    """Serialize the changes that depend on the town's other houses."""
    acquire_lock(f"houses:{town_id}")


def check_unique_fields(house: House) -> None:
    """Raise ConflictError if another house of the town has an identifier of unflushed `house`."""
    unique_columns = [
        ("number", House.normalized_number, _("House %(number)s already exists.")),
        ("accountNumber", House.account_number, _("House %(number)s has this account number.")),
        ("alarmHubId", House.alarm_hub_id, _("House %(number)s has this alarm hub.")),
    ]
    other_houses = select(House.number).where(House.town_id == house.town_id, House.id != house.id)
    for field, column, template in unique_columns:
        value = getattr(house, column.key)
        statement = other_houses.where(column == value).execution_options(autoflush=False)
        if value is not None and (number := db.session.scalar(statement)):
            message = template % {"number": number}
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
    rooms = [get_role_room(town_id, role) for role in Role if role not in HOUSEHOLD]
    rooms += [get_household_room(house.household_id) for house in edited_houses]
    publish_event("house:changed", rooms)


def create_house(actor: Actor, fields: HouseCreate) -> UUID:
    claim = claim_record_id(House, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_house_list(actor.town_id)
    house = House(
        id=claim.record_id,
        town_id=actor.town_id,
        number=fields.number,
        account_number=fields.account_number,
        alarm_hub_id=fields.alarm_hub_id,
    )
    check_unique_fields(house)
    db.session.add(house)
    publish_house_changes(actor.town_id, [])
    return house.id


def update_house(actor: Actor, house_id: UUID, changes: HouseUpdate) -> None:
    lock_house_list(actor.town_id)
    house = load_house(actor, house_id, lock=True)
    previous_hub_id = house.alarm_hub_id
    apply_changes(house, changes)
    check_unique_fields(house)
    if house.alarm_hub_id != previous_hub_id:
        reset_alarm_states([house])
    publish_house_changes(actor.town_id, [house])


def invite_owners(actor: Actor) -> None:
    """Issue an owner invite for each house that has neither an owner nor an active one."""
    lock_house_list(actor.town_id)
    statement = (
        select(House)
        .where(House.town_id == actor.town_id, ~HAS_OWNER, ~select_has_owner_invite())
        .order_by(House.id)
        .with_for_update(key_share=True, of=House)
    )
    houses = db.session.scalars(statement).all()
    db.session.add_all(build_invite(actor.town_id, Role.OWNER, house, actor.id) for house in houses)
