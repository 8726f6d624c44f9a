"""The liveness check for load balancers and monitors."""

from typing import Literal

from sqlalchemy import select

from sadyba.core.access import Anonymous
from sadyba.core.db.database import db
from sadyba.core.http.router import Router
from sadyba.core.schemas import Schema

routes = Router("health")


class HealthResponse(Schema):
    status: Literal["ok"]


@routes.get("/health", access=Anonymous.PUBLIC)
def get_health() -> HealthResponse:
    """Answers 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
