from enum import StrEnum
from typing import Annotated

from pydantic import Field

from sadyba.core.time.months import Period
from sadyba.spreadsheets.previews import ImportColumn, ImportForm, ImportPreview


class MeterColumnType(StrEnum):
    HOUSE = "house"
    STREET = "street"
    ACCOUNT = "account"
    # One row a meter, or one row for each of its zones.
    UTILITY = "utility"
    NAME = "name"
    SERIAL_NUMBER = "serial_number"
    ZONE = "zone"
    VALUE = "value"
    # One column a utility: the value of that meter.
    WATER = "water"
    GAS = "gas"
    POWER = "power"
    # In either layout.
    NIGHT_VALUE = "night_value"
    IGNORED = "ignored"


class MeterImportForm(ImportForm):
    pass


class ReadingImportForm(ImportForm):
    period: Period
    overwrite: Annotated[bool, Field(description="Replace the month's readings that differ.")] = (
        False
    )


class MeterImportColumn(ImportColumn):
    meaning: MeterColumnType | None


class MeterImportResponse(ImportPreview):
    columns: list[MeterImportColumn]
    new_count: int
    unchanged_count: int


class ReadingImportResponse(MeterImportResponse):
    correction_count: int
    conflict_count: Annotated[int, Field(description="Meters with another reading for the month.")]
