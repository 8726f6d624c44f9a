from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.db.sync_pages import SyncPage
from sadyba.core.schemas import Day, Name, OptionalName, Schema, SearchText, limit_text
from sadyba.features.passes.schemas import (
    GateRecordCreate,
    GuardFields,
    OptionalPlate,
    PassEntryCreate,
    PassEntryResponse,
    PhoneInstant,
)

MAX_NOTE_LENGTH = 2000


class ManualEntryReason(StrEnum):
    EMERGENCY = "emergency"
    PHONE_APPROVAL = "phone_approval"
    STAFF = "staff"
    OTHER = "other"


class EntryFilter(Schema):
    search: SearchText = Field(default="", description="A plate, a name, a house or a guard.")
    first_day: Day | None = Field(default=None, alias="from", description="In town time.")
    last_day: Day | None = Field(default=None, alias="to", description="Inclusive.")
    pass_id: UUID | None = None
    is_flagged: bool = False


class PassEntryListQuery(EntryFilter, PageQuery):
    pass


class VisitorPage(SyncPage[PassEntryResponse]):
    pass


class ManualEntryCreate(PassEntryCreate):
    house_id: UUID | None = None
    reason: ManualEntryReason
    guest_name: Name
    plate: OptionalPlate = None
    entry_request_id: UUID | None = Field(
        default=None, description="The unanswered walk-in that this entry ends."
    )


class EntryHouseUpdate(Schema):
    house_id: UUID


class EntryExit(GuardFields):
    exited_at: PhoneInstant = None


class UnmatchedExitCreate(GateRecordCreate):
    """Needs `guestName` or `plate`."""

    house_id: UUID | None = None
    guest_name: OptionalName = None
    plate: OptionalPlate = None
    exited_at: PhoneInstant = None


class HandoverNoteCreate(GateRecordCreate):
    text: Annotated[str, limit_text(MAX_NOTE_LENGTH)]
    written_at: PhoneInstant = None


class HandoverNoteResponse(Schema):
    id: UUID
    guard_name: str
    text: str
    written_at: datetime
