from uuid import UUID

from flask import Response
from flask_babel import gettext as _

from sadyba.core.access import HOUSEHOLD, OFFICE, Actor
from sadyba.core.errors import ConflictError
from sadyba.core.http.deadline import UPLOAD_TIMEOUT_SECONDS
from sadyba.core.http.router import Router
from sadyba.documents.pdf import build_pdf, send_pdf
from sadyba.features.bank_accounts.queries import find_bank_account
from sadyba.features.invoices import queries, rendering
from sadyba.features.invoices.schemas import InvoiceQuery, InvoiceResponse, TownInvoicesQuery
from sadyba.features.ledger.schemas import StatementQuery
from sadyba.features.ledger.statements import get_statement
from sadyba.features.towns.operations import load_house

READERS = HOUSEHOLD | OFFICE

routes = Router("invoices")


@routes.get("/houses/<uuid:house_id>/invoice", access=READERS)
def get_invoice(actor: Actor, house_id: UUID, query: InvoiceQuery) -> InvoiceResponse:
    return queries.get_invoice(actor, house_id, query)


@routes.get("/houses/<uuid:house_id>/invoice/pdf", access=READERS)
def export_invoice(actor: Actor, house_id: UUID, query: InvoiceQuery) -> Response:
    invoice = queries.get_invoice(actor, house_id, query)
    # A transfer is posted to the present household, so a closed account gets no QR code.
    is_closed = query.household_id not in (None, load_house(actor, house_id).household_id)
    account = None if is_closed else find_bank_account(actor.town_id)
    document = rendering.build_invoice_document(actor, invoice, account)
    return send_pdf(build_pdf([document]), f"invoice-{query.period}.pdf")


@routes.get("/houses/<uuid:house_id>/statement/pdf", access=READERS)
def export_statement(actor: Actor, house_id: UUID, query: StatementQuery) -> Response:
    statement = get_statement(actor, house_id, query)
    document = rendering.build_statement_document(actor, statement, query)
    return send_pdf(build_pdf([document]), "statement.pdf")


@routes.get("/invoices/pdf", access=OFFICE, timeout_seconds=UPLOAD_TIMEOUT_SECONDS)
def export_town_invoices(actor: Actor, query: TownInvoicesQuery) -> Response:
    """A page for each house that has a bill for the period or owes something."""
    invoices = queries.list_invoices(actor, query)
    if not invoices:
        raise ConflictError("no_invoices", _("There are no invoices to print for this month."))
    account = find_bank_account(actor.town_id)
    documents = [rendering.build_invoice_document(actor, invoice, account) for invoice in invoices]
    return send_pdf(build_pdf(documents), f"invoices-{query.period}.pdf")
