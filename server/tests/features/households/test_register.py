import pytest

from tests.features.households.factories import list_addresses
from tests.features.service_requests.factories import create_request
from tests.support.factories import HouseFactory, UserFactory


@pytest.fixture
def street_houses(town):
    for number, street in [("12", "Соснова"), ("12", "Липова"), ("3", "Липова"), ("5", "1 Травня")]:
        HouseFactory(town=town, number=number, street=street)


def test_accountant_adds_a_house_with_every_register_field(accountant):
    fields = {
        "number": "7",
        "street": "Липова",
        "plotArea": 1200.5,
        "floorArea": 180,
        "residentCount": 4,
        "contactName": "Олена Коваль",
        "contactPhone": "+380 67 000 00 10",
    }

    response = accountant.post("/houses", fields)

    assert {**fields, "address": "7, Липова"}.items() <= response.json.items()


@pytest.mark.parametrize("area", [1200.5, "1 200,5", "1200.50"])
def test_area_is_accepted_as_people_write_it(area, house, manager):
    assert manager.patch(f"/houses/{house.id}", {"plotArea": area}).json["plotArea"] == 1200.5


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("plotArea", -1),
        ("plotArea", "1,200"),
        ("floorArea", 1e9),
        ("residentCount", -1),
        ("street", "вул."),
    ],
)
def test_invalid_value_names_its_field(field, value, house, manager):
    response = manager.patch(f"/houses/{house.id}", {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_number_may_repeat_on_another_street(street_houses, manager):
    assert manager.post("/houses", {"number": "3", "street": "Соснова"}).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"number": "3", "street": "вул. липова"},
        {"number": "Липова, 3"},
        {"number": "3, Липова"},
    ],
)
def test_another_spelling_of_an_address_returns_409(fields, street_houses, manager):
    response = manager.post("/houses", fields)

    assert response.json["fields"] == {"number": "House 3, Липова already exists."}


def test_address_stored_as_a_number_is_not_added_again(town, manager):
    HouseFactory(town=town, number="Лісова 1")

    assert manager.post("/houses", {"number": "1", "street": "Лісова"}).status_code == 409


def test_houses_are_ordered_by_street_and_then_number(street_houses, manager):
    expected_addresses = ["12", "5, 1 Травня", "3, Липова", "12, Липова", "12, Соснова"]

    assert list_addresses(manager) == expected_addresses


@pytest.mark.parametrize(
    ("search", "expected_addresses"),
    [
        ("лип", ["3, Липова", "12, Липова"]),
        ("вул. Липова, буд. 12", ["12, Липова"]),
        ("12 сос", ["12, Соснова"]),
        ("1 травня", ["5, 1 Травня"]),
        ("1", ["12", "12, Липова", "12, Соснова"]),
    ],
)
def test_guard_searches_by_street(search, expected_addresses, street_houses, guard):
    assert list_addresses(guard, search=search) == expected_addresses


def test_office_finds_a_house_by_its_contact(town, accountant):
    HouseFactory(town=town, number="7", contact_name="Мар’яна Савчук")

    assert list_addresses(accountant, search="МАР'ЯНА") == ["7"]


def test_household_does_not_see_the_contact(house, resident, manager):
    manager.patch(f"/houses/{house.id}", {"contactPhone": "+380670000010"})

    assert resident.get(f"/houses/{house.id}").json["contactPhone"] is None


def test_accountant_sees_no_hub_invite_or_request(house, owner, manager, accountant):
    manager.patch(f"/houses/{house.id}", {"alarmHubId": "hub-1"})
    create_request(owner)

    detail = accountant.get(f"/houses/{house.id}").json

    assert {detail[name] for name in ("alarmHubId", "hasOwnerInvite", "openRequestCount")} == {None}


def test_accountant_cannot_find_a_resident_by_name(house, accountant):
    UserFactory(house=house, display_name="Андрій")

    assert list_addresses(accountant, search="Андрій") == []


@pytest.mark.parametrize("hub_id", ["hub-2", None])
def test_accountant_cannot_change_the_hub(hub_id, house, accountant):
    assert accountant.patch(f"/houses/{house.id}", {"alarmHubId": hub_id}).status_code == 403


def test_accountant_cannot_add_a_house_with_a_hub(accountant):
    assert accountant.post("/houses", {"number": "7", "alarmHubId": "hub-7"}).status_code == 403


def test_panic_tells_the_guard_the_street(house, owner, manager, guard):
    manager.patch(f"/houses/{house.id}", {"street": "Липова"})

    owner.post("/security/panic", {})

    assert guard.list_items("/notifications")[0]["title"] == "Panic · House 12, Липова"
