from datetime import date, timedelta
from decimal import Decimal

from dev.server.sample_town import TIMEZONE, SampleTown, add_record, get_day
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_day_start
from sadyba.core.time.months import get_period
from sadyba.features.meters.history import MeterHistory
from sadyba.features.meters.models import Meter, MeterReading, MeterReminder, MeterUtility

INITIAL_VALUES = {MeterUtility.WATER: 412, MeterUtility.GAS: 5230, MeterUtility.POWER: 14_806}
INITIAL_NIGHT_VALUE = 6112
# January to December.
MONTHLY_CONSUMPTION = {
    MeterUtility.WATER: (9.4, 8.8, 9.7, 11.2, 14.5, 18.1, 20.6, 19.3, 13.8, 10.4, 9.1, 9.9),
    MeterUtility.GAS: (286, 254, 190, 96, 54, 42, 38, 40, 58, 104, 188, 262),
    MeterUtility.POWER: (268, 244, 231, 205, 190, 214, 246, 238, 198, 216, 242, 275),
}


def list_month_starts(month_count: int) -> list[date]:
    """Return the first days of the last `month_count` months, ending with the current month."""
    month_starts = [get_day(0).replace(day=1)]
    while len(month_starts) < month_count:
        month_starts.insert(0, (month_starts[0] - timedelta(days=1)).replace(day=1))
    return month_starts


def add_meter(sample: SampleTown, login: str, utility: MeterUtility, months: list[date]) -> None:
    household_columns = sample.get_household_columns(login)
    value = Decimal(INITIAL_VALUES[utility])
    night_value = Decimal(INITIAL_NIGHT_VALUE) if utility is MeterUtility.POWER else None
    meter = add_record(
        Meter(
            town_id=sample.town.id,
            house_id=household_columns["house_id"],
            utility=utility,
            serial_number=f"0{INITIAL_VALUES[utility] * 37 + sum(login.encode()) * 1009}",
            has_night_zone=night_value is not None,
            first_period=get_period(months[0]),
            initial_value=value,
            initial_night_value=night_value,
        )
    )
    history = MeterHistory(meter, [])
    for month in months:
        consumption = Decimal(str(MONTHLY_CONSUMPTION[utility][month.month - 1]))
        value += consumption
        if night_value is not None:
            night_value += consumption // 3
        reading = MeterReading(
            **household_columns,
            meter_id=meter.id,
            period=get_period(month),
            value=value,
            night_value=night_value,
            submitted_by=sample.users[login].id,
            created_at=get_day_start(min(month.replace(day=26), get_day(0)), TIMEZONE),
        )
        history.put_reading(reading)
        db.session.add(reading)


def seed_feature(sample: SampleTown) -> None:
    months = list_month_starts(9)
    # Houses 12 and 21 have yet to submit this month's readings.
    months_by_login = {
        "owner": months[:-1],
        "bohdan": months[-3:-1],
        "neighbour": months[-3:],
        "dmytro": months[-2:],
        "sofiia": months[-2:],
    }
    for login, submitted_months in months_by_login.items():
        for utility in MeterUtility:
            add_meter(sample, login, utility, submitted_months)
    add_record(MeterReminder(town_id=sample.town.id, reminder_day=25, configured_on=get_day(1)))
