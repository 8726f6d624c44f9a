"""Sends signed Standard Webhooks."""

import json
from typing import Any

import httpx
from standardwebhooks.webhooks import Webhook

from sadyba.core.time.clock import get_now
from sadyba.integrations.http import DEFAULT_TIMEOUT_SECONDS, get_http_client


def send_webhook(
    url: str,
    secret: str,
    *,
    webhook_id: str,
    event_type: str,
    data: dict[str, Any],
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> httpx.Response:
    """POST `{type, timestamp, data}` to `url`. Retries of one event reuse its `webhook_id`."""
    now = get_now()
    body = json.dumps({"type": event_type, "timestamp": now.isoformat(), "data": data})
    headers = {
        "content-type": "application/json",
        "webhook-id": webhook_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(secret).sign(webhook_id, now, body),
    }
    return get_http_client().post(url, content=body, headers=headers, timeout=timeout_seconds)
