"""Registers, edits and deletes meters."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.time.months import count_months_between, get_current_period, shift_period
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.meters import billing
from sadyba.features.meters.announcements import get_meter_type_name, publish_meter_change
from sadyba.features.meters.history import load_history
from sadyba.features.meters.models import Meter, MeterReading, MeterUtility
from sadyba.features.meters.queries import build_meter_scope, list_open_periods
from sadyba.features.meters.schemas import (
    MeterCreate,
    MeterUpdate,
)
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_active_house

MAX_METERS_PER_HOUSE = 50
BEFORE_ANY_PERIOD = "0000-00"


def load_meter(actor: Actor, meter_id: UUID) -> Meter:
    return load_record(Meter, Meter.id == meter_id, build_meter_scope(actor))


def lock_meter(actor: Actor, meter_id: UUID) -> Meter:
    """Readings decide what is billed, so the ledger's lock guards meters and their readings."""
    lock_ledger(actor.town_id)
    return load_meter(actor, meter_id)


def lock_target_house(actor: Actor, requested_house_id: UUID | None) -> House:
    house_id = requested_house_id or actor.house_id
    if house_id is None:
        raise InvalidFieldError("houseId", _("Fill in this field."))
    return load_active_house(actor, house_id, lock=True)


def check_meter_limit(house: House) -> None:
    meter_count = db.session.execute(select(func.count()).where(Meter.house_id == house.id))
    if meter_count.scalar_one() >= MAX_METERS_PER_HOUSE:
        message = _("A house can have up to %(count)s meters.", count=MAX_METERS_PER_HOUSE)
        raise ConflictError("meter_limit", message)


def build_meter(actor: Actor, house: House, fields: MeterCreate, meter_id: UUID) -> Meter:
    if fields.has_night_zone and fields.utility is not MeterUtility.POWER:
        raise InvalidFieldError("hasNightZone", _("Only a power meter has day and night zones."))
    night_value = fields.initial_night_value if fields.has_night_zone else None
    return Meter(
        id=meter_id,
        town_id=house.town_id,
        house_id=house.id,
        utility=fields.utility,
        name=fields.name,
        serial_number=fields.serial_number,
        has_night_zone=fields.has_night_zone,
        first_period=get_current_period(actor.timezone),
        initial_value=fields.initial_value,
        initial_night_value=night_value,
        last_value=fields.initial_value,
        last_night_value=night_value,
    )


def create_meter(actor: Actor, fields: MeterCreate) -> UUID:
    claim = claim_record_id(Meter, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    house = lock_target_house(actor, fields.house_id)
    meter = build_meter(actor, house, fields, claim.record_id)
    check_meter_limit(house)
    db.session.add(meter)
    publish_meter_change(meter)
    return meter.id


def check_household_may_edit(actor: Actor, meter: Meter, reading: MeterReading) -> None:
    is_open = (
        reading.period == meter.last_period
        and reading.period in list_open_periods(actor)
        and reading.household_id == actor.household_id
    )
    if reading.corrected_at or not is_open or billing.list_bill_ids([reading.id]):
        message = _("Only the management company can change this reading now.")
        raise ConflictError("reading_locked", message)


def set_active(meter: Meter, is_active: bool, period: str) -> None:
    """Record when the meter was out of use, so that the reports of other months stay the same."""
    if is_active and meter.retired_period:
        offsets = range(count_months_between(meter.retired_period, period))
        skipped_periods = [shift_period(meter.retired_period, offset) for offset in offsets]
        meter.skipped_periods = meter.skipped_periods + skipped_periods
    meter.active = is_active
    meter.retired_period = None if is_active else period


def get_initial_values(meter: Meter) -> dict[str, object]:
    return {"initialValue": meter.initial_value, "initialNightValue": meter.initial_night_value}


def apply_initial_values(actor: Actor, meter: Meter, before: dict[str, object]) -> None:
    """Recalculate the first reading and its bill after a change of the initial values."""
    if meter.initial_night_value is not None and not meter.has_night_zone:
        raise InvalidFieldError("initialNightValue", _("This meter has no night zone."))
    history = load_history(meter, BEFORE_ANY_PERIOD)
    first_reading = history.find_next(BEFORE_ANY_PERIOD)
    if first_reading and not actor.is_office:
        check_household_may_edit(actor, meter, first_reading)
    try:
        history.link_next(BEFORE_ANY_PERIOD)
    except InvalidFieldError as error:
        field = "initialValue" if "value" in (error.fields or {}) else "initialNightValue"
        raise InvalidFieldError(field, error.message, error.code) from None
    if first_reading:
        billing.reprice_bills(actor, billing.list_bill_ids([first_reading.id]))
    change = AuditChange(
        "meter.corrected",
        lambda: _(
            "%(meter)s: the initial value was corrected", meter=get_meter_type_name(meter.utility)
        ),
        meter.id,
        meter.house_id,
        before=before,
        after=get_initial_values(meter),
    )
    record_change(actor, change)


def update_meter(actor: Actor, meter_id: UUID, changes: MeterUpdate) -> None:
    meter = lock_meter(actor, meter_id)
    initial_values = get_initial_values(meter)
    apply_changes(meter, changes, exclude={"active"})
    if changes.active is not None and changes.active != meter.active:
        set_active(meter, changes.active, get_current_period(actor.timezone))
    if get_initial_values(meter) != initial_values:
        apply_initial_values(actor, meter, initial_values)
    publish_meter_change(meter)


def delete_meter(actor: Actor, meter_id: UUID) -> None:
    meter = lock_meter(actor, meter_id)
    if meter.last_period:
        message = _("This meter has readings. Mark it as no longer in use instead.")
        raise ConflictError("meter_has_readings", message)
    publish_meter_change(meter)
    db.session.delete(meter)
