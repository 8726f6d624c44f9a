from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_household_scope,
    fetch_one,
    load_record,
)
from sadyba.features.accounts.assignments import select_house_phone
from sadyba.features.accounts.models import User
from sadyba.features.service_orders.models import (
    COMPLETION_PERIOD,
    ServiceItem,
    ServiceOrder,
    ServiceOrderStatus,
)
from sadyba.features.service_orders.schemas import (
    ServiceItemResponse,
    ServiceOrderListQuery,
    ServiceOrderResponse,
)
from sadyba.features.towns.models import House

Assignee = aliased(User, name="assignees")

# `reason` is among them because a manager's note can name a price.
MONEY_COLUMNS = (
    ServiceOrder.price,
    ServiceOrder.total,
    ServiceOrder.proposed_total,
    ServiceOrder.is_paid_on_spot,
    ServiceOrder.bill_id,
    ServiceOrder.reason,
)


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


def build_order_scope(actor: Actor) -> ColumnElement[bool]:
    if actor.role is Role.TECHNICIAN:
        return ServiceOrder.assignee_id == actor.id
    return build_household_scope(ServiceOrder, actor)


def load_order(actor: Actor, order_id: UUID, *, lock: bool = False) -> ServiceOrder:
    scope = build_order_scope(actor)
    return load_record(ServiceOrder, ServiceOrder.id == order_id, scope, lock=lock)


def select_orders(actor: Actor) -> AnySelect:
    return (
        select(
            ServiceOrder.id,
            ServiceOrder.service_id,
            ServiceOrder.service_name,
            ServiceItem.icon.label("service_icon"),
            ServiceOrder.quantity,
            ServiceOrder.unit,
            ServiceOrder.house_id,
            House.address.label("house_number"),
            ServiceOrder.user_id,
            User.display_name.label("user_name"),
            func.coalesce(User.phone, select_house_phone(ServiceOrder.household_id)).label(
                "user_phone"
            ),
            ServiceOrder.assignee_id,
            Assignee.display_name.label("assignee_name"),
            (ServiceOrder.slot_start + COMPLETION_PERIOD).label("due_at"),
            ServiceOrder.slot_start,
            ServiceOrder.comment,
            ServiceOrder.status,
            ServiceOrder.created_at,
            *(() if actor.role is Role.TECHNICIAN else MONEY_COLUMNS),
        )
        .join_from(ServiceOrder, ServiceItem, ServiceItem.id == ServiceOrder.service_id)
        .join(House, House.id == ServiceOrder.house_id)
        .join(User, User.id == ServiceOrder.user_id)
        .outerjoin(Assignee, Assignee.id == ServiceOrder.assignee_id)
        .where(build_order_scope(actor))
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
