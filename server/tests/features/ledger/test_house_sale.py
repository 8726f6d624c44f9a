import pytest

from tests.features.bills.factories import (
    add_adjustment,
    get_house_balance,
    get_statement,
    get_status,
    pay_house,
    record_payment,
    report_payment,
)
from tests.support.client import sign_in
from tests.support.factories import UserFactory


def sell_house(manager, house, balance_holder=None):
    """Return a client of the next household."""
    response = manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": balance_holder})
    assert response.status_code == 200, response.json
    return sign_in(UserFactory(house=house))


def list_closed_accounts(manager, house):
    return manager.get(f"/houses/{house.id}/account").json["closedAccounts"]


def list_closed_balances(manager, house):
    return [account["balance"] for account in list_closed_accounts(manager, house)]


@pytest.mark.parametrize("balance", [100, -100])
def test_sale_with_a_balance_returns_409(manager, owner, house, balance):
    add_adjustment(manager, house, "opening_balance", balance)

    response = manager.post(f"/houses/{house.id}/transfer")

    assert (response.status_code, response.json["code"]) == (409, "balance_not_settled")
    assert get_house_balance(owner, house) == balance


def test_balance_can_stay_with_the_seller(manager, owner, house, bill):
    buyer = sell_house(manager, house, "seller")

    [account] = list_closed_accounts(manager, house)
    assert (account["ownerName"], account["balance"]) == (owner.user.display_name, bill.amount)
    assert get_statement(buyer, house)["entries"] == []


def test_office_posts_to_a_closed_account(manager, accountant, house, bill):
    sell_house(manager, house, "seller")

    pay_house(accountant, house, bill.amount, householdId=str(bill.household_id))

    assert (get_status(manager, bill), get_house_balance(manager, house)) == ("paid", 0)


def test_buyer_cannot_read_the_closed_account(manager, house, bill):
    buyer = sell_house(manager, house, "seller")

    response = buyer.get(f"/houses/{house.id}/statement?householdId={bill.household_id}")

    assert response.status_code == 404


@pytest.mark.parametrize(("paid_amount", "expected"), [(382_40, 1000_00), (1482_40, -100_00)])
def test_balance_passes_to_the_buyer_as_one_line(manager, house, bill, paid_amount, expected):
    pay_house(manager, house, paid_amount)

    buyer = sell_house(manager, house, "buyer")

    [entry] = get_statement(buyer, house)["entries"]
    assert (entry["reason"], entry["amount"]) == ("transfer", expected)
    assert buyer.list_items("/bills") == buyer.list_items("/payments") == []
    assert list_closed_balances(manager, house) == [0]


def test_reversed_transfer_returns_the_balance_to_the_seller(manager, house, bill):
    [entry] = get_statement(sell_house(manager, house, "buyer"), house)["entries"]

    manager.post(f"/adjustments/{entry['recordId']}/reverse")

    assert get_house_balance(manager, house) == 0
    assert list_closed_balances(manager, house) == [bill.amount]


@pytest.mark.parametrize("balance_holder", ["seller", "buyer"])
def test_checkout_confirmed_after_the_sale_settles_the_debt(
    town, manager, house, payment, balance_holder
):
    buyer = sell_house(manager, house, balance_holder)

    report_payment(town, payment)

    assert (get_house_balance(buyer, house), list_closed_balances(manager, house)) == (0, [0])
    assert buyer.list_items("/payments") == buyer.list_items("/notifications") == []


def test_payment_undone_after_the_sale_is_the_sellers_debt(manager, house, bill):
    payment = record_payment(manager, bill).json
    buyer = sell_house(manager, house)

    manager.post(f"/payments/{payment['id']}/undo")

    assert get_house_balance(buyer, house) == 0
    assert list_closed_balances(manager, house) == [bill.amount]


@pytest.fixture
def vacated_house(manager, owner, house, bill):
    """Its only member paid 382,40 ₴ of `bill` and left."""
    pay_house(manager, house, 382_40)
    owner.delete(f"/members/{owner.id}")
    return house


def invite_owner(manager, house, **fields):
    return manager.post("/invites", {"role": "owner", "houseId": str(house.id), **fields})


def test_balance_stays_when_the_members_leave(manager, vacated_house):
    detail = manager.get(f"/houses/{vacated_house.id}").json

    assert (detail["balance"], detail["isVacated"]) == (1000_00, True)


def test_same_household_gets_its_receipts_back(manager, vacated_house):
    invite_owner(manager, vacated_house, isSameHousehold=True)
    manager.post("/houses/owner-invites")

    assert len(sign_in(UserFactory(house=vacated_house)).list_items("/payments")) == 1


def test_invite_for_another_household_needs_a_balance_holder(manager, vacated_house):
    response = invite_owner(manager, vacated_house, isSameHousehold=False)

    assert response.json["code"] == "balance_not_settled"


def test_invite_for_another_household_closes_the_account(manager, vacated_house):
    invite_owner(manager, vacated_house, isSameHousehold=False, balanceHolder="seller")

    assert list_closed_balances(manager, vacated_house) == [1000_00]


@pytest.mark.parametrize("path", ["/invites", "/houses/owner-invites"])
def test_invite_without_an_answer_hides_the_records_and_keeps_the_balance(
    manager, vacated_house, path
):
    manager.post(path, {"role": "owner", "houseId": str(vacated_house.id)})

    newcomer = sign_in(UserFactory(house=vacated_house))
    assert newcomer.list_items("/payments") == []
    assert get_house_balance(newcomer, vacated_house) == 1000_00
