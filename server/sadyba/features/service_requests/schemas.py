from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.access import Role
from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, LongText, OptionalText, Schema
from sadyba.features.files.schemas import FileResponse
from sadyba.features.service_requests.models import RequestCategory, RequestStatus

AttachmentIds = Annotated[list[UUID], Field(max_length=5)]


class RequestAssignment(StrEnum):
    MINE = "mine"
    UNASSIGNED = "unassigned"


class RequestListQuery(PageQuery):
    status: RequestStatus | None = None
    is_open: bool | None = None
    category: RequestCategory | None = None
    house_id: UUID | None = None
    assignee_id: UUID | None = None
    assignment: RequestAssignment | None = None
    is_long_unanswered: bool = False


class RequestCreate(CreateSchema):
    category: RequestCategory
    description: LongText
    file_ids: AttachmentIds = Field(default_factory=list)


class RequestStatusUpdate(Schema):
    status: RequestStatus


class RequestAssigneeUpdate(Schema):
    assignee_id: UUID | None


class RequestResponse(Schema):
    id: UUID
    number: int
    house_id: UUID
    house_number: str
    user_id: UUID
    user_name: str
    category: RequestCategory
    title: str
    description: str
    status: RequestStatus
    assignee_id: UUID | None
    assignee_name: str | None
    unread_count: int
    is_long_unanswered: bool
    closes_at: Annotated[
        datetime | None, Field(description="When reopening ends, or when the request closed.")
    ]
    created_at: datetime
    updated_at: datetime


class RequestTimelineEntry(Schema):
    status: RequestStatus
    created_at: datetime


class RequestDetailResponse(RequestResponse):
    attachments: list[FileResponse]
    timeline: list[RequestTimelineEntry]
    allowed_statuses: Annotated[
        list[RequestStatus], Field(description="The statuses that the caller may set now.")
    ]


class MessageCreate(CreateSchema):
    """Needs `text`, `fileIds` or both."""

    text: OptionalText = ""
    file_ids: AttachmentIds = Field(default_factory=list)


class MessageResponse(Schema):
    id: UUID
    client_id: str
    request_id: UUID
    author_id: UUID
    author_name: str
    author_role: Role
    text: str
    attachments: list[FileResponse]
    created_at: datetime
