from types import SimpleNamespace

from flask_babel import gettext as _

from sadyba.core.db.transaction import commit_transaction
from sadyba.features.notifications.audiences import match_users
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users


def send_notification(*users, category=NotificationCategory.NEWS):
    content = NotificationContent(
        category, "/posts/1", lambda: _("New comment on your post"), lambda: "Body"
    )
    notification_id = notify_users(
        users[0].town_id, match_users(user.id for user in users), content
    )
    commit_transaction()
    return SimpleNamespace(id=notification_id)


def list_notification_titles(client):
    return [notification["title"] for notification in client.list_items("/notifications")]


def register_token(client, token="token", platform="android"):
    response = client.patch("/me", {"pushToken": token, "pushPlatform": platform})
    assert response.status_code == 200, response.json
