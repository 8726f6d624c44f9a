from sadyba.core.access import ALL_ROLES, MANAGERS, Actor
from sadyba.core.http.router import Router
from sadyba.features.towns import operations, queries
from sadyba.features.towns.schemas import TownResponse, TownUpdate

routes = Router("towns")


@routes.get("/town", access=ALL_ROLES)
def get_town(actor: Actor) -> TownResponse:
    return queries.get_town(actor)


@routes.patch("/town", access=MANAGERS)
def update_town(actor: Actor, json: TownUpdate) -> TownResponse:
    operations.update_town(actor, json)
    return queries.get_town(actor)
