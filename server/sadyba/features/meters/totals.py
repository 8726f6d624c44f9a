"""How many houses owe readings in a period, read from the summary table `meter_totals`."""

from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, delete, func, insert, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import fetch_rows
from sadyba.core.summaries import Summary
from sadyba.core.time.months import count_months_between, shift_period
from sadyba.features.meters.models import Meter, MeterReading, MeterTotal
from sadyba.features.meters.reports import (
    IS_MISSING,
    IS_PERIOD_READING,
    IS_REPORTED,
    PERIOD,
    PERIOD_TOTAL,
    resolve_period,
)
from sadyba.features.meters.schemas import MeterPeriodQuery, MeterReportResponse

TOWN_ID = bindparam("town_id", type_=Uuid())

REPORTED_HOUSES = (
    select(Meter.house_id, func.bool_or(IS_MISSING).label("is_missing"))
    .outerjoin_from(Meter, MeterReading, and_(IS_PERIOD_READING, MeterReading.town_id == TOWN_ID))
    .where(Meter.town_id == TOWN_ID, IS_REPORTED)
    .group_by(Meter.house_id)
    .subquery()
)
HOUSE_IDS = func.array_agg(
    aggregate_order_by(REPORTED_HOUSES.c.house_id, REPORTED_HOUSES.c.house_id)
)
HOUSE_COUNTS = select(
    TOWN_ID.label("town_id"),
    PERIOD.label("period"),
    func.count().label("house_count"),
    func.count().filter(REPORTED_HOUSES.c.is_missing).label("missing_house_count"),
    HOUSE_IDS.label("house_ids"),
    HOUSE_IDS.filter(REPORTED_HOUSES.c.is_missing).label("missing_house_ids"),
)
INSERT_TOTAL = insert(MeterTotal).from_select(HOUSE_COUNTS.selected_columns.keys(), HOUSE_COUNTS)
LAST_USED_PERIOD = select(
    func.greatest(
        select(func.max(Meter.first_period)).where(Meter.town_id == TOWN_ID).scalar_subquery(),
        select(func.max(MeterReading.period))
        .where(MeterReading.town_id == TOWN_ID)
        .scalar_subquery(),
        PERIOD,
    )
)


def refresh_meter_totals(town_id: UUID, periods: set[str]) -> None:
    """Recount from the earliest of `periods` to one month past the last meter or reading.

    That extra row has no readings, so it holds for all later periods.
    """
    first_period = min(periods)
    parameters = {"town_id": town_id, "period": first_period}
    last_period = db.session.execute(LAST_USED_PERIOD, parameters).scalar_one()
    db.session.execute(
        delete(MeterTotal).where(MeterTotal.town_id == town_id, MeterTotal.period >= first_period)
    )
    row_keys = [
        {"town_id": town_id, "period": shift_period(first_period, month_offset)}
        for month_offset in range(count_months_between(first_period, last_period) + 2)
    ]
    db.session.connection().execute(INSERT_TOTAL, row_keys)


METER_TOTALS = Summary(MeterTotal.period, refresh_meter_totals)
METER_TOTALS.track_columns(Meter.first_period, Meter.active)
METER_TOTALS.track_columns(MeterReading.period)

STORED_COUNTS = PERIOD_TOTAL.with_only_columns(
    MeterTotal.house_count, MeterTotal.missing_house_count
)


def get_report(actor: Actor, query: MeterPeriodQuery) -> MeterReportResponse:
    period = resolve_period(actor, query)
    rows = fetch_rows(STORED_COUNTS, actor, period=period)
    counts = rows[0] if rows else {"house_count": 0, "missing_house_count": 0}
    return MeterReportResponse(period=period, **counts)
