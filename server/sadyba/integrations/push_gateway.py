"""Client of a push gateway with Gorush's API."""

import re
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, StrEnum, auto
from typing import Any

from sadyba.config import get_settings
from sadyba.core.time.clock import get_now
from sadyba.integrations.http import get_http_client

MAX_MESSAGES_PER_REQUEST = 100
# Bundled with the app.
SIREN_SOUND = "siren.wav"
# Gorush relays APNs' reason, FCM's message or Go's network error as text.
INVALID_TOKEN_PATTERN = re.compile(
    r"BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|registration-token-not-registered"
    r"|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)
TRANSIENT_ERROR_PATTERN = re.compile(
    r"timeout|timed out|deadline|connection|dial tcp|\bEOF\b|broken pipe|http2|stream error"
    r"|context canceled|unavailable|internal|shutdown|quota|too ?many|ExpiredProviderToken"
    r"|max(imum)? (capacity|size)|queue has been closed|status: 5\d\d",
    re.IGNORECASE,
)


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushStyle(StrEnum):
    ORDINARY = "ordinary"
    # The default sound, delivered at once and through Focus.
    URGENT = "urgent"
    VISITOR = "visitor"
    SIREN = "siren"
    # No sound, no vibration, and the screen stays dark.
    SILENT = "silent"


# The app creates these channels.
ANDROID_CHANNELS = {
    PushStyle.ORDINARY: "default",
    PushStyle.URGENT: "default",
    PushStyle.VISITOR: "visitors",
    PushStyle.SIREN: "alarms",
    PushStyle.SILENT: "silent",
}


@dataclass(frozen=True)
class PushMessage:
    # Identifies the message in the gateway's response.
    id: str
    token: str
    platform: PushPlatform
    title: str
    body: str
    data: dict[str, str]
    style: PushStyle
    # A message replaces an earlier one with the same id. APNs allows 64 bytes.
    collapse_id: str
    expires_at: datetime


class FailureKind(Enum):
    INVALID_TOKEN = auto()
    TRANSIENT = auto()
    # A retry would fail as well: the gateway's configuration or the request is at fault.
    PERMANENT = auto()


@dataclass(frozen=True)
class PushFailure:
    kind: FailureKind
    # The gateway's error without the device token.
    reason: str
    messages: list[PushMessage]


def build_ios_alert(style: PushStyle) -> dict[str, Any]:
    match style:
        case PushStyle.SILENT:
            return {"interruption_level": "passive"}
        case PushStyle.ORDINARY:
            return {"interruption_level": "active", "sound": "default"}
        case PushStyle.SIREN if get_settings().ios_critical_alerts:
            sound = {"critical": 1, "name": SIREN_SOUND, "volume": 1.0}
            return {"interruption_level": "critical", "sound": sound}
        case PushStyle.SIREN:
            return {"interruption_level": "time-sensitive", "sound": SIREN_SOUND}
        case _:
            return {"interruption_level": "time-sensitive", "sound": "default"}


def build_notification(message: PushMessage) -> dict[str, Any]:
    notification = {
        "notif_id": message.id,
        "tokens": [message.token],
        "title": message.title,
        "message": message.body,
        "priority": "normal" if message.style is PushStyle.ORDINARY else "high",
    }
    if message.platform is PushPlatform.IOS:
        return {
            **notification,
            **build_ios_alert(message.style),
            "platform": 1,
            # APNs requires the topic. On Android the same field would mean a broadcast.
            "topic": get_settings().ios_bundle_id,
            "push_type": "alert",
            "collapse_id": message.collapse_id,
            "expiration": int(message.expires_at.timestamp()),
            # On iOS, expo-notifications exposes only `data.body` to the app.
            "data": {"body": message.data},
        }
    ttl_seconds = max(0, round((message.expires_at - get_now()).total_seconds()))
    return {
        **notification,
        "platform": 2,
        # While the app is open, expo-notifications reads the tag from `data`.
        "data": {**message.data, "tag": message.collapse_id},
        "android": {
            "priority": notification["priority"],
            "collapse_key": message.collapse_id,
            "ttl": f"{ttl_seconds}s",
            "notification": {
                "channel_id": ANDROID_CHANNELS[message.style],
                "tag": message.collapse_id,
            },
        },
    }


def classify_error(reason: str) -> FailureKind:
    if INVALID_TOKEN_PATTERN.search(reason):
        return FailureKind.INVALID_TOKEN
    if TRANSIENT_ERROR_PATTERN.search(reason):
        return FailureKind.TRANSIENT
    return FailureKind.PERMANENT


def parse_failure(entry: dict[str, str], messages: list[PushMessage]) -> PushFailure:
    # The id comes first, because Gorush masks the token unless `log.hide_token` is off.
    failed_messages = [message for message in messages if message.id == entry.get("notif_id")] or [
        message for message in messages if message.token == entry.get("token")
    ]
    reason = entry.get("error", "")
    for message in failed_messages:
        # A network error quotes the APNs URL, which ends with the token.
        reason = reason.replace(f"/{message.token}", "/[token]")
    return PushFailure(classify_error(reason), reason, failed_messages)


def send_push_messages(gateway_url: str, messages: list[PushMessage]) -> list[PushFailure]:
    """Send at most MAX_MESSAGES_PER_REQUEST `messages` and return those that failed."""
    gateway_token = get_settings().push_gateway_token
    response = get_http_client().post(
        f"{gateway_url}/api/push",
        json={"notifications": [build_notification(message) for message in messages]},
        headers={"Authorization": f"Bearer {gateway_token}"} if gateway_token else {},
    )
    result = response.raise_for_status().json()
    failures = [parse_failure(entry, messages) for entry in result.get("logs") or []]
    # Gorush drops the messages of a disabled platform, and only its count shows that.
    if result.get("counts", len(messages)) < len(messages):
        reason = "ios.enabled or android.enabled is off in the gateway's configuration"
        failures.append(PushFailure(FailureKind.PERMANENT, reason, []))
    return failures
