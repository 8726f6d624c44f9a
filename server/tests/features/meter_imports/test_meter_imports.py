from datetime import datetime

import pytest

from tests.features.billing_runs.factories import list_amounts, run_billing
from tests.features.tariffs.factories import set_tariff

METERS = (
    "Будинок;Тип лічильника;Серійний номер;Початкові показання;Ніч\n"
    "12;Вода;0071;100,5;\n12;Електроенергія;0072;1 000;500\n"
)
READINGS = "Будинок;Вода;Електроенергія день;Електроенергія ніч\n12;110;1150;575\n"


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


def import_meters(client, text=METERS, **fields):
    return client.upload_file(text.encode(), "meters.csv", "/meters/import", **fields)


def import_readings(client, content=READINGS, **fields):
    content = content.encode() if isinstance(content, str) else content
    form = {"period": "2027-06", **fields}
    return client.upload_file(content, "readings", "/meter-readings/import", **form)


def get_last_values(client):
    meters = client.list_items("/meters")
    return {item["utility"]: (item["lastValue"], item["lastNightValue"]) for item in meters}


def list_problems(response):
    return [(problem["row"], problem["code"]) for problem in response.json["problems"]]


@pytest.fixture
def office(accountant, house):
    """The accountant, after importing METERS."""
    import_meters(accountant)
    return accountant


def test_meters_get_their_initial_values(office):
    assert get_last_values(office) == {"water": (100.5, None), "power": (1000, 500)}


def test_same_meters_are_not_added_again(office):
    result = import_meters(office, METERS.replace("007", "7")).json

    assert (result["newCount"], result["unchangedCount"]) == (0, 2)


def test_second_serial_number_adds_a_meter(office):
    assert import_meters(office, METERS + "12;Вода;0073;7;\n").json["newCount"] == 1


EQUIVALENT_READINGS = {
    "one column a utility": READINGS,
    "one row a meter": "Дом;Услуга;Показания;Ночь\n12;Вода;110;\n12;Свет;1 150;575",
    "serial numbers": "House;Serial number;Reading;Night\n12;71;110;\n12;72;1150;575",
    "one row a zone": (
        "Будинок;Лічильник;Зона;Попередні показання;Поточні показання\n"
        "12;Вода;;100;110\n12;Світло;Ніч;500;575\n12;Світло;День;1000;1150"
    ),
}


@pytest.mark.parametrize("table", EQUIVALENT_READINGS.values(), ids=EQUIVALENT_READINGS)
def test_equivalent_tables_give_the_same_readings(office, table):
    assert import_readings(office, table).status_code == 200
    assert get_last_values(office) == {"water": (110, None), "power": (1150, 575)}


@pytest.mark.parametrize("language", ["uk", "en"])
def test_export_imports_unchanged(office, language):
    office.patch("/me", {"language": language})
    import_readings(office)

    result = import_readings(office, office.get("/meter-report/export").data).json

    assert (result["unchangedCount"], result["problems"]) == (2, [])


def test_three_decimals_are_read_when_the_table_shows_its_separator(office):
    import_readings(office, "Будинок;Вода;Світло;Ніч\n12;110,125;1150,5;575")

    assert get_last_values(office)["water"] == (110.125, None)


def test_preview_changes_nothing(office):
    import_readings(office, dryRun="true")

    assert get_last_values(office)["water"] == (100.5, None)


@pytest.mark.parametrize(
    ("table", "expected_problem"),
    [
        ("Будинок;Вода\n12;99", (2, "reading_below_previous")),
        ("Будинок;Вода\n12;1100", (2, "unusual_consumption")),
        ("Будинок;Вода\n12;1,100", (2, "invalid_value")),
        ("Будинок;Газ\n12;5", (2, "unknown_meter")),
        ("Будинок;Світло\n12;1100", (2, "zone_missing")),
        ("Будинок;Вода\n99;5", (2, "unknown_house")),
        ("Будинок;Вода\n12;101\n12;102", (3, "duplicate_meter")),
        ("Будинок;Вода;Полив\n12;101;7", (1, "unknown_column")),
    ],
)
def test_problem_is_reported_with_its_row(office, table, expected_problem):
    assert list_problems(import_readings(office, table, dryRun="true")) == [expected_problem]


def test_one_invalid_row_records_nothing(office):
    response = import_readings(office, READINGS.replace("575", "1"))

    assert (response.status_code, get_last_values(office)["water"]) == (422, (100.5, None))


@pytest.mark.parametrize(("overwrite", "expected"), [("false", [95_00]), ("true", [115_00])])
def test_billed_reading_is_replaced_only_by_choice(office, overwrite, expected):
    set_tariff(office, "water", "meter", "10")
    import_readings(office)
    run_billing(office, "2027-06")

    import_readings(office, READINGS.replace("110", "112"), overwrite=overwrite)

    assert list_amounts(office, "2027-06") == expected
