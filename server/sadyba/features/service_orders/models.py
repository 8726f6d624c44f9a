from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, and_, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import HouseholdRecord, TownRecord
from sadyba.core.time.clock import get_now

# An order is late if it is still open this long after the start of its slot.
COMPLETION_PERIOD = timedelta(hours=4)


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
        Index(None, "assignee_id", "slot_start", "id"),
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
    quantity: Mapped[int] = mapped_column(server_default="1")
    # Kopecks: `price` times `quantity`, or the last accepted proposal. Null until one is agreed.
    total: Mapped[int | None]
    # A manager's proposal that the household has not accepted yet.
    proposed_total: Mapped[int | None]
    is_paid_on_spot: Mapped[bool] = mapped_column(server_default="false")
    # The bill that completing the order issued.
    bill_id: Mapped[UUID | None] = mapped_column(ForeignKey("bills.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_late_notified: Mapped[bool] = mapped_column(server_default="false")
    slot_start: Mapped[datetime]
    comment: Mapped[str] = mapped_column(default="")
    status: Mapped[ServiceOrderStatus] = mapped_column(default=ServiceOrderStatus.NEW)
    # A manager's note on the latest status change.
    reason: Mapped[str | None]
    is_open: Mapped[bool] = mapped_column(
        Computed("status IN ('new', 'confirmed')", persisted=True)
    )

    @hybrid_property
    def is_late(self) -> bool:
        return self.is_open and self.slot_start <= get_now() - COMPLETION_PERIOD

    @is_late.inplace.expression
    @classmethod
    def match_late(cls) -> ColumnElement[bool]:
        return and_(cls.is_open, cls.slot_start <= get_now() - COMPLETION_PERIOD)
