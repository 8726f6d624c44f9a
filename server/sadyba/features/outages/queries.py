from uuid import UUID

from sqlalchemy import ColumnElement, any_, case, exists, func, or_, select, true

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.core.time.clock import get_now
from sadyba.features.outages.models import Outage, OutageStatus
from sadyba.features.outages.schemas import (
    OutageListQuery,
    OutagePeriod,
    OutageResponse,
)
from sadyba.features.towns.models import House


def match_affected_houses() -> ColumnElement[bool]:
    """A house with no street in the register may be on any, so it counts as affected."""
    return or_(
        func.cardinality(Outage.normalized_streets) == 0,
        House.normalized_street == "",
        House.normalized_street == any_(Outage.normalized_streets),
    )


def match_outages_affecting(actor: Actor) -> ColumnElement[bool]:
    if actor.house_id is None:
        return true()
    return exists().where(House.id == actor.house_id, match_affected_houses()).correlate(Outage)


def list_streets(actor: Actor) -> list[str]:
    statement = (
        select(func.min(House.street))
        .where(
            House.town_id == actor.town_id,
            House.normalized_street != "",
            House.archived_at.is_(None),
        )
        .group_by(House.normalized_street)
        .order_by(func.min(House.sort_key))
    )
    return [street for street in db.session.scalars(statement) if street]


def select_outages(actor: Actor) -> AnySelect:
    status = case(
        (Outage.ended_at < Outage.starts_at, OutageStatus.CANCELLED.value),
        (~Outage.is_active, OutageStatus.ENDED.value),
        (Outage.starts_at > get_now(), OutageStatus.PLANNED.value),
        else_=OutageStatus.CURRENT.value,
    )
    ended_at = func.coalesce(Outage.ended_at, case((Outage.is_expired, Outage.expected_end_at)))
    return select(
        Outage.id,
        Outage.kind,
        Outage.description,
        status.label("status"),
        Outage.starts_at,
        Outage.expected_end_at,
        Outage.streets,
        match_outages_affecting(actor).label("affects_caller"),
        ended_at.label("ended_at"),
    ).where(Outage.town_id == actor.town_id)


def list_outages(actor: Actor, query: OutageListQuery) -> Page[OutageResponse]:
    statement = select_outages(actor)
    is_active = query.period is OutagePeriod.ACTIVE
    if query.period:
        statement = statement.where(Outage.is_active if is_active else ~Outage.is_active)
    sort_keys: SortKeys = [Outage.starts_at, Outage.id]
    return fetch_page(Page[OutageResponse], statement, sort_keys, query, descending=not is_active)


def get_outage(actor: Actor, outage_id: UUID) -> OutageResponse:
    return fetch_one(OutageResponse, select_outages(actor).where(Outage.id == outage_id))
