from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Instant, Name, OptionalName, OptionalText, Schema
from sadyba.features.files.schemas import FileResponse
from sadyba.features.sharing.models import BorrowStatus, SharedItemKind

PhotoIds = Annotated[list[UUID], Field(max_length=1)]


class SharedItemCreate(CreateSchema):
    kind: SharedItemKind
    name: Name
    rules: OptionalText = ""
    file_ids: PhotoIds = Field(default_factory=list)


class SharedItemUpdate(Schema):
    kind: SharedItemKind | None = None
    name: Name | None = None
    rules: OptionalText | None = None
    file_ids: PhotoIds | None = None
    active: bool | None = Field(None, description="False cancels the borrows not yet started.")


class SharedItemResponse(Schema):
    id: UUID
    town_id: UUID
    kind: SharedItemKind
    name: str
    rules: str
    active: bool
    photo: FileResponse | None
    is_available: bool
    busy_until: datetime | None = Field(description="In the past while a return is late.")


class BusyPeriodResponse(Schema):
    start: datetime
    end: datetime
    is_mine: bool


class BorrowCreate(CreateSchema):
    item_id: UUID
    start: Instant
    end: Instant = Field(description="At most 72 hours after `start`.")
    comment: OptionalText = ""


class BorrowStatusUpdate(Schema):
    status: BorrowStatus
    reason: OptionalName = Field(None, description="A manager's note to the borrower.")


class BorrowFilter(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    LATE = "late"
    OPEN = "open"
    CLOSED = "closed"


class BorrowListQuery(PageQuery):
    filter: BorrowFilter | None = Field(None, description="`open` is requested or approved.")
    item_id: UUID | None = None


class BorrowResponse(Schema):
    id: UUID
    item_id: UUID
    item_name: str
    item_kind: SharedItemKind
    item_photo: FileResponse | None
    user_id: UUID
    user_name: str
    user_phone: str | None
    house_number: str | None
    start: datetime
    end: datetime
    status: BorrowStatus
    is_late: bool
    has_conflict: bool = Field(description="A request that overlaps an approved borrow.")
    awaits_return: bool = Field(
        description="It is due to start, but the item is overdue elsewhere."
    )
    can_cancel: bool
    can_return: bool
    comment: str
    reason: str | None
    returned_at: datetime | None
    created_at: datetime
