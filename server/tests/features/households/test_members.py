from functools import partial

from sqlalchemy import select

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.core.messaging.realtime import get_household_room, get_role_room
from sadyba.features.accounts.models import User
from tests.features.accounts.factories import create_invite
from tests.features.households.factories import join_house
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import UserFactory
from tests.support.live_server import wait_until
from tests.support.locks import commit_once_blocked


def list_member_ids(client, **query):
    return [member["id"] for member in client.list_items("/members", **query)]


def get_role(client):
    return client.get("/me").json["role"]


def test_owner_lists_the_household_in_joining_order(owner, resident, neighbour):
    assert list_member_ids(owner) == [str(owner.id), str(resident.id)]


def test_resident_lists_only_themselves(owner, resident):
    assert list_member_ids(resident) == [str(resident.id)]


def test_manager_filters_members_by_house(house, owner, neighbour, manager):
    assert list_member_ids(manager, houseId=house.id) == [str(owner.id)]


def test_manager_filters_staff(owner, manager, guard):
    assert list_member_ids(manager, isStaff="true") == [str(manager.id), str(guard.id)]


def test_removed_member_is_not_listed(owner, resident):
    owner.delete(f"/members/{resident.id}")

    assert list_member_ids(owner) == [str(owner.id)]


def test_removed_member_gets_401_on_every_device(owner, resident):
    second_device = sign_in(resident.user)

    owner.delete(f"/members/{resident.id}")

    assert [client.get("/me").status_code for client in (resident, second_device)] == [401, 401]


def test_removal_closes_the_socket(owner, resident, connect_socket):
    socket = connect_socket(resident)

    owner.delete(f"/members/{resident.id}")

    assert wait_until(lambda: not socket.connected)


def test_removal_clears_email_and_phone(owner, resident):
    resident.patch("/me", {"phone": "+380670000000"})

    owner.delete(f"/members/{resident.id}")

    assert (resident.user.email, resident.user.phone) == (None, None)


def test_removed_member_joins_again_with_a_new_invite(house, resident, manager):
    email = resident.user.email
    manager.delete(f"/members/{resident.id}")

    assert join_house(manager, house, email, "resident").get("/me").json["email"] == email


def test_removal_revokes_the_unused_invites_of_the_member(house, owner, resident, manager):
    owner.post("/invites", {"role": "resident"})
    manager.post("/invites", {"role": "resident", "houseId": house.id})

    manager.delete(f"/members/{owner.id}")

    assert [invite["status"] for invite in manager.list_items("/invites")] == ["active", "revoked"]


def test_invites_issued_during_a_removal_do_not_survive_it(owner, manager):
    create_invites = [partial(owner.post, "/invites", {"role": "resident"})] * 4

    removal, *_responses = run_concurrently(
        [partial(manager.delete, f"/members/{owner.id}"), *create_invites]
    )

    assert removal.status_code == 204
    assert manager.list_items("/invites", isActive="true") == []


def test_removal_is_published_to_the_household_and_managers(house, owner, resident, socket_events):
    owner.delete(f"/members/{resident.id}")

    [rooms] = [event.rooms for event in socket_events if event.name == "member:changed"]
    assert set(rooms) == {
        get_role_room(house.town_id, Role.ACCOUNTANT),
        get_role_room(house.town_id, Role.MANAGER),
        get_household_room(house.household_id),
    }


def test_owner_with_other_members_cannot_remove_themselves(owner, resident):
    assert owner.delete(f"/members/{owner.id}").json["code"] == "owner_has_members"


def test_manager_removes_a_guard(manager, guard):
    assert manager.delete(f"/members/{guard.id}").status_code == 204


def test_last_manager_cannot_be_removed(manager):
    response = manager.delete(f"/members/{manager.id}")

    assert (response.status_code, response.json["code"]) == (409, "last_manager")


def test_two_managers_removing_each_other_leave_one(town, manager):
    colleague = sign_in(UserFactory(town=town, role=Role.MANAGER))

    responses = run_concurrently(
        [
            partial(manager.delete, f"/members/{colleague.id}"),
            partial(colleague.delete, f"/members/{manager.id}"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 401]


def test_two_managers_deleting_their_accounts_leave_one(town, manager):
    colleague = sign_in(UserFactory(town=town, role=Role.MANAGER))

    responses = run_concurrently([partial(client.delete, "/me") for client in (manager, colleague)])

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_owner_hands_over_ownership(owner, resident):
    owner.post(f"/members/{resident.id}/ownership")

    assert (get_role(owner), get_role(resident)) == ("resident", "owner")


def test_repeated_handover_succeeds(owner, resident):
    owner.post(f"/members/{resident.id}/ownership")

    assert owner.post(f"/members/{resident.id}/ownership").status_code == 204


def test_manager_assigning_the_current_owner_changes_nothing(owner, manager):
    manager.post(f"/members/{owner.id}/ownership")

    assert get_role(owner) == "owner"


def test_resident_cannot_make_themselves_the_owner(resident):
    assert resident.post(f"/members/{resident.id}/ownership").status_code == 403


def test_staff_cannot_become_an_owner(manager, guard):
    assert manager.post(f"/members/{guard.id}/ownership").status_code == 409


def test_assigning_an_owner_revokes_the_owner_invites(house, resident, manager):
    invite = create_invite(house, Role.OWNER)

    manager.post(f"/members/{resident.id}/ownership")

    assert manager.get(f"/invites/{invite.id}").json["status"] == "revoked"


def test_concurrent_handovers_by_one_owner_apply_once(house, owner):
    paths = [f"/members/{user.id}/ownership" for user in UserFactory.create_batch(2, house=house)]

    responses = run_concurrently([partial(owner.post, path) for path in paths])

    assert sorted(response.status_code for response in responses) == [204, 404]


def test_removal_erases_a_phone_that_was_added_while_it_waited(resident, manager):
    path = f"/members/{resident.id}"
    resident.user.account.phone = "+380501234567"
    db.session.flush()

    commit_once_blocked(lambda: manager.delete(path))

    assert db.session.scalar(select(User.phone).filter_by(id=resident.id)) is None
