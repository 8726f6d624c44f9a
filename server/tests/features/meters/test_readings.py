from datetime import datetime, timedelta

import pytest

from sadyba.core.db.transaction import commit_transaction
from sadyba.features.meters.models import MeterUtility
from sadyba.features.meters.readings import erase_member_meter_photos
from tests.features.files.factories import upload_photo
from tests.features.households.factories import sell_house
from tests.features.meters.factories import MeterFactory, submit_reading
from tests.support.client import run_concurrently


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


@pytest.fixture
def meter(house):
    return MeterFactory(house=house, last_value=100)


@pytest.fixture
def two_zone_meter(house):
    return MeterFactory(
        house=house,
        utility=MeterUtility.POWER,
        has_night_zone=True,
        last_value=1000,
        last_night_value=500,
    )


@pytest.fixture
def may_reading(owner, meter):
    return submit_reading(owner, meter, "110", period="2027-05").json


def correct_reading(client, reading, value):
    return client.put(f"/meter-readings/{reading['id']}", {"value": value})


def test_reading_has_the_previous_value_and_consumption(resident, meter, may_reading):
    reading = submit_reading(resident, meter, "117.3").json

    assert (reading["previousValue"], reading["consumption"]) == (110, 7.3)


def test_first_reading_without_an_initial_value_has_no_consumption(owner, house):
    assert submit_reading(owner, MeterFactory(house=house), "9000").json["consumption"] is None


@pytest.mark.parametrize("value", ["104,5", "104.5", " 00 104,500 ", 104.5])
def test_value_is_accepted_as_typed(owner, meter, value):
    assert submit_reading(owner, meter, value).json["value"] == 104.5


@pytest.mark.parametrize("value", ["", "-1", "1,2,3", "NaN", "1e3", "1234567890", "1,0001", None])
def test_malformed_value_returns_422(owner, meter, value):
    assert submit_reading(owner, meter, value).json["code"] == "invalid_input"


def test_reading_below_the_last_is_refused(owner, meter):
    assert submit_reading(owner, meter, "99").json["code"] == "reading_below_previous"


def test_replaced_meter_counts_from_zero(owner, meter):
    assert submit_reading(owner, meter, "3", isMeterReplaced=True).json["consumption"] == 3


def test_each_zone_has_its_own_consumption(owner, two_zone_meter):
    reading = submit_reading(owner, two_zone_meter, "1200", nightValue="580").json

    assert (reading["consumption"], reading["nightConsumption"]) == (200, 80)


@pytest.mark.parametrize("night_value", [None, "499"])
def test_missing_or_lower_night_value_returns_422(owner, two_zone_meter, night_value):
    response = submit_reading(owner, two_zone_meter, "1200", nightValue=night_value)

    assert list(response.json["fields"]) == ["nightValue"]


def test_consumption_over_three_times_the_average_asks_for_confirmation(owner, meter, may_reading):
    response = submit_reading(owner, meter, "141")

    assert (response.status_code, response.json["code"]) == (409, "unusual_consumption")


def test_confirmed_unusual_consumption_is_recorded(owner, meter):
    assert submit_reading(owner, meter, "1100", isConfirmed=True).status_code == 201


def test_skipped_month_raises_the_threshold(owner, meter, may_reading, time_machine):
    time_machine.shift(timedelta(days=30))

    assert submit_reading(owner, meter, "141").status_code == 201


