from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from flask_babel import gettext as _
from pydantic import AfterValidator, Field

from sadyba.core.access import Role
from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    BlankAsNone,
    CreateSchema,
    Schema,
    SearchText,
    build_value_error,
    limit_text,
)
from sadyba.features.towns.house_numbers import normalize_house_number
from sadyba.spreadsheets.previews import ImportColumn, ImportForm, ImportPreview

MAX_HOUSE_NUMBER_LENGTH = 60
MAX_IDENTIFIER_LENGTH = 100


def check_house_number(number: str) -> str:
    if not any(map(str.isalnum, normalize_house_number(number))):
        raise build_value_error(_("A house number needs a digit or a letter."))
    return number


HouseNumber = Annotated[
    str, limit_text(MAX_HOUSE_NUMBER_LENGTH), AfterValidator(check_house_number)
]
OptionalIdentifier = Annotated[
    Annotated[str, limit_text(MAX_IDENTIFIER_LENGTH)] | None, BlankAsNone
]


class HouseFields(Schema):
    number: HouseNumber
    account_number: OptionalIdentifier = None
    alarm_hub_id: OptionalIdentifier = None


class HouseCreate(HouseFields, CreateSchema):
    pass


class HouseUpdate(Schema):
    number: HouseNumber | None = None
    account_number: OptionalIdentifier = None
    alarm_hub_id: OptionalIdentifier = None


class HouseListQuery(PageQuery):
    search: SearchText = ""
    has_owner: bool | None = None


class HouseResponse(Schema):
    """For a guard, every field after `number` is null."""

    id: UUID
    town_id: UUID
    number: str
    account_number: str | None = None
    alarm_hub_id: str | None = None
    owner_id: UUID | None = None
    owner_name: str | None = None
    member_count: int | None = None
    has_owner_invite: bool | None = None


class HouseDetailResponse(HouseResponse):
    debt_amount: Annotated[int | None, Field(description="All bills not yet paid.")] = None
    overdue_amount: int | None = None
    open_request_count: int | None = None


class HouseColumnMeaning(StrEnum):
    HOUSE = "house"
    ACCOUNT = "account"
    HUB = "hub"
    IGNORED = "ignored"


class HouseImportForm(ImportForm):
    pass


class HouseImportColumn(ImportColumn):
    meaning: HouseColumnMeaning | None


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
    house_id: UUID | None
    house_number: str | None
    created_at: datetime
