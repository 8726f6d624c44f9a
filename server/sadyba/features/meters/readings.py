"""Records and corrects meter readings."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import build_household_scope, load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.time.clock import get_now
from sadyba.core.time.months import get_current_period, shift_period
from sadyba.features.files.attachments import detach_files, set_attachments
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.features.meters.models import Meter, MeterReading
from sadyba.features.meters.operations import METERS_PATH, load_meter, publish_meter_change
from sadyba.features.meters.plausibility import check_reading_values, check_upper_bounds
from sadyba.features.meters.schemas import (
    MeterReadingChanges,
    MeterReadingCreate,
    MeterReadingUpdate,
)
from sadyba.features.notifications.audiences import match_household
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.towns.models import House


def load_meter_reading(actor: Actor, reading_id: UUID) -> MeterReading:
    scope = build_household_scope(MeterReading, actor)
    return load_record(MeterReading, MeterReading.id == reading_id, scope)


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


def patch_reading(actor: Actor, reading_id: UUID, changes: MeterReadingChanges) -> None:
    load_meter(actor, load_meter_reading(actor, reading_id).meter_id, lock=True)
    reading = load_meter_reading(actor, reading_id)
    stored_fields = MeterReadingUpdate.model_construct(
        value=reading.value,
        night_value=reading.night_value,
        is_meter_replaced=reading.is_meter_replaced,
    )
    sent_fields = {name: value for name, value in changes if value is not None}
    update_reading(actor, reading_id, stored_fields.model_copy(update=sent_fields))


def erase_member_meter_photos(user_id: UUID) -> None:
    """Detach the photos that `user_id` uploaded; the files feature deletes unattached files."""
    detach_files(File.uploader_id == user_id, File.target == AttachmentTarget.METER_READING)
