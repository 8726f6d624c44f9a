from io import BytesIO

import pytest
from openpyxl import load_workbook

from sadyba.features.meters.models import MeterUtility
from tests.features.meters.factories import MeterFactory, submit_reading
from tests.support.community import Community
from tests.support.factories import HouseFactory


@pytest.fixture
def partial_submissions(community, owner, neighbour):
    """House 12 has submitted everything; house 14 has not submitted its gas reading."""
    submit_reading(owner, MeterFactory(house=community.house), "1")
    submit_reading(neighbour, MeterFactory(house=community.neighbour_house), "1")
    MeterFactory(house=community.neighbour_house, utility=MeterUtility.GAS)


def load_export_rows(manager):
    sheet = load_workbook(BytesIO(manager.get("/meter-report/export").data)).active
    header, *rows = sheet.iter_rows()
    return [dict(zip((cell.value for cell in header), row, strict=True)) for row in rows]


def test_report_counts_missing_houses(manager, partial_submissions):
    report = manager.get("/meter-report").json

    assert (report["houseCount"], report["missingHouseCount"]) == (2, 1)


def test_missing_filter_lists_houses_with_their_utilities(manager, partial_submissions):
    [item] = manager.list_items("/meter-report/houses", isMissing=True)

    assert (item["houseNumber"], item["missingUtilities"]) == ("14", ["gas"])


def test_houses_are_listed_in_natural_order(manager, town):
    for number in ("100", "2", "31"):
        MeterFactory(house=HouseFactory(town=town, number=number))

    items = manager.list_items("/meter-report/houses")

    assert [item["houseNumber"] for item in items] == ["2", "31", "100"]


@pytest.mark.parametrize("columns", [{"active": False}, {"first_period": "2027-06"}])
def test_inactive_or_later_meter_is_not_missing(manager, house, columns):
    MeterFactory(house=house, **columns)

    assert manager.list_items("/meter-report/houses", period="2027-05") == []


def test_export_has_numeric_consumption_for_each_zone(owner, manager, house):
    meter = MeterFactory(
        house=house,
        utility=MeterUtility.POWER,
        has_night_zone=True,
        last_value=1000,
        last_night_value=500,
    )
    submit_reading(owner, meter, "1200,5", nightValue="500")

    rows = load_export_rows(manager)

    assert [(row["Tariff zone"].value, row["Consumption"].value) for row in rows] == [
        ("Day zone", 200.5),
        ("Night zone", 0),
    ]


def test_export_marks_missing_readings(manager, partial_submissions):
    remarks = [row["Remark"].value for row in load_export_rows(manager)]

    assert remarks == [None, None, "Not submitted"]


@pytest.mark.parametrize("text", ["=1+1", "{=1+1}", "00123", "<r>&</r>"])
def test_export_writes_user_text_as_text(manager, house, text):
    MeterFactory(house=house, serial_number=text)

    cell = load_export_rows(manager)[0]["Serial number"]

    assert (cell.data_type, cell.value) == ("s", text)


def test_export_omits_other_towns(manager):
    MeterFactory(house=Community().house)

    assert load_export_rows(manager) == []
