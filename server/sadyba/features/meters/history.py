"""Keeps a meter's readings in order: each follows the one before it, or the initial value."""

from bisect import insort
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from sadyba.core.db.bulk import match_ids
from sadyba.core.db.database import db
from sadyba.core.errors import InvalidFieldError
from sadyba.core.text.formatting import format_quantity
from sadyba.features.meters.models import Meter, MeterReading

EARLIER_READING_COUNT = 6
DIAL_CHANGE_COLUMNS = (
    "is_rollover",
    "is_meter_replaced",
    "old_final_value",
    "old_final_night_value",
    "new_initial_value",
    "new_initial_night_value",
)


class DecreasedValueError(Exception):
    def __init__(self, is_night: bool, value: Decimal, previous_value: Decimal) -> None:
        super().__init__(f"value={value} is below previous_value={previous_value}")
        self.field = "nightValue" if is_night else "value"
        self.value = value
        self.previous_value = previous_value


def compute_consumption(
    reading: MeterReading, previous_value: Decimal | None, *, is_night: bool
) -> Decimal | None:
    """Return None if `previous_value` is needed and unknown, or raise DecreasedValueError."""
    value, final_value, initial_value = (
        (reading.night_value, reading.old_final_night_value, reading.new_initial_night_value)
        if is_night
        else (reading.value, reading.old_final_value, reading.new_initial_value)
    )
    if value is None:
        return None
    if reading.is_meter_replaced:
        consumption = value - (initial_value or 0)
        if final_value is None or previous_value is None:
            return consumption
        if final_value < previous_value:
            raise DecreasedValueError(is_night, final_value, previous_value)
        return consumption + final_value - previous_value
    if previous_value is None:
        return None
    if value >= previous_value:
        return value - previous_value
    if not reading.is_rollover:
        raise DecreasedValueError(is_night, value, previous_value)
    dial_size = Decimal(10) ** len(str(int(previous_value)))
    return dial_size - previous_value + value


class MeterHistory:
    """The readings of `meter` around one period, oldest first, up to its latest."""

    def __init__(self, meter: Meter, readings: list[MeterReading]) -> None:
        self.meter = meter
        self.readings = readings

    def find_reading(self, period: str) -> MeterReading | None:
        return next((reading for reading in self.readings if reading.period == period), None)

    def find_next(self, period: str) -> MeterReading | None:
        return next((reading for reading in self.readings if reading.period > period), None)

    def list_earlier(self, period: str) -> list[MeterReading]:
        return [reading for reading in self.readings if reading.period < period]

    def get_values_before(self, period: str) -> tuple[Decimal | None, Decimal | None]:
        if earlier := self.list_earlier(period):
            return earlier[-1].value, earlier[-1].night_value
        return self.meter.initial_value, self.meter.initial_night_value

    def link_reading(self, reading: MeterReading) -> None:
        value, night_value = self.get_values_before(reading.period)
        reading.consumption = compute_consumption(reading, value, is_night=False)
        reading.night_consumption = compute_consumption(reading, night_value, is_night=True)
        reading.previous_value, reading.previous_night_value = value, night_value

    def link_next(self, period: str) -> None:
        """Update what follows a change in `period`: the next reading and the meter's last value."""
        try:
            if next_reading := self.find_next(period):
                self.link_reading(next_reading)
        except DecreasedValueError as error:
            message = _(
                "This is above the next reading, %(value)s.", value=format_quantity(error.value)
            )
            raise InvalidFieldError(error.field, message, "reading_above_next") from None
        meter, last = self.meter, self.readings[-1] if self.readings else None
        meter.last_period = last.period if last else None
        meter.last_value = last.value if last else meter.initial_value
        meter.last_night_value = last.night_value if last else meter.initial_night_value

    def put_reading(self, reading: MeterReading) -> None:
        """Take in a new or changed `reading`, or raise InvalidFieldError."""
        try:
            self.link_reading(reading)
        except DecreasedValueError as error:
            value = format_quantity(error.previous_value)
            if reading.is_meter_replaced:
                field = "oldFinalValue" if error.field == "value" else "oldFinalNightValue"
                message = _("This is below the previous reading, %(value)s.", value=value)
                raise InvalidFieldError(field, message) from None
            message = _(
                "This is below the previous reading, %(value)s. "
                "Was the meter replaced, or did its dial pass zero?",
                value=value,
            )
            raise InvalidFieldError(error.field, message, "reading_below_previous") from None
        if reading not in self.readings:
            insort(self.readings, reading, key=lambda item: item.period)
        self.link_next(reading.period)

    def remove_reading(self, reading: MeterReading) -> None:
        self.readings.remove(reading)
        next_reading = self.find_next(reading.period)
        # The dial passed zero or was replaced all the same, so the next reading takes that over.
        if next_reading and not (next_reading.is_meter_replaced or next_reading.is_rollover):
            for name in DIAL_CHANGE_COLUMNS:
                setattr(next_reading, name, getattr(reading, name))
        self.link_next(reading.period)


def load_histories(meters: Sequence[Meter], period: str) -> dict[UUID, MeterHistory]:
    """Load, by meter id, the readings from `period` on and the last few before it."""
    is_earlier = MeterReading.period < period
    rank = func.row_number().over(
        partition_by=(MeterReading.meter_id, is_earlier), order_by=MeterReading.period.desc()
    )
    ranked = (
        select(MeterReading, rank.label("rank"))
        .where(match_ids(MeterReading.meter_id, (meter.id for meter in meters)))
        .subquery()
    )
    statement = (
        select(aliased(MeterReading, ranked))
        .where((ranked.c.period >= period) | (ranked.c.rank <= EARLIER_READING_COUNT))
        .order_by(ranked.c.period)
    )
    readings: defaultdict[UUID, list[MeterReading]] = defaultdict(list)
    for reading in db.session.scalars(statement):
        readings[reading.meter_id].append(reading)
    return {meter.id: MeterHistory(meter, readings[meter.id]) for meter in meters}


def load_history(meter: Meter, period: str) -> MeterHistory:
    return load_histories([meter], period)[meter.id]
