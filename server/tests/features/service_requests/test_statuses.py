from datetime import UTC, datetime, timedelta

import pytest

from sadyba.features.service_requests.tasks import close_resolved_requests
from tests.features.service_requests.factories import create_request, send_message, set_status
from tests.support.recorders import run_periodic_task

SEVEN_DAYS = timedelta(days=7)
SECOND = timedelta(seconds=1)


@pytest.fixture(
    params=[datetime(2027, 3, 25, 12, tzinfo=UTC), datetime(2027, 10, 28, 12, tzinfo=UTC)],
    ids=["spring_clock_change", "autumn_clock_change"],
)
def resolved_request(request, time_machine, community):
    time_machine.move_to(request.param, tick=False)
    service_request = create_request(community.owner)
    set_status(community.manager, service_request, "resolved")
    return service_request


def list_timeline_statuses(client, request):
    return [entry["status"] for entry in client.get(request.path).json["timeline"]]


def test_timeline_lists_each_status_in_order(service_request, owner, manager):
    statuses = ["in_progress", "waiting_resident", "resolved", "closed"]
    for status in statuses:
        set_status(manager, service_request, status)

    assert list_timeline_statuses(owner, service_request) == ["new", *statuses]


def test_repeated_status_change_adds_no_timeline_entry(service_request, manager):
    set_status(manager, service_request, "in_progress")

    assert set_status(manager, service_request, "in_progress").status_code == 200
    assert list_timeline_statuses(manager, service_request) == ["new", "in_progress"]


def test_allowed_statuses_depend_on_the_role(service_request, owner, manager):
    set_status(manager, service_request, "in_progress")

    assert owner.get(service_request.path).json["allowedStatuses"] == ["closed"]
    assert manager.get(service_request.path).json["allowedStatuses"] == [
        "waiting_resident",
        "resolved",
        "closed",
    ]


@pytest.mark.parametrize("status", ["in_progress", "waiting_resident", "resolved"])
def test_resident_setting_a_managers_status_returns_403(service_request, owner, status):
    assert set_status(owner, service_request, status).status_code == 403


def test_resident_withdraws_an_open_request(service_request, resident):
    assert set_status(resident, service_request, "closed").json["status"] == "closed"


def test_return_to_new_returns_409(service_request, manager):
    set_status(manager, service_request, "in_progress")

    assert set_status(manager, service_request, "new").status_code == 409


def test_closed_request_cannot_be_reopened(service_request, manager):
    set_status(manager, service_request, "closed")

    assert set_status(manager, service_request, "in_progress").status_code == 409


def test_residents_reply_ends_waiting(service_request, owner, manager):
    set_status(manager, service_request, "waiting_resident")

    send_message(owner, service_request)

    assert owner.get(service_request.path).json["status"] == "in_progress"


def test_managers_message_keeps_waiting(service_request, manager):
    set_status(manager, service_request, "waiting_resident")

    send_message(manager, service_request)

    assert manager.get(service_request.path).json["status"] == "waiting_resident"


def test_message_does_not_reopen_a_resolved_request(resolved_request, owner):
    assert send_message(owner, resolved_request).status_code == 201
    assert owner.get(resolved_request.path).json["status"] == "resolved"


def test_resident_reopens_just_before_seven_days(resolved_request, owner, time_machine):
    time_machine.shift(SEVEN_DAYS - SECOND)

    assert set_status(owner, resolved_request, "in_progress").json["status"] == "in_progress"


def test_reopening_after_seven_days_returns_409(resolved_request, owner, time_machine):
    time_machine.shift(SEVEN_DAYS)

    assert set_status(owner, resolved_request, "in_progress").status_code == 409


def test_reopened_request_does_not_close(resolved_request, owner, time_machine):
    set_status(owner, resolved_request, "in_progress")

    time_machine.shift(SEVEN_DAYS)

    assert owner.get(resolved_request.path).json["status"] == "in_progress"


def test_request_closes_without_the_periodic_task(resolved_request, owner, time_machine):
    time_machine.shift(SEVEN_DAYS)

    assert list_timeline_statuses(owner, resolved_request) == ["new", "resolved", "closed"]
    assert owner.list_items("/requests", status="resolved") == []
    assert owner.list_items("/requests", status="closed")[0]["status"] == "closed"


def test_periodic_task_does_not_change_the_response(resolved_request, owner, time_machine):
    time_machine.shift(SEVEN_DAYS + timedelta(hours=5))
    derived_body = owner.get(resolved_request.path).json

    run_periodic_task(close_resolved_requests)

    assert owner.get(resolved_request.path).json == derived_body


def test_periodic_task_notifies_once(resolved_request, owner, time_machine):
    for delay in (SEVEN_DAYS - SECOND, SECOND, SECOND):
        time_machine.shift(delay)
        run_periodic_task(close_resolved_requests)

    assert [item["title"] for item in owner.list_items("/notifications")] == [
        "Request № 1 is closed",
        "Request № 1 is resolved",
    ]
