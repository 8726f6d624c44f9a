import re
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from flask_babel import gettext as _
from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema

from sadyba.core.access import Role
from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    BlankAsNone,
    CreateSchema,
    OptionalName,
    OptionalPhone,
    Schema,
    SearchText,
    build_value_error,
    limit_text,
)
from sadyba.features.accounts.schemas import InviteFields
from sadyba.features.ledger.schemas import BalanceHolder
from sadyba.features.towns.house_numbers import normalize_house_number, normalize_street
from sadyba.spreadsheets.previews import ImportColumn, ImportForm, ImportPreview

MAX_HOUSE_NUMBER_LENGTH = 60
MAX_IDENTIFIER_LENGTH = 100
MAX_STREET_LENGTH = 100
MAX_RESIDENT_COUNT = 999
AREA_PATTERN = r"^[0-9]( ?[0-9]){0,7}([.,][0-9]{1,2})?$"


def check_house_number(number: str) -> str:
    if not any(map(str.isalnum, normalize_house_number(number))):
        raise build_value_error(_("A house number needs a digit or a letter."))
    return number


def check_street(street: str) -> str:
    if not any(map(str.isalnum, normalize_street(street))):
        raise build_value_error(_("Enter the street's name."))
    return street


def parse_area(value: object) -> Decimal:
    """Parse a JSON number, or text with a decimal comma or point and any spaces."""
    text = "".join(str(value).split())
    if not re.fullmatch(AREA_PATTERN, text):
        raise build_value_error(_("Enter a number with up to 8 digits and 2 decimal places."))
    return Decimal(text.replace(",", "."))


HouseNumber = Annotated[
    str, limit_text(MAX_HOUSE_NUMBER_LENGTH), AfterValidator(check_house_number)
]
OptionalIdentifier = Annotated[
    Annotated[str, limit_text(MAX_IDENTIFIER_LENGTH)] | None, BlankAsNone
]
Street = Annotated[str, limit_text(MAX_STREET_LENGTH), AfterValidator(check_street)]
Area = Annotated[
    Decimal,
    BeforeValidator(parse_area),
    WithJsonSchema({"type": "string", "pattern": AREA_PATTERN, "description": "Square metres."}),
]


class OptionalHouseFields(Schema):
    street: Annotated[Street | None, BlankAsNone] = None
    plot_area: Annotated[Area | None, BlankAsNone] = None
    floor_area: Annotated[Area | None, BlankAsNone] = None
    resident_count: Annotated[int, Field(ge=0, le=MAX_RESIDENT_COUNT)] | None = None
    contact_name: OptionalName = None
    contact_phone: OptionalPhone = None
    account_number: OptionalIdentifier = None
    alarm_hub_id: OptionalIdentifier = None


class HouseFields(OptionalHouseFields):
    number: HouseNumber


class HouseCreate(HouseFields, CreateSchema):
    pass


class HouseUpdate(OptionalHouseFields):
    number: HouseNumber | None = None


class HouseListQuery(PageQuery):
    search: SearchText = ""
    has_owner: bool | None = None
    is_archived: bool = False


class HouseResponse(Schema):
    """A field that the caller's role may not see is null."""

    id: UUID
    town_id: UUID
    number: str
    street: str | None
    address: Annotated[str, Field(description="The number, followed by the street if it has one.")]
    archived_at: datetime | None
    plot_area: float | None = None
    floor_area: float | None = None
    resident_count: int | None = None
    contact_name: str | None = None
    contact_phone: str | None = None
    account_number: str | None = None
    alarm_hub_id: str | None = None
    owner_id: UUID | None = None
    owner_name: str | None = None
    member_count: int | None = None
    has_owner_invite: bool | None = None


class HouseDetailResponse(HouseResponse):
    balance: Annotated[int | None, Field(description="Positive means that it owes.")] = None
    debt_amount: Annotated[int | None, Field(description="What is past due.")] = None
    overdue_amount: Annotated[int | None, Field(description="The same as `debtAmount`.")] = None
    is_vacated: Annotated[
        bool | None, Field(description="The next invite should say `isSameHousehold`.")
    ] = None
    open_request_count: int | None = None
    is_deletable: Annotated[bool | None, Field(description="The house has no history.")] = None


class HouseTransfer(Schema):
    balance_holder: Annotated[
        BalanceHolder | None, Field(description="Required unless the balance is zero.")
    ] = None


class InviteCreate(InviteFields, HouseTransfer):
    is_same_household: Annotated[
        bool | None,
        Field(
            description="For a house whose members have all left. True keeps their records, and "
            "false is a sale. Without it a new household starts, which takes over the balance."
        ),
    ] = None


class HouseColumnType(StrEnum):
    HOUSE = "house"
    ACCOUNT = "account"
    HUB = "hub"
    STREET = "street"
    PLOT_AREA = "plot_area"
    PLOT_SOTKAS = "plot_sotkas"
    PLOT_HECTARES = "plot_hectares"
    FLOOR_AREA = "floor_area"
    RESIDENT_COUNT = "resident_count"
    CONTACT_NAME = "contact_name"
    CONTACT_PHONE = "contact_phone"
    IGNORED = "ignored"


class HouseImportForm(ImportForm):
    pass


class HouseImportColumn(ImportColumn):
    meaning: HouseColumnType | None


class HouseImportResponse(ImportPreview):
    columns: list[HouseImportColumn]
    new_count: int
    updated_count: int
    unchanged_count: int


class OwnerInviteResponse(Schema):
    house_id: UUID
    house_number: str
    code: str
    expires_at: datetime


class InviteSheetResponse(Schema):
    town_name: str
    invites: list[OwnerInviteResponse]


class MemberListQuery(PageQuery):
    house_id: UUID | None = None
    is_staff: bool = False


class MemberResponse(Schema):
    id: UUID
    display_name: str
    email: str
    phone: str | None
    role: Role
    end_date: Annotated[date | None, Field(description="A tenant's last day.")]
    house_id: UUID | None
    house_number: str | None
    created_at: datetime
