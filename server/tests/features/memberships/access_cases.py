from tests.features.accounts.factories import create_invite
from tests.support.access import EVERYONE, AccessCase
from tests.support.factories import HouseFactory, TownFactory


def build_join_request(_record):
    return {"json": {"inviteCode": create_invite(HouseFactory(town=TownFactory())).code}}


CASES = [
    AccessCase("listMemberships", ("owner",), lambda community: community.owner),
    AccessCase("addMembership", EVERYONE, build_request=build_join_request),
    AccessCase("leaveMembership", ("resident",), lambda community: community.resident),
]
