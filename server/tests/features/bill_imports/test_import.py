"""Previewing and publishing. The file formats are in test_import_layouts.py."""

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.ledger.models import Bill
from tests.features.bill_imports.factories import import_file, preview_file
from tests.features.bills.factories import (
    enable_payments,
    get_house_balance,
    get_statement,
    pay_house,
)
from tests.features.notifications.factories import list_notification_titles
from tests.support.client import run_concurrently
from tests.support.factories import HouseFactory
from tests.support.recorders import record_statements

pytestmark = pytest.mark.usefixtures("neighbour")

TABLE = "house,gas,water\n12,100.50,20\n14,300,\n"


@pytest.fixture(autouse=True)
def _enable_payments(town):
    enable_payments(town)


CORRECTED_TABLE = TABLE.replace("100.50", "99")


@pytest.fixture(autouse=True)
def _enable_payments(town):
    enable_payments(town)


@pytest.fixture
def gas_bill(manager, owner, neighbour):
    """House 12's bill from an earlier import of TABLE."""
    import_file(manager, TABLE)
    [bill] = [bill for bill in owner.list_items("/bills") if bill["utility"] == "gas"]
    return db.session.get_one(Bill, bill["id"])


def list_problem_codes(preview):
    return [problem["code"] for problem in preview["problems"]]


def test_preview_counts_the_bills_houses_and_total(manager):
    preview = preview_file(manager, TABLE)

    assert (preview["newBillCount"], preview["houseCount"]) == (3, 2)
    assert preview["totalAmount"] == 420_50


def test_preview_lists_the_columns_with_their_types(manager):
    columns = preview_file(manager, "Будинок;Газ;До сплати\n12;5;7")["columns"]

    assert [(column["heading"], column["meaning"]) for column in columns] == [
        ("Будинок", "house"),
        ("Газ", "gas"),
        ("До сплати", "ignored"),
    ]


def test_preview_publishes_nothing(manager):
    preview_file(manager, TABLE)

    assert manager.list_items("/bills") == []


def test_published_bills_take_the_forms_period_and_due_date(manager, neighbour):
    import_file(manager, TABLE)

    [bill] = neighbour.list_items("/bills")

    assert (bill["amount"], bill["period"], bill["dueDate"]) == (300_00, "2027-04", "2099-05-20")


def test_one_invalid_row_publishes_nothing(manager):
    response = import_file(manager, TABLE + "99,5,\n")

    assert (response.status_code, response.json["fields"]) == (422, {"rows.4": "No house “99”"})
    assert manager.list_items("/bills") == []


def test_house_is_notified_once_with_its_sum(manager, owner):
    import_file(manager, TABLE)

    [notification] = owner.list_items("/notifications")

    assert notification["body"].startswith("120,50")


@pytest.mark.usefixtures("gas_bill")
def test_same_file_again_adds_nothing(manager, owner):
    result = import_file(manager, TABLE).json

    assert (result["newBillCount"], result["unchangedCount"]) == (0, 3)
    assert list_notification_titles(owner) == ["New bills"]


def test_concurrent_imports_publish_once(manager):
    responses = run_concurrently([lambda: import_file(manager, TABLE)] * 3)

    assert sorted(response.json["newBillCount"] for response in responses) == [0, 0, 3]


@pytest.mark.usefixtures("gas_bill")
def test_changed_amount_is_previewed_as_a_correction(manager):
    [correction] = preview_file(manager, CORRECTED_TABLE)["corrections"]

    assert (correction["previousAmount"], correction["amount"]) == (100_50, 99_00)


def test_correction_changes_the_unpaid_bill(manager, gas_bill):
    import_file(manager, CORRECTED_TABLE)

    assert gas_bill.amount == 99_00


def test_correction_of_a_paid_bill_leaves_a_credit(manager, house, gas_bill):
    pay_house(manager, house, 120_50)

    import_file(manager, CORRECTED_TABLE)

    assert get_house_balance(manager, house) == -1_50


def test_same_file_does_not_restore_a_corrected_and_cancelled_bill(manager, gas_bill):
    manager.patch(f"/bills/{gas_bill.id}", {"amount": 90_00})
    manager.post(f"/bills/{gas_bill.id}/void")

    result = import_file(manager, TABLE).json

    assert (result["newBillCount"], result["conflictCount"]) == (0, 1)


@pytest.mark.parametrize("change", [{"amount": 90_00}, {"period": "2027-03"}, {"utility": "waste"}])
def test_same_file_does_not_revert_a_change_by_hand(manager, gas_bill, change):
    manager.patch(f"/bills/{gas_bill.id}", change)

    result = import_file(manager, TABLE).json

    assert (result["batchId"], list_problem_codes(result)) == (None, ["bill_edited"])


def test_overwrite_reverts_a_correction_by_hand(manager, gas_bill):
    manager.patch(f"/bills/{gas_bill.id}", {"amount": 90_00})

    import_file(manager, TABLE, overwrite="true")

    assert gas_bill.amount == 100_50


