from uuid import UUID

from sqlalchemy import ColumnElement, all_, and_, case, exists, func, or_, select

from sadyba.core.access import OFFICE, Actor
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import (
    AnySelect,
    build_household_scope,
    build_json_object,
    fetch_one,
    require_row,
)
from sadyba.core.time.months import get_current_period, shift_period
from sadyba.features.files.queries import select_attachments
from sadyba.features.meters.models import BilledReading, Meter, MeterReading
from sadyba.features.meters.schemas import MeterListQuery, MeterReadingResponse, MeterResponse
from sadyba.features.towns.models import House

IS_BILLED = exists().where(BilledReading.reading_id == MeterReading.id).correlate(MeterReading)


def list_open_periods(actor: Actor) -> list[str]:
    """Return the periods that a household may send: the previous month and the current one."""
    current_period = get_current_period(actor.timezone)
    return [shift_period(current_period, -1), current_period]


def match_due_meters(period: str) -> ColumnElement[bool]:
    """Match the meters that were in use in `period`. The statement must join House."""
    return and_(
        Meter.first_period <= period,
        or_(Meter.active, Meter.retired_period > period),
        all_(Meter.skipped_periods) != period,
        or_(House.archived_at.is_(None), func.to_char(House.archived_at, "YYYY-MM") > period),
    )


def build_meter_scope(actor: Actor) -> ColumnElement[bool]:
    if actor.is_office:
        return Meter.town_id == actor.town_id
    return Meter.house_id == actor.house_id


def select_readings(actor: Actor) -> AnySelect:
    return select(
        MeterReading.id,
        MeterReading.meter_id,
        MeterReading.period,
        MeterReading.value,
        MeterReading.night_value,
        MeterReading.previous_value,
        MeterReading.previous_night_value,
        MeterReading.consumption,
        MeterReading.night_consumption,
        MeterReading.is_rollover,
        MeterReading.is_meter_replaced,
        MeterReading.old_final_value,
        MeterReading.old_final_night_value,
        MeterReading.new_initial_value,
        MeterReading.new_initial_night_value,
        IS_BILLED.label("is_billed"),
        select_attachments(MeterReading.id).label("photos"),
        MeterReading.corrected_at,
        MeterReading.created_at,
    ).where(build_household_scope(MeterReading, actor, OFFICE))


def select_meters(actor: Actor) -> AnySelect:
    previous_period, period = list_open_periods(actor)
    is_due = and_(Meter.active, Meter.last_period.is_distinct_from(period))
    is_late = and_(
        match_due_meters(previous_period), func.coalesce(Meter.last_period, "") < previous_period
    )
    due_period = case((and_(is_due, is_late), previous_period), (is_due, period))
    last_reading = select_readings(actor).where(
        MeterReading.meter_id == Meter.id, MeterReading.period == Meter.last_period
    )
    return (
        select(
            Meter.id,
            Meter.house_id,
            House.address.label("house_number"),
            Meter.utility,
            Meter.name,
            Meter.serial_number,
            Meter.has_night_zone,
            Meter.active,
            is_due.label("is_due"),
            due_period.label("due_period"),
            Meter.initial_value,
            Meter.initial_night_value,
            Meter.last_period,
            Meter.last_value,
            Meter.last_night_value,
            build_json_object(last_reading.correlate(Meter)).label("last_reading"),
        )
        .join_from(Meter, House)
        .where(House.town_id == actor.town_id, build_meter_scope(actor))
    )


def list_meters(actor: Actor, query: MeterListQuery) -> Page[MeterResponse]:
    statement = select_meters(actor)
    if query.house_id:
        statement = statement.where(Meter.house_id == query.house_id)
    sort_keys: SortKeys = [House.sort_key, Meter.created_at, Meter.id]
    return fetch_page(Page[MeterResponse], statement, sort_keys, query, descending=False)


def get_meter(actor: Actor, meter_id: UUID) -> MeterResponse:
    return fetch_one(MeterResponse, select_meters(actor).where(Meter.id == meter_id))


def list_readings(actor: Actor, meter_id: UUID, query: PageQuery) -> Page[MeterReadingResponse]:
    require_row(select(Meter.id).where(Meter.id == meter_id, build_meter_scope(actor)))
    statement = select_readings(actor).where(MeterReading.meter_id == meter_id)
    return fetch_page(Page[MeterReadingResponse], statement, [MeterReading.period], query)


def get_reading(actor: Actor, reading_id: UUID) -> MeterReadingResponse:
    statement = select_readings(actor).where(MeterReading.id == reading_id)
    return fetch_one(MeterReadingResponse, statement)
