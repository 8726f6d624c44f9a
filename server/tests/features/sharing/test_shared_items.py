import pytest

from sadyba.features.sharing.summary import SharingSummary, select_sharing_summary
from tests.features.files.factories import upload_pdf, upload_photo
from tests.features.sharing.factories import SharedItemFactory, build_borrow_fields
from tests.support.summaries import fetch_summary

FIELDS = {"kind": "tool", "name": "Перфоратор", "rules": "Поверніть у кейсі."}


def get_summary(client):
    return SharingSummary.model_validate(fetch_summary(client, select_sharing_summary))


def test_photo_can_be_replaced(manager, item):
    manager.patch(f"/shared-items/{item.id}", {"fileIds": [upload_photo(manager)]})
    file_id = upload_photo(manager)

    response = manager.patch(f"/shared-items/{item.id}", {"fileIds": [file_id]})

    assert response.json["photo"]["id"] == file_id


def test_pdf_as_a_photo_returns_422(manager):
    assert (
        manager.post("/shared-items", {**FIELDS, "fileIds": [upload_pdf(manager)]}).status_code
        == 422
    )


def test_retry_creates_one_item(manager):
    for _attempt in range(2):
        manager.post("/shared-items", {**FIELDS, "clientId": "form-1"})

    assert len(manager.list_items("/shared-items")) == 1


@pytest.mark.parametrize(
    ("status", "start_hours", "is_available"),
    [
        ("approved", -1, False),
        ("approved", -10, False),
        ("approved", 1, True),
        ("requested", -1, True),
        ("returned", -1, True),
    ],
    ids=["in_use", "late", "future", "requested", "returned_early"],
)
def test_item_is_unavailable_from_start_until_return(
    neighbour, create_borrow, status, start_hours, is_available
):
    create_borrow(status=status, start_hours=start_hours)

    assert neighbour.list_items("/shared-items")[0]["isAvailable"] is is_available


def test_item_in_use_reports_when_it_is_due(neighbour, create_borrow):
    create_borrow(status="approved", start_hours=-1)

    assert neighbour.list_items("/shared-items")[0]["busyUntil"] == "2027-05-11T09:00:00Z"


def test_busy_periods_are_approved_borrows_without_their_users(neighbour, item, create_borrow):
    create_borrow(status="approved")
    create_borrow(status="requested", start_hours=48)

    assert neighbour.list_items(f"/shared-items/{item.id}/busy-periods") == [
        {"start": "2027-05-12T06:00:00Z", "end": "2027-05-12T10:00:00Z", "isMine": False}
    ]


def test_inactive_item_is_listed_only_for_managers(owner, manager, town):
    SharedItemFactory(town=town, active=False)

    assert owner.list_items("/shared-items") == []
    assert len(manager.list_items("/shared-items")) == 1


def test_inactive_item_cannot_be_requested(owner, town):
    item = SharedItemFactory(town=town, active=False)

    assert owner.post("/borrows", build_borrow_fields(item)).json["code"] == "item_inactive"


def test_deactivation_cancels_all_but_the_borrow_in_use(owner, manager, item, create_borrow):
    create_borrow(status="approved", start_hours=-1)
    create_borrow(status="approved", start_hours=24)
    create_borrow(status="requested", start_hours=48)

    manager.patch(f"/shared-items/{item.id}", {"active": False})

    statuses = [borrow["status"] for borrow in owner.list_items("/borrows")]
    assert statuses == ["cancelled", "cancelled", "approved"]


def test_summary_counts_available_items_among_active_ones(owner, town, create_borrow):
    create_borrow(status="approved", start_hours=-1)
    SharedItemFactory(town=town)
    SharedItemFactory(town=town, active=False)

    summary = get_summary(owner)

    assert (summary.available_count, summary.item_count) == (1, 2)


def test_manager_summary_counts_requests_and_late_returns(manager, create_borrow):
    create_borrow(status="approved", start_hours=-10)
    create_borrow(status="approved", start_hours=-1)
    create_borrow(status="requested", start_hours=-30)
    create_borrow(status="requested", start_hours=24)
    create_borrow(status="requested", start_hours=48)

    summary = get_summary(manager)

    assert (summary.requested_count, summary.late_count) == (2, 1)
