"""The functions that other features call."""

from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.features.accounts.authentication import require_actor
from sadyba.features.accounts.sessions import create_session
from sadyba.features.ledger.balances import get_balance
from sadyba.features.ledger.charges import NewCharge, correct_charges, create_charges
from sadyba.features.ledger.models import Bill, PaymentMethod, Utility
from sadyba.features.ledger.postings import NewPayment, post_payments
from sadyba.features.ledger.schemas import CalculationTerm


@pytest.fixture
def actor(manager):
    return require_actor(create_session(manager.user).id)


def build_charge(house, **fields):
    values = {"utility": Utility.OTHER, "label": "Mowing", "period": "2027-04", "amount": 100}
    return NewCharge(house=house, due_date=date(2027, 5, 20), **values | fields)


def test_orders_can_charge_one_service_twice_in_a_month(actor, house):
    create_charges(actor, [build_charge(house, order_id=uuid4()) for _index in range(2)])

    assert get_balance(house.household_id) == 200


def test_payment_with_a_stored_id_is_skipped(actor, house):
    payment = NewPayment(
        house=house, amount=70, method=PaymentMethod.BANK, paid_on=date(2026, 1, 5)
    )

    assert post_payments(actor, [payment, payment]) == [payment.id]
    assert post_payments(actor, [payment]) == []


def test_new_amount_clears_the_calculation(actor, manager, house):
    charge = build_charge(house, calculation=[CalculationTerm(quantity=1, unit=None, rate=1)])
    create_charges(actor, [charge])

    correct_charges(actor, {charge.id: {"amount": 50}})

    assert db.session.scalar(select(Bill.calculation)) is None
