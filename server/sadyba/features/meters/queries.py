from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from sadyba.core.access import Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, Paginator
from sadyba.core.db.queries import (
    ACTOR_HOUSE_ID,
    ACTOR_TOWN_ID,
    RECORD_ID,
    TODAY,
    AnySelect,
    build_household_scope,
    build_json_object,
    fetch_one,
    require_row,
)
from sadyba.features.files.queries import select_attachments
from sadyba.features.meters.models import Meter, MeterReading
from sadyba.features.meters.schemas import MeterListQuery, MeterReadingResponse, MeterResponse
from sadyba.features.towns.models import House

IS_DUE = and_(Meter.active, Meter.last_period.is_distinct_from(func.to_char(TODAY, "YYYY-MM")))


def build_meter_scope(role: Role) -> ColumnElement[bool]:
    if role is Role.MANAGER:
        return Meter.town_id == ACTOR_TOWN_ID
    return Meter.house_id == ACTOR_HOUSE_ID


def select_readings(role: Role) -> AnySelect:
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
        MeterReading.is_meter_replaced,
        select_attachments(MeterReading.id).label("photos"),
        MeterReading.corrected_at,
        MeterReading.created_at,
    ).where(build_household_scope(MeterReading, role))


def select_meters(role: Role) -> AnySelect:
    last_reading = select_readings(role).where(
        MeterReading.meter_id == Meter.id, MeterReading.period == Meter.last_period
    )
    return (
        select(
            Meter.id,
            Meter.house_id,
            House.number.label("house_number"),
            Meter.utility,
            Meter.name,
            Meter.serial_number,
            Meter.has_night_zone,
            Meter.active,
            IS_DUE.label("is_due"),
            Meter.last_period,
            Meter.last_value,
            Meter.last_night_value,
            build_json_object(last_reading.correlate(Meter)).label("last_reading"),
        )
        .join_from(Meter, House)
        .where(House.town_id == ACTOR_TOWN_ID, build_meter_scope(role))
    )


@cache
def build_meter_paginator(role: Role, has_house_filter: bool) -> Paginator[MeterResponse]:
    statement = select_meters(role)
    if has_house_filter:
        statement = statement.where(Meter.house_id == RECORD_ID)
    return Paginator(
        Page[MeterResponse],
        statement,
        [House.sort_key, Meter.created_at, Meter.id],
        descending=False,
    )


@cache
def build_meter_detail(role: Role) -> AnySelect:
    return select_meters(role).where(Meter.id == RECORD_ID)


@cache
def build_meter_check(role: Role) -> AnySelect:
    return select(Meter.id).where(Meter.id == RECORD_ID, build_meter_scope(role))


@cache
def build_reading_paginator(role: Role) -> Paginator[MeterReadingResponse]:
    statement = select_readings(role).where(MeterReading.meter_id == RECORD_ID)
    return Paginator(Page[MeterReadingResponse], statement, [MeterReading.period])


@cache
def build_reading_detail(role: Role) -> AnySelect:
    return select_readings(role).where(MeterReading.id == RECORD_ID)


def list_meters(actor: Actor, query: MeterListQuery) -> Page[MeterResponse]:
    paginator = build_meter_paginator(actor.role, query.house_id is not None)
    return paginator.fetch_page(actor, query, record_id=query.house_id)


def get_meter(actor: Actor, meter_id: UUID) -> MeterResponse:
    return fetch_one(MeterResponse, build_meter_detail(actor.role), actor, record_id=meter_id)


def list_readings(actor: Actor, meter_id: UUID, query: PageQuery) -> Page[MeterReadingResponse]:
    require_row(build_meter_check(actor.role), actor, record_id=meter_id)
    return build_reading_paginator(actor.role).fetch_page(actor, query, record_id=meter_id)


def get_reading(actor: Actor, reading_id: UUID) -> MeterReadingResponse:
    statement = build_reading_detail(actor.role)
    return fetch_one(MeterReadingResponse, statement, actor, record_id=reading_id)
