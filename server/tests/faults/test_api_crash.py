from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx

from tests.features.faq.factories import FAQ_FIELDS
from tests.support.live_server import post_json, run_api, wait_until

WRITE_COUNT = 40


def test_retries_after_a_kill_keep_each_write_once(settings, manager):
    acknowledged_ids = {}

    def send_write(api_url, index):
        with suppress(httpx.TransportError):
            response = post_json(f"{api_url}/faq", manager, {**FAQ_FIELDS, "clientId": str(index)})
            acknowledged_ids.setdefault(index, response.raise_for_status().json()["id"])

    # Leaving `run_api` sends SIGKILL while the executor still has writes in flight.
    with ThreadPoolExecutor(8) as executor, run_api(settings) as api_url:
        for index in range(WRITE_COUNT):
            executor.submit(send_write, api_url, index)
        wait_until(lambda: len(acknowledged_ids) >= 5)
    with run_api(settings) as api_url:
        for index in range(WRITE_COUNT):
            send_write(api_url, index)

    stored_ids = [item["id"] for item in manager.list_items("/faq", limit=WRITE_COUNT)]
    assert len(stored_ids) == WRITE_COUNT
    assert set(stored_ids) == set(acknowledged_ids.values())
