"""A database of release 0.2.0 gets the balances that its users saw."""

from pathlib import Path

import pytest
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from sadyba.core.db.queries import select_count
from sadyba.features.ledger.balances import select_balance
from sadyba.features.ledger.models import Bill, ClosedAccount, Payment
from sadyba.features.ledger.statements import build_entries
from sadyba.features.ledger.status import match_pending_bills
from sadyba.features.payments.models import PaymentConfirmation
from sadyba.features.towns.models import House
from tests.features.ledger.invariants import assert_ledger_is_consistent
from tests.support.migrations import restore_released_database, run_migration_command

# Adds to the sample town what it lacks, as 0.2.0 stored it.
HISTORY = Path(__file__).with_name("released_history.sql").read_text()
OPEN_AMOUNTS = """
    SELECT household_id, sum(amount) FILTER (WHERE paid_at IS NULL AND voided_at IS NULL)
    FROM bills GROUP BY household_id
"""


@pytest.fixture(scope="module")
def upgrade(base_settings):
    """Each household's open amount before the upgrade, and a session on the upgraded database."""
    settings = base_settings.model_copy()
    with restore_released_database(settings, "0002") as engine:
        with engine.begin() as connection:
            connection.exec_driver_sql(HISTORY)
            open_amounts = {
                key: amount or 0 for key, amount in connection.execute(text(OPEN_AMOUNTS))
            }
        assert run_migration_command(settings, "upgrade") == 0
        with Session(engine) as session:
            yield open_amounts, session


@pytest.fixture
def session(upgrade):
    return upgrade[1]


def test_each_balance_is_what_was_open(upgrade):
    open_amounts, session = upgrade

    assert {
        key: session.scalar(select(select_balance(key))) for key in open_amounts
    } == open_amounts
    assert any(open_amounts.values())


def test_allocations_are_consistent(session):
    assert_ledger_is_consistent(session)


def test_sellers_account_is_closed_and_forwards_to_the_buyer(session):
    account = session.scalars(select(ClosedAccount)).one()

    house = session.get(House, account.house_id)
    assert (house.number, account.successor_id) == ("12", house.household_id)
    assert account.owner_id is not None


def test_only_bills_with_an_open_checkout_are_pending(session):
    pending_bills = select(Bill.label).where(match_pending_bills(), Bill.label.is_not(None))

    assert session.scalars(pending_bills).all() == ["declined retry"]


def test_checkout_that_was_released_is_expired(session):
    assert session.scalar(select(Payment.status).where(Payment.note == "released")) == "expired"


def test_undone_payment_has_an_entry_and_its_reversal(session):
    entries = build_entries("Europe/Kyiv").c

    amounts = session.scalars(select(entries.amount).where(entries.note == "undone"))

    assert sorted(amounts) == [-700, 700]


def test_open_review_stays_open(session):
    assert session.scalar(select(select_count(PaymentConfirmation.match_open_reviews()))) == 1
