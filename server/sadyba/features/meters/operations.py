"""Registers meters, and records and corrects their readings."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from sadyba.core.access import Actor, Role
from sadyba.core.clock import get_now
from sadyba.core.database import db
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.idempotency import claim_record_id
from sadyba.core.months import get_current_period, shift_period
from sadyba.core.queries import build_household_scope, load_record
from sadyba.core.realtime import get_household_room, get_role_room, publish_event
from sadyba.core.updates import apply_changes
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.features.files.operations import detach_files, set_attachments
from sadyba.features.meters.models import Meter, MeterReading, MeterUtility
from sadyba.features.meters.plausibility import check_reading_values, check_upper_bounds
from sadyba.features.meters.queries import build_meter_scope
from sadyba.features.meters.schemas import (
    MeterCreate,
    MeterReadingCreate,
    MeterReadingUpdate,
    MeterUpdate,
)
from sadyba.features.notifications.audiences import match_household
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house

MAX_METERS_PER_HOUSE = 50
METERS_PATH = "/meters"


def load_meter(actor: Actor, meter_id: UUID, *, lock: bool = False) -> Meter:
    return load_record(Meter, actor, Meter.id == meter_id, build_meter_scope(actor.role), lock=lock)


def load_meter_reading(actor: Actor, reading_id: UUID) -> MeterReading:
    scope = build_household_scope(MeterReading, actor.role)
    return load_record(MeterReading, actor, MeterReading.id == reading_id, scope)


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


def list_open_periods(actor: Actor) -> list[str]:
    """Return the periods that accept readings: the previous month and the current one."""
    current_period = get_current_period(actor.timezone)
    return [shift_period(current_period, -1), current_period]


def check_accepts_reading(actor: Actor, meter: Meter, period: str) -> None:
    if period not in list_open_periods(actor):
        raise InvalidFieldError("period", _("Readings are accepted for this month and the last."))
    if not meter.active:
        raise ConflictError("meter_inactive", _("This meter is no longer in use."))
    if meter.last_period and meter.last_period >= period:
        message = _("This meter already has a reading for this month or a later one.")
        raise ConflictError("reading_exists", message)


def copy_to_meter(reading: MeterReading, meter: Meter) -> None:
    meter.last_period = reading.period
    meter.last_value = reading.value
    meter.last_night_value = reading.night_value


def attach_photos(actor: Actor, reading: MeterReading, file_ids: list[UUID]) -> None:
    set_attachments(actor, AttachmentTarget.METER_READING, reading.id, file_ids, images_only=True)


def create_reading(actor: Actor, meter_id: UUID, fields: MeterReadingCreate) -> UUID:
    meter = load_meter(actor, meter_id, lock=True)
    claim = claim_record_id(MeterReading, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    period = fields.period or get_current_period(actor.timezone)
    check_accepts_reading(actor, meter, period)
    reading = MeterReading(
        id=claim.record_id,
        town_id=meter.town_id,
        house_id=meter.house_id,
        household_id=db.session.get_one(House, meter.house_id).household_id,
        meter_id=meter.id,
        period=period,
        value=fields.value,
        night_value=fields.night_value,
        previous_value=meter.last_value,
        previous_night_value=meter.last_night_value,
        is_meter_replaced=fields.is_meter_replaced,
        submitted_by=actor.id,
    )
    check_reading_values(meter, reading, fields)
    db.session.add(reading)
    copy_to_meter(reading, meter)
    attach_photos(actor, reading, fields.file_ids)
    publish_meter_change(meter)
    return reading.id


def check_household_may_edit(actor: Actor, meter: Meter, reading: MeterReading) -> None:
    is_latest = reading.period == meter.last_period
    is_open = reading.period in list_open_periods(actor)
    if reading.corrected_at or not (is_latest and is_open):
        message = _("Only the management company can change this reading now.")
        raise ConflictError("reading_locked", message)


def find_next_reading(reading: MeterReading) -> MeterReading | None:
    return db.session.scalar(
        select(MeterReading)
        .where(MeterReading.meter_id == reading.meter_id, MeterReading.period > reading.period)
        .order_by(MeterReading.period)
        .limit(1)
    )


def notify_correction(reading: MeterReading) -> None:
    content = NotificationContent(
        NotificationCategory.BILLS,
        METERS_PATH,
        lambda: _("A meter reading was corrected"),
        lambda: _("The management company changed one of your readings. Take a look."),
    )
    notify_users(reading.town_id, match_household(reading.house_id, reading.household_id), content)


def update_reading(actor: Actor, reading_id: UUID, fields: MeterReadingUpdate) -> None:
    meter = load_meter(actor, load_meter_reading(actor, reading_id).meter_id, lock=True)
    # Reloaded, because the meter's lock also guards its readings.
    reading = load_meter_reading(actor, reading_id)
    if not actor.is_manager:
        check_household_may_edit(actor, meter, reading)
    next_reading = find_next_reading(reading)
    if next_reading and not next_reading.is_meter_replaced:
        check_upper_bounds(next_reading, fields)
    check_reading_values(meter, reading, fields)

    new_values = (fields.value, fields.night_value, fields.is_meter_replaced)
    is_changed = new_values != (reading.value, reading.night_value, reading.is_meter_replaced)
    reading.value, reading.night_value, reading.is_meter_replaced = new_values
    if next_reading:
        next_reading.previous_value = reading.value
        next_reading.previous_night_value = reading.night_value
    else:
        copy_to_meter(reading, meter)
    if fields.file_ids is not None:
        attach_photos(actor, reading, fields.file_ids)
    if actor.is_manager and is_changed:
        reading.corrected_at = get_now()
        notify_correction(reading)
    publish_meter_change(meter)


def erase_member_meter_photos(user_id: UUID) -> None:
    """Detach the photos that `user_id` uploaded; the files feature deletes unattached files."""
    detach_files(File.uploader_id == user_id, File.target == AttachmentTarget.METER_READING)
