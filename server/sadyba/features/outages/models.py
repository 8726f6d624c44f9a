from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, Index, and_, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord
from sadyba.core.time.clock import get_now

# Repairs overrun, so an outage that nobody ends stays current this long past its expected end.
EXPIRY_DELAY = timedelta(hours=24)


class OutageKind(StrEnum):
    POWER = "power"
    WATER = "water"
    GAS = "gas"
    ROAD = "road"


class OutageStatus(StrEnum):
    PLANNED = "planned"
    CURRENT = "current"
    ENDED = "ended"
    CANCELLED = "cancelled"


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

    @hybrid_property
    def is_expired(self) -> bool:
        return self.expected_end_at <= get_now() - EXPIRY_DELAY

    @hybrid_property
    def is_active(self) -> bool:
        """True while the outage is planned or current."""
        return self.ended_at is None and not self.is_expired

    @is_active.inplace.expression
    @classmethod
    def match_active(cls) -> ColumnElement[bool]:
        return and_(cls.ended_at.is_(None), ~cls.is_expired)
