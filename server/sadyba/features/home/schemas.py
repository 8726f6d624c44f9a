from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.schemas import Schema
from sadyba.features.alarms.summary import AlarmSummaryResponse
from sadyba.features.bills.summary import BillSummary
from sadyba.features.events.schemas import EventResponse
from sadyba.features.outages.schemas import OutageResponse
from sadyba.features.passes.summary import PassSummary
from sadyba.features.service_orders.summary import ServiceOrderSummary
from sadyba.features.service_requests.summary import RequestSummary
from sadyba.features.sharing.summary import SharingSummary


class HouseSummary(Schema):
    id: UUID
    number: str


class QueueSummary(Schema):
    """What waits for a manager, besides requests and incidents."""

    orders: ServiceOrderSummary
    sharing: SharingSummary
    payment_review_count: int
    unmatched_credit_count: int
    open_report_count: int


class SetupChecklist(Schema):
    has_phones: Annotated[bool, Field(description="Both the office and the guard desk phone.")]
    has_houses: bool
    has_owners: Annotated[bool, Field(description="An owner has joined.")]
    has_guards: bool
    has_bank_account: bool
    has_bills: bool
    has_services: bool
    has_facilities: bool
    has_cameras: bool
    has_faq: bool


class HomeResponse(Schema):
    """A part that does not apply to the caller's role is null, 0 or empty."""

    town_name: str
    house: HouseSummary | None
    unread_notification_count: int
    alarm: AlarmSummaryResponse
    unread_post_count: int = 0
    requests: RequestSummary | None = None
    bills: BillSummary | None = None
    next_event: EventResponse | None = None
    pending_poll_count: int = 0
    outages: list[OutageResponse] = Field(default_factory=list)
    queues: QueueSummary | None = None
    setup: SetupChecklist | None = None


class ServicesOverviewResponse(Schema):
    """`bills` is for a household and `paymentReviewCount` for a manager."""

    requests: RequestSummary
    sharing: SharingSummary
    orders: ServiceOrderSummary
    bills: BillSummary | None = None
    payment_review_count: int = 0


class SecurityOverviewResponse(Schema):
    """`GET /cameras/availability` has the online count, for which it must ask the gateway."""

    alarm: AlarmSummaryResponse
    passes: PassSummary | None
    camera_count: int
