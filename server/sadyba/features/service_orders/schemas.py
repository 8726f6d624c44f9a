from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import (
    MAX_AMOUNT_KOPECKS,
    MAX_NAME_LENGTH,
    CreateSchema,
    Instant,
    Name,
    OptionalName,
    OptionalText,
    Schema,
    limit_text,
)
from sadyba.features.service_orders.models import ServiceIcon, ServiceOrderStatus

Price = Annotated[int, Field(ge=0, le=MAX_AMOUNT_KOPECKS)]
Unit = Annotated[str, limit_text(MAX_NAME_LENGTH, min_length=0)]


class ServiceItemCreate(CreateSchema):
    category: Name
    name: Name
    icon: ServiceIcon = ServiceIcon.OTHER
    price: Price | None = Field(None, description='Kopecks per unit; null means "on request".')
    unit: Unit = ""
    active: bool = True


class ServiceItemUpdate(Schema):
    category: Name | None = None
    name: Name | None = None
    icon: ServiceIcon | None = None
    price: Price | None = None
    unit: Unit | None = None
    active: bool | None = None


class ServiceItemResponse(Schema):
    id: UUID
    category: str
    name: str
    icon: ServiceIcon
    price: int | None
    unit: str
    active: bool


class ServiceOrderCreate(CreateSchema):
    service_id: UUID
    slot_start: Instant
    quantity: Annotated[int, Field(ge=1, le=999)] = 1
    expected_price: Price | None = Field(
        None, description="The price that the form showed. If sent, another is 409 `price_changed`."
    )
    comment: OptionalText = ""


class ServiceOrderStatusUpdate(Schema):
    status: ServiceOrderStatus
    reason: OptionalName = Field(None, description="A manager's note to the household.")
    is_paid_on_spot: bool = Field(False, description="With `done`, from a manager: no charge.")


class ServiceOrderAssigneeUpdate(Schema):
    assignee_id: UUID | None


class ServiceOrderTotal(Schema):
    total: Annotated[Price, Field(description="Kopecks for the whole order.")]


class ServiceOrderListQuery(PageQuery):
    status: ServiceOrderStatus | None = None
    is_open: bool | None = Field(None, description="New or confirmed, or the rest.")


class ServiceOrderResponse(Schema):
    """A technician gets none of the fields that have a default."""

    id: UUID
    service_id: UUID
    service_name: str
    service_icon: ServiceIcon
    price: int | None = None
    total: int | None = None
    proposed_total: int | None = None
    is_paid_on_spot: bool = False
    bill_id: UUID | None = None
    quantity: int
    unit: str
    house_id: UUID
    house_number: str
    user_id: UUID
    user_name: str
    user_phone: Annotated[str | None, Field(description="Else another phone of the house.")]
    assignee_id: UUID | None
    assignee_name: str | None
    due_at: datetime
    slot_start: datetime
    comment: str
    status: ServiceOrderStatus
    reason: str | None = None
    created_at: datetime
