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
from sadyba.features.alarms.models import (
    AlarmMode,
    IncidentKind,
    SecurityEventSource,
    SecurityEventType,
)


class CommandMode(StrEnum):
    ARMED = "armed"
    DISARMED = "disarmed"
    NIGHT = "night"


class IncidentStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class CompanyStatus(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"


class SiaStatus(StrEnum):
    NOT_CONNECTED = "not_connected"
    WAITING = "waiting"
    ONLINE = "online"
    OFFLINE = "offline"
    KEY_REVOKED = "key_revoked"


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
    kind: IncidentKind | None
    zone: int | None
    status: IncidentStatus
    company_status: CompanyStatus | None
    at: datetime
    false_alarm_at: datetime | None


class AlarmStateResponse(Schema):
    house_id: UUID
    mode: AlarmMode
    updated_at: datetime | None
    has_hub: bool
    can_command: bool = Field(description="False for a hub that only reports, as over DC-09.")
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
    kind: IncidentKind | None = Field(description="Refines `alarm` or `panic`, if the hub tells.")
    zone: int | None = Field(description="The number of the hub's zone or device.")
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
    company_status: CompanyStatus | None = Field(description="Null unless it goes to a company.")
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
    is_silenced: bool = Field(
        description="The caller has pressed Panic in another membership, and may be hiding."
    )


class SiaCredentialsResponse(Schema):
    account: str
    key: str = Field(description="No later response holds it.")


class SiaAccountResponse(Schema):
    house_id: UUID
    house_number: str
    status: SiaStatus
    account: str | None
    first_message_at: datetime | None = Field(description="Under the current key.")
    last_message_at: datetime | None
    receiver_host: str
    receiver_port: int
    test_interval_minutes: int
