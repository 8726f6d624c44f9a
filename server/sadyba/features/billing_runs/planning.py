"""Works out a month's bills from its tariffs. It writes nothing."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import takewhile
from typing import NamedTuple
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.schemas import MAX_AMOUNT_KOPECKS
from sadyba.features.bill_batches.billed_month import BilledMonth, MonthBill
from sadyba.features.bill_batches.plans import BatchPlan, Charge
from sadyba.features.billing_runs import problems, queries
from sadyba.features.billing_runs.schemas import BillingRunCreate, BillingRunProblem
from sadyba.features.ledger.models import Utility
from sadyba.features.ledger.schemas import CalculationTerm, CalculationUnit
from sadyba.features.meters.billing import (
    BilledUsage,
    Rates,
    Usage,
    build_terms,
    load_billed_usages,
)
from sadyba.features.tariffs.models import Tariff, TariffBasis
from sadyba.features.tariffs.pricing import compute_amount, strip_zeros
from sadyba.features.tariffs.queries import list_effective_tariffs, load_tariffs
from sadyba.features.towns.models import House

UNITS = {
    TariffBasis.PLOT_AREA: CalculationUnit.M2,
    TariffBasis.FLOOR_AREA: CalculationUnit.M2,
    TariffBasis.RESIDENT_COUNT: CalculationUnit.PERSON,
}


class ChargedUsage(NamedTuple):
    bill_id: UUID
    rates: Rates
    usages: list[Usage]


def get_quantity(tariff: Tariff, house: House) -> Decimal | int | None:
    return {
        TariffBasis.FIXED: 1,
        TariffBasis.PLOT_AREA: house.plot_area,
        TariffBasis.FLOOR_AREA: house.floor_area,
        TariffBasis.RESIDENT_COUNT: house.resident_count,
    }[tariff.basis]


def list_metered_tariffs(utility: Utility, tariffs: Sequence[Tariff]) -> list[Tariff]:
    """Return the latest tariffs that charge `utility` by meter without a break, latest first."""
    latest_first = (tariff for tariff in reversed(tariffs) if tariff.utility is utility)
    return list(
        takewhile(
            lambda tariff: tariff.basis is TariffBasis.METER and (tariff.rate or tariff.night_rate),
            latest_first,
        )
    )


def is_exempt(usage: Usage, metered_tariffs: list[Tariff]) -> bool:
    """Detect that the house was exempt in the month of `usage`."""
    tariff = next(tariff for tariff in metered_tariffs if tariff.valid_from <= usage.period)
    return usage.house_id in tariff.exempt_house_ids


class RunPlanner:
    """Fills `plan`, `problems` and `charged_usages` in `plan_month`."""

    def __init__(self, town_id: UUID, fields: BillingRunCreate, month: BilledMonth) -> None:
        self.town_id = town_id
        self.fields = fields
        self.month = month
        self.plan = BatchPlan()
        self.problems: list[BillingRunProblem] = []
        self.charged_usages: list[ChargedUsage] = []

    def plan_month(self) -> None:
        tariffs = load_tariffs(self.town_id, self.fields.period)
        if not tariffs:
            message, hint = _("No tariff applies to this month"), _("Set the tariffs first")
            self.problems.append(problems.build_run_error("no_tariffs", message, hint))
        all_houses = queries.load_active_houses(self.town_id)
        for tariff in list_effective_tariffs(tariffs):
            if not (tariff.rate or tariff.night_rate):
                continue
            exempt_ids = set(tariff.exempt_house_ids)
            houses = [house for house in all_houses if house.id not in exempt_ids]
            if tariff.basis is TariffBasis.METER:
                self.plan_metered_service(list_metered_tariffs(tariff.utility, tariffs), houses)
            else:
                for house in iterate_cooperatively(houses):
                    self.plan_flat_charge(tariff, house)

    def find_bill(self, tariff: Tariff, house: House) -> MonthBill | None:
        return self.month.bills.get((house.id, tariff.utility, tariff.label_key))

    def keep_bill(self, bill: MonthBill) -> None:
        self.plan.unchanged_count += 1
        self.plan.total_amount += bill.amount

    def is_withheld(self, tariff: Tariff, house: House) -> bool:
        """Count a charge that was cancelled or moved by hand. Only `overwrite` repeats it."""
        self.plan.conflict_count += 1
        if not self.fields.overwrite:
            self.problems.append(problems.report_cancelled_bill(tariff, house))
        return not self.fields.overwrite

    def build_charge(
        self, tariff: Tariff, house: House, terms: list[CalculationTerm]
    ) -> Charge | None:
        amount = compute_amount(terms)
        if amount > MAX_AMOUNT_KOPECKS:
            self.problems.append(problems.report_large_amount(tariff, house))
            return None
        self.plan.total_amount += amount
        return (
            Charge(house, tariff.utility, tariff.label, amount, calculation=terms)
            if amount
            else None
        )

    def plan_flat_charge(self, tariff: Tariff, house: House) -> None:
        bill = self.find_bill(tariff, house)
        if bill and not bill.is_void:
            self.keep_bill(bill)
            return
        was_published = (house.id, tariff.utility, tariff.label_key) in self.month.published_bills
        if (bill or was_published) and self.is_withheld(tariff, house):
            return
        quantity = get_quantity(tariff, house)
        if quantity is None:
            self.problems.append(problems.report_missing_quantity(tariff, house))
            return
        term = CalculationTerm(
            quantity=strip_zeros(Decimal(quantity)),
            unit=UNITS.get(tariff.basis),
            rate=strip_zeros(tariff.rate),
        )
        if charge := self.build_charge(tariff, house, [term]):
            self.plan.new_charges.append(charge)

    def plan_metered_service(self, metered_tariffs: list[Tariff], houses: list[House]) -> None:
        tariff = metered_tariffs[0]
        first_period, period = metered_tariffs[-1].valid_from, self.fields.period
        meters = queries.load_meters(self.town_id, tariff.utility, period)
        read_meters = queries.load_read_meters(self.town_id, period)
        usages = queries.load_unbilled_usages(self.town_id, tariff.utility, first_period, period)
        bills = {house.id: bill for house in houses if (bill := self.find_bill(tariff, house))}
        billed_usages = load_billed_usages(bill.id for bill in bills.values())
        for house in iterate_cooperatively(houses):
            bill = bills.get(house.id)
            billed = billed_usages.get(bill.id) if bill else None
            house_usages = [
                usage for usage in usages.get(house.id, []) if not is_exempt(usage, metered_tariffs)
            ]
            if bill and not bill.is_void:
                self.extend_bill(tariff, house, bill, billed, house_usages)
            else:
                self.plan_metered_charge(tariff, house, bill, billed, house_usages)
            # A bill that did not come from readings needs none.
            if bill is None or bill.is_void or billed:
                house_meters = meters.get(house.id, [])
                self.problems += problems.check_meters(tariff, house, house_meters, read_meters)

    def plan_metered_charge(
        self,
        tariff: Tariff,
        house: House,
        void_bill: MonthBill | None,
        billed: BilledUsage | None,
        usages: list[Usage],
    ) -> None:
        # A bill that corrected readings have emptied keeps its calculation but has no readings.
        is_cancelled = void_bill and (billed or void_bill.calculation is None)
        if is_cancelled and self.is_withheld(tariff, house):
            return
        usages = usages + (billed.usages if billed else [])
        night_rate = tariff.rate if tariff.night_rate is None else tariff.night_rate
        rates = Rates(tariff.rate, night_rate)
        if charge := self.build_charge(tariff, house, build_terms(usages, rates)):
            self.plan.new_charges.append(charge)
            self.charged_usages.append(ChargedUsage(charge.id, rates, usages))

    def extend_bill(
        self,
        tariff: Tariff,
        house: House,
        bill: MonthBill,
        billed: BilledUsage | None,
        usages: list[Usage],
    ) -> None:
        """Add the readings that came after the first run, at the rates of its bill."""
        has_consumption = any(usage.consumption or usage.night_consumption for usage in usages)
        if not (billed and bill.calculation and has_consumption):
            self.keep_bill(bill)
        elif charge := self.build_charge(
            tariff, house, build_terms(billed.usages + usages, billed.rates)
        ):
            self.plan.corrections.append((charge, bill))
            self.charged_usages.append(ChargedUsage(bill.id, billed.rates, usages))
