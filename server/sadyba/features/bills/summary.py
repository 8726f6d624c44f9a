"""What Home and the house detail show about bills."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_, func, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import (
    AnySelect,
    build_json_object,
    select_count,
)
from sadyba.core.schemas import Schema
from sadyba.features.bills.models import Bill, PaymentConfirmation
from sadyba.features.bills.status import (
    IS_OPEN,
    IS_OPEN_REVIEW,
    BillStatus,
    match_bill_status,
    match_due_bills,
    match_pending_bills,
    sum_amounts,
)


class BillSummary(Schema):
    due_amount: Annotated[int, Field(description="Unpaid and overdue bills, without pending ones.")]
    due_count: int
    overdue_count: int
    pending_count: int


def match_open_household_bills(actor: Actor) -> ColumnElement[bool]:
    return and_(Bill.house_id == actor.house_id, Bill.household_id == actor.household_id, IS_OPEN)


def select_bill_counts(actor: Actor) -> AnySelect:
    is_overdue = match_bill_status(BillStatus.OVERDUE, actor.today)
    return select(
        sum_amounts(match_due_bills()).label("due_amount"),
        func.count().filter(match_due_bills()).label("due_count"),
        func.count().filter(is_overdue).label("overdue_count"),
        func.count().filter(match_pending_bills()).label("pending_count"),
    ).where(match_open_household_bills(actor))


def select_bill_summary(actor: Actor) -> ColumnElement[Any]:
    """Select the BillSummary of the actor's household."""
    return build_json_object(select_bill_counts(actor))


def select_payment_review_count(actor: Actor) -> ColumnElement[int]:
    """Count the confirmations that wait for a manager."""
    return select_count(PaymentConfirmation.town_id == actor.town_id, IS_OPEN_REVIEW)


def select_house_debt(
    actor: Actor, house_id: UUID, *, overdue_only: bool = False
) -> ColumnElement[int]:
    """Sum the house's unpaid, overdue and pending bills, in kopecks."""
    is_overdue = match_bill_status(BillStatus.OVERDUE, actor.today)
    amount = sum_amounts(is_overdue if overdue_only else IS_OPEN)
    return select(amount).where(Bill.house_id == house_id, IS_OPEN).scalar_subquery()
