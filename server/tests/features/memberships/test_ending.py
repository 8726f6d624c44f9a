from functools import partial

import pytest
from sqlalchemy import select

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.features.accounts.models import Account
from tests.features.households.factories import sell_house
from tests.features.posts.factories import PostFactory
from tests.features.service_orders.factories import ServiceItemFactory, ServiceOrderFactory
from tests.features.service_requests.factories import create_request
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import UserFactory


def remove_member(manager, client):
    return manager.delete(f"/members/{client.id}")


def list_author_names(manager, request):
    return [message["authorName"] for message in manager.list_items(f"{request.path}/messages")]


def test_ending_one_membership_leaves_the_others(resident, resident_elsewhere, manager):
    remove_member(manager, resident)

    statuses = [client.get("/me").status_code for client in (resident, resident_elsewhere)]
    assert statuses == [403, 200]


def test_list_opens_after_the_signed_in_membership_has_ended(resident, resident_elsewhere, manager):
    remove_member(manager, resident)

    assert [item["id"] for item in resident.list_items("/me/memberships")] == [
        str(resident_elsewhere.id)
    ]


def test_401_after_the_last_membership_says_why(house, resident, manager):
    sell_house(manager, house)

    response = resident.get("/me")

    assert (response.status_code, response.json["code"], response.json["message"]) == (
        401,
        "no_memberships",
        "Your house has passed to a new owner.",
    )


def test_concurrent_removals_in_two_towns_delete_the_account(
    resident, resident_elsewhere, manager, other_community
):
    email = resident.user.email

    run_concurrently(
        [
            partial(remove_member, manager, resident),
            partial(remove_member, other_community.manager, resident_elsewhere),
        ]
    )

    assert db.session.scalar(select(Account).filter_by(email=email)) is None


def test_former_town_no_longer_sees_the_phone(town, house, resident, resident_elsewhere, manager):
    resident.patch("/me", {"phone": "+380670000000"})
    order = ServiceOrderFactory(
        service=ServiceItemFactory(town=town), house=house, user=resident.user
    )
    assert manager.get(f"/service-orders/{order.id}").json["userPhone"] == "+380670000000"

    remove_member(manager, resident)

    assert manager.get(f"/service-orders/{order.id}").json["userPhone"] is None


def test_former_town_keeps_the_name_that_it_knew(resident, resident_elsewhere, manager):
    resident.patch("/me", {"displayName": "Олена"})
    request = create_request(resident)
    remove_member(manager, resident)

    resident_elsewhere.patch("/me", {"displayName": "Тарас"})

    assert list_author_names(manager, request) == ["Олена"]


def test_leaving_can_be_retried(resident, resident_elsewhere):
    path = f"/me/memberships/{resident.id}"

    assert [resident.delete(path).status_code for _index in range(2)] == [204, 204]


def test_owner_with_other_members_cannot_leave(owner, resident):
    assert owner.delete(f"/me/memberships/{owner.id}").json["code"] == "owner_has_members"


def test_deleting_the_account_ends_every_membership(resident, resident_elsewhere, other_community):
    resident.delete("/me")

    assert other_community.manager.list_items("/members", houseId=other_community.house.id) == []


def test_deletion_that_one_town_refuses_ends_nothing(resident, other_community):
    UserFactory(account=resident.user.account, town=other_community.town, role=Role.MANAGER)

    response = resident.delete("/me")

    assert response.json["message"].startswith("Лісове Озеро. The town needs")
    assert len(resident.list_items("/me/memberships")) == 2


def test_deletion_erases_the_posts_of_a_membership_that_had_ended(
    resident, resident_elsewhere, manager
):
    PostFactory(author=resident.user)
    remove_member(manager, resident)

    resident_elsewhere.delete("/me")

    assert manager.list_items("/posts") == []


@pytest.mark.parametrize(
    ("language", "expected_name"), [("uk", "Видалений акаунт"), ("en", "Deleted account")]
)
def test_deleted_name_is_in_the_readers_language(town, resident, manager, language, expected_name):
    request = create_request(resident)
    resident.delete("/me")
    # The first read fills the statement cache in another reader's language.
    list_author_names(manager, request)
    reader = sign_in(UserFactory(town=town, role=Role.MANAGER, language=language))

    assert list_author_names(reader, request) == [expected_name]
