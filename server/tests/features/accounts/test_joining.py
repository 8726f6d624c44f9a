from datetime import timedelta
from functools import partial

import pytest

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_household_room, get_role_room
from sadyba.core.time.clock import get_now
from tests.features.accounts.factories import build_verification, create_invite
from tests.support.client import run_concurrently
from tests.support.factories import UserFactory

EMAIL = "new@sadyba.test"


@pytest.fixture
def invite(house):
    return create_invite(house)


@pytest.fixture
def start_sign_in(anonymous, receive_code):
    """Return a function that mails a code and returns a function that verifies it."""

    def prepare_verification(email=EMAIL):
        body = {"email": email, "code": receive_code(email), "displayName": "Олена"}
        return lambda invite_code: anonymous.post(
            "/auth/verify", {**body, "inviteCode": invite_code}
        )

    return prepare_verification


def test_invite_links_the_account_to_its_house_and_role(house, start_sign_in):
    user = start_sign_in()(create_invite(house, Role.OWNER).code).json["user"]

    assert (user["houseNumber"], user["role"], user["displayName"]) == ("12", "owner", "Олена")


def test_used_invite_shows_who_used_it(invite, manager, start_sign_in):
    user = start_sign_in()(invite.code).json["user"]

    assert manager.get(f"/invites/{invite.id}").json["usedBy"] == user["id"]


@pytest.mark.parametrize(
    ("invite_code", "expected_error"),
    [(None, "invite_required"), ("", "invite_required"), ("00000000", "invite_invalid")],
)
def test_missing_or_wrong_invite_does_not_spend_the_code(
    invite, start_sign_in, invite_code, expected_error
):
    join_town = start_sign_in()

    assert join_town(invite_code).json["code"] == expected_error
    assert join_town(invite.code).status_code == 200


def test_invite_is_accepted_in_lower_case_and_cyrillic_homoglyphs(invite, start_sign_in):
    invite.code = "ABCE2345"
    db.session.commit()

    assert start_sign_in()(" авсе-2345 ").status_code == 200


def test_one_of_two_racing_users_wins_the_invite(invite, start_sign_in):
    attempts = [partial(start_sign_in(email), invite.code) for email in (EMAIL, "b@sadyba.test")]

    assert sorted(response.status_code for response in run_concurrently(attempts)) == [200, 409]


def test_one_of_two_racing_owner_invites_wins_the_house(house, start_sign_in):
    attempts = [
        partial(start_sign_in(email), create_invite(house, Role.OWNER).code)
        for email in (EMAIL, "b@sadyba.test")
    ]

    assert sorted(response.status_code for response in run_concurrently(attempts)) == [200, 409]


@pytest.mark.parametrize(("seconds_left", "expected_status"), [(1, 200), (0, 409)])
def test_invite_lasts_14_days(house, start_sign_in, time_machine, seconds_left, expected_status):
    time_machine.move_to(get_now(), tick=False)
    invite = create_invite(house)

    time_machine.shift(timedelta(days=14, seconds=-seconds_left))

    assert start_sign_in()(invite.code).status_code == expected_status


def test_revoked_invite_returns_409(invite, owner, start_sign_in):
    owner.post(f"/invites/{invite.id}/revoke")

    assert start_sign_in()(invite.code).status_code == 409


def test_invite_of_a_previous_household_returns_409(invite, house, manager, start_sign_in):
    manager.post(f"/houses/{house.id}/transfer")

    assert start_sign_in()(invite.code).status_code == 409


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_email_allows_ten_invite_failures_an_hour(
    invite, start_sign_in, failure_count, expected_status
):
    join_town = start_sign_in()
    for _index in range(failure_count):
        join_town("00000000")

    assert join_town(invite.code).status_code == expected_status


@pytest.mark.parametrize(("member_count", "expected_status"), [(29, 200), (30, 409)])
def test_house_holds_30_members(invite, house, start_sign_in, member_count, expected_status):
    UserFactory.create_batch(member_count, house=house)

    assert start_sign_in()(invite.code).status_code == expected_status


def test_member_signs_in_with_the_membership_that_the_invite_adds(invite, neighbour, start_sign_in):
    user = start_sign_in(neighbour.user.email)(invite.code).json["user"]

    assert (user["houseNumber"], user["displayName"]) == ("12", neighbour.user.display_name)


def test_member_signs_in_again_with_their_own_used_invite(invite, start_sign_in):
    first, second = (start_sign_in()(invite.code).json["user"] for _index in range(2))

    assert first == second


def test_joining_is_published_to_the_household_and_managers(
    invite, house, start_sign_in, socket_events
):
    start_sign_in()(invite.code)

    [rooms] = [event.rooms for event in socket_events if event.name == "member:changed"]
    assert set(rooms) == {
        get_role_room(house.town_id, Role.ACCOUNTANT),
        get_role_room(house.town_id, Role.MANAGER),
        get_household_room(house.household_id),
    }


def test_invite_failure_limit_ends_after_an_hour(invite, start_sign_in, time_machine):
    join_town = start_sign_in()
    for _index in range(10):
        join_town("00000000")
    time_machine.move_to(get_now() + timedelta(hours=1))

    assert start_sign_in()(invite.code).status_code == 200


@pytest.mark.parametrize("field", ["displayName", "deviceName"])
@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_name_length_limit(anonymous, invite, field, length, expected_status):
    body = {**build_verification(EMAIL, invite.code), field: "я" * length}

    assert anonymous.post("/auth/verify", body).status_code == expected_status
