"""A push gateway with Gorush's API. The app's FakePushService polls it for messages."""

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

blueprint = Blueprint("push_gateway", __name__, url_prefix="/push-gateway")
undelivered_messages: defaultdict[str, list[dict[str, Any]]] = defaultdict(list)
# Newest first.
recent_messages: deque[dict[str, Any]] = deque(maxlen=5)


@blueprint.post("/api/push")
def accept_notifications() -> dict[str, Any]:
    notifications = request.get_json()["notifications"]
    for notification in notifications:
        data = notification["data"]
        message = {"title": notification["title"], "data": data.get("body", data)}
        recent_messages.appendleft(notification)
        for token in notification["tokens"]:
            undelivered_messages[token].append(message)
    return {"success": "ok", "counts": len(notifications), "logs": []}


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
