from datetime import timedelta
from uuid import uuid4

import pytest

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.time.clock import get_now
from sadyba.features.notifications.audiences import match_household
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import (
    NotificationContent,
    notify_houses,
    notify_users,
)
from sadyba.features.notifications.tasks import delete_old_notifications
from tests.features.notifications.factories import send_notification
from tests.support.community import Community
from tests.support.recorders import run_periodic_task


def build_content(title="Title"):
    return NotificationContent(NotificationCategory.BILLS, "/bills", lambda: title, lambda: "Body")


def list_values(client, field):
    return [item[field] for item in client.list_items("/notifications")]


def test_inbox_is_newest_first(owner):
    first, second = send_notification(owner.user), send_notification(owner.user)

    assert list_values(owner, "id") == [str(second.id), str(first.id)]


def test_inbox_follows_the_current_language(owner):
    send_notification(owner.user)

    owner.patch("/me", {"language": "uk"})

    assert list_values(owner, "title") == ["Новий коментар до вашого допису"]


def test_reading_marks_one_notification_for_one_user(owner, resident):
    notification = send_notification(owner.user, resident.user)
    send_notification(owner.user)

    owner.post(f"/notifications/{notification.id}/read")

    assert list_values(owner, "isRead") == [False, True]
    assert list_values(resident, "isRead") == [False]


def test_reading_all_marks_the_callers_inbox_only(owner, resident):
    send_notification(owner.user, resident.user)

    owner.post("/notifications/read")

    assert list_values(owner, "isRead") + list_values(resident, "isRead") == [True, False]


def test_socket_event_goes_to_current_members_of_the_town(owner, resident, socket_events):
    resident.user.removed_at = get_now()
    db.session.commit()

    send_notification(owner.user, resident.user, Community().owner.user)

    assert socket_events == [("notification:new", {}, [f"user:{owner.id}"])]


def test_notification_for_a_previous_household_reaches_nobody(owner, house):
    notify_users(house.town_id, match_household(house.id, uuid4()), build_content())
    commit_transaction()

    assert list_values(owner, "id") == []


def test_each_house_gets_its_own_content(community, owner, neighbour):
    houses = (community.house, community.neighbour_house)

    notify_houses(community.town.id, {house.id: build_content(house.number) for house in houses})
    commit_transaction()

    assert list_values(owner, "title") + list_values(neighbour, "title") == ["12", "14"]


def test_muted_category_still_reaches_the_inbox(owner):
    owner.put("/me/notification-settings", {"mutedCategories": ["news"]})

    send_notification(owner.user)

    assert list_values(owner, "category") == ["news"]


def test_settings_replace_the_muted_categories(owner):
    owner.put("/me/notification-settings", {"mutedCategories": ["news"]})

    owner.put("/me/notification-settings", {"mutedCategories": ["polls", "bills", "bills"]})

    assert owner.get("/me/notification-settings").json == {"mutedCategories": ["bills", "polls"]}


def test_patch_changes_only_the_named_categories(owner):
    owner.put("/me/notification-settings", {"mutedCategories": ["news", "bills"]})

    response = owner.patch("/me/notification-settings", {"mute": ["polls"], "unmute": ["news"]})

    assert response.json == {"mutedCategories": ["bills", "polls"]}


def test_muting_security_returns_422(owner):
    response = owner.put("/me/notification-settings", {"mutedCategories": ["security"]})

    assert response.status_code == 422


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (180, 0)])
def test_notifications_are_kept_for_180_days(owner, time_machine, days, expected_count):
    send_notification(owner.user)

    time_machine.move_to(get_now() + timedelta(days=days))
    run_periodic_task(delete_old_notifications)
    time_machine.shift(timedelta(days=-days))

    assert len(list_values(owner, "id")) == expected_count
