from uuid import UUID

from sadyba.core.access import HOUSEHOLD, OFFICE, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.tariffs import operations, queries
from sadyba.features.tariffs.operations import load_tariff
from sadyba.features.tariffs.schemas import TariffCreate, TariffResponse, TariffUpdate

routes = Router("tariffs")


@routes.get("/tariffs", access=OFFICE | HOUSEHOLD)
def list_tariffs(actor: Actor, query: PageQuery) -> Page[TariffResponse]:
    """Latest start first."""
    return queries.list_tariffs(actor, query)


@routes.post("/tariffs", access=OFFICE, status=201)
def create_tariff(actor: Actor, json: TariffCreate) -> TariffResponse:
    """A rate of 0 stops the service from `validFrom`."""
    return queries.get_tariff(actor, operations.create_tariff(actor, json))


@routes.get("/tariffs/<uuid:tariff_id>", access=OFFICE | HOUSEHOLD)
def get_tariff(actor: Actor, tariff_id: UUID) -> TariffResponse:
    return queries.get_tariff(actor, tariff_id)


@routes.patch("/tariffs/<uuid:tariff_id>", access=OFFICE, scope=load_tariff)
def update_tariff(actor: Actor, tariff_id: UUID, json: TariffUpdate) -> TariffResponse:
    """Published bills keep their rates."""
    operations.update_tariff(actor, tariff_id, json)
    return queries.get_tariff(actor, tariff_id)


@routes.delete("/tariffs/<uuid:tariff_id>", access=OFFICE, scope=load_tariff)
def delete_tariff(actor: Actor, tariff_id: UUID) -> None:
    operations.delete_tariff(actor, tariff_id)
