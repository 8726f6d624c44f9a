from sadyba.core.access import HOUSEHOLD, MANAGERS, OFFICE, Actor
from sadyba.core.http.router import Router
from sadyba.features.bank_accounts import operations, queries
from sadyba.features.bank_accounts.schemas import (
    BankAccountResponse,
    BankAccountUpdate,
    TransferDetailsResponse,
    TransferQuery,
)

routes = Router("bank_accounts")


@routes.get("/town/bank-account", access=OFFICE)
def get_bank_account(actor: Actor) -> BankAccountResponse:
    return queries.get_bank_account(actor)


@routes.put("/town/bank-account", access=MANAGERS)
def set_bank_account(actor: Actor, json: BankAccountUpdate) -> BankAccountResponse:
    """A change is audited and told to every manager."""
    operations.set_bank_account(actor, json)
    return queries.get_bank_account(actor)


@routes.get("/bills/transfer-details", access=HOUSEHOLD)
def get_transfer_details(actor: Actor, query: TransferQuery) -> TransferDetailsResponse:
    """Changes no balance. 409 `bank_account_missing` if the town has no bank account."""
    return queries.get_transfer_details(actor, query)