def test_concurrent_submissions_record_one_reading_a_month(owner, meter):
    path = f"/meters/{meter.id}/readings"

    responses = run_concurrently([lambda: owner.post(path, {"value": "105"})] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_retry_returns_the_first_reading(owner, meter):
    reading = submit_reading(owner, meter, "105", clientId="form-1").json

    assert submit_reading(owner, meter, "105", clientId="form-1").json == reading


@pytest.mark.parametrize("period", ["2027-04", "2027-07"])
def test_closed_or_future_period_returns_422(owner, meter, period):
    assert "period" in submit_reading(owner, meter, "105", period=period).json["fields"]


@pytest.mark.parametrize(
    ("instant", "period"),
    [
        ("2027-03-31T20:59Z", "2027-03"),
        ("2027-03-31T21:00Z", "2027-04"),
        ("2027-10-31T21:59Z", "2027-10"),
        ("2027-10-31T22:00Z", "2027-11"),
    ],
)
def test_period_follows_the_town_timezone(community, meter, time_machine, instant, period):
    time_machine.move_to(datetime.fromisoformat(instant), tick=False)

    assert submit_reading(community.owner, meter, "105").json["period"] == period


def test_meter_list_has_the_last_reading(owner, meter, may_reading):
    reading = submit_reading(owner, meter, "115", fileIds=[upload_photo(owner)]).json

    [item] = owner.list_items("/meters")

    assert (item["isDue"], item["lastReading"]) == (False, reading)


def test_history_lists_the_latest_month_first(owner, meter, may_reading):
    june_reading = submit_reading(owner, meter, "115").json

    assert owner.list_items(f"/meters/{meter.id}/readings") == [june_reading, may_reading]


def test_erasure_detaches_the_members_photos(owner, resident, meter):
    submit_reading(resident, meter, "105", fileIds=[upload_photo(resident)])

    erase_member_meter_photos(resident.id)
    commit_transaction()

    assert owner.get(f"/meters/{meter.id}").json["lastReading"]["photos"] == []


def test_next_household_sees_the_last_value_but_no_history(manager, house, meter, may_reading):
    buyer = sell_house(manager, house)

    [item] = buyer.list_items("/meters")
    assert (item["lastValue"], item["lastReading"]) == (110, None)
    assert buyer.list_items(f"/meters/{meter.id}/readings") == []


def test_household_edits_its_latest_reading(owner, meter, may_reading):
    correct_reading(owner, may_reading, "108")

    assert owner.get(f"/meters/{meter.id}").json["lastValue"] == 108


def test_patch_without_a_value_keeps_the_latest_correction(manager, may_reading):
    correct_reading(manager, may_reading, "112")

    response = manager.patch(f"/meter-readings/{may_reading['id']}", {"fileIds": []})

    assert response.json["value"] == 112


def test_patch_changes_the_value(owner, may_reading):
    response = owner.patch(f"/meter-readings/{may_reading['id']}", {"value": "108,5"})

    assert response.json["value"] == 108.5


def test_household_cannot_edit_an_earlier_reading(owner, meter, may_reading):
    submit_reading(owner, meter, "115")

    assert correct_reading(owner, may_reading, "108").json["code"] == "reading_locked"


def test_household_cannot_undo_a_correction(owner, manager, may_reading):
    correct_reading(manager, may_reading, "112")

    assert correct_reading(owner, may_reading, "110").json["code"] == "reading_locked"


def test_correction_updates_the_next_months_consumption(owner, manager, meter, may_reading):
    submit_reading(owner, meter, "115")

    correct_reading(manager, may_reading, "112")

    readings = owner.list_items(f"/meters/{meter.id}/readings")
    assert [reading["consumption"] for reading in readings] == [3, 12]


def test_correction_above_the_next_reading_is_refused(owner, manager, meter, may_reading):
    submit_reading(owner, meter, "115")

    assert correct_reading(manager, may_reading, "116").json["code"] == "reading_above_next"


def test_repeated_correction_notifies_the_house_once(owner, manager, may_reading):
    for _attempt in range(2):
        correct_reading(manager, may_reading, "112")

    assert [item["path"] for item in owner.list_items("/notifications")] == ["/meters"]


def test_meter_event_reaches_only_the_household_and_the_office(owner, house, meter, socket_events):
    submit_reading(owner, meter, "105")

    office_rooms = [f"town:{house.town_id}:{role}" for role in ("accountant", "manager")]
    rooms = [f"household:{house.household_id}", *office_rooms]
    assert socket_events == [("meter:changed", {"meterId": str(meter.id)}, rooms)]
