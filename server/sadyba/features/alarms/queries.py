from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import InstrumentedAttribute

from sadyba.core.access import HOUSEHOLD, Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_HOUSE_ID,
    ACTOR_HOUSEHOLD_ID,
    ACTOR_TOWN_ID,
    RECORD_ID,
    AnySelect,
    build_json_object,
    build_limit,
    fetch_one,
    require_row,
)
from sadyba.features.accounts.contacts import select_household_contacts
from sadyba.features.accounts.models import User
from sadyba.features.alarms.models import AlarmMode, AlarmState, SecurityEvent
from sadyba.features.alarms.schemas import (
    AlarmStateResponse,
    IncidentStatus,
    OfflineHubGroupResponse,
    OpenIncidentsResponse,
    SecurityEventListQuery,
    SecurityEventResponse,
)
from sadyba.features.towns.models import House, Town

IS_OPEN = SecurityEvent.resolved_at.is_(None)
IS_OPEN_IN_TOWN = and_(SecurityEvent.town_id == ACTOR_TOWN_ID, IS_OPEN)
IS_OFFLINE_HUB = SecurityEvent.priority == 0
IS_URGENT = SecurityEvent.priority > 0

INCIDENT_STATUS = case(
    (~IS_OPEN, IncidentStatus.RESOLVED.value),
    (SecurityEvent.acknowledged_at.is_not(None), IncidentStatus.ACKNOWLEDGED.value),
    else_=IncidentStatus.OPEN.value,
)

ACTIVE_INCIDENT = build_json_object(
    select(
        SecurityEvent.id,
        SecurityEvent.type,
        INCIDENT_STATUS.label("status"),
        SecurityEvent.at,
        SecurityEvent.false_alarm_at,
    )
    .where(SecurityEvent.household_id == ACTOR_HOUSEHOLD_ID, IS_OPEN, IS_URGENT)
    .order_by(SecurityEvent.priority.desc(), SecurityEvent.created_at.desc())
    .limit(build_limit(1))
)

ALARM_STATE = (
    select(
        House.id.label("house_id"),
        case(
            (~AlarmState.is_offline, AlarmState.reported_mode), else_=AlarmMode.UNKNOWN.value
        ).label("mode"),
        AlarmState.updated_at,
        and_(House.alarm_hub_id.is_not(None), Town.hub_gateway_url.is_not(None)).label("has_hub"),
        AlarmState.is_offline.is_(True).label("is_offline"),
        ACTIVE_INCIDENT.label("active_incident"),
    )
    .join_from(House, Town)
    .outerjoin(
        AlarmState, and_(AlarmState.house_id == House.id, AlarmState.hub_id == House.alarm_hub_id)
    )
    .where(House.id == ACTOR_HOUSE_ID)
)

OPEN_INCIDENT_CONTACTS = select_household_contacts(
    SecurityEvent, IS_OPEN, User.id.is_distinct_from(SecurityEvent.actor_id), name_key="name"
)


def get_alarm_state(actor: Actor) -> AlarmStateResponse:
    return fetch_one(AlarmStateResponse, ALARM_STATE, actor)


def build_event_scope(role: Role) -> ColumnElement[bool]:
    """A household sees all its events; staff see the town's incidents and no mode changes."""
    if role in HOUSEHOLD:
        return SecurityEvent.household_id == ACTOR_HOUSEHOLD_ID
    return and_(SecurityEvent.town_id == ACTOR_TOWN_ID, SecurityEvent.is_incident)


def select_user_name(user_id: InstrumentedAttribute[UUID | None]) -> ColumnElement[Any]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


def select_events(role: Role) -> AnySelect:
    statement = (
        select(
            SecurityEvent.id,
            SecurityEvent.house_id,
            House.number.label("house_number"),
            SecurityEvent.type,
            SecurityEvent.source,
            SecurityEvent.at,
            SecurityEvent.created_at.label("received_at"),
            SecurityEvent.mode,
            select_user_name(SecurityEvent.actor_id).label("actor_name"),
            INCIDENT_STATUS.label("status"),
            (~IS_OPEN).label("resolved"),
            SecurityEvent.acknowledged_at,
            select_user_name(SecurityEvent.acknowledged_by).label("acknowledged_by_name"),
            SecurityEvent.resolved_at,
            select_user_name(SecurityEvent.resolved_by).label("resolved_by_name"),
            SecurityEvent.resolution_note,
            SecurityEvent.false_alarm_at,
            SecurityEvent.forwarded_at,
        )
        .join_from(SecurityEvent, House, House.id == SecurityEvent.house_id)
        .where(build_event_scope(role))
    )
    if role in HOUSEHOLD:
        return statement
    return statement.add_columns(OPEN_INCIDENT_CONTACTS.label("contacts"))


@cache
def build_history_paginator(role: Role, resolved: bool | None) -> Paginator[SecurityEventResponse]:
    statement = select_events(role)
    if resolved is not None:
        statement = statement.where(~IS_OPEN if resolved else IS_OPEN)
    return Paginator(Page[SecurityEventResponse], statement, [SecurityEvent.at, SecurityEvent.id])


@cache
def build_event_detail(role: Role) -> AnySelect:
    return select_events(role).where(SecurityEvent.id == RECORD_ID)


def list_events(actor: Actor, query: SecurityEventListQuery) -> Page[SecurityEventResponse]:
    return build_history_paginator(actor.role, query.resolved).fetch_page(actor, query)


def get_event(actor: Actor, event_id: UUID) -> SecurityEventResponse:
    statement = build_event_detail(actor.role)
    return fetch_one(SecurityEventResponse, statement, actor, record_id=event_id)


OPEN_INCIDENT_ROWS = select_events(Role.GUARD).where(IS_OPEN)
URGENT_INCIDENTS = Paginator(
    Page[SecurityEventResponse],
    OPEN_INCIDENT_ROWS.where(IS_URGENT),
    [SecurityEvent.priority, SecurityEvent.created_at, SecurityEvent.id],
)
OFFLINE_HUBS = Paginator(
    Page[SecurityEventResponse],
    OPEN_INCIDENT_ROWS.where(IS_OFFLINE_HUB),
    [SecurityEvent.created_at, SecurityEvent.id],
)
OFFLINE_HUB_GROUP = select(
    func.count().label("count"), func.min(SecurityEvent.at).label("since")
).where(IS_OPEN_IN_TOWN, IS_OFFLINE_HUB)


def list_open_incidents(actor: Actor, query: PageQuery) -> OpenIncidentsResponse:
    page = URGENT_INCIDENTS.fetch_page(actor, query)
    group = require_row(OFFLINE_HUB_GROUP, actor)
    return OpenIncidentsResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        offline_hubs=OfflineHubGroupResponse.model_validate(group) if group["count"] else None,
    )


def list_offline_hubs(actor: Actor, query: PageQuery) -> Page[SecurityEventResponse]:
    return OFFLINE_HUBS.fetch_page(actor, query)
