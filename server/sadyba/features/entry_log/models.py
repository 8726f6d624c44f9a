from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord


class HandoverNote(TownRecord):
    """What a guard leaves for the next shift."""

    __tablename__ = "handover_notes"
    __table_args__ = (Index(None, "town_id", "written_at", "id"),)

    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    written_at: Mapped[datetime]
