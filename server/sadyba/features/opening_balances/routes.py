from sadyba.core.access import OFFICE, Actor
from sadyba.core.http.router import Router
from sadyba.features.opening_balances import operations
from sadyba.features.opening_balances.schemas import (
    OpeningBalanceImportForm,
    OpeningBalanceImportResponse,
)

routes = Router("opening_balances")


@routes.post("/opening-balances/import", access=OFFICE)
def import_opening_balances(
    actor: Actor, form: OpeningBalanceImportForm
) -> OpeningBalanceImportResponse:
    """Preview with `dryRun`. Without it, publish everything, or nothing (422) if a row is wrong."""
    return operations.import_opening_balances(actor, form)
