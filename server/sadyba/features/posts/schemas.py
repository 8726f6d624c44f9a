from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from sadyba.core.access import Role
from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Schema, limit_text
from sadyba.features.files.schemas import FileResponse

PostTitle = Annotated[str, limit_text(120)]
PostBody = Annotated[str, limit_text(4000)]
PostImageIds = Annotated[list[UUID], Field(max_length=6)]


class PostSource(StrEnum):
    MANAGEMENT = "management"
    RESIDENTS = "residents"


class PostListQuery(PageQuery):
    source: PostSource | None = None


class PostCreate(CreateSchema):
    title: PostTitle
    body: PostBody
    file_ids: PostImageIds = Field(default_factory=list)
    document_id: UUID | None = Field(
        None, description="A manager's choice of a town-wide document."
    )


class PostUpdate(Schema):
    """The author changes the content; a manager changes `pinned` and `hidden`."""

    title: PostTitle | None = None
    body: PostBody | None = None
    file_ids: PostImageIds | None = None
    document_id: UUID | None = None
    pinned: bool | None = None
    hidden: bool | None = None


class AuthoredResponse(Schema):
    id: UUID
    author_id: UUID
    author_name: str
    author_role: Role
    author_house_number: str | None
    created_at: datetime


class PostDocumentResponse(Schema):
    id: UUID
    title: str


class PostResponse(AuthoredResponse):
    title: str
    body: str
    images: list[FileResponse]
    document: PostDocumentResponse | None
    pinned: bool
    hidden: bool
    is_unread: bool
    comment_count: int
    edited_at: datetime | None

    @computed_field
    def image_urls(self) -> list[str]:
        return [image.url for image in self.images]


class CommentListQuery(PageQuery):
    is_newest_first: bool = False


class CommentCreate(CreateSchema):
    text: Annotated[str, limit_text(1000)]


class CommentUpdate(Schema):
    hidden: bool


class CommentResponse(AuthoredResponse):
    post_id: UUID
    text: str
    hidden: bool
