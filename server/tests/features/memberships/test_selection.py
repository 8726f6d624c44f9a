from uuid import uuid4

import pytest

from tests.features.notifications.factories import send_notification
from tests.support.live_server import wait_until


def test_request_without_the_header_acts_as_the_signed_in_membership(resident, resident_as_guard):
    assert resident.get("/me").json["id"] == str(resident.id)


def test_header_selects_the_membership(resident_as_guard):
    profile = resident_as_guard.get("/me").json

    assert (profile["id"], profile["role"]) == (str(resident_as_guard.id), "guard")


def test_role_of_another_membership_gives_no_access(resident, resident_as_guard):
    statuses = [
        client.get("/security/open-incidents").status_code
        for client in (resident, resident_as_guard)
    ]

    assert statuses == [403, 200]


def test_membership_of_another_account_returns_403(resident, manager):
    response = resident.select_membership(manager.user).get("/me")

    assert (response.status_code, response.json["code"]) == (403, "membership_ended")


@pytest.mark.parametrize("header", ["abc", "é", str(uuid4())], ids=["text", "non-ASCII", "unknown"])
def test_invalid_header_returns_403(resident, header):
    assert resident.get("/me", headers={"Membership-Id": header}).status_code == 403


def test_list_has_the_callers_memberships_oldest_first(resident, resident_elsewhere, owner):
    items = resident.list_items("/me/memberships")

    assert [item["townName"] for item in items] == ["Сосновий Бір", "Лісове Озеро"]


def test_list_counts_the_unread_notifications_of_each(resident, resident_elsewhere):
    send_notification(resident_elsewhere.user)

    items = resident.list_items("/me/memberships")

    assert [item["unreadNotificationCount"] for item in items] == [0, 1]


def test_profile_change_applies_to_every_membership(resident, resident_elsewhere):
    resident.patch("/me", {"displayName": "Тарас"})

    assert resident_elsewhere.get("/me").json["displayName"] == "Тарас"


def test_profile_update_returns_the_selected_membership(resident_elsewhere):
    assert resident_elsewhere.patch("/me", {}).json["id"] == str(resident_elsewhere.id)


def test_socket_gets_the_events_of_every_membership(
    resident, resident_as_guard, neighbour, connect_socket
):
    socket = connect_socket(resident)

    neighbour.post("/security/panic", {})

    assert wait_until(lambda: "incident:changed" in socket.event_names)


def test_manager_learns_nothing_of_a_members_other_town(
    resident, resident_elsewhere, other_community, manager
):
    paths = ("/members", f"/members/{resident.id}", "/invites", "/houses", "/audit-entries")

    text = "".join(manager.get(path).text for path in paths)

    private_values = (resident_elsewhere.id, resident.user.account_id, other_community.town.id)
    assert [value for value in private_values if str(value) in text] == []
