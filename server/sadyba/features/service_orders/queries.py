from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_household_scope,
    fetch_one,
)
from sadyba.features.accounts.models import User
from sadyba.features.service_orders.models import ServiceItem, ServiceOrder, ServiceOrderStatus
from sadyba.features.service_orders.schemas import (
    ServiceItemResponse,
    ServiceOrderListQuery,
    ServiceOrderResponse,
)
from sadyba.features.towns.models import House


def select_service_items(actor: Actor) -> AnySelect:
    return select(
        ServiceItem.id,
        ServiceItem.category,
        ServiceItem.name,
        ServiceItem.icon,
        ServiceItem.price,
        ServiceItem.unit,
        ServiceItem.active,
    ).where(ServiceItem.town_id == actor.town_id)


def list_service_items(actor: Actor, query: PageQuery) -> Page[ServiceItemResponse]:
    statement = select_service_items(actor)
    if not actor.is_manager:
        statement = statement.where(ServiceItem.active)
    sort_keys: SortKeys = [ServiceItem.category, ServiceItem.created_at, ServiceItem.id]
    return fetch_page(Page[ServiceItemResponse], statement, sort_keys, query, descending=False)


def get_service_item(actor: Actor, item_id: UUID) -> ServiceItemResponse:
    statement = select_service_items(actor).where(ServiceItem.id == item_id)
    return fetch_one(ServiceItemResponse, statement)


def select_orders(actor: Actor) -> AnySelect:
    return (
        select(
            ServiceOrder.id,
            ServiceOrder.service_id,
            ServiceOrder.service_name,
            ServiceItem.icon.label("service_icon"),
            ServiceOrder.price,
            ServiceOrder.unit,
            ServiceOrder.house_id,
            House.address.label("house_number"),
            ServiceOrder.user_id,
            User.display_name.label("user_name"),
            User.phone.label("user_phone"),
            ServiceOrder.slot_start,
            ServiceOrder.comment,
            ServiceOrder.status,
            ServiceOrder.reason,
            ServiceOrder.created_at,
        )
        .join_from(ServiceOrder, ServiceItem, ServiceItem.id == ServiceOrder.service_id)
        .join(House, House.id == ServiceOrder.house_id)
        .join(User, User.id == ServiceOrder.user_id)
        .where(build_household_scope(ServiceOrder, actor))
    )


def list_service_orders(actor: Actor, query: ServiceOrderListQuery) -> Page[ServiceOrderResponse]:
    statement = select_orders(actor)
    if query.status:
        statement = statement.where(ServiceOrder.status == query.status)
    if query.is_open is not None:
        statement = statement.where(ServiceOrder.is_open == query.is_open)
    open_statuses = (ServiceOrderStatus.NEW, ServiceOrderStatus.CONFIRMED)
    descending = not (query.is_open or query.status in open_statuses)
    sort_keys: SortKeys = [ServiceOrder.slot_start, ServiceOrder.id]
    return fetch_page(
        Page[ServiceOrderResponse], statement, sort_keys, query, descending=descending
    )


def get_service_order(actor: Actor, order_id: UUID) -> ServiceOrderResponse:
    return fetch_one(ServiceOrderResponse, select_orders(actor).where(ServiceOrder.id == order_id))
