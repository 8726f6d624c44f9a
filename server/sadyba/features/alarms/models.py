from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from sadyba.core.db.database import Base, HouseholdRecord, Record


class AlarmMode(StrEnum):
    ARMED = "armed"
    DISARMED = "disarmed"
    NIGHT = "night"
    UNKNOWN = "unknown"


class SecurityEventType(StrEnum):
    ARM = "arm"
    DISARM = "disarm"
    ALARM = "alarm"
    PANIC = "panic"
    TAMPER = "tamper"
    OFFLINE = "offline"


class IncidentKind(StrEnum):
    """Refines the type `alarm` or `panic`. Version 0.2.0 of the app cannot read another type."""

    BURGLARY = "burglary"
    FIRE = "fire"
    GAS = "gas"
    LEAK = "leak"
    MEDICAL = "medical"
    DURESS = "duress"


class SecurityEventSource(StrEnum):
    APP = "app"
    HUB = "hub"
    GUARD = "guard"


class AlarmState(Base):
    """The hub's newest report. It is void once the house has a hub other than `hub_id`."""

    __tablename__ = "alarm_states"
    __table_args__ = (
        Index(
            None, "offline_incident_id", postgresql_where=text("offline_incident_id IS NOT NULL")
        ),
    )

    house_id: Mapped[UUID] = mapped_column(ForeignKey("houses.id"), primary_key=True)
    # Null for a house whose hub reports only over DC-09.
    hub_id: Mapped[str | None]
    # Kept while the hub is offline, so that reconnecting in the same mode adds no history.
    reported_mode: Mapped[AlarmMode]
    is_offline: Mapped[bool]
    # Set while the hub is offline, so that it stays listed after a guard resolves the incident.
    offline_incident_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("security_events.id", ondelete="SET NULL")
    )
    updated_at: Mapped[datetime]


class AlarmCommand(HouseholdRecord):
    """A command that the hub has not answered. It names the actor of a matching mode report."""

    __tablename__ = "alarm_commands"
    __table_args__ = (Index(None, "household_id"),)

    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    mode: Mapped[AlarmMode]


class SecurityEvent(HouseholdRecord):
    """A mode change, which is resolved from the start, or an incident for the guards."""

    __tablename__ = "security_events"
    __table_args__ = (
        Index(None, "household_id", "at", "id"),
        Index(None, "town_id", "is_incident", "at", "id"),
        Index(
            "ix_security_events_open_in_town",
            *("town_id", "priority", "created_at", "id"),
            postgresql_where=text("resolved_at IS NULL"),
        ),
        Index(
            "ix_security_events_open_in_household",
            *("household_id", "priority", "created_at", "id"),
            postgresql_where=text("resolved_at IS NULL"),
        ),
        Index(None, "next_push_at", postgresql_where=text("next_push_at IS NOT NULL")),
    )

    type: Mapped[SecurityEventType]
    kind: Mapped[IncidentKind | None]
    zone: Mapped[int | None]
    source: Mapped[SecurityEventSource]
    # When it happened; `created_at` is when the server learned of it.
    at: Mapped[datetime]
    mode: Mapped[AlarmMode | None]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolution_note: Mapped[str | None]
    false_alarm_at: Mapped[datetime | None]
    is_for_company: Mapped[bool] = mapped_column(default=False, server_default=false())
    forwarded_at: Mapped[datetime | None]
    repeated_at: Mapped[datetime | None]
    is_repeat_unanswered: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The guards' notification, which is pushed again at `next_push_at`.
    notification_id: Mapped[UUID | None]
    next_push_at: Mapped[datetime | None]
    is_incident: Mapped[bool] = mapped_column(
        Computed("type NOT IN ('arm', 'disarm')", persisted=True)
    )
    # The first sort key of open incidents. An offline hub has 0.
    priority: Mapped[int] = mapped_column(
        Computed(
            "CASE type WHEN 'panic' THEN 3 WHEN 'alarm' THEN 2 WHEN 'tamper' THEN 1 ELSE 0 END",
            persisted=True,
        )
    )


class PanicRepeat(Record):
    """A further press of an unresolved panic, stored so that its retry changes nothing."""

    __tablename__ = "panic_repeats"

    incident_id: Mapped[UUID] = mapped_column(ForeignKey("security_events.id", ondelete="CASCADE"))


class SiaAccount(Base):
    """The credentials with which a house's hub reports over DC-09."""

    __tablename__ = "sia_accounts"

    house_id: Mapped[UUID] = mapped_column(
        ForeignKey("houses.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[str] = mapped_column(unique=True)
    key: Mapped[str]
    # The key is valid while this household has the house.
    household_id: Mapped[UUID]
    # The first message under the current key.
    first_message_at: Mapped[datetime | None]
    last_message_at: Mapped[datetime | None]
    # The timestamp of the newest mode report, by the hub's clock.
    mode_sent_at: Mapped[datetime | None]
    is_offline: Mapped[bool] = mapped_column(default=False)


class SiaReceipt(Base):
    """An applied DC-09 message, stored so that its repeat or replay changes nothing."""

    __tablename__ = "sia_receipts"
    __table_args__ = (Index(None, "house_id", "received_at"),)

    house_id: Mapped[UUID] = mapped_column(
        ForeignKey("sia_accounts.house_id", ondelete="CASCADE"), primary_key=True
    )
    fingerprint: Mapped[bytes] = mapped_column(primary_key=True)
    sequence: Mapped[str]
    # The codes and their addresses, such as `FA/3`. Empty for a link test.
    summary: Mapped[str]
    received_at: Mapped[datetime]
