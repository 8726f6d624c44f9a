"""The counts of the meter report follow each kind of write."""

from datetime import datetime
from functools import partial

import pytest

from tests.features.meters.factories import MeterFactory, submit_reading
from tests.support.client import run_concurrently
from tests.support.factories import HouseFactory

pytestmark = pytest.mark.usefixtures("freeze_clock")


@pytest.fixture
def freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


@pytest.fixture
def meter(house):
    return MeterFactory(house=house, first_period="2027-03")


def get_counts(manager, period):
    report = manager.get(f"/meter-report?period={period}").json
    return report["houseCount"], report["missingHouseCount"]


@pytest.mark.parametrize(
    ("period", "expected_counts"),
    [
        ("2027-02", (0, 0)),
        ("2027-03", (1, 1)),
        ("2027-05", (1, 1)),
        ("2027-06", (1, 0)),
        ("2027-07", (1, 1)),
        ("2030-01", (1, 1)),
    ],
)
def test_reading_counts_for_its_own_period_only(period, expected_counts, owner, manager, meter):
    submit_reading(owner, meter, "1")

    assert get_counts(manager, period) == expected_counts


def test_reading_before_the_first_period_is_counted(owner, manager, house):
    submit_reading(owner, MeterFactory(house=house, first_period="2027-06"), "1", period="2027-05")

    assert get_counts(manager, "2027-05") == (1, 0)


def test_second_meter_makes_a_submitted_house_missing(owner, manager, meter):
    submit_reading(owner, meter, "1")

    owner.post("/meters", {"utility": "gas"})

    assert get_counts(manager, "2027-06") == (1, 1)


def test_deactivated_meter_is_not_counted_in_later_months(owner, manager, meter):
    submit_reading(owner, meter, "1")

    owner.patch(f"/meters/{meter.id}", {"active": False})

    counts = [get_counts(manager, period) for period in ("2027-04", "2027-06", "2027-07")]
    assert counts == [(1, 1), (1, 0), (0, 0)]


def test_deleted_meter_is_not_counted(owner, manager, meter):
    owner.delete(f"/meters/{meter.id}")

    assert get_counts(manager, "2027-06") == (0, 0)


def test_concurrent_readings_are_all_counted(manager, town):
    meters = [MeterFactory(house=HouseFactory(town=town)) for _ in range(10)]

    run_concurrently([partial(submit_reading, manager, meter, "1") for meter in meters])

    assert get_counts(manager, "2027-06") == (10, 0)
