from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from sadyba.core.db.change_tracking import TransactionId
from sadyba.core.db.database import HouseholdRecord
from sadyba.core.text.normalization import normalize_plate

REGISTERED_ROWS = text("removed_at IS NULL")


class Car(HouseholdRecord):
    """A household's own car. A removed one stays, so that the guard's phone learns of it."""

    __tablename__ = "cars"
    __table_args__ = (
        Index(
            None, "household_id", "normalized_plate", unique=True, postgresql_where=REGISTERED_ROWS
        ),
        Index(None, "town_id", "created_at", "id", postgresql_where=REGISTERED_ROWS),
        Index(None, "town_id", "transaction_id"),
    )

    # The household member who registered the car, or null if a manager did.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    plate: Mapped[str]
    normalized_plate: Mapped[str]
    description: Mapped[str | None]
    removed_at: Mapped[datetime | None]
    transaction_id: Mapped[TransactionId]

    @validates("plate")
    def derive_normalized_plate(self, _key: str, plate: str) -> str:
        self.normalized_plate = normalize_plate(plate)
        return plate
