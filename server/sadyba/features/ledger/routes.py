from uuid import UUID

from sadyba.core.access import HOUSEHOLD, OFFICE, Actor
from sadyba.core.http.router import Router
from sadyba.features.ledger import operations, queries, statements
from sadyba.features.ledger.schemas import (
    AccountQuery,
    AdjustmentCreate,
    AdjustmentResponse,
    HouseAccountResponse,
    StatementQuery,
    StatementResponse,
)
from sadyba.features.towns.operations import load_house

routes = Router("ledger")


@routes.get("/houses/<uuid:house_id>/statement", access=HOUSEHOLD | OFFICE)
def get_statement(actor: Actor, house_id: UUID, query: StatementQuery) -> StatementResponse:
    """`from` and `to` are inclusive. Without them, the whole history."""
    return statements.get_statement(actor, house_id, query)


@routes.get("/houses/<uuid:house_id>/account", access=OFFICE, scope=load_house)
def get_house_account(actor: Actor, house_id: UUID, query: AccountQuery) -> HouseAccountResponse:
    return queries.get_house_account(actor, house_id, query)


@routes.post("/adjustments", access=OFFICE, status=201)
def create_adjustment(actor: Actor, json: AdjustmentCreate) -> AdjustmentResponse:
    return queries.get_adjustment(actor, operations.create_adjustment(actor, json))


@routes.post(
    "/adjustments/<uuid:adjustment_id>/reverse", access=OFFICE, scope=queries.load_adjustment
)
def reverse_adjustment(actor: Actor, adjustment_id: UUID) -> AdjustmentResponse:
    operations.reverse_adjustment(actor, adjustment_id)
    return queries.get_adjustment(actor, adjustment_id)
