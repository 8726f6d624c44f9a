import asyncio
from threading import Thread

import pytest

from sadyba.features.alarms.sia.listener import Listener
from sadyba.features.alarms.sia.receiver import Receiver
from tests.features.alarms.sia.frames import FakeHub


@pytest.fixture(scope="session")
def listener_address(app):
    loop = asyncio.new_event_loop()
    listener = Listener(Receiver(app), idle_timeout_seconds=60)
    server = loop.run_until_complete(listener.start_server("127.0.0.1", 0))
    thread = Thread(target=loop.run_forever)
    thread.start()
    yield server.sockets[0].getsockname()
    loop.call_soon_threadsafe(server.close)
    loop.call_soon_threadsafe(loop.stop)
    thread.join()
    loop.close()


@pytest.fixture
def account_path(community):
    return f"/houses/{community.house.id}/sia-account"


@pytest.fixture
def sia_hub(listener_address, manager, account_path):
    return FakeHub(listener_address, **manager.post(account_path).json)
