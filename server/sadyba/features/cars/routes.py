from uuid import UUID

from sadyba.core.access import GUARDS, HOUSEHOLD, MANAGERS, Actor
from sadyba.core.http.router import Router
from sadyba.features.cars import car_import, operations, queries
from sadyba.features.cars.operations import load_car
from sadyba.features.cars.schemas import (
    CarCreate,
    CarEntryCreate,
    CarImportForm,
    CarImportResponse,
    CarListQuery,
    CarPage,
    CarResponse,
)
from sadyba.features.passes.queries import get_entry
from sadyba.features.passes.schemas import PassEntryResponse

EDITORS = HOUSEHOLD | MANAGERS

routes = Router("cars")


@routes.get("/cars", access=EDITORS | GUARDS)
def list_cars(actor: Actor, query: CarListQuery) -> CarPage:
    """Newest first: the town's cars for staff, otherwise the household's."""
    return queries.list_cars(actor, query)


@routes.post("/cars", access=EDITORS, status=201)
def create_car(actor: Actor, json: CarCreate) -> CarResponse:
    return queries.get_car(actor, operations.create_car(actor, json))


@routes.post("/cars/import", access=MANAGERS)
def import_cars(actor: Actor, form: CarImportForm) -> CarImportResponse:
    """Adds cars from a spreadsheet, all or nothing. `dryRun` only previews."""
    return car_import.import_cars(actor, form)


@routes.delete("/cars/<uuid:car_id>", access=EDITORS, scope=load_car)
def remove_car(actor: Actor, car_id: UUID) -> None:
    operations.remove_car(actor, car_id)


@routes.post("/cars/<uuid:car_id>/entries", access=GUARDS, scope=load_car, status=201)
def create_car_entry(actor: Actor, car_id: UUID, json: CarEntryCreate) -> PassEntryResponse:
    """Logs a resident's car coming in, or with `isExit` going out. Nobody is notified."""
    return get_entry(actor, operations.create_car_entry(actor, car_id, json))
