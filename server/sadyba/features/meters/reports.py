"""The office's view of one period: which houses have submitted their readings."""

from typing import Any

from sqlalchemy import (
    SQLColumnExpression,
    and_,
    func,
    or_,
    select,
)

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, require_row
from sadyba.core.time.months import get_current_period
from sadyba.features.meters.models import Meter, MeterReading
from sadyba.features.meters.queries import match_due_meters
from sadyba.features.meters.schemas import (
    MeterPeriodQuery,
    MeterReportResponse,
    MeterSubmissionListQuery,
    MeterSubmissionResponse,
)
from sadyba.features.towns.models import House

IS_SUBMITTED = MeterReading.meter_id.is_not(None)


def resolve_period(actor: Actor, query: MeterPeriodQuery) -> str:
    return query.period or get_current_period(actor.timezone)


def select_reported_meters(
    actor: Actor, period: str, *columns: SQLColumnExpression[Any]
) -> AnySelect:
    """Select `columns` for each meter that has a reading in `period` or owes one."""
    is_reading = and_(MeterReading.meter_id == Meter.id, MeterReading.period == period)
    return (
        select(*columns)
        .outerjoin_from(Meter, MeterReading, is_reading)
        .join(House, House.id == Meter.house_id)
        .where(Meter.town_id == actor.town_id, or_(IS_SUBMITTED, match_due_meters(period)))
    )


def get_report(actor: Actor, query: MeterPeriodQuery) -> MeterReportResponse:
    period = resolve_period(actor, query)
    house_count = func.count(Meter.house_id.distinct())
    statement = select_reported_meters(
        actor,
        period,
        house_count.label("house_count"),
        house_count.filter(~IS_SUBMITTED).label("missing_house_count"),
    )
    return MeterReportResponse(period=period, **require_row(statement))


def list_submissions(
    actor: Actor, query: MeterSubmissionListQuery
) -> Page[MeterSubmissionResponse]:
    missing_utilities = func.json_agg(Meter.utility).filter(~IS_SUBMITTED)
    statement = (
        select_reported_meters(
            actor,
            resolve_period(actor, query),
            House.id.label("house_id"),
            House.address.label("house_number"),
            func.count().label("meter_count"),
            func.coalesce(missing_utilities, func.json_build_array()).label("missing_utilities"),
        )
        .where(House.town_id == actor.town_id)
        .group_by(House.sort_key, House.id)
    )
    if query.is_missing:
        statement = statement.having(func.bool_or(~IS_SUBMITTED))
    sort_keys: SortKeys = [House.sort_key, House.id]
    return fetch_page(Page[MeterSubmissionResponse], statement, sort_keys, query, descending=False)
