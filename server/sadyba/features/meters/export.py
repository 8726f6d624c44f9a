"""One period's readings as an XLSX workbook, with a row for each zone of each meter."""

from typing import Any

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.queries import AnySelect, fetch_rows
from sadyba.features.meters.announcements import get_meter_type_name
from sadyba.features.meters.models import Meter, MeterReading
from sadyba.features.meters.plausibility import get_unit_name
from sadyba.features.meters.reports import select_reported_meters
from sadyba.features.towns.models import House
from sadyba.spreadsheets.workbooks import ExportCell, build_workbook


def select_export_rows(actor: Actor, period: str) -> AnySelect:
    return select_reported_meters(
        actor,
        period,
        House.address,
        House.account_number,
        Meter.utility,
        Meter.name,
        Meter.serial_number,
        Meter.has_night_zone,
        MeterReading.previous_value,
        MeterReading.value,
        MeterReading.consumption,
        MeterReading.previous_night_value,
        MeterReading.night_value,
        MeterReading.night_consumption,
        MeterReading.is_rollover,
        MeterReading.is_meter_replaced,
        MeterReading.corrected_at,
    ).order_by(House.sort_key, Meter.created_at, Meter.id)


def build_header() -> list[ExportCell]:
    return [
        _("House number"),
        _("Personal account"),
        _("Meter type"),
        _("Meter name"),
        _("Serial number"),
        _("Unit of measure"),
        _("Tariff zone"),
        _("Previous reading"),
        _("Current reading"),
        _("Consumption"),
        _("Remark"),
    ]


def build_remark(row: dict[str, Any]) -> str:
    remarks = [
        (row["value"] is None, _("Not submitted")),
        (row["is_rollover"], _("The dial passed zero")),
        (row["is_meter_replaced"], _("Meter replaced")),
        (row["corrected_at"], _("Corrected by a manager")),
    ]
    return "; ".join(text for is_applicable, text in remarks if is_applicable)


def build_zone_rows(row: dict[str, Any]) -> list[list[ExportCell]]:
    meter_cells = [
        row["address"],
        row["account_number"],
        get_meter_type_name(row["utility"]),
        row["name"],
        row["serial_number"],
        get_unit_name(row["utility"]),
    ]
    day_cells = [row["previous_value"], row["value"], row["consumption"]]
    night_cells = [row["previous_night_value"], row["night_value"], row["night_consumption"]]
    remark = build_remark(row)
    if not row["has_night_zone"]:
        return [[*meter_cells, None, *day_cells, remark]]
    return [
        [*meter_cells, _("Day zone"), *day_cells, remark],
        [*meter_cells, _("Night zone"), *night_cells, remark],
    ]


def export_readings(actor: Actor, period: str) -> bytes:
    meter_rows = fetch_rows(select_export_rows(actor, period))
    zone_rows = [cells for row in meter_rows for cells in build_zone_rows(row)]
    return build_workbook(period, [build_header(), *zone_rows])
