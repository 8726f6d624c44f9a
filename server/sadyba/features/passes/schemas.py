from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.schemas import BlankAsNone, CreateSchema, Day, Instant, Name, Schema, limit_text
from sadyba.features.passes.models import PassRefusalReason, PassStatus, PassType

OptionalPlate = Annotated[Annotated[str, limit_text(20)] | None, BlankAsNone]


class PassListState(StrEnum):
    ACTIVE = "active"
    PAST = "past"


class PassListQuery(PageQuery):
    state: PassListState | None = None
    changed_since: Annotated[int, Field(ge=0, lt=2**53)] | None = Field(
        default=None,
        description="An earlier `syncToken`. Lists the passes changed since, in any status.",
    )


class PassCreate(CreateSchema):
    type: PassType
    guest_name: Name
    plate: OptionalPlate = None
    valid_from: Instant | None = None
    valid_to: Instant | None = Field(default=None, description="Exclusive.")
    valid_through: Day | None = Field(
        default=None, description="The last valid day in the town's timezone, instead of `validTo`."
    )


class PassLookup(Schema):
    """Takes a typed `code` or a scanned `token`."""

    code: Annotated[str, limit_text(50)] | None = None
    # A scanner can read any QR code, and the largest holds 7,089 characters.
    token: Annotated[str, limit_text(7089)] | None = None


class PassResponse(Schema):
    id: UUID
    house_id: UUID
    house_number: str
    created_by: UUID
    type: PassType
    guest_name: str = Field(description="Empty once the issuer has deleted their account.")
    plate: str | None
    code: str
    token: str = Field(description="The content of the QR code.")
    valid_from: datetime
    valid_to: datetime | None = Field(description="Exclusive.")
    status: PassStatus
    used_at: datetime | None
    revoked_at: datetime | None
    created_at: datetime


class PassPage(Page[PassResponse]):
    sync_token: int | None = Field(
        default=None, description="On the first page. Send it as `changedSince` next time."
    )
    is_delta: bool = Field(
        default=False, description="False if `changedSince` was missing or could not be used."
    )


class PassLookupResponse(PassResponse):
    refusal_reason: PassRefusalReason | None = Field(description="Null if the pass admits now.")
    refusal_message: str | None = None


class PassEntryListQuery(PageQuery):
    pass_id: UUID | None = None
    is_flagged: bool = False


class PassEntryCreate(CreateSchema):
    entered_at: Instant | None = Field(default=None, description="Applies only with `isOffline`.")
    is_offline: bool = False


class PassEntryResponse(Schema):
    id: UUID
    pass_id: UUID | None = Field(description="Null for an approved entry request.")
    pass_type: PassType | None
    house_id: UUID
    house_number: str
    guest_name: str
    plate: str | None
    guard_name: str
    entered_at: datetime
    is_offline: bool
    flag_reason: PassRefusalReason | None
    created_at: datetime
