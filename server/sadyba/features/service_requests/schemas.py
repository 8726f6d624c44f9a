from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.access import Role
from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    CreateSchema,
    Instant,
    LongText,
    Name,
    OptionalName,
    OptionalPhone,
    OptionalText,
    Schema,
    SearchText,
)
from sadyba.features.files.schemas import FileResponse
from sadyba.features.service_requests.models import RequestCategory, RequestPriority, RequestStatus

AttachmentIds = Annotated[list[UUID], Field(max_length=5)]


class RequestAssignment(StrEnum):
    MINE = "mine"
    UNASSIGNED = "unassigned"


class RequestListQuery(PageQuery):
    status: RequestStatus | None = None
    is_open: bool | None = Field(
        None,
        description="For staff, true is the queue: open jobs and requests that await an answer.",
    )
    category: RequestCategory | None = None
    house_id: UUID | None = None
    assignee_id: UUID | None = None
    assignment: RequestAssignment | None = None
    priority: RequestPriority | None = None
    is_long_unanswered: bool = False
    is_late: bool = False
    search: SearchText = ""


class RequestCreate(CreateSchema):
    category: RequestCategory
    description: LongText
    priority: RequestPriority = RequestPriority.NORMAL
    house_id: UUID | None = Field(None, description="For a manager. Null means a common area.")
    location: OptionalName = None
    caller_name: OptionalName = Field(None, description="For a manager.")
    caller_phone: OptionalPhone = Field(None, description="For a manager.")
    file_ids: AttachmentIds = Field(default_factory=list)


class RequestStatusUpdate(Schema):
    status: RequestStatus


class RequestAssigneeUpdate(Schema):
    assignee_id: UUID | None


class RequestPriorityUpdate(Schema):
    priority: RequestPriority


class RequestDeadlineUpdate(Schema):
    due_at: Instant
    reason: Name


class RequestParentUpdate(Schema):
    parent_id: UUID | None


class RequestRatingUpdate(Schema):
    score: Annotated[int, Field(ge=1, le=5, strict=True)]
    comment: OptionalText | None = None


class RequestRating(Schema):
    score: int
    comment: str | None


class RequestResponse(Schema):
    """The caller's details and `contactPhone` are null for anyone but staff."""

    id: UUID
    number: int
    house_id: Annotated[UUID | None, Field(description="Null for a common area.")]
    house_number: str | None
    location: str | None
    has_household_left: bool
    caller_name: str | None = None
    caller_phone: str | None = None
    contact_phone: str | None = None
    user_id: UUID
    user_name: str
    category: RequestCategory
    title: str
    description: str
    status: RequestStatus
    assignee_id: UUID | None
    assignee_name: str | None
    priority: RequestPriority
    due_at: datetime
    due_reason: str | None
    paused_at: Annotated[datetime | None, Field(description="Since when `dueAt` has been paused.")]
    is_late: bool
    resolved_at: datetime | None
    rating: RequestRating | None
    parent_id: Annotated[UUID | None, Field(description="The main request of a shared job.")]
    linked_count: int = 0
    unread_count: int
    is_unanswered: bool
    is_long_unanswered: bool
    closes_at: Annotated[
        datetime | None, Field(description="When reopening ends, or when the request closed.")
    ]
    created_at: datetime
    updated_at: datetime


class RequestTimelineEntry(Schema):
    status: RequestStatus
    created_at: datetime


class LinkedRequest(Schema):
    id: UUID
    number: int
    title: str
    house_number: str | None
    status: RequestStatus


class RequestDetailResponse(RequestResponse):
    has_recipients: Annotated[
        bool, Field(description="False if nobody but staff can read the chat.")
    ]
    linked_requests: list[LinkedRequest] = Field(
        default_factory=list, description="For a manager, the other requests of the same job."
    )
    attachments: list[FileResponse]
    timeline: list[RequestTimelineEntry]
    allowed_statuses: Annotated[
        list[RequestStatus], Field(description="The statuses that the caller may set now.")
    ]


class MessageCreate(CreateSchema):
    """Needs `text`, `fileIds` or both."""

    text: OptionalText = ""
    file_ids: AttachmentIds = Field(default_factory=list)
    is_internal: bool = Field(False, description="Only managers and the technician read it.")
    status: RequestStatus | None = Field(None, description="Set together with the message.")


class MessageResponse(Schema):
    id: UUID
    client_id: str
    request_id: UUID
    author_id: UUID
    author_name: str
    author_role: Role
    text: str
    is_internal: bool
    attachments: list[FileResponse]
    created_at: datetime
