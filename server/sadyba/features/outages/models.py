from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord


class OutageKind(StrEnum):
    POWER = "power"
    WATER = "water"
    GAS = "gas"
    ROAD = "road"


class Outage(TownRecord):
    __tablename__ = "outages"
    __table_args__ = (
        Index(None, "town_id", "starts_at", "id"),
        Index(
            "ix_outages_active",
            "town_id",
            "starts_at",
            "id",
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    kind: Mapped[OutageKind]
    description: Mapped[str] = mapped_column(default="")
    starts_at: Mapped[datetime]
    expected_end_at: Mapped[datetime]
    # Before starts_at for a cancelled outage.
    ended_at: Mapped[datetime | None]
