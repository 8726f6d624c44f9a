from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base


class DebtReminder(Base):
    """When a household was last reminded of its debt."""

    __tablename__ = "debt_reminders"

    household_id: Mapped[UUID] = mapped_column(primary_key=True)
    reminded_at: Mapped[datetime]
