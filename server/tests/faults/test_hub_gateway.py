"""These tests run on gunicorn with the production timeouts."""

import pytest

from sadyba.core.db.database import db
from tests.faults.proxy import FaultProxy
from tests.features.alarms.factories import confirm_command
from tests.support.live_server import post_json


@pytest.fixture
def send_command(live_server_url, http_stub, stub_proxy, town, house, owner):
    http_stub.handler = confirm_command
    town.hub_gateway_url = stub_proxy.url
    house.alarm_hub_id = "hub-12"
    db.session.commit()
    return lambda mode: post_json(f"{live_server_url}/alarm/command", owner, {"mode": mode})


@pytest.mark.parametrize(
    ("start_fault", "expected_error"),
    [
        (FaultProxy.stop_service, (502, "hub_unreachable")),
        (FaultProxy.stall_service, (504, "hub_timeout")),
    ],
    ids=["stop_service", "stall_service"],
)
def test_command_fails_and_its_retry_applies_once_after_recovery(
    start_fault, expected_error, send_command, stub_proxy, owner
):
    send_command("disarmed")

    start_fault(stub_proxy)
    refusal = send_command("armed")
    mode_during_fault = owner.get("/alarm").json["mode"]
    stub_proxy.resume_service()
    retry = send_command("armed")

    assert (refusal.status_code, refusal.json()["code"]) == expected_error
    assert (mode_during_fault, retry.json()["mode"]) == ("disarmed", "armed")
    assert [event["type"] for event in owner.list_items("/security/events")] == ["arm", "disarm"]
