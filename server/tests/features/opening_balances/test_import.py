import pytest

from tests.features.bills.factories import get_house_balance, get_statement

TABLE = "Будинок;Борг на 01.01.2026;Переплата\n12;1 250,50;\n14;;6 000,00\nРазом;1250,5;6000\n"


def import_balances(client, text, **fields):
    form = {"effectiveOn": "2026-01-01", **fields}
    return client.upload_file(text.encode(), "balances.csv", "/opening-balances/import", **form)


def list_problem_codes(client, text):
    return [
        problem["code"] for problem in import_balances(client, text, dryRun="true").json["problems"]
    ]


def list_balances(client, community):
    return [
        get_house_balance(client, house) for house in (community.house, community.neighbour_house)
    ]


@pytest.fixture(autouse=True)
def _create_houses(community):
    return community.house, community.neighbour_house


@pytest.mark.parametrize(
    "text",
    [
        TABLE,
        "Будинок;Сальдо\n12;1250,50\n14;-6000\n",
        "Дом;Дебет;Кредит\n12;1300,50;50\n14;0;6000\n",
    ],
    ids=["two_columns", "signed_column", "debit_and_credit"],
)
def test_debts_and_prepayments_are_imported(accountant, community, text):
    import_balances(accountant, text)

    assert list_balances(accountant, community) == [1250_50, -6000_00]


def test_preview_sums_both_kinds_and_stores_nothing(manager, community):
    preview = import_balances(manager, TABLE, dryRun="true").json

    assert (preview["debtAmount"], preview["creditAmount"]) == (1250_50, 6000_00)
    assert list_balances(manager, community) == [0, 0]


def test_balance_keeps_its_date_and_is_no_bill(manager, house):
    import_balances(manager, TABLE)

    assert get_statement(manager, house)["entries"][0]["date"] == "2026-01-01"
    assert manager.get("/bills/totals").json["billedAmount"] == 0


def test_repeated_import_adds_nothing(manager, house):
    import_balances(manager, TABLE)

    assert import_balances(manager, TABLE).json["unchangedCount"] == 2
    assert len(get_statement(manager, house)["entries"]) == 1


def test_import_repeated_after_a_sale_does_not_charge_the_buyer(manager, house):
    import_balances(manager, TABLE)
    manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": "seller"})

    import_balances(manager, "Будинок;Борг\n12;900\n")

    assert get_house_balance(manager, house) == 0


def test_changed_amount_replaces_the_stored_one_with_a_notice(manager, community):
    import_balances(manager, TABLE)

    result = import_balances(manager, "Будинок;Борг\n12;900\n").json

    assert [problem["code"] for problem in result["problems"]] == ["balance_replaced"]
    assert list_balances(manager, community) == [900_00, -6000_00]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Будинок;Борг\n99;100\n", "unknown_house"),
        ("Будинок;Борг\n12;100\n12;200\n", "duplicate_house"),
        ("Будинок;Борг\n12;1,234\n", "ambiguous_amount"),
        ("Будинок;Переплата\n12;-100\n", "negative_credit"),
        ("Будинок;Баланс\n12;100\n", "unknown_column"),
    ],
)
def test_doubtful_table_is_refused(manager, text, expected_code):
    assert expected_code in list_problem_codes(manager, text)
    assert import_balances(manager, text).status_code == 422


def test_column_mapped_as_credit_has_negative_debts(manager, community):
    import_balances(manager, "Будинок;Баланс\n12;-100\n14;30\n", columnMapping='{"1": "credit"}')

    assert list_balances(manager, community) == [100_00, -30_00]
