from datetime import datetime

import pytest

from sadyba.features.meters.models import MeterUtility
from tests.features.bill_imports.factories import import_file
from tests.features.billing_runs.factories import list_amounts, list_problem_codes, run_billing
from tests.features.meters.factories import MeterFactory, submit_reading
from tests.features.tariffs.factories import set_tariff


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-06-10T09:00Z"), tick=False)


@pytest.fixture
def meter(manager, house):
    """A water meter that starts at 100, and costs 10 ₴ a cubic metre."""
    set_tariff(manager, "water", "meter", "10")
    return MeterFactory(house=house, last_value=100)


@pytest.fixture
def add_reading(manager, meter):
    return lambda period, value: submit_reading(manager, meter, value, period=period).json


@pytest.fixture
def april_reading(manager, add_reading):
    """April (110) and May (130) are both billed."""
    reading = add_reading("2027-04", "110")
    run_billing(manager, "2027-04")
    add_reading("2027-05", "130")
    run_billing(manager)
    return reading


def test_bill_has_the_arithmetic_of_both_zones(manager, owner, house):
    set_tariff(manager, "power", "meter", "4.32", nightRate="2.16")
    meter = MeterFactory(
        house=house,
        utility=MeterUtility.POWER,
        has_night_zone=True,
        last_value=1000,
        last_night_value=500,
    )
    submit_reading(owner, meter, "1150", nightValue="575,5", period="2027-05")
    run_billing(manager)

    bill = owner.get(f"/bills/{owner.list_items('/bills')[0]['id']}").json

    fields = ("quantity", "unit", "rate", "previousValue", "value")
    assert bill["amount"] == 811_08
    assert [tuple(term[name] for name in fields) for term in bill["calculation"]] == [
        ("150", "kwh", "4.32", "1000", "1150"),
        ("75.5", "kwh", "2.16", "500", "575.5"),
    ]


def test_two_meters_are_rounded_once(manager, house):
    set_tariff(manager, "water", "meter", "1.005")
    for meter in MeterFactory.create_batch(2, house=house, last_value=0):
        submit_reading(manager, meter, "1", period="2027-05")

    assert run_billing(manager).json["totalAmount"] == 2_01


def test_meter_without_a_reading_is_listed_and_not_charged(manager, meter):
    result = run_billing(manager).json

    [problem] = result["problems"]
    assert (problem["code"], problem["meterId"]) == ("reading_missing", str(meter.id))
    assert result["newBillCount"] == 0


def test_house_without_a_meter_is_listed(manager, house):
    set_tariff(manager, "gas", "meter")

    assert list_problem_codes(run_billing(manager)) == ["meter_missing"]


def test_reading_that_missed_its_run_is_billed_with_the_next(manager, add_reading):
    run_billing(manager, "2027-04")
    add_reading("2027-04", "110")
    add_reading("2027-05", "130")

    run_billing(manager)
    run_billing(manager, "2027-04")

    assert (list_amounts(manager, "2027-04"), list_amounts(manager)) == ([], [300_00])


def test_consumption_that_an_import_billed_is_not_billed_again(manager, add_reading):
    add_reading("2027-04", "110")
    add_reading("2027-05", "130")
    import_file(manager, "house,water\n12,100", period="2027-04")

    assert run_billing(manager).json["totalAmount"] == 200_00


def test_consumption_before_the_first_tariff_is_not_billed(manager, add_reading):
    add_reading("2026-12", "110")
    add_reading("2027-01", "130")

    assert run_billing(manager, "2027-01").json["totalAmount"] == 200_00


def test_late_second_meter_joins_the_bill_until_that_run_is_undone(manager, house, add_reading):
    add_reading("2027-05", "110")
    run_billing(manager)
    submit_reading(manager, MeterFactory(house=house, last_value=0), "5", period="2027-05")

    batch_id = run_billing(manager).json["batchId"]
    assert list_amounts(manager) == [150_00]

    manager.post(f"/bill-batches/{batch_id}/undo")
    assert list_amounts(manager) == [100_00]


def test_correction_changes_both_bills_at_their_own_rate(manager, april_reading):
    manager.patch(f"/tariffs/{manager.list_items('/tariffs')[0]['id']}", {"rate": "99"})

    manager.put(f"/meter-readings/{april_reading['id']}", {"value": "105"})

    assert (list_amounts(manager, "2027-04"), list_amounts(manager)) == ([50_00], [250_00])


def test_deleted_reading_passes_its_consumption_to_the_next_bill(manager, april_reading):
    manager.delete(f"/meter-readings/{april_reading['id']}")

    assert (list_amounts(manager, "2027-04"), list_amounts(manager)) == ([], [300_00])


def test_reading_corrected_to_nothing_and_back_is_billed_again(manager, add_reading):
    path = f"/meter-readings/{add_reading('2027-04', '110')['id']}"
    run_billing(manager, "2027-04")
    manager.put(path, {"value": "100"})
    manager.put(path, {"value": "112"})

    assert run_billing(manager).json["totalAmount"] == 120_00


def test_reading_inserted_before_a_billed_one_is_not_billed_again(manager, add_reading):
    add_reading("2027-05", "130")
    run_billing(manager)

    add_reading("2027-04", "110")
    run_billing(manager, "2027-04")

    assert (list_amounts(manager, "2027-04"), list_amounts(manager)) == ([], [300_00])


def test_corrected_initial_value_corrects_the_first_bill(manager, meter, april_reading):
    manager.patch(f"/meters/{meter.id}", {"initialValue": "108"})

    assert list_amounts(manager, "2027-04") == [20_00]


def test_bill_corrected_by_hand_keeps_its_amount(manager, april_reading):
    [bill] = manager.list_items("/bills", period="2027-04")
    manager.patch(f"/bills/{bill['id']}", {"amount": 55_00})

    manager.put(f"/meter-readings/{april_reading['id']}", {"value": "105"})

    assert list_amounts(manager, "2027-04") == [55_00]


def test_cancelled_bill_is_not_carried_into_the_next_month(manager, add_reading):
    add_reading("2027-04", "110")
    run_billing(manager, "2027-04")
    manager.post(f"/bills/{manager.list_items('/bills')[0]['id']}/void")
    add_reading("2027-05", "130")

    assert run_billing(manager).json["totalAmount"] == 200_00


def test_household_cannot_change_a_billed_reading(manager, owner, meter):
    reading = submit_reading(owner, meter, "110", period="2027-05").json
    run_billing(manager)

    response = owner.put(f"/meter-readings/{reading['id']}", {"value": "101"})

    assert response.json["code"] == "reading_locked"


def test_undone_run_can_be_repeated_at_a_new_rate(manager, add_reading):
    add_reading("2027-05", "110")
    manager.post(f"/bill-batches/{run_billing(manager).json['batchId']}/undo")
    set_tariff(manager, "water", "meter", "12", validFrom="2027-05")

    run_billing(manager)

    assert list_amounts(manager) == [120_00]


def test_months_of_an_exemption_are_not_charged_after_it_ends(manager, house, add_reading):
    set_tariff(manager, "water", "meter", "10", validFrom="2027-04", exemptHouseIds=[str(house.id)])
    set_tariff(manager, "water", "meter", "10", validFrom="2027-05", exemptHouseIds=[])
    add_reading("2027-04", "110")
    add_reading("2027-05", "130")

    run_billing(manager)

    assert list_amounts(manager) == [200_00]
