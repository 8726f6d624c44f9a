from uuid import UUID

from sadyba.core.access import ALL_ROLES, GUARDS, HOUSEHOLD, MANAGERS, OFFICE, OWNERS, Actor
from sadyba.core.db.pagination import Page
from sadyba.core.http.router import Router
from sadyba.features.accounts.queries import get_invite
from sadyba.features.accounts.schemas import InviteResponse
from sadyba.features.households import house_import, houses, members, queries, vacancies
from sadyba.features.households.schemas import (
    HouseCreate,
    HouseDetailResponse,
    HouseImportForm,
    HouseImportResponse,
    HouseListQuery,
    HouseResponse,
    HouseTransfer,
    HouseUpdate,
    InviteCreate,
    InviteSheetResponse,
    MemberListQuery,
    MemberResponse,
)
from sadyba.features.towns.operations import load_house

HOUSE_READERS = HOUSEHOLD | OFFICE | GUARDS

routes = Router("households")


@routes.get("/houses", access=HOUSE_READERS)
def list_houses(actor: Actor, query: HouseListQuery) -> Page[HouseResponse]:
    """By street, then 2, 12, 12А, 12/1, 100. A household member gets their own house only."""
    return queries.list_houses(actor, query)


@routes.post("/houses", access=OFFICE, status=201)
def create_house(actor: Actor, json: HouseCreate) -> HouseDetailResponse:
    return queries.get_house(actor, houses.create_house(actor, json))


@routes.post("/houses/import", access=OFFICE)
def import_houses(actor: Actor, form: HouseImportForm) -> HouseImportResponse:
    """Adds and updates houses from a spreadsheet, all or nothing. `dryRun` only previews."""
    return house_import.import_houses(actor, form)


@routes.post("/houses/owner-invites", access=MANAGERS)
def invite_owners(actor: Actor) -> InviteSheetResponse:
    """One invite for each house without an owner, in natural order. Active invites are reused."""
    houses.invite_owners(actor)
    return queries.get_invite_sheet(actor)


@routes.get("/houses/<uuid:house_id>", access=HOUSE_READERS)
def get_house(actor: Actor, house_id: UUID) -> HouseDetailResponse:
    return queries.get_house(actor, house_id)


@routes.patch("/houses/<uuid:house_id>", access=OFFICE, scope=load_house)
def update_house(actor: Actor, house_id: UUID, json: HouseUpdate) -> HouseDetailResponse:
    houses.update_house(actor, house_id, json)
    return queries.get_house(actor, house_id)


@routes.delete("/houses/<uuid:house_id>", access=OFFICE, scope=load_house)
def delete_house(actor: Actor, house_id: UUID) -> None:
    """Answers 409 `house_has_history` if the house has ever had a member, a bill or a record."""
    houses.delete_house(actor, house_id)


@routes.post("/houses/<uuid:house_id>/archive", access=OFFICE, scope=load_house)
def archive_house(actor: Actor, house_id: UUID) -> HouseDetailResponse:
    """Stops billing and offering the house. Answers 409 `house_has_members` unless it is empty."""
    houses.archive_house(actor, house_id)
    return queries.get_house(actor, house_id)


@routes.post("/houses/<uuid:house_id>/restore", access=OFFICE, scope=load_house)
def restore_house(actor: Actor, house_id: UUID) -> HouseDetailResponse:
    houses.restore_house(actor, house_id)
    return queries.get_house(actor, house_id)


@routes.post("/houses/<uuid:house_id>/transfer", access=MANAGERS, scope=load_house)
def transfer_house(actor: Actor, house_id: UUID, json: HouseTransfer) -> HouseDetailResponse:
    """Removes the whole household after a sale. The next one sees none of its records.

    Answers 409 `balance_not_settled` if the balance is not zero and `balanceHolder` is missing.
    """
    members.transfer_house(actor, house_id, json)
    return queries.get_house(actor, house_id)


@routes.post("/invites", access=OWNERS | MANAGERS, status=201)
def create_invite(actor: Actor, json: InviteCreate) -> InviteResponse:
    return get_invite(actor, vacancies.create_invite(actor, json))


@routes.get("/members", access=ALL_ROLES)
def list_members(actor: Actor, query: MemberListQuery) -> Page[MemberResponse]:
    """In joining order: the town for a manager, the house for an owner, otherwise the caller."""
    return queries.list_members(actor, query)


@routes.get("/members/<uuid:user_id>", access=ALL_ROLES)
def get_member(actor: Actor, user_id: UUID) -> MemberResponse:
    return queries.get_member(actor, user_id)


@routes.delete("/members/<uuid:user_id>", access=OWNERS | MANAGERS, scope=members.load_member)
def remove_member(actor: Actor, user_id: UUID) -> None:
    members.remove_member(actor, user_id)


@routes.post("/members/<uuid:user_id>/ownership", access=HOUSEHOLD | MANAGERS)
def assign_owner(actor: Actor, user_id: UUID) -> None:
    """Makes the member the owner of their house. The previous owner becomes a resident."""
    members.assign_owner(actor, user_id)


@routes.delete("/me", access=ALL_ROLES, is_account_route=True)
def delete_account(actor: Actor) -> None:
    """Ends every membership. Answers 409 `owner_has_members` or `last_manager` for any of them."""
    members.delete_account(actor.account_id)
