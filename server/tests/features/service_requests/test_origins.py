"""Requests that a manager takes by phone, and faults that a guard reports."""

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.files.factories import upload_photo
from tests.features.households.factories import sell_house
from tests.features.notifications.factories import list_notification_titles
from tests.features.service_requests.factories import (
    create_request,
    get_field,
    list_numbers,
    send_message,
)
from tests.support.community import Community
from tests.support.factories import HouseFactory

CALLER = {"callerName": "Ганна", "callerPhone": "+380501234567"}


def post_request(client, **fields):
    return client.post("/requests", {"category": "other", "description": "Text", **fields})


def test_household_sees_the_request_made_for_it(manager, owner, neighbour, house):
    create_request(manager, houseId=house.id)

    assert (list_numbers(owner), list_numbers(neighbour)) == ([1], [])
    assert list_notification_titles(owner) == ["Management opened request № 1 for you"]


def test_caller_is_shown_to_staff_only(manager, owner, house):
    request = create_request(manager, houseId=house.id, **CALLER)

    assert request.body.items() >= {**CALLER, "contactPhone": CALLER["callerPhone"]}.items()
    assert CALLER["callerPhone"] not in owner.get(request.path).text


def test_house_without_app_users_is_called_on_its_register_phone(manager, town):
    house = HouseFactory(town=town, contact_phone="+380671112233")

    body = create_request(manager, houseId=house.id).body

    assert (body["hasRecipients"], body["contactPhone"]) == (False, "+380671112233")


@pytest.mark.parametrize("login", ["owner", "guard", "technician"])
def test_managers_common_area_request_is_hidden_from_others(community, manager, login):
    request = create_request(manager, location="Playground")
    client = getattr(community, login)

    assert (list_numbers(client), client.get(request.path).status_code) == ([], 404)


def test_guard_follows_the_fault_that_they_reported(guard, manager):
    request = create_request(guard, location="Gate", fileIds=[upload_photo(guard)])

    send_message(manager, request)

    assert (request.body["houseId"], get_field(guard, request, "unreadCount")) == (None, 1)
    assert list_notification_titles(guard) == ["New message in request № 1"]


@pytest.mark.parametrize("login", ["neighbour", "guard"])
def test_only_a_manager_names_another_house(community, house, login):
    assert post_request(getattr(community, login), houseId=house.id).status_code == 403


def test_house_of_another_town_returns_404(manager):
    assert post_request(manager, houseId=Community().house.id).status_code == 404


def test_archived_house_returns_409(manager, house):
    house.archived_at = get_now()
    db.session.commit()

    assert post_request(manager, houseId=house.id).json["code"] == "house_archived"


def test_staff_see_that_the_household_has_left(service_request, manager, house):
    sell_house(manager, house)

    body = manager.get(service_request.path).json

    assert (body["hasHouseholdLeft"], body["hasRecipients"]) == (True, False)
