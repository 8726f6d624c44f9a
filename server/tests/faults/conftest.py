from contextlib import ExitStack

import pytest

from tests.faults.processes import ServiceProcess
from tests.faults.proxy import FaultProxy
from tests.support.live_server import run_module, run_process
from tests.support.stub_servers import find_free_port


@pytest.fixture
def stub_proxy(http_stub):
    with FaultProxy("127.0.0.1", http_stub.server.port) as proxy:
        yield proxy


@pytest.fixture
def redis(settings, tmp_path):
    port = find_free_port()
    settings.redis_url = f"redis://127.0.0.1:{port}"
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with ExitStack() as exit_stack:
        yield ServiceProcess(exit_stack, lambda: run_process(command, cwd=tmp_path))


@pytest.fixture
def worker(redis, push_gateway, settings, tmp_path):
    command = ["celery", "-A", "sadyba.worker", "worker", "--concurrency", "1"]
    beat_options = ["--beat", "--schedule", str(tmp_path / "schedule")]
    with ExitStack() as exit_stack:
        yield ServiceProcess(exit_stack, lambda: run_module(settings, *command, *beat_options))
