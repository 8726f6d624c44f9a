from io import BytesIO

from sadyba.core.access import Role
from tests.support.access import EVERYONE, HOUSE_12, AccessCase
from tests.support.factories import HouseFactory, UserFactory

MANAGER = ("manager",)
OFFICE = ("accountant", "manager")
HOUSE_READERS = (*HOUSE_12, "manager", "guard", "accountant")
MEMBER_EDITORS = ("owner", "manager")


def get_house(community):
    return community.house


def create_empty_house(community):
    return HouseFactory(town=community.town)


def create_member(community):
    return UserFactory(house=community.house, role=Role.RESIDENT)


def build_import_request(_record):
    return {"data": {"file": (BytesIO(b"House\n7\n"), "houses.csv")}}


CASES = [
    AccessCase("listHouses", HOUSE_READERS, get_house),
    AccessCase("getHouse", HOUSE_READERS, get_house),
    AccessCase("createHouse", OFFICE, build_request=lambda _record: {"json": {"number": "7"}}),
    AccessCase("updateHouse", OFFICE, get_house, build_request=lambda _house: {"json": {}}),
    AccessCase("deleteHouse", OFFICE, create_empty_house),
    AccessCase("archiveHouse", OFFICE, create_empty_house),
    AccessCase("restoreHouse", OFFICE, create_empty_house),
    AccessCase("importHouses", OFFICE, build_request=build_import_request),
    AccessCase("transferHouse", MANAGER, get_house),
    AccessCase("inviteOwners", MANAGER, get_house),
    AccessCase("listMembers", MEMBER_EDITORS, create_member),
    AccessCase("getMember", MEMBER_EDITORS, create_member),
    AccessCase("removeMember", MEMBER_EDITORS, create_member),
    AccessCase("assignOwner", MEMBER_EDITORS, create_member),
    AccessCase("deleteAccount", EVERYONE),
]
