from sadyba.core.access import OFFICE, Actor
from sadyba.core.http.router import Router
from sadyba.features.bill_imports import operations
from sadyba.features.bill_imports.schemas import BillImportForm, BillImportResponse

routes = Router("bill_imports")


@routes.post("/bills/import", access=OFFICE)
def import_bills(actor: Actor, form: BillImportForm) -> BillImportResponse:
    """Preview with `dryRun`. Without it, publish everything, or nothing (422) if a row is wrong."""
    return operations.import_bills(actor, form)
