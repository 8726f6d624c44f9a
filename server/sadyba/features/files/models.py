from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord


class AttachmentTarget(StrEnum):
    """The kind of record that a file is attached to, which decides who may read the file."""

    POST = "post"
    DOCUMENT_VERSION = "document_version"
    REQUEST_MESSAGE = "request_message"
    SHARED_ITEM = "shared_item"
    METER_READING = "meter_reading"


class File(TownRecord):
    __tablename__ = "files"
    __table_args__ = (
        Index(None, "target_id", "position"),
        Index(None, "uploader_id", "created_at"),
    )

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    mime: Mapped[str]
    extension: Mapped[str]
    size: Mapped[int]
    uploaded_size: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    target: Mapped[AttachmentTarget | None]
    target_id: Mapped[UUID | None]
    position: Mapped[int] = mapped_column(default=0)

    @property
    def is_image(self) -> bool:
        return self.mime.startswith("image/")

    @property
    def stored_name(self) -> str:
        return f"{self.id}.{self.extension}"

    @property
    def thumbnail_name(self) -> str:
        return f"{self.id}.thumbnail.jpg"
