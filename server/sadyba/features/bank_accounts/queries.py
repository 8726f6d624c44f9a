from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, exists, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.errors import ConflictError
from sadyba.features.bank_accounts.links import build_payment_link, build_purpose
from sadyba.features.bank_accounts.models import BankAccount
from sadyba.features.bank_accounts.schemas import (
    BankAccountResponse,
    TransferDetailsResponse,
    TransferQuery,
)
from sadyba.features.ledger.balances import get_balance
from sadyba.features.towns.models import House


def select_has_bank_account(actor: Actor) -> ColumnElement[bool]:
    return exists().where(BankAccount.town_id == actor.town_id)


def find_bank_account(town_id: UUID) -> BankAccount | None:
    return db.session.scalar(select(BankAccount).where(BankAccount.town_id == town_id))


def load_bank_account(town_id: UUID) -> BankAccount:
    account = find_bank_account(town_id)
    if account is None:
        message = _("The town's manager hasn't added its bank account yet.")
        raise ConflictError("bank_account_missing", message)
    return account


def get_bank_account(actor: Actor) -> BankAccountResponse:
    account = find_bank_account(actor.town_id)
    return BankAccountResponse.model_validate(account or {}, from_attributes=True)


def build_transfer_details(
    account: BankAccount, address: str, account_number: str | None, amount: int
) -> TransferDetailsResponse:
    """An `amount` that is not positive is left for the payer to type."""
    purpose = build_purpose(address, account_number)
    requested_amount = amount if amount > 0 else None
    return TransferDetailsResponse(
        recipient_name=account.recipient_name,
        iban=account.iban,
        tax_code=account.tax_code,
        purpose=purpose,
        amount=requested_amount,
        payment_link=build_payment_link(account, purpose, requested_amount),
    )


def get_transfer_details(actor: Actor, query: TransferQuery) -> TransferDetailsResponse:
    account = load_bank_account(actor.town_id)
    house = load_record(House, House.id == actor.house_id)
    amount = query.amount or get_balance(house.household_id)
    return build_transfer_details(account, house.address, house.account_number, amount)
