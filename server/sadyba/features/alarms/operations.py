"""The exchange with the hub gateway: commands out, webhooks in."""

import logging
from uuid import UUID, uuid4

from flask_babel import gettext as _
from pydantic import ValidationError
from sqlalchemy import delete, select

from sadyba.core.access import Actor
from sadyba.core.db.database import db, get_one
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ConflictError, UpstreamError, UpstreamTimeoutError
from sadyba.core.http.validation import convert_validation_error
from sadyba.core.http.webhooks import accept_delivery
from sadyba.core.text.normalization import truncate_text
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.hub_reports import COMMAND_LIFETIME, apply_hub_report
from sadyba.features.alarms.models import AlarmCommand, AlarmMode
from sadyba.features.alarms.queries import get_alarm_state
from sadyba.features.alarms.schemas import CommandMode, HubEventType, HubReport, HubWebhook
from sadyba.features.towns.models import House, Town
from sadyba.integrations.hub_gateway import (
    HubCommand,
    HubConfirmation,
    HubGatewayError,
    HubRefusedError,
    HubTimeoutError,
    send_hub_command,
)

MAX_REASON_LENGTH = 200

logger = logging.getLogger(__name__)


def create_command(actor: Actor, hub_id: str, mode: CommandMode) -> HubCommand:
    command = AlarmCommand(
        id=uuid4(),
        town_id=actor.town_id,
        house_id=actor.house_id,
        household_id=actor.household_id,
        actor_id=actor.id,
        mode=AlarmMode(mode),
        created_at=get_now(),
    )
    db.session.add(command)
    return HubCommand(command.id, hub_id, mode.value, command.created_at + COMMAND_LIFETIME)


def delete_command(command_id: UUID) -> None:
    db.session.execute(delete(AlarmCommand).where(AlarmCommand.id == command_id))


def describe_refusal(reason: str) -> str:
    if reason := truncate_text(reason, MAX_REASON_LENGTH):
        return _("The hub refused: %(reason)s", reason=reason)
    return _("The hub refused the command.")


def request_confirmation(gateway_url: str, secret: str, command: HubCommand) -> HubConfirmation:
    try:
        return send_hub_command(gateway_url, secret, command)
    except HubRefusedError as error:
        delete_command(command.id)
        commit_transaction()
        raise ConflictError("hub_refused", describe_refusal(error.reason)) from None
    except HubTimeoutError:
        raise UpstreamTimeoutError("hub_timeout", _("Hub did not respond")) from None
    except HubGatewayError as error:
        logger.warning("The hub gateway failed: %s", error)
        message = _("We couldn't reach the hub. Try again in a minute.")
        raise UpstreamError("hub_unreachable", message) from None


def send_command(actor: Actor, mode: CommandMode) -> None:
    town = db.session.get_one(Town, actor.town_id)
    hub_id = db.session.get_one(House, actor.house_id).alarm_hub_id
    if not hub_id or not town.hub_gateway_url:
        message = (
            _("This alarm can't be controlled from Sadyba. Use its keypad or its own app.")
            if get_alarm_state(actor).has_hub
            else _("Your house has no alarm hub yet. Ask the management office.")
        )
        raise ConflictError("no_alarm_hub", message)
    command = create_command(actor, hub_id, mode)
    # Releases the database connection for the wait, and shows the command to webhooks.
    commit_transaction()
    confirmation = request_confirmation(town.hub_gateway_url, town.hubs_webhook_secret, command)
    report = HubReport(hub_id=hub_id, occurred_at=confirmation.occurred_at, mode=confirmation.mode)
    apply_hub_report(town.id, HubEventType.MODE_CHANGED, report, command.id)
    delete_command(command.id)


def receive_hub_webhook(town_id: UUID, body: bytes) -> None:
    town = get_one(select(Town).where(Town.id == town_id))
    if not accept_delivery(town.id, "hubs", town.hubs_webhook_secret):
        return
    try:
        webhook = HubWebhook.model_validate_json(body)
        if webhook.type not in list(HubEventType):
            return
        report = HubReport.model_validate(webhook.data)
    except ValidationError as error:
        raise convert_validation_error(error) from None
    apply_hub_report(town.id, HubEventType(webhook.type), report)
