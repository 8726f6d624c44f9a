from functools import partial

import pytest

from tests.features.files.factories import upload_pdf, upload_photo
from tests.features.households.factories import sell_house
from tests.features.service_requests.factories import create_request
from tests.support.client import run_concurrently
from tests.support.community import Community


def post_request(client, **fields):
    return client.post("/requests", {"category": "other", "description": "Text", **fields})


def test_new_request_names_its_house_and_author(service_request, owner):
    body = service_request.body

    assert (body["status"], body["houseNumber"], body["userId"]) == ("new", "12", str(owner.id))


def test_requests_are_numbered_per_town(owner, neighbour):
    clients = [owner, Community().owner, neighbour]

    assert [create_request(client).body["number"] for client in clients] == [1, 1, 2]


def test_concurrent_requests_get_consecutive_numbers(owner):
    requests = run_concurrently([partial(create_request, owner)] * 8)

    assert sorted(request.body["number"] for request in requests) == list(range(1, 9))


@pytest.mark.parametrize(
    ("description", "expected_title"),
    [
        ("Тече кран\nНа кухні", "Тече кран"),
        ("\r\n  Тече   кран \r\nНа кухні", "Тече кран"),
        ("я" * 80, "я" * 80),
        ("я" * 81, "я" * 79 + "…"),
    ],
)
def test_title_is_the_first_line(owner, description, expected_title):
    assert create_request(owner, description=description).body["title"] == expected_title


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (10_000, 201), (10_001, 422)])
def test_description_length_limit(owner, length, expected_status):
    assert post_request(owner, description="я" * length).status_code == expected_status


@pytest.mark.parametrize(("file_count", "expected_status"), [(5, 201), (6, 422)])
def test_attachment_count_limit(owner, file_count, expected_status):
    file_ids = [upload_pdf(owner) for _index in range(file_count)]

    assert post_request(owner, fileIds=file_ids).status_code == expected_status


def test_request_lists_its_attachments_in_order(owner):
    file_ids = [upload_pdf(owner), upload_photo(owner)]

    attachments = create_request(owner, fileIds=file_ids).body["attachments"]

    assert [file["id"] for file in attachments] == file_ids


def test_description_and_attachments_are_the_first_message(owner):
    request = create_request(owner, description="Тече кран", fileIds=[upload_pdf(owner)])

    [message] = owner.list_items(f"{request.path}/messages")

    assert (message["text"], message["attachments"]) == ("Тече кран", request.body["attachments"])


def test_refused_request_spends_no_number(owner, neighbour):
    assert post_request(owner, fileIds=[upload_pdf(neighbour)]).status_code == 422

    assert create_request(owner).body["number"] == 1


def test_concurrent_retries_create_one_request(owner):
    requests = run_concurrently([partial(create_request, owner, clientId="form")] * 4)

    assert {request.id for request in requests} == {owner.list_items("/requests")[0]["id"]}


def test_next_household_does_not_see_earlier_requests(service_request, house, manager):
    buyer = sell_house(manager, house)

    assert buyer.list_items("/requests") == []
    assert buyer.get(service_request.path).status_code == 404
