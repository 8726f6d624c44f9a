from uuid import UUID

from sqlalchemy import ColumnElement, any_, exists, func, select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, fetch_page
from sadyba.core.db.queries import AnySelect, build_json_array, fetch_one, load_record, select_count
from sadyba.features.bank_statements.models import (
    BankPosting,
    BankTransaction,
    BankTransactionStatus,
    IgnoredPayer,
)
from sadyba.features.bank_statements.schemas import (
    BankTransactionQuery,
    BankTransactionResponse,
)
from sadyba.features.ledger.balances import IS_RECEIVED
from sadyba.features.ledger.models import Payment
from sadyba.features.towns.models import House

IS_UNMATCHED = BankTransaction.status == BankTransactionStatus.UNMATCHED


def select_unmatched_count(actor: Actor) -> ColumnElement[int]:
    return select_count(BankTransaction.town_id == actor.town_id, IS_UNMATCHED)


def select_transactions(actor: Actor) -> AnySelect:
    house_columns = (House.id.label("house_id"), House.address.label("house_number"))
    suggestions = (
        select(*house_columns)
        .where(House.id == any_(BankTransaction.suggested_house_ids))
        .order_by(func.array_position(BankTransaction.suggested_house_ids, House.id))
    )
    payments = (
        select(Payment.id, Payment.amount, *house_columns)
        .join_from(BankPosting, Payment)
        .join(House, House.id == Payment.house_id)
        .where(BankPosting.transaction_id == BankTransaction.id, IS_RECEIVED)
        .order_by(House.sort_key)
    )
    is_payer_ignored = exists().where(
        IgnoredPayer.town_id == actor.town_id, IgnoredPayer.payer_key == BankTransaction.payer_key
    )
    return select(
        BankTransaction.id,
        BankTransaction.status,
        BankTransaction.reason,
        BankTransaction.paid_on,
        BankTransaction.amount,
        (BankTransaction.amount - BankTransaction.posted_amount).label("unposted_amount"),
        BankTransaction.purpose,
        BankTransaction.payer_name,
        BankTransaction.payer_iban,
        BankTransaction.closed_account_id,
        BankTransaction.similar_payment_id,
        is_payer_ignored.label("is_payer_ignored"),
        build_json_array(suggestions.correlate(BankTransaction)).label("suggestions"),
        build_json_array(payments.correlate(BankTransaction)).label("payments"),
    ).where(BankTransaction.town_id == actor.town_id)


def list_transactions(actor: Actor, query: BankTransactionQuery) -> Page[BankTransactionResponse]:
    statement = select_transactions(actor)
    if query.status:
        statement = statement.where(BankTransaction.status == query.status)
    return fetch_page(
        Page[BankTransactionResponse],
        statement,
        [BankTransaction.paid_on, BankTransaction.id],
        query,
    )


def get_transaction(actor: Actor, transaction_id: UUID) -> BankTransactionResponse:
    statement = select_transactions(actor).where(BankTransaction.id == transaction_id)
    return fetch_one(BankTransactionResponse, statement)


def load_transaction(actor: Actor, transaction_id: UUID) -> BankTransaction:
    return load_record(
        BankTransaction,
        BankTransaction.id == transaction_id,
        BankTransaction.town_id == actor.town_id,
    )
