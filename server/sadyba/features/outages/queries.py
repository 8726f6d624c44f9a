from functools import cache
from uuid import UUID

from sqlalchemy import and_, case, func, select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import ACTOR_TOWN_ID, NOW, RECORD_ID, fetch_one
from sadyba.features.outages.models import Outage
from sadyba.features.outages.schemas import (
    EXPIRY_DELAY,
    OutageListQuery,
    OutagePeriod,
    OutageResponse,
    OutageStatus,
)

IS_EXPIRED = Outage.expected_end_at <= NOW - EXPIRY_DELAY
IS_ACTIVE = and_(Outage.ended_at.is_(None), ~IS_EXPIRED)
OUTAGE_STATUS = case(
    (Outage.ended_at < Outage.starts_at, OutageStatus.CANCELLED.value),
    (~IS_ACTIVE, OutageStatus.ENDED.value),
    (Outage.starts_at > NOW, OutageStatus.PLANNED.value),
    else_=OutageStatus.CURRENT.value,
)

OUTAGE_ROWS = select(
    Outage.id,
    Outage.kind,
    Outage.description,
    OUTAGE_STATUS.label("status"),
    Outage.starts_at,
    Outage.expected_end_at,
    func.coalesce(Outage.ended_at, case((IS_EXPIRED, Outage.expected_end_at))).label("ended_at"),
).where(Outage.town_id == ACTOR_TOWN_ID)
OUTAGE_DETAIL = OUTAGE_ROWS.where(Outage.id == RECORD_ID)


@cache
def build_outage_paginator(period: OutagePeriod | None) -> Paginator[OutageResponse]:
    statement = OUTAGE_ROWS
    if period:
        statement = statement.where(IS_ACTIVE if period is OutagePeriod.ACTIVE else ~IS_ACTIVE)
    return Paginator(
        Page[OutageResponse],
        statement,
        [Outage.starts_at, Outage.id],
        descending=period is not OutagePeriod.ACTIVE,
    )


def list_outages(actor: Actor, query: OutageListQuery) -> Page[OutageResponse]:
    return build_outage_paginator(query.period).fetch_page(actor, query)


def get_outage(actor: Actor, outage_id: UUID) -> OutageResponse:
    return fetch_one(OutageResponse, OUTAGE_DETAIL, actor, record_id=outage_id)
