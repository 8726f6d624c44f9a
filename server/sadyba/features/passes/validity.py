"""Decides whether a pass admits at an instant. `src/domain/passes/passValidity.ts` mirrors it."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from flask_babel import gettext as _

from sadyba.core.text.formatting import format_instant
from sadyba.features.passes.models import PassRefusalReason, PassStatus
from sadyba.features.passes.schemas import PassResponse, PassSchedule


def is_within_schedule(schedule: PassSchedule, local_time: datetime) -> bool:
    """A window that passes midnight belongs to the weekday on which it starts."""
    time = f"{local_time:%H:%M}"
    has_started_today = local_time.isoweekday() in schedule.weekdays and time >= schedule.start_time
    if schedule.start_time < schedule.end_time:
        return has_started_today and time < schedule.end_time
    previous_weekday = (local_time - timedelta(days=1)).isoweekday()
    return has_started_today or (previous_weekday in schedule.weekdays and time < schedule.end_time)


def find_refusal_reason(
    guest_pass: PassResponse, instant: datetime, timezone: ZoneInfo
) -> PassRefusalReason | None:
    """A use counts whenever it happened, and a revocation only if it preceded `instant`."""
    if guest_pass.status is PassStatus.USED:
        return PassRefusalReason.USED
    if guest_pass.status is PassStatus.REVOKED and (guest_pass.revoked_at or instant) <= instant:
        return PassRefusalReason.REVOKED
    if guest_pass.valid_to and guest_pass.valid_to <= instant:
        return PassRefusalReason.EXPIRED
    if guest_pass.valid_from > instant:
        return PassRefusalReason.NOT_YET_VALID
    schedule = guest_pass.schedule
    if schedule and not is_within_schedule(schedule, instant.astimezone(timezone)):
        return PassRefusalReason.OUTSIDE_SCHEDULE
    return None


def describe_refusal(
    guest_pass: PassResponse, reason: PassRefusalReason, timezone: ZoneInfo
) -> str:
    def format_time(instant: datetime) -> str:
        return format_instant(instant, timezone)

    if reason is PassRefusalReason.USED and guest_pass.used_at:
        return _("This pass was already used on %(time)s.", time=format_time(guest_pass.used_at))
    if reason is PassRefusalReason.REVOKED and guest_pass.revoked_at:
        return _("This pass was revoked on %(time)s.", time=format_time(guest_pass.revoked_at))
    if reason is PassRefusalReason.EXPIRED and guest_pass.valid_to:
        last_valid_instant = guest_pass.valid_to - timedelta(microseconds=1)
        return _("This pass expired on %(time)s.", time=format_time(last_valid_instant))
    if reason is PassRefusalReason.OUTSIDE_SCHEDULE:
        return _("This pass doesn't work on this day or at this hour.")
    return _("This pass isn't valid until %(time)s.", time=format_time(guest_pass.valid_from))
