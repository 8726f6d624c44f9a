"""What a person does with an imported credit."""

from collections.abc import Callable
from uuid import UUID, uuid5

from flask_babel import gettext as _
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import db
from sadyba.core.db.idempotency import claim_record_id
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.text.formatting import format_money, format_numeric_day
from sadyba.features.bank_statements.models import (
    BankPosting,
    BankTransaction,
    BankTransactionStatus,
    IgnoredPayer,
)
from sadyba.features.bank_statements.postings import post_credits
from sadyba.features.bank_statements.queries import IS_UNMATCHED, load_transaction
from sadyba.features.bank_statements.schemas import AssignmentCreate, PayerScope
from sadyba.features.ledger.announcements import publish_bill_change
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Payment, PaymentMethod
from sadyba.features.ledger.postings import NewPayment, reverse_payments
from sadyba.features.ledger.queries import resolve_household_id
from sadyba.features.towns.operations import load_house


def record_action(
    actor: Actor, transaction: BankTransaction, action: str, render_outcome: Callable[[], str]
) -> None:
    def render_text() -> str:
        return _(
            "The bank credit of %(amount)s on %(day)s: %(outcome)s",
            amount=format_money(transaction.amount),
            day=format_numeric_day(transaction.paid_on),
            outcome=render_outcome(),
        )

    record_change(actor, AuditChange(f"bank_transaction.{action}", render_text, transaction.id))
    publish_bill_change(actor.town_id, [])


def require_unmatched(transaction: BankTransaction) -> None:
    if transaction.status is not BankTransactionStatus.UNMATCHED:
        raise ConflictError(
            "transaction_resolved", _("Someone has already dealt with this payment.")
        )


def assign_transaction(actor: Actor, transaction_id: UUID, fields: AssignmentCreate) -> None:
    claim = claim_record_id(Payment, actor, f"{transaction_id}:{fields.client_id}")
    if claim.is_retry:
        return
    lock_ledger(actor.town_id)
    transaction = load_transaction(actor, transaction_id)
    require_unmatched(transaction)
    unposted_amount = transaction.amount - transaction.posted_amount
    if sum(part.amount for part in fields.parts) != unposted_amount:
        message = _("The parts must add up to %(amount)s.", amount=format_money(unposted_amount))
        raise InvalidFieldError("parts", message)
    payments = []
    for index, part in enumerate(fields.parts):
        house = load_house(actor, part.house_id)
        payments.append(
            NewPayment(
                id=uuid5(claim.record_id, str(index)) if index else claim.record_id,
                house=house,
                household_id=resolve_household_id(actor, house, part.household_id),
                amount=part.amount,
                method=PaymentMethod.BANK,
                paid_on=transaction.paid_on,
            )
        )
    post_credits(actor, [(transaction.id, payment) for payment in payments])
    transaction.status, transaction.posted_amount = BankTransactionStatus.POSTED, transaction.amount
    addresses = "; ".join(payment.house.address for payment in payments)
    record_action(
        actor, transaction, "assigned", lambda: _("posted to house %(numbers)s", numbers=addresses)
    )


def mark_ignored(actor: Actor, transaction: BankTransaction) -> None:
    transaction.status = BankTransactionStatus.IGNORED
    record_action(actor, transaction, "ignored", lambda: _("ignored"))


def ignore_payer(actor: Actor, transaction: BankTransaction) -> None:
    if transaction.payer_key is None:
        raise InvalidFieldError("appliesToPayer", _("The statement doesn't name this payer."))
    statement = insert(IgnoredPayer).values(town_id=actor.town_id, payer_key=transaction.payer_key)
    if db.session.scalar(statement.on_conflict_do_nothing().returning(IgnoredPayer.id)):
        record_action(
            actor, transaction, "payer_ignored", lambda: _("its payer is ignored from now on")
        )
    unmatched = select(BankTransaction).where(
        BankTransaction.town_id == actor.town_id,
        BankTransaction.payer_key == transaction.payer_key,
        IS_UNMATCHED,
    )
    for other_transaction in db.session.scalars(unmatched).all():
        mark_ignored(actor, other_transaction)


def ignore_transaction(actor: Actor, transaction_id: UUID, scope: PayerScope) -> None:
    lock_ledger(actor.town_id)
    transaction = load_transaction(actor, transaction_id)
    if transaction.status is not BankTransactionStatus.IGNORED:
        require_unmatched(transaction)
        mark_ignored(actor, transaction)
    if scope.applies_to_payer:
        ignore_payer(actor, transaction)


def restore_payer(actor: Actor, transaction: BankTransaction) -> None:
    statement = delete(IgnoredPayer).where(
        IgnoredPayer.town_id == actor.town_id, IgnoredPayer.payer_key == transaction.payer_key
    )
    if db.session.scalar(statement.returning(IgnoredPayer.id)):
        record_action(
            actor, transaction, "payer_restored", lambda: _("its payer is no longer ignored")
        )


def undo_transaction(actor: Actor, transaction_id: UUID, scope: PayerScope) -> None:
    lock_ledger(actor.town_id)
    transaction = load_transaction(actor, transaction_id)
    if transaction.status is BankTransactionStatus.IGNORED:
        transaction.status = BankTransactionStatus.UNMATCHED
        record_action(actor, transaction, "restored", lambda: _("no longer ignored"))
    elif transaction.posted_amount:
        # `release_posting` updates the transaction.
        postings = select(BankPosting.payment_id).where(
            BankPosting.transaction_id == transaction.id
        )
        reverse_payments(actor, db.session.scalars(postings).all())
        record_action(actor, transaction, "undone", lambda: _("its posting was undone"))
    if scope.applies_to_payer:
        restore_payer(actor, transaction)
