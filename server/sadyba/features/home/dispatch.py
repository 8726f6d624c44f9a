"""The requests and orders on a manager's Home: what is late or urgent, and today's work."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Row, false, select, true, union_all

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import select_count
from sadyba.core.schemas import Schema
from sadyba.core.time.clock import get_day_bounds
from sadyba.features.accounts.models import User
from sadyba.features.service_orders.models import ServiceOrder, ServiceOrderStatus
from sadyba.features.service_requests.models import ServiceRequest
from sadyba.features.service_requests.queries import IS_URGENT
from sadyba.features.towns.models import House

MAX_LISTED_ITEMS = 3


class WorkItem(Schema):
    id: UUID
    is_order: bool
    title: str
    house_number: str | None
    assignee_name: str | None
    at: Annotated[datetime, Field(description="A request's deadline, or an order's slot.")]
    is_late: bool
    is_urgent: bool


class DispatchSummary(Schema):
    """Each open job or order is late, else urgent, else due today, or in none of the counts."""

    late_count: int
    urgent_count: int
    today_count: int
    done_today_count: int
    unassigned_count: Annotated[int, Field(description="Requests only.")]
    priority_items: Annotated[list[WorkItem], Field(description="The first late or urgent ones.")]
    today_items: list[WorkItem]


WorkRow = Row[*tuple[Any, ...]]

OPEN_JOBS = (
    select(
        ServiceRequest.id,
        false().label("is_order"),
        ServiceRequest.title,
        House.address.label("house_number"),
        User.display_name.label("assignee_name"),
        ServiceRequest.due_at.label("at"),
        IS_URGENT.label("is_urgent"),
        ServiceRequest.paused_at.is_not(None).label("is_paused"),
    )
    .outerjoin_from(ServiceRequest, House, House.id == ServiceRequest.house_id)
    .outerjoin(User, User.id == ServiceRequest.assignee_id)
    .where(ServiceRequest.is_queued, ServiceRequest.is_open, ServiceRequest.parent_id.is_(None))
)
OPEN_ORDERS = (
    select(
        ServiceOrder.id,
        true().label("is_order"),
        ServiceOrder.service_name,
        House.address,
        User.display_name,
        ServiceOrder.slot_start,
        false().label("is_urgent"),
        false().label("is_paused"),
    )
    .join_from(ServiceOrder, House, House.id == ServiceOrder.house_id)
    .outerjoin(User, User.id == ServiceOrder.assignee_id)
    .where(ServiceOrder.is_open)
)


def fetch_open_work(town_id: UUID) -> Sequence[WorkRow]:
    """Return the open jobs and orders, the earliest deadline or slot first."""
    jobs = OPEN_JOBS.add_columns(ServiceRequest.is_late.label("is_late"))
    orders = OPEN_ORDERS.add_columns(ServiceOrder.is_late.label("is_late"))
    statement = union_all(
        jobs.where(ServiceRequest.town_id == town_id), orders.where(ServiceOrder.town_id == town_id)
    )
    return db.session.execute(statement.order_by("at", "id")).all()


def count_done_today(actor: Actor) -> int:
    start, end = get_day_bounds(actor.today, actor.timezone)
    count = select_count(
        ServiceRequest.town_id == actor.town_id,
        ServiceRequest.resolved_at >= start,
        ServiceRequest.parent_id.is_(None),
    ) + select_count(
        ServiceOrder.town_id == actor.town_id,
        ServiceOrder.status == ServiceOrderStatus.DONE,
        ServiceOrder.slot_start >= start,
        ServiceOrder.slot_start < end,
    )
    return db.session.execute(select(count)).scalar_one()


def list_first_items(rows: list[WorkRow]) -> list[WorkItem]:
    return [WorkItem.model_validate(row._asdict()) for row in rows[:MAX_LISTED_ITEMS]]


def get_dispatch_summary(actor: Actor) -> DispatchSummary:
    _start, day_end = get_day_bounds(actor.today, actor.timezone)
    rows = fetch_open_work(actor.town_id)
    late_rows: list[WorkRow] = []
    urgent_rows: list[WorkRow] = []
    today_rows: list[WorkRow] = []
    for row in rows:
        if row.is_late:
            late_rows.append(row)
        elif row.is_urgent:
            urgent_rows.append(row)
        elif row.at < day_end and not row.is_paused:
            today_rows.append(row)
    late_rows.sort(key=lambda row: not row.is_urgent)
    return DispatchSummary(
        late_count=len(late_rows),
        urgent_count=len(urgent_rows),
        today_count=len(today_rows),
        done_today_count=count_done_today(actor),
        unassigned_count=sum(row.assignee_name is None and not row.is_order for row in rows),
        priority_items=list_first_items(late_rows + urgent_rows),
        today_items=list_first_items(today_rows),
    )
