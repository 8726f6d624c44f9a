from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    String,
    and_,
    bindparam,
    case,
    func,
    select,
    true,
)

from sadyba.core.access import Actor, Role
from sadyba.core.db.database import HouseholdRecord
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import (
    ACTOR_HOUSEHOLD_ID,
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    build_enum_literal,
    build_limit,
    fetch_one,
)
from sadyba.features.accounts.models import User
from sadyba.features.passes.models import Pass, PassEntry, PassRefusalReason, PassStatus
from sadyba.features.passes.schemas import (
    PassEntryListQuery,
    PassEntryResponse,
    PassListQuery,
    PassListState,
    PassLookupResponse,
    PassResponse,
)
from sadyba.features.towns.models import House

IS_STORED_ACTIVE = Pass.status == build_enum_literal(PassStatus.ACTIVE)
HAS_ENDED = Pass.valid_to <= NOW
# With a plain comparison, the planner applies the ended passes' share to the active ones, expects
# few rows, and sorts all active passes in place of reading one page from the index.
IS_ACTIVE = and_(IS_STORED_ACTIVE, func.coalesce(~HAS_ENDED, true()))
PASS_STATUS = case((and_(IS_STORED_ACTIVE, HAS_ENDED), PassStatus.EXPIRED.value), else_=Pass.status)
REFUSAL_REASON = case(
    (Pass.status == PassStatus.USED, PassRefusalReason.USED.value),
    (Pass.status == PassStatus.REVOKED, PassRefusalReason.REVOKED.value),
    (HAS_ENDED, PassRefusalReason.EXPIRED.value),
    (Pass.valid_from > NOW, PassRefusalReason.NOT_YET_VALID.value),
)


def build_gate_scope(model: type[HouseholdRecord], role: Role) -> ColumnElement[bool]:
    """Match the whole town for a guard, else the actor's household. A manager has none."""
    if role is Role.GUARD:
        return model.town_id == ACTOR_TOWN_ID
    return model.household_id == ACTOR_HOUSEHOLD_ID


def select_passes(role: Role) -> AnySelect:
    return (
        select(
            Pass.id,
            Pass.house_id,
            House.number.label("house_number"),
            Pass.created_by,
            Pass.type,
            Pass.guest_name,
            Pass.plate,
            Pass.code,
            Pass.token,
            Pass.valid_from,
            Pass.valid_to,
            PASS_STATUS.label("status"),
            Pass.used_at,
            Pass.revoked_at,
            Pass.created_at,
        )
        .join_from(Pass, House)
        .where(build_gate_scope(Pass, role))
    )


@cache
def build_pass_paginator(role: Role, state: PassListState | None) -> Paginator[PassResponse]:
    statement = select_passes(role)
    if role is Role.GUARD or state is PassListState.ACTIVE:
        statement = statement.where(IS_ACTIVE)
    elif state is PassListState.PAST:
        statement = statement.where(~IS_ACTIVE)
    return Paginator(Page[PassResponse], statement, [Pass.created_at, Pass.id])


@cache
def build_pass_detail(role: Role) -> AnySelect:
    return select_passes(role).where(Pass.id == RECORD_ID)


def list_passes(actor: Actor, query: PassListQuery) -> Page[PassResponse]:
    return build_pass_paginator(actor.role, query.state).fetch_page(actor, query)


def get_pass(actor: Actor, pass_id: UUID) -> PassResponse:
    return fetch_one(PassResponse, build_pass_detail(actor.role), actor, record_id=pass_id)


LOOKUP_ROWS = select_passes(Role.GUARD).add_columns(REFUSAL_REASON.label("refusal_reason"))
LOOKUP_BY_ID = LOOKUP_ROWS.where(Pass.id == RECORD_ID)
LOOKUP_BY_TOKEN = LOOKUP_ROWS.where(Pass.token == bindparam("token", type_=String()))
LOOKUP_BY_CODE = (
    LOOKUP_ROWS.where(Pass.code == bindparam("code", type_=String()))
    .order_by(IS_STORED_ACTIVE.desc(), Pass.created_at.desc())
    .limit(build_limit(1))
)


def get_pass_validity(actor: Actor, pass_id: UUID, instant: datetime) -> PassLookupResponse:
    """Return the pass with its validity period checked against `instant`."""
    return fetch_one(PassLookupResponse, LOOKUP_BY_ID, actor, record_id=pass_id, now=instant)


def get_pass_by_token(actor: Actor, token: str) -> PassLookupResponse:
    return fetch_one(PassLookupResponse, LOOKUP_BY_TOKEN, actor, token=token)


def get_pass_by_code(actor: Actor, code: str) -> PassLookupResponse:
    """Return the active pass with `code`, or else the last pass that had it."""
    return fetch_one(PassLookupResponse, LOOKUP_BY_CODE, actor, code=code)


def select_entries(role: Role) -> AnySelect:
    return (
        select(
            PassEntry.id,
            PassEntry.pass_id,
            PassEntry.pass_type,
            PassEntry.house_id,
            House.number.label("house_number"),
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
        .where(PassEntry.town_id == ACTOR_TOWN_ID, build_gate_scope(PassEntry, role))
    )


ENTRY_DETAIL = select_entries(Role.GUARD).where(PassEntry.id == RECORD_ID)


@cache
def build_entry_paginator(
    role: Role, has_pass_filter: bool, is_flagged: bool
) -> Paginator[PassEntryResponse]:
    statement = select_entries(role)
    if has_pass_filter:
        statement = statement.where(PassEntry.pass_id == RECORD_ID)
    if is_flagged:
        statement = statement.where(PassEntry.flag_reason.is_not(None))
    return Paginator(Page[PassEntryResponse], statement, [PassEntry.entered_at, PassEntry.id])


def list_entries(actor: Actor, query: PassEntryListQuery) -> Page[PassEntryResponse]:
    paginator = build_entry_paginator(actor.role, query.pass_id is not None, query.is_flagged)
    return paginator.fetch_page(actor, query, record_id=query.pass_id)


def get_entry(actor: Actor, entry_id: UUID) -> PassEntryResponse:
    return fetch_one(PassEntryResponse, ENTRY_DETAIL, actor, record_id=entry_id)
