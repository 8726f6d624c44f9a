import pytest

from tests.features.audit.factories import list_sentences
from tests.features.bill_imports.factories import import_file, preview_file
from tests.features.billing_runs.factories import list_problem_codes, run_billing
from tests.features.bills.factories import get_house_balance, pay_house
from tests.features.notifications.factories import list_notification_titles
from tests.features.tariffs.factories import set_tariff
from tests.support.client import sign_in
from tests.support.factories import UserFactory

TABLE = "house,gas,water,waste\n12,100,20,-5\n"


def publish_table(manager, table=TABLE):
    return f"/bill-batches/{import_file(manager, table).json['batchId']}"


@pytest.fixture
def batch_path(manager, owner):
    return publish_table(manager)


def test_batch_has_its_counts_and_net_amount(accountant, batch_path):
    [batch] = accountant.list_items("/bill-batches")

    assert (batch["newBillCount"], batch["creditCount"], batch["amount"]) == (2, 1, 115_00)


def test_undo_leaves_payments_as_credit(manager, house, batch_path):
    pay_house(manager, house, 50_00)

    manager.post(f"{batch_path}/undo")

    assert get_house_balance(manager, house) == -50_00


def test_repeated_undo_notifies_and_audits_once(manager, owner, batch_path):
    for _attempt in range(2):
        manager.post(f"{batch_path}/undo")

    assert list_notification_titles(owner) == ["Bills cancelled", "New bills"]
    assert list_sentences(manager).count("The bill import for April 2027 was undone") == 1


def test_undone_file_can_be_imported_again(manager, house, batch_path):
    manager.post(f"{batch_path}/undo")

    import_file(manager, TABLE)

    assert get_house_balance(manager, house) == 115_00


@pytest.mark.parametrize(("balance_holder", "expected_balance"), [("seller", 0), ("buyer", 115_00)])
def test_month_issued_again_after_a_sale_does_not_charge_the_buyer(
    manager, house, batch_path, balance_holder, expected_balance
):
    manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": balance_holder})
    manager.post(f"{batch_path}/undo")
    buyer = sign_in(UserFactory(house=house))

    import_file(manager, TABLE)

    assert get_house_balance(buyer, house) == expected_balance
    assert list_notification_titles(buyer) == []


def test_credit_corrected_after_a_sale_stays_with_the_seller(manager, house, batch_path):
    manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": "seller"})

    import_file(manager, TABLE.replace("-5", "-3"))

    assert get_house_balance(manager, house) == 0


@pytest.mark.parametrize(
    ("period", "expected_codes"), [("2020-01", ["house_sold"]), ("2099-01", [])]
)
def test_previews_say_when_a_buyer_is_billed_for_the_sellers_month(
    manager, house, batch_path, period, expected_codes
):
    manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": "seller"})
    set_tariff(manager, validFrom="2020-01")

    import_problems = preview_file(manager, "house,gas\n12,100", period=period)["problems"]

    assert [problem["code"] for problem in import_problems] == expected_codes
    assert list_problem_codes(run_billing(manager, period, dryRun=True)) == expected_codes


def test_undo_restores_the_amounts_that_it_corrected(manager, house, batch_path):
    manager.post(f"{publish_table(manager, TABLE.replace('100,20,-5', '90,20,-7'))}/undo")

    assert get_house_balance(manager, house) == 115_00


def test_undo_takes_later_corrections_with_it(manager, house, batch_path):
    publish_table(manager, TABLE.replace("100,20,-5", "90,20,-3"))

    manager.post(f"{batch_path}/undo")

    assert get_house_balance(manager, house) == 0


def test_due_date_moves_except_where_it_was_set_by_hand(manager, batch_path):
    manager.patch(f"/bills/{manager.list_items('/bills')[0]['id']}", {"dueDate": "2099-07-01"})

    manager.patch(batch_path, {"dueDate": "2099-06-01"})

    assert {bill["dueDate"] for bill in manager.list_items("/bills")} == {
        "2099-06-01",
        "2099-07-01",
    }


def test_undone_batch_keeps_its_due_date(manager, batch_path):
    manager.post(f"{batch_path}/undo")

    assert manager.patch(batch_path, {"dueDate": "2099-06-01"}).json["code"] == "batch_undone"
