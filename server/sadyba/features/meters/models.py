from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Numeric, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, HouseholdRecord, TownRecord
from sadyba.features.tariffs.models import Rate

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
    # Set while the meter is out of use: the first period for which no reading is due.
    retired_period: Mapped[str | None]
    # The periods that it spent out of use before it was put back.
    skipped_periods: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    initial_value: Mapped[Quantity | None]
    initial_night_value: Mapped[Quantity | None]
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
    # The dial passed its highest value and started again from zero.
    is_rollover: Mapped[bool] = mapped_column(default=False, server_default="false")
    # By default, the old meter ended at the previous reading and the new one started at zero.
    is_meter_replaced: Mapped[bool] = mapped_column(default=False)
    old_final_value: Mapped[Quantity | None]
    old_final_night_value: Mapped[Quantity | None]
    new_initial_value: Mapped[Quantity | None]
    new_initial_night_value: Mapped[Quantity | None]
    # history.py derives these four.
    previous_value: Mapped[Quantity | None]
    previous_night_value: Mapped[Quantity | None]
    consumption: Mapped[Quantity | None]
    night_consumption: Mapped[Quantity | None]
    submitted_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Set by the office's correction, after which the household cannot change the reading.
    corrected_at: Mapped[datetime | None]


class BilledReading(Base):
    """A reading whose consumption a billing run has charged, with the rates of that bill."""

    __tablename__ = "billed_readings"

    reading_id: Mapped[UUID] = mapped_column(
        ForeignKey("meter_readings.id", ondelete="CASCADE"), primary_key=True
    )
    bill_id: Mapped[UUID] = mapped_column(ForeignKey("bills.id"), index=True)
    batch_id: Mapped[UUID] = mapped_column(index=True)
    rate: Mapped[Rate]
    night_rate: Mapped[Rate]


class MeterReminder(Base):
    __tablename__ = "meter_reminders"

    town_id: Mapped[UUID] = mapped_column(ForeignKey("towns.id"), primary_key=True)
    reminder_day: Mapped[int | None]
    # The town's date on which `reminder_day` was set. An earlier reminder date is skipped.
    configured_on: Mapped[date]
    last_sent_period: Mapped[str | None]
