from uuid import UUID

from sadyba.core.access import ALL_ROLES, GUARDS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.notifications import operations, queries
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.schemas import (
    NotificationPath,
    NotificationResponse,
    NotificationSettings,
    NotificationSettingsUpdate,
    PushStatusResponse,
    UnreadPathsResponse,
)

routes = Router("notifications")


@routes.get("/notifications", access=ALL_ROLES)
def list_notifications(actor: Actor, query: PageQuery) -> Page[NotificationResponse]:
    return queries.list_notifications(actor, query)


@routes.get("/notifications/unread-paths", access=ALL_ROLES)
def list_unread_paths(actor: Actor) -> UnreadPathsResponse:
    """The app routes that the latest 100 unread notifications open."""
    return queries.list_unread_paths(actor)


@routes.post("/notifications/read-path", access=ALL_ROLES)
def mark_path_read(actor: Actor, json: NotificationPath) -> None:
    operations.mark_path_read(actor, json.path)


@routes.post("/notifications/read", access=ALL_ROLES)
def mark_all_notifications_read(actor: Actor) -> None:
    operations.mark_entries_read(actor)


@routes.post("/notifications/<uuid:notification_id>/read", access=ALL_ROLES)
def mark_notification_read(actor: Actor, notification_id: UUID) -> None:
    operations.mark_notification_read(actor, notification_id)


@routes.get("/me/notification-settings", access=ALL_ROLES)
def get_notification_settings(actor: Actor) -> NotificationSettings:
    return queries.get_settings(actor)


@routes.put("/me/notification-settings", access=ALL_ROLES)
def update_notification_settings(actor: Actor, json: NotificationSettings) -> NotificationSettings:
    """A muted category sends no push; its notifications still appear in the inbox."""
    operations.update_muted_categories(actor, json.muted_categories, list(NotificationCategory))
    return queries.get_settings(actor)


@routes.patch("/me/notification-settings", access=ALL_ROLES)
def patch_notification_settings(
    actor: Actor, json: NotificationSettingsUpdate
) -> NotificationSettings:
    """Changes only the named categories, so an app keeps those that it does not know."""
    operations.update_muted_categories(actor, json.mute, json.unmute)
    return queries.get_settings(actor)


@routes.get("/me/push-status", access=ALL_ROLES)
def get_push_status(actor: Actor) -> PushStatusResponse:
    return queries.get_push_status(actor)


@routes.post("/me/test-alarm", access=GUARDS)
def send_test_alarm(actor: Actor) -> None:
    """Pushes the siren to the calling session's phone, 5 to 10 seconds later."""
    operations.send_test_alarm(actor)
