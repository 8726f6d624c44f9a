from functools import cache
from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_TOWN_ID,
    RECORD_ID,
    AnySelect,
    build_enum_literal,
    build_household_scope,
    fetch_one,
    select_by_id,
)
from sadyba.features.accounts.models import User
from sadyba.features.service_orders.models import ServiceItem, ServiceOrder, ServiceOrderStatus
from sadyba.features.service_orders.schemas import (
    ServiceItemResponse,
    ServiceOrderListQuery,
    ServiceOrderResponse,
)
from sadyba.features.towns.models import House

ITEM_ROWS = select(
    ServiceItem.id,
    ServiceItem.category,
    ServiceItem.name,
    ServiceItem.icon,
    ServiceItem.price,
    ServiceItem.unit,
    ServiceItem.active,
).where(ServiceItem.town_id == ACTOR_TOWN_ID)
ITEM_DETAIL = ITEM_ROWS.where(ServiceItem.id == RECORD_ID)


@cache
def build_item_paginator(role: Role) -> Paginator[ServiceItemResponse]:
    return Paginator(
        Page[ServiceItemResponse],
        ITEM_ROWS if role is Role.MANAGER else ITEM_ROWS.where(ServiceItem.active),
        [ServiceItem.category, ServiceItem.created_at, ServiceItem.id],
        descending=False,
    )


def list_service_items(actor: Actor, query: PageQuery) -> Page[ServiceItemResponse]:
    return build_item_paginator(actor.role).fetch_page(actor, query)


def get_service_item(actor: Actor, item_id: UUID) -> ServiceItemResponse:
    return fetch_one(ServiceItemResponse, ITEM_DETAIL, actor, record_id=item_id)


def select_orders(role: Role) -> AnySelect:
    return select(
        ServiceOrder.id,
        ServiceOrder.service_id,
        ServiceOrder.service_name,
        select_by_id(ServiceItem.icon, ServiceOrder.service_id).label("service_icon"),
        ServiceOrder.price,
        ServiceOrder.unit,
        ServiceOrder.house_id,
        select_by_id(House.number, ServiceOrder.house_id).label("house_number"),
        ServiceOrder.user_id,
        select_by_id(User.display_name, ServiceOrder.user_id).label("user_name"),
        select_by_id(User.phone, ServiceOrder.user_id).label("user_phone"),
        ServiceOrder.slot_start,
        ServiceOrder.comment,
        ServiceOrder.status,
        ServiceOrder.reason,
        ServiceOrder.created_at,
    ).where(build_household_scope(ServiceOrder, role))


@cache
def build_order_paginator(
    role: Role, status: ServiceOrderStatus | None, is_open: bool | None
) -> Paginator[ServiceOrderResponse]:
    statement = select_orders(role)
    if status:
        statement = statement.where(ServiceOrder.status == build_enum_literal(status))
    is_queue = is_open or status in (ServiceOrderStatus.NEW, ServiceOrderStatus.CONFIRMED)
    if is_queue:
        # Redundant beside an open `status`, but it selects the partial indexes.
        statement = statement.where(ServiceOrder.is_open)
    if is_open is False:
        statement = statement.where(~ServiceOrder.is_open)
    return Paginator(
        Page[ServiceOrderResponse],
        statement,
        [ServiceOrder.slot_start, ServiceOrder.id],
        descending=not is_queue,
    )


@cache
def build_order_detail(role: Role) -> AnySelect:
    return select_orders(role).where(ServiceOrder.id == RECORD_ID)


def list_service_orders(actor: Actor, query: ServiceOrderListQuery) -> Page[ServiceOrderResponse]:
    return build_order_paginator(actor.role, query.status, query.is_open).fetch_page(actor, query)


def get_service_order(actor: Actor, order_id: UUID) -> ServiceOrderResponse:
    return fetch_one(
        ServiceOrderResponse, build_order_detail(actor.role), actor, record_id=order_id
    )
