from sadyba.config import get_settings
from tests.features.notifications.factories import register_token, send_notification
from tests.support.access import EVERYONE, AccessCase


def notify_owner(community):
    return send_notification(community.owner.user)


def register_guard_phone(community):
    # The job is stored but never run, so nothing is sent to this address.
    get_settings().push_gateway_url = "https://push.sadyba.test"
    register_token(community.guard)


CASES = [
    AccessCase("getPushStatus", EVERYONE),
    AccessCase("sendTestAlarm", ("guard",), register_guard_phone),
    AccessCase("listNotifications", ("owner",), notify_owner),
    AccessCase("markNotificationRead", ("owner",), notify_owner),
    AccessCase("markAllNotificationsRead", EVERYONE),
    AccessCase("listUnreadPaths", EVERYONE),
    AccessCase(
        "markPathRead", EVERYONE, build_request=lambda _record: {"json": {"path": "/bills"}}
    ),
    AccessCase("getNotificationSettings", EVERYONE),
    AccessCase(
        "patchNotificationSettings",
        EVERYONE,
        build_request=lambda _record: {"json": {"mute": ["news"]}},
    ),
    AccessCase(
        "updateNotificationSettings",
        EVERYONE,
        build_request=lambda _record: {"json": {"mutedCategories": []}},
    ),
]
