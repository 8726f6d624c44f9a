"""The requests and orders on a manager's Home: what is late or urgent, and today's work."""

from datetime import datetime
from functools import lru_cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_, func, literal, select, union_all

from sadyba.core.access import Actor
from sadyba.core.db.queries import AnySelect, build_json_array, build_json_object, select_count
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


def select_open_work(town_id: UUID) -> AnySelect:
    requests = select(
        ServiceRequest.id,
        literal(False).label("is_order"),
        ServiceRequest.title,
        ServiceRequest.house_id,
        ServiceRequest.assignee_id,
        ServiceRequest.due_at.label("at"),
        ServiceRequest.is_late.label("is_late"),
        IS_URGENT.label("is_urgent"),
        ServiceRequest.paused_at.is_not(None).label("is_paused"),
    ).where(
        ServiceRequest.town_id == town_id,
        ServiceRequest.is_queued,
        ServiceRequest.is_open,
        ServiceRequest.parent_id.is_(None),
    )
    orders = select(
        ServiceOrder.id,
        literal(True),
        ServiceOrder.service_name,
        ServiceOrder.house_id,
        ServiceOrder.assignee_id,
        ServiceOrder.slot_start,
        ServiceOrder.is_late,
        literal(False),
        literal(False),
    ).where(ServiceOrder.town_id == town_id, ServiceOrder.is_open)
    return select(union_all(requests, orders).subquery())


def select_done_count(town_id: UUID, start: datetime, end: datetime) -> ColumnElement[int]:
    return select_count(
        ServiceRequest.town_id == town_id,
        ServiceRequest.resolved_at >= start,
        ServiceRequest.parent_id.is_(None),
    ) + select_count(
        ServiceOrder.town_id == town_id,
        ServiceOrder.status == ServiceOrderStatus.DONE,
        ServiceOrder.slot_start >= start,
        ServiceOrder.slot_start < end,
    )


# Building this column takes longer than running it.
@lru_cache(maxsize=256)
def build_summary_column(town_id: UUID, start: datetime, end: datetime) -> ColumnElement[Any]:
    work = select_open_work(town_id).cte("open_work")
    is_priority = work.c.is_late | work.c.is_urgent
    is_today = and_(~is_priority, ~work.c.is_paused, work.c.at < end)

    def select_items(condition: ColumnElement[bool]) -> ColumnElement[Any]:
        assignee_name = select(User.display_name).where(User.id == work.c.assignee_id)
        house_number = select(House.address).where(House.id == work.c.house_id)
        return build_json_array(
            select(
                work,
                assignee_name.scalar_subquery().label("assignee_name"),
                house_number.scalar_subquery().label("house_number"),
            )
            .where(condition)
            .order_by(work.c.is_late.desc(), work.c.is_urgent.desc(), work.c.at, work.c.id)
            .limit(MAX_LISTED_ITEMS)
            .correlate(None)
        )

    return build_json_object(
        select(
            func.count().filter(work.c.is_late).label("late_count"),
            func.count().filter(work.c.is_urgent, ~work.c.is_late).label("urgent_count"),
            func.count().filter(is_today).label("today_count"),
            func.count()
            .filter(work.c.assignee_id.is_(None), ~work.c.is_order)
            .label("unassigned_count"),
            select_done_count(town_id, start, end).label("done_today_count"),
            select_items(is_priority).label("priority_items"),
            select_items(is_today).label("today_items"),
        ).select_from(work)
    )


def select_dispatch_summary(actor: Actor) -> ColumnElement[Any]:
    return build_summary_column(actor.town_id, *get_day_bounds(actor.today, actor.timezone))
