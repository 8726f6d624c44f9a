"""Decides whose account a month's charge goes to after its house has changed hands."""

from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import func, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_day_start
from sadyba.features.bill_batches.billed_month import ChargeKey
from sadyba.features.bill_batches.models import BatchItem, BillBatch
from sadyba.features.bill_batches.plans import BatchPlan, Charge
from sadyba.features.ledger.models import Adjustment, Bill, ClosedAccount


def load_closed_household_ids(town_id: UUID, period: str) -> dict[ChargeKey, UUID]:
    """Return the charges that any batch of `period` wrote to an account that has closed since."""
    statement = (
        select(BatchItem.house_id, BatchItem.utility, BatchItem.label_key, ClosedAccount.id)
        .join_from(BatchItem, BillBatch)
        .join(ClosedAccount, ClosedAccount.house_id == BatchItem.house_id)
        .outerjoin(Bill, Bill.id == BatchItem.record_id)
        .outerjoin(Adjustment, Adjustment.id == BatchItem.record_id)
        .where(BillBatch.town_id == town_id, BillBatch.period == period)
        .where(ClosedAccount.id == func.coalesce(Bill.household_id, Adjustment.household_id))
    )
    return {
        (house_id, utility, label_key): household_id
        for house_id, utility, label_key, household_id in db.session.execute(statement)
    }


def list_buyer_charges(actor: Actor, period: str, plan: BatchPlan) -> list[Charge]:
    """Return one new charge of each house whose buyer is billed for the seller's time."""
    period_start = get_day_start(date.fromisoformat(f"{period}-01"), actor.timezone)
    statement = select(ClosedAccount.house_id).where(
        ClosedAccount.town_id == actor.town_id, ClosedAccount.created_at >= period_start
    )
    sold_house_ids = set(db.session.scalars(statement))
    if not sold_house_ids:
        return []
    closed_ids = load_closed_household_ids(actor.town_id, period)
    charges_by_house = {
        charge.house.id: charge
        for charge in plan.new_charges
        if charge.house.id in sold_house_ids and charge.key not in closed_ids
    }
    return list(charges_by_house.values())


def describe_buyer_charge(charge: Charge) -> tuple[str, str]:
    """Return the message and the hint of the preview's notice."""
    return (
        _("House %(number)s has changed hands since that month began", number=charge.house.address),
        _("The new owner is billed for the whole month"),
    )
