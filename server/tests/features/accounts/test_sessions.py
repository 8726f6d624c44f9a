from datetime import timedelta

import pytest
from sqlalchemy import select

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import UserSession
from sadyba.features.accounts.tasks import delete_expired_credentials
from tests.support.client import ApiClient, sign_in
from tests.support.recorders import run_periodic_task


@pytest.mark.parametrize(
    "header", ["Bearer", "Bearer abc", "Bearer a.b.c", "Bearer a b", "Basic abc", "Bearer é.é.é"]
)
def test_malformed_token_returns_401(anonymous, header):
    response = anonymous.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_with_another_tokens_signature_returns_401(owner, manager):
    token = f"{manager.token.rpartition('.')[0]}.{owner.token.rpartition('.')[2]}"

    assert ApiClient(token).get("/me").status_code == 401


@pytest.mark.parametrize(("seconds_left", "expected_status"), [(1, 200), (0, 401)])
def test_session_ends_after_90_idle_days(community, time_machine, seconds_left, expected_status):
    time_machine.move_to(get_now(), tick=False)
    owner = community.owner

    time_machine.shift(timedelta(days=90, seconds=-seconds_left))

    assert owner.get("/me").status_code == expected_status


def test_use_extends_the_session(owner, time_machine):
    for _index in range(2):
        time_machine.move_to(get_now() + timedelta(days=89))

        assert owner.get("/me").status_code == 200


def test_periodic_task_deletes_idle_sessions_only(owner, community, time_machine):
    time_machine.move_to(get_now() + timedelta(days=90))
    resident = community.resident

    run_periodic_task(delete_expired_credentials)

    assert db.session.scalars(select(UserSession.user_id)).all() == [resident.id]


def test_sign_out_ends_only_that_session(owner):
    second_device = sign_in(owner.user)

    owner.post("/auth/sign-out")

    assert owner.get("/me").status_code == 401
    assert second_device.get("/me").status_code == 200


def test_removed_member_gets_401(resident):
    resident.user.removed_at = get_now()
    db.session.commit()

    assert resident.get("/me").status_code == 401


def test_role_is_read_from_the_database(owner):
    owner.user.role = Role.RESIDENT
    db.session.commit()

    assert owner.get("/invites").status_code == 403


def test_profile_update_changes_only_the_sent_fields(owner):
    profile = owner.patch("/me", {"phone": "+380 67 000 00 00"}).json

    assert (profile["phone"], profile["displayName"]) == (
        "+380 67 000 00 00",
        owner.user.display_name,
    )


def test_profile_update_cannot_change_the_role(resident):
    assert resident.patch("/me", {"role": "manager"}).json["role"] == "resident"


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (200, 200), (201, 422)])
def test_display_name_length_limit(owner, length, expected_status):
    assert owner.patch("/me", {"displayName": "я" * length}).status_code == expected_status
