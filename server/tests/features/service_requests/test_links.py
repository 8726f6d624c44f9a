from functools import partial

import pytest

from tests.features.notifications.factories import list_notification_titles
from tests.features.service_requests.factories import (
    create_request,
    get_field,
    link_request,
    list_numbers,
    send_message,
    set_status,
)
from tests.support.client import run_concurrently


@pytest.fixture
def linked_request(assigned_request, neighbour, manager):
    request = create_request(neighbour, description="No water at house 14")
    assert link_request(manager, request, assigned_request).status_code == 200
    return request


def test_resolving_the_job_resolves_all(assigned_request, linked_request, neighbour, technician):
    set_status(technician, assigned_request, "resolved")

    assert get_field(neighbour, linked_request, "status") == "resolved"
    assert list_notification_titles(neighbour)[0] == "Request № 2 is resolved"


def test_job_is_one_row_of_the_queue(linked_request, manager):
    [job] = manager.list_items("/requests", isOpen="true")

    assert (job["number"], job["linkedCount"]) == (1, 1)


def test_message_brings_a_linked_request_back_to_the_queue(linked_request, neighbour, manager):
    send_message(neighbour, linked_request)

    assert list_numbers(manager, isOpen="true") == [2, 1]


@pytest.mark.parametrize("name", ["assigneeName", "dueAt"])
def test_linked_request_shows_the_jobs_values(
    assigned_request, linked_request, owner, neighbour, name
):
    assert get_field(neighbour, linked_request, name) == get_field(owner, assigned_request, name)


@pytest.mark.parametrize("login", ["owner", "technician"])
def test_other_house_stays_private(assigned_request, linked_request, community, login):
    client = getattr(community, login)

    assert client.get(f"{linked_request.path}/messages").status_code == 404
    assert get_field(client, assigned_request, "linkedRequests") == []


def test_manager_sees_the_other_requests_of_the_job(assigned_request, linked_request, manager):
    houses = [
        [item["houseNumber"] for item in get_field(manager, request, "linkedRequests")]
        for request in (assigned_request, linked_request)
    ]

    assert houses == [["14"], ["12"]]


def test_withdrawn_main_request_hands_the_job_over(
    assigned_request, linked_request, owner, technician
):
    set_status(owner, assigned_request, "closed")

    assert list_numbers(technician, isOpen="true") == [2]


def test_reopened_linked_request_becomes_its_own_job(
    assigned_request, linked_request, neighbour, manager
):
    set_status(manager, assigned_request, "resolved")

    assert set_status(neighbour, linked_request, "in_progress").json["parentId"] is None
    assert get_field(manager, assigned_request, "status") == "resolved"


def test_linking_a_job_moves_its_requests(assigned_request, linked_request, guard, manager):
    new_job = create_request(guard)

    link_request(manager, assigned_request, new_job)

    assert get_field(manager, linked_request, "parentId") == new_job.id


def test_job_takes_the_urgency_of_a_linked_request(service_request, neighbour, manager):
    urgent_request = create_request(neighbour, priority="urgent")

    link_request(manager, urgent_request, service_request)

    assert get_field(manager, service_request, "dueAt") == urgent_request.body["dueAt"]


def test_unlinked_request_keeps_the_assignee(linked_request, manager, technician):
    link_request(manager, linked_request, None)

    assert sorted(list_numbers(technician)) == [1, 2]


def test_opposite_concurrent_links_make_no_cycle(owner, manager, second_manager):
    first, second = create_request(owner), create_request(owner)

    responses = run_concurrently(
        [
            partial(link_request, manager, first, second),
            partial(link_request, second_manager, second, first),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
