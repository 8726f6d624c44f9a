from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import aliased

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    fetch_one,
)
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.contacts import NO_CONTACTS, select_household_contacts
from sadyba.features.accounts.models import User
from sadyba.features.entry_requests.models import EntryRequest, EntryRequestStatus
from sadyba.features.entry_requests.schemas import EntryRequestListQuery, EntryRequestResponse
from sadyba.features.passes.queries import build_gate_scope
from sadyba.features.towns.models import House

DECIDER = aliased(User)
CALL_OFFER_DELAY = timedelta(seconds=60)
# From the request. It outlasts the expiry, because the visitor is still at the gate.
CONTACTS_DURATION = timedelta(minutes=30)


def select_requests(actor: Actor) -> AnySelect:
    is_unanswered = and_(
        EntryRequest.status.in_([EntryRequestStatus.PENDING, EntryRequestStatus.EXPIRED]),
        EntryRequest.entry_id.is_(None),
        EntryRequest.created_at > get_now() - CONTACTS_DURATION,
    )
    contacts = select_household_contacts(EntryRequest, is_unanswered, name_key="display_name")
    return (
        select(
            EntryRequest.id,
            EntryRequest.house_id,
            House.address.label("house_number"),
            EntryRequest.guest_name,
            EntryRequest.plate,
            EntryRequest.current_status.label("status"),
            DECIDER.display_name.label("decided_by_name"),
            EntryRequest.decided_at,
            EntryRequest.entry_id,
            (contacts if actor.role is Role.GUARD else NO_CONTACTS).label("contacts"),
            (EntryRequest.created_at + CALL_OFFER_DELAY).label("call_offered_at"),
            EntryRequest.expires_at,
            EntryRequest.created_at,
        )
        .join_from(EntryRequest, House)
        .outerjoin(DECIDER, DECIDER.id == EntryRequest.decided_by)
        .where(EntryRequest.town_id == actor.town_id, build_gate_scope(EntryRequest, actor))
    )


def list_entry_requests(actor: Actor, query: EntryRequestListQuery) -> Page[EntryRequestResponse]:
    statement = select_requests(actor)
    if query.is_pending:
        statement = statement.where(
            EntryRequest.status == EntryRequestStatus.PENDING, EntryRequest.expires_at > get_now()
        )
    sort_keys: SortKeys = [EntryRequest.created_at, EntryRequest.id]
    return fetch_page(Page[EntryRequestResponse], statement, sort_keys, query)


def get_entry_request(actor: Actor, request_id: UUID) -> EntryRequestResponse:
    statement = select_requests(actor).where(EntryRequest.id == request_id)
    return fetch_one(EntryRequestResponse, statement)
