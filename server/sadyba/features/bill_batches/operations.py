"""Undoes an import or a billing run as a whole, and moves its due date."""

from collections.abc import Callable, Iterable
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import or_, select, tuple_

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.bulk import match_ids
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError
from sadyba.core.text.formatting import format_day, format_period
from sadyba.core.time.clock import get_now
from sadyba.features.bill_batches.models import BatchItem, BatchSource, BillBatch
from sadyba.features.bill_batches.publishing import describe_batch
from sadyba.features.bill_batches.schemas import BillBatchUpdate
from sadyba.features.ledger.adjustments import reverse_adjustments
from sadyba.features.ledger.announcements import (
    BILLS_PATH,
    announce_corrections,
    list_present_house_ids,
    publish_bill_change,
)
from sadyba.features.ledger.charges import ChargeCorrection, correct_charges, void_charges
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Bill
from sadyba.features.ledger.status import IS_OPEN, IS_VOID
from sadyba.features.meters.billing import release_readings, reprice_bills
from sadyba.features.meters.models import BilledReading
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_houses


def lock_batch(actor: Actor, batch_id: UUID) -> BillBatch:
    lock_ledger(actor.town_id)
    return load_record(BillBatch, BillBatch.id == batch_id, BillBatch.town_id == actor.town_id)


def notify_billed_houses(
    batch: BillBatch,
    bill_ids: Iterable[UUID],
    render_title: Callable[[], str],
    render_body: Callable[[], str],
) -> None:
    content = NotificationContent(NotificationCategory.BILLS, BILLS_PATH, render_title, render_body)
    notify_houses(batch.town_id, dict.fromkeys(list_present_house_ids(bill_ids), content))
    publish_bill_change(batch.town_id, [])


def revert_corrections(actor: Actor, batch: BillBatch) -> None:
    """Restore the amounts that an import replaced, unless they have changed again since."""
    statement = (
        select(BatchItem.record_id, BatchItem.previous_amount, BatchItem.previous_calculation)
        .join(Bill, Bill.id == BatchItem.record_id)
        .where(BatchItem.batch_id == batch.id, BatchItem.previous_amount.is_not(None))
        .where(Bill.amount == BatchItem.amount)
    )
    corrections = {
        bill_id: ChargeCorrection(amount=amount, calculation=calculation)
        for bill_id, amount, calculation in db.session.execute(statement)
        if amount
    }
    announce_corrections(actor.town_id, correct_charges(actor, corrections))


def reverse_credits(actor: Actor, batch: BillBatch) -> None:
    """Reverse the batch's credits, and the later imports' corrections of them."""
    key_columns = (BatchItem.house_id, BatchItem.utility, BatchItem.label_key)
    keys = select(*key_columns).where(BatchItem.batch_id == batch.id, BatchItem.amount < 0)
    statement = (
        select(BatchItem.record_id)
        .join(BillBatch)
        .where(BillBatch.town_id == batch.town_id, BillBatch.period == batch.period)
        .where(BillBatch.created_at >= batch.created_at, BatchItem.amount < 0)
        .where(tuple_(*key_columns).in_(keys.correlate(None)))
    )
    reverse_adjustments(actor, db.session.scalars(statement).all())


def undo_batch(actor: Actor, batch_id: UUID) -> None:
    batch = lock_batch(actor, batch_id)
    if batch.undone_at:
        return
    batch.undone_at = get_now()
    bill_ids = db.session.scalars(select(Bill.id).where(Bill.batch_id == batch.id)).all()
    notify_billed_houses(
        batch,
        db.session.scalars(select(Bill.id).where(Bill.batch_id == batch.id, ~IS_VOID)),
        lambda: _("Bills cancelled"),
        lambda: _(
            "Bills for %(month)s were cancelled. Anything you paid stays on your account.",
            month=format_period(batch.period),
        ),
    )
    void_charges(actor, bill_ids)
    if batch.source is BatchSource.IMPORT:
        revert_corrections(actor, batch)
        reverse_credits(actor, batch)
    else:
        is_of_batch = or_(
            BilledReading.batch_id == batch.id, match_ids(BilledReading.bill_id, bill_ids)
        )
        reprice_bills(actor, release_readings(is_of_batch) - set(bill_ids))
    change = AuditChange(
        "bill_batch.undone",
        lambda: _("%(batch)s was undone", batch=describe_batch(batch)),
        batch.id,
        before={"amount": batch.amount},
    )
    record_change(actor, change)


def update_batch(actor: Actor, batch_id: UUID, changes: BillBatchUpdate) -> None:
    batch = lock_batch(actor, batch_id)
    if batch.undone_at:
        raise ConflictError("batch_undone", _("These bills have been cancelled."))
    if changes.due_date == batch.due_date:
        return
    change = AuditChange(
        "bill_batch.rescheduled",
        lambda: _(
            "%(batch)s is now due %(day)s",
            batch=describe_batch(batch),
            day=format_day(changes.due_date),
        ),
        batch.id,
        before={"dueDate": batch.due_date},
        after={"dueDate": changes.due_date},
    )
    record_change(actor, change)
    # A bill whose date was set by hand keeps it.
    statement = select(Bill.id).where(Bill.batch_id == batch.id, Bill.due_date == batch.due_date)
    correction = ChargeCorrection(due_date=changes.due_date)
    bill_ids = correct_charges(actor, dict.fromkeys(db.session.scalars(statement), correction))
    batch.due_date = changes.due_date
    notify_billed_houses(
        batch,
        db.session.scalars(select(Bill.id).where(match_ids(Bill.id, bill_ids), IS_OPEN)),
        lambda: _("New due date"),
        lambda: _(
            "Bills for %(month)s are now due %(day)s.",
            month=format_period(batch.period),
            day=format_day(batch.due_date),
        ),
    )
