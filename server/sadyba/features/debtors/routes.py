from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.pagination import PageQuery
from sadyba.core.http.router import Router
from sadyba.features.debtors import operations, queries
from sadyba.features.debtors.schemas import (
    DebtorListResponse,
    DebtReminderCreate,
    DebtReminderResponse,
)

routes = Router("debtors")


@routes.get("/bills/debtors", access=OFFICE)
def list_debtors(actor: Actor, query: PageQuery) -> DebtorListResponse:
    """The accounts that have something past due, in the natural order of the house numbers."""
    return queries.list_debtors(actor, query)


@routes.post("/bills/debtors/remind", access=OFFICE)
def remind_debtors(actor: Actor, json: DebtReminderCreate) -> DebtReminderResponse:
    """A household is reminded at most once a day."""
    return operations.remind_debtors(actor, json)
