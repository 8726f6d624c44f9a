"""Client of the gateway that relays commands to the houses' alarm hubs."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import httpx
from gevent import Timeout
from pydantic import BaseModel, JsonValue, ValidationError

from sadyba.core.schemas import Instant, Schema
from sadyba.integrations.webhooks import send_webhook

HUB_TIMEOUT_SECONDS = 15


class HubTimeoutError(Exception):
    """The hub did not answer within HUB_TIMEOUT_SECONDS."""


class HubGatewayError(Exception):
    """The gateway is unreachable, or its response is outside the contract."""


class HubRefusedError(Exception):
    def __init__(self, reason: str) -> None:
        super().__init__("The hub refused the command")
        self.reason = reason


@dataclass(frozen=True)
class HubCommand:
    id: UUID
    hub_id: str
    mode: str
    expires_at: datetime


class HubConfirmation(Schema):
    # Any JSON value: the caller maps an unrecognized mode to `unknown`.
    mode: JsonValue
    occurred_at: Instant


class HubRefusal(BaseModel):
    reason: str


def read_refusal_reason(response: httpx.Response) -> str:
    try:
        return HubRefusal.model_validate_json(response.content).reason
    except ValidationError:
        return ""


def post_command(gateway_url: str, secret: str, command: HubCommand) -> httpx.Response:
    data = {
        "commandId": str(command.id),
        "hubId": command.hub_id,
        "mode": command.mode,
        "expiresAt": command.expires_at.isoformat(),
    }
    try:
        # httpx limits each socket operation; gevent's Timeout limits their sum.
        with Timeout(HUB_TIMEOUT_SECONDS, HubTimeoutError):
            return send_webhook(
                f"{gateway_url}/commands",
                secret,
                webhook_id=str(command.id),
                event_type="hub.command",
                data=data,
                timeout_seconds=HUB_TIMEOUT_SECONDS,
            )
    except httpx.TimeoutException as error:
        raise HubTimeoutError from error
    except httpx.HTTPError as error:
        raise HubGatewayError(f"Command {command.id} raised {type(error).__name__}") from error


def send_hub_command(gateway_url: str, secret: str, command: HubCommand) -> HubConfirmation:
    response = post_command(gateway_url, secret, command)
    if response.status_code == HTTPStatus.CONFLICT:
        raise HubRefusedError(read_refusal_reason(response))
    if response.status_code == HTTPStatus.GATEWAY_TIMEOUT:
        raise HubTimeoutError
    if response.status_code != HTTPStatus.OK:
        raise HubGatewayError(f"Command {command.id} returned status {response.status_code}")
    try:
        return HubConfirmation.model_validate_json(response.content)
    except ValidationError as error:
        raise HubGatewayError(f"Command {command.id} returned an invalid body") from error
