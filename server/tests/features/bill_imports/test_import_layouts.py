"""The shapes that accountants' tables take, and the problems reported for them."""

from datetime import date

import pytest

from sadyba.core.db.database import db
from tests.features.bill_imports.factories import import_file, preview_file
from tests.support.workbooks import build_xlsx


@pytest.fixture(autouse=True)
def _set_up_houses(community):
    community.house.account_number = "00120"
    community.neighbour_house.account_number = "00140"
    community.neighbour_house.number = "14А"
    db.session.commit()


def import_charges(manager, content, **fields):
    response = import_file(manager, content, **fields)
    assert response.status_code == 200, response.json
    return {
        (bill["houseNumber"], bill["label"] or bill["utility"], bill["amount"])
        for bill in manager.list_items("/bills")
    }


def list_problems(manager, content):
    problems = preview_file(manager, content)["problems"]
    return [(problem["row"], problem["severity"], problem["code"]) for problem in problems]


EQUIVALENT_TABLES = {
    "one row a bill": "house,utility,amount\n12,gas,1358.10\n14А,water,20",
    "one column a utility": "Будинок;Газ;Вода\n12;1 358,10;-\n14А;0;20",
    "order, case and units": "ВОДА, грн;№ ділянки;Газ (₴)\n;12;1358,10 грн\n20;14А;",
    "typed house numbers": "House;Gas;Water\nбуд. 12;1358,1;\n14-a;;20",
    "account numbers": "Особовий рахунок;Газ;Вода\n120;1358,10;\n00140;;20",
    "balances beside the charge": (
        "Будинок;Послуга;Борг;Нараховано;До сплати\n12;Газ;5;1358,10;1363,10\n14А;Вода;5;20;25"
    ),
    "balance of a utility": "Будинок;Газ;Борг за газ;Вода\n12;1358,10;7;\n14А;;;20",
    "quantity of a utility": "Будинок;Газ, м³;Газ, грн;Вода\n12;170;1358,10;\n14А;;;20",
    "row totals": "Будинок;Газ;Вода;Нараховано;Разом\n12;1358,10;;1358,10;9\n14А;;20;20;9",
    "total labelled in a later column": "Газ;Вода;Будинок\n1358,10;;12\n;20;14А\n1358,10;20;Разом",
    "note like a total": "Примітка;Будинок;Газ;Вода\nРазом із гаражем;12;1358,10\n;14А;;20",
    "subtotal rows": "Будинок;Послуга;Сума\n12;Газ;1358,10\n12;Разом;1358,10\n14А;Вода;20",
    "section titles": "Будинок;Газ;Вода\nВулиця Лісова\n12;1358,10;\nЧерга 2\n14А;;20",
    "dated signature": "Будинок;Газ;Вода\n12;1358,10;\n14А;;20\nСклала;Коваль;05.05.2027",
    "utilities over subheadings": (
        "Будинок;Газ;;Вода;\n;Борг;Нараховано;Борг;Нараховано\n12;5;1358,10;;\n14А;;;5;20"
    ),
    "groups over utilities": (
        "Будинок;Борг;;Нараховано;\n;Газ;Вода;Газ;Вода\n12;5;5;1358,10;\n14А;5;5;;20"
    ),
    "Russian headings": "Дом;Лицевой счет;Газ;Вода;Долг\n12;120;1358,10;;9\n14А;140;;20;",
    "month in a heading": "Будинок;Нараховано за газ за квітень 2027 р.;Вода\n12;1358,10;\n14А;;20",
    "Latin letters in a heading": "Будинoк;Гaз;Вoдa\n12;1358,10;\n14А;;20",
}


@pytest.mark.parametrize("table", EQUIVALENT_TABLES.values(), ids=EQUIVALENT_TABLES)
def test_equivalent_tables_give_the_same_bills(manager, table):
    assert import_charges(manager, table) == {("12", "gas", 1358_10), ("14А", "water", 20_00)}


INVALID_TABLES = {
    "unknown_house": ("house,gas\n112Б,5", 2),
    "unknown_account": ("account,gas\n999,5", 2),
    "house_missing": ("house,gas\n12,5\n,5", 3),
    "account_mismatch": ("house,account,gas\n12,140,5", 2),
    "invalid_amount": ("house;gas\n12;1.250,0.0", 2),
    "ambiguous_amount": ("house;gas\n12;1,250", 2),
    "amount_too_large": ("house;gas\n12;10000000,01", 2),
    "duplicate_charge": ("house,gas\n12,5\n12,6", 3),
    "unknown_utility": ("house,utility,amount\n12,Охорона,5", 2),
    "unknown_column": ("house,gas,Охорона\n12,5,6", 1),
    "duplicate_column": ("house,gas,Газ\n12,5,6", 1),
    "total_mismatch": ("house,gas,amount\n12,5,40", 2),
    "house_column_missing": ("owner,gas\nKoval,5", 1),
    "charge_column_missing": ("Будинок;Послуга;До сплати\n12;Газ;5", 1),
    "no_charges": ("house,gas\n12,0", 1),
}


