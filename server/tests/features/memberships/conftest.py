import pytest

from sadyba.core.access import Role
from tests.support.community import Community
from tests.support.factories import UserFactory


@pytest.fixture
def other_community():
    community = Community()
    community.town.name = "Лісове Озеро"
    return community


@pytest.fixture
def resident_elsewhere(resident, other_community):
    """The session of `resident`, acting as their membership in another town's house 12."""
    user = UserFactory(account=resident.user.account, house=other_community.house)
    return resident.select_membership(user)


@pytest.fixture
def resident_next_door(resident, community):
    """The session of `resident`, acting as their membership in house 14 of the same town."""
    user = UserFactory(account=resident.user.account, house=community.neighbour_house)
    return resident.select_membership(user)


@pytest.fixture
def resident_as_guard(resident, town):
    user = UserFactory(account=resident.user.account, town=town, role=Role.GUARD)
    return resident.select_membership(user)
