from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, func, select

from sadyba.core.access import Role
from sadyba.core.db.queries import (
    NOW,
    build_capped_count,
    build_enum_literal,
    build_household_scope,
    build_json_object,
)
from sadyba.core.schemas import Schema
from sadyba.features.service_orders.models import ServiceOrder, ServiceOrderStatus

MAX_ORDER_COUNT = 100


class ServiceOrderSummary(Schema):
    """A household's orders, or the town's for a manager. Each count stops at 100."""

    open_count: int
    new_count: int
    next_slot_start: datetime | None


def select_order_count(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return build_capped_count(select(ServiceOrder.id).where(*conditions), MAX_ORDER_COUNT)


def select_service_order_summary(role: Role) -> ColumnElement[Any]:
    is_open = build_household_scope(ServiceOrder, role) & ServiceOrder.is_open
    is_new = ServiceOrder.status == build_enum_literal(ServiceOrderStatus.NEW)
    next_slot_start = select(func.min(ServiceOrder.slot_start)).where(
        is_open, ServiceOrder.slot_start > NOW
    )
    return build_json_object(
        select(
            select_order_count(is_open).label("open_count"),
            select_order_count(is_open, is_new).label("new_count"),
            next_slot_start.scalar_subquery().label("next_slot_start"),
        )
    )
