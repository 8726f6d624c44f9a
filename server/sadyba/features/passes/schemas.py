from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sadyba.core.db.sync_pages import SyncPage, SyncQuery
from sadyba.core.schemas import (
    BlankAsNone,
    CreateSchema,
    Day,
    Instant,
    Name,
    Schema,
    TimeOfDay,
    limit_text,
)
from sadyba.features.passes.models import (
    EntryReason,
    PassKind,
    PassRefusalReason,
    PassStatus,
    PassType,
)

Plate = Annotated[str, limit_text(20)]
OptionalPlate = Annotated[Plate | None, BlankAsNone]
PhoneInstant = Annotated[Instant | None, Field(description="Applies only with `isOffline`.")]


class PassListState(StrEnum):
    ACTIVE = "active"
    PAST = "past"


class PassListQuery(SyncQuery):
    state: PassListState | None = None


class PassSchedule(Schema):
    """The weekly hours of a permanent pass, in town time."""

    weekdays: Annotated[
        list[Annotated[int, Field(ge=1, le=7)]],
        Field(min_length=1, max_length=7, description="1 is Monday."),
        AfterValidator(lambda weekdays: sorted(set(weekdays))),
    ]
    start_time: TimeOfDay
    end_time: TimeOfDay = Field(description="Exclusive. On the next day unless after `startTime`.")


class PassCreate(CreateSchema):
    type: PassType
    kind: PassKind = PassKind.GUEST
    guest_name: Name
    plate: OptionalPlate = None
    valid_from: Instant | None = None
    valid_to: Instant | None = Field(default=None, description="Exclusive.")
    valid_through: Day | None = Field(
        default=None, description="The last valid day in the town's timezone, instead of `validTo`."
    )
    schedule: PassSchedule | None = None


class PassUpdate(Schema):
    plate: OptionalPlate = None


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
    kind: PassKind
    guest_name: str = Field(description="Empty once the issuer has deleted their account.")
    plate: str | None
    code: str
    token: str = Field(description="The content of the QR code.")
    valid_from: datetime
    valid_to: datetime | None = Field(description="Exclusive.")
    schedule: PassSchedule | None
    status: PassStatus
    used_at: datetime | None
    revoked_at: datetime | None
    created_at: datetime


class PassPage(SyncPage[PassResponse]):
    pass


class PassLookupResponse(PassResponse):
    refusal_reason: PassRefusalReason | None = Field(description="Null if the pass admits now.")
    refusal_message: str | None = None


class GuardFields(Schema):
    is_offline: bool = Field(default=False, description="The record waited on the phone.")
    guard_id: UUID | None = Field(
        default=None, description="The guard who made the record, if another one sends it."
    )


class GateRecordCreate(GuardFields, CreateSchema):
    pass


class PassEntryCreate(GateRecordCreate):
    entered_at: PhoneInstant = None


class PassEntryResponse(Schema):
    id: UUID
    client_id: str | None
    reason: EntryReason
    pass_id: UUID | None
    pass_type: PassType | None
    house_id: UUID | None
    house_number: str | None
    guest_name: str
    plate: str | None
    guard_name: str
    entered_at: datetime
    exited_at: datetime | None
    exit_guard_name: str | None
    is_exit_only: bool = Field(description="No entry is known, and `enteredAt` repeats `exitedAt`.")
    is_inside: bool
    is_offline: bool
    flag_reason: PassRefusalReason | None
    created_at: datetime
