import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from flask_babel import gettext as _
from pydantic import AfterValidator, Field

from sadyba.core.db.sync_pages import SyncPage, SyncQuery
from sadyba.core.schemas import CreateSchema, OptionalName, Schema, SearchText, build_value_error
from sadyba.core.text.normalization import normalize_plate
from sadyba.features.passes.schemas import PassEntryCreate, Plate
from sadyba.spreadsheets.previews import ImportColumn, ImportForm, ImportPreview

# Digits, Latin letters with the diacritics of European plates, Cyrillic letters and separators.
PLATE_PATTERN = re.compile(r"[0-9A-Za-zÀ-ÖØ-öø-ž\u0400-\u04ff\s.·:‐-—-]+")


def check_plate(plate: str) -> str:
    if not (PLATE_PATTERN.fullmatch(plate) and normalize_plate(plate)):
        raise build_value_error(_("A plate has only Latin or Cyrillic letters and digits."))
    return plate


class CarListQuery(SyncQuery):
    search: SearchText = Field(default="", description="A part of the plate, or a house.")


class CarFields(Schema):
    plate: Annotated[Plate, AfterValidator(check_plate)]
    description: OptionalName = Field(default=None, description="The make and colour.")


class CarCreate(CarFields, CreateSchema):
    house_id: UUID | None = Field(default=None, description="Required from a manager.")


class CarEntryCreate(PassEntryCreate):
    is_exit: bool = Field(default=False, description="The car left at `enteredAt`.")


class CarResponse(Schema):
    id: UUID
    house_id: UUID
    house_number: str
    plate: str
    description: str | None
    is_removed: bool
    created_at: datetime


class CarPage(SyncPage[CarResponse]):
    pass


class CarColumnType(StrEnum):
    HOUSE = "house"
    STREET = "street"
    ACCOUNT = "account"
    PLATE = "plate"
    DESCRIPTION = "description"
    IGNORED = "ignored"


class CarImportForm(ImportForm):
    pass


class CarImportColumn(ImportColumn):
    meaning: CarColumnType | None


class CarImportResponse(ImportPreview):
    columns: list[CarImportColumn]
    new_count: int
    unchanged_count: int
