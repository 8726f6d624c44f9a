"""Client of the security company's dispatch endpoint."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sadyba.integrations.webhooks import send_webhook


@dataclass(frozen=True)
class EmergencyReport:
    event_id: UUID
    # `panic` or `alarm`.
    type: str
    house_number: str
    occurred_at: datetime


def send_emergency_report(url: str, secret: str, report: EmergencyReport) -> None:
    """Raise unless the company answers 2xx. Every attempt has `event_id` as its webhook id."""
    response = send_webhook(
        url,
        secret,
        webhook_id=str(report.event_id),
        event_type=f"security.{report.type}",
        data={
            "eventId": str(report.event_id),
            "houseNumber": report.house_number,
            "occurredAt": report.occurred_at.isoformat(),
        },
    )
    response.raise_for_status()
