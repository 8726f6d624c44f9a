from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, or_, select, true
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import HouseholdRecord
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.core.db.sync_pages import fetch_sync_page
from sadyba.core.text.normalization import normalize_plate
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.passes.models import EntryReason, Pass, PassEntry, PassStatus
from sadyba.features.passes.schemas import (
    PassEntryResponse,
    PassListQuery,
    PassListState,
    PassPage,
    PassResponse,
)
from sadyba.features.towns.house_matching import find_houses
from sadyba.features.towns.models import House

ExitGuard = aliased(User, name="exit_guards")


def match_active_passes() -> ColumnElement[bool]:
    is_valid = or_(Pass.valid_to.is_(None), Pass.valid_to > get_now())
    return and_(Pass.status == PassStatus.ACTIVE, is_valid)


def build_gate_scope(model: type[HouseholdRecord], actor: Actor) -> ColumnElement[bool]:
    """Match the whole town for a guard, else the actor's household. A manager has none."""
    if actor.role is Role.GUARD:
        return model.town_id == actor.town_id
    return model.household_id == actor.household_id


def select_passes(actor: Actor) -> AnySelect:
    return (
        select(
            Pass.id,
            Pass.house_id,
            House.address.label("house_number"),
            Pass.created_by,
            Pass.type,
            Pass.kind,
            Pass.guest_name,
            Pass.plate,
            Pass.code,
            Pass.token,
            Pass.valid_from,
            Pass.valid_to,
            Pass.schedule,
            Pass.current_status.label("status"),
            Pass.used_at,
            Pass.revoked_at,
            Pass.created_at,
        )
        .join_from(Pass, House)
        .where(build_gate_scope(Pass, actor))
    )


def list_passes(actor: Actor, query: PassListQuery) -> PassPage:
    is_listed: ColumnElement[bool] = true()
    if actor.role is Role.GUARD or query.state is PassListState.ACTIVE:
        is_listed = match_active_passes()
    elif query.state is PassListState.PAST:
        is_listed = ~match_active_passes()
    return fetch_sync_page(
        PassPage,
        select_passes(actor),
        [Pass.created_at, Pass.id],
        query,
        is_listed=is_listed,
        transaction_id=Pass.transaction_id,
    )


def get_pass(actor: Actor, pass_id: UUID) -> PassResponse:
    return fetch_one(PassResponse, select_passes(actor).where(Pass.id == pass_id))


def get_pass_by_token(actor: Actor, token: str) -> PassResponse:
    return fetch_one(PassResponse, select_passes(actor).where(Pass.token == token))


def get_pass_by_code(actor: Actor, code: str) -> PassResponse:
    """Return the active pass with `code`, or else the last pass that had it."""
    statement = (
        select_passes(actor)
        .where(Pass.code == code)
        .order_by(Pass.status != PassStatus.ACTIVE, Pass.created_at.desc())
        .limit(1)
    )
    return fetch_one(PassResponse, statement)


def match_plate(normalized_plate: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    plate = normalize_plate(search)
    return normalized_plate.contains(plate) if plate else false()


def match_house_address(
    actor: Actor, house_id: SQLColumnExpression[UUID | None], search: str
) -> ColumnElement[bool]:
    """Match the houses that `search` names in full, with or without the street."""
    return house_id.in_([house.id for house in find_houses(actor.town_id, search)])


def build_entry_scope(actor: Actor) -> ColumnElement[bool]:
    """A guard reads the town's log, a manager all but the residents' cars, a household its own."""
    is_in_town = PassEntry.town_id == actor.town_id
    if actor.role is Role.GUARD:
        return is_in_town
    if actor.is_manager:
        return and_(is_in_town, PassEntry.reason != EntryReason.RESIDENT)
    # Other staff have no household, and must not match the entries that have none.
    return PassEntry.household_id == actor.household_id if actor.household_id else false()


def select_entries(actor: Actor) -> AnySelect:
    return (
        select(
            PassEntry.id,
            PassEntry.client_id,
            PassEntry.reason,
            PassEntry.pass_id,
            PassEntry.pass_type,
            PassEntry.house_id,
            House.address.label("house_number"),
            PassEntry.guest_name,
            PassEntry.plate,
            User.display_name.label("guard_name"),
            PassEntry.entered_at,
            PassEntry.exited_at,
            ExitGuard.display_name.label("exit_guard_name"),
            PassEntry.is_exit_only,
            PassEntry.is_inside,
            PassEntry.is_offline,
            PassEntry.flag_reason,
            PassEntry.created_at,
        )
        .outerjoin_from(PassEntry, House)
        .join(User, User.id == PassEntry.guard_id)
        .outerjoin(ExitGuard, ExitGuard.id == PassEntry.exit_guard_id)
        .where(build_entry_scope(actor))
    )


def get_entry(actor: Actor, entry_id: UUID) -> PassEntryResponse:
    return fetch_one(PassEntryResponse, select_entries(actor).where(PassEntry.id == entry_id))
