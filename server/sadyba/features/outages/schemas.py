from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import CreateSchema, Instant, Name, Schema, limit_text
from sadyba.features.outages.models import EXPIRY_DELAY, OutageKind, OutageStatus

OutageDescription = Annotated[str, limit_text(1000, min_length=0)]


OutageStreets = Annotated[list[Name], Field(max_length=200)]


class OutagePeriod(StrEnum):
    ACTIVE = "active"
    PAST = "past"


class OutageListQuery(PageQuery):
    period: OutagePeriod | None = None


class OutageCreate(CreateSchema):
    kind: OutageKind
    description: OutageDescription = ""
    starts_at: Instant | None = Field(default=None, description="By default, now.")
    expected_end_at: Instant | None = Field(default=None, description="Null if it is unknown.")
    streets: OutageStreets = Field(default_factory=list, description="Empty for the whole town.")


class OutageUpdate(Schema):
    kind: OutageKind | None = None
    description: OutageDescription | None = None
    starts_at: Instant | None = None
    expected_end_at: Instant | None = None
    streets: OutageStreets | None = None


class OutageStreetsResponse(Schema):
    streets: list[str]


class OutageResponse(Schema):
    id: UUID
    kind: OutageKind
    description: str
    status: OutageStatus
    starts_at: datetime
    expected_end_at: datetime | None
    streets: list[str]
    affects_caller: bool = Field(description="False for a household on another street.")
    ended_at: datetime | None

    @computed_field(description="When the outage ends unless a manager ends or extends it.")
    def expires_at(self) -> datetime | None:
        return self.expected_end_at and self.expected_end_at + EXPIRY_DELAY
