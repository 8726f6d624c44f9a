"""An alarm hub gateway. A town's hubs share one behaviour, which the console and tests set."""

import time
from collections import defaultdict
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from flask import Blueprint, abort, render_template, request
from flask.typing import ResponseReturnValue
from sqlalchemy import select

from dev.server.settings import get_dev_settings
from dev.server.stand_in_requests import build_control_response, load_town, read_fields, verify_call
from dev.server.stand_ins import StandIn
from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.models import AlarmState
from sadyba.features.towns.models import House, Town
from sadyba.integrations.hub_gateway import HUB_TIMEOUT_SECONDS
from sadyba.integrations.webhooks import send_webhook

SLOW_DELAY_SECONDS = 6
SILENT_DELAY_SECONDS = HUB_TIMEOUT_SECONDS + 3
DEFAULT_REFUSAL_REASON = "Відчинене вікно на кухні"
ALL_HOUSES = "all"


class HubBehaviour(StrEnum):
    NORMAL = "normal"
    SILENT = "silent"
    REFUSING = "refusing"
    SLOW = "slow"
    # Executes the command but reports it only after the server's timeout.
    LATE = "late"


@dataclass
class FakeHubGateway:
    behaviour: HubBehaviour = HubBehaviour.NORMAL
    refusal_reason: str = DEFAULT_REFUSAL_REASON
    offline_hub_ids: set[str] = field(default_factory=set)


blueprint = Blueprint("hub_gateway", __name__, url_prefix="/hub-gateway/<uuid:town_id>")
gateways: defaultdict[UUID, FakeHubGateway] = defaultdict(FakeHubGateway)


def send_report(town: Town, event_name: str, data: dict[str, Any]) -> None:
    send_webhook(
        f"{get_dev_settings().api_url}/webhooks/hubs/{town.id}",
        town.hubs_webhook_secret,
        webhook_id=str(uuid4()),
        event_type=f"hub.{event_name}",
        data={"occurredAt": get_now().isoformat(), **data},
    ).raise_for_status()


def list_hubs(town: Town) -> list[tuple[House, AlarmState | None]]:
    statement = (
        select(House, AlarmState)
        .outerjoin(AlarmState, AlarmState.house_id == House.id)
        .where(House.town_id == town.id, House.alarm_hub_id.is_not(None))
        .order_by(House.sort_key)
    )
    return [(house, state) for house, state in db.session.execute(statement)]


@blueprint.post("/commands")
def execute_command(town_id: UUID) -> ResponseReturnValue:
    town, gateway = load_town(town_id), gateways[town_id]
    verify_call(town.hubs_webhook_secret)
    command = request.get_json()["data"]
    is_offline = command["hubId"] in gateway.offline_hub_ids
    behaviour = HubBehaviour.SILENT if is_offline else gateway.behaviour

    if behaviour is HubBehaviour.REFUSING:
        return {"reason": gateway.refusal_reason}, 409
    if behaviour is HubBehaviour.SLOW:
        time.sleep(SLOW_DELAY_SECONDS)
    confirmation = {"mode": command["mode"], "occurredAt": get_now().isoformat()}
    if behaviour in (HubBehaviour.NORMAL, HubBehaviour.SLOW):
        return confirmation
    time.sleep(SILENT_DELAY_SECONDS)
    if behaviour is HubBehaviour.LATE:
        send_report(town, "mode_changed", {"hubId": command["hubId"], **confirmation})
    return "", 504


@blueprint.post("/behaviour")
def set_behaviour(town_id: UUID) -> ResponseReturnValue:
    """Takes `behaviour` and optionally the `reason` of a refusal."""
    fields, gateway = read_fields(), gateways[town_id]
    gateway.behaviour = HubBehaviour(fields["behaviour"])
    gateway.refusal_reason = fields.get("reason", DEFAULT_REFUSAL_REASON)
    return build_control_response()


@blueprint.post("/reports")
def trigger_report(town_id: UUID) -> ResponseReturnValue:
    """Takes `houseNumber` (or `all`), `type` and optionally `mode`.

    `type` is `alarm`, `tamper`, `offline` or `mode_changed`, which also ends `offline`.
    """
    fields, town, gateway = read_fields(), load_town(town_id), gateways[town_id]
    hubs = [hub for hub in list_hubs(town) if fields["houseNumber"] in (hub[0].number, ALL_HOUSES)]
    if not hubs:
        abort(404)
    for house, state in hubs:
        hub_id = str(house.alarm_hub_id)
        data = {"hubId": hub_id}
        if fields["type"] == "offline":
            gateway.offline_hub_ids.add(hub_id)
        if fields["type"] == "mode_changed":
            gateway.offline_hub_ids.discard(hub_id)
            data["mode"] = fields.get("mode") or (state.reported_mode if state else "disarmed")
        send_report(town, fields["type"], data)
    return build_control_response()


def render_panel(town: Town) -> str:
    return render_template(
        "hub_gateway.html",
        town=town,
        gateway=gateways[town.id],
        behaviours=list(HubBehaviour),
        house_numbers=[house.number for house, _state in list_hubs(town)],
    )


stand_in = StandIn(blueprint, render_panel)
