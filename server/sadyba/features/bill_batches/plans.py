"""What an import or a run would change, compared with last month for its preview."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.time.months import shift_period
from sadyba.features.bill_batches.billed_month import (
    BilledMonth,
    ChargeKey,
    MonthBill,
    match_month_bills,
)
from sadyba.features.bill_batches.schemas import BillCorrection, ServiceTotal, UnusualHouse
from sadyba.features.ledger.models import Bill, Utility
from sadyba.features.ledger.schemas import CalculationTerm
from sadyba.features.ledger.status import IS_VOID
from sadyba.features.tariffs.pricing import normalize_label
from sadyba.features.towns.models import House
from sadyba.spreadsheets.problems import MAX_LISTED_PROBLEMS

UNUSUAL_FACTOR = 2
MIN_UNUSUAL_DIFFERENCE_KOPECKS = 100_00


@dataclass(frozen=True, slots=True)
class Charge:
    house: House
    utility: Utility
    label: str | None
    # Negative for a credit, and zero if nothing is charged.
    amount: int
    # The spreadsheet's row, or 0 in a billing run.
    row: int = 0
    calculation: list[CalculationTerm] | None = None
    # The id of the bill or the adjustment that publishing creates.
    id: UUID = field(default_factory=uuid4)

    @property
    def key(self) -> ChargeKey:
        return self.house.id, self.utility, normalize_label(self.label)


class Credit(NamedTuple):
    charge: Charge
    # What earlier imports have credited for it: negative, or None.
    previous_amount: int | None

    @property
    def difference(self) -> int:
        return self.charge.amount - (self.previous_amount or 0)


@dataclass
class BatchPlan:
    new_charges: list[Charge] = field(default_factory=list)
    corrections: list[tuple[Charge, MonthBill]] = field(default_factory=list)
    credits: list[Credit] = field(default_factory=list)
    total_amount: int = 0
    unchanged_count: int = 0
    conflict_count: int = 0

    def list_billed_charges(self) -> list[Charge]:
        return self.new_charges + [charge for charge, _bill in self.corrections]


def describe_correction(charge: Charge, bill: MonthBill) -> BillCorrection:
    return BillCorrection(
        row=charge.row,
        house_number=charge.house.address,
        utility=charge.utility,
        label=charge.label,
        previous_amount=bill.amount,
        amount=charge.amount,
    )


def is_unusual(amount: int, previous_amount: int) -> bool:
    smaller, larger = sorted((amount, previous_amount))
    is_large = larger - smaller >= MIN_UNUSUAL_DIFFERENCE_KOPECKS
    return smaller > 0 and is_large and larger >= smaller * UNUSUAL_FACTOR


def list_unusual_houses(
    houses: Iterable[House], amounts: dict[ChargeKey, int], previous_amounts: dict[ChargeKey, int]
) -> list[UnusualHouse]:
    """Compare only the services that a house has in both months, as a month may be half billed."""
    totals: Counter[UUID] = Counter()
    previous_totals: Counter[UUID] = Counter()
    for key in amounts.keys() & previous_amounts.keys():
        totals[key[0]] += amounts[key]
        previous_totals[key[0]] += previous_amounts[key]
    unusual_houses = [
        UnusualHouse(
            house_id=house.id,
            house_number=house.address,
            amount=totals[house.id],
            previous_amount=previous_totals[house.id],
        )
        for house in houses
        if is_unusual(totals[house.id], previous_totals[house.id])
    ]
    return sorted(unusual_houses, key=lambda item: -abs(item.amount - item.previous_amount))


def compare_months(
    town_id: UUID, period: str, month: BilledMonth, plan: BatchPlan
) -> dict[str, Any]:
    statement = select(Bill.house_id, Bill.utility, Bill.label, Bill.amount).where(
        *match_month_bills(town_id, shift_period(period, -1)), ~IS_VOID
    )
    labels: dict[str, str | None] = {}
    previous_amounts: dict[ChargeKey, int] = {}
    for house_id, utility, label, amount in db.session.execute(statement):
        labels[normalize_label(label)] = label
        previous_amounts[house_id, utility, normalize_label(label)] = amount
    billed_charges = plan.list_billed_charges()
    charges: list[MonthBill | Charge] = [bill for bill in month.bills.values() if not bill.is_void]
    amounts: dict[ChargeKey, int] = {}
    for charge in charges + billed_charges:
        labels[normalize_label(charge.label)] = charge.label
        amounts[charge.key] = charge.amount

    totals: Counter[tuple[Utility, str]] = Counter()
    previous_totals: Counter[tuple[Utility, str]] = Counter()
    for counter, source in ((totals, amounts), (previous_totals, previous_amounts)):
        for (_house_id, utility, label_key), amount in source.items():
            counter[utility, label_key] += amount
    services = [
        ServiceTotal(
            utility=utility,
            label=labels[label_key],
            amount=totals[utility, label_key],
            previous_amount=previous_totals[utility, label_key],
        )
        for (utility, label_key), _amount in (totals + previous_totals).most_common(
            MAX_LISTED_PROBLEMS
        )
    ]
    houses = dict.fromkeys(charge.house for charge in billed_charges)
    unusual_houses = list_unusual_houses(houses, amounts, previous_amounts)
    return {
        "services": services,
        "unusual_house_count": len(unusual_houses),
        "unusual_houses": unusual_houses[:MAX_LISTED_PROBLEMS],
    }


def build_plan_fields(
    town_id: UUID, period: str, month: BilledMonth, plan: BatchPlan
) -> dict[str, Any]:
    """Return the fields of BillBatchPreview except `batch_id`."""
    return {
        "total_amount": plan.total_amount,
        "new_bill_count": len(plan.new_charges),
        "new_amount": sum(charge.amount for charge in plan.new_charges),
        "house_count": len({charge.house for charge in plan.new_charges}),
        "unchanged_count": plan.unchanged_count,
        "correction_count": len(plan.corrections),
        "corrections": [
            describe_correction(*pair) for pair in plan.corrections[:MAX_LISTED_PROBLEMS]
        ],
        "credit_count": len(plan.credits),
        "credit_amount": -sum(credit.difference for credit in plan.credits),
        "conflict_count": plan.conflict_count,
        **compare_months(town_id, period, month, plan),
    }
