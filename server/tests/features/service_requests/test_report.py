from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.features.service_requests.factories import (
    assign_request,
    create_request,
    set_status,
)

# 00:30 on 1 May in the town.
MONTH_START = datetime(2027, 4, 30, 21, 30, tzinfo=UTC)


@pytest.fixture
def report_manager(time_machine, community):
    """In May, one request took 2 hours, one took 100, and one is open and late."""
    time_machine.move_to(MONTH_START - timedelta(hours=1), tick=False)
    owner, manager = community.owner, community.manager
    create_request(owner)
    time_machine.move_to(MONTH_START, tick=False)
    fast, slow = (create_request(owner, category="plumbing") for _index in range(2))
    create_request(owner, category="roads")
    for request, hours, score in [(fast, 2, 5), (slow, 100, 2)]:
        time_machine.move_to(MONTH_START + timedelta(hours=hours), tick=False)
        assign_request(manager, request, community.technician.id)
        set_status(manager, request, "resolved")
        owner.put(f"{request.path}/rating", {"score": score})
    return manager


def test_totals_cover_the_towns_month(report_manager):
    assert report_manager.get("/requests/report").json["total"] == {
        "receivedCount": 3,
        "resolvedCount": 2,
        "onTimeCount": 1,
        "lateCount": 2,
        "medianResolutionHours": 51,
        "averageRating": 3.5,
        "ratingCount": 2,
    }


def test_figures_are_grouped(report_manager, technician):
    report = report_manager.get("/requests/report?period=2027-05").json

    assert [(row["category"], row["receivedCount"]) for row in report["categories"]] == [
        ("plumbing", 2),
        ("roads", 1),
    ]
    assert [row["assigneeName"] for row in report["assignees"]] == [
        technician.user.display_name,
        None,
    ]
    assert [day["receivedCount"] for day in report["days"]] == [3] + [0] * 30


def test_empty_month_has_no_median(manager):
    total = manager.get("/requests/report?period=2020-02").json["total"]

    assert (total["receivedCount"], total["medianResolutionHours"]) == (0, None)


def test_export_has_the_same_figures(report_manager):
    content = report_manager.get("/requests/report/export?period=2027-05").data

    rows = list(load_workbook(BytesIO(content)).active.values)

    assert rows[1] == ("Whole month", "2027-05", 3, 2, 1, 2, 51, 3.5, 2)
    assert len(rows) == 6
