from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement, Index, Text, and_, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, validates

from sadyba.core.db.database import TownRecord
from sadyba.core.time.clock import get_now
from sadyba.features.towns.house_numbers import normalize_street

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
    # Null while the end is unknown. Such an outage lasts until a manager ends it.
    expected_end_at: Mapped[datetime | None]
    # Empty for the whole town.
    streets: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    normalized_streets: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )
    # Before starts_at for a cancelled outage.
    ended_at: Mapped[datetime | None]

    @validates("streets")
    def derive_normalized_streets(self, _key: str, streets: list[str]) -> list[str]:
        self.normalized_streets = [normalize_street(street) for street in streets]
        return streets

    @hybrid_property
    def is_expired(self) -> bool:
        return self.expected_end_at is not None and self.expected_end_at <= get_now() - EXPIRY_DELAY

    @is_expired.inplace.expression
    @classmethod
    def match_expired(cls) -> ColumnElement[bool]:
        return (cls.expected_end_at <= get_now() - EXPIRY_DELAY).is_(True)

    @hybrid_property
    def is_active(self) -> bool:
        """True while the outage is planned or current."""
        return self.ended_at is None and not self.is_expired

    @is_active.inplace.expression
    @classmethod
    def match_active(cls) -> ColumnElement[bool]:
        return and_(cls.ended_at.is_(None), ~cls.is_expired)
