from datetime import UTC, datetime
from functools import partial

import pytest

from sadyba.core.db.transaction import commit_transaction
from sadyba.features.service_orders.operations import end_member_orders, erase_member_orders
from sadyba.features.service_orders.summary import ServiceOrderSummary, select_service_order_summary
from tests.features.households.factories import sell_house
from tests.features.service_orders.factories import (
    ServiceItemFactory,
    ServiceOrderFactory,
    build_order_fields,
)
from tests.support.client import run_concurrently
from tests.support.summaries import fetch_summary


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime(2027, 5, 11, 6, tzinfo=UTC), tick=False)


@pytest.fixture
def service(town):
    return ServiceItemFactory(town=town)


@pytest.fixture
def create_order(service, house, owner):
    return partial(ServiceOrderFactory, service=service, house=house, user=owner.user)


def get_summary(client):
    return ServiceOrderSummary.model_validate(fetch_summary(client, select_service_order_summary))


def set_status(client, order, status, **fields):
    return client.put(f"/service-orders/{order.id}/status", {"status": status, **fields})


def test_order_keeps_the_terms_it_was_placed_at(owner, manager, service):
    owner.post("/service-orders", build_order_fields(service))

    manager.patch(f"/service-items/{service.id}", {"name": "Turf", "price": 1, "unit": "per m²"})

    [order] = owner.list_items("/service-orders")
    assert (order["serviceName"], order["price"], order["unit"]) == (
        "Lawn mowing",
        18_000,
        "per 100 m²",
    )


def test_order_of_a_service_on_request_has_no_price(owner, town):
    service = ServiceItemFactory(town=town, price=None)

    assert owner.post("/service-orders", build_order_fields(service)).json["price"] is None


def test_order_of_an_inactive_service_returns_409(owner, town):
    service = ServiceItemFactory(town=town, active=False)

    assert owner.post("/service-orders", build_order_fields(service)).status_code == 409


@pytest.mark.parametrize("day_offset", [0, 366])
def test_slot_outside_the_next_365_days_returns_422(owner, service, day_offset):
    response = owner.post("/service-orders", build_order_fields(service, day_offset))

    assert list(response.json["fields"]) == ["slotStart"]


def test_concurrent_retries_create_one_order(owner, service):
    fields = {**build_order_fields(service), "clientId": "form-1"}

    responses = run_concurrently([partial(owner.post, "/service-orders", fields)] * 10)

    assert len({response.json["id"] for response in responses}) == 1


def test_new_order_notifies_managers(owner, manager, service):
    owner.post("/service-orders", build_order_fields(service))

    assert manager.list_items("/notifications")[0]["body"] == "House 12: Lawn mowing, 12 May, 09:00"


def test_order_event_reaches_only_the_household_and_managers(owner, service, house, socket_events):
    order_id = owner.post("/service-orders", build_order_fields(service)).json["id"]

    expected_rooms = [f"household:{house.household_id}", f"town:{house.town_id}:manager"]
    assert socket_events == [("order:changed", {"orderId": order_id}, expected_rooms)]


@pytest.mark.parametrize(
    ("status", "expected_title"),
    [
        ("confirmed", "Order confirmed"),
        ("done", "Order completed"),
        ("cancelled", "Order cancelled"),
    ],
)
def test_managers_change_notifies_the_household(
    resident, manager, create_order, status, expected_title
):
    set_status(manager, create_order(), status)

    assert expected_title in [item["title"] for item in resident.list_items("/notifications")]


def test_household_is_told_the_managers_reason(owner, manager, create_order):
    set_status(manager, create_order(), "cancelled", reason="Rain")

    assert owner.list_items("/notifications")[0]["body"].endswith("Rain")


def test_households_cancellation_notifies_managers(owner, manager, create_order):
    set_status(owner, create_order(status="confirmed"), "cancelled")

    assert manager.list_items("/notifications")[0]["title"] == "Order cancelled"


@pytest.mark.parametrize(
    ("status", "next_status"),
    [("done", "cancelled"), ("cancelled", "confirmed"), ("confirmed", "new")],
)
def test_invalid_transition_returns_409(manager, create_order, status, next_status):
    assert set_status(manager, create_order(status=status), next_status).status_code == 409


def test_repeated_change_succeeds_and_notifies_once(owner, manager, create_order):
    order = create_order()
    set_status(manager, order, "done")

    assert set_status(manager, order, "done").status_code == 200
    titles = sorted(item["title"] for item in owner.list_items("/notifications"))
    assert titles == ["A bill for your order", "Order completed"]


def test_one_of_concurrent_completion_and_cancellation_wins(owner, manager, create_order):
    path = f"/service-orders/{create_order().id}/status"

    responses = run_concurrently(
        [
            partial(manager.put, path, {"status": "done"}),
            partial(owner.put, path, {"status": "cancelled"}),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("query", "expected_statuses"),
    [
        ({"isOpen": True}, ["confirmed", "new"]),
        ({"isOpen": False}, ["cancelled", "done"]),
        ({"status": "new"}, ["new"]),
    ],
)
def test_list_is_filtered_and_ordered_by_slot(manager, create_order, query, expected_statuses):
    for day_offset, status in enumerate(["done", "cancelled", "confirmed", "new"]):
        create_order(status=status, day_offset=day_offset)

    orders = manager.list_items("/service-orders", **query)

    assert [order["status"] for order in orders] == expected_statuses


def test_previous_households_orders_are_hidden(house, manager, create_order):
    create_order()

    assert sell_house(manager, house).list_items("/service-orders") == []


def test_summary_omits_the_previous_households_orders(house, manager, create_order):
    create_order(day_offset=1)

    assert get_summary(sell_house(manager, house)).open_count == 0


def test_summary_has_the_households_open_orders_and_next_slot(owner, create_order):
    create_order(status="confirmed", day_offset=-1)
    create_order(status="cancelled", day_offset=1)
    create_order(day_offset=2)

    summary = get_summary(owner)

    assert (summary.open_count, summary.next_slot_start) == (
        2,
        datetime(2027, 5, 13, 6, tzinfo=UTC),
    )


def test_manager_summary_counts_the_towns_new_orders(manager, create_order):
    create_order(status="confirmed")
    create_order(status="new")

    assert get_summary(manager).new_count == 1


def test_order_stays_while_the_house_has_another_member(owner, resident, create_order):
    create_order(user=resident.user)

    end_member_orders([resident.id])
    commit_transaction()

    assert owner.list_items("/service-orders")[0]["status"] == "new"


def test_removing_the_whole_household_cancels_its_open_orders(
    owner, resident, manager, create_order
):
    create_order(status="done", day_offset=-1)
    create_order(status="confirmed")

    end_member_orders([owner.id, resident.id])
    commit_transaction()

    assert [order["status"] for order in manager.list_items("/service-orders")] == [
        "cancelled",
        "done",
    ]


def test_account_deletion_erases_the_comment(owner, manager, create_order):
    create_order(comment="Call Taras at the gate")

    erase_member_orders(owner.id)
    commit_transaction()

    assert manager.list_items("/service-orders")[0]["comment"] == ""
