from factory import LazyFunction

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.models import SecurityEvent, SecurityEventSource, SecurityEventType
from sadyba.features.towns.models import Town
from tests.support.factories import HouseholdRecordFactory
from tests.support.stub_servers import build_json_response
from tests.support.webhooks import post_webhook


class IncidentFactory(HouseholdRecordFactory):
    """Takes `house`."""

    class Meta:
        model = SecurityEvent

    type = SecurityEventType.ALARM
    source = SecurityEventSource.HUB
    at = LazyFunction(get_now)


def send_hub_report(house, event_name, *, occurred_at=None, webhook_id=None, **data):
    town = db.session.get_one(Town, house.town_id)
    return post_webhook(
        f"/webhooks/hubs/{town.id}",
        town.hubs_webhook_secret,
        f"hub.{event_name}",
        {"hubId": house.alarm_hub_id, "occurredAt": (occurred_at or get_now()).isoformat(), **data},
        webhook_id=webhook_id,
    )


def confirm_command(request):
    mode = request.json["data"]["mode"]
    return build_json_response({"mode": mode, "occurredAt": get_now().isoformat()})
