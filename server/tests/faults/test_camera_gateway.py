import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.cameras.streams import CACHE_MAX_AGE
from tests.faults.proxy import PROXY_FAULTS
from tests.features.cameras.factories import CameraFactory, serve_stream_file


@pytest.mark.parametrize("start_fault", PROXY_FAULTS)
@pytest.mark.parametrize("url_field", ["streamRef", "snapshotUrl"])
def test_camera_returns_502_until_the_gateway_recovers(
    start_fault, url_field, http_stub, stub_proxy, town, owner, time_machine
):
    http_stub.handler = serve_stream_file
    town.camera_gateway_url = stub_proxy.url
    url = owner.get(f"/cameras/{CameraFactory(town=town).id}").json[url_field]

    start_fault(stub_proxy)
    refusal = owner.get(url)
    stub_proxy.resume_service()
    time_machine.move_to(get_now() + CACHE_MAX_AGE)

    assert (refusal.status_code, refusal.json["code"]) == (502, "camera_unavailable")
    assert owner.get(url).status_code == 200
