from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    and_,
    case,
    or_,
    select,
)

from sadyba.core.access import Actor, Role
from sadyba.core.db.change_tracking import take_snapshot
from sadyba.core.db.database import HouseholdRecord
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    fetch_one,
)
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import User
from sadyba.features.passes.models import Pass, PassEntry, PassRefusalReason, PassStatus
from sadyba.features.passes.schemas import (
    PassEntryListQuery,
    PassEntryResponse,
    PassListQuery,
    PassListState,
    PassLookupResponse,
    PassPage,
    PassResponse,
)
from sadyba.features.towns.models import House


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
            Pass.guest_name,
            Pass.plate,
            Pass.code,
            Pass.token,
            Pass.valid_from,
            Pass.valid_to,
            Pass.current_status.label("status"),
            Pass.used_at,
            Pass.revoked_at,
            Pass.created_at,
        )
        .join_from(Pass, House)
        .where(build_gate_scope(Pass, actor))
    )


def list_passes(actor: Actor, query: PassListQuery) -> PassPage:
    snapshot = take_snapshot()
    statement = select_passes(actor)
    is_delta = False
    if query.changed_since is not None and snapshot.is_valid_token(query.changed_since):
        is_delta = True
        statement = statement.where(
            snapshot.match_changes(Pass.transaction_id, query.changed_since)
        )
    elif actor.role is Role.GUARD or query.state is PassListState.ACTIVE:
        statement = statement.where(match_active_passes())
    elif query.state is PassListState.PAST:
        statement = statement.where(~match_active_passes())
    page = fetch_page(Page[PassResponse], statement, [Pass.created_at, Pass.id], query)
    return PassPage(
        items=page.items,
        next_cursor=page.next_cursor,
        sync_token=None if query.cursor else snapshot.sync_token,
        is_delta=is_delta,
    )


def get_pass(actor: Actor, pass_id: UUID) -> PassResponse:
    return fetch_one(PassResponse, select_passes(actor).where(Pass.id == pass_id))


def select_lookups(actor: Actor, instant: datetime) -> AnySelect:
    """Select the passes with the reason for which the gate refuses each at `instant`."""
    refusal_reason = case(
        (Pass.status == PassStatus.USED, PassRefusalReason.USED.value),
        (Pass.status == PassStatus.REVOKED, PassRefusalReason.REVOKED.value),
        (Pass.valid_to <= instant, PassRefusalReason.EXPIRED.value),
        (Pass.valid_from > instant, PassRefusalReason.NOT_YET_VALID.value),
    )
    return select_passes(actor).add_columns(refusal_reason.label("refusal_reason"))


def get_pass_validity(actor: Actor, pass_id: UUID, instant: datetime) -> PassLookupResponse:
    return fetch_one(PassLookupResponse, select_lookups(actor, instant).where(Pass.id == pass_id))


def get_pass_by_token(actor: Actor, token: str) -> PassLookupResponse:
    statement = select_lookups(actor, get_now()).where(Pass.token == token)
    return fetch_one(PassLookupResponse, statement)


def get_pass_by_code(actor: Actor, code: str) -> PassLookupResponse:
    """Return the active pass with `code`, or else the last pass that had it."""
    statement = (
        select_lookups(actor, get_now())
        .where(Pass.code == code)
        .order_by(Pass.status != PassStatus.ACTIVE, Pass.created_at.desc())
        .limit(1)
    )
    return fetch_one(PassLookupResponse, statement)


def select_entries(actor: Actor) -> AnySelect:
    return (
        select(
            PassEntry.id,
            PassEntry.pass_id,
            PassEntry.pass_type,
            PassEntry.house_id,
            House.address.label("house_number"),
            PassEntry.guest_name,
            PassEntry.plate,
            User.display_name.label("guard_name"),
            PassEntry.entered_at,
            PassEntry.is_offline,
            PassEntry.flag_reason,
            PassEntry.created_at,
        )
        .join_from(PassEntry, House)
        .join(User, User.id == PassEntry.guard_id)
        .where(PassEntry.town_id == actor.town_id, build_gate_scope(PassEntry, actor))
    )


def list_entries(actor: Actor, query: PassEntryListQuery) -> Page[PassEntryResponse]:
    statement = select_entries(actor)
    if query.pass_id:
        statement = statement.where(PassEntry.pass_id == query.pass_id)
    if query.is_flagged:
        statement = statement.where(PassEntry.flag_reason.is_not(None))
    sort_keys: SortKeys = [PassEntry.entered_at, PassEntry.id]
    return fetch_page(Page[PassEntryResponse], statement, sort_keys, query)


def get_entry(actor: Actor, entry_id: UUID) -> PassEntryResponse:
    return fetch_one(PassEntryResponse, select_entries(actor).where(PassEntry.id == entry_id))
