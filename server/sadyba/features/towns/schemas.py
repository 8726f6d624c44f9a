from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, Field

from sadyba.config import BaseUrl, Url, check_url
from sadyba.core.schemas import BlankAsNone, Name, OptionalName, OptionalPhone, Schema, limit_text
from sadyba.integrations.dc09.station import (
    STATION_URL_FORMAT,
    STATION_URL_PREFIX,
    parse_station_url,
)

RequestHours = Annotated[int, Field(ge=1, le=365 * 24)]


def check_timezone(name: str) -> str:
    if name not in available_timezones():
        raise ValueError(f"{name!r} is not an IANA timezone name")
    return name


def check_payment_url_template(template: str) -> str:
    if "{paymentId}" not in template:
        raise ValueError("the template must contain {paymentId}")
    return template


def check_company_url(url: str) -> str:
    if url.startswith(STATION_URL_PREFIX):
        parse_station_url(url)
        return url
    if not url.startswith(("http://", "https://")):
        raise ValueError(f"expected an http(s) URL or {STATION_URL_FORMAT}")
    return check_url(url)


class TownConfiguration(BaseModel):
    """The settings that only the operator changes. Only the fields given are applied."""

    name: Name = ""
    timezone: Annotated[str, AfterValidator(check_timezone)] = ""
    payment_url_template: Annotated[Url, AfterValidator(check_payment_url_template)] | None = None
    hub_gateway_url: BaseUrl | None = None
    camera_gateway_url: BaseUrl | None = None
    camera_gateway_secret: Annotated[str, Field(pattern=r"^[!-~]+$")] | None = None
    security_company_url: Annotated[str, AfterValidator(check_company_url)] | None = None


class TownUpdate(Schema):
    name: Name | None = None
    office_phone: OptionalPhone = None
    guard_phone: OptionalPhone = None
    normal_request_hours: RequestHours | None = None
    urgent_request_hours: RequestHours | None = None
    address: OptionalName = None
    directions: Annotated[Annotated[str, limit_text(500)] | None, BlankAsNone] = None


class TownResponse(Schema):
    id: UUID
    name: str
    timezone: str
    office_phone: str | None
    guard_phone: str | None
    normal_request_hours: int
    urgent_request_hours: int
    address: str | None
    directions: str | None
