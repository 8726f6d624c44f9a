from datetime import timedelta

import pytest

from sadyba.core.time.clock import get_now
from tests.features.service_orders.factories import ServiceItemFactory, build_order_fields

ITEM_FIELDS = {"category": "Garden", "name": "Lawn mowing"}


@pytest.fixture
def order_fields(town):
    return build_order_fields(ServiceItemFactory(town=town))


@pytest.mark.parametrize("field", ["name", "category", "unit"])
@pytest.mark.parametrize(("length", "expected_status"), [(200, 201), (201, 422)])
def test_item_text_length_limit(manager, field, length, expected_status):
    response = manager.post("/service-items", {**ITEM_FIELDS, field: "я" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("price", "expected_status"), [(1_000_000_000, 201), (1_000_000_001, 422)])
def test_price_limit(manager, price, expected_status):
    response = manager.post("/service-items", {**ITEM_FIELDS, "price": price})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(10_000, 201), (10_001, 422)])
def test_comment_length_limit(owner, order_fields, length, expected_status):
    response = owner.post("/service-orders", {**order_fields, "comment": "я" * length})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_reason_length_limit(owner, manager, order_fields, length, expected_status):
    order_id = owner.post("/service-orders", order_fields).json["id"]
    body = {"status": "cancelled", "reason": "я" * length}

    assert manager.put(f"/service-orders/{order_id}/status", body).status_code == expected_status


@pytest.mark.parametrize(("excess_seconds", "expected_status"), [(0, 201), (1, 422)])
def test_lead_time_limit(owner, order_fields, time_machine, excess_seconds, expected_status):
    time_machine.move_to(get_now(), tick=False)
    slot_start = get_now() + timedelta(days=365, seconds=excess_seconds)

    response = owner.post("/service-orders", {**order_fields, "slotStart": slot_start.isoformat()})

    assert response.status_code == expected_status
