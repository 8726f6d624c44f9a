from datetime import timedelta

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.service_requests.tasks import close_resolved_requests
from tests.features.service_requests.factories import (
    get_field,
    list_numbers,
    send_message,
    set_status,
)
from tests.support.recorders import run_periodic_task


@pytest.fixture
def resolved_request(service_request, manager):
    set_status(manager, service_request, "resolved")
    return service_request


def rate_request(client, request, **rating):
    return client.put(f"{request.path}/rating", rating)


def test_unanswered_message_keeps_the_request_in_the_queue(
    resolved_request, owner, manager, time_machine
):
    send_message(owner, resolved_request, "Still leaking")

    time_machine.move_to(get_now() + timedelta(days=8))
    run_periodic_task(close_resolved_requests)

    assert [item["status"] for item in manager.list_items("/requests", isOpen="true")] == [
        "resolved"
    ]


def test_answer_lets_the_request_close(resolved_request, owner, manager, time_machine):
    send_message(owner, resolved_request)
    send_message(manager, resolved_request)
    assert list_numbers(manager, isOpen="true") == []

    time_machine.move_to(get_now() + timedelta(days=7))

    assert get_field(owner, resolved_request, "status") == "closed"


def test_message_can_reopen(resolved_request, owner, manager):
    send_message(owner, resolved_request, status="in_progress")

    [item] = manager.list_items("/requests", isOpen="true")

    assert (item["status"], item["isUnanswered"]) == ("in_progress", True)


def test_latest_rating_of_the_household_counts(resolved_request, owner, resident, manager):
    rate_request(owner, resolved_request, score=2)

    rate_request(resident, resolved_request, score=5, comment="Дякую")

    assert get_field(manager, resolved_request, "rating") == {"score": 5, "comment": "Дякую"}


@pytest.mark.parametrize("score", [0, 6, 4.5, True])
def test_score_outside_1_to_5_returns_422(resolved_request, owner, score):
    assert rate_request(owner, resolved_request, score=score).status_code == 422


def test_work_can_be_rated_after_closing(resolved_request, owner):
    set_status(owner, resolved_request, "closed")

    assert rate_request(owner, resolved_request, score=4).status_code == 200


@pytest.mark.parametrize("status", ["in_progress", "closed"])
def test_unresolved_request_cannot_be_rated(service_request, owner, manager, status):
    set_status(manager, service_request, status)

    assert rate_request(owner, service_request, score=4).json["code"] == "request_not_resolved"
