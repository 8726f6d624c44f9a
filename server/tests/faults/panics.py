"""The write that the fault tests make, and its push to the guard."""

import httpx

from tests.support.stub_servers import list_pushes

CLIENT_TIMEOUT_SECONDS = 30


def send_panic(api_url, client, client_id):
    return httpx.post(
        f"{api_url}/security/panic",
        json={"clientId": client_id},
        headers={"Authorization": f"Bearer {client.token}"},
        timeout=CLIENT_TIMEOUT_SECONDS,
    )


def register_device(guard):
    guard.patch("/me", {"pushToken": "guard-phone", "pushPlatform": "android"})


def count_pushes(push_gateway):
    return len(list_pushes(push_gateway))


def count_incidents(guard):
    return len(guard.list_items("/security/open-incidents"))
