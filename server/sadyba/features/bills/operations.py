from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.features.bills.schemas import BillCreate, BillUpdate
from sadyba.features.ledger.announcements import announce_bill, get_bill_path
from sadyba.features.ledger.charges import (
    ChargeCorrection,
    NewCharge,
    correct_charges,
    create_charges,
    void_charges,
)
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Bill, Utility
from sadyba.features.ledger.queries import build_bill_scope
from sadyba.features.ledger.status import IS_VOID
from sadyba.features.notifications.operations import delete_notifications
from sadyba.features.towns.operations import load_active_house, load_house


def load_bill(actor: Actor, bill_id: UUID) -> Bill:
    return load_record(Bill, Bill.id == bill_id, build_bill_scope(actor))


def normalize_label(utility: Utility, label: str | None) -> str | None:
    if utility is not Utility.OTHER:
        return None
    if not label:
        raise InvalidFieldError("label", _("Say what this bill is for."))
    return label


def require_unique(charge: NewCharge) -> None:
    duplicate = select(Bill.id).where(
        Bill.house_id == charge.house.id,
        Bill.period == charge.period,
        Bill.utility == charge.utility,
        Bill.label == charge.label,
        Bill.order_id == charge.order_id,
        Bill.id != charge.id,
        ~IS_VOID,
    )
    if db.session.scalar(duplicate):
        message = _("This house already has such a bill for this month.")
        raise ConflictError("duplicate_bill", message)


def create_bill(actor: Actor, fields: BillCreate) -> UUID:
    claim = claim_record_id(Bill, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_ledger(actor.town_id)
    charge = NewCharge(
        id=claim.record_id,
        house=load_active_house(actor, fields.house_id),
        utility=fields.utility,
        label=normalize_label(fields.utility, fields.label),
        period=fields.period,
        amount=fields.amount,
        due_date=fields.due_date,
    )
    require_unique(charge)
    create_charges(actor, [charge])
    announce_bill(charge.id, lambda: _("New bill"))
    return charge.id


def update_bill(actor: Actor, bill_id: UUID, changes: BillUpdate) -> None:
    lock_ledger(actor.town_id)
    bill = load_bill(actor, bill_id)
    if bill.voided_at:
        raise ConflictError("bill_void", _("This bill has been cancelled."))
    utility = changes.utility or bill.utility
    label = changes.label if "label" in changes.model_fields_set else bill.label
    correction = ChargeCorrection(
        utility=utility,
        label=normalize_label(utility, label),
        period=changes.period or bill.period,
        amount=changes.amount or bill.amount,
        due_date=changes.due_date or bill.due_date,
    )
    house = load_house(actor, bill.house_id)
    require_unique(NewCharge(id=bill.id, house=house, order_id=bill.order_id, **correction))
    if correct_charges(actor, {bill.id: correction}):
        announce_bill(bill.id, lambda: _("Bill corrected"))


def void_bill(actor: Actor, bill_id: UUID) -> None:
    lock_ledger(actor.town_id)
    void_charges(actor, [load_bill(actor, bill_id).id])
    delete_notifications(get_bill_path(bill_id))
