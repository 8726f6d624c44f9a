from datetime import timedelta

import pytest

from sadyba.core.db.database import db
from sadyba.features.sharing.models import BorrowStatus
from sadyba.features.sharing.operations import erase_member_borrows
from tests.features.sharing.factories import build_borrow_fields


def set_status(client, borrow, status):
    return client.put(f"/borrows/{borrow.id}/status", {"status": status})


@pytest.fixture
def late_borrow(create_borrow):
    return create_borrow(start_hours=-10, status=BorrowStatus.APPROVED)


@pytest.mark.parametrize(
    ("start_hours", "expected_code"),
    [(0, "item_not_returned"), (0.25, "item_not_returned"), (24, None)],
)
def test_overdue_item_cannot_be_lent_now(
    late_borrow, create_borrow, manager, neighbour, start_hours, expected_code
):
    request = create_borrow(user=neighbour.user, start_hours=start_hours)

    assert set_status(manager, request, "approved").json.get("code") == expected_code


def test_item_that_falls_overdue_after_an_earlier_read_cannot_be_lent(
    create_borrow, manager, neighbour, time_machine
):
    create_borrow(start_hours=0, status=BorrowStatus.APPROVED)
    request = create_borrow(user=neighbour.user, start_hours=5)
    manager.list_items("/borrows")

    time_machine.shift(timedelta(hours=5))

    assert set_status(manager, request, "approved").json["code"] == "item_not_returned"


def test_item_can_be_lent_once_the_return_is_recorded(late_borrow, create_borrow, manager):
    request = create_borrow(start_hours=0)

    set_status(manager, late_borrow, "returned")

    assert set_status(manager, request, "approved").status_code == 200


def test_borrow_that_never_got_the_overdue_item_is_cancelled_not_returned(
    late_borrow, create_borrow, manager
):
    borrow = create_borrow(start_hours=-1, status=BorrowStatus.APPROVED)

    assert set_status(manager, borrow, "returned").json["code"] == "borrow_not_started"
    assert set_status(manager, borrow, "cancelled").status_code == 200


def test_item_stays_overdue_when_the_next_borrow_is_due(late_borrow, create_borrow, item, owner):
    create_borrow(start_hours=-1, status=BorrowStatus.APPROVED)

    assert owner.get(f"/shared-items/{item.id}").json["busyUntil"] == "2027-05-11T00:00:00Z"


@pytest.mark.parametrize("start_hours", [-1, -10])
def test_borrow_that_is_out_cannot_be_cancelled(create_borrow, manager, start_hours):
    borrow = create_borrow(start_hours=start_hours, status=BorrowStatus.APPROVED)

    response = set_status(manager, borrow, "cancelled")

    assert (response.status_code, response.json["code"]) == (409, "borrow_started")
    assert "Mark it returned" in response.json["message"]


def test_borrow_that_has_not_begun_cannot_be_returned(create_borrow, manager):
    response = set_status(manager, create_borrow(status=BorrowStatus.APPROVED), "returned")

    assert (response.status_code, response.json["code"]) == (409, "borrow_not_started")
    assert "Cancel it" in response.json["message"]


def test_managers_notification_names_the_resident(item, owner, manager):
    owner.post("/borrows", build_borrow_fields(item))

    [notification] = manager.list_items("/notifications")

    assert notification["body"].startswith(f"{owner.user.display_name}, house 12. Van")


def test_erasure_removes_the_notifications_that_name_the_resident(item, owner, manager):
    owner.post("/borrows", build_borrow_fields(item))

    erase_member_borrows(owner.id)
    db.session.commit()

    assert manager.list_items("/notifications") == []
