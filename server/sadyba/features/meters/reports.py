"""The manager's view of one period: which houses have submitted their readings."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, String, and_, bindparam, func, or_, select, true
from sqlalchemy.orm import Mapped

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, Paginator
from sadyba.core.db.queries import ACTOR_TOWN_ID, build_limit
from sadyba.core.time.months import get_current_period
from sadyba.features.meters.models import Meter, MeterReading, MeterTotal
from sadyba.features.meters.schemas import (
    MeterPeriodQuery,
    MeterSubmissionListQuery,
    MeterSubmissionResponse,
)
from sadyba.features.towns.models import House

# With more houses, a page fills sooner than their ids can be hashed.
MAX_ID_FILTER_SIZE = 600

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
    .where(House.town_id == ACTOR_TOWN_ID)
)
PERIOD_TOTAL = (
    select(MeterTotal)
    .where(MeterTotal.town_id == ACTOR_TOWN_ID, MeterTotal.period <= PERIOD)
    .order_by(MeterTotal.period.desc())
    .limit(build_limit(1))
)


def resolve_period(actor: Actor, query: MeterPeriodQuery) -> str:
    return query.period or get_current_period(actor.timezone)


def match_candidates(
    count_column: Mapped[int], ids_column: Mapped[list[UUID] | None]
) -> ColumnElement[bool]:
    """If the period lists few houses, skip the others without reading their meters."""
    house_count = PERIOD_TOTAL.with_only_columns(count_column).scalar_subquery()
    house_ids = PERIOD_TOTAL.with_only_columns(ids_column).scalar_subquery()
    is_listed = House.id.in_(select(func.unnest(house_ids)))
    return and_(house_count > 0, or_(house_count > MAX_ID_FILTER_SIZE, is_listed))


@cache
def build_submission_paginator(is_missing: bool) -> Paginator[MeterSubmissionResponse]:
    if is_missing:
        statement = SUBMISSION_ROWS.where(
            match_candidates(MeterTotal.missing_house_count, MeterTotal.missing_house_ids),
            HOUSE_METERS.c.missing_utilities.is_not(None),
        )
    else:
        statement = SUBMISSION_ROWS.where(
            match_candidates(MeterTotal.house_count, MeterTotal.house_ids),
            HOUSE_METERS.c.meter_count > 0,
        )
    return Paginator(
        Page[MeterSubmissionResponse], statement, [House.sort_key, House.id], descending=False
    )


def list_submissions(
    actor: Actor, query: MeterSubmissionListQuery
) -> Page[MeterSubmissionResponse]:
    paginator = build_submission_paginator(query.is_missing)
    return paginator.fetch_page(actor, query, period=resolve_period(actor, query))
