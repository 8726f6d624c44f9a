"""Writes a plan to the ledger as one batch. The caller holds `lock_ledger`."""

from typing import Any
from uuid import UUID, uuid4

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.bulk import insert_rows
from sadyba.core.db.database import db
from sadyba.core.text.formatting import format_money, format_period
from sadyba.features.bill_batches.models import BatchItem, BatchSource, BillBatch
from sadyba.features.bill_batches.plans import BatchPlan, Charge, Credit
from sadyba.features.bill_batches.sales import load_closed_household_ids
from sadyba.features.bill_batches.schemas import BillBatchFields
from sadyba.features.ledger.adjustments import NewAdjustment, add_adjustments
from sadyba.features.ledger.announcements import (
    build_correction_contents,
    build_new_bill_contents,
    get_charge_name,
)
from sadyba.features.ledger.charges import NewCharge, correct_charges, create_charges
from sadyba.features.ledger.models import AdjustmentReason
from sadyba.features.notifications.operations import notify_houses


def describe_batch(batch: BillBatch) -> str:
    month = format_period(batch.period)
    if batch.source is BatchSource.RUN:
        return _("The billing run for %(month)s", month=month)
    return _("The bill import for %(month)s", month=month)


def build_item(
    batch: BillBatch,
    charge: Charge,
    record_id: UUID,
    previous_amount: int | None = None,
    previous_calculation: list[Any] | None = None,
) -> dict[str, Any]:
    house_id, utility, label_key = charge.key
    return {
        "batch_id": batch.id,
        "record_id": record_id,
        "house_id": house_id,
        "utility": utility,
        "label_key": label_key,
        "amount": charge.amount,
        "previous_amount": previous_amount,
        "previous_calculation": previous_calculation,
    }


def list_items(batch: BillBatch, plan: BatchPlan) -> list[dict[str, Any]]:
    return [
        *(
            build_item(batch, charge, charge.id)
            for charge in iterate_cooperatively(plan.new_charges)
        ),
        *(
            build_item(batch, charge, bill.id, bill.amount, bill.calculation)
            for charge, bill in plan.corrections
        ),
        *(build_item(batch, charge, charge.id, amount) for charge, amount in plan.credits),
    ]


def build_bill(batch: BillBatch, charge: Charge, household_id: UUID | None) -> NewCharge:
    return NewCharge(
        id=charge.id,
        house=charge.house,
        household_id=household_id,
        utility=charge.utility,
        label=charge.label,
        period=batch.period,
        amount=charge.amount,
        due_date=batch.due_date,
        batch_id=batch.id,
        calculation=charge.calculation,
    )


def build_adjustment(
    actor: Actor, batch: BillBatch, credit: Credit, household_id: UUID | None
) -> NewAdjustment:
    charge = credit.charge
    return NewAdjustment(
        id=charge.id,
        house=charge.house,
        household_id=household_id,
        amount=credit.difference,
        reason=AdjustmentReason.CREDIT,
        effective_on=actor.today,
        note=f"{get_charge_name(charge.utility, charge.label)}, {format_period(batch.period)}",
        batch_id=batch.id,
    )


def create_entries(actor: Actor, batch: BillBatch, plan: BatchPlan) -> None:
    """A charge that a seller had, and that is issued again, goes to the seller's account."""
    closed_ids = load_closed_household_ids(batch.town_id, batch.period)
    bills = [
        build_bill(batch, charge, closed_ids.get(charge.key))
        for charge in iterate_cooperatively(plan.new_charges)
    ]
    create_charges(actor, bills)
    adjustments = [
        build_adjustment(actor, batch, credit, closed_ids.get(credit.charge.key))
        for credit in plan.credits
    ]
    add_adjustments(actor, adjustments)


def record_batch(actor: Actor, batch: BillBatch) -> None:
    db.session.add(batch)
    db.session.flush()
    change = AuditChange(
        "bill_batch.published",
        lambda: _(
            "%(batch)s was published: %(amount)s",
            batch=describe_batch(batch),
            amount=format_money(batch.amount),
        ),
        batch.id,
        after={"amount": batch.amount, "dueDate": batch.due_date},
    )
    record_change(actor, change)


def publish_batch(
    actor: Actor,
    source: BatchSource,
    fields: BillBatchFields,
    plan: BatchPlan,
    file_name: str | None = None,
) -> UUID | None:
    """Return the batch's id, or None if `plan` changes nothing."""
    if not (plan.new_charges or plan.corrections or plan.credits):
        return None
    batch = BillBatch(
        id=uuid4(),
        town_id=actor.town_id,
        source=source,
        period=fields.period,
        due_date=fields.due_date,
        file_name=file_name,
        created_by=actor.id,
        new_bill_count=len(plan.new_charges),
        correction_count=len(plan.corrections),
        credit_count=len(plan.credits),
        amount=sum(charge.amount for charge in plan.new_charges)
        + sum(charge.amount - bill.amount for charge, bill in plan.corrections)
        + sum(credit.difference for credit in plan.credits),
    )
    record_batch(actor, batch)
    create_entries(actor, batch, plan)
    insert_rows(BatchItem, list_items(batch, plan))
    corrected_ids = correct_charges(
        actor,
        {
            bill.id: {"amount": charge.amount, "calculation": charge.calculation}
            for charge, bill in plan.corrections
        },
    )
    new_bill_contents = build_new_bill_contents(charge.id for charge in plan.new_charges)
    notify_houses(actor.town_id, build_correction_contents(corrected_ids) | new_bill_contents)
    return batch.id
