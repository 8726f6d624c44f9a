from datetime import timedelta

from sadyba.core.time.clock import get_now
from sadyba.features.service_requests.summary import RequestSummary, select_request_summary
from tests.features.service_requests.factories import create_request, send_message, set_status
from tests.support.summaries import fetch_summary


def get_summary(client):
    return RequestSummary.model_validate(fetch_summary(client, select_request_summary))


def test_resident_counts_the_open_requests_of_their_house(owner, neighbour, manager):
    create_request(owner)
    create_request(neighbour)
    set_status(manager, create_request(owner), "resolved")

    assert get_summary(owner) == RequestSummary(open_count=1)


def test_resident_counts_unread_replies_in_requests_of_any_status(owner, manager):
    for status in ("in_progress", "resolved", "closed"):
        request = create_request(owner)
        send_message(manager, request)
        set_status(manager, request, status)

    assert get_summary(owner).unread_reply_count == 3


def test_manager_counts_new_and_long_unanswered_requests(owner, neighbour, manager, time_machine):
    create_request(owner)
    set_status(manager, create_request(owner), "in_progress")
    time_machine.move_to(get_now() + timedelta(days=1))
    create_request(neighbour)

    assert get_summary(manager) == RequestSummary(
        open_count=3, new_count=2, long_unanswered_count=1
    )
