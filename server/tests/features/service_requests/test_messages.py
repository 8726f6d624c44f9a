from functools import partial

import pytest

from tests.features.files.factories import upload_pdf
from tests.features.service_requests.factories import send_message, set_status
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import UserFactory


def list_texts(client, request):
    return [message["text"] for message in client.list_items(f"{request.path}/messages")]


def get_unread_count(client, request):
    return client.get(request.path).json["unreadCount"]


def test_messages_are_listed_newest_first(service_request, owner, manager):
    send_message(manager, service_request, "second")
    send_message(owner, service_request, "third")

    assert list_texts(owner, service_request) == ["third", "second", "Не світить ліхтар"]


def test_next_page_continues_with_older_messages(service_request, owner):
    send_message(owner, service_request, "second")
    path = f"{service_request.path}/messages"
    cursor = owner.get(f"{path}?limit=1").json["nextCursor"]
    send_message(owner, service_request, "third")

    assert [item["text"] for item in owner.list_items(path, cursor=cursor)] == ["Не світить ліхтар"]


def test_listed_message_returns_its_client_id(service_request, owner):
    send_message(owner, service_request, clientId="queued-1")

    assert owner.list_items(f"{service_request.path}/messages")[0]["clientId"] == "queued-1"


def test_replayed_queue_stores_each_message_once_in_order(service_request, owner):
    for text in ("1", "2", "2", "3", "4"):
        assert send_message(owner, service_request, text, clientId=text).status_code == 201

    assert list_texts(owner, service_request)[:-1] == ["4", "3", "2", "1"]


def test_concurrent_messages_are_all_stored(service_request, owner, manager):
    run_concurrently(
        [partial(send_message, client, service_request) for client in [owner, manager] * 4]
    )

    assert len(list_texts(owner, service_request)) == 9


def test_message_may_hold_only_a_file(service_request, manager):
    response = send_message(manager, service_request, "", fileIds=[upload_pdf(manager)])

    assert [file["name"] for file in response.json["attachments"]] == ["Акт №5.pdf"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (10_000, 201), (10_001, 422)])
def test_message_length_limit(service_request, owner, length, expected_status):
    assert send_message(owner, service_request, "я" * length).status_code == expected_status


@pytest.mark.parametrize(("file_count", "expected_status"), [(5, 201), (6, 422)])
def test_message_attachment_count_limit(service_request, owner, file_count, expected_status):
    file_ids = [upload_pdf(owner) for _index in range(file_count)]

    assert send_message(owner, service_request, fileIds=file_ids).status_code == expected_status


def test_message_to_a_closed_request_returns_409(service_request, owner, manager):
    set_status(manager, service_request, "closed")

    response = send_message(owner, service_request)

    assert (response.status_code, response.json["code"]) == (409, "request_closed")


def test_retry_after_closing_returns_the_first_message(service_request, owner, manager):
    first_response = send_message(owner, service_request, clientId="queued-1")
    set_status(manager, service_request, "closed")

    assert send_message(owner, service_request, clientId="queued-1").json == first_response.json


def test_only_the_other_sides_messages_are_unread(service_request, owner, resident, manager):
    send_message(resident, service_request)
    send_message(manager, service_request)

    assert owner.list_items("/requests")[0]["unreadCount"] == 1


def test_reading_clears_the_unread_count_of_that_member_only(
    service_request, owner, resident, manager
):
    send_message(manager, service_request)

    owner.post(f"{service_request.path}/read")

    assert get_unread_count(owner, service_request) == 0
    assert get_unread_count(resident, service_request) == 1


def test_reply_after_reading_is_unread(service_request, owner, manager):
    manager.post(f"{service_request.path}/read")

    send_message(owner, service_request)

    assert get_unread_count(manager, service_request) == 1


def test_colleagues_answer_clears_a_managers_unread_count(service_request, manager, second_manager):
    send_message(second_manager, service_request)

    assert get_unread_count(manager, service_request) == 0


def test_reply_stays_unread_after_closing(service_request, owner, manager):
    send_message(manager, service_request)

    set_status(manager, service_request, "closed")

    assert get_unread_count(owner, service_request) == 1


def test_member_who_joined_after_closing_has_no_unread_replies(service_request, house, manager):
    send_message(manager, service_request)
    set_status(manager, service_request, "closed")

    assert get_unread_count(sign_in(UserFactory(house=house)), service_request) == 0
