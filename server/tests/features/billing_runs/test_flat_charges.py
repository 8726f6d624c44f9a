from decimal import Decimal

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.bill_imports.factories import import_file
from tests.features.billing_runs.factories import list_amounts, list_problem_codes, run_billing
from tests.features.notifications.factories import list_notification_titles
from tests.features.tariffs.factories import set_tariff
from tests.support.client import run_concurrently
from tests.support.factories import HouseFactory
from tests.support.recorders import record_statements


@pytest.fixture(autouse=True)
def _measure_house(house):
    house.plot_area, house.floor_area, house.resident_count = Decimal("1000.5"), Decimal(150), 3
    db.session.commit()


@pytest.mark.parametrize(
    ("basis", "rate", "expected_amount"),
    [
        ("fixed", "600", 600_00),
        ("plot_area", "1.25", 1250_63),
        ("floor_area", "0.0067", 1_01),
        ("resident_count", "41.335", 124_01),
    ],
)
def test_amount_is_rounded_half_up(accountant, basis, rate, expected_amount):
    set_tariff(accountant, basis=basis, rate=rate)

    run_billing(accountant)

    assert list_amounts(accountant) == [expected_amount]


def test_preview_publishes_nothing(manager):
    set_tariff(manager)

    preview = run_billing(manager, dryRun=True).json

    assert (preview["newAmount"], list_amounts(manager)) == (120_00, [])


def test_month_takes_the_tariff_that_was_valid_in_it(manager):
    for month, rate in (("2027-01", "100"), ("2027-05", "110"), ("2027-06", "120")):
        set_tariff(manager, rate=rate, validFrom=month)

    assert run_billing(manager).json["totalAmount"] == 110_00


def test_zero_rate_stops_the_service(manager):
    set_tariff(manager)
    set_tariff(manager, rate="0", validFrom="2027-05")

    assert run_billing(manager).json["newBillCount"] == 0


def test_month_without_tariffs_is_an_error(manager):
    assert list_problem_codes(run_billing(manager, dryRun=True)) == ["no_tariffs"]


def test_house_without_an_area_blocks_the_run(manager, town):
    HouseFactory(town=town, number="7")
    set_tariff(manager, basis="plot_area")

    response = run_billing(manager)

    assert (response.status_code, list_amounts(manager)) == (422, [])
    assert "House 7: the plot area is missing" in response.json["message"]


def test_exempt_and_archived_houses_are_not_billed(manager, town):
    HouseFactory(town=town, archived_at=get_now())
    set_tariff(manager, basis="floor_area", exemptHouseIds=[str(HouseFactory(town=town).id)])

    assert run_billing(manager).json["houseCount"] == 1


def test_repeat_adds_only_the_new_house(manager, town):
    set_tariff(manager)
    run_billing(manager)
    HouseFactory(town=town)

    result = run_billing(manager).json

    assert (result["newBillCount"], result["unchangedCount"]) == (1, 1)


def test_concurrent_runs_bill_once(manager, owner):
    set_tariff(manager)

    run_concurrently([lambda: run_billing(manager)] * 3)

    assert (list_amounts(manager), list_notification_titles(owner)) == ([120_00], ["New bills"])


def test_new_rate_and_area_do_not_rewrite_a_published_month(manager, house):
    tariff = set_tariff(manager, basis="floor_area", rate="2").json
    run_billing(manager)
    manager.patch(f"/tariffs/{tariff['id']}", {"rate": "3"})
    manager.patch(f"/houses/{house.id}", {"floorArea": 200})

    run_billing(manager)

    assert list_amounts(manager) == [300_00]


@pytest.mark.parametrize(("overwrite", "expected"), [(False, []), (True, [120_00])])
def test_cancelled_bill_returns_only_by_choice(manager, overwrite, expected):
    set_tariff(manager)
    run_billing(manager)
    manager.post(f"/bills/{manager.list_items('/bills')[0]['id']}/void")

    run_billing(manager, overwrite=overwrite)

    assert list_amounts(manager) == expected


def test_run_skips_an_imported_service(manager):
    import_file(
        manager, "house;ОХОРОНА, грн\n12;550", period="2027-05", columnMapping='{"1": "other"}'
    )
    set_tariff(manager, "other", label="Охорона", rate="600")

    run_billing(manager)

    assert list_amounts(manager) == [550_00]


def test_import_skips_a_service_that_a_run_has_billed(manager):
    set_tariff(manager, "other", label="Охорона", rate="600")
    run_billing(manager)

    response = import_file(manager, "house;Охорона за травень\n12;550", period="2027-05")

    assert (list_problem_codes(response), list_amounts(manager)) == (["bill_from_run"], [600_00])


def test_preview_compares_with_last_month(manager):
    import_file(manager, "house,waste\n12,120", period="2027-04")
    set_tariff(manager, rate="1200")

    preview = run_billing(manager, dryRun=True).json

    amounts = {"amount": 1200_00, "previousAmount": 120_00}
    assert preview["services"] == [{"utility": "waste", "label": None, **amounts}]
    assert [item["houseNumber"] for item in preview["unusualHouses"]] == ["12"]


def test_bill_lists_the_services_earlier_months(manager, owner):
    import_file(manager, "house,waste,gas\n12,100,7", period="2027-04")
    set_tariff(manager)
    run_billing(manager)

    [bill] = owner.list_items("/bills", period="2027-05")

    history = owner.get(f"/bills/{bill['id']}").json["history"]
    assert history == [{"period": "2027-04", "amount": 100_00}]


def test_statement_count_does_not_grow_with_the_houses(manager, town):
    set_tariff(manager)
    set_tariff(manager, "water", "meter")
    with record_statements() as short_statements:
        run_billing(manager, "2027-04")
    HouseFactory.create_batch(20, town=town)

    with record_statements() as long_statements:
        run_billing(manager)

    assert len(long_statements) <= len(short_statements)
