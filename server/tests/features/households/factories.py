from sadyba.core.access import Role
from tests.features.accounts.factories import build_verification
from tests.support.client import ApiClient, sign_in
from tests.support.factories import UserFactory


def join_house(manager, house, email="buyer@sadyba.test", role="owner"):
    """Invite `email` to `house` and return the new member's client."""
    invite = manager.post("/invites", {"role": role, "houseId": house.id}).json
    response = ApiClient().post("/auth/verify", build_verification(email, invite["code"]))
    assert response.status_code == 200, response.json
    return ApiClient(response.json["token"])


def list_numbers(client, **query):
    return [house["number"] for house in client.list_items("/houses", **query)]


def list_addresses(client, **query):
    return [house["address"] for house in client.list_items("/houses", **query)]


def sell_house(manager, house, **buyer_fields):
    """Transfer `house` and return the client of its next owner."""
    response = manager.post(f"/houses/{house.id}/transfer")
    assert response.status_code == 200, response.json
    return sign_in(UserFactory(house=house, role=Role.OWNER, **buyer_fields))
