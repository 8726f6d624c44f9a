from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, or_, select, true, union
from sqlalchemy.orm import InstrumentedAttribute, aliased

from sadyba.core.access import HOUSEHOLD, Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_json_object,
    fetch_one,
    require_row,
)
from sadyba.features.accounts.contacts import select_household_contacts
from sadyba.features.accounts.models import User
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.alarms.models import (
    AlarmMode,
    AlarmState,
    IncidentKind,
    SecurityEvent,
    SiaAccount,
)
from sadyba.features.alarms.schemas import (
    AlarmStateResponse,
    CompanyStatus,
    IncidentStatus,
    OfflineHubGroupResponse,
    OpenIncidentsResponse,
    SecurityEventListQuery,
    SecurityEventResponse,
)
from sadyba.features.notifications.queries import is_silenced
from sadyba.features.towns.models import House, Town

IS_OPEN = SecurityEvent.resolved_at.is_(None)
IS_OFFLINE_HUB = SecurityEvent.priority == 0
IS_URGENT = SecurityEvent.priority > 0
IS_CURRENT_HUB = and_(
    AlarmState.house_id == House.id, AlarmState.hub_id.is_not_distinct_from(House.alarm_hub_id)
)
IS_NOT_DURESS = SecurityEvent.kind.is_distinct_from(IncidentKind.DURESS)
OtherEvent = aliased(SecurityEvent, name="other_events")
HAS_OPEN_DURESS = (
    exists()
    .where(
        OtherEvent.household_id == SecurityEvent.household_id,
        OtherEvent.kind == IncidentKind.DURESS,
        OtherEvent.resolved_at.is_(None),
    )
    .correlate(SecurityEvent)
)

INCIDENT_STATUS = case(
    (~IS_OPEN, IncidentStatus.RESOLVED.value),
    (SecurityEvent.acknowledged_at.is_not(None), IncidentStatus.ACKNOWLEDGED.value),
    else_=IncidentStatus.OPEN.value,
)
COMPANY_STATUS = case(
    (SecurityEvent.forwarded_at.is_not(None), CompanyStatus.DELIVERED.value),
    (SecurityEvent.is_for_company, CompanyStatus.PENDING.value),
)


def match_town_events(actor: Actor) -> ColumnElement[bool]:
    """Hide duress from a manager who lives in that house. A guard must see every emergency."""
    own_house_ids = select(User.house_id).where(
        User.account_id == actor.account_id, User.house_id.is_not(None), IS_MEMBER
    )
    is_visible = or_(IS_NOT_DURESS, SecurityEvent.house_id.not_in(own_house_ids.correlate(None)))
    return and_(SecurityEvent.town_id == actor.town_id, is_visible if actor.is_manager else true())


def match_household_events(actor: Actor) -> ColumnElement[bool]:
    """Whoever forced a duress code may hold the phone, so a household never sees one."""
    return and_(SecurityEvent.household_id == actor.household_id, IS_NOT_DURESS)


def match_open_incidents(actor: Actor) -> ColumnElement[bool]:
    return and_(match_town_events(actor), IS_OPEN)


def match_offline_hubs(actor: Actor) -> ColumnElement[bool]:
    """Match the unresolved offline incidents, and the resolved ones whose hub is still offline."""
    unresolved_ids = select(SecurityEvent.id).where(match_open_incidents(actor), IS_OFFLINE_HUB)
    still_offline_ids = (
        select(AlarmState.offline_incident_id)
        .join(House, IS_CURRENT_HUB)
        .where(House.town_id == actor.town_id, AlarmState.offline_incident_id.is_not(None))
    )
    return SecurityEvent.id.in_(
        union(unresolved_ids.correlate(None), still_offline_ids.correlate(None))
    )


def select_active_incident(actor: Actor) -> ColumnElement[Any]:
    return build_json_object(
        select(
            SecurityEvent.id,
            SecurityEvent.type,
            SecurityEvent.kind,
            SecurityEvent.zone,
            INCIDENT_STATUS.label("status"),
            COMPANY_STATUS.label("company_status"),
            SecurityEvent.at,
            SecurityEvent.false_alarm_at,
        )
        .where(match_household_events(actor), IS_OPEN, IS_URGENT)
        .order_by(SecurityEvent.priority.desc(), SecurityEvent.created_at.desc())
        .limit(1)
    )


