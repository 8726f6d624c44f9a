from datetime import UTC, datetime, timedelta

import pytest

from sadyba.features.memberships.tasks import end_expired_memberships
from tests.features.accounts.factories import build_verification
from tests.support.client import ApiClient
from tests.support.recorders import run_periodic_task

# Midnight in Kyiv after 20 May, when it is UTC+3.
END = datetime(2027, 5, 20, 21, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(END - timedelta(days=5), tick=False)


def create_invite(client, **fields):
    return client.post("/invites", {"role": "resident", "endDate": "2027-05-20", **fields})


@pytest.fixture
def tenant(owner, anonymous):
    body = build_verification("tenant@sadyba.test", create_invite(owner).json["code"])
    return ApiClient(anonymous.post("/auth/verify", body).json["token"])


def test_membership_has_the_end_date_of_its_invite(tenant):
    assert tenant.list_items("/me/memberships")[0]["endDate"] == "2027-05-20"


@pytest.mark.parametrize(("seconds_left", "expected_status"), [(1, 200), (0, 401)])
def test_access_ends_with_the_last_day(tenant, time_machine, seconds_left, expected_status):
    time_machine.move_to(END - timedelta(seconds=seconds_left))

    assert tenant.get("/me").status_code == expected_status


def test_periodic_task_removes_the_tenant(tenant, owner, time_machine):
    time_machine.move_to(END)

    run_periodic_task(end_expired_memberships)

    assert [member["id"] for member in owner.list_items("/members")] == [str(owner.id)]


def test_tenant_who_becomes_the_owner_stays(tenant, owner, time_machine):
    owner.post(f"/members/{tenant.get('/me').json['id']}/ownership")

    time_machine.move_to(END)

    assert tenant.get("/me").status_code == 200


def test_unused_invite_expires_with_its_end_date(owner):
    assert datetime.fromisoformat(create_invite(owner).json["expiresAt"]) == END


def test_past_end_date_returns_422(owner):
    assert list(create_invite(owner, endDate="2027-05-14").json["fields"]) == ["endDate"]


def test_end_date_of_another_role_returns_422(manager):
    assert list(create_invite(manager, role="guard").json["fields"]) == ["endDate"]
