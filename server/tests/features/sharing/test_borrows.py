from collections import Counter
from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from sadyba.core.db.transaction import commit_transaction
from sadyba.features.sharing.operations import end_member_borrows, erase_member_borrows
from sadyba.features.sharing.tasks import cancel_expired_requests, report_late_returns
from tests.features.notifications.factories import list_notification_titles
from tests.features.sharing.factories import build_borrow_fields
from tests.support.client import run_concurrently, sign_in
from tests.support.recorders import run_periodic_task


def set_status(client, borrow, status, **fields):
    return client.put(f"/borrows/{borrow.id}/status", {"status": status, **fields})


def test_request_notifies_managers(owner, manager, item):
    owner.post("/borrows", build_borrow_fields(item))

    assert manager.list_items("/notifications")[0]["body"].endswith("Van, 12 May, 09:00–13:00")


def test_borrow_of_80_hours_returns_409_naming_the_limit(owner, item):
    response = owner.post("/borrows", build_borrow_fields(item, duration_hours=80))

    assert response.status_code == 409
    assert "72 hours" in response.json["fields"]["end"]


@pytest.mark.parametrize(
    ("start", "end", "expected_status"),
    [
        ("2027-03-26T10:00:00+02:00", "2027-03-29T11:00:00+03:00", 201),
        ("2027-10-29T10:00:00+03:00", "2027-11-01T10:00:00+02:00", 409),
    ],
)
def test_limit_counts_elapsed_hours_across_a_clock_change(
    owner, item, time_machine, start, end, expected_status
):
    time_machine.move_to("2027-03-01T00:00:00Z")

    response = sign_in(owner.user).post("/borrows", {"itemId": item.id, "start": start, "end": end})

    assert response.status_code == expected_status


def test_end_not_after_start_returns_422(owner, item):
    assert owner.post("/borrows", build_borrow_fields(item, duration_hours=0)).status_code == 422


@pytest.mark.parametrize(("start_hours", "expected_status"), [(-0.25, 201), (-0.3, 422)])
def test_start_may_be_up_to_15_minutes_ago(owner, item, start_hours, expected_status):
    assert (
        owner.post("/borrows", build_borrow_fields(item, start_hours)).status_code
        == expected_status
    )


@pytest.mark.parametrize("status", ["requested", "rejected", "returned", "cancelled"])
def test_request_may_overlap_a_borrow_that_is_not_approved(neighbour, item, create_borrow, status):
    create_borrow(status=status)

    assert neighbour.post("/borrows", build_borrow_fields(item)).status_code == 201


def test_request_overlapping_an_approved_borrow_returns_409(neighbour, item, create_borrow):
    create_borrow(status="approved")

    assert neighbour.post("/borrows", build_borrow_fields(item, 27)).json["code"] == "item_taken"


def test_request_may_start_when_an_approved_borrow_ends(neighbour, item, create_borrow):
    create_borrow(status="approved")

    assert neighbour.post("/borrows", build_borrow_fields(item, 28)).status_code == 201


def test_retry_returns_the_first_borrow_despite_overlap(owner, manager, item):
    fields = {**build_borrow_fields(item), "clientId": "form-1"}
    borrow_id = owner.post("/borrows", fields).json["id"]
    manager.put(f"/borrows/{borrow_id}/status", {"status": "approved"})

    assert owner.post("/borrows", fields).json["id"] == borrow_id


def test_approval_overlapping_an_approved_borrow_returns_409(manager, create_borrow):
    create_borrow(status="approved")

    assert (
        set_status(manager, create_borrow(start_hours=26), "approved").json["code"] == "item_taken"
    )


def test_request_reports_a_conflict_with_an_approved_borrow(manager, create_borrow):
    create_borrow(status="approved")
    create_borrow(start_hours=26)
    create_borrow(start_hours=28)

    borrows = manager.list_items("/borrows", filter="open")

    assert [borrow["hasConflict"] for borrow in borrows] == [False, True, False]


def test_one_of_50_concurrent_approvals_wins(manager, create_borrow):
    paths = [f"/borrows/{create_borrow().id}/status" for _index in range(50)]

    responses = run_concurrently(
        [partial(manager.put, path, {"status": "approved"}) for path in paths]
    )

    assert Counter(response.json.get("code") for response in responses) == {
        None: 1,
        "item_taken": 49,
    }


def test_database_refuses_an_overlap_written_without_the_check(create_borrow):
    create_borrow(status="approved")

    with pytest.raises(IntegrityError, match="ex_borrows_overlap"):
        create_borrow(status="approved")


