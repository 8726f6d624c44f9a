from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from sadyba.core.db.database import db
from tests.features.bills.factories import BillFactory, add_adjustment, pay_house


@pytest.fixture(autouse=True)
def _fill_account(manager, house):
    house.account_number = "00120"
    db.session.commit()
    add_adjustment(manager, house, "opening_balance", 1000_00, effectiveOn="2026-02-28")
    BillFactory(house=house, period="2026-03", utility="gas", amount=300_10)
    BillFactory(house=house, period="2026-03", utility="other", label="Охорона", amount=200_00)
    BillFactory(house=house, period="2026-04", amount=7_00)
    add_adjustment(manager, house, "credit", -50_00, effectiveOn="2026-03-10")
    pay_house(manager, house, 600_00, paidOn="2026-03-31", note="=1+1")
    pay_house(manager, house, 1_00, paidOn="2026-04-01")


def read_records(client, path):
    header, *rows = load_workbook(BytesIO(client.get(path).data)).active.values
    return [dict(zip(header, row, strict=True)) for row in rows]


def test_balances_keep_the_account_number_as_text(accountant):
    record = read_records(accountant, "/exports/balances")[0]

    assert (record["Personal account"], record["Balance"], record["Past due"]) == (
        "00120",
        856.1,
        349,
    )


def test_closed_account_has_its_own_balance_row(manager, house):
    manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": "seller"})

    records = read_records(manager, "/exports/balances")[:2]

    assert [(record["Balance"], record["Remark"]) for record in records] == [
        (0, None),
        (856.1, "Previous owner"),
    ]


def test_payments_are_those_of_the_month(accountant):
    [record] = read_records(accountant, "/exports/payments?period=2026-03")

    assert (record["Date"].date(), record["Amount"], record["Remark"]) == (
        date(2026, 3, 31),
        600,
        "=1+1",
    )


def test_turnover_has_a_column_for_each_service(accountant):
    assert read_records(accountant, "/exports/turnover?period=2026-03")[0] == {
        "House number": "12",
        "Personal account": "00120",
        "Balance at the start": 1000,
        "Gas": 300.1,
        "Охорона": 200,
        "Charged": 500.1,
        "Adjustments": -50,
        "Paid": 600,
        "Balance at the end": 850.1,
        "Remark": None,
    }


def test_turnover_starts_where_the_previous_month_ended(accountant):
    record = read_records(accountant, "/exports/turnover?period=2026-04")[0]

    assert record["Balance at the start"] == 850.1
