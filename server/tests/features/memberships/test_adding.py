from functools import partial

import pytest

from sadyba.core.access import Role
from tests.features.accounts.factories import create_invite
from tests.support.client import run_concurrently
from tests.support.live_server import wait_until


def add_membership(client, invite_code):
    return client.post("/me/memberships", {"inviteCode": invite_code})


@pytest.fixture
def invite(other_community):
    return create_invite(other_community.house, Role.OWNER)


def test_invite_adds_a_membership_that_the_header_selects(resident, invite):
    membership_id = add_membership(resident, invite.code).json["id"]

    profile = resident.get("/me", headers={"Membership-Id": membership_id}).json

    assert (profile["townName"], profile["role"]) == ("Лісове Озеро", "owner")


def test_concurrent_retries_add_one_membership(resident, invite):
    responses = run_concurrently([partial(add_membership, resident, invite.code)] * 3)

    assert len({response.json["id"] for response in responses}) == 1


def test_invite_used_by_another_account_returns_409(resident, owner, invite):
    add_membership(owner, invite.code)

    assert add_membership(resident, invite.code).json["code"] == "invite_used"


def test_invite_to_the_callers_own_house_returns_409(resident, house):
    assert add_membership(resident, create_invite(house).code).json["code"] == "already_member"


def test_second_invite_to_the_same_staff_role_returns_409(guard, manager):
    code = manager.post("/invites", {"role": "guard"}).json["code"]

    assert add_membership(guard, code).json["code"] == "already_member"


def test_guessing_invites_is_limited(resident, invite):
    for _index in range(10):
        add_membership(resident, "00000000")

    assert add_membership(resident, invite.code).status_code == 429


def test_adding_closes_the_socket_so_that_it_joins_the_new_rooms(resident, invite, connect_socket):
    socket = connect_socket(resident)

    add_membership(resident, invite.code)

    assert wait_until(lambda: not socket.connected)
