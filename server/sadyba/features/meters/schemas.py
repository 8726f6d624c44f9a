import re
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from flask_babel import gettext as _
from pydantic import BeforeValidator, Field, WithJsonSchema

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    BlankAsNone,
    CreateSchema,
    OptionalName,
    Schema,
    build_value_error,
)
from sadyba.core.time.months import Period
from sadyba.features.files.schemas import FileResponse
from sadyba.features.meters.models import MeterUtility

METER_VALUE_PATTERN = "^([0-9][ \u00a0]?){1,9}([.,][0-9]{1,3})?$"


def parse_meter_value(value: object) -> Decimal:
    """Parse a JSON number, or text with a decimal comma or point and any spaces."""
    text = "".join(str(value).split())
    if not re.fullmatch(METER_VALUE_PATTERN, text):
        raise build_value_error(_("Enter a number with up to 9 digits and 3 decimal places."))
    return Decimal(text.replace(",", "."))


MeterValue = Annotated[
    Decimal,
    BeforeValidator(parse_meter_value),
    WithJsonSchema({"type": "string", "pattern": METER_VALUE_PATTERN}),
]
OptionalMeterValue = Annotated[MeterValue | None, BlankAsNone]
PhotoIds = Annotated[list[UUID], Field(max_length=2)]


class MeterListQuery(PageQuery):
    house_id: UUID | None = None


class MeterCreate(CreateSchema):
    house_id: UUID | None = Field(default=None, description="Required from the office.")
    utility: MeterUtility
    name: OptionalName = None
    serial_number: OptionalName = None
    has_night_zone: bool = False
    initial_value: OptionalMeterValue = None
    initial_night_value: OptionalMeterValue = None


class MeterUpdate(Schema):
    name: OptionalName = None
    serial_number: OptionalName = None
    active: bool | None = None
    initial_value: OptionalMeterValue = None
    initial_night_value: OptionalMeterValue = None


class MeterReplacement(Schema):
    """Where the old meter ended and the new one started. Any of these implies a replacement."""

    old_final_value: OptionalMeterValue = None
    old_final_night_value: OptionalMeterValue = None
    new_initial_value: OptionalMeterValue = None
    new_initial_night_value: OptionalMeterValue = None


class MeterReadingValues(MeterReplacement):
    value: MeterValue
    night_value: OptionalMeterValue = None
    is_rollover: bool = Field(default=False, description="The dial passed zero.")
    is_meter_replaced: bool = False
    is_confirmed: bool = Field(default=False, description="Answers `unusual_consumption`.")


class MeterReadingCreate(CreateSchema, MeterReadingValues):
    period: Period | None = Field(
        default=None, description="This month by default. A household may also send the last one."
    )
    file_ids: PhotoIds = Field(default_factory=list)


class MeterReadingUpdate(MeterReadingValues):
    file_ids: PhotoIds | None = Field(default=None, description="Null keeps the photos.")


class MeterReadingChanges(MeterReplacement):
    """An omitted field keeps its stored value. So does a null one, except a replacement's."""

    value: MeterValue | None = None
    night_value: OptionalMeterValue = None
    is_rollover: bool | None = None
    is_meter_replaced: bool | None = None
    is_confirmed: bool = Field(default=False, description="Overrides `unusual_consumption`.")
    file_ids: PhotoIds | None = None


class MeterReadingResponse(Schema):
    id: UUID
    meter_id: UUID
    period: str
    value: float
    night_value: float | None
    previous_value: float | None
    previous_night_value: float | None
    consumption: float | None
    night_consumption: float | None
    is_rollover: bool
    is_meter_replaced: bool
    old_final_value: float | None
    old_final_night_value: float | None
    new_initial_value: float | None
    new_initial_night_value: float | None
    is_billed: bool = Field(description="A billing run has charged its consumption.")
    photos: list[FileResponse]
    corrected_at: datetime | None
    created_at: datetime


class MeterResponse(Schema):
    id: UUID
    house_id: UUID
    house_number: str
    utility: MeterUtility
    name: str | None
    serial_number: str | None
    has_night_zone: bool
    active: bool
    is_due: bool = Field(description="True while an active meter has no reading for this month.")
    due_period: str | None = Field(description="The earliest open month that has no reading yet.")
    initial_value: float | None
    initial_night_value: float | None
    last_period: str | None
    last_value: float | None
    last_night_value: float | None
    last_reading: MeterReadingResponse | None = Field(
        description="Null if there is none, or if the previous household submitted it."
    )


class MeterPeriodQuery(Schema):
    period: Period | None = Field(default=None, description="This month by default.")


class MeterSubmissionListQuery(PageQuery, MeterPeriodQuery):
    is_missing: bool = False


class MeterSubmissionResponse(Schema):
    house_id: UUID
    house_number: str
    meter_count: int
    missing_utilities: list[MeterUtility] = Field(description="One item a meter without a reading.")


class MeterReportResponse(Schema):
    period: str
    house_count: int
    missing_house_count: int


class MeterSettings(Schema):
    reminder_day: Annotated[int, Field(ge=1, le=31)] | None = Field(
        description="Null turns reminders off. A shorter month uses its last day."
    )
