from uuid import UUID

from flask import Response

from sadyba.core.access import HOUSEHOLD, OFFICE, OWNERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.meters import export, operations, queries, readings, reminders, reports
from sadyba.features.meters.operations import load_meter
from sadyba.features.meters.schemas import (
    MeterCreate,
    MeterListQuery,
    MeterPeriodQuery,
    MeterReadingChanges,
    MeterReadingCreate,
    MeterReadingResponse,
    MeterReadingUpdate,
    MeterReportResponse,
    MeterResponse,
    MeterSettings,
    MeterSubmissionListQuery,
    MeterSubmissionResponse,
    MeterUpdate,
)
from sadyba.spreadsheets.workbooks import send_workbook

READERS = HOUSEHOLD | OFFICE
EDITORS = OWNERS | OFFICE

routes = Router("meters")


@routes.get("/meters", access=READERS)
def list_meters(actor: Actor, query: MeterListQuery) -> Page[MeterResponse]:
    """By house number, then in order of registration."""
    return queries.list_meters(actor, query)


@routes.post("/meters", access=EDITORS, status=201)
def create_meter(actor: Actor, json: MeterCreate) -> MeterResponse:
    return queries.get_meter(actor, operations.create_meter(actor, json))


@routes.get("/meters/<uuid:meter_id>", access=READERS)
def get_meter(actor: Actor, meter_id: UUID) -> MeterResponse:
    return queries.get_meter(actor, meter_id)


@routes.patch("/meters/<uuid:meter_id>", access=EDITORS, scope=load_meter)
def update_meter(actor: Actor, meter_id: UUID, json: MeterUpdate) -> MeterResponse:
    operations.update_meter(actor, meter_id, json)
    return queries.get_meter(actor, meter_id)


@routes.delete("/meters/<uuid:meter_id>", access=EDITORS, scope=load_meter)
def delete_meter(actor: Actor, meter_id: UUID) -> None:
    """Only a meter without readings can be deleted."""
    operations.delete_meter(actor, meter_id)


@routes.get("/meters/<uuid:meter_id>/readings", access=READERS)
def list_meter_readings(
    actor: Actor, meter_id: UUID, query: PageQuery
) -> Page[MeterReadingResponse]:
    """Latest period first."""
    return queries.list_readings(actor, meter_id, query)


@routes.post("/meters/<uuid:meter_id>/readings", access=READERS, status=201)
def create_meter_reading(
    actor: Actor, meter_id: UUID, json: MeterReadingCreate
) -> MeterReadingResponse:
    """An unusual jump is a 409 `unusual_consumption`; repeat the request with `isConfirmed`."""
    return queries.get_reading(actor, readings.create_reading(actor, meter_id, json))


@routes.put("/meter-readings/<uuid:reading_id>", access=READERS)
def update_meter_reading(
    actor: Actor, reading_id: UUID, json: MeterReadingUpdate
) -> MeterReadingResponse:
    """The office corrects any reading, and its bill. A household, its latest unbilled one."""
    readings.update_reading(actor, reading_id, json)
    return queries.get_reading(actor, reading_id)


@routes.patch("/meter-readings/<uuid:reading_id>", access=READERS)
def patch_meter_reading(
    actor: Actor, reading_id: UUID, json: MeterReadingChanges
) -> MeterReadingResponse:
    """Follows the rules of `PUT`, and changes only the fields that are sent."""
    readings.patch_reading(actor, reading_id, json)
    return queries.get_reading(actor, reading_id)


@routes.delete(
    "/meter-readings/<uuid:reading_id>", access=OFFICE, scope=readings.load_meter_reading
)
def delete_meter_reading(actor: Actor, reading_id: UUID) -> None:
    """Its consumption passes to the next reading, and the bills of both are corrected."""
    readings.delete_reading(actor, reading_id)


@routes.get("/meter-report", access=OFFICE)
def get_meter_report(actor: Actor, query: MeterPeriodQuery) -> MeterReportResponse:
    return reports.get_report(actor, query)


@routes.get("/meter-report/houses", access=OFFICE)
def list_meter_submissions(
    actor: Actor, query: MeterSubmissionListQuery
) -> Page[MeterSubmissionResponse]:
    """The houses that have meters, by number, with the readings that each has yet to submit."""
    return reports.list_submissions(actor, query)


@routes.get("/meter-report/export", access=OFFICE)
def export_meter_readings(actor: Actor, query: MeterPeriodQuery) -> Response:
    """An XLSX workbook in the caller's language."""
    period = reports.resolve_period(actor, query)
    content = export.export_readings(actor, period)
    return send_workbook(content, f"meter-readings-{period}.xlsx")


@routes.get("/meter-settings", access=READERS)
def get_meter_settings(actor: Actor) -> MeterSettings:
    return reminders.get_settings(actor)


@routes.put("/meter-settings", access=OFFICE)
def update_meter_settings(actor: Actor, json: MeterSettings) -> MeterSettings:
    reminders.update_settings(actor, json)
    return reminders.get_settings(actor)
