from datetime import UTC, datetime
from functools import partial

import pytest

from tests.features.sharing.factories import BorrowFactory, SharedItemFactory


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime(2027, 5, 11, 6, tzinfo=UTC), tick=False)


@pytest.fixture
def item(town):
    return SharedItemFactory(town=town)


@pytest.fixture
def create_borrow(item, owner):
    return partial(BorrowFactory, item=item, user=owner.user)
