from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.access import Role
from sadyba.core.schemas import Schema
from sadyba.features.accounts.schemas import Code


class MembershipCreate(Schema):
    invite_code: Code


class MembershipResponse(Schema):
    id: Annotated[UUID, Field(description="The value of the `Membership-Id` header.")]
    role: Role
    town_id: UUID
    town_name: str
    town_timezone: str
    house_id: UUID | None
    house_number: str | None
    end_date: date | None
    unread_notification_count: int
