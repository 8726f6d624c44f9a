from collections.abc import Sequence
from uuid import UUID

from sadyba.core.access import Actor
from sadyba.core.db.bulk import insert_rows
from sadyba.features.bank_statements.models import BankPosting
from sadyba.features.ledger.postings import NewPayment, post_payments


def post_credits(actor: Actor, postings: Sequence[tuple[UUID, NewPayment]]) -> None:
    """Post each payment, and link it to the transaction with the id beside it."""
    post_payments(actor, [payment for _transaction_id, payment in postings])
    rows = [{"transaction_id": value, "payment_id": payment.id} for value, payment in postings]
    insert_rows(BankPosting, rows)
