from collections.abc import Callable, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import GUARDS, Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.core.text.formatting import format_instant
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.notifications.audiences import match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.outages.models import Outage, OutageKind
from sadyba.features.outages.queries import list_streets, match_affected_houses
from sadyba.features.outages.schemas import OutageCreate, OutageUpdate
from sadyba.features.towns.house_numbers import normalize_street
from sadyba.features.towns.models import House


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
    start = format_instant(outage.starts_at, timezone)
    if outage.expected_end_at:
        end = format_instant(outage.expected_end_at, timezone)
        schedule = _("From %(start)s until about %(end)s.", start=start, end=end)
    else:
        schedule = _("From %(start)s. The end isn't known yet.", start=start)
    streets = f"{', '.join(outage.streets)}." if outage.streets else ""
    return f"{schedule} {streets} {outage.description}"


def list_affected_house_ids(outage: Outage) -> list[UUID]:
    statement = select(House.id).join(Outage, Outage.town_id == House.town_id)
    return list(
        db.session.scalars(statement.where(Outage.id == outage.id, match_affected_houses()))
    )


def publish_outage_change(outage: Outage) -> None:
    publish_event("outage:changed", [get_town_room(outage.town_id)], outageId=outage.id)


def announce_outage(
    outage: Outage,
    render_title: Callable[[], str],
    render_body: Callable[[], str],
    previous_house_ids: Sequence[UUID] = (),
) -> None:
    """Notify the guards, the affected houses, and the houses that were affected before a change."""
    path = f"/outages/{outage.id}"
    content = NotificationContent(NotificationCategory.OUTAGES, path, render_title, render_body)
    house_ids = {*list_affected_house_ids(outage), *previous_house_ids}
    notify_users(outage.town_id, User.house_id.in_(house_ids) | match_roles(GUARDS), content)
    publish_outage_change(outage)


def resolve_streets(
    actor: Actor, names: list[str], current_streets: Sequence[str] = ()
) -> list[str]:
    """Return `names` as the register spells them. A misspelt street would notify nobody."""
    streets = {normalize_street(name): name for name in [*current_streets, *list_streets(actor)]}
    for name in names:
        if normalize_street(name) not in streets:
            message = _("No house in the register is on “%(street)s”.", street=name)
            raise InvalidFieldError("streets", message, "unknown_street")
    return list(dict.fromkeys(streets[normalize_street(name)] for name in names))


def check_outage_times(outage: Outage, *, is_end_new: bool) -> None:
    if outage.expected_end_at is None:
        return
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
        streets=resolve_streets(actor, fields.streets),
    )
    check_outage_times(outage, is_end_new=True)
    db.session.add(outage)
    announce_outage(
        outage, lambda: describe_kind(outage), lambda: describe_schedule(outage, actor.timezone)
    )
    return outage.id


def get_announced_facts(outage: Outage) -> tuple[object, ...]:
    """Return what residents are told about. The exact start of a running outage is not news."""
    future_start = outage.starts_at if outage.starts_at > get_now() else None
    streets = set(outage.normalized_streets)
    return outage.kind, outage.description, future_start, outage.expected_end_at, streets


def update_outage(actor: Actor, outage_id: UUID, changes: OutageUpdate) -> None:
    outage = load_outage(actor, outage_id, lock=True)
    if not outage.is_active:
        raise ConflictError("outage_ended", _("This outage is over. Announce a new one instead."))
    previous_end = outage.expected_end_at
    previous_facts = get_announced_facts(outage)
    previous_house_ids = list_affected_house_ids(outage)
    if changes.streets is not None:
        outage.streets = resolve_streets(actor, changes.streets, outage.streets)
    apply_changes(outage, changes, exclude={"streets"})
    check_outage_times(outage, is_end_new=outage.expected_end_at != previous_end)
    if get_announced_facts(outage) == previous_facts:
        publish_outage_change(outage)
        return
    announce_outage(
        outage,
        lambda: _("%(outage)s: update", outage=describe_kind(outage)),
        lambda: describe_schedule(outage, actor.timezone),
        previous_house_ids,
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
