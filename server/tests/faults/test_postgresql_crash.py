from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.faults.cluster import run_cluster
from tests.features.faq.factories import FAQ_FIELDS
from tests.support.live_server import is_healthy, post_json, run_api, wait_until

WRITE_COUNT = 100


@pytest.fixture
def cluster(settings, manager):
    with run_cluster() as cluster:
        cluster.copy_database(settings.database_url)
        settings.database_url = cluster.url
        yield cluster


def test_acknowledged_writes_survive_a_crash_and_the_others_can_be_retried(
    cluster, settings, manager
):
    with run_api(settings) as api_url, ThreadPoolExecutor(4) as executor:

        def send_write(index):
            return post_json(f"{api_url}/faq", manager, {**FAQ_FIELDS, "clientId": str(index)})

        writes = [executor.submit(send_write, index) for index in range(WRITE_COUNT)]
        writes[0].result()
        cluster.crash_server()
        responses = [write.result() for write in writes] + [send_write(WRITE_COUNT)]
        cluster.start_server()
        wait_until(lambda: is_healthy(api_url))
        retries = [send_write(index) for index in range(len(responses))]

    assert {response.status_code for response in responses} == {201, 503}
    assert {retry.status_code for retry in retries} == {201}
    assert all(
        "Idempotent-Replayed" in retry.headers
        for response, retry in zip(responses, retries, strict=True)
        if response.status_code == 201
    )
