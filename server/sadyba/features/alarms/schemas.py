from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import (
    Field,
    JsonValue,
)

from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.schemas import CreateSchema, Instant, LenientInstant, Name, Schema, limit_text
from sadyba.features.alarms.models import AlarmMode, SecurityEventSource, SecurityEventType


class CommandMode(StrEnum):
    ARMED = "armed"
    DISARMED = "disarmed"
    NIGHT = "night"


class IncidentStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class HubEventType(StrEnum):
    MODE_CHANGED = "hub.mode_changed"
    ALARM = "hub.alarm"
    TAMPER = "hub.tamper"
    OFFLINE = "hub.offline"


class HubWebhook(Schema):
    type: str
    data: JsonValue = None


class HubReport(Schema):
    hub_id: Name
    occurred_at: Instant
    mode: JsonValue = None


class AlarmCommandCreate(Schema):
    mode: CommandMode


class PanicCreate(CreateSchema):
    pressed_at: LenientInstant = Field(
        default=None, description="A missing, invalid or future value becomes the time of receipt."
    )


class IncidentResolution(Schema):
    note: Annotated[str, limit_text(1000)]


class SecurityEventListQuery(PageQuery):
    resolved: bool | None = None


class ActiveIncidentResponse(Schema):
    id: UUID
    type: SecurityEventType
    status: IncidentStatus
    at: datetime
    false_alarm_at: datetime | None


class AlarmStateResponse(Schema):
    house_id: UUID
    mode: AlarmMode
    updated_at: datetime | None
    has_hub: bool
    is_offline: bool
    active_incident: ActiveIncidentResponse | None


class IncidentContactResponse(Schema):
    name: str
    phone: str


class SecurityEventResponse(Schema):
    id: UUID
    house_id: UUID
    house_number: str
    type: SecurityEventType
    source: SecurityEventSource
    at: datetime
    received_at: datetime
    mode: AlarmMode | None = Field(description="Set for the types `arm` and `disarm`.")
    actor_name: str | None
    status: IncidentStatus
    resolved: bool
    acknowledged_at: datetime | None
    acknowledged_by_name: str | None
    resolved_at: datetime | None
    resolved_by_name: str | None
    resolution_note: str | None
    false_alarm_at: datetime | None
    repeated_at: datetime | None = Field(description="When Panic was last pressed again.")
    is_repeat_unanswered: bool = Field(description="No guard has responded since `repeatedAt`.")
    forwarded_at: datetime | None = Field(description="When the security company accepted it.")
    contacts: list[IncidentContactResponse] = Field(
        default_factory=list,
        description="For staff, until it is resolved: whoever pressed Panic, then the owner.",
    )


class OfflineHubGroupResponse(Schema):
    count: int
    since: datetime


class OpenIncidentsResponse(Page[SecurityEventResponse]):
    offline_hubs: OfflineHubGroupResponse | None
