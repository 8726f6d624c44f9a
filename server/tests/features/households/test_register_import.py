"""The import of streets, areas and contacts."""

import pytest

from tests.features.audit.factories import list_sentences
from tests.features.households.factories import list_addresses
from tests.features.households.test_house_import import import_csv, list_problems
from tests.support.factories import HouseFactory

REGISTER = (
    "Вулиця;Будинок;Площа ділянки, соток;Площа будинку, м²;Мешканців;Власник;Телефон\n"
    "Липова;7;12,5;180,4;3;Коваль Олена;671234567\n"
)


def find_house(client, search):
    return client.list_items("/houses", search=search)[0]


def test_every_register_column_is_imported(accountant):
    import_csv(accountant, REGISTER)

    assert {
        "address": "7, Липова",
        "plotArea": 1250,
        "floorArea": 180.4,
        "residentCount": 3,
        "contactName": "Коваль Олена",
        "contactPhone": "0671234567",
    }.items() <= find_house(accountant, "7").items()


def test_second_import_changes_nothing(manager):
    import_csv(manager, REGISTER)

    assert import_csv(manager, REGISTER).json["unchangedCount"] == 1


@pytest.mark.parametrize(
    ("unit", "cell"),
    [
        ("га", "0,125"),
        ("м²", "1 250,00"),
        ("сот.", "12.500"),
        ("м²", "12,5 сот."),
        ("сот", "1250 м²"),
    ],
)
def test_plot_area_is_converted_to_square_meters(unit, cell, manager):
    import_csv(manager, f"Будинок;Ділянка, {unit}\n7;{cell}\n")

    assert find_house(manager, "7")["plotArea"] == 1250


@pytest.mark.parametrize(
    ("heading", "cell"),
    [("Площа ділянки", "12"), ("Площа ділянки", "12 сот."), ("Площа, м²", "120")],
)
def test_uncertain_area_blocks_the_import(heading, cell, manager):
    assert import_csv(manager, f"Будинок;{heading}\n7;{cell}\n").status_code == 422


@pytest.mark.parametrize(
    ("text", "expected_problem"),
    [
        ("Будинок;Ділянка, м²\n7;1,250\n", (2, "invalid_value")),
        ("Будинок;Ділянка, м²\n7;-5\n", (2, "invalid_value")),
        ("Будинок;Мешканців\n7;2,5\n", (2, "invalid_value")),
        ("Будинок;Хаб\n7;так\n", (2, "invalid_value")),
        ("Будинок;Телефон\n7;немає\n", (2, "phone_skipped")),
        ("Будинок;Соток;Га\n7;12;0,12\n", (1, "duplicate_column")),
        ("Вулиця;Будинок\nЛипова;7\nвул. Липова;7\n", (3, "duplicate_house")),
    ],
)
def test_problem_is_reported_with_its_row(text, expected_problem, manager):
    assert list_problems(manager, text) == [expected_problem]


def test_number_format_is_removed_from_identifiers(manager):
    import_csv(manager, "Будинок;Рахунок\n7.0;100 007,00\n")

    house = find_house(manager, "7")
    assert (house["number"], house["accountNumber"]) == ("7", "100007")


def test_first_of_two_phones_is_kept(manager):
    import_csv(manager, "Будинок;Телефон\n7;067 123 45 67, 050 765 43 21\n")

    assert find_house(manager, "7")["contactPhone"] == "067 123 45 67"


def test_existing_house_gains_its_street(manager):
    import_csv(manager, "Вулиця;Будинок\nЛипова;12\n")

    assert list_addresses(manager) == ["12, Липова"]


def test_number_that_held_the_street_is_split(town, manager):
    HouseFactory(town=town, number="Лісова 1")

    import_csv(manager, "Вулиця;Будинок\nЛісова;1\n")

    assert list_addresses(manager) == ["12", "1, Лісова"]


def test_existing_house_is_not_guessed_between_two_streets(manager):
    problems = list_problems(manager, "Вулиця;Будинок\nЛипова;12\nСоснова;12\n")

    assert problems == [(2, "ambiguous_house"), (3, "ambiguous_house")]


def test_account_decides_the_street_of_an_existing_house(town, manager):
    house = HouseFactory(town=town, number="7", account_number="2")

    response = import_csv(manager, "Вулиця;Будинок;Рахунок\nЛипова;7;1\nСоснова;7;2\n")

    assert (response.json["newCount"], house.street) == (1, "Соснова")


def test_number_on_two_streets_needs_its_street(manager):
    import_csv(manager, "Вулиця;Будинок\nЛипова;7\nСоснова;7\n")

    assert list_problems(manager, "Будинок;Мешканців\n7;2\n") == [(2, "ambiguous_house")]


def test_archived_house_is_left_out(house, manager):
    manager.post(f"/houses/{house.id}/archive")

    assert list_problems(manager, "Будинок;Мешканців\n12;2\n") == [(2, "house_archived")]


def test_accountant_imports_no_hubs(accountant, manager):
    import_csv(accountant, "Будинок;Хаб\n7;hub-7\n")

    assert find_house(manager, "7")["alarmHubId"] is None


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("Будинок;Власник\nЛісова 1;Іваненко\nЛісова 2;Петренко;продається\nЛісова 3;Коваль\n", 3),
        ("Будинок\n\u200e12\n", 0),
        ("1\n2\n3\n", 3),
        ("Лісова 1\nЛісова 2\n", 2),
        ("Будинок;Сигналізація\n1;так\n2;так\n3;ні\n", 3),
    ],
    ids=["note cell", "invisible mark", "no header", "no header, streets", "yes or no"],
)
def test_list_gives_its_new_houses(text, expected_count, manager):
    assert import_csv(manager, text).json["newCount"] == expected_count


def test_invisible_mark_adds_no_twin_through_the_form(manager):
    assert manager.post("/houses", {"number": "\u200e12"}).status_code == 409


def test_import_is_recorded_for_each_house_and_as_a_whole(manager):
    import_csv(manager, "Будинок;Мешканців\n7;\n12;4\n")

    assert list_sentences(manager) == [
        "House 7 was added by an import",
        "House 12 was changed by an import — number of residents: — → 4",
        "Houses were imported. Added: 1, changed: 1",
    ]
