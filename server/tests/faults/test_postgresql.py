import pytest
from sqlalchemy import make_url

from sadyba.core.db.database import db
from tests.faults.panics import (
    RECOVERY_TIMEOUT_SECONDS,
    count_incidents,
    register_device,
    send_panic,
    wait_for_push,
)
from tests.faults.proxy import PROXY_FAULTS, FaultProxy
from tests.support.live_server import is_healthy, run_api, wait_until

pytestmark = pytest.mark.parametrize("start_fault", PROXY_FAULTS)


@pytest.fixture
def database_proxy(settings):
    connection = db.session.connection().connection.driver_connection.info
    host, port = connection.host, connection.port
    address = (f"{host}/.s.PGSQL.{port}", None) if host.startswith("/") else (host, port)
    with FaultProxy(*address) as proxy:
        url = make_url(settings.database_url).set(host="127.0.0.1", port=proxy.port)
        settings.database_url = url.render_as_string(hide_password=False)
        yield proxy


def test_write_gets_503_and_its_retry_succeeds_after_recovery(
    start_fault, database_proxy, settings, owner, neighbour, guard
):
    with run_api(settings) as api_url:
        assert send_panic(api_url, owner, "before").status_code == 201

        start_fault(database_proxy)
        refusal = send_panic(api_url, neighbour, "during")
        database_proxy.resume_service()
        wait_until(lambda: is_healthy(api_url))
        retry = send_panic(api_url, neighbour, "during")

    assert (refusal.status_code, refusal.json()["code"]) == (503, "unavailable")
    assert retry.status_code == 201
    assert count_incidents(guard) == 2


def test_worker_runs_stored_jobs_after_recovery(
    start_fault, database_proxy, worker, push_gateway, owner, neighbour, guard
):
    # Only the worker connects through the proxy, so these clients can write during the fault.
    register_device(guard)
    wait_for_push(push_gateway, owner.post("/security/panic", {}).json["id"])

    start_fault(database_proxy)
    panic_id = neighbour.post("/security/panic", {}).json["id"]
    wait_until(lambda: database_proxy.has_blocked_traffic, RECOVERY_TIMEOUT_SECONDS)
    database_proxy.resume_service()

    assert wait_for_push(push_gateway, panic_id)
