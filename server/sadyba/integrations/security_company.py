"""Client of the security company's webhook endpoint or DC-09 station."""

import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sadyba.core.text.transliteration import transliterate_text
from sadyba.integrations.dc09.station import STATION_URL_PREFIX, parse_station_url, send_message
from sadyba.integrations.webhooks import send_webhook

SIA_CODES = {
    "panic": "PA",
    "alarm": "BA",
    "burglary": "BA",
    "fire": "FA",
    "gas": "GA",
    "leak": "WA",
    "medical": "MA",
    "duress": "HA",
}
MAX_SEQUENCE = 9999
MAX_LABEL_LENGTH = 100
HOUSE_DIGITS_PATTERN = re.compile(r"[0-9]{1,4}")
# Whatever could be read as the protocol's own punctuation.
UNSAFE_LABEL_PATTERN = re.compile(r"[^A-Za-z0-9 ,.-]")


@dataclass(frozen=True)
class EmergencyReport:
    event_id: UUID
    # `panic` or `alarm`.
    type: str
    house_number: str
    occurred_at: datetime
    kind: str | None = None
    zone: int | None = None


def build_sia_data(report: EmergencyReport) -> str:
    """The station's zone is the house's number, and the label is its address in Latin letters."""
    digits = HOUSE_DIGITS_PATTERN.search(report.house_number.partition(",")[0])
    label = UNSAFE_LABEL_PATTERN.sub("", transliterate_text(report.house_number).replace("/", "-"))
    code = SIA_CODES[report.kind or report.type]
    return f"Nri1/{code}{digits[0] if digits else 0}^{label[:MAX_LABEL_LENGTH]}^"


def post_report(url: str, secret: str, report: EmergencyReport) -> None:
    details = {"kind": report.kind, "zone": report.zone}
    response = send_webhook(
        url,
        secret,
        webhook_id=str(report.event_id),
        event_type=f"security.{report.type}",
        data={
            "eventId": str(report.event_id),
            "houseNumber": report.house_number,
            "occurredAt": report.occurred_at.isoformat(),
            **{name: value for name, value in details.items() if value},
        },
    )
    response.raise_for_status()


def send_emergency_report(url: str, secret: str, report: EmergencyReport) -> None:
    """Raise unless the company accepts it. Every attempt has the same webhook id or sequence."""
    if url.startswith(STATION_URL_PREFIX):
        sequence = report.event_id.int % MAX_SEQUENCE + 1
        send_message(parse_station_url(url), sequence, build_sia_data(report))
    else:
        post_report(url, secret, report)
