from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Schema, limit_text
from sadyba.features.moderation.models import ReportReason, ReportStatus


class ReportListQuery(PageQuery):
    status: ReportStatus | None = None


class ReportCreate(CreateSchema):
    post_id: UUID
    comment_id: UUID | None = None
    reason: ReportReason
    details: Annotated[str, limit_text(1000, min_length=0)] = ""


class ReportStatusUpdate(Schema):
    status: Literal["hidden", "dismissed"]


class ReportReceiptResponse(Schema):
    """What the reporter gets back."""

    id: UUID
    post_id: UUID
    comment_id: UUID | None
    reason: ReportReason
    details: str
    status: ReportStatus
    created_at: datetime


class ReportResponse(ReportReceiptResponse):
    reporter_name: str
    post_title: str
    text: str = Field(description="The comment's text or the post's body, as it was reported.")
    is_edited: bool = Field(description="The author has edited the post since the report.")
    author_id: UUID
    author_name: str
    author_house_number: str | None
    resolved_at: datetime | None


class BlockedAuthorResponse(Schema):
    author_id: UUID
    author_name: str
    author_house_number: str | None
    created_at: datetime
