from contextvars import copy_context
from datetime import timedelta
from functools import partial
from types import SimpleNamespace

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.alarms.factories import send_hub_report
from tests.support.client import run_concurrently
from tests.support.factories import TownFactory
from tests.support.webhooks import post_webhook


def get_mode(client):
    return client.get("/alarm").json["mode"]


def list_event_types(client):
    return [event["type"] for event in client.list_items("/security/events")]


def get_past_instant(minutes):
    return get_now() - timedelta(minutes=minutes)


def test_mode_is_unknown_before_the_first_report(house, owner):
    state = owner.get("/alarm").json

    assert (state["mode"], state["updatedAt"]) == ("unknown", None)


def test_late_report_applies(house, owner):
    send_hub_report(house, "mode_changed", mode="night", occurred_at=get_past_instant(90))

    assert get_mode(owner) == "night"


def test_report_older_than_the_state_is_ignored(house, owner):
    send_hub_report(house, "mode_changed", mode="armed")

    send_hub_report(house, "mode_changed", mode="disarmed", occurred_at=get_past_instant(1))

    assert get_mode(owner) == "armed"


def test_report_dated_in_the_future_does_not_block_later_reports(house, owner):
    send_hub_report(
        house, "mode_changed", mode="armed", occurred_at=get_now() + timedelta(hours=10)
    )

    send_hub_report(house, "mode_changed", mode="disarmed")

    assert get_mode(owner) == "disarmed"


def test_newest_of_concurrent_reports_wins(town, house, owner):
    reports = [
        {"hubId": "hub-12", "occurredAt": get_past_instant(minutes).isoformat(), "mode": mode}
        for minutes, mode in enumerate(["night", *["armed", "disarmed"] * 4])
    ]
    post_report = partial(post_webhook, f"/webhooks/hubs/{town.id}", town.hubs_webhook_secret)

    run_concurrently(
        [partial(copy_context().run, post_report, "hub.mode_changed", data) for data in reports]
    )

    assert get_mode(owner) == "night"


@pytest.mark.parametrize("mode", ["partially_armed", "", None, 3, {"name": "armed"}])
def test_unrecognized_mode_is_unknown(house, owner, mode):
    send_hub_report(house, "mode_changed", mode="disarmed")

    send_hub_report(house, "mode_changed", mode=mode)

    assert get_mode(owner) == "unknown"


def test_offline_hub_is_unknown(house, owner):
    send_hub_report(house, "mode_changed", mode="disarmed")

    send_hub_report(house, "offline")

    state = owner.get("/alarm").json
    assert (state["mode"], state["isOffline"]) == ("unknown", True)


def test_offline_report_older_than_the_state_is_ignored(house, owner):
    send_hub_report(house, "mode_changed", mode="armed")

    send_hub_report(house, "offline", occurred_at=get_past_instant(1))

    assert (get_mode(owner), list_event_types(owner)) == ("armed", ["arm"])


def test_repeated_offline_reports_open_one_incident(house, owner):
    send_hub_report(house, "offline")
    send_hub_report(house, "offline")

    assert list_event_types(owner) == ["offline"]


def test_mode_report_resolves_the_offline_incident(house, guard):
    send_hub_report(house, "offline")

    send_hub_report(house, "mode_changed", mode="armed")

    assert guard.get("/security/open-incidents").json["offlineHubs"] is None


def test_reconnecting_in_the_same_mode_adds_no_mode_change(house, owner):
    send_hub_report(house, "mode_changed", mode="armed")
    send_hub_report(house, "offline")

    send_hub_report(house, "mode_changed", mode="armed")

    assert (get_mode(owner), list_event_types(owner)) == ("armed", ["offline", "arm"])


def test_replacing_the_hub_voids_the_state(house, owner):
    send_hub_report(house, "mode_changed", mode="armed")

    house.alarm_hub_id = "replacement"
    db.session.commit()

    assert get_mode(owner) == "unknown"


@pytest.mark.parametrize("event_name", ["alarm", "tamper"])
def test_detection_older_than_the_state_still_opens_an_incident(house, owner, event_name):
    send_hub_report(house, "mode_changed", mode="disarmed")

    send_hub_report(house, event_name, occurred_at=get_past_instant(5))

    assert owner.get("/alarm").json["activeIncident"]["type"] == event_name


def test_repeated_delivery_returns_200_and_changes_nothing(house, owner):
    responses = [send_hub_report(house, "alarm", webhook_id="delivery-1") for _index in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert list_event_types(owner) == ["alarm"]


def test_same_alarm_in_a_new_delivery_opens_no_second_incident(house, owner):
    occurred_at = get_past_instant(1)

    for _index in range(2):
        send_hub_report(house, "alarm", occurred_at=occurred_at)

    assert list_event_types(owner) == ["alarm"]


def test_another_integrations_secret_returns_401(town):
    path = f"/webhooks/hubs/{town.id}"

    assert post_webhook(path, town.payments_webhook_secret, "hub.alarm", {}).status_code == 401


def test_hub_of_another_town_is_ignored(house, owner):
    foreign_house = SimpleNamespace(town_id=TownFactory().id, alarm_hub_id=house.alarm_hub_id)

    assert send_hub_report(foreign_house, "alarm").status_code == 200
    assert list_event_types(owner) == []


def test_unknown_event_type_is_accepted(house):
    assert send_hub_report(house, "battery_low").status_code == 200


def test_invalid_delivery_returns_422_and_can_be_corrected(house, owner):
    response = send_hub_report(house, "alarm", webhook_id="delivery-1", occurredAt="yesterday")
    send_hub_report(house, "alarm", webhook_id="delivery-1")

    assert response.status_code == 422
    assert list_event_types(owner) == ["alarm"]
