"""Client of a push gateway with Gorush's API."""

import re
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sadyba.integrations.http import get_http_client

MAX_MESSAGES_PER_REQUEST = 100
# The Android channels that the app creates.
DEFAULT_CHANNEL = "default"
ALARM_CHANNEL = "alarms"
# Bundled with the app.
ALARM_SOUND = "siren.wav"
# Failures of APNs, FCM or the gateway's credentials, which say nothing about the device token.
SERVICE_ERROR_PATTERN = re.compile(
    r"timeout|deadline|connection|dial tcp|unavailable|internal|shutdown|quota|too ?many"
    r"|provider ?token|certificate|credential|oauth",
    re.IGNORECASE,
)


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    token: str
    platform: PushPlatform
    title: str
    body: str
    data: dict[str, str]
    is_urgent: bool
    is_alarm: bool


def build_notification(message: PushMessage) -> dict[str, Any]:
    notification = {
        "tokens": [message.token],
        "title": message.title,
        "message": message.body,
        "priority": "high" if message.is_urgent else "normal",
    }
    if message.platform is PushPlatform.IOS:
        return {
            **notification,
            "platform": 1,
            # On iOS, expo-notifications exposes only `data.body` to the app.
            "data": {"body": message.data},
            "sound": ALARM_SOUND if message.is_alarm else "default",
            "interruption_level": "time-sensitive" if message.is_urgent else "active",
        }
    channel = ALARM_CHANNEL if message.is_alarm else DEFAULT_CHANNEL
    return {
        **notification,
        "platform": 2,
        "data": message.data,
        "android": {
            "priority": notification["priority"],
            "notification": {"channel_id": channel},
        },
    }


def send_push_messages(gateway_url: str, messages: list[PushMessage]) -> list[str]:
    """Send at most MAX_MESSAGES_PER_REQUEST `messages` and return the tokens found invalid."""
    response = get_http_client().post(
        f"{gateway_url}/api/push",
        json={"notifications": [build_notification(message) for message in messages]},
    )
    response.raise_for_status()
    return [
        entry["token"]
        for entry in response.json().get("logs") or []
        if not SERVICE_ERROR_PATTERN.search(entry.get("error", ""))
    ]
