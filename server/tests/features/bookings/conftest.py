import pytest

from tests.features.bookings.factories import NOW, FacilityFactory


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def facility(town):
    return FacilityFactory(town=town)
