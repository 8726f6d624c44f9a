"""Derives a day's slots from a facility's opening hours."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

CLOCK_CHANGE = timedelta(hours=1)


class Slot(NamedTuple):
    start: datetime
    end: datetime


def parse_time_of_day(value: str) -> timedelta:
    parsed = time.fromisoformat(value)
    return timedelta(hours=parsed.hour, minutes=parsed.minute)


@dataclass(frozen=True)
class OpeningHours:
    """`opening` and `closing` are wall-clock offsets from midnight."""

    opening: timedelta
    closing: timedelta
    slot_duration: timedelta


def parse_opening_hours(open_from: str, open_to: str, slot_minutes: int) -> OpeningHours:
    return OpeningHours(
        opening=parse_time_of_day(open_from),
        closing=parse_time_of_day(open_to) or timedelta(days=1),
        slot_duration=timedelta(minutes=slot_minutes),
    )


def build_slots(hours: OpeningHours, day: date, timezone: ZoneInfo) -> list[Slot]:
    """Return the slots of `day` in UTC.

    A clock change adds or removes an hour of short slots. A longer slot keeps its wall-clock
    times and is an hour longer or shorter, since otherwise it would not fit in the day.
    """
    # Adding to a datetime in `timezone` moves the wall clock; adding in UTC counts elapsed time.
    midnight = datetime.combine(day, time.min, timezone)
    opens_at, closes_at = midnight + hours.opening, midnight + hours.closing
    if hours.slot_duration <= CLOCK_CHANGE:
        opens_at, closes_at = opens_at.astimezone(UTC), closes_at.astimezone(UTC)
    slot_count = (closes_at - opens_at) // hours.slot_duration
    bounds = (opens_at + index * hours.slot_duration for index in range(slot_count + 1))
    return [Slot(start.astimezone(UTC), end.astimezone(UTC)) for start, end in pairwise(bounds)]
