"""Registers, edits and deletes meters."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.time.months import get_current_period
from sadyba.features.meters.models import Meter, MeterUtility
from sadyba.features.meters.queries import build_meter_scope
from sadyba.features.meters.schemas import (
    MeterCreate,
    MeterUpdate,
)
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house

MAX_METERS_PER_HOUSE = 50
METERS_PATH = "/meters"


def load_meter(actor: Actor, meter_id: UUID, *, lock: bool = False) -> Meter:
    return load_record(Meter, Meter.id == meter_id, build_meter_scope(actor), lock=lock)


def publish_meter_change(meter: Meter) -> None:
    house = db.session.get_one(House, meter.house_id)
    rooms = [get_household_room(house.household_id), get_role_room(meter.town_id, Role.MANAGER)]
    publish_event("meter:changed", rooms, meterId=meter.id)


def lock_target_house(actor: Actor, requested_house_id: UUID | None) -> House:
    house_id = requested_house_id or actor.house_id
    if house_id is None:
        raise InvalidFieldError("houseId", _("Fill in this field."))
    return load_house(actor, house_id, lock=True)


def check_meter_limit(house: House) -> None:
    meter_count = db.session.execute(select(func.count()).where(Meter.house_id == house.id))
    if meter_count.scalar_one() >= MAX_METERS_PER_HOUSE:
        message = _("A house can have up to %(count)s meters.", count=MAX_METERS_PER_HOUSE)
        raise ConflictError("meter_limit", message)


def create_meter(actor: Actor, fields: MeterCreate) -> UUID:
    claim = claim_record_id(Meter, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    house = lock_target_house(actor, fields.house_id)
    if fields.has_night_zone and fields.utility is not MeterUtility.POWER:
        raise InvalidFieldError("hasNightZone", _("Only a power meter has day and night zones."))
    check_meter_limit(house)
    meter = Meter(
        id=claim.record_id,
        town_id=house.town_id,
        house_id=house.id,
        utility=fields.utility,
        name=fields.name,
        serial_number=fields.serial_number,
        has_night_zone=fields.has_night_zone,
        first_period=get_current_period(actor.timezone),
        last_value=fields.initial_value,
        last_night_value=fields.initial_night_value if fields.has_night_zone else None,
    )
    db.session.add(meter)
    publish_meter_change(meter)
    return meter.id


def update_meter(actor: Actor, meter_id: UUID, changes: MeterUpdate) -> None:
    meter = load_meter(actor, meter_id, lock=True)
    apply_changes(meter, changes)
    publish_meter_change(meter)


def delete_meter(actor: Actor, meter_id: UUID) -> None:
    meter = load_meter(actor, meter_id, lock=True)
    if meter.last_period:
        message = _("This meter has readings. Mark it as no longer in use instead.")
        raise ConflictError("meter_has_readings", message)
    publish_meter_change(meter)
    db.session.delete(meter)
