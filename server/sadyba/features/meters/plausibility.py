"""Checks a reading's values against each other and against the meter's usual consumption."""

from decimal import Decimal
from statistics import mean

from flask_babel import gettext as _

from sadyba.core.errors import InvalidFieldError
from sadyba.core.text.formatting import format_quantity
from sadyba.core.time.months import count_months_between
from sadyba.features.meters.history import MeterHistory
from sadyba.features.meters.models import Meter, MeterReading, MeterUtility

UNUSUAL_CONSUMPTION_FACTOR = 3
# In m³ or kWh. The assumed average without a history, and the minimum monthly threshold.
TYPICAL_MONTHLY_CONSUMPTION = {
    MeterUtility.WATER: Decimal(15),
    MeterUtility.GAS: Decimal(200),
    MeterUtility.POWER: Decimal(400),
}


def get_unit_name(utility: MeterUtility) -> str:
    return _("kWh") if utility is MeterUtility.POWER else _("m³")


def check_zones(meter: Meter, reading: MeterReading) -> None:
    if meter.has_night_zone and reading.night_value is None:
        raise InvalidFieldError("nightValue", _("Fill in this field."))
    if not meter.has_night_zone and reading.night_value is not None:
        raise InvalidFieldError("nightValue", _("This meter has no night zone."))


def check_replacement(reading: MeterReading) -> None:
    if reading.is_meter_replaced and reading.is_rollover:
        message = _("Choose one: the meter was replaced, or its dial passed zero.")
        raise InvalidFieldError("isRollover", message)
    zones = [
        ("value", reading.value, reading.new_initial_value),
        ("nightValue", reading.night_value, reading.new_initial_night_value),
    ]
    for field, value, initial_value in zones:
        if value is not None and initial_value is not None and value < initial_value:
            message = _(
                "This is below the new meter's first value, %(value)s.",
                value=format_quantity(initial_value),
            )
            raise InvalidFieldError(field, message)


def get_total_consumption(reading: MeterReading) -> Decimal:
    return (reading.consumption or Decimal(0)) + (reading.night_consumption or 0)


def compute_consumption_threshold(history: MeterHistory, period: str) -> Decimal:
    """Return the highest consumption that needs no confirmation in a reading for `period`."""
    earlier = history.list_earlier(period)
    consumptions = [get_total_consumption(item) for item in earlier if item.consumption is not None]
    typical_consumption = TYPICAL_MONTHLY_CONSUMPTION[history.meter.utility]
    average_consumption = mean(consumptions) if consumptions else typical_consumption
    monthly_threshold = max(average_consumption * UNUSUAL_CONSUMPTION_FACTOR, typical_consumption)
    month_count = count_months_between(earlier[-1].period, period) if earlier else 1
    return monthly_threshold * month_count


def describe_unusual_consumption(history: MeterHistory, reading: MeterReading) -> str | None:
    consumption = get_total_consumption(reading)
    if consumption <= compute_consumption_threshold(history, reading.period):
        return None
    return _(
        "That comes to %(amount)s %(unit)s, far more than usual. Is the reading right?",
        amount=format_quantity(consumption),
        unit=get_unit_name(history.meter.utility),
    )
