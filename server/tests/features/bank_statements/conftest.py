import pytest

from tests.features.bank_accounts.factories import BankAccountFactory
from tests.support.factories import HouseFactory


@pytest.fixture
def bank_account(town):
    return BankAccountFactory(town=town)


@pytest.fixture
def second_house(town):
    return HouseFactory(town=town, number="7")
