import pytest
from segno import make_qr

from sadyba.core.db.database import db
from sadyba.features.bank_accounts.links import build_payment_link, build_purpose
from tests.features.bank_accounts.factories import TOWN_IBAN, BankAccountFactory, decode_link
from tests.features.bills.factories import BillFactory, get_house_balance
from tests.support.documents import list_page_texts


@pytest.fixture
def account(town, house):
    house.account_number = "100012"
    db.session.commit()
    return BankAccountFactory(town=town)


def get_details(client, **query):
    return client.get("/bills/transfer-details", query_string=query).json


def test_link_has_the_thirteen_lines_of_format_002(owner, account):
    assert decode_link(get_details(owner, amount=576_05)["paymentLink"]) == [
        *("BCD", "002", "2", "UCT", "", "ОК «Сосновий Бір»", TOWN_IBAN, "UAH576.05", "32855961"),
        *("", "", "Оплата послуг, о/р 100012, буд. 12", "", ""),
    ]


def test_amount_is_the_balance_by_default(owner, house, account):
    BillFactory(house=house, amount=934_00)

    assert get_details(owner)["amount"] == 934_00


def test_link_has_no_amount_if_nothing_is_owed(owner, account):
    assert decode_link(get_details(owner)["paymentLink"])[7] == ""


def test_details_change_no_balance(owner, house, account):
    BillFactory(house=house, amount=934_00)

    get_details(owner, amount=934_00)

    assert get_house_balance(owner, house) == 934_00


def test_town_without_an_account_has_no_details(owner):
    assert get_details(owner)["code"] == "bank_account_missing"


def test_overview_offers_the_transfer(owner, account):
    assert owner.get("/bills/overview").json["canPayByTransfer"] is True


def test_longest_link_fits_a_code_of_version_15(town):
    account = BankAccountFactory(town=town, recipient_name="Щ" * 70, tax_code="1759013776")

    link = build_payment_link(account, build_purpose("Щ" * 200, "1"), 10_000_000_00)

    assert make_qr(link, error="m").version <= 15


def test_invoice_prints_the_details(owner, house, account):
    bill = BillFactory(house=house)

    [text] = list_page_texts(owner.get(f"/houses/{house.id}/invoice/pdf?period={bill.period}"))

    assert f"IBAN {TOWN_IBAN} Tax code 32855961 Payment purpose Оплата послуг, о/р 100012" in text
