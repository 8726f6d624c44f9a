from sadyba.core.access import ALL_ROLES, HOUSEHOLD, MANAGERS, Actor
from sadyba.core.http.router import Router
from sadyba.features.home import dispatch, queries
from sadyba.features.home.dispatch import DispatchSummary
from sadyba.features.home.schemas import (
    HomeResponse,
    SecurityOverviewResponse,
    ServicesOverviewResponse,
)

routes = Router("home")


@routes.get("/home", access=ALL_ROLES)
def get_home(actor: Actor) -> HomeResponse:
    return queries.get_home(actor)


@routes.get("/home/dispatch", access=MANAGERS)
def get_dispatch_summary(actor: Actor) -> DispatchSummary:
    """The late, urgent and today's requests and orders."""
    return dispatch.get_dispatch_summary(actor)


@routes.get("/home/services", access=HOUSEHOLD | MANAGERS)
def get_services_overview(actor: Actor) -> ServicesOverviewResponse:
    """The tiles of the Services tab."""
    return queries.get_services_overview(actor)


@routes.get("/home/security", access=HOUSEHOLD | MANAGERS)
def get_security_overview(actor: Actor) -> SecurityOverviewResponse:
    """The tiles of the Security tab."""
    return queries.get_security_overview(actor)
