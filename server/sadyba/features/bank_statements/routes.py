from uuid import UUID

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.bank_statements import importing, operations, queries
from sadyba.features.bank_statements.schemas import (
    AssignmentCreate,
    BankTransactionQuery,
    BankTransactionResponse,
    PayerScope,
    StatementImportResponse,
)
from sadyba.spreadsheets.previews import ImportForm

routes = Router("bank_statements")


@routes.post("/bank-statements/import", access=OFFICE)
def import_bank_statement(actor: Actor, form: ImportForm) -> StatementImportResponse:
    """Preview with `dryRun`. Refuses a file with 422 `wrong_account` or `wrong_currency`."""
    return importing.import_statement(actor, form)


@routes.get("/bank-transactions", access=OFFICE)
def list_bank_transactions(
    actor: Actor, query: BankTransactionQuery
) -> Page[BankTransactionResponse]:
    """The imported credits, newest first."""
    return queries.list_transactions(actor, query)


@routes.post("/bank-transactions/<uuid:transaction_id>/assign", access=OFFICE)
def assign_bank_transaction(
    actor: Actor, transaction_id: UUID, json: AssignmentCreate
) -> BankTransactionResponse:
    """Post to one house, or split between several. 409 `transaction_resolved` unless unmatched."""
    operations.assign_transaction(actor, transaction_id, json)
    return queries.get_transaction(actor, transaction_id)


@routes.post("/bank-transactions/<uuid:transaction_id>/ignore", access=OFFICE)
def ignore_bank_transaction(
    actor: Actor, transaction_id: UUID, json: PayerScope
) -> BankTransactionResponse:
    """`appliesToPayer` also ignores the payer's other unmatched credits."""
    operations.ignore_transaction(actor, transaction_id, json)
    return queries.get_transaction(actor, transaction_id)


@routes.post("/bank-transactions/<uuid:transaction_id>/undo", access=OFFICE)
def undo_bank_transaction(
    actor: Actor, transaction_id: UUID, json: PayerScope
) -> BankTransactionResponse:
    """Make a posted or ignored credit unmatched again."""
    operations.undo_transaction(actor, transaction_id, json)
    return queries.get_transaction(actor, transaction_id)
