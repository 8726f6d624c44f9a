from datetime import timedelta

from factory import LazyAttribute

from sadyba.core.time.clock import get_now
from sadyba.features.service_orders.models import ServiceItem, ServiceOrder
from tests.support.factories import HouseholdRecordFactory, RecordFactory


def build_order_fields(service, day_offset=1):
    slot_start = get_now() + timedelta(days=day_offset)
    return {"serviceId": service.id, "slotStart": slot_start.isoformat()}


class ServiceItemFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = ServiceItem

    class Params:
        town = None

    town_id = LazyAttribute(lambda item: item.town.id)
    category = "Garden"
    name = "Lawn mowing"
    price = 18_000
    unit = "per 100 m²"


class ServiceOrderFactory(HouseholdRecordFactory):
    """Takes `service`, `house`, `user` and the slot's `day_offset` from now."""

    class Meta:
        model = ServiceOrder

    class Params:
        service = None
        user = None
        day_offset = 1

    service_id = LazyAttribute(lambda order: order.service.id)
    service_name = LazyAttribute(lambda order: order.service.name)
    price = LazyAttribute(lambda order: order.service.price)
    total = LazyAttribute(lambda order: order.service.price)
    unit = LazyAttribute(lambda order: order.service.unit)
    user_id = LazyAttribute(lambda order: order.user.id)
    slot_start = LazyAttribute(lambda order: get_now() + timedelta(days=order.day_offset))
