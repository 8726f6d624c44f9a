"""Records, corrects and deletes meter readings."""

from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.audit import record_change
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import build_household_scope, load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.time.clock import get_now
from sadyba.core.time.months import get_current_period
from sadyba.features.files.attachments import detach_files, set_attachments
from sadyba.features.files.models import AttachmentTarget, File
from sadyba.features.meters import announcements, billing, plausibility
from sadyba.features.meters.history import MeterHistory, load_history
from sadyba.features.meters.models import Meter, MeterReading
from sadyba.features.meters.operations import check_household_may_edit, lock_meter
from sadyba.features.meters.queries import list_open_periods
from sadyba.features.meters.schemas import (
    MeterReadingChanges,
    MeterReadingCreate,
    MeterReadingUpdate,
    MeterReadingValues,
    MeterReplacement,
)
from sadyba.features.notifications.audiences import match_household
from sadyba.features.notifications.operations import notify_users
from sadyba.features.towns.models import House

STORED_FIELDS = MeterReadingValues.model_fields.keys() - {"is_confirmed"}


def load_meter_reading(actor: Actor, reading_id: UUID) -> MeterReading:
    scope = build_household_scope(MeterReading, actor, OFFICE)
    return load_record(MeterReading, MeterReading.id == reading_id, scope)


def lock_reading(actor: Actor, reading_id: UUID) -> tuple[MeterHistory, MeterReading]:
    meter = lock_meter(actor, load_meter_reading(actor, reading_id).meter_id)
    # Reloaded, because the lock also guards the meter's readings.
    reading = load_meter_reading(actor, reading_id)
    return load_history(meter, reading.period), reading


def check_not_future(actor: Actor, period: str) -> None:
    if period > get_current_period(actor.timezone):
        raise InvalidFieldError("period", _("This month hasn't started yet."))


def check_accepts_reading(actor: Actor, history: MeterHistory, period: str) -> None:
    check_not_future(actor, period)
    if not actor.is_office:
        if period not in list_open_periods(actor):
            message = _("Readings are accepted for this month and the last.")
            raise InvalidFieldError("period", message)
        if not history.meter.active:
            raise ConflictError("meter_inactive", _("This meter is no longer in use."))
        if history.find_next(period):
            message = _("A later month has a reading. Ask the management company to add this one.")
            raise ConflictError("reading_exists", message)
    if history.find_reading(period):
        raise ConflictError("reading_exists", _("This meter already has a reading for this month."))


def build_reading(
    actor: Actor, meter: Meter, house: House, period: str, reading_id: UUID
) -> MeterReading:
    return MeterReading(
        id=reading_id,
        town_id=meter.town_id,
        house_id=house.id,
        household_id=house.household_id,
        meter_id=meter.id,
        period=period,
        submitted_by=actor.id,
    )


def apply_values(history: MeterHistory, reading: MeterReading, values: MeterReadingValues) -> None:
    """Store `values` in `reading`, or raise InvalidFieldError."""
    for name in STORED_FIELDS:
        setattr(reading, name, getattr(values, name))
    if any(getattr(values, name) is not None for name in MeterReplacement.model_fields):
        reading.is_meter_replaced = True
    plausibility.check_zones(history.meter, reading)
    plausibility.check_replacement(reading)
    history.put_reading(reading)


def require_confirmation(history: MeterHistory, reading: MeterReading, is_confirmed: bool) -> None:
    if not is_confirmed and (
        message := plausibility.describe_unusual_consumption(history, reading)
    ):
        raise ConflictError("unusual_consumption", message)


def attach_photos(actor: Actor, reading: MeterReading, file_ids: list[UUID]) -> None:
    set_attachments(actor, AttachmentTarget.METER_READING, reading.id, file_ids, images_only=True)


def list_affected_bill_ids(history: MeterHistory, reading: MeterReading) -> set[UUID]:
    readings = (reading, history.find_next(reading.period))
    return billing.list_bill_ids(item.id for item in readings if item)


def announce_correction(
    actor: Actor, meter: Meter, reading: MeterReading, before: dict[str, object], is_deleted: bool
) -> None:
    after = {} if is_deleted else announcements.get_audited_values(reading)
    record_change(actor, announcements.build_reading_change(meter, reading, before, after))
    audience = match_household(reading.house_id, reading.household_id)
    notify_users(reading.town_id, audience, announcements.CORRECTION_CONTENT)


def create_reading(actor: Actor, meter_id: UUID, fields: MeterReadingCreate) -> UUID:
    meter = lock_meter(actor, meter_id)
    claim = claim_record_id(MeterReading, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    period = fields.period or get_current_period(actor.timezone)
    history = load_history(meter, period)
    check_accepts_reading(actor, history, period)
    house = db.session.get_one(House, meter.house_id)
    reading = build_reading(actor, meter, house, period, claim.record_id)
    apply_values(history, reading, fields)
    require_confirmation(history, reading, fields.is_confirmed)
    db.session.add(reading)
    attach_photos(actor, reading, fields.file_ids)
    if next_reading := history.find_next(period):
        billing.join_next_bills([(reading, next_reading)])
        billing.reprice_bills(actor, list_affected_bill_ids(history, reading))
    if actor.is_office:
        after = announcements.get_audited_values(reading)
        record_change(actor, announcements.build_reading_change(meter, reading, {}, after))
    announcements.publish_meter_change(meter)
    return reading.id


def write_reading(
    actor: Actor, history: MeterHistory, reading: MeterReading, fields: MeterReadingUpdate
) -> None:
    if not actor.is_office:
        check_household_may_edit(actor, history.meter, reading)
    before = announcements.get_audited_values(reading)
    apply_values(history, reading, fields)
    is_changed = announcements.get_audited_values(reading) != before
    require_confirmation(history, reading, fields.is_confirmed or not is_changed)
    if fields.file_ids is not None:
        attach_photos(actor, reading, fields.file_ids)
    if actor.is_office and is_changed:
        reading.corrected_at = get_now()
        announce_correction(actor, history.meter, reading, before, is_deleted=False)
        billing.reprice_bills(actor, list_affected_bill_ids(history, reading))
    announcements.publish_meter_change(history.meter)


def update_reading(actor: Actor, reading_id: UUID, fields: MeterReadingUpdate) -> None:
    write_reading(actor, *lock_reading(actor, reading_id), fields)


def patch_reading(actor: Actor, reading_id: UUID, changes: MeterReadingChanges) -> None:
    history, reading = lock_reading(actor, reading_id)
    fields = {name: getattr(reading, name) for name in STORED_FIELDS}
    fields |= {name: value for name, value in changes if value is not None}
    for name in MeterReplacement.model_fields:
        if changes.is_meter_replaced is False:
            fields[name] = None
        elif name in changes.model_fields_set:
            fields[name] = getattr(changes, name)
    write_reading(actor, history, reading, MeterReadingUpdate.model_construct(**fields))


def delete_reading(actor: Actor, reading_id: UUID) -> None:
    history, reading = lock_reading(actor, reading_id)
    bill_ids = list_affected_bill_ids(history, reading)
    history.remove_reading(reading)
    before = announcements.get_audited_values(reading)
    announce_correction(actor, history.meter, reading, before, is_deleted=True)
    detach_files(File.target_id == reading.id)
    db.session.delete(reading)
    billing.reprice_bills(actor, bill_ids)
    announcements.publish_meter_change(history.meter)


def erase_member_meter_photos(user_id: UUID) -> None:
    """Detach the photos that `user_id` uploaded; the files feature deletes unattached files."""
    detach_files(File.uploader_id == user_id, File.target == AttachmentTarget.METER_READING)
