"""What Home and the house detail show about bills."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from sadyba.core.db.queries import (
    ACTOR_HOUSE_ID,
    ACTOR_HOUSEHOLD_ID,
    ACTOR_TOWN_ID,
    build_json_object,
)
from sadyba.core.schemas import Schema
from sadyba.features.bills.models import Bill, PaymentConfirmation
from sadyba.features.bills.status import (
    IS_DUE,
    IS_OPEN,
    IS_OPEN_REVIEW,
    IS_OVERDUE,
    IS_PENDING,
    sum_amounts,
)


class BillSummary(Schema):
    due_amount: Annotated[int, Field(description="Unpaid and overdue bills, without pending ones.")]
    due_count: int
    overdue_count: int
    pending_count: int


IS_ACTOR_OPEN_BILL = (
    (Bill.house_id == ACTOR_HOUSE_ID) & (Bill.household_id == ACTOR_HOUSEHOLD_ID) & IS_OPEN
)
BILL_SUMMARY = select(
    sum_amounts(IS_DUE).label("due_amount"),
    func.count().filter(IS_DUE).label("due_count"),
    func.count().filter(IS_OVERDUE).label("overdue_count"),
    func.count().filter(IS_PENDING).label("pending_count"),
).where(IS_ACTOR_OPEN_BILL)


def select_bill_summary() -> ColumnElement[Any]:
    """Select the BillSummary of the actor's household."""
    return build_json_object(BILL_SUMMARY)


def select_payment_review_count() -> ColumnElement[int]:
    """Count the confirmations that wait for a manager."""
    is_in_town = PaymentConfirmation.town_id == ACTOR_TOWN_ID
    return select(func.count()).where(is_in_town, IS_OPEN_REVIEW).scalar_subquery()


def select_has_bills() -> ColumnElement[bool]:
    return select(Bill.id).where(Bill.town_id == ACTOR_TOWN_ID).exists()


def select_house_debt(
    house_id: SQLColumnExpression[UUID], *, overdue_only: bool = False
) -> ColumnElement[int]:
    """Sum the house's unpaid, overdue and pending bills, in kopecks."""
    amount = sum_amounts(IS_OVERDUE if overdue_only else IS_OPEN)
    statement = select(amount).where(Bill.house_id == house_id, IS_OPEN)
    return statement.correlate_except(Bill).scalar_subquery()
