from uuid import UUID

from sqlalchemy import case, func, select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.core.time.clock import get_now
from sadyba.features.outages.models import Outage, OutageStatus
from sadyba.features.outages.schemas import (
    OutageListQuery,
    OutagePeriod,
    OutageResponse,
)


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