def test_repeated_approval_succeeds_and_notifies_once(owner, manager, create_borrow):
    borrow = create_borrow()
    set_status(manager, borrow, "approved")

    assert set_status(manager, borrow, "approved").status_code == 200
    assert list_notification_titles(owner) == ["Borrow request approved"]


def test_borrower_is_told_the_reason_for_a_rejection(owner, manager, create_borrow):
    set_status(manager, create_borrow(), "rejected", reason="In for repair")

    assert owner.list_items("/notifications")[0]["body"].endswith("In for repair")


def test_return_records_its_time(manager, create_borrow):
    borrow = create_borrow(status="approved", start_hours=-1)

    assert set_status(manager, borrow, "returned").json["returnedAt"] == "2027-05-11T06:00:00Z"


@pytest.mark.parametrize(
    ("status", "next_status"),
    [
        ("requested", "returned"),
        ("approved", "rejected"),
        ("approved", "requested"),
        ("rejected", "approved"),
        ("cancelled", "approved"),
        ("returned", "cancelled"),
    ],
)
def test_invalid_transition_returns_409(manager, create_borrow, status, next_status):
    assert set_status(manager, create_borrow(status=status), next_status).status_code == 409


def test_borrower_cannot_record_the_return(owner, create_borrow):
    assert set_status(owner, create_borrow(status="approved"), "returned").status_code == 403


def test_borrower_cancels_an_approved_borrow_before_its_start(owner, create_borrow):
    assert set_status(owner, create_borrow(status="approved"), "cancelled").status_code == 200


def test_borrower_cannot_cancel_a_borrow_in_use(owner, create_borrow):
    borrow = create_borrow(status="approved", start_hours=-1)

    assert set_status(owner, borrow, "cancelled").json["code"] == "borrow_started"


def test_status_change_is_announced_to_the_town_by_item_id(
    manager, item, town, create_borrow, socket_events
):
    set_status(manager, create_borrow(), "approved")

    assert ("borrow:changed", {"itemId": str(item.id)}, [f"town:{town.id}"]) in socket_events


@pytest.mark.parametrize(
    ("borrow_filter", "expected_comments"),
    [
        ("requested", ["pending"]),
        ("approved", ["late", "in use"]),
        ("late", ["late"]),
        ("open", ["late", "in use", "pending"]),
        ("closed", ["returned", "expired"]),
    ],
)
def test_list_is_filtered(manager, create_borrow, borrow_filter, expected_comments):
    create_borrow(comment="expired", status="requested", start_hours=-30)
    create_borrow(comment="returned", status="returned", start_hours=-20)
    create_borrow(comment="late", status="approved", start_hours=-10)
    create_borrow(comment="in use", status="approved", start_hours=-1)
    create_borrow(comment="pending", status="requested")

    borrows = manager.list_items("/borrows", filter=borrow_filter)

    assert [borrow["comment"] for borrow in borrows] == expected_comments


def test_expired_request_reads_as_cancelled_before_the_task_runs(owner, create_borrow):
    create_borrow(start_hours=-4)

    assert owner.list_items("/borrows")[0]["status"] == "cancelled"


def test_expired_request_cannot_be_approved(manager, create_borrow):
    assert set_status(manager, create_borrow(start_hours=-4), "approved").status_code == 409


def test_expired_request_is_reported_once(owner, create_borrow):
    create_borrow(start_hours=-4)

    run_periodic_task(cancel_expired_requests)
    run_periodic_task(cancel_expired_requests)

    assert list_notification_titles(owner) == ["Borrow request wasn't answered in time"]


def test_late_return_is_reported_once_to_borrower_and_managers(owner, manager, create_borrow):
    create_borrow(status="approved", start_hours=-10)
    create_borrow(status="approved", start_hours=-1)

    run_periodic_task(report_late_returns)
    run_periodic_task(report_late_returns)

    assert list_notification_titles(owner) == ["The return is overdue"]
    assert list_notification_titles(manager) == ["The return is overdue"]


def test_member_removal_cancels_all_but_the_borrow_in_use(owner, manager, create_borrow):
    create_borrow(status="approved", start_hours=-1)
    create_borrow(status="approved", start_hours=24)
    create_borrow(status="requested", start_hours=48)

    end_member_borrows([owner.id])
    commit_transaction()

    statuses = [borrow["status"] for borrow in manager.list_items("/borrows")]
    assert statuses == ["cancelled", "cancelled", "approved"]


def test_account_deletion_erases_the_comment(owner, manager, create_borrow):
    create_borrow(comment="Taras will drive")

    erase_member_borrows(owner.id)
    commit_transaction()

    assert manager.list_items("/borrows")[0]["comment"] == ""
