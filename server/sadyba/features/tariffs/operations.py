"""Sets tariffs. A bill keeps the rates that it was issued with, so none of this changes one."""

from collections.abc import Callable
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.bulk import match_ids
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.core.text.formatting import format_period, format_quantity
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Utility
from sadyba.features.tariffs.models import Tariff, TariffBasis
from sadyba.features.tariffs.pricing import normalize_label, strip_zeros
from sadyba.features.tariffs.schemas import TariffCreate, TariffUpdate
from sadyba.features.towns.models import House

METERED_UTILITIES = (Utility.WATER, Utility.GAS, Utility.POWER)


def load_tariff(actor: Actor, tariff_id: UUID) -> Tariff:
    return load_record(Tariff, Tariff.id == tariff_id, Tariff.town_id == actor.town_id)


def find_previous_tariff(tariff: Tariff) -> Tariff | None:
    """Return the service's latest other tariff that starts no later than `tariff`."""
    statement = select(Tariff).where(
        Tariff.town_id == tariff.town_id,
        Tariff.utility == tariff.utility,
        Tariff.label_key == tariff.label_key,
        Tariff.valid_from <= tariff.valid_from,
        Tariff.id != tariff.id,
    )
    with db.session.no_autoflush:
        return db.session.scalar(statement.order_by(Tariff.valid_from.desc()).limit(1))


def check_tariff(tariff: Tariff) -> None:
    if tariff.utility is Utility.OTHER and not tariff.label:
        raise InvalidFieldError("label", _("Name this service."))
    is_metered = tariff.basis is TariffBasis.METER
    if is_metered and tariff.utility not in METERED_UTILITIES:
        raise InvalidFieldError("basis", _("Only water, gas and electricity have meters."))
    if tariff.night_rate is not None and not (is_metered and tariff.utility is Utility.POWER):
        raise InvalidFieldError("nightRate", _("Only metered electricity has a night rate."))
    previous_tariff = find_previous_tariff(tariff)
    if previous_tariff and previous_tariff.valid_from == tariff.valid_from:
        message = _("This service already has a tariff from this month. Edit that one.")
        raise ConflictError("tariff_exists", message)


def validate_house_ids(actor: Actor, house_ids: list[UUID]) -> list[UUID]:
    statement = select(House.id).where(
        House.town_id == actor.town_id, match_ids(House.id, house_ids)
    )
    known_ids = list(db.session.scalars(statement.order_by(House.id)))
    if len(known_ids) < len(set(house_ids)):
        raise InvalidFieldError("exemptHouseIds", _("One of these houses no longer exists."))
    return known_ids


def get_audited_values(tariff: Tariff) -> dict[str, object]:
    return {
        "basis": tariff.basis,
        "rate": strip_zeros(tariff.rate),
        "nightRate": None if tariff.night_rate is None else strip_zeros(tariff.night_rate),
        "validFrom": tariff.valid_from,
        "exemptHouseIds": tariff.exempt_house_ids,
    }


def describe_tariff(tariff: Tariff) -> str:
    return _(
        "“%(name)s” from %(month)s, %(rate)s ₴",
        name=get_charge_name(tariff.utility, tariff.label),
        month=format_period(tariff.valid_from),
        rate=format_quantity(tariff.rate),
    )


def announce_change(
    actor: Actor,
    tariff: Tariff,
    action: str,
    render_text: Callable[[], str],
    before: dict[str, object],
    after: dict[str, object],
) -> None:
    record_change(actor, AuditChange(action, render_text, tariff.id, before=before, after=after))
    publish_event("tariff:changed", [get_town_room(actor.town_id)], tariffId=tariff.id)


def create_tariff(actor: Actor, fields: TariffCreate) -> UUID:
    claim = claim_record_id(Tariff, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_ledger(actor.town_id)
    label = fields.label if fields.utility is Utility.OTHER else None
    tariff = Tariff(
        id=claim.record_id,
        town_id=actor.town_id,
        utility=fields.utility,
        label=label,
        label_key=normalize_label(label),
        basis=fields.basis,
        rate=fields.rate,
        night_rate=fields.night_rate,
        valid_from=fields.valid_from,
    )
    check_tariff(tariff)
    if fields.exempt_house_ids is None:
        previous_tariff = find_previous_tariff(tariff)
        tariff.exempt_house_ids = previous_tariff.exempt_house_ids if previous_tariff else []
    else:
        tariff.exempt_house_ids = validate_house_ids(actor, fields.exempt_house_ids)
    db.session.add(tariff)
    announce_change(
        actor,
        tariff,
        "tariff.created",
        lambda: _("A tariff was set: %(tariff)s", tariff=describe_tariff(tariff)),
        before={},
        after=get_audited_values(tariff),
    )
    return tariff.id


def update_tariff(actor: Actor, tariff_id: UUID, changes: TariffUpdate) -> None:
    lock_ledger(actor.town_id)
    tariff = load_tariff(actor, tariff_id)
    before = get_audited_values(tariff)
    if changes.exempt_house_ids is not None:
        tariff.exempt_house_ids = validate_house_ids(actor, changes.exempt_house_ids)
    apply_changes(tariff, changes, exclude={"exempt_house_ids"})
    check_tariff(tariff)
    after = {
        key: value for key, value in get_audited_values(tariff).items() if value != before[key]
    }
    if after:
        announce_change(
            actor,
            tariff,
            "tariff.updated",
            lambda: _("A tariff was changed: %(tariff)s", tariff=describe_tariff(tariff)),
            before={key: before[key] for key in after},
            after=after,
        )


def delete_tariff(actor: Actor, tariff_id: UUID) -> None:
    lock_ledger(actor.town_id)
    tariff = load_tariff(actor, tariff_id)
    announce_change(
        actor,
        tariff,
        "tariff.deleted",
        lambda: _("A tariff was deleted: %(tariff)s", tariff=describe_tariff(tariff)),
        before=get_audited_values(tariff),
        after={},
    )
    db.session.delete(tariff)
