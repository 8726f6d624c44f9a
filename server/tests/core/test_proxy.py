import pytest
from werkzeug import Request, Response
from werkzeug.test import Client

from sadyba.core.http.proxy import trust_proxies

PUBLIC_PEER = "93.184.216.34"
FORGED_ADDRESS = "198.51.100.1"
CLIENT_ADDRESS = "198.51.100.2"


@Request.application
def echo_address(request):
    return Response(request.remote_addr)


@pytest.mark.parametrize(
    ("proxy_count", "peer", "expected_address"),
    [
        (None, "127.0.0.1", CLIENT_ADDRESS),
        (None, "::1", CLIENT_ADDRESS),
        (None, "172.17.0.1", CLIENT_ADDRESS),
        (None, "", CLIENT_ADDRESS),
        (None, PUBLIC_PEER, PUBLIC_PEER),
        (0, "127.0.0.1", "127.0.0.1"),
        (1, PUBLIC_PEER, CLIENT_ADDRESS),
    ],
)
def test_client_address_comes_from_a_trusted_proxy_only(proxy_count, peer, expected_address):
    response = Client(trust_proxies(echo_address, proxy_count)).get(
        headers={"X-Forwarded-For": f"{FORGED_ADDRESS}, {CLIENT_ADDRESS}"},
        environ_overrides={"REMOTE_ADDR": peer},
    )

    assert response.text == expected_address
