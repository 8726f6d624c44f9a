"""A town with one signed-in client for each role."""

from functools import cached_property

import pytest

from sadyba.core.access import Role
from tests.support.client import ApiClient, sign_in
from tests.support.factories import HouseFactory, TownFactory, UserFactory


class Community:
    """`owner` and `resident` live in house 12; `neighbour` owns house 14."""

    def __init__(self):
        self.town = TownFactory()
        self.house = HouseFactory(town=self.town, number="12")

    @cached_property
    def neighbour_house(self):
        return HouseFactory(town=self.town, number="14")

    @cached_property
    def owner(self):
        return sign_in(UserFactory(house=self.house, role=Role.OWNER))

    @cached_property
    def resident(self):
        return sign_in(UserFactory(house=self.house))

    @cached_property
    def neighbour(self):
        return sign_in(UserFactory(house=self.neighbour_house, role=Role.OWNER))

    @cached_property
    def manager(self):
        return sign_in(UserFactory(town=self.town, role=Role.MANAGER))

    @cached_property
    def guard(self):
        return sign_in(UserFactory(town=self.town, role=Role.GUARD))

    @cached_property
    def accountant(self):
        return sign_in(UserFactory(town=self.town, role=Role.ACCOUNTANT))

    @cached_property
    def technician(self):
        return sign_in(UserFactory(town=self.town, role=Role.TECHNICIAN))


@pytest.fixture
def community():
    return Community()


@pytest.fixture
def anonymous():
    return ApiClient()


@pytest.fixture
def town(community):
    return community.town


@pytest.fixture
def house(community):
    return community.house


@pytest.fixture
def owner(community):
    return community.owner


@pytest.fixture
def resident(community):
    return community.resident


@pytest.fixture
def neighbour(community):
    return community.neighbour


@pytest.fixture
def manager(community):
    return community.manager


@pytest.fixture
def guard(community):
    return community.guard


@pytest.fixture
def accountant(community):
    return community.accountant


@pytest.fixture
def technician(community):
    return community.technician
