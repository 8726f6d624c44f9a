from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from flask_babel import gettext as _
from pydantic import AfterValidator, Field

from sadyba.core.access import Role
from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    BlankAsNone,
    CreateSchema,
    Day,
    Name,
    OptionalName,
    OptionalPhone,
    Schema,
    build_value_error,
    limit_text,
)
from sadyba.core.text.i18n import Language
from sadyba.core.text.normalization import normalize_code
from sadyba.features.accounts.models import InviteStatus
from sadyba.integrations.push_gateway import PushPlatform


def normalize_email(email: str) -> str:
    try:
        address = validate_email(
            email, check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError:
        raise build_value_error(_("Check the e-mail address.")) from None
    return str(address.ascii_email).lower()


Email = Annotated[str, limit_text(254), AfterValidator(normalize_email)]
Code = Annotated[str, limit_text(40), AfterValidator(normalize_code)]


class SignInCodeRequest(Schema):
    email: Email


class SignInCodeResponse(Schema):
    expires_in_seconds: int


class SignInVerification(Schema):
    email: Email
    code: Code
    invite_code: Annotated[Code | None, BlankAsNone] = None
    display_name: OptionalName = None
    device_name: OptionalName = None


class EmailChange(Schema):
    email: Email
    code: Code


class UserResponse(Schema):
    id: Annotated[UUID, Field(description="The id of the selected membership.")]
    email: str
    display_name: str
    phone: str | None
    role: Role
    language: Language
    town_id: UUID
    town_name: str
    town_timezone: str
    house_id: UUID | None
    house_number: str | None


class SignInResponse(Schema):
    token: str
    user: UserResponse


class ProfileUpdate(Schema):
    display_name: Name | None = None
    phone: OptionalPhone = None
    language: Language | None = None
    push_token: Annotated[str, limit_text(512)] | None = None
    push_platform: PushPlatform | None = None


class SessionResponse(Schema):
    id: UUID
    device_name: str | None
    is_current: bool
    created_at: datetime
    last_used_at: datetime


class InviteFields(CreateSchema):
    role: Role
    house_id: UUID | None = None
    end_date: Annotated[
        Day | None, Field(description="A tenant's last day. The membership ends with it.")
    ] = None


class InviteListQuery(PageQuery):
    house_id: UUID | None = None
    is_staff: bool = False
    is_active: bool = False


class InviteResponse(Schema):
    id: UUID
    code: str
    role: Role
    town_id: UUID
    house_id: UUID | None
    house_number: str | None
    status: InviteStatus
    expires_at: datetime
    end_date: date | None
    used_by: UUID | None
    used_by_name: str | None
    created_at: datetime
