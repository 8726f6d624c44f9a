from tests.features.accounts.factories import create_invite
from tests.support.access import EVERYONE, AccessCase

INVITERS = ("owner", "manager")


def create_house_invite(community):
    return create_invite(community.house)


CASES = [
    AccessCase("signOut", EVERYONE),
    AccessCase("getProfile", ("owner",), lambda community: community.owner),
    AccessCase("updateProfile", EVERYONE, build_request=lambda _record: {"json": {}}),
    AccessCase("listInvites", INVITERS, create_house_invite),
    AccessCase("getInvite", INVITERS, create_house_invite),
    AccessCase("revokeInvite", INVITERS, create_house_invite),
    AccessCase(
        "createInvite",
        INVITERS,
        lambda community: community.house,
        build_request=lambda house: {"json": {"role": "resident", "houseId": house.id}},
        is_record_in_request=True,
    ),
]
