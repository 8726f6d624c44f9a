import pytest

from tests.features.audit.factories import list_sentences
from tests.features.bank_accounts.factories import OTHER_IBAN
from tests.features.bank_statements.factories import (
    Line,
    build_ibank2,
    build_monobank,
    build_privat24,
    import_file,
    import_lines,
    list_transactions,
)
from tests.features.bills.factories import add_adjustment, get_house_balance, pay_house
from tests.support.client import run_concurrently

pytestmark = pytest.mark.usefixtures("bank_account", "house")
for_each_layout = pytest.mark.parametrize(
    "build_file", [build_privat24, build_ibank2, build_monobank]
)

FIRST, SECOND = Line("Ділянка 12", minute=1), Line("Ділянка 12", minute=2)
LINES = [FIRST, SECOND, Line("Комісія, буд. 12", -5, minute=3), Line("Комунальні", 70.5, minute=4)]


@for_each_layout
def test_layout_posts_named_credits_and_skips_debits(accountant, house, build_file):
    result = import_file(accountant, build_file(*LINES)).json

    assert (result["problems"], result["ignoredColumns"], result["debitCount"]) == ([], [], 1)
    assert get_house_balance(accountant, house) == -1000_00
    assert [item["amount"] for item in list_transactions(accountant)] == [70_50]


@for_each_layout
def test_repeat_in_any_layout_posts_nothing(accountant, house, build_file):
    import_lines(accountant, *LINES)

    assert import_file(accountant, build_file(*LINES)).json["duplicateCount"] == 3
    assert get_house_balance(accountant, house) == -1000_00


@for_each_layout
def test_overlap_between_two_equal_payments_posts_both(accountant, house, build_file):
    import_file(accountant, build_file(FIRST))
    import_file(accountant, build_file(FIRST, SECOND))

    assert get_house_balance(accountant, house) == -1000_00


@pytest.mark.parametrize("build_file", [build_ibank2, build_monobank])
def test_equal_payments_at_different_times_in_separate_files_are_two(accountant, house, build_file):
    import_file(accountant, build_file(FIRST))
    import_file(accountant, build_file(SECOND))

    assert get_house_balance(accountant, house) == -1000_00


def test_operation_that_a_file_repeats_is_posted_once(accountant):
    assert import_file(accountant, build_ibank2(FIRST, FIRST)).json["postedCount"] == 1


def test_concurrent_imports_post_once(accountant, manager, house):
    run_concurrently(
        [lambda: import_lines(accountant, FIRST), lambda: import_lines(manager, FIRST)]
    )

    assert get_house_balance(accountant, house) == -500_00


def test_preview_stores_nothing(accountant):
    assert import_lines(accountant, FIRST, dryRun="true")["postedAmount"] == 500_00
    assert list_transactions(accountant, "posted") == []


@for_each_layout
def test_another_account_is_refused_by_name(accountant, build_file):
    error = import_file(accountant, build_file(FIRST, iban=OTHER_IBAN)).json

    assert (error["code"], OTHER_IBAN in error["message"]) == ("wrong_account", True)


@for_each_layout
def test_another_currency_is_refused_by_name(accountant, build_file):
    error = import_file(accountant, build_file(FIRST, currency="USD")).json

    assert (error["code"], "USD" in error["message"]) == ("wrong_currency", True)


@pytest.mark.parametrize(
    "fields", [{"day": "01/05/2026"}, {"day": "05.01.2099"}, {"amount": "1,250"}, {"amount": ""}]
)
def test_unreadable_row_blocks_the_import(accountant, fields):
    response = import_file(accountant, build_privat24(FIRST, Line("буд. 12", **fields)))

    assert list(response.json["fields"]) == ["rows.3"]


def test_payer_name_is_only_a_suggestion(accountant, owner):
    import_lines(accountant, Line("Комунальні", payer=owner.user.display_name.upper()))

    assert [item["houseNumber"] for item in list_transactions(accountant)[0]["suggestions"]] == [
        "12"
    ]


def test_earlier_iban_is_only_a_suggestion(accountant):
    import_lines(accountant, FIRST)
    import_lines(accountant, Line("Комунальні"))

    assert [item["houseNumber"] for item in list_transactions(accountant)[0]["suggestions"]] == [
        "12"
    ]


def test_credit_like_a_manual_payment_waits(accountant, house):
    payment = pay_house(accountant, house, 500_00, paidOn="2026-01-07").json

    import_lines(accountant, FIRST)

    [transaction] = list_transactions(accountant)
    assert (transaction["reason"], transaction["similarPaymentId"]) == (
        "possible_duplicate",
        payment["id"],
    )


def test_manual_payment_of_the_month_before_holds_nothing_back(accountant, house):
    pay_house(accountant, house, 500_00, paidOn="2025-12-05")

    assert import_lines(accountant, FIRST)["postedCount"] == 1


def test_credit_from_before_a_sale_waits(manager, house, owner):
    pay_house(manager, house, 1_00)
    manager.post(f"/houses/{house.id}/transfer", {"balanceHolder": "seller"})

    import_lines(manager, FIRST)

    assert list_transactions(manager)[0]["reason"] == "house_sold"


def test_credit_from_before_the_opening_balance_waits(manager, house):
    add_adjustment(manager, house, "opening_balance", 100_00, effectiveOn="2026-01-06")

    import_lines(manager, FIRST)

    assert list_transactions(manager)[0]["reason"] == "before_opening"


def test_house_without_an_opening_balance_opened_with_the_town(manager, second_house):
    add_adjustment(manager, second_house, "opening_balance", 100_00, effectiveOn="2026-01-06")

    assert import_lines(manager, FIRST)["postedCount"] == 0


def test_credit_on_the_day_of_the_opening_balance_is_posted(manager, house):
    add_adjustment(manager, house, "opening_balance", 100_00, effectiveOn="2026-01-05")

    assert import_lines(manager, FIRST)["postedCount"] == 1


def test_import_is_audited(manager):
    import_lines(manager, FIRST)

    assert "A bank statement was imported. New credits: 1, for 500,00\xa0₴" in list_sentences(
        manager
    )


def test_debtors_list_knows_of_the_import(manager):
    import_lines(manager, FIRST)

    assert manager.get("/bills/debtors").json["statementImportedAt"] is not None
