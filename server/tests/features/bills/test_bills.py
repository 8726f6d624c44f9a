from datetime import date, datetime, timedelta

import pytest

from sadyba.core.time.clock import get_now
from tests.features.bills.factories import (
    BillFactory,
    get_bill,
    get_status,
    issue_bill,
    record_payment,
)
from tests.features.notifications.factories import list_notification_titles
from tests.support.client import run_concurrently
from tests.support.factories import HouseFactory


def list_house_numbers(bills):
    return [bill["houseNumber"] for bill in bills]


def test_created_bill_is_unpaid_for_the_household(manager, resident, house):
    issue_bill(manager, house)

    [bill] = resident.list_items("/bills")

    assert (bill["utility"], bill["amount"], bill["status"]) == ("gas", 358_10, "unpaid")


def test_created_bill_notifies_the_household(manager, resident, house):
    bill = issue_bill(manager, house).json

    [notification] = resident.list_items("/notifications")

    assert notification["path"] == f"/bills/{bill['id']}"


def test_repeated_client_id_returns_the_first_bill(manager, house):
    first = issue_bill(manager, house, clientId="form")

    assert issue_bill(manager, house, clientId="form").json["id"] == first.json["id"]


def test_concurrent_bills_for_one_charge_create_one(manager, house):
    responses = run_concurrently([lambda: issue_bill(manager, house)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_other_utility_requires_a_label(manager, house):
    assert "label" in issue_bill(manager, house, utility="other").json["fields"]


def test_other_bills_with_different_labels_share_a_month(manager, house):
    issue_bill(manager, house, utility="other", label="Opening debt")

    assert issue_bill(manager, house, utility="other", label="Gate remote").status_code == 201


@pytest.mark.parametrize(("amount", "expected"), [(10_000_000_00, 201), (10_000_000_01, 422)])
def test_amount_limit(manager, house, amount, expected):
    assert issue_bill(manager, house, amount=amount).status_code == expected


@pytest.mark.parametrize(("length", "expected"), [(200, 201), (201, 422)])
def test_label_length_limit(manager, house, length, expected):
    assert issue_bill(manager, house, utility="other", label="я" * length).status_code == expected


@pytest.mark.parametrize("fields", [{"amount": 0}, {"amount": 1.5}, {"period": "2027-13"}])
def test_invalid_field_returns_422(manager, house, fields):
    assert issue_bill(manager, house, **fields).status_code == 422


def test_list_pages_from_the_latest_period(owner, house):
    for period in ("2027-02", "2027-04", "2027-03"):
        BillFactory(house=house, period=period)

    first_page = owner.get("/bills?limit=2").json
    items = first_page["items"] + owner.list_items("/bills", cursor=first_page["nextCursor"])

    assert [bill["period"] for bill in items] == ["2027-04", "2027-03", "2027-02"]


def test_month_is_paged_in_the_natural_order_of_house_numbers(manager, town):
    for number in ("100", "9", "20"):
        issue_bill(manager, HouseFactory(town=town, number=number))

    first_page = manager.get("/bills?period=2027-04&limit=2").json
    last_items = manager.list_items("/bills", period="2027-04", cursor=first_page["nextCursor"])

    assert list_house_numbers(first_page["items"] + last_items) == ["9", "20", "100"]


def test_bills_of_a_renumbered_house_sort_by_its_new_number(manager, town, house):
    issue_bill(manager, house)
    issue_bill(manager, HouseFactory(town=town, number="20"))

    manager.patch(f"/houses/{house.id}", {"number": "30"})

    assert list_house_numbers(manager.list_items("/bills", period="2027-04")) == ["20", "30"]


@pytest.mark.parametrize("status", ["unpaid", "overdue", "paid", "pending", "void"])
@pytest.mark.usefixtures("payment")
def test_list_filters_by_status(manager, house, status):
    BillFactory(house=house)
    BillFactory(house=house, due_date=date(2020, 1, 1))
    BillFactory(house=house, voided_at=get_now())
    record_payment(manager, BillFactory(house=house))

    assert [bill["status"] for bill in manager.list_items("/bills", status=status)] == [status]


def test_list_filters_by_house_and_period(manager, community, bill):
    BillFactory(house=community.house)
    BillFactory(house=community.neighbour_house, period=bill.period)

    items = manager.list_items("/bills", houseId=bill.house_id, period=bill.period)

    assert [item["id"] for item in items] == [str(bill.id)]


@pytest.mark.parametrize(
    ("due_date", "day_end"),
    [(date(2027, 3, 28), "2027-03-28T21:00Z"), (date(2027, 10, 31), "2027-10-31T22:00Z")],
)
@pytest.mark.parametrize(("second_offset", "expected"), [(-1, "unpaid"), (0, "overdue")])
def test_bill_is_overdue_when_its_due_date_ends_in_town_time(
    community, time_machine, due_date, day_end, second_offset, expected
):
    instant = datetime.fromisoformat(day_end) + timedelta(seconds=second_offset)
    time_machine.move_to(instant, tick=False)
    bill = BillFactory(house=community.house, due_date=due_date)

    assert get_status(community.owner, bill) == expected


def test_correction_changes_the_amount(manager, owner, bill):
    manager.patch(f"/bills/{bill.id}", {"amount": 900_00})

    assert get_bill(owner, bill)["amount"] == 900_00


def test_repeated_correction_notifies_once(manager, owner, bill):
    manager.patch(f"/bills/{bill.id}", {"amount": 900_00})
    manager.patch(f"/bills/{bill.id}", {"amount": 900_00})

    assert list_notification_titles(owner) == ["Bill corrected"]


def test_correction_into_an_existing_charge_returns_409(manager, house, bill):
    other_bill = BillFactory(house=house)

    response = manager.patch(f"/bills/{other_bill.id}", {"period": bill.period})

    assert response.json["code"] == "duplicate_bill"


@pytest.mark.usefixtures("payment")
def test_pending_bill_can_be_corrected(manager, bill):
    assert manager.patch(f"/bills/{bill.id}", {"amount": 1}).json["amount"] == 1


def test_void_bill_cannot_be_corrected(manager, bill):
    manager.post(f"/bills/{bill.id}/void")

    assert manager.patch(f"/bills/{bill.id}", {"amount": 1}).json["code"] == "bill_void"


def test_resident_correcting_own_bill_gets_403(owner, bill):
    assert owner.patch(f"/bills/{bill.id}", {"amount": 1}).status_code == 403


def test_void_bill_is_hidden_from_the_household(manager, owner, bill):
    manager.post(f"/bills/{bill.id}/void")

    assert owner.get(f"/bills/{bill.id}").status_code == 404


def test_void_bill_keeps_who_voided_it(manager, bill):
    manager.post(f"/bills/{bill.id}/void")

    assert get_bill(manager, bill)["voidedByName"] == manager.user.display_name


def test_repeated_void_succeeds(manager, bill):
    manager.post(f"/bills/{bill.id}/void")

    assert manager.post(f"/bills/{bill.id}/void").json["status"] == "void"


def test_void_bill_can_be_issued_again(manager, house):
    manager.post(f"/bills/{issue_bill(manager, house).json['id']}/void")

    assert issue_bill(manager, house).status_code == 201


@pytest.mark.parametrize(("amount", "expected"), [(10_000_000_00, 200), (10_000_000_01, 422)])
def test_corrected_amount_limit(manager, bill, amount, expected):
    assert manager.patch(f"/bills/{bill.id}", {"amount": amount}).status_code == expected
