from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Actor
from sadyba.core.db.queries import (
    build_household_scope,
    build_json_object,
)
from sadyba.core.schemas import Schema
from sadyba.core.time.clock import get_now
from sadyba.features.service_orders.models import ServiceOrder, ServiceOrderStatus


class ServiceOrderSummary(Schema):
    """A household's orders, or the town's for a manager."""

    open_count: int
    new_count: int
    late_count: int
    proposal_count: int
    next_slot_start: datetime | None


def select_service_order_summary(actor: Actor) -> ColumnElement[Any]:
    is_upcoming = ServiceOrder.slot_start > get_now()
    return build_json_object(
        select(
            func.count().label("open_count"),
            func.count().filter(ServiceOrder.status == ServiceOrderStatus.NEW).label("new_count"),
            func.count().filter(ServiceOrder.is_late).label("late_count"),
            func.count(ServiceOrder.proposed_total).label("proposal_count"),
            func.min(ServiceOrder.slot_start).filter(is_upcoming).label("next_slot_start"),
        ).where(build_household_scope(ServiceOrder, actor), ServiceOrder.is_open)
    )
