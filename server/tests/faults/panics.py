"""The write that the fault tests make, and its push to the guard."""

from tests.support.live_server import post_json, wait_until

RECOVERY_TIMEOUT_SECONDS = 120


def send_panic(api_url, client, client_id):
    return post_json(f"{api_url}/security/panic", client, {"clientId": client_id})


def register_device(guard):
    guard.patch("/me", {"pushToken": "guard-phone", "pushPlatform": "android"})


def wait_for_push(push_gateway, panic_id):
    return wait_until(
        lambda: any(panic_id.encode() in request.data for request in push_gateway.requests),
        RECOVERY_TIMEOUT_SECONDS,
    )


def count_incidents(guard):
    return len(guard.list_items("/security/open-incidents"))
