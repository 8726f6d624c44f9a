from datetime import datetime, timedelta

import pytest

from sadyba.features.meters.models import MeterUtility
from tests.features.meters.factories import MeterFactory, submit_reading


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


def create_power_meter(house, last_value, **columns):
    return MeterFactory(house=house, utility=MeterUtility.POWER, last_value=last_value, **columns)


def list_consumptions(client, meter):
    return [item["consumption"] for item in client.list_items(f"/meters/{meter.id}/readings")]


def count_missing_houses(manager, period):
    return manager.get(f"/meter-report?period={period}").json["missingHouseCount"]


def test_rollover_counts_through_zero(owner, house):
    meter = create_power_meter(house, 99850)

    assert submit_reading(owner, meter, "00120", isRollover=True).json["consumption"] == 270


def test_rollover_applies_only_to_the_zone_that_passed_zero(owner, house):
    meter = create_power_meter(house, 99850, has_night_zone=True, last_night_value=500)

    reading = submit_reading(owner, meter, "120", nightValue="580", isRollover=True).json

    assert (reading["consumption"], reading["nightConsumption"]) == (270, 80)


def test_replacement_adds_both_meters(owner, house):
    meter = create_power_meter(house, 4100)

    response = submit_reading(owner, meter, "35", oldFinalValue="4180", newInitialValue="3")

    assert (response.json["consumption"], response.json["isMeterReplaced"]) == (112, True)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"oldFinalValue": "4000"}, "oldFinalValue"),
        ({"newInitialValue": "36"}, "value"),
        ({"isMeterReplaced": True, "isRollover": True}, "isRollover"),
    ],
)
def test_impossible_replacement_names_the_field(owner, house, fields, expected_field):
    response = submit_reading(owner, create_power_meter(house, 4100), "35", **fields)

    assert list(response.json["fields"]) == [expected_field]


def test_missing_last_month_is_due_first(owner, house):
    meter = create_power_meter(house, 100)
    assert owner.get(f"/meters/{meter.id}").json["duePeriod"] == "2027-05"

    submit_reading(owner, meter, "110", period="2027-05")
    assert owner.get(f"/meters/{meter.id}").json["duePeriod"] == "2027-06"


def test_office_adds_a_skipped_month(accountant, owner, house):
    meter = create_power_meter(house, 100)
    submit_reading(owner, meter, "130")

    submit_reading(accountant, meter, "110", period="2026-12")

    assert list_consumptions(owner, meter) == [20, 10]


def test_deleted_latest_reading_restores_the_last_value(manager, house):
    meter = create_power_meter(house, 100)
    reading = submit_reading(manager, meter, "130").json

    manager.delete(f"/meter-readings/{reading['id']}")

    assert (meter.last_period, meter.last_value) == (None, 100)


def test_deleted_rollover_passes_to_the_next_reading(manager, house):
    meter = create_power_meter(house, 99850)
    reading = submit_reading(manager, meter, "120", isRollover=True, period="2027-05").json
    submit_reading(manager, meter, "150")

    manager.delete(f"/meter-readings/{reading['id']}")

    assert list_consumptions(manager, meter) == [300]


def test_owner_corrects_the_initial_value(owner, house):
    meter = create_power_meter(house, 1250)

    owner.patch(f"/meters/{meter.id}", {"initialValue": "125"})

    assert submit_reading(owner, meter, "140").json["consumption"] == 15


def test_initial_value_cannot_exceed_the_first_reading(manager, house):
    meter = create_power_meter(house, 100)
    submit_reading(manager, meter, "130")

    response = manager.patch(f"/meters/{meter.id}", {"initialValue": "131"})

    assert list(response.json["fields"]) == ["initialValue"]


def test_retired_meter_stays_in_past_reports(manager, house):
    manager.patch(f"/meters/{create_power_meter(house, 100).id}", {"active": False})

    assert [count_missing_houses(manager, period) for period in ("2027-05", "2027-06")] == [1, 0]


def test_restored_meter_stays_out_of_the_months_between(manager, house, time_machine):
    path = f"/meters/{create_power_meter(house, 100).id}"
    manager.patch(path, {"active": False})
    time_machine.shift(timedelta(days=25))

    manager.patch(path, {"active": True})

    assert [count_missing_houses(manager, period) for period in ("2027-06", "2027-07")] == [0, 1]
