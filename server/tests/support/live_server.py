"""gunicorn with the production configuration, for tests that need real sockets."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx
import pytest
import socketio

from tests.support.stub_servers import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
# Above the server's request deadline, so a request that hangs fails in the client.
CLIENT_TIMEOUT_SECONDS = 30


def wait_until(condition, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition was false for {timeout_seconds} s"
        time.sleep(0.02)
    return result


def is_healthy(url):
    try:
        return httpx.get(f"{url}/health").is_success
    except httpx.TransportError:
        return False


def post_json(url, client, body):
    """Send a POST request over HTTP, signed in as the ApiClient `client`."""
    headers = {"Authorization": f"Bearer {client.token}"}
    return httpx.post(url, json=body, headers=headers, timeout=CLIENT_TIMEOUT_SECONDS)


@contextmanager
def run_process(command, **options):
    """Run `command` in its own process group, and kill the group on exit."""
    with subprocess.Popen(command, process_group=0, **options) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_module(settings, *arguments):
    """Run `python -m *arguments` in the server directory with `settings` as its environment."""
    values = settings.model_dump(exclude_none=True)
    environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
    command = [sys.executable, "-m", *arguments]
    with run_process(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        yield process


@contextmanager
def run_api(settings):
    address = f"127.0.0.1:{find_free_port()}"
    with run_module(settings, "gunicorn", "--bind", address, "--workers", "1", "sadyba.wsgi:app"):
        wait_until(lambda: is_healthy(f"http://{address}"), timeout_seconds=90)
        yield f"http://{address}"


@pytest.fixture(scope="session")
def live_server_url(app, base_settings):
    with run_api(base_settings) as url:
        yield url


class RecordingSocket(socketio.Client):
    def __init__(self):
        super().__init__(reconnection=False)
        self.events = []
        self.on("*", lambda name, payload: self.events.append((name, payload)))

    def connect_as(self, api_url, client):
        self.connect(
            api_url, auth={"token": client.token}, transports=["websocket"], wait_timeout=10
        )

    @property
    def event_names(self):
        return [name for name, _payload in self.events]


@pytest.fixture
def connect_socket(live_server_url):
    sockets = []

    def connect_client(client):
        socket = RecordingSocket()
        sockets.append(socket)
        socket.connect_as(live_server_url, client)
        return socket

    yield connect_client
    for socket in sockets:
        socket.disconnect()
