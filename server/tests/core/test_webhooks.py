import json
from datetime import timedelta
from secrets import token_hex

import pytest
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.http.webhooks import WebhookDelivery, delete_old_deliveries
from sadyba.core.time.clock import get_now
from tests.support.recorders import run_periodic_task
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


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_delivery_is_remembered_for_30_days(deliver_body, age_days, expected_count, time_machine):
    deliver_body(IGNORED_EVENT)
    time_machine.move_to(get_now() + timedelta(days=age_days))

    run_periodic_task(delete_old_deliveries)

    assert len(db.session.scalars(select(WebhookDelivery)).all()) == expected_count
