from tests.features.service_orders.factories import (
    ServiceItemFactory,
    ServiceOrderFactory,
    build_order_fields,
)
from tests.support.access import HOUSE_12, MEMBERS, RESIDENTS, AccessCase

ORDER_READERS = (*HOUSE_12, "manager")


def create_service(community):
    return ServiceItemFactory(town=community.town)


def create_order(community):
    return ServiceOrderFactory(
        service=create_service(community), house=community.house, user=community.resident.user
    )


CASES = [
    AccessCase(
        "assignServiceOrder",
        ("manager",),
        create_order,
        build_request=lambda _order: {"json": {"assigneeId": None}},
    ),
    AccessCase(
        "proposeOrderTotal",
        ("manager",),
        create_order,
        build_request=lambda _order: {"json": {"total": 100}},
    ),
    AccessCase(
        "acceptOrderTotal",
        HOUSE_12,
        create_order,
        build_request=lambda order: {"json": {"total": order.total}},
    ),
    AccessCase("listServiceItems", MEMBERS, create_service),
    AccessCase(
        "createServiceItem",
        ("manager",),
        build_request=lambda _record: {"json": {"category": "A", "name": "B"}},
    ),
    AccessCase("getServiceItem", MEMBERS, create_service),
    AccessCase(
        "updateServiceItem",
        ("manager",),
        create_service,
        build_request=lambda _service: {"json": {"name": "A"}},
    ),
    AccessCase("listServiceOrders", ORDER_READERS, create_order),
    AccessCase(
        "createServiceOrder",
        RESIDENTS,
        create_service,
        build_request=lambda service: {"json": build_order_fields(service)},
        is_record_in_request=True,
    ),
    AccessCase("getServiceOrder", ORDER_READERS, create_order),
    AccessCase(
        "setServiceOrderStatus",
        ORDER_READERS,
        create_order,
        build_request=lambda _order: {"json": {"status": "cancelled"}},
    ),
    AccessCase(
        "setServiceOrderStatus",
        ("manager",),
        create_order,
        build_request=lambda _order: {"json": {"status": "confirmed"}},
    ),
]
