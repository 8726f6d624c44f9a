import re
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from flask_babel import gettext as _
from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema

from sadyba.core.schemas import BlankAsNone, CreateSchema, OptionalName, Schema, build_value_error
from sadyba.core.time.months import Period
from sadyba.features.ledger.models import Utility
from sadyba.features.tariffs.models import TariffBasis
from sadyba.features.tariffs.pricing import strip_zeros

RATE_PATTERN = "^([0-9][ \u00a0]?){1,7}([.,][0-9]{1,6})?$"
MAX_EXEMPT_HOUSE_COUNT = 5000


def parse_rate(value: object) -> Decimal:
    """Parse a JSON number, or text with a decimal comma or point and any spaces."""
    text = f"{Decimal(repr(value)):f}" if isinstance(value, float) else "".join(str(value).split())
    if not re.fullmatch(RATE_PATTERN, text):
        raise build_value_error(_("Enter hryvnias with up to 6 decimal places, such as 4,32."))
    return Decimal(text.replace(",", "."))


RateInput = Annotated[
    Decimal,
    BeforeValidator(parse_rate),
    WithJsonSchema({"type": "string", "pattern": RATE_PATTERN, "description": "In hryvnias."}),
]
OptionalRateInput = Annotated[RateInput | None, BlankAsNone]
RateOutput = Annotated[Decimal, AfterValidator(strip_zeros), WithJsonSchema({"type": "string"})]
HouseIds = Annotated[list[UUID], Field(max_length=MAX_EXEMPT_HOUSE_COUNT)]


class TariffCreate(CreateSchema):
    utility: Utility
    label: Annotated[OptionalName, Field(description="Required for the utility `other`.")] = None
    basis: TariffBasis
    rate: RateInput
    night_rate: OptionalRateInput = None
    valid_from: Period
    exempt_house_ids: HouseIds | None = Field(
        default=None, description="By default, those of the service's previous tariff."
    )


class TariffUpdate(Schema):
    basis: TariffBasis | None = None
    rate: RateInput | None = None
    night_rate: OptionalRateInput = None
    valid_from: Period | None = None
    exempt_house_ids: HouseIds | None = None


class TariffStatus(StrEnum):
    UPCOMING = "upcoming"
    CURRENT = "current"
    SUPERSEDED = "superseded"


class ExemptHouse(Schema):
    id: UUID
    address: str


class TariffResponse(Schema):
    id: UUID
    utility: Utility
    label: str | None
    basis: TariffBasis
    rate: RateOutput
    night_rate: RateOutput | None
    valid_from: str
    status: Annotated[TariffStatus, Field(description="In the town's present month.")]
    exempt_houses: Annotated[list[ExemptHouse], Field(description="A household sees only its own.")]
