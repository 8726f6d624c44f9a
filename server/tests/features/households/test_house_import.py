from io import BytesIO

import pytest
from openpyxl import Workbook

from tests.support.factories import HouseFactory
from tests.support.recorders import record_statements


def import_csv(manager, text, **fields):
    return manager.upload_file(text.encode(), "houses.csv", "/houses/import", **fields)


def list_problems(manager, text):
    problems = import_csv(manager, text, dryRun="true").json["problems"]
    return [(problem["row"], problem["code"]) for problem in problems]


def list_houses(manager):
    houses = manager.list_items("/houses")
    return [(house["number"], house["accountNumber"], house["alarmHubId"]) for house in houses]


def test_import_adds_houses(manager):
    import_csv(manager, "Будинок;Особовий рахунок;Хаб\n7;007;hub-7\n12А;;\n")

    assert list_houses(manager) == [("7", "007", "hub-7"), ("12", None, None), ("12А", None, None)]


def test_workbook_with_a_title_and_a_total_is_imported(manager):
    workbook, output = Workbook(), BytesIO()
    for row in (["Реєстр"], [], ["№ з/п", "№ будинку", "О/р"], [1, 7, 100007], ["Разом", 1]):
        workbook.active.append(row)
    workbook.save(output)

    manager.upload_file(output.getvalue(), "houses.xlsx", "/houses/import")

    assert list_houses(manager) == [("7", "100007", None), ("12", None, None)]


@pytest.mark.parametrize(
    ("heading", "expected_type"),
    [
        ("Номер будинку", "house"),
        ("Буд. №", "house"),
        ("House number", "house"),
        ("number", "house"),
        ("Номер особового рахунку", "account"),
        ("alarmHubId", "hub"),
        ("Площа будинку", "floor_area"),
        ("Вулиця", "street"),
        ("Площа ділянки, кв. м", "plot_area"),
        ("Площа (у сотках)", "plot_sotkas"),
        ("Площадь участка, га", "plot_hectares"),
        ("Площа ділянки", None),
        ("К-сть мешканців", "resident_count"),
        ("ПІБ власника", "contact_name"),
        ("Номер телефону", "contact_phone"),
        ("№", "ignored"),
        ("Сигналізація", None),
    ],
)
def test_heading_is_recognized(heading, expected_type, manager):
    [column] = import_csv(manager, f'"{heading}"\n7\n', dryRun="true").json["columns"]

    assert column["meaning"] == expected_type


def test_column_mapping_overrides_the_heading(manager):
    response = import_csv(manager, "Адреса\n7\n", columnMapping='{"0": "house"}')

    assert response.json["newCount"] == 1


def test_preview_counts_new_updated_and_unchanged_houses(neighbour, manager):
    preview = import_csv(manager, "House,Account\n7,\n8,\n12,5\n14,\n", dryRun="true").json

    assert (preview["newCount"], preview["updatedCount"], preview["unchangedCount"]) == (2, 1, 1)


def test_preview_changes_nothing(manager):
    import_csv(manager, "House,Account\n7,4\n12,5\n", dryRun="true")

    assert list_houses(manager) == [("12", None, None)]


def test_importing_the_same_file_again_changes_nothing(manager):
    _first, second = (import_csv(manager, "House,Account\n7,4\n").json for _index in range(2))

    assert (second["newCount"], second["updatedCount"], second["problems"]) == (0, 0, [])


def test_empty_cell_keeps_the_value_of_an_existing_house(town, manager):
    HouseFactory(town=town, number="7А", account_number="4", alarm_hub_id="old")

    import_csv(manager, "House,Account,Hub\n7-a,,new\n")

    assert list_houses(manager)[0] == ("7А", "4", "new")


@pytest.mark.parametrize(
    ("text", "expected_problem"),
    [
        ("Account,Hub\n1,a\n", (1, "house_column_missing")),
        ("House,Plot,Hub\n1,2,a\n", (1, "duplicate_column")),
        ("House,Account\n,5\n", (2, "house_missing")),
        ("House,Account\n12.01.2027,5\n", (2, "house_is_date")),
        ("House,Account\n--,5\n", (2, "invalid_value")),
        (f"House,Account\n7,{'5' * 101}\n", (2, "invalid_value")),
        ("Будинок;Рахунок\n7А;\n7-a;\n", (3, "duplicate_house")),
        ("House,Account\n7,5\n8,5\n", (3, "identifier_in_use")),
    ],
)
def test_problem_is_reported_with_its_row(text, expected_problem, manager):
    assert list_problems(manager, text) == [expected_problem]


def test_hub_of_an_existing_house_is_reported(town, manager):
    HouseFactory(town=town, alarm_hub_id="hub-1")

    assert list_problems(manager, "House,Hub\n7,hub-1\n") == [(2, "identifier_in_use")]


def test_file_with_an_error_imports_nothing(manager):
    response = import_csv(manager, "House,Account\n7,4\n,5\n")

    assert response.status_code == 422
    assert list_houses(manager) == [("12", None, None)]


def test_import_of_3000_houses_needs_no_statement_per_house(manager):
    text = "House,Account\n" + "".join(f"{number},{number}\n" for number in range(100, 3100))

    with record_statements() as statements:
        response = import_csv(manager, text)

    assert response.json["newCount"] == 3000
    assert len(statements) < 25
