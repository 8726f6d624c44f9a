from tests.features.notifications.factories import send_notification
from tests.support.access import EVERYONE, AccessCase


def notify_owner(community):
    return send_notification(community.owner.user)


CASES = [
    AccessCase("listNotifications", ("owner",), notify_owner),
    AccessCase("markNotificationRead", ("owner",), notify_owner),
    AccessCase("markAllNotificationsRead", EVERYONE),
    AccessCase("getNotificationSettings", EVERYONE),
    AccessCase(
        "updateNotificationSettings",
        EVERYONE,
        build_request=lambda _record: {"json": {"mutedCategories": []}},
    ),
]