@pytest.mark.parametrize("code", INVALID_TABLES)
def test_invalid_table_reports_the_row(manager, code):
    table, row = INVALID_TABLES[code]

    assert list_problems(manager, table) == [(row, "error", code)]


def test_house_number_turned_into_a_date_is_an_error(manager):
    content = build_xlsx({"April": [["house", "gas"], [date(2027, 1, 12), 5]]})

    assert list_problems(manager, content) == [(2, "error", "house_is_date")]


def test_formula_error_is_not_an_empty_cell(manager):
    content = build_xlsx({"April": [["house", "gas"], [12, "#REF!"]]})

    assert list_problems(manager, content) == [(2, "error", "invalid_amount")]


def test_unquoted_decimal_comma_is_an_error(manager):
    assert list_problems(manager, "house,gas\n12,358,10") == [(1, "error", "unknown_column")]


def test_negative_amount_is_a_notice(manager):
    assert list_problems(manager, "house,gas,water\n12,5,-40") == [(2, "notice", "credit")]


def test_negative_amount_makes_no_bill(manager):
    assert import_charges(manager, "house,gas,water\n12,5,-40") == {("12", "gas", 5_00)}


def test_fraction_of_a_kopeck_is_rounded_with_a_notice(manager):
    content = build_xlsx({"April": [["house", "gas"], [12, 10.005]]})

    assert list_problems(manager, content) == [(2, "notice", "rounded_amount")]
    assert import_charges(manager, content) == {("12", "gas", 10_01)}


def test_column_mapped_to_other_is_labelled_with_its_heading(manager):
    charges = import_charges(manager, "house,Охорона\n12,6", columnMapping='{"1": "other"}')

    assert charges == {("12", "Охорона", 6_00)}


def test_column_mapped_to_ignored_makes_no_bill(manager):
    charges = import_charges(manager, "house,gas,water\n12,5,6", columnMapping='{"2": "ignored"}')

    assert charges == {("12", "gas", 5_00)}


@pytest.mark.parametrize("heading", ["Інше (борг)", "Other, m3"])
def test_other_heading_that_names_no_charge_needs_mapping(manager, heading):
    preview = preview_file(manager, f"house;gas;{heading}\n12;5;6")

    assert preview["columns"][2]["meaning"] is None


def test_prefixed_utility_name_is_a_labelled_other(manager):
    charges = import_charges(manager, "Будинок;Послуга;Сума\n12;Інше: Борг за 2026 рік;6")

    assert charges == {("12", "Борг за 2026 рік", 6_00)}


def test_second_sheet_is_reported(manager):
    rows = [["house", "gas"], [12, 5]]

    problems = list_problems(manager, build_xlsx({"April": rows, "March": rows}))

    assert problems == [(1, "notice", "several_sheets")]


@pytest.mark.parametrize(
    "heading", ["Спожито газу", "Недоплата за газ", "Вода по лічильнику", "Утримання (за площею)"]
)
def test_qualified_heading_blocks_publishing(manager, heading):
    content = f"Будинок;Світло;{heading}\n12;5;75"

    assert list_problems(manager, content) == [(1, "error", "unknown_column")]
    assert import_file(manager, content).status_code == 422


def test_ignored_column_is_named_with_its_sum(manager):
    preview = preview_file(manager, "№ з/п;Будинок;Газ;Борг за газ\n1;12;5;2 400,50\n2;14А;5;100")

    assert preview["ignoredColumns"] == [{"index": 3, "heading": "Борг за газ", "total": 2500.5}]


def test_published_column_choice_is_remembered_by_heading(manager):
    import_file(manager, "Будинок;Вода по лічильнику\n12;5", columnMapping='{"1": "water"}')

    [column, _house] = preview_file(manager, "ВОДА ПО ЛІЧИЛЬНИКУ;Будинок\n5;12")["columns"]

    assert (column["meaning"], column["isRemembered"]) == ("water", True)


def test_previewed_column_choice_is_not_remembered(manager):
    content = "Будинок;Газ;Спожито\n12;5;5"
    import_file(manager, content, columnMapping='{"2": "water"}', dryRun="true")

    assert list_problems(manager, content) == [(1, "error", "unknown_column")]


def test_later_column_choice_replaces_the_earlier_one(manager):
    content = "Будинок;Газ;Спожито\n12;5;5"
    import_file(manager, content, columnMapping='{"2": "water"}')
    import_file(manager, content, columnMapping='{"2": "ignored"}')

    assert preview_file(manager, content)["columns"][2]["meaning"] == "ignored"


def test_hidden_row_makes_no_bill(manager):
    content = build_xlsx({"April": [["house", "gas"], [12, 5], ["14А", 7]]}, hidden_rows=[3])

    assert list_problems(manager, content) == [(3, "notice", "hidden_row")]
    assert import_charges(manager, content) == {("12", "gas", 5_00)}


def test_formula_without_a_saved_value_blocks_publishing(manager):
    content = build_xlsx({"April": [["house", "water", "gas"], [12, 5, "=B2*8"]]})

    assert list_problems(manager, content) == [(2, "error", "formula_without_value")]
    assert import_file(manager, content).status_code == 422
