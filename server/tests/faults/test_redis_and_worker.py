import os
import signal
import time
from contextlib import ExitStack, contextmanager

import httpx
import pytest

from tests.faults.panics import count_pushes, register_device, send_panic
from tests.support.live_server import (
    RecordingSocket,
    run_api,
    run_module,
    run_process,
    wait_until,
)
from tests.support.stub_servers import find_free_port

RECOVERY_TIMEOUT_SECONDS = 120


class Service:
    """A process group that `run_service()` starts."""

    def __init__(self, exit_stack, run_service):
        self.start_process = lambda: exit_stack.enter_context(run_service())
        self.process = self.start_process()

    @contextmanager
    def stop_temporarily(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        yield
        self.process = self.start_process()

    @contextmanager
    def stall_temporarily(self):
        os.killpg(self.process.pid, signal.SIGSTOP)
        yield
        os.killpg(self.process.pid, signal.SIGCONT)


for_each_fault = pytest.mark.parametrize(
    "apply_fault", [Service.stop_temporarily, Service.stall_temporarily]
)


@pytest.fixture
def redis(settings, tmp_path):
    port = find_free_port()
    settings.redis_url = f"redis://127.0.0.1:{port}"
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with ExitStack() as exit_stack:
        yield Service(exit_stack, lambda: run_process(command, cwd=tmp_path))


@pytest.fixture
def worker(redis, push_gateway, settings, tmp_path):
    command = ["celery", "-A", "sadyba.worker", "worker", "--concurrency", "1"]
    beat_options = ["--beat", "--schedule", str(tmp_path / "schedule")]
    with ExitStack() as exit_stack:
        yield Service(exit_stack, lambda: run_module(settings, *command, *beat_options))


@pytest.fixture
def api_url(redis, push_gateway, settings):
    with run_api(settings) as url:
        yield url


@for_each_fault
@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_panic_is_accepted_and_pushed_after_recovery(
    service_name, apply_fault, redis, worker, api_url, push_gateway, owner, neighbour, guard
):
    register_device(guard)
    send_panic(api_url, owner, "before")
    wait_until(lambda: count_pushes(push_gateway), RECOVERY_TIMEOUT_SECONDS)

    with apply_fault({"redis": redis, "worker": worker}[service_name]):
        response = send_panic(api_url, neighbour, "during")

    assert response.status_code == 201
    assert wait_until(
        lambda: any(response.json()["id"].encode() in push.data for push in push_gateway.requests),
        RECOVERY_TIMEOUT_SECONDS,
    )


@for_each_fault
def test_open_socket_receives_events_after_redis_recovers(
    apply_fault, redis, api_url, owner, manager
):
    socket = RecordingSocket()
    socket.connect(
        api_url, auth={"token": manager.token}, transports=["websocket"], wait_timeout=10
    )
    with apply_fault(redis):
        send_panic(api_url, owner, "during")

    def is_new_post_announced():
        headers = {"Authorization": f"Bearer {manager.token}"}
        httpx.post(
            f"{api_url}/posts", json={"title": "A", "body": "B"}, headers=headers, timeout=30
        )
        time.sleep(1)
        return "post:new" in socket.event_names

    assert wait_until(is_new_post_announced, RECOVERY_TIMEOUT_SECONDS)
