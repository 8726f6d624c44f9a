import secrets
from base64 import b64encode
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import Computed, Index, Numeric, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from sadyba.core.db.database import Record, TownRecord
from sadyba.core.text.normalization import normalize_search_text
from sadyba.features.towns.house_numbers import (
    build_sort_key,
    normalize_house_number,
    normalize_street,
)

SquareMeters = Annotated[Decimal, mapped_column(Numeric(10, 2))]


def generate_webhook_secret() -> str:
    return "whsec_" + b64encode(secrets.token_bytes(32)).decode()


class Town(Record):
    __tablename__ = "towns"

    name: Mapped[str]
    timezone: Mapped[str]
    office_phone: Mapped[str | None]
    guard_phone: Mapped[str | None]
    # Both are printed on a shared pass.
    address: Mapped[str | None]
    directions: Mapped[str | None]
    # The hours that a new request of each priority has until its deadline.
    normal_request_hours: Mapped[int] = mapped_column(server_default="72")
    urgent_request_hours: Mapped[int] = mapped_column(server_default="4")
    payment_url_template: Mapped[str | None]
    # When a bank statement was last imported.
    statement_imported_at: Mapped[datetime | None]
    hub_gateway_url: Mapped[str | None]
    camera_gateway_url: Mapped[str | None]
    camera_gateway_secret: Mapped[str | None]
    # An HTTP endpoint, or a DC-09 station with its key.
    security_company_url: Mapped[str | None]
    payments_webhook_secret: Mapped[str] = mapped_column(default=generate_webhook_secret)
    hubs_webhook_secret: Mapped[str] = mapped_column(default=generate_webhook_secret)
    security_company_webhook_secret: Mapped[str] = mapped_column(default=generate_webhook_secret)


class House(TownRecord):
    __tablename__ = "houses"
    __table_args__ = (
        UniqueConstraint("town_id", "normalized_number", "normalized_street"),
        UniqueConstraint("town_id", "account_number"),
        UniqueConstraint("town_id", "alarm_hub_id"),
        Index(None, "town_id", "sort_key", "id"),
    )

    number: Mapped[str]
    normalized_number: Mapped[str]
    sort_key: Mapped[str] = mapped_column(Text(collation="C"))
    street: Mapped[str | None]
    # Empty without a street.
    normalized_street: Mapped[str] = mapped_column(default="", server_default="")
    # Names the house wherever it is shown: the number, followed by the street if it has one.
    address: Mapped[str] = mapped_column(Computed("number || coalesce(', ' || street, '')", True))
    plot_area: Mapped[SquareMeters | None]
    floor_area: Mapped[SquareMeters | None]
    resident_count: Mapped[int | None]
    # For an owner who does not use the app.
    contact_name: Mapped[str | None]
    contact_search_name: Mapped[str] = mapped_column(default="", server_default="")
    contact_phone: Mapped[str | None]
    archived_at: Mapped[datetime | None]
    account_number: Mapped[str | None]
    alarm_hub_id: Mapped[str | None]
    # Identifies the family that lives here now; see HouseholdRecord.
    household_id: Mapped[UUID] = mapped_column(default=uuid4)
    # When that family last left the house without members.
    vacated_at: Mapped[datetime | None]

    @validates("number")
    def derive_number_keys(self, _key: str, number: str) -> str:
        self.normalized_number = normalize_house_number(number)
        self.sort_key = build_sort_key(self.normalized_number, self.normalized_street)
        return number

    @validates("street")
    def derive_street_keys(self, _key: str, street: str | None) -> str | None:
        self.normalized_street = normalize_street(street or "")
        # The constructor may set `street` before `number`.
        self.sort_key = build_sort_key(self.normalized_number or "", self.normalized_street)
        return street

    @validates("contact_name")
    def derive_contact_search_name(self, _key: str, contact_name: str | None) -> str | None:
        self.contact_search_name = normalize_search_text(contact_name or "")
        return contact_name
