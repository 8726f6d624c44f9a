from datetime import datetime, timedelta

import pytest
from standardwebhooks.webhooks import Webhook

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.alarms.factories import confirm_command, send_hub_report
from tests.support.stub_servers import build_json_response, find_free_port


def send_command(client, mode="armed"):
    return client.post("/alarm/command", {"mode": mode})


@pytest.mark.parametrize("mode", ["armed", "night", "disarmed"])
def test_confirmed_command_sets_the_mode_for_the_household(hub, owner, resident, mode):
    assert send_command(owner, mode).json["mode"] == mode
    assert resident.get("/alarm").json["mode"] == mode


def test_command_is_signed_and_expires_after_15_seconds(hub, town, owner, time_machine):
    time_machine.move_to(get_now(), tick=False)

    send_command(owner)

    [request] = hub.requests
    Webhook(town.hubs_webhook_secret).verify(request.data, dict(request.headers))
    data = request.json["data"]
    assert (request.path, request.json["type"]) == ("/commands", "hub.command")
    assert (data["hubId"], data["mode"]) == ("hub-12", "armed")
    assert datetime.fromisoformat(data["expiresAt"]) == get_now() + timedelta(seconds=15)


def test_state_is_what_the_hub_confirmed_rather_than_what_was_requested(hub, owner):
    confirmation = {"mode": "night", "occurredAt": "2026-05-01T08:12:00Z"}
    hub.handler = lambda _request: build_json_response(confirmation)

    state = send_command(owner, "armed").json

    assert (state["mode"], state["updatedAt"]) == ("night", "2026-05-01T08:12:00Z")


def test_silent_hub_returns_504_and_keeps_the_mode(silent_hub, house, owner):
    send_hub_report(house, "mode_changed", mode="disarmed")

    response = send_command(owner)

    assert (response.status_code, response.json["message"]) == (504, "Hub did not respond")
    assert owner.get("/alarm").json["mode"] == "disarmed"


def test_refusal_returns_409_with_the_hubs_reason(hub, owner):
    hub.handler = lambda _request: build_json_response({"reason": "Window is open"}, 409)

    response = send_command(owner)

    assert response.status_code == 409
    assert response.json["message"] == "The hub refused: Window is open"


@pytest.mark.parametrize(("body", "status"), [({}, 200), ([], 200), ({"mode": "armed"}, 500)])
def test_response_outside_the_contract_returns_502_and_keeps_the_mode(hub, owner, body, status):
    hub.handler = lambda _request: build_json_response(body, status)

    assert send_command(owner).status_code == 502
    assert owner.get("/alarm").json["mode"] == "unknown"


def test_unreachable_gateway_returns_502(town, house, owner):
    town.hub_gateway_url = f"http://127.0.0.1:{find_free_port()}"
    db.session.commit()

    assert send_command(owner).json["code"] == "hub_unreachable"


def test_house_without_a_hub_gets_an_explanation(hub, neighbour):
    assert neighbour.get("/alarm").json["hasHub"] is False
    assert send_command(neighbour).json["code"] == "no_alarm_hub"


def test_unknown_is_not_a_command(hub, owner):
    assert send_command(owner, "unknown").status_code == 422


def test_no_database_connection_is_held_during_the_wait(hub, owner):
    pool, connection_counts = db.engine.pool, []

    def count_connections(request):
        connection_counts.append(pool.checkedout())
        return confirm_command(request)

    hub.handler = count_connections
    send_command(owner)

    assert connection_counts == [0]


def test_history_names_who_acted(hub, owner, resident):
    send_command(owner, "night")
    send_command(resident, "disarmed")

    events = owner.list_items("/security/events")

    assert [(event["type"], event["mode"], event["actorName"]) for event in events] == [
        ("disarm", "disarmed", resident.user.display_name),
        ("arm", "night", owner.user.display_name),
    ]


def test_webhook_that_repeats_a_confirmation_adds_no_history(hub, house, owner):
    send_command(owner)

    send_hub_report(house, "mode_changed", mode="armed")

    assert len(owner.list_items("/security/events")) == 1


def test_report_after_a_timeout_applies_and_names_who_acted(silent_hub, house, owner):
    send_command(owner)

    send_hub_report(house, "mode_changed", mode="armed")

    [event] = owner.list_items("/security/events")
    assert (event["source"], event["actorName"]) == ("app", owner.user.display_name)
    assert owner.get("/alarm").json["mode"] == "armed"


def test_change_after_the_command_expired_names_nobody(silent_hub, house, owner, time_machine):
    send_command(owner)
    time_machine.move_to(get_now() + timedelta(seconds=30))

    send_hub_report(house, "mode_changed", mode="armed")

    [event] = owner.list_items("/security/events")
    assert (event["source"], event["actorName"]) == ("hub", None)


def test_change_after_a_refusal_names_nobody(hub, house, owner):
    hub.handler = lambda _request: build_json_response({"reason": "Window is open"}, 409)
    send_command(owner)

    send_hub_report(house, "mode_changed", mode="armed")

    assert owner.list_items("/security/events")[0]["actorName"] is None
