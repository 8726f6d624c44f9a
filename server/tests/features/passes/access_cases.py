from tests.features.passes.factories import PassFactory
from tests.support.access import HOUSE_12, RESIDENTS, AccessCase

READERS = (*HOUSE_12, "guard")


def create_pass(community):
    return PassFactory(issuer=community.owner.user)


CASES = [
    AccessCase("listPasses", READERS, create_pass),
    AccessCase(
        "createPass",
        RESIDENTS,
        build_request=lambda _record: {"json": {"type": "one_time", "guestName": "A"}},
    ),
    AccessCase("getPass", READERS, create_pass),
    AccessCase(
        "updatePass", HOUSE_12, create_pass, build_request=lambda _pass: {"json": {"plate": "AA 1"}}
    ),
    AccessCase("revokePass", HOUSE_12, create_pass),
    AccessCase(
        "lookUpPass",
        ("guard",),
        create_pass,
        build_request=lambda guest_pass: {"json": {"code": guest_pass.code}},
        is_record_in_request=True,
    ),
    AccessCase(
        "createPassEntry", ("guard",), create_pass, build_request=lambda _pass: {"json": {}}
    ),
]
