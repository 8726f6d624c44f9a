from uuid import UUID

from sadyba.core.access import ALL_ROLES, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.accounts import joining
from sadyba.features.memberships import operations, queries
from sadyba.features.memberships.schemas import MembershipCreate, MembershipResponse

routes = Router("memberships")


@routes.get("/me/memberships", access=ALL_ROLES, is_account_route=True)
def list_memberships(actor: Actor, query: PageQuery) -> Page[MembershipResponse]:
    """The caller's memberships that have not ended, oldest first."""
    return queries.list_memberships(actor, query)


@routes.post("/me/memberships", access=ALL_ROLES, is_account_route=True, status=201)
def add_membership(actor: Actor, json: MembershipCreate) -> MembershipResponse:
    """Redeems an invite. A retry returns the same membership."""
    return queries.get_membership(actor, joining.add_membership(actor, json.invite_code).id)


@routes.delete("/me/memberships/<uuid:membership_id>", access=ALL_ROLES, is_account_route=True)
def leave_membership(actor: Actor, membership_id: UUID) -> None:
    """Answers 409 `owner_has_members` or `last_manager` until someone else takes that role."""
    operations.leave_membership(actor, membership_id)
