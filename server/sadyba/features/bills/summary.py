"""What Home shows about bills."""

from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import (
    AnySelect,
    build_json_object,
)
from sadyba.core.schemas import Schema
from sadyba.features.ledger.balances import select_owed_amount
from sadyba.features.ledger.models import Bill
from sadyba.features.ledger.status import IS_OPEN, match_pending_bills


class BillSummary(Schema):
    due_amount: Annotated[int, Field(description="All that is owed, pending bills included.")]
    due_count: int
    overdue_count: Annotated[int, Field(description="Bills past their due date, pending or not.")]
    pending_count: int


def select_bill_counts(actor: Actor) -> AnySelect:
    return select(
        select_owed_amount(actor.household_id).label("due_amount"),
        func.count().label("due_count"),
        func.count().filter(Bill.due_date < actor.today).label("overdue_count"),
        func.count().filter(match_pending_bills()).label("pending_count"),
    ).where(Bill.household_id == actor.household_id, IS_OPEN)


def select_bill_summary(actor: Actor) -> ColumnElement[Any]:
    """Select the BillSummary of the actor's household."""
    return build_json_object(select_bill_counts(actor))
