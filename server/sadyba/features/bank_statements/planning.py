"""Decides for each new credit whether it is posted, ignored or left to a person."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_day_start
from sadyba.features.bank_statements.models import (
    BankPosting,
    BankTransaction,
    BankTransactionStatus,
    IgnoredPayer,
    UnmatchedReason,
)
from sadyba.features.bank_statements.payers import PayerIndex, build_payer_key
from sadyba.features.bank_statements.purposes import PurposeMatch, PurposeMatcher
from sadyba.features.bank_statements.rows import Credit
from sadyba.features.ledger.balances import IS_ACTIVE_ADJUSTMENT, IS_RECEIVED
from sadyba.features.ledger.models import (
    Adjustment,
    AdjustmentReason,
    ClosedAccount,
    Payment,
    PaymentMethod,
)
from sadyba.features.towns.models import House

# The office often dates a payment by the day on which it saw the receipt.
SIMILAR_PAYMENT_WINDOW = timedelta(days=10)
MAX_SUGGESTION_COUNT = 5


@dataclass
class Decision:
    credit: Credit
    id: UUID = field(default_factory=uuid4)
    status: BankTransactionStatus = BankTransactionStatus.UNMATCHED
    reason: UnmatchedReason | None = None
    # Set if the credit is posted.
    house: House | None = None
    suggested_house_ids: list[UUID] = field(default_factory=list)
    closed_account_id: UUID | None = None
    similar_payment_id: UUID | None = None


def get_uncertainty_reason(match: PurposeMatch) -> UnmatchedReason:
    if len(match.candidates) > 1:
        return UnmatchedReason.SEVERAL_HOUSES
    return UnmatchedReason.UNCERTAIN_HOUSE if match.candidates else UnmatchedReason.NO_HOUSE


def load_manual_payments(town_id: UUID, first_day: date) -> dict[tuple[UUID, int], list[Payment]]:
    """Return, by house and amount, the payments recorded by hand that no credit accounts for."""
    is_accounted_for = exists().where(
        BankTransaction.similar_payment_id == Payment.id,
        BankTransaction.status == BankTransactionStatus.IGNORED,
    )
    statement = select(Payment).where(
        Payment.town_id == town_id,
        Payment.paid_on >= first_day - SIMILAR_PAYMENT_WINDOW,
        Payment.method != PaymentMethod.ONLINE,
        IS_RECEIVED,
        ~exists().where(BankPosting.payment_id == Payment.id),
        ~is_accounted_for,
    )
    payments = defaultdict(list)
    for payment in db.session.scalars(statement):
        payments[payment.house_id, payment.amount].append(payment)
    return payments


def load_opening_days(town_id: UUID) -> dict[UUID, date]:
    """Return the day of each house's opening balance, which includes all earlier payments."""
    statement = select(Adjustment.house_id, func.max(Adjustment.effective_on)).where(
        Adjustment.town_id == town_id,
        Adjustment.reason == AdjustmentReason.OPENING_BALANCE,
        IS_ACTIVE_ADJUSTMENT,
    )
    rows = db.session.execute(statement.group_by(Adjustment.house_id))
    return {row.house_id: row.max for row in rows}


class ImportPlanner:
    def __init__(self, actor: Actor, credit_rows: Sequence[Credit]) -> None:
        self.credit_rows, self.timezone = credit_rows, actor.timezone
        first_day = min((credit.paid_on for credit in credit_rows), default=actor.today)
        houses = db.session.scalars(select(House).where(House.town_id == actor.town_id)).all()
        self.matcher = PurposeMatcher(houses)
        self.payers = PayerIndex(actor.town_id, houses, credit_rows)
        self.manual_payments = load_manual_payments(actor.town_id, first_day)
        self.opening_days = load_opening_days(actor.town_id)
        # A house that opened with a balance of zero has no adjustment.
        self.town_opening_day = min(self.opening_days.values(), default=date.min)
        ignored_keys = select(IgnoredPayer.payer_key).where(IgnoredPayer.town_id == actor.town_id)
        self.ignored_payer_keys = set(db.session.scalars(ignored_keys))
        self.closed_accounts = db.session.scalars(
            select(ClosedAccount)
            .where(ClosedAccount.town_id == actor.town_id)
            .where(ClosedAccount.created_at >= get_day_start(first_day, actor.timezone))
            .order_by(ClosedAccount.created_at)
        ).all()

    def find_similar_payment_id(self, credit: Credit, house_ids: Sequence[UUID]) -> UUID | None:
        for house_id in house_ids:
            for payment in self.manual_payments.get((house_id, credit.amount), []):
                if (
                    payment.paid_on
                    and abs(payment.paid_on - credit.paid_on) <= SIMILAR_PAYMENT_WINDOW
                ):
                    return payment.id
        return None

    def find_closed_account_id(self, credit: Credit, house: House) -> UUID | None:
        for account in self.closed_accounts:
            if (
                account.house_id == house.id
                and credit.paid_on <= account.created_at.astimezone(self.timezone).date()
            ):
                return account.id
        return None

    def decide_named_house(self, credit: Credit, house: House) -> Decision:
        decision = Decision(
            credit,
            suggested_house_ids=[house.id],
            closed_account_id=self.find_closed_account_id(credit, house),
            similar_payment_id=self.find_similar_payment_id(credit, [house.id]),
        )
        if decision.similar_payment_id:
            decision.reason = UnmatchedReason.POSSIBLE_DUPLICATE
        elif decision.closed_account_id:
            decision.reason = UnmatchedReason.HOUSE_SOLD
        elif credit.paid_on < self.opening_days.get(house.id, self.town_opening_day):
            decision.reason = UnmatchedReason.BEFORE_OPENING
        elif house.archived_at:
            decision.reason = UnmatchedReason.ARCHIVED_HOUSE
        else:
            decision.status, decision.house = BankTransactionStatus.POSTED, house
            self.payers.add_posting(credit.payer_iban, house.id)
        return decision

    def decide_credit(self, credit: Credit) -> Decision:
        if build_payer_key(credit) in self.ignored_payer_keys:
            return Decision(credit, status=BankTransactionStatus.IGNORED)
        match = self.matcher.match_purpose(credit.purpose)
        if match.is_certain:
            return self.decide_named_house(credit, match.candidates[0])
        house_ids = [house.id for house in match.candidates] + self.payers.list_house_ids(credit)
        return Decision(
            credit,
            reason=get_uncertainty_reason(match),
            suggested_house_ids=list(dict.fromkeys(house_ids))[:MAX_SUGGESTION_COUNT],
            similar_payment_id=self.find_similar_payment_id(credit, house_ids),
        )

    def list_decisions(self) -> list[Decision]:
        return [self.decide_credit(credit) for credit in iterate_cooperatively(self.credit_rows)]
