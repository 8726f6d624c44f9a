from sadyba.core.time.clock import get_now
from sadyba.features.entry_requests.models import REQUEST_LIFETIME
from sadyba.features.notifications.models import NotificationCategory
from tests.features.notifications.factories import register_token, send_notification
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import list_pushes


def test_entry_requests_cannot_be_muted(owner):
    response = owner.put("/me/notification-settings", {"mutedCategories": ["entry_requests"]})

    assert response.status_code == 422


def test_entry_request_push_is_urgent_on_the_visitors_channel(owner, push_gateway):
    owner.patch("/me", {"pushToken": "token", "pushPlatform": "android"})

    send_notification(owner.user, category=NotificationCategory.ENTRY_REQUESTS)
    run_due_jobs()

    [push] = list_pushes(push_gateway)
    assert (push["priority"], push["android"]["notification"]["channel_id"]) == ("high", "visitors")


def test_entry_request_push_expires_with_the_request(owner, resident, push_gateway, time_machine):
    time_machine.move_to(get_now(), tick=False)
    register_token(owner, "iphone", "ios")
    register_token(resident, "pixel", "android")
    expires_at = get_now() + REQUEST_LIFETIME
    send_notification(owner.user, resident.user, category=NotificationCategory.ENTRY_REQUESTS)

    time_machine.shift(REQUEST_LIFETIME.total_seconds() - 60)
    run_due_jobs()

    ios, android = sorted(list_pushes(push_gateway), key=lambda push: push["platform"])
    assert (ios["expiration"], android["android"]["ttl"]) == (int(expires_at.timestamp()), "60s")
