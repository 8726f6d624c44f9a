"""Checks submitted values against a meter's other readings."""

from decimal import Decimal
from statistics import mean

from flask_babel import format_decimal
from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.time.months import count_months_between
from sadyba.features.meters.models import Meter, MeterReading, MeterUtility
from sadyba.features.meters.schemas import MeterReadingValues

HISTORY_READING_COUNT = 6
UNUSUAL_CONSUMPTION_FACTOR = 3
# In m³ or kWh. The assumed average without a history, and the minimum monthly threshold.
TYPICAL_MONTHLY_CONSUMPTION = {
    MeterUtility.WATER: Decimal(15),
    MeterUtility.GAS: Decimal(200),
    MeterUtility.POWER: Decimal(400),
}


def get_unit_name(utility: MeterUtility) -> str:
    return _("kWh") if utility is MeterUtility.POWER else _("m³")


def check_zones(meter: Meter, values: MeterReadingValues) -> None:
    if meter.has_night_zone and values.night_value is None:
        raise InvalidFieldError("nightValue", _("Fill in this field."))
    if not meter.has_night_zone and values.night_value is not None:
        raise InvalidFieldError("nightValue", _("This meter has no night zone."))


def compute_zone_consumption(
    field: str, value: Decimal | None, previous_value: Decimal | None
) -> Decimal:
    """Return zero if either value is unknown. Raise InvalidFieldError if `value` decreased."""
    if value is None or previous_value is None:
        return Decimal(0)
    if value < previous_value:
        message = _(
            "This is below the previous reading, %(value)s. Was the meter replaced?",
            value=format_decimal(previous_value),
        )
        raise InvalidFieldError(field, message, "reading_below_previous")
    return value - previous_value


def compute_consumption(reading: MeterReading, values: MeterReadingValues) -> Decimal:
    if values.is_meter_replaced:
        return values.value + (values.night_value or 0)
    day = compute_zone_consumption("value", values.value, reading.previous_value)
    night = compute_zone_consumption("nightValue", values.night_value, reading.previous_night_value)
    return day + night


def compute_consumption_threshold(meter: Meter, period: str) -> Decimal:
    """Return the highest consumption that needs no confirmation in a reading for `period`."""
    history = db.session.scalars(
        select(MeterReading)
        .where(MeterReading.meter_id == meter.id, MeterReading.period < period)
        .order_by(MeterReading.period.desc())
        .limit(HISTORY_READING_COUNT)
    ).all()
    consumptions = [
        reading.consumption + (reading.night_consumption or 0)
        for reading in history
        if reading.consumption is not None
    ]
    typical_consumption = TYPICAL_MONTHLY_CONSUMPTION[meter.utility]
    average_consumption = mean(consumptions) if consumptions else typical_consumption
    monthly_threshold = max(average_consumption * UNUSUAL_CONSUMPTION_FACTOR, typical_consumption)
    month_count = count_months_between(history[0].period, period) if history else 1
    return monthly_threshold * month_count


def check_reading_values(meter: Meter, reading: MeterReading, values: MeterReadingValues) -> None:
    """Check `values` against the period and the previous values of `reading`."""
    check_zones(meter, values)
    consumption = compute_consumption(reading, values)
    if values.is_confirmed or consumption <= compute_consumption_threshold(meter, reading.period):
        return
    message = _(
        "That comes to %(amount)s %(unit)s, far more than usual. Is the reading right?",
        amount=format_decimal(consumption),
        unit=get_unit_name(meter.utility),
    )
    raise ConflictError("unusual_consumption", message)


def check_upper_bounds(next_reading: MeterReading, values: MeterReadingValues) -> None:
    zones = [
        ("value", values.value, next_reading.value),
        ("nightValue", values.night_value, next_reading.night_value),
    ]
    for field, value, next_value in zones:
        if value is not None and next_value is not None and value > next_value:
            message = _(
                "This is above the next reading, %(value)s.", value=format_decimal(next_value)
            )
            raise InvalidFieldError(field, message, "reading_above_next")
