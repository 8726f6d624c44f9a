import pytest

from tests.features.meters.factories import MeterFactory, submit_reading


def test_owner_registers_a_meter_for_their_own_house(owner):
    meter = owner.post("/meters", {"utility": "water", "initialValue": "12,5"}).json

    assert (meter["houseNumber"], meter["lastValue"], meter["isDue"]) == ("12", 12.5, True)


def test_manager_must_name_the_house(manager):
    assert "houseId" in manager.post("/meters", {"utility": "water"}).json["fields"]


@pytest.mark.parametrize(("utility", "status_code"), [("power", 201), ("water", 422), ("gas", 422)])
def test_only_a_power_meter_has_a_night_zone(owner, utility, status_code):
    response = owner.post("/meters", {"utility": utility, "hasNightZone": True})

    assert response.status_code == status_code


def test_retry_registers_one_meter(owner):
    for _attempt in range(2):
        owner.post("/meters", {"utility": "gas", "clientId": "form-1"})

    assert len(owner.list_items("/meters")) == 1


def test_manager_filters_meters_by_house(community, manager, house):
    meter = MeterFactory(house=house)
    MeterFactory(house=community.neighbour_house)

    meters = manager.list_items("/meters", houseId=house.id)

    assert [item["id"] for item in meters] == [str(meter.id)]


def test_meter_with_readings_cannot_be_deleted(owner, house):
    meter = MeterFactory(house=house)
    submit_reading(owner, meter, "1")

    assert owner.delete(f"/meters/{meter.id}").json["code"] == "meter_has_readings"


def test_deactivated_meter_refuses_readings(owner, house):
    meter = MeterFactory(house=house)

    owner.patch(f"/meters/{meter.id}", {"active": False})

    assert submit_reading(owner, meter, "1").json["code"] == "meter_inactive"


@pytest.mark.parametrize("field", ["name", "serialNumber"])
@pytest.mark.parametrize(("length", "expected"), [(200, 201), (201, 422)])
def test_text_length_limit(owner, field, length, expected):
    assert owner.post("/meters", {"utility": "gas", field: "я" * length}).status_code == expected


@pytest.mark.parametrize(("meter_count", "expected"), [(49, 201), (50, 409)])
def test_house_holds_50_meters(owner, house, meter_count, expected):
    MeterFactory.create_batch(meter_count, house=house)

    assert owner.post("/meters", {"utility": "gas"}).status_code == expected
