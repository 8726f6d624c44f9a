from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ARRAY, Numeric, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import TownRecord
from sadyba.features.ledger.models import Utility

# In hryvnias.
Rate = Annotated[Decimal, mapped_column(Numeric(14, 6))]


class TariffBasis(StrEnum):
    FIXED = "fixed"
    PLOT_AREA = "plot_area"
    FLOOR_AREA = "floor_area"
    RESIDENT_COUNT = "resident_count"
    METER = "meter"


class Tariff(TownRecord):
    """The price of one service from `valid_from` until that service's next tariff."""

    __tablename__ = "tariffs"
    __table_args__ = (UniqueConstraint("town_id", "utility", "label_key", "valid_from"),)

    utility: Mapped[Utility]
    # Set for the utility `other` only.
    label: Mapped[str | None]
    # From `normalize_label`; with `utility`, it identifies the service.
    label_key: Mapped[str]
    basis: Mapped[TariffBasis]
    rate: Mapped[Rate]
    # Without it, both zones of a meter cost `rate`.
    night_rate: Mapped[Rate | None]
    # YYYY-MM.
    valid_from: Mapped[str]
    exempt_house_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
