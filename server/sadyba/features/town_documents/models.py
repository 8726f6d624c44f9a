from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Record, TownRecord


class DocumentGroup(StrEnum):
    RULES = "rules"
    TARIFFS = "tariffs"
    REPORTS = "reports"
    MINUTES = "minutes"
    OTHER = "other"


class TownDocument(TownRecord):
    """A document for the town, or with `household_id` for one household. That never changes."""

    __tablename__ = "town_documents"
    __table_args__ = (
        Index(None, "town_id", "created_at", "id"),
        Index(None, "town_id", "household_id"),
    )

    title: Mapped[str]
    group: Mapped[DocumentGroup]
    house_id: Mapped[UUID | None] = mapped_column(ForeignKey("houses.id"), index=True)
    household_id: Mapped[UUID | None]


class DocumentVersion(Record):
    """Has one attached file. The version with the highest `number` is the current one."""

    __tablename__ = "town_document_versions"
    __table_args__ = (UniqueConstraint("document_id", "number"),)

    document_id: Mapped[UUID] = mapped_column(ForeignKey("town_documents.id", ondelete="CASCADE"))
    number: Mapped[int]
    dated_on: Mapped[date]
