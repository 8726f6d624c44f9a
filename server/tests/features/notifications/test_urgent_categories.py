from sadyba.features.notifications.models import NotificationCategory
from tests.features.notifications.factories import send_notification
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import list_pushes


def test_entry_requests_cannot_be_muted(owner):
    response = owner.put("/me/notification-settings", {"mutedCategories": ["entry_requests"]})

    assert response.status_code == 422


def test_entry_request_push_is_urgent_without_the_alarm_channel(owner, push_gateway):
    owner.patch("/me", {"pushToken": "token", "pushPlatform": "android"})

    send_notification(owner.user, category=NotificationCategory.ENTRY_REQUESTS)
    run_due_jobs()

    [push] = list_pushes(push_gateway)
    assert push["android"] == {"priority": "high", "notification": {"channel_id": "default"}}
