"""The current time. All rules read it here, never from the database, so tests can move it."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(timezone: ZoneInfo) -> date:
    return datetime.now(timezone).date()


def get_day_start(day: date, timezone: ZoneInfo) -> datetime:
    """Return the UTC instant at which `day` starts in `timezone`."""
    return datetime.combine(day, time.min, timezone).astimezone(UTC)


def get_day_bounds(day: date, timezone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the start of `day` and the start of the next day."""
    return get_day_start(day, timezone), get_day_start(day + timedelta(days=1), timezone)
