from collections.abc import Callable
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _

from sadyba.core.access import HOUSEHOLD, Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.core.text.formatting import format_instant
from sadyba.core.time.clock import get_now
from sadyba.features.notifications.audiences import match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.outages.models import Outage, OutageKind
from sadyba.features.outages.schemas import OutageCreate, OutageUpdate


def load_outage(actor: Actor, outage_id: UUID, *, lock: bool = False) -> Outage:
    in_town = Outage.town_id == actor.town_id
    return load_record(Outage, Outage.id == outage_id, in_town, lock=lock)


def describe_kind(outage: Outage) -> str:
    return {
        OutageKind.POWER: _("Power outage"),
        OutageKind.WATER: _("Water outage"),
        OutageKind.GAS: _("Gas outage"),
        OutageKind.ROAD: _("Road closure"),
    }[outage.kind]


def describe_schedule(outage: Outage, timezone: ZoneInfo) -> str:
    schedule = _(
        "From %(start)s until about %(end)s.",
        start=format_instant(outage.starts_at, timezone),
        end=format_instant(outage.expected_end_at, timezone),
    )
    return f"{schedule} {outage.description}"


def announce_outage(
    outage: Outage, render_title: Callable[[], str], render_body: Callable[[], str]
) -> None:
    path = f"/outages/{outage.id}"
    content = NotificationContent(NotificationCategory.OUTAGES, path, render_title, render_body)
    notify_users(outage.town_id, match_roles(HOUSEHOLD), content)
    publish_event("outage:changed", [get_town_room(outage.town_id)], outageId=outage.id)


def check_outage_times(outage: Outage, *, is_end_new: bool) -> None:
    if outage.expected_end_at <= outage.starts_at:
        raise InvalidFieldError("expectedEndAt", _("The expected end must be after the start."))
    if is_end_new and outage.expected_end_at <= get_now():
        raise InvalidFieldError("expectedEndAt", _("The expected end must be in the future."))


def create_outage(actor: Actor, fields: OutageCreate) -> UUID:
    claim = claim_record_id(Outage, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    outage = Outage(
        id=claim.record_id,
        town_id=actor.town_id,
        kind=fields.kind,
        description=fields.description,
        starts_at=fields.starts_at or get_now(),
        expected_end_at=fields.expected_end_at,
    )
    check_outage_times(outage, is_end_new=True)
    db.session.add(outage)
    announce_outage(
        outage, lambda: describe_kind(outage), lambda: describe_schedule(outage, actor.timezone)
    )
    return outage.id


def update_outage(actor: Actor, outage_id: UUID, changes: OutageUpdate) -> None:
    outage = load_outage(actor, outage_id, lock=True)
    if not outage.is_active:
        raise ConflictError("outage_ended", _("This outage is over. Announce a new one instead."))
    previous_end = outage.expected_end_at
    apply_changes(outage, changes)
    check_outage_times(outage, is_end_new=outage.expected_end_at != previous_end)
    if db.session.is_modified(outage):
        announce_outage(
            outage,
            lambda: _("%(outage)s: update", outage=describe_kind(outage)),
            lambda: describe_schedule(outage, actor.timezone),
        )


def end_outage(actor: Actor, outage_id: UUID) -> None:
    """End a current outage, or cancel a planned one."""
    outage = load_outage(actor, outage_id, lock=True)
    if not outage.is_active:
        return
    ended_at = outage.ended_at = get_now()
    if ended_at < outage.starts_at:
        announce_outage(
            outage,
            lambda: _("%(outage)s cancelled", outage=describe_kind(outage)),
            lambda: _(
                "It was planned for %(time)s.",
                time=format_instant(outage.starts_at, actor.timezone),
            ),
        )
    else:
        announce_outage(
            outage,
            lambda: _("%(outage)s is over", outage=describe_kind(outage)),
            lambda: _(
                "Back to normal since %(time)s.", time=format_instant(ended_at, actor.timezone)
            ),
        )