def get_alarm_state(actor: Actor) -> AlarmStateResponse:
    mode = case((~AlarmState.is_offline, AlarmState.reported_mode), else_=AlarmMode.UNKNOWN.value)
    can_command = and_(House.alarm_hub_id.is_not(None), Town.hub_gateway_url.is_not(None))
    has_account = exists().where(SiaAccount.house_id == House.id)
    has_hub = or_(can_command, has_account, AlarmState.house_id.is_not(None))
    statement = (
        select(
            House.id.label("house_id"),
            mode.label("mode"),
            AlarmState.updated_at,
            has_hub.label("has_hub"),
            can_command.label("can_command"),
            AlarmState.is_offline.is_(True).label("is_offline"),
            select_active_incident(actor).label("active_incident"),
        )
        .join_from(House, Town)
        .outerjoin(AlarmState, IS_CURRENT_HUB)
        .where(House.id == actor.house_id)
    )
    return fetch_one(AlarmStateResponse, statement)


def build_event_scope(actor: Actor) -> ColumnElement[bool]:
    """A household sees its own events; staff see the town's incidents and no mode changes."""
    if actor.role in HOUSEHOLD:
        return match_household_events(actor)
    return and_(match_town_events(actor), SecurityEvent.is_incident)


def select_user_name(user_id: InstrumentedAttribute[UUID | None]) -> ColumnElement[Any]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


def select_events(actor: Actor) -> AnySelect:
    statement = (
        select(
            SecurityEvent.id,
            SecurityEvent.house_id,
            House.address.label("house_number"),
            SecurityEvent.type,
            SecurityEvent.kind,
            SecurityEvent.zone,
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
            SecurityEvent.repeated_at,
            SecurityEvent.is_repeat_unanswered,
            COMPANY_STATUS.label("company_status"),
            SecurityEvent.forwarded_at,
        )
        .join_from(SecurityEvent, House, House.id == SecurityEvent.house_id)
        .where(build_event_scope(actor))
    )
    if actor.role in HOUSEHOLD:
        return statement
    is_other_member = User.id.is_distinct_from(SecurityEvent.actor_id)
    # A call would ring in the house, so none of its incidents has phone numbers during duress.
    contacts = select_household_contacts(
        SecurityEvent, IS_OPEN & ~HAS_OPEN_DURESS, is_other_member, name_key="name"
    )
    return statement.add_columns(contacts.label("contacts"))


def list_events(actor: Actor, query: SecurityEventListQuery) -> Page[SecurityEventResponse]:
    statement = select_events(actor)
    if query.resolved is not None:
        statement = statement.where(~IS_OPEN if query.resolved else IS_OPEN)
    sort_keys: SortKeys = [SecurityEvent.at, SecurityEvent.id]
    return fetch_page(Page[SecurityEventResponse], statement, sort_keys, query)


def get_event(actor: Actor, event_id: UUID) -> SecurityEventResponse:
    statement = select_events(actor).where(SecurityEvent.id == event_id)
    return fetch_one(SecurityEventResponse, statement)


def list_open_incidents(actor: Actor, query: PageQuery) -> OpenIncidentsResponse:
    statement = select_events(actor).where(IS_OPEN, IS_URGENT)
    sort_keys: SortKeys = [SecurityEvent.priority, SecurityEvent.created_at, SecurityEvent.id]
    page = fetch_page(Page[SecurityEventResponse], statement, sort_keys, query)
    group = require_row(
        select(func.count().label("count"), func.min(SecurityEvent.at).label("since")).where(
            match_offline_hubs(actor)
        )
    )
    return OpenIncidentsResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        offline_hubs=OfflineHubGroupResponse.model_validate(group) if group["count"] else None,
        is_silenced=is_silenced(actor),
    )


def list_offline_hubs(actor: Actor, query: PageQuery) -> Page[SecurityEventResponse]:
    statement = select_events(actor).where(match_offline_hubs(actor))
    sort_keys: SortKeys = [SecurityEvent.created_at, SecurityEvent.id]
    return fetch_page(Page[SecurityEventResponse], statement, sort_keys, query)
