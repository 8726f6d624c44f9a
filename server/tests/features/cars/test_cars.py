import pytest

from sadyba.features.cars.operations import MAX_HOUSE_CARS
from tests.features.cars.factories import CarFactory
from tests.support.client import run_concurrently
from tests.support.factories import HouseFactory


@pytest.fixture
def car(resident):
    return resident.post("/cars", {"plate": "ВС 1034 НІ", "description": "Skoda"}).json


def test_guard_sees_the_house_of_a_registered_car(guard, car):
    assert [item["houseNumber"] for item in guard.list_items("/cars")] == ["12"]


def test_same_plate_in_the_other_alphabet_returns_409(owner, car):
    assert owner.post("/cars", {"plate": "bc1o34hi"}).json["code"] == "car_exists"


def test_concurrent_registrations_store_one_car(owner):
    responses = run_concurrently([lambda: owner.post("/cars", {"plate": "AA 1 BB"})] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("plate", ["--", "70 µm", "25 °C", "5%"])
def test_text_that_is_not_a_plate_returns_422(owner, plate):
    assert "plate" in owner.post("/cars", {"plate": plate}).json["fields"]


@pytest.mark.parametrize("plate", ["123-45 КІ", "MÜ·AB 123", "ЇЖАК"])
def test_old_foreign_and_custom_plates_are_accepted(owner, plate):
    assert owner.post("/cars", {"plate": plate}).status_code == 201


def test_car_over_the_limit_returns_409(owner, house):
    for index in range(MAX_HOUSE_CARS):
        CarFactory(house=house, plate=f"AA {index}")

    assert owner.post("/cars", {"plate": "BB 1"}).json["code"] == "car_limit"


def test_sync_reports_a_removed_car(owner, guard, car):
    token = guard.get("/cars").json["syncToken"]
    owner.delete(f"/cars/{car['id']}")

    assert [item["isRemoved"] for item in guard.list_items("/cars", changedSince=token)] == [True]


def test_entry_notifies_nobody(owner, guard, car):
    assert guard.post(f"/cars/{car['id']}/entries", {}).json["reason"] == "resident"
    assert owner.list_items("/notifications") == []


def test_resident_is_not_a_visitor_inside(guard, car):
    guard.post(f"/cars/{car['id']}/entries", {})

    assert guard.list_items("/pass-entries/inside") == []


@pytest.mark.parametrize("fields", [{}, {"isExit": True}])
def test_manager_log_leaves_out_the_car(manager, guard, car, fields):
    entry = guard.post(f"/cars/{car['id']}/entries", fields).json

    assert guard.list_items("/pass-entries") == [entry]
    assert manager.list_items("/pass-entries") == []


@pytest.mark.parametrize(("is_offline", "status_code"), [(True, 201), (False, 409)])
def test_removed_car_is_logged_only_offline(owner, guard, car, is_offline, status_code):
    owner.delete(f"/cars/{car['id']}")

    response = guard.post(f"/cars/{car['id']}/entries", {"isOffline": is_offline})

    assert response.status_code == status_code


def test_removing_a_member_removes_their_cars(owner, resident, guard, car):
    owner.delete(f"/members/{resident.id}")

    assert guard.list_items("/cars") == []


def test_sale_removes_the_cars_that_a_manager_added(manager, guard, house):
    manager.post("/cars", {"houseId": str(house.id), "plate": "AA 1 BB"})
    manager.post(f"/houses/{house.id}/transfer")

    assert guard.list_items("/cars") == []


def test_account_deletion_erases_the_plate_from_the_log(owner, resident, guard, car):
    guard.post(f"/cars/{car['id']}/entries", {})
    resident.delete("/me")

    assert [entry["plate"] for entry in guard.list_items("/pass-entries")] == [None]


def import_cars(manager, text, **fields):
    return manager.upload_file(text.encode(), "cars.csv", "/cars/import", **fields)


def list_plates(manager):
    return sorted((car["houseNumber"], car["plate"]) for car in manager.list_items("/cars"))


@pytest.mark.parametrize(
    "text",
    [
        "Будинок;Номер авто\n12;АА 1234 ВВ\n12;КА 5678 ІЕ",
        "№ будинку;Держ. номер;Марка\n12;АА 1234 ВВ, КА 5678 ІЕ;Skoda\n14;—;",
        "House,Plate 1,Plate 2\n12,АА 1234 ВВ,КА 5678 ІЕ",
    ],
)
def test_import_reads_several_cars_of_a_house(manager, text):
    import_cars(manager, text)

    assert list_plates(manager) == [("12", "АА 1234 ВВ"), ("12", "КА 5678 ІЕ")]


def test_repeated_import_adds_nothing(manager):
    import_cars(manager, "House,Plate\n12,АА 1234 ВВ")

    result = import_cars(manager, "House,Plate\n12,AA1234BB").json

    assert (result["newCount"], result["unchangedCount"]) == (0, 1)


@pytest.mark.parametrize(
    ("row", "code"),
    [
        ("99,AA 1234 BB", "unknown_house"),
        ("7,AA 1234 BB", "ambiguous_house"),
        (",AA 1234 BB", "house_missing"),
        ("12,AA1234BB KA5678IE", "invalid_plate"),
        ("12,немає", "invalid_plate"),
        ("12,70 µm", "invalid_value"),
    ],
)
def test_preview_names_the_problem(manager, town, row, code):
    for street in ("Липова", "Соснова"):
        HouseFactory(town=town, number="7", street=street)

    preview = import_cars(manager, f"House,Plate\n12,AI 1 EK\n{row}", dryRun="true").json

    assert [problem["code"] for problem in preview["problems"]] == [code]


def test_import_with_an_error_adds_no_car(manager):
    response = import_cars(manager, "House,Plate\n12,AA 1 BB\n99,AA 2 BB")

    assert (response.json["code"], list_plates(manager)) == ("import_has_errors", [])


def test_first_row_without_a_house_is_not_part_of_the_header(manager):
    preview = import_cars(manager, "House,Plate\n,AA 1 BB\n12,AA 2 BB", dryRun="true").json

    assert [problem["code"] for problem in preview["problems"]] == ["house_missing"]
