from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, HouseholdRecord, TownRecord

Quantity = Annotated[Decimal, mapped_column(Numeric(12, 3))]


class MeterUtility(StrEnum):
    WATER = "water"
    GAS = "gas"
    POWER = "power"


class Meter(TownRecord):
    """A meter stays with its house through a sale. Periods are `YYYY-MM`."""

    __tablename__ = "meters"
    __table_args__ = (Index(None, "town_id"),)

    house_id: Mapped[UUID] = mapped_column(ForeignKey("houses.id"), index=True)
    utility: Mapped[MeterUtility]
    name: Mapped[str | None]
    serial_number: Mapped[str | None]
    has_night_zone: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    # The first period for which a reading is due.
    first_period: Mapped[str]
    # Copied from the latest reading. Before the first one, the values are the initial ones.
    last_period: Mapped[str | None]
    last_value: Mapped[Quantity | None]
    last_night_value: Mapped[Quantity | None]


class MeterReading(HouseholdRecord):
    """On a meter with a night zone, `value` is the day zone's."""

    __tablename__ = "meter_readings"
    __table_args__ = (
        UniqueConstraint("meter_id", "period"),
        Index(None, "town_id", "period", "meter_id"),
    )

    meter_id: Mapped[UUID] = mapped_column(ForeignKey("meters.id"))
    period: Mapped[str]
    value: Mapped[Quantity]
    night_value: Mapped[Quantity | None]
    previous_value: Mapped[Quantity | None]
    previous_night_value: Mapped[Quantity | None]
    # A new meter counts from zero.
    is_meter_replaced: Mapped[bool] = mapped_column(default=False)
    consumption: Mapped[Quantity | None] = mapped_column(
        Computed("value - CASE WHEN is_meter_replaced THEN 0 ELSE previous_value END", True)
    )
    night_consumption: Mapped[Quantity | None] = mapped_column(
        Computed(
            "night_value - CASE WHEN is_meter_replaced THEN 0 ELSE previous_night_value END", True
        )
    )
    submitted_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Set by a manager's correction, after which the household cannot change the reading.
    corrected_at: Mapped[datetime | None]


class MeterReminder(Base):
    __tablename__ = "meter_reminders"

    town_id: Mapped[UUID] = mapped_column(ForeignKey("towns.id"), primary_key=True)
    reminder_day: Mapped[int | None]
    # The town's date on which `reminder_day` was set. An earlier reminder date is skipped.
    configured_on: Mapped[date]
    last_sent_period: Mapped[str | None]
