"""Calendar months as `YYYY-MM` strings, which sort chronologically."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sadyba.core.clock import get_today


def get_current_period(timezone: ZoneInfo) -> str:
    return f"{get_today(timezone):%Y-%m}"


def list_open_periods(timezone: ZoneInfo) -> list[str]:
    """Return the periods that accept readings: the previous month and the current one."""
    previous_month_end = get_today(timezone).replace(day=1) - timedelta(days=1)
    return [f"{previous_month_end:%Y-%m}", get_current_period(timezone)]


def count_months_between(start_period: str, end_period: str) -> int:
    start_year, start_month = map(int, start_period.split("-"))
    end_year, end_month = map(int, end_period.split("-"))
    return (end_year - start_year) * 12 + end_month - start_month
