from sadyba.core.db.database import db
from sadyba.features.accounts.sessions import create_session
from tests.features.accounts.factories import create_invite
from tests.support.access import EVERYONE, AccessCase

INVITERS = ("owner", "manager")


def create_house_invite(community):
    return create_invite(community.house)


def create_owner_session(community):
    session = create_session(community.owner.user)
    db.session.commit()
    return session


CASES = [
    AccessCase("signOut", EVERYONE),
    AccessCase("getProfile", ("owner",), lambda community: community.owner),
    AccessCase("updateProfile", EVERYONE, build_request=lambda _record: {"json": {}}),
    AccessCase(
        "requestEmailChange",
        EVERYONE,
        build_request=lambda _record: {"json": {"email": "new@sadyba.test"}},
    ),
    AccessCase(
        "verifyEmailChange",
        ("owner",),
        lambda community: community.owner,
        build_request=lambda owner: {"json": {"email": owner.user.email, "code": "123456"}},
    ),
    AccessCase("listSessions", ("owner",), create_owner_session),
    AccessCase("signOutSession", ("owner",), create_owner_session),
    AccessCase("signOutOtherSessions", EVERYONE),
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
