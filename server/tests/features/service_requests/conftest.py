import pytest

from sadyba.core.access import Role
from tests.features.service_requests.factories import create_request
from tests.support.client import sign_in
from tests.support.factories import UserFactory


@pytest.fixture
def service_request(owner):
    return create_request(owner)


@pytest.fixture
def second_manager(town):
    return sign_in(UserFactory(town=town, role=Role.MANAGER))
