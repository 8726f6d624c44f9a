"""The manager's view of one period: which houses have submitted their readings."""

from functools import cache

from sqlalchemy import String, and_, bindparam, func, or_, select, true

from sadyba.core.access import Actor
from sadyba.core.months import get_current_period
from sadyba.core.pagination import Page, Paginator
from sadyba.core.queries import ACTOR_TOWN_ID
from sadyba.features.meters.models import Meter, MeterReading
from sadyba.features.meters.schemas import (
    MeterPeriodQuery,
    MeterSubmissionListQuery,
    MeterSubmissionResponse,
)
from sadyba.features.towns.models import House

PERIOD = bindparam("period", type_=String())

# The conditions below apply to meters outer-joined to readings on IS_PERIOD_READING.
IS_PERIOD_READING = and_(MeterReading.meter_id == Meter.id, MeterReading.period == PERIOD)
IS_SUBMITTED = MeterReading.meter_id.is_not(None)
IS_MISSING = and_(~IS_SUBMITTED, Meter.active, Meter.first_period <= PERIOD)
IS_REPORTED = or_(IS_SUBMITTED, IS_MISSING)

HOUSE_METERS = (
    select(
        func.count().label("meter_count"),
        func.array_agg(Meter.utility).filter(IS_MISSING).label("missing_utilities"),
    )
    .outerjoin_from(Meter, MeterReading, IS_PERIOD_READING)
    .where(Meter.house_id == House.id, IS_REPORTED)
    .lateral()
)
SUBMISSION_ROWS = (
    select(
        House.id.label("house_id"),
        House.number.label("house_number"),
        HOUSE_METERS.c.meter_count,
        func.coalesce(
            func.to_json(HOUSE_METERS.c.missing_utilities), func.json_build_array()
        ).label("missing_utilities"),
    )
    .join_from(House, HOUSE_METERS, true())
    .where(House.town_id == ACTOR_TOWN_ID, HOUSE_METERS.c.meter_count > 0)
)


def resolve_period(actor: Actor, query: MeterPeriodQuery) -> str:
    return query.period or get_current_period(actor.timezone)


@cache
def build_submission_paginator(is_missing: bool) -> Paginator[MeterSubmissionResponse]:
    statement = SUBMISSION_ROWS
    if is_missing:
        statement = statement.where(HOUSE_METERS.c.missing_utilities.is_not(None))
    return Paginator(
        Page[MeterSubmissionResponse], statement, [House.sort_key, House.id], descending=False
    )


def list_submissions(
    actor: Actor, query: MeterSubmissionListQuery
) -> Page[MeterSubmissionResponse]:
    paginator = build_submission_paginator(query.is_missing)
    return paginator.fetch_page(actor, query, period=resolve_period(actor, query))
