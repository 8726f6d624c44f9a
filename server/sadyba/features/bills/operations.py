from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import Connection, event, inspect, select, update
from sqlalchemy.orm import Mapper

from sadyba.core.access import Actor
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.time.clock import get_now
from sadyba.features.bills.announcements import announce_bill, get_bill_path, publish_bill_change
from sadyba.features.bills.models import Bill, Utility
from sadyba.features.bills.queries import build_bill_scope
from sadyba.features.bills.schemas import BillCreate, BillUpdate
from sadyba.features.bills.status import IS_OPEN, IS_VOID
from sadyba.features.notifications.operations import delete_notifications
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_house


def lock_bills(town_id: UUID) -> None:
    """Serialize the town's writes to bills and payments. Call it before loading any of them."""
    acquire_lock(f"bills:{town_id}")


def load_bill(actor: Actor, bill_id: UUID) -> Bill:
    return load_record(Bill, Bill.id == bill_id, build_bill_scope(actor))


def require_open(bill: Bill) -> None:
    if bill.paid_at:
        raise ConflictError("bill_paid", _("This bill is already paid."))
    if bill.voided_at:
        raise ConflictError("bill_void", _("This bill has been cancelled."))


def require_editable(bill: Bill) -> None:
    require_open(bill)
    if bill.pending_until and bill.pending_until > get_now():
        raise ConflictError("bill_pending", _("This bill is being paid, so it can't be changed."))


def normalize_label(bill: Bill) -> None:
    if bill.utility is not Utility.OTHER:
        bill.label = None
    elif not bill.label:
        raise InvalidFieldError("label", _("Say what this bill is for."))


def require_unique(bill: Bill) -> None:
    duplicate = select(Bill.id).where(
        Bill.house_id == bill.house_id,
        Bill.period == bill.period,
        Bill.utility == bill.utility,
        Bill.label == bill.label,
        Bill.id != bill.id,
        ~IS_VOID,
    )
    with db.session.no_autoflush:
        if db.session.scalar(duplicate):
            message = _("This house already has such a bill for this month.")
            raise ConflictError("duplicate_bill", message)


def create_bill(actor: Actor, fields: BillCreate) -> UUID:
    claim = claim_record_id(Bill, actor, fields.client_id)
    if claim.is_retry:
        return claim.record_id
    lock_bills(actor.town_id)
    house = load_house(actor, fields.house_id)
    bill = Bill(
        id=claim.record_id,
        town_id=house.town_id,
        household_id=house.household_id,
        house_sort_key=house.sort_key,
        **fields.model_dump(by_alias=False, exclude={"client_id"}),
    )
    normalize_label(bill)
    require_unique(bill)
    db.session.add(bill)
    announce_bill(bill, lambda: _("New bill"))
    return bill.id


def update_bill(actor: Actor, bill_id: UUID, changes: BillUpdate) -> None:
    lock_bills(actor.town_id)
    bill = load_bill(actor, bill_id)
    require_editable(bill)
    apply_changes(bill, changes)
    normalize_label(bill)
    require_unique(bill)
    if db.session.is_modified(bill):
        announce_bill(bill, lambda: _("Bill corrected"))


def void_bill(actor: Actor, bill_id: UUID) -> None:
    lock_bills(actor.town_id)
    bill = load_bill(actor, bill_id)
    if bill.voided_at:
        return
    require_editable(bill)
    bill.voided_at = get_now()
    bill.voided_by = actor.id
    bill.clear_pending_payment()
    delete_notifications(get_bill_path(bill.id))
    publish_bill_change(bill.town_id, [bill.household_id])


def transfer_unpaid_bills(house: House) -> None:
    """Move the open bills of `house` to its new household. Set `house.household_id` first."""
    lock_bills(house.town_id)
    db.session.execute(
        update(Bill)
        .where(Bill.house_id == house.id, IS_OPEN)
        .values(household_id=house.household_id)
    )


@event.listens_for(House, "after_update")
def copy_house_sort_key(_mapper: Mapper[House], connection: Connection, house: House) -> None:
    """Keep `Bill.house_sort_key` current when `house` is renumbered."""
    if inspect(house).attrs.sort_key.history.has_changes():
        connection.execute(
            update(Bill).where(Bill.house_id == house.id).values(house_sort_key=house.sort_key)
        )
