import pytest

from tests.features.bills.factories import BillFactory, add_adjustment, pay_house
from tests.support.documents import list_page_texts
from tests.support.factories import HouseFactory

PERIOD = "2027-04"


@pytest.fixture
def bill(house):
    calculation = [{"quantity": "75.5", "unit": "kwh", "rate": "2.16"}]
    return BillFactory(house=house, period=PERIOD, amount=163_08, calculation=calculation)


def fetch_invoice(client, house):
    return client.get(f"/houses/{house.id}/invoice?period={PERIOD}").json


def read_invoice(client, house):
    [text] = list_page_texts(client.get(f"/houses/{house.id}/invoice/pdf?period={PERIOD}"))
    return text


def test_invoice_lists_a_partial_payment(manager, owner, house, bill):
    pay_house(manager, house, 63_08, paidOn="2026-05-04")

    invoice = fetch_invoice(owner, house)

    [payment] = invoice["payments"]
    assert (payment["date"], payment["amount"], payment["method"]) == ("2026-05-04", 63_08, "bank")
    assert (invoice["billedAmount"], invoice["paidAmount"], invoice["balance"]) == (
        163_08,
        63_08,
        100_00,
    )


def test_invoice_adds_what_is_owed_for_other_months(manager, owner, house, bill):
    add_adjustment(manager, house, "opening_balance", 900_00)

    assert fetch_invoice(owner, house)["otherAmount"] == 900_00


def test_printed_invoice_shows_the_arithmetic_and_the_total(owner, house, bill):
    text = read_invoice(owner, house)

    assert "Electricity 75,5 kWh × 2,16" in text
    assert "To pay 163,08 ₴" in text


def test_printed_invoice_shows_the_credit(manager, owner, house, bill):
    pay_house(manager, house, 200_00)

    assert "Overpayment 36,92 ₴" in read_invoice(owner, house)


def test_markup_and_ukrainian_letters_are_printed_as_typed(owner, house):
    label = "<b>Ґанок</b> & їжа <img src='x'/>"
    BillFactory(house=house, period=PERIOD, utility="other", label=label)

    assert label in read_invoice(owner, house)


def test_town_invoices_have_a_page_for_each_billed_house(accountant, town, bill):
    BillFactory(house=HouseFactory(town=town, number="2"), period=PERIOD)

    first, second = list_page_texts(accountant.get(f"/invoices/pdf?period={PERIOD}"))

    assert ("House 2 " in first, "House 12 " in second) == (True, True)


@pytest.mark.usefixtures("owner", "bill")
def test_invoices_for_houses_without_the_app_leave_out_the_others(manager):
    response = manager.get(f"/invoices/pdf?period={PERIOD}&isWithoutApp=true")

    assert response.json["code"] == "no_invoices"


def test_printed_statement_shows_a_reversal_and_the_balance(manager, owner, house, bill):
    manager.post(f"/payments/{pay_house(manager, house, 50_00).json['id']}/undo")

    [text] = list_page_texts(owner.get(f"/houses/{house.id}/statement/pdf"))

    assert "Reversed: Bank transfer 50,00 ₴" in text
    assert "To pay 163,08 ₴" in text
