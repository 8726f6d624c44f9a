from datetime import UTC, datetime, timedelta

import pytest

from tests.features.service_orders.factories import ServiceItemFactory, ServiceOrderFactory
from tests.features.service_requests.factories import (
    create_request,
    link_request,
    set_status,
)


@pytest.fixture
def dispatch(time_machine, community):
    """At 09:00: a late job of two requests, an urgent one, a resolved one, and two orders."""
    now = datetime(2027, 5, 10, 6, tzinfo=UTC)
    time_machine.move_to(now - timedelta(days=4), tick=False)
    owner, manager = community.owner, community.manager
    late_request = create_request(owner, description="Late")
    link_request(manager, create_request(owner), late_request)
    time_machine.move_to(now, tick=False)
    create_request(owner, description="Urgent", priority="urgent")
    set_status(manager, create_request(owner), "resolved")
    service = ServiceItemFactory(town=community.town)
    for day_offset in (0.25, 1):
        ServiceOrderFactory(
            service=service, house=community.house, user=owner.user, day_offset=day_offset
        )
    return manager.get("/home/dispatch").json


def test_late_work_precedes_urgent_work(dispatch):
    assert [item["title"] for item in dispatch["priorityItems"]] == ["Late", "Urgent"]


def test_each_job_is_counted_once(dispatch):
    names = ("lateCount", "urgentCount", "todayCount", "doneTodayCount")

    assert [dispatch[name] for name in names] == [1, 1, 1, 1]


def test_todays_order_is_listed_with_its_house(dispatch):
    [item] = dispatch["todayItems"]

    assert (item["isOrder"], item["houseNumber"], item["assigneeName"]) == (True, "12", None)


def test_work_becomes_late_between_two_reads_of_one_day(dispatch, manager, time_machine):
    time_machine.shift(timedelta(hours=11))

    assert manager.get("/home/dispatch").json["lateCount"] == dispatch["lateCount"] + 2
