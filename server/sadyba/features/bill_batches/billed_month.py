"""What a month has been charged so far, and by which means."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select

from sadyba.core.db.database import db
from sadyba.features.bill_batches.models import BatchItem, BatchSource, BillBatch
from sadyba.features.ledger.balances import IS_ACTIVE_ADJUSTMENT
from sadyba.features.ledger.models import Adjustment, Bill, Utility
from sadyba.features.ledger.status import IS_VOID
from sadyba.features.tariffs.pricing import normalize_label

# The house, the utility and the normalized label, which identify a charge within a month.
ChargeKey = tuple[UUID, Utility, str]

IS_UNDONE_BILL = (
    exists().where(BillBatch.id == Bill.batch_id, BillBatch.undone_at.is_not(None)).correlate(Bill)
)


class MonthBill(NamedTuple):
    id: UUID
    house_id: UUID
    utility: Utility
    label: str | None
    amount: int
    calculation: list[Any] | None
    is_void: bool

    @property
    def key(self) -> ChargeKey:
        return self.house_id, self.utility, normalize_label(self.label)


class PublishedCharge(NamedTuple):
    record_id: UUID
    source: BatchSource
    amount: int
    # The amount of its adjustment. Zero for a reversed one, and for a bill.
    credited_amount: int


@dataclass(frozen=True)
class BilledMonth:
    """Leaves out the batches that were undone, and the bills of service orders."""

    # The live bill of each charge, or else its latest cancelled one.
    bills: dict[ChargeKey, MonthBill]
    # What batches wrote, oldest first.
    published_bills: dict[ChargeKey, list[PublishedCharge]]
    published_credits: dict[ChargeKey, list[PublishedCharge]]


def match_month_bills(town_id: UUID, period: str) -> list[ColumnElement[bool]]:
    return [Bill.town_id == town_id, Bill.period == period, Bill.order_id.is_(None)]


def load_billed_month(town_id: UUID, period: str) -> BilledMonth:
    bill_statement = (
        select(
            Bill.id, Bill.house_id, Bill.utility, Bill.label, Bill.amount, Bill.calculation, IS_VOID
        )
        .where(*match_month_bills(town_id, period), ~IS_UNDONE_BILL)
        # A later row replaces an earlier one of the same key, so a live bill hides void ones.
        .order_by(Bill.voided_at.nulls_last())
    )
    bills = [MonthBill(*row) for row in db.session.execute(bill_statement)]
    item_statement = (
        select(BatchItem.house_id, BatchItem.utility, BatchItem.label_key, BatchItem.record_id)
        .add_columns(BillBatch.source, BatchItem.amount, func.coalesce(Adjustment.amount, 0))
        .join_from(BatchItem, BillBatch)
        .outerjoin(Adjustment, and_(Adjustment.id == BatchItem.record_id, IS_ACTIVE_ADJUSTMENT))
        .outerjoin(Bill, Bill.id == BatchItem.record_id)
        .where(BillBatch.town_id == town_id, BillBatch.period == period)
        .where(BillBatch.undone_at.is_(None), ~IS_UNDONE_BILL)
        .order_by(BillBatch.created_at)
    )
    published_bills: defaultdict[ChargeKey, list[PublishedCharge]] = defaultdict(list)
    published_credits: defaultdict[ChargeKey, list[PublishedCharge]] = defaultdict(list)
    for house_id, utility, label_key, *fields in db.session.execute(item_statement):
        charge = PublishedCharge(*fields)
        charges = published_bills if charge.amount > 0 else published_credits
        charges[house_id, utility, label_key].append(charge)
    return BilledMonth({bill.key: bill for bill in bills}, published_bills, published_credits)
