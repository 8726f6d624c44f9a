from datetime import datetime
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Name, Schema
from sadyba.features.entry_requests.models import EntryRequestStatus
from sadyba.features.passes.schemas import OptionalPlate


class EntryRequestListQuery(PageQuery):
    is_pending: bool = False


class EntryRequestCreate(CreateSchema):
    house_id: UUID
    guest_name: Name
    plate: OptionalPlate = None


class EntryRequestDecision(Schema):
    approved: bool


class EntryRequestContact(Schema):
    display_name: str
    phone: str


class EntryRequestResponse(Schema):
    id: UUID
    house_id: UUID
    house_number: str
    guest_name: str
    plate: str | None
    status: EntryRequestStatus
    decided_by_name: str | None
    decided_at: datetime | None
    entry_id: UUID | None = Field(description="Set once the visitor is in the entry log.")
    contacts: list[EntryRequestContact] = Field(
        description="The household's phones, owner first. Only for a guard, while unanswered."
    )
    call_offered_at: datetime = Field(description="When the guard is offered the call button.")
    expires_at: datetime
    created_at: datetime
