from sadyba.core.access import Role
from tests.features.accounts.factories import build_verification
from tests.features.households.factories import join_house
from tests.support.client import ApiClient, sign_in
from tests.support.factories import UserFactory


def print_slip(manager):
    [slip] = manager.post("/houses/owner-invites").json["invites"]
    return slip["code"]


def use_invite(invite_code):
    return ApiClient().post("/auth/verify", build_verification("new@sadyba.test", invite_code))


def test_slip_ends_when_an_owner_joins_by_another_code(house, manager):
    slip_code = print_slip(manager)
    owner = join_house(manager, house)
    join_house(manager, house, "son@sadyba.test", "resident")
    manager.delete(f"/members/{owner.get('/me').json['id']}")

    assert use_invite(slip_code).json["code"] == "invite_expired"


def test_sheet_has_a_working_slip_after_the_last_member_leaves(resident, manager):
    print_slip(manager)
    resident.delete("/me")

    assert use_invite(print_slip(manager)).status_code == 200


def test_slip_works_after_its_manager_is_removed(town, manager):
    colleague = sign_in(UserFactory(town=town, role=Role.MANAGER))
    slip_code = print_slip(colleague)

    manager.delete(f"/members/{colleague.id}")

    assert use_invite(slip_code).status_code == 200


def test_removed_manager_cannot_return_by_their_own_invite(town, manager):
    colleague = sign_in(UserFactory(town=town, role=Role.MANAGER))
    invite_code = colleague.post("/invites", {"role": "manager"}).json["code"]

    manager.delete(f"/members/{colleague.id}")

    assert use_invite(invite_code).json["code"] == "invite_expired"
