from datetime import datetime

import pytest

from tests.features.audit.factories import get_last_entry
from tests.features.tariffs.factories import set_tariff
from tests.support.community import Community


@pytest.mark.parametrize(
    ("rate", "expected"),
    [("4,32", "4.32"), (4.32, "4.32"), (0.000001, "0.000001"), ("1 500", "1500"), (0, "0")],
)
def test_rate_is_stored_exactly(accountant, rate, expected):
    assert set_tariff(accountant, rate=rate).json["rate"] == expected


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"rate": "1.0000001"}, "rate"),
        ({"rate": "-1"}, "rate"),
        ({"utility": "other"}, "label"),
        ({"basis": "meter"}, "basis"),
        ({"utility": "gas", "basis": "meter", "nightRate": "2"}, "nightRate"),
        ({"validFrom": "2027-01-01"}, "validFrom"),
    ],
)
def test_invalid_tariff_names_the_field(manager, fields, expected_field):
    assert list(set_tariff(manager, **fields).json["fields"]) == [expected_field]


def test_service_has_one_tariff_from_a_month(manager):
    set_tariff(manager, "other", label="Охорона")

    assert set_tariff(manager, "other", label="ОХОРОНА").json["code"] == "tariff_exists"


def test_retry_sets_one_tariff(manager):
    first, second = (set_tariff(manager, clientId="form-1").json for _attempt in range(2))

    assert first == second


def test_status_follows_the_month(community, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-03-10T09:00Z"), tick=False)
    for month in ("2027-01", "2027-03", "2027-04"):
        set_tariff(community.manager, validFrom=month)

    statuses = [tariff["status"] for tariff in community.manager.list_items("/tariffs")]

    assert statuses == ["upcoming", "current", "superseded"]


def test_new_rate_keeps_the_exemptions(manager, house):
    set_tariff(manager, exemptHouseIds=[str(house.id)])

    tariff = set_tariff(manager, validFrom="2027-02").json

    assert tariff["exemptHouses"] == [{"id": str(house.id), "address": "12"}]


def test_household_does_not_see_other_exemptions(manager, house, neighbour):
    set_tariff(manager, exemptHouseIds=[str(house.id)])

    assert neighbour.list_items("/tariffs")[0]["exemptHouses"] == []


def test_house_of_another_town_cannot_be_exempted(manager):
    assert set_tariff(manager, exemptHouseIds=[str(Community().house.id)]).status_code == 422


def test_change_is_audited_with_both_rates(manager):
    tariff = set_tariff(manager).json

    manager.patch(f"/tariffs/{tariff['id']}", {"rate": "130.5"})

    entry = get_last_entry(manager)
    assert (entry["before"], entry["after"]) == ({"rate": "120"}, {"rate": "130.5"})
