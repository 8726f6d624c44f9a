"""Prices readings, and keeps a run's bills equal to the readings that they were issued for."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from decimal import Decimal
from itertools import groupby
from typing import Any, NamedTuple
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, delete, select

from sadyba.core.access import Actor
from sadyba.core.db.bulk import match_ids
from sadyba.core.db.database import db
from sadyba.core.db.queries import AnySelect
from sadyba.core.errors import InvalidFieldError
from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.core.text.formatting import format_money
from sadyba.features.ledger.announcements import announce_corrections
from sadyba.features.ledger.charges import ChargeCorrection, correct_charges, void_charges
from sadyba.features.ledger.models import Bill
from sadyba.features.ledger.schemas import CalculationTerm, CalculationUnit, MeterZone
from sadyba.features.ledger.status import IS_VOID
from sadyba.features.meters.models import BilledReading, Meter, MeterReading, MeterUtility
from sadyba.features.tariffs.pricing import compute_amount, strip_zeros


class Rates(NamedTuple):
    day: Decimal
    night: Decimal


class Usage(NamedTuple):
    """One reading, with what a bill says about its meter."""

    reading_id: UUID
    meter_id: UUID
    house_id: UUID
    utility: MeterUtility
    meter_name: str | None
    period: str
    previous_value: Decimal | None
    value: Decimal
    consumption: Decimal | None
    previous_night_value: Decimal | None
    night_value: Decimal | None
    night_consumption: Decimal | None
    is_dial_changed: bool


class BilledUsage(NamedTuple):
    rates: Rates
    usages: list[Usage]


def select_usages() -> AnySelect:
    """Select the fields of Usage in order."""
    return select(
        MeterReading.id,
        Meter.id,
        Meter.house_id,
        Meter.utility,
        Meter.name,
        MeterReading.period,
        MeterReading.previous_value,
        MeterReading.value,
        MeterReading.consumption,
        MeterReading.previous_night_value,
        MeterReading.night_value,
        MeterReading.night_consumption,
        MeterReading.is_meter_replaced | MeterReading.is_rollover,
    ).join_from(MeterReading, Meter)


def build_zone_term(usages: list[Usage], rate: Decimal, zone: MeterZone | None) -> CalculationTerm:
    first, last = usages[0], usages[-1]
    is_night = zone is MeterZone.NIGHT
    consumptions = (usage.night_consumption if is_night else usage.consumption for usage in usages)
    values: tuple[Any, Any] = (
        (first.previous_night_value, last.night_value)
        if is_night
        else (first.previous_value, last.value)
    )
    previous_value, value = (None if item is None else strip_zeros(item) for item in values)
    return CalculationTerm(
        quantity=strip_zeros(sum(filter(None, consumptions), Decimal(0))),
        unit=CalculationUnit.KWH if last.utility is MeterUtility.POWER else CalculationUnit.M3,
        rate=strip_zeros(rate),
        zone=zone,
        meter_name=last.meter_name,
        previous_value=previous_value,
        value=value,
        is_dial_changed=any(usage.is_dial_changed for usage in usages),
    )


def build_terms(usages: Iterable[Usage], rates: Rates) -> list[CalculationTerm]:
    """Return one term for each zone of each meter."""
    # A meter's first reading without an initial value only sets the starting point.
    known_usages = sorted(
        (usage for usage in usages if usage.consumption is not None),
        key=lambda usage: (usage.meter_name or "", usage.meter_id, usage.period),
    )
    terms = []
    for _meter_id, group in groupby(known_usages, key=lambda usage: usage.meter_id):
        meter_usages = list(group)
        if meter_usages[-1].night_value is None:
            terms.append(build_zone_term(meter_usages, rates.day, None))
        else:
            terms.append(build_zone_term(meter_usages, rates.day, MeterZone.DAY))
            terms.append(build_zone_term(meter_usages, rates.night, MeterZone.NIGHT))
    return terms


def load_billed_usages(bill_ids: Iterable[UUID]) -> dict[UUID, BilledUsage]:
    statement = (
        select_usages()
        .add_columns(BilledReading.bill_id, BilledReading.rate, BilledReading.night_rate)
        .join(BilledReading, BilledReading.reading_id == MeterReading.id)
        .where(match_ids(BilledReading.bill_id, bill_ids))
    )
    usages: defaultdict[UUID, list[Usage]] = defaultdict(list)
    rates = {}
    for *fields, bill_id, rate, night_rate in db.session.execute(statement):
        usages[bill_id].append(Usage(*fields))
        rates[bill_id] = Rates(rate, night_rate)
    return {bill_id: BilledUsage(rates[bill_id], usages[bill_id]) for bill_id in usages}


def list_bill_ids(reading_ids: Iterable[UUID]) -> set[UUID]:
    is_listed = match_ids(BilledReading.reading_id, reading_ids)
    return set(db.session.scalars(select(BilledReading.bill_id).where(is_listed)))


def release_readings(condition: ColumnElement[bool]) -> set[UUID]:
    """Make the matching readings billable again, and return the bills that they leave."""
    statement = delete(BilledReading).where(condition).returning(BilledReading.bill_id)
    return set(db.session.scalars(statement))


def reprice_bills(actor: Actor, bill_ids: Collection[UUID]) -> None:
    """Recalculate bills at their own rates, except those cancelled or corrected by hand."""
    if not bill_ids:
        return
    statement = select(Bill.id).where(
        match_ids(Bill.id, bill_ids), ~IS_VOID, Bill.calculation.is_not(None)
    )
    billed_usages = load_billed_usages(bill_ids)
    corrections: dict[UUID, ChargeCorrection] = {}
    empty_bill_ids = []
    for bill_id in db.session.scalars(statement).all():
        billed = billed_usages.get(bill_id)
        terms = build_terms(billed.usages, billed.rates) if billed else []
        amount = compute_amount(terms)
        if amount > MAX_AMOUNT_KOPECKS:
            message = _("A bill can't exceed %(amount)s", amount=format_money(MAX_AMOUNT_KOPECKS))
            raise InvalidFieldError("value", message, "amount_too_large")
        if amount:
            corrections[bill_id] = {"amount": amount, "calculation": terms}
        else:
            empty_bill_ids.append(bill_id)
    if empty_bill_ids:
        void_charges(actor, empty_bill_ids)
        release_readings(match_ids(BilledReading.bill_id, empty_bill_ids))
    announce_corrections(actor.town_id, correct_charges(actor, corrections) + empty_bill_ids)


def join_next_bills(readings: Iterable[tuple[MeterReading, MeterReading]]) -> None:
    """Put each inserted reading on the bill of its next one, which charged for both."""
    ids_by_next_id = {next_reading.id: reading.id for reading, next_reading in readings}
    statement = select(BilledReading).where(match_ids(BilledReading.reading_id, ids_by_next_id))
    db.session.add_all(
        BilledReading(
            reading_id=ids_by_next_id[link.reading_id],
            bill_id=link.bill_id,
            batch_id=link.batch_id,
            rate=link.rate,
            night_rate=link.night_rate,
        )
        for link in db.session.scalars(statement).all()
    )
