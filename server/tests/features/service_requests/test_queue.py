from datetime import timedelta

import pytest

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.time.clock import get_now
from sadyba.features.service_requests.operations import end_member_assignments
from tests.features.service_requests.factories import (
    assign_request,
    create_request,
    list_numbers,
    send_message,
    set_status,
)
from tests.support.community import Community


@pytest.fixture
def queue(owner, neighbour, manager, second_manager):
    """Request 1 is new, 2 in progress with `manager`, 3 resolved by `second_manager`."""
    create_request(owner, category="plumbing")
    for client, assignee, status in [
        (owner, manager, "in_progress"),
        (neighbour, second_manager, "resolved"),
    ]:
        request = create_request(client)
        assign_request(manager, request, assignee.id)
        set_status(manager, request, status)


@pytest.mark.usefixtures("queue")
@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({}, [3, 2, 1]),
        ({"status": "new"}, [1]),
        ({"status": "resolved"}, [3]),
        ({"isOpen": "true"}, [2, 1]),
        ({"isOpen": "false"}, [3]),
        ({"category": "plumbing"}, [1]),
        ({"assignment": "mine"}, [2]),
        ({"assignment": "unassigned"}, [1]),
        ({"isOpen": "true", "category": "electrical"}, [2]),
    ],
)
def test_queue_filters(manager, query, expected_numbers):
    assert list_numbers(manager, **query) == expected_numbers


@pytest.mark.usefixtures("queue")
def test_queue_filters_by_house(manager, house):
    assert list_numbers(manager, houseId=house.id) == [2, 1]


@pytest.mark.usefixtures("queue")
def test_queue_filters_by_assignee(manager, second_manager):
    assert list_numbers(manager, assigneeId=second_manager.id) == [3]


@pytest.mark.usefixtures("queue")
def test_house_filter_does_not_widen_a_residents_scope(neighbour, house):
    assert list_numbers(neighbour, houseId=house.id) == []


def test_message_moves_a_request_to_the_top(service_request, owner):
    create_request(owner)

    send_message(owner, service_request)

    assert list_numbers(owner) == [1, 2]


@pytest.mark.parametrize(("hours", "expected_numbers"), [(23.9, []), (24, [1])])
def test_request_is_long_unanswered_after_24_hours(
    service_request, owner, manager, time_machine, hours, expected_numbers
):
    time_machine.move_to(get_now() + timedelta(hours=hours))
    send_message(owner, service_request, "A reminder does not restart the period")

    assert list_numbers(manager, isLongUnanswered="true") == expected_numbers


def test_answered_request_is_not_long_unanswered(service_request, manager, time_machine):
    send_message(manager, service_request)

    time_machine.move_to(get_now() + timedelta(days=2))

    assert list_numbers(manager, isLongUnanswered="true") == []


def test_assignment_shows_the_managers_name(service_request, owner, manager):
    assign_request(manager, service_request, manager.id)

    assert owner.get(service_request.path).json["assigneeName"] == manager.user.display_name


def test_null_assignee_unassigns(service_request, manager):
    assign_request(manager, service_request, manager.id)

    assert assign_request(manager, service_request, None).json["assigneeId"] is None


def test_assignee_must_be_a_current_manager_of_the_town(
    service_request, manager, second_manager, guard
):
    second_manager.user.removed_at = get_now()
    db.session.commit()

    for assignee in (guard, second_manager, Community().manager):
        assert assign_request(manager, service_request, assignee.id).status_code == 422


def test_resident_assigning_returns_403(service_request, owner, manager):
    assert assign_request(owner, service_request, manager.id).status_code == 403


def test_removed_managers_requests_become_unassigned(service_request, manager, second_manager):
    assign_request(manager, service_request, second_manager.id)

    end_member_assignments([second_manager.id])
    commit_transaction()

    assert list_numbers(manager, assignment="unassigned") == [1]


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [
        ("ТРУБ", [1]),
        ("під'їзд труба", [1]),
        ("14", [2]),
        ("№ 1", [1]),
        ("%", []),
        ("9" * 30, []),
    ],
)
def test_search(owner, neighbour, manager, search, expected_numbers):
    create_request(owner, description="Труба тече\nБіля під’їзду")
    create_request(neighbour)

    assert list_numbers(manager, search=search) == expected_numbers
