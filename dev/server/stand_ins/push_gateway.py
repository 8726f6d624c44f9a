"""A push gateway with Gorush's API. The app's FakePushService polls it for messages."""

import re
from collections import defaultdict, deque
from typing import Any

from flask import Blueprint, redirect, render_template, request
from sqlalchemy import true
from werkzeug import Response

from dev.server.stand_ins import StandIn
from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users
from sadyba.features.towns.models import Town

ANDROID_PLATFORM = 2
IOS_BUNDLE_ID = "ua.sadyba.app"
MAX_NOTIFICATION_COUNT = 100
MAX_COLLAPSE_ID_BYTES = 64

blueprint = Blueprint("push_gateway", __name__, url_prefix="/push-gateway")
undelivered_messages: defaultdict[str, list[dict[str, Any]]] = defaultdict(list)
# Newest first.
recent_messages: deque[dict[str, Any]] = deque(maxlen=5)


def find_delivery_error(notification: dict[str, Any]) -> str | None:
    """Return the error that APNs or FCM would answer."""
    if notification["platform"] == ANDROID_PLATFORM:
        # Gorush would send it to every subscriber of the topic, which is never intended.
        return "topic makes an Android push a broadcast" if notification.get("topic") else None
    if not notification.get("topic"):
        return "MissingTopic"
    if notification["topic"] != IOS_BUNDLE_ID:
        return "TopicDisallowed"
    if len(notification.get("collapse_id", "").encode()) > MAX_COLLAPSE_ID_BYTES:
        return "BadCollapseId"
    return None


def find_request_error(notifications: list[dict[str, Any]]) -> str | None:
    """Return the reason for which Gorush would answer 400."""
    if not 1 <= len(notifications) <= MAX_NOTIFICATION_COUNT:
        return f"A request holds 1 to {MAX_NOTIFICATION_COUNT} notifications."
    for notification in notifications:
        if not notification.get("platform") or not notification.get("tokens"):
            return "A notification needs a platform and tokens."
        if not re.fullmatch(r"\d+(\.\d+)?s", notification.get("android", {}).get("ttl", "0s")):
            return "android.ttl must be a duration such as 60s."
    return None


def deliver_notification(notification: dict[str, Any]) -> None:
    data = notification["data"]
    message = {"title": notification["title"], "data": data.get("body", data)}
    recent_messages.appendleft(notification)
    for token in notification["tokens"]:
        undelivered_messages[token].append(message)


@blueprint.post("/api/push")
def accept_notifications() -> tuple[dict[str, Any], int]:
    notifications = request.get_json().get("notifications", [])
    if request_error := find_request_error(notifications):
        return {"code": 400, "message": request_error}, 400
    logs = []
    for notification in notifications:
        if error := find_delivery_error(notification):
            entry = {"type": "failed-push", "token": "*" * 10, "error": error}
            logs.append({**entry, "notif_id": notification.get("notif_id")})
        else:
            deliver_notification(notification)
    return {"success": "ok", "counts": len(notifications), "logs": logs}, 200


@blueprint.post("/devices/<token>/receive")
def receive_messages(token: str) -> list[dict[str, Any]]:
    return undelivered_messages.pop(token, [])


@blueprint.post("/test-notification")
def send_test_notification() -> Response:
    town = db.session.get_one(Town, request.form["townId"])
    content = NotificationContent(
        NotificationCategory.NEWS,
        "/notifications",
        lambda: "Test notification",
        lambda: "Sent from the development console.",
    )
    notify_users(town.id, true(), content)
    commit_transaction()
    return redirect("/")


def render_panel(town: Town) -> str:
    return render_template("push_gateway.html", town=town, messages=list(recent_messages))


stand_in = StandIn(blueprint, render_panel, phone_endpoints=("push_gateway.receive_messages",))
