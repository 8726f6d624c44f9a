"""Formats values for user-facing text, in the current language."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers
from flask_babel import get_locale

NO_BREAK_SPACE = "\u00a0"


def format_money(kopecks: int) -> str:
    hryvnias, remainder = divmod(abs(kopecks), 100)
    sign = "-" if kopecks < 0 else ""
    return f"{sign}{hryvnias:_},{remainder:02}_₴".replace("_", NO_BREAK_SPACE)


def format_quantity(number: Decimal, pattern: str = "#,##0.######") -> str:
    """Format `number` as money is in every language: `1 150,5`."""
    return numbers.format_decimal(number, pattern, locale="uk")


def format_day(day: date) -> str:
    return dates.format_date(day, "d MMMM", locale=get_locale())


def format_instant(instant: datetime, timezone: ZoneInfo) -> str:
    return dates.format_datetime(instant, "d MMMM, HH:mm", tzinfo=timezone, locale=get_locale())


def format_period(period: str) -> str:
    """Format `YYYY-MM` as the month's name and the year."""
    return dates.format_date(date.fromisoformat(f"{period}-01"), "LLLL y", locale=get_locale())


def format_numeric_day(day: date) -> str:
    return f"{day:%d.%m.%Y}"
