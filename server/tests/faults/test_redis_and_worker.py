import time

import pytest

from sadyba.features.alarms.models import SecurityEventType
from tests.faults.panics import (
    RECOVERY_TIMEOUT_SECONDS,
    count_incidents,
    register_device,
    send_panic,
    wait_for_push,
)
from tests.faults.processes import PROCESS_FAULTS
from tests.features.alarms.factories import IncidentFactory
from tests.support.live_server import RecordingSocket, post_json, run_api, wait_until

pytestmark = pytest.mark.parametrize("apply_fault", PROCESS_FAULTS)


@pytest.fixture
def api_url(redis, push_gateway, settings):
    with run_api(settings) as url:
        yield url


@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_panic_is_stored_once_and_pushed_after_recovery(
    service_name, apply_fault, redis, worker, api_url, push_gateway, owner, neighbour, guard
):
    register_device(guard)
    wait_for_push(push_gateway, send_panic(api_url, owner, "before").json()["id"])

    with apply_fault({"redis": redis, "worker": worker}[service_name]):
        response = send_panic(api_url, neighbour, "during")
    send_panic(api_url, neighbour, "during")

    assert response.status_code == 201
    assert count_incidents(guard) == 2
    assert wait_for_push(push_gateway, response.json()["id"])


def test_write_with_many_socket_events_succeeds_without_redis(
    apply_fault, redis, api_url, house, guard
):
    IncidentFactory.create_batch(30, house=house, type=SecurityEventType.OFFLINE)

    with apply_fault(redis):
        response = post_json(f"{api_url}/security/offline-hubs/resolve", guard, {"note": "Outage"})

    assert response.status_code == 204


def test_open_socket_receives_events_after_redis_recovers(
    apply_fault, redis, api_url, owner, manager
):
    socket = RecordingSocket()
    socket.connect_as(api_url, manager)
    with apply_fault(redis):
        send_panic(api_url, owner, "during")

    def is_new_post_announced():
        post_json(f"{api_url}/posts", manager, {"title": "A", "body": "B"})
        time.sleep(1)
        return "post:new" in socket.event_names

    assert wait_until(is_new_post_announced, RECOVERY_TIMEOUT_SECONDS)
