"""Creates, corrects and voids bills. The caller holds `lock_ledger` and notifies the households."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, TypedDict
from uuid import UUID

from flask_babel import gettext as _
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.audit import AuditChange, record_changes
from sadyba.core.db.bulk import Rows, insert_rows, match_ids, update_rows
from sadyba.core.db.database import db
from sadyba.core.text.formatting import format_money, format_period
from sadyba.core.time.clock import get_now
from sadyba.features.ledger.allocation import allocate_credit, release_allocations
from sadyba.features.ledger.announcements import get_charge_name
from sadyba.features.ledger.entries import NewEntry
from sadyba.features.ledger.models import Bill, Utility
from sadyba.features.ledger.schemas import CalculationTerm
from sadyba.features.ledger.status import IS_VOID


@dataclass(frozen=True, kw_only=True)
class NewCharge(NewEntry):
    utility: Utility
    label: str | None = None
    period: str
    due_date: date
    batch_id: UUID | None = None
    order_id: UUID | None = None
    calculation: Sequence[CalculationTerm] | None = None


class ChargeCorrection(TypedDict, total=False):
    utility: Utility
    label: str | None
    period: str
    amount: int
    due_date: date
    calculation: Sequence[CalculationTerm] | None


def describe_charge(charge: Bill | NewCharge) -> str:
    return _(
        "“%(name)s” for %(month)s",
        name=get_charge_name(charge.utility, charge.label),
        month=format_period(charge.period),
    )


def build_creation_change(charges: list[NewCharge]) -> AuditChange:
    """Describe the new bills of one house in one entry."""
    first, amount = charges[0], sum(charge.amount for charge in charges)

    def render_text() -> str:
        money = format_money(amount)
        if len(charges) > 1:
            return _(
                "Bills were issued: %(count)s, for %(amount)s", count=len(charges), amount=money
            )
        return _(
            "The bill %(bill)s was issued: %(amount)s", bill=describe_charge(first), amount=money
        )

    record_id = first.batch_id if len(charges) > 1 else first.id
    after = {"amount": amount, "billIds": [charge.id for charge in charges]}
    return AuditChange("bill.created", render_text, record_id, first.house.id, after=after)


def create_charges(actor: Actor, charges: Sequence[NewCharge]) -> None:
    """Store `charges` as bills, and pay them from any credit."""
    now = get_now()
    rows = []
    charges_by_household: defaultdict[UUID, list[NewCharge]] = defaultdict(list)
    for charge in iterate_cooperatively(charges):
        charges_by_household[charge.get_household_id()].append(charge)
        rows.append(
            {
                **charge.build_row(now),
                "house_sort_key": charge.house.sort_key,
                "utility": charge.utility,
                "label": charge.label,
                "period": charge.period,
                "due_date": charge.due_date,
                "batch_id": charge.batch_id,
                "order_id": charge.order_id,
                "calculation": charge.calculation,
            }
        )
    if rows:
        insert_rows(Bill, rows)
        record_changes(
            actor.town_id, actor.id, map(build_creation_change, charges_by_household.values())
        )
        allocate_credit(actor.town_id, charges_by_household)


def load_live_bills(actor: Actor, bill_ids: Iterable[UUID]) -> Sequence[Bill]:
    statement = select(Bill).where(
        Bill.town_id == actor.town_id, match_ids(Bill.id, bill_ids), ~IS_VOID
    )
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def write_bills(
    actor: Actor, bills: Sequence[Bill], rows: Rows, replayed_bills: Sequence[Bill]
) -> None:
    """Apply `rows` to `bills`, and allocate again from the oldest of `replayed_bills` on."""
    if replayed_bills:
        household_ids = {bill.household_id for bill in replayed_bills}
        release_allocations(household_ids, min(bill.created_at for bill in replayed_bills))
    if bills:
        update_rows(Bill, rows)
        allocate_credit(actor.town_id, {bill.household_id for bill in bills})


def build_corrected_row(bill: Bill, correction: ChargeCorrection) -> dict[str, Any]:
    row = {name: getattr(bill, name) for name in ChargeCorrection.__annotations__} | correction
    if row["amount"] != bill.amount:
        row["calculation"] = correction.get("calculation")
    return row | {"id": bill.id, "calculation": to_jsonable_python(row["calculation"])}


def build_correction_change(bill: Bill, values: dict[str, Any]) -> AuditChange:
    """`values` holds the columns that differ from `bill`."""

    def render_text() -> str:
        if "amount" not in values:
            return _("The bill %(bill)s was corrected", bill=describe_charge(bill))
        return _(
            "The bill %(bill)s was changed from %(before)s to %(after)s",
            bill=describe_charge(bill),
            before=format_money(bill.amount),
            after=format_money(values["amount"]),
        )

    before = {to_camel(name): getattr(bill, name) for name in values}
    after = {to_camel(name): value for name, value in values.items()}
    return AuditChange(
        "bill.corrected", render_text, bill.id, bill.house_id, before=before, after=after
    )


def correct_charges(actor: Actor, corrections: Mapping[UUID, ChargeCorrection]) -> list[UUID]:
    """Correct bills by id, paid or not, and return the ids of those that changed.

    Void bills are skipped. A new `amount` without a `calculation` clears the stored one.
    """
    bills, rows, changes = [], [], []
    for bill in load_live_bills(actor, corrections):
        row = build_corrected_row(bill, corrections[bill.id])
        if values := {name: value for name, value in row.items() if value != getattr(bill, name)}:
            bills.append(bill)
            rows.append(row)
            changes.append(build_correction_change(bill, values))
    record_changes(actor.town_id, actor.id, changes)
    write_bills(actor, bills, rows, bills)
    return [bill.id for bill in bills]


def build_void_change(bill: Bill) -> AuditChange:
    return AuditChange(
        "bill.voided",
        lambda: _(
            "The bill %(bill)s was cancelled: %(amount)s",
            bill=describe_charge(bill),
            amount=format_money(bill.amount),
        ),
        bill.id,
        bill.house_id,
        before={"amount": bill.amount, "paidAmount": bill.paid_amount},
    )


def void_charges(actor: Actor, bill_ids: Iterable[UUID]) -> None:
    """Void bills, paid or not. What was paid on them goes to other debts or becomes credit."""
    bills = load_live_bills(actor, bill_ids)
    values = {"voided_at": get_now(), "voided_by": actor.id, "pending_until": None}
    record_changes(actor.town_id, actor.id, map(build_void_change, bills))
    # A bill that nothing has paid takes no part in any allocation.
    paid_bills = [bill for bill in bills if bill.paid_amount]
    write_bills(actor, bills, [{"id": bill.id, **values} for bill in bills], paid_bills)
