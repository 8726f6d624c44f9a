import json
from secrets import token_hex

import pytest

from tests.support.webhooks import post_signed_body

MEBIBYTE = 2**20
IGNORED_EVENT = json.dumps({"type": "ping"})


@pytest.fixture(params=["hubs", "payments"])
def deliver_body(request, town):
    path = f"/webhooks/{request.param}/{town.id}"
    secret = getattr(town, f"{request.param}_webhook_secret")
    return lambda body, webhook_id=None: post_signed_body(path, secret, body, webhook_id)


@pytest.mark.parametrize(
    "body",
    ["", "{", b'{"type": "\xff"}', "[" * 100_000],
    ids=["empty", "truncated", "invalid_utf8", "deep_nesting"],
)
def test_signed_body_that_is_not_json_returns_422(deliver_body, body):
    assert deliver_body(body).status_code == 422


@pytest.mark.parametrize(("size", "expected_status"), [(MEBIBYTE, 200), (MEBIBYTE + 1, 413)])
def test_body_size_limit(deliver_body, size, expected_status):
    assert deliver_body(IGNORED_EVENT.ljust(size)).status_code == expected_status


@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422), (8000, 422)])
def test_webhook_id_length_limit(deliver_body, length, expected_status):
    assert deliver_body(IGNORED_EVENT, token_hex(length)[:length]).status_code == expected_status
