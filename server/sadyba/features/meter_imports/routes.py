from sadyba.core.access import OFFICE, Actor
from sadyba.core.http.router import Router
from sadyba.features.meter_imports import meter_import, reading_import
from sadyba.features.meter_imports.schemas import (
    MeterImportForm,
    MeterImportResponse,
    ReadingImportForm,
    ReadingImportResponse,
)

routes = Router("meter_imports")


@routes.post("/meters/import", access=OFFICE)
def import_meters(actor: Actor, form: MeterImportForm) -> MeterImportResponse:
    """Preview with `dryRun`. A row's value becomes the new meter's initial value."""
    return meter_import.import_meters(actor, form)


@routes.post("/meter-readings/import", access=OFFICE)
def import_meter_readings(actor: Actor, form: ReadingImportForm) -> ReadingImportResponse:
    """Preview with `dryRun`. Without it, record everything, or nothing (422) if a row is wrong."""
    return reading_import.import_readings(actor, form)
