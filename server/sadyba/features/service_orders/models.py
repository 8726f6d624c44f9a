from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import HouseholdRecord, TownRecord


class ServiceIcon(StrEnum):
    LAWN = "lawn"
    TREE = "tree"
    WATER = "water"
    ELECTRICAL = "electrical"
    PLUMBING = "plumbing"
    REPAIR = "repair"
    CLEANING = "cleaning"
    SNOW = "snow"
    WASTE = "waste"
    HEATING = "heating"
    DELIVERY = "delivery"
    OTHER = "other"


class ServiceOrderStatus(StrEnum):
    NEW = "new"
    CONFIRMED = "confirmed"
    DONE = "done"
    CANCELLED = "cancelled"


class ServiceItem(TownRecord):
    __tablename__ = "service_items"
    __table_args__ = (Index(None, "town_id", "category", "created_at", "id"),)

    category: Mapped[str]
    name: Mapped[str]
    icon: Mapped[ServiceIcon] = mapped_column(default=ServiceIcon.OTHER)
    # Kopecks per `unit`; null means "on request".
    price: Mapped[int | None]
    unit: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class ServiceOrder(HouseholdRecord):
    __tablename__ = "service_orders"
    __table_args__ = (
        Index(None, "town_id", "slot_start", "id"),
        Index(None, "town_id", "status", "slot_start", "id"),
        Index(None, "household_id", "slot_start", "id"),
        Index(
            "ix_service_orders_open_by_town",
            "town_id",
            "slot_start",
            "id",
            postgresql_where=text("is_open"),
        ),
        Index(
            "ix_service_orders_open_by_household",
            "household_id",
            "slot_start",
            "id",
            postgresql_where=text("is_open"),
        ),
    )

    service_id: Mapped[UUID] = mapped_column(ForeignKey("service_items.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Copied from the catalogue when the order is placed.
    service_name: Mapped[str]
    price: Mapped[int | None]
    unit: Mapped[str]
    slot_start: Mapped[datetime]
    comment: Mapped[str] = mapped_column(default="")
    status: Mapped[ServiceOrderStatus] = mapped_column(default=ServiceOrderStatus.NEW)
    # A manager's note on the latest status change.
    reason: Mapped[str | None]
    is_open: Mapped[bool] = mapped_column(
        Computed("status IN ('new', 'confirmed')", persisted=True)
    )
