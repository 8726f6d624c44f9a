"""An order's total, its technician and its charge."""

from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from sadyba.core.db.audit import AuditEntry
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.service_orders.tasks import announce_late_orders
from tests.features.notifications.factories import list_notification_titles
from tests.features.service_orders.factories import ServiceItemFactory, build_order_fields
from tests.support.client import run_concurrently
from tests.support.recorders import run_periodic_task


@pytest.fixture
def service(town):
    return ServiceItemFactory(town=town, price=35_050)


def post_order(client, service, **fields):
    return client.post("/service-orders", {**build_order_fields(service), **fields})


def create_assigned_order(community, service):
    path = f"/service-orders/{post_order(community.owner, service, quantity=2).json['id']}"
    community.manager.put(f"{path}/assignee", {"assigneeId": community.technician.id})
    return path


@pytest.fixture
def order_path(community, service):
    return create_assigned_order(community, service)


@pytest.fixture
def unpriced_path(community, town):
    return create_assigned_order(community, ServiceItemFactory(town=town, price=None))


def complete_order(client, path, **fields):
    return client.put(f"{path}/status", {"status": "done", **fields})


def get_due_amount(client):
    return client.get("/home").json["bills"]["dueAmount"]


def list_audit_actions():
    return db.session.scalars(select(AuditEntry.action).order_by(AuditEntry.created_at)).all()


def test_total_is_the_price_times_the_quantity(owner, service):
    assert post_order(owner, service, quantity=3, expectedPrice=35_050).json["total"] == 105_150


@pytest.mark.parametrize("expected_price", [30_000, None])
def test_changed_price_places_no_order(owner, service, expected_price):
    response = post_order(owner, service, expectedPrice=expected_price)

    assert (response.status_code, response.json["code"]) == (409, "price_changed")
    assert owner.list_items("/service-orders") == []


def test_total_over_the_limit_returns_422(owner, town):
    assert (
        post_order(owner, ServiceItemFactory(town=town, price=10**9), quantity=9).status_code == 422
    )


def test_accepted_proposal_is_charged(unpriced_path, owner, manager):
    manager.put(f"{unpriced_path}/proposal", {"total": 90_000})
    owner.put(f"{unpriced_path}/total", {"total": 90_000})

    complete_order(manager, unpriced_path)

    assert get_due_amount(owner) == 90_000
    assert list_audit_actions() == ["order.price_agreed", "bill.created"]


def test_replaced_proposal_cannot_be_accepted(unpriced_path, owner, manager):
    for total in (90_000, 120_000):
        manager.put(f"{unpriced_path}/proposal", {"total": total})

    assert owner.put(f"{unpriced_path}/total", {"total": 90_000}).json["code"] == "price_changed"


def test_pending_proposal_prevents_completion(order_path, manager):
    manager.put(f"{order_path}/proposal", {"total": 90_000})

    assert complete_order(manager, order_path).json["code"] == "price_not_agreed"


def test_only_a_manager_completes_an_order_without_a_price(
    unpriced_path, owner, manager, technician
):
    statuses = [
        complete_order(client, unpriced_path).status_code for client in (technician, manager)
    ]

    assert (statuses, get_due_amount(owner)) == ([409, 200], 0)


def test_concurrent_completions_charge_once(order_path, owner, manager, technician):
    responses = run_concurrently(
        [partial(complete_order, client, order_path) for client in [manager, technician] * 2]
    )

    assert {response.status_code for response in responses} == {200}
    assert (get_due_amount(owner), list_audit_actions()) == (70_100, ["bill.created"])


def test_two_orders_of_one_service_are_both_charged(community, service, owner, manager):
    for _index in range(2):
        complete_order(manager, create_assigned_order(community, service))

    assert get_due_amount(owner) == 140_200


def test_order_paid_on_the_spot_is_not_charged(order_path, owner, manager, technician):
    complete_order(manager, order_path, isPaidOnSpot=True)
    complete_order(technician, order_path)

    assert (get_due_amount(owner), list_audit_actions()) == (0, ["order.paid_on_spot"])


def test_payment_on_the_spot_voids_an_issued_bill(order_path, owner, manager, technician):
    complete_order(technician, order_path)

    complete_order(manager, order_path, isPaidOnSpot=True)

    assert get_due_amount(owner) == 0


@pytest.mark.parametrize(
    "body", [{"status": "done", "isPaidOnSpot": True}, {"status": "cancelled"}]
)
def test_technician_may_only_complete(order_path, technician, body):
    assert technician.put(f"{order_path}/status", body).status_code == 403


def test_technician_sees_no_money(order_path, owner, manager, technician):
    manager.put(f"{order_path}/proposal", {"total": 90_000})
    owner.put(f"{order_path}/total", {"total": 90_000})
    manager.put(f"{order_path}/status", {"status": "confirmed", "reason": "900 ₴"})

    orders = [
        *technician.list_items("/service-orders"),
        complete_order(technician, order_path).json,
    ]

    names = ("price", "total", "proposedTotal", "billId", "reason")
    assert {order[name] for order in orders for name in names} == {None}
    assert "₴" not in str(technician.list_items("/notifications"))


def test_technician_lists_only_their_own_orders(order_path, neighbour, service, technician):
    post_order(neighbour, service)

    assert [order["houseNumber"] for order in technician.list_items("/service-orders")] == ["12"]


def test_removed_technicians_order_becomes_unassigned(order_path, manager, technician):
    manager.delete(f"/members/{technician.id}")

    assert manager.get(order_path).json["assigneeId"] is None


def test_managers_are_told_once_about_a_late_order(order_path, manager, time_machine):
    time_machine.move_to(get_now() + timedelta(days=2))

    for _run in range(2):
        run_periodic_task(announce_late_orders)

    assert list_notification_titles(manager).count("An order is late") == 1
