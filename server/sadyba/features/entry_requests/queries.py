from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import and_, case, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import (
    ACTOR_TOWN_ID,
    NOW,
    RECORD_ID,
    AnySelect,
    build_enum_literal,
    fetch_one,
)
from sadyba.features.accounts.contacts import NO_CONTACTS, select_household_contacts
from sadyba.features.accounts.models import User
from sadyba.features.entry_requests.models import EntryRequest, EntryRequestStatus
from sadyba.features.entry_requests.schemas import EntryRequestListQuery, EntryRequestResponse
from sadyba.features.passes.queries import build_gate_scope
from sadyba.features.towns.models import House

CALL_OFFER_DELAY = timedelta(seconds=60)
REQUEST_LIFETIME = timedelta(minutes=10)

EXPIRES_AT = EntryRequest.created_at + REQUEST_LIFETIME
IS_STORED_PENDING = EntryRequest.status == build_enum_literal(EntryRequestStatus.PENDING)
HAS_TIMED_OUT = and_(IS_STORED_PENDING, EXPIRES_AT <= NOW)
IS_PENDING = and_(IS_STORED_PENDING, EXPIRES_AT > NOW)
REQUEST_STATUS = case((HAS_TIMED_OUT, EntryRequestStatus.EXPIRED.value), else_=EntryRequest.status)
PENDING_CONTACTS = select_household_contacts(EntryRequest, IS_PENDING, name_key="display_name")


def select_requests(role: Role) -> AnySelect:
    decider = aliased(User)
    return (
        select(
            EntryRequest.id,
            EntryRequest.house_id,
            House.number.label("house_number"),
            EntryRequest.guest_name,
            EntryRequest.plate,
            REQUEST_STATUS.label("status"),
            decider.display_name.label("decided_by_name"),
            EntryRequest.decided_at,
            (PENDING_CONTACTS if role is Role.GUARD else NO_CONTACTS).label("contacts"),
            (EntryRequest.created_at + CALL_OFFER_DELAY).label("call_offered_at"),
            EXPIRES_AT.label("expires_at"),
            EntryRequest.created_at,
        )
        .join_from(EntryRequest, House)
        .outerjoin(decider, decider.id == EntryRequest.decided_by)
        .where(EntryRequest.town_id == ACTOR_TOWN_ID, build_gate_scope(EntryRequest, role))
    )


@cache
def build_request_paginator(role: Role, is_pending: bool) -> Paginator[EntryRequestResponse]:
    statement = select_requests(role)
    if is_pending:
        statement = statement.where(IS_PENDING)
    return Paginator(
        Page[EntryRequestResponse], statement, [EntryRequest.created_at, EntryRequest.id]
    )


@cache
def build_request_detail(role: Role) -> AnySelect:
    return select_requests(role).where(EntryRequest.id == RECORD_ID)


def list_entry_requests(actor: Actor, query: EntryRequestListQuery) -> Page[EntryRequestResponse]:
    return build_request_paginator(actor.role, query.is_pending).fetch_page(actor, query)


def get_entry_request(actor: Actor, request_id: UUID) -> EntryRequestResponse:
    statement = build_request_detail(actor.role)
    return fetch_one(EntryRequestResponse, statement, actor, record_id=request_id)
