"""The fixtures of every feature that works on the ledger."""

import pytest

from tests.features.bills.factories import BillFactory, enable_payments, start_payment


@pytest.fixture(autouse=True)
def payment_page(town):
    enable_payments(town)


@pytest.fixture
def bill(house):
    return BillFactory(house=house, amount=1382_40)


@pytest.fixture
def payment(owner, bill):
    """The response to starting an online payment of `bill`."""
    return start_payment(owner, bill).json
