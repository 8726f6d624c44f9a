import re
from datetime import timedelta

import pytest

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.accounts.factories import create_invite
from tests.support.factories import UserFactory


def test_code_is_eight_unambiguous_characters(owner):
    code = owner.post("/invites", {"role": "resident"}).json["code"]

    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", code)


def test_owner_invites_to_their_own_house(owner):
    assert owner.post("/invites", {"role": "resident"}).json["houseNumber"] == "12"


@pytest.mark.parametrize("role", ["owner", "manager", "guard"])
def test_owner_inviting_another_role_returns_403(owner, role):
    assert owner.post("/invites", {"role": role}).status_code == 403


@pytest.mark.parametrize("role", ["manager", "guard"])
def test_manager_invites_staff_without_a_house(manager, role):
    assert manager.post("/invites", {"role": role}).json["houseId"] is None


def test_staff_invite_with_a_house_returns_422(manager, house):
    assert manager.post("/invites", {"role": "guard", "houseId": house.id}).status_code == 422


def test_resident_invite_without_a_house_returns_422(manager):
    assert manager.post("/invites", {"role": "resident"}).status_code == 422


@pytest.mark.usefixtures("owner")
def test_second_owner_invite_returns_409(manager, house):
    assert manager.post("/invites", {"role": "owner", "houseId": house.id}).status_code == 409


def test_retry_returns_the_first_invite(owner):
    body = {"role": "resident", "clientId": "form"}

    assert owner.post("/invites", body).json == owner.post("/invites", body).json


def test_owner_does_not_see_owner_invites(owner, house):
    create_invite(house, Role.OWNER)

    assert owner.list_items("/invites") == []


def test_active_filter_omits_expired_invites(manager, house, time_machine):
    create_invite(house)

    time_machine.move_to(get_now() + timedelta(days=14))

    assert manager.list_items("/invites", isActive="true") == []


def test_revoking_a_used_invite_returns_409(manager, resident, house):
    invite = create_invite(house)
    invite.used_by = resident.id
    db.session.commit()

    assert manager.post(f"/invites/{invite.id}/revoke").status_code == 409


@pytest.mark.parametrize(("member_count", "expected_status"), [(29, 201), (30, 409)])
def test_full_house_gets_no_invite(manager, house, member_count, expected_status):
    UserFactory.create_batch(member_count, house=house)

    response = manager.post("/invites", {"role": "resident", "houseId": house.id})

    assert response.status_code == expected_status
