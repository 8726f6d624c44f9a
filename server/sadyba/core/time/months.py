"""The periods of bills and meter readings: months as `YYYY-MM`, which sort chronologically."""

from datetime import date
from typing import Annotated
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from pydantic import Field

from sadyba.core.schemas import explain_pattern
from sadyba.core.time.clock import get_today

Period = Annotated[
    str,
    Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", description="YYYY-MM"),
    explain_pattern(lambda: _("Enter a month, such as 2027-05.")),
]


def get_period(day: date) -> str:
    return f"{day:%Y-%m}"


def get_current_period(timezone: ZoneInfo) -> str:
    return get_period(get_today(timezone))


def get_month_index(period: str) -> int:
    """Return the number of months from January of year 0 to `period`."""
    year, month = map(int, period.split("-"))
    return year * 12 + month - 1


def shift_period(period: str, month_offset: int) -> str:
    year, month_index = divmod(get_month_index(period) + month_offset, 12)
    return f"{year}-{month_index + 1:02}"


def count_months_between(start_period: str, end_period: str) -> int:
    return get_month_index(end_period) - get_month_index(start_period)
