"""Delivers signed Standard Webhooks to the API."""

import json
from uuid import uuid4

from standardwebhooks.webhooks import Webhook

from sadyba.core.time.clock import get_now
from tests.support.client import ApiClient


def post_signed_body(path, secret, body, webhook_id=None):
    now = get_now()
    webhook_id = webhook_id or str(uuid4())
    headers = {
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign(webhook_id, now, body),
    }
    return ApiClient().post(path, data=body, headers=headers, content_type="application/json")


def post_webhook(path, secret, event_type, data, *, webhook_id=None, timestamp=None):
    """`timestamp` is the time of the event."""
    event = {"type": event_type, "timestamp": (timestamp or get_now()).isoformat(), "data": data}
    return post_signed_body(path, secret, json.dumps(event), webhook_id)
