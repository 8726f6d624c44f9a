import pytest

from sadyba.core.access import Role
from tests.features.service_requests.factories import (
    assign_request,
    create_request,
)
from tests.support.client import sign_in
from tests.support.factories import UserFactory


@pytest.fixture
def service_request(owner):
    return create_request(owner)


@pytest.fixture
def second_manager(town):
    return sign_in(UserFactory(town=town, role=Role.MANAGER))


@pytest.fixture
def assigned_request(service_request, manager, technician):
    assign_request(manager, service_request, technician.id)
    return service_request
