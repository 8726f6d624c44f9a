from uuid import UUID

from sadyba.core.access import GUARDS, HOUSEHOLD, Actor
from sadyba.core.http.router import Router
from sadyba.features.passes import admission, operations, queries
from sadyba.features.passes.operations import load_pass
from sadyba.features.passes.schemas import (
    PassCreate,
    PassEntryCreate,
    PassEntryResponse,
    PassListQuery,
    PassLookup,
    PassLookupResponse,
    PassPage,
    PassResponse,
    PassUpdate,
)

READERS = HOUSEHOLD | GUARDS

routes = Router("passes")


@routes.get("/passes", access=READERS)
def list_passes(actor: Actor, query: PassListQuery) -> PassPage:
    """Newest first. A guard gets the town's active passes, including future ones."""
    return queries.list_passes(actor, query)


@routes.post("/passes", access=HOUSEHOLD, status=201)
def create_pass(actor: Actor, json: PassCreate) -> PassResponse:
    return queries.get_pass(actor, operations.create_pass(actor, json))


@routes.post("/passes/lookup", access=GUARDS)
def look_up_pass(actor: Actor, json: PassLookup) -> PassLookupResponse:
    """Finds a pass in any status and says why it would be refused."""
    return admission.look_up_pass(actor, json)


@routes.get("/passes/<uuid:pass_id>", access=READERS)
def get_pass(actor: Actor, pass_id: UUID) -> PassResponse:
    return queries.get_pass(actor, pass_id)


@routes.patch("/passes/<uuid:pass_id>", access=HOUSEHOLD, scope=load_pass)
def update_pass(actor: Actor, pass_id: UUID, json: PassUpdate) -> PassResponse:
    """Sets the plate of an active pass."""
    operations.update_pass(actor, pass_id, json)
    return queries.get_pass(actor, pass_id)


@routes.post("/passes/<uuid:pass_id>/revoke", access=HOUSEHOLD, scope=load_pass)
def revoke_pass(actor: Actor, pass_id: UUID) -> PassResponse:
    operations.revoke_pass(actor, pass_id)
    return queries.get_pass(actor, pass_id)


@routes.post("/passes/<uuid:pass_id>/entries", access=GUARDS, scope=load_pass, status=201)
def create_pass_entry(actor: Actor, pass_id: UUID, json: PassEntryCreate) -> PassEntryResponse:
    """An invalid pass is a 409, unless `isOffline` is set: that entry is recorded and flagged."""
    return queries.get_entry(actor, admission.create_entry(actor, pass_id, json))