def test_overwrite_restores_a_cancelled_bill(manager, gas_bill):
    manager.post(f"/bills/{gas_bill.id}/void")

    assert import_file(manager, TABLE, overwrite="true").json["newBillCount"] == 1


def test_negative_amount_is_credited_once(manager, house):
    for _attempt in range(2):
        import_file(manager, "house,gas,water\n12,100,-40")

    assert get_house_balance(manager, house) == 60_00


def test_changed_credit_replaces_the_earlier_one(manager, house):
    for amount in (-40, -30, -30):
        import_file(manager, f"house,water\n12,{amount}")

    assert get_house_balance(manager, house) == -30_00


def test_reversed_credit_is_not_credited_again(manager, house):
    import_file(manager, "house,water\n12,-40")
    [entry] = get_statement(manager, house)["entries"]
    manager.post(f"/adjustments/{entry['recordId']}/reverse")

    result = import_file(manager, "house,water\n12,-40").json

    assert list_problem_codes(result) == ["credit_reversed"]


@pytest.mark.parametrize(
    ("title", "expected_codes"),
    [
        ("Нарахування за грудень 2026 р.", ["period_mismatch"]),
        ("Начисления за апрель 2026", ["period_mismatch"]),
        ("Відомість за 03.2027", ["period_mismatch"]),
        ("Нарахування за квітень, складено 5 травня 2027", []),
        ("Станом на 05.05.2027", []),
    ],
)
def test_title_of_another_month_is_reported(manager, title, expected_codes):
    assert list_problem_codes(preview_file(manager, f"{title}\n{TABLE}")) == expected_codes


def test_archived_house_is_not_billed(manager, town):
    HouseFactory(town=town, number="7", archived_at=get_now())

    assert list_problem_codes(preview_file(manager, "house,gas\n7,5")) == ["house_archived"]


def test_number_on_two_streets_needs_the_street(manager, town):
    for street in ("Липова", "Лісова"):
        HouseFactory(town=town, number="7", street=street)

    preview = preview_file(manager, "Будинок;Вулиця;Газ\n7;Липова;5\n7;;5")

    assert (preview["newBillCount"], list_problem_codes(preview)) == (1, ["ambiguous_house"])


def test_same_file_does_not_restore_a_void_bill(manager, gas_bill):
    manager.post(f"/bills/{gas_bill.id}/void")

    result = import_file(manager, TABLE).json

    assert (result["newBillCount"], list_problem_codes(result)) == (0, ["bill_void"])


def test_new_amount_replaces_a_void_bill(manager, gas_bill):
    manager.post(f"/bills/{gas_bill.id}/void")

    assert import_file(manager, CORRECTED_TABLE).json["newBillCount"] == 1


@pytest.mark.usefixtures("gas_bill")
def test_charge_removed_from_the_file_is_reported(manager):
    preview = preview_file(manager, TABLE.replace("100.50", "0"))

    assert list_problem_codes(preview) == ["charge_removed"]


def test_statement_count_does_not_grow_with_the_rows(manager, town):
    houses = HouseFactory.create_batch(20, town=town)
    long_table = TABLE + "".join(f"{house.number},1,2\n" for house in houses)

    with record_statements() as short_statements:
        import_file(manager, TABLE, period="2027-01")
    with record_statements() as long_statements:
        import_file(manager, long_table, period="2027-02")

    assert len(long_statements) <= len(short_statements)


def test_invalid_column_mapping_returns_422(manager):
    response = import_file(manager, TABLE, columnMapping='{"1": "salary"}')

    assert "columnMapping" in response.json["fields"]


def test_imported_bills_are_listed_by_house_number(manager, town):
    HouseFactory(town=town, number="9")
    import_file(manager, "house,gas\n14,1\n9,1\n12,1\n")

    bills = manager.list_items("/bills", period="2027-04")

    assert [bill["houseNumber"] for bill in bills] == ["9", "12", "14"]


@pytest.mark.parametrize(("amount", "expected"), [("10000000.00", 200), ("10000000.01", 422)])
def test_amount_limit(manager, amount, expected):
    assert import_file(manager, f"house,gas\n12,{amount}\n").status_code == expected


@pytest.mark.parametrize(("row_count", "expected"), [(50_000, 200), (50_001, 422)])
def test_row_count_limit(manager, row_count, expected):
    content = "house,gas\n12,100\n" + "14,0\n" * (row_count - 1)

    assert import_file(manager, content).status_code == expected


@pytest.mark.parametrize(("size", "expected"), [(15 * 2**20, 200), (15 * 2**20 + 1, 413)])
def test_file_size_limit(manager, size, expected):
    padding_row = "14,0," + "x" * 10_000 + "\n"
    content = "house,gas,notes\n12,100,\n" + padding_row * (size // len(padding_row) + 1)

    assert import_file(manager, content[:size]).status_code == expected
