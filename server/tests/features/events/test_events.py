from datetime import timedelta
from functools import partial

import pytest

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.events.models import EventCategory
from sadyba.features.events.operations import end_member_attendances
from sadyba.features.events.summary import select_next_event_summary
from tests.features.events.factories import EventFactory, build_event_fields, update_attendance
from tests.support.client import run_concurrently
from tests.support.summaries import fetch_summary


def list_titles(client, **query):
    return [event["title"] for event in client.list_items("/events", **query)]


@pytest.fixture
def schedule(town):
    for title, hours in [("later", 48), ("oldest", -48), ("ongoing", -1), ("recent", -5)]:
        EventFactory(town=town, title=title, starts_at=get_now() + timedelta(hours=hours))


@pytest.mark.usefixtures("schedule")
def test_upcoming_events_include_the_ongoing_one_first(owner):
    assert list_titles(owner, period="upcoming") == ["ongoing", "later"]


@pytest.mark.usefixtures("schedule")
def test_past_events_are_listed_latest_first(owner):
    assert list_titles(owner, period="past") == ["recent", "oldest"]


@pytest.mark.usefixtures("schedule")
def test_status_follows_the_clock(owner):
    statuses = [event["status"] for event in owner.list_items("/events")]

    assert statuses == ["ended", "ended", "ongoing", "scheduled"]


def test_category_filter_keeps_matching_events(owner, town):
    EventFactory(town=town, title="match", category=EventCategory.SPORT)
    EventFactory(town=town, title="fair")

    assert list_titles(owner, category="sport") == ["match"]


@pytest.mark.parametrize(
    ("start_offset", "duration"),
    [
        (timedelta(days=1), timedelta(0)),
        (timedelta(days=-1), timedelta(hours=1)),
        (timedelta(days=1), timedelta(days=32)),
    ],
    ids=["empty", "past", "too_long"],
)
def test_invalid_end_returns_422(manager, start_offset, duration):
    response = manager.post("/events", build_event_fields(get_now() + start_offset, duration))

    assert list(response.json["fields"]) == ["endsAt"]


def test_moving_the_start_past_the_end_returns_422(manager, town):
    event = EventFactory(town=town)
    starts_at = event.ends_at + timedelta(hours=1)

    assert (
        manager.patch(f"/events/{event.id}", {"startsAt": starts_at.isoformat()}).status_code == 422
    )


def test_retried_create_returns_the_first_event(manager):
    for _attempt in range(2):
        manager.post("/events", {**build_event_fields(), "clientId": "form-1"})

    assert list_titles(manager) == ["Fair"]


def test_concurrent_attendance_counts_each_user_once(owner, neighbour, town):
    event_id = EventFactory(town=town).id

    run_concurrently(
        [partial(update_attendance, client, event_id) for client in [owner, neighbour] * 5]
    )

    event = owner.get(f"/events/{event_id}").json
    assert event["goingCount"] == 2
    assert set(event["goingIds"]) == {str(owner.id), str(neighbour.id)}


def test_not_going_removes_only_the_callers_attendance(owner, neighbour, town):
    event = EventFactory(town=town)
    update_attendance(owner, event.id)
    update_attendance(neighbour, event.id)

    response = update_attendance(owner, event.id, going=False)

    assert (response.json["isGoing"], response.json["goingCount"]) == (False, 1)


def test_attending_an_ended_event_returns_409(owner, town):
    event = EventFactory(town=town, starts_at=get_now() - timedelta(days=1))

    assert update_attendance(owner, event.id).json["code"] == "event_ended"


def test_attending_a_cancelled_event_returns_409(owner, town):
    event = EventFactory(town=town, cancelled_at=get_now())

    assert update_attendance(owner, event.id).status_code == 409


def test_editing_a_cancelled_event_returns_409(manager, town):
    event = EventFactory(town=town, cancelled_at=get_now())

    assert manager.patch(f"/events/{event.id}", {"title": "A"}).status_code == 409


def test_removed_member_leaves_upcoming_events(owner, resident, town):
    event = EventFactory(town=town)
    update_attendance(owner, event.id)
    update_attendance(resident, event.id)

    end_member_attendances([resident.id])
    db.session.commit()

    assert owner.get(f"/events/{event.id}").json["goingCount"] == 1


def test_summary_is_the_next_event_that_is_not_cancelled(owner, town):
    EventFactory(town=town, cancelled_at=get_now())
    event = EventFactory(town=town, title="next")
    EventFactory(town=town, title="later")
    update_attendance(owner, event.id)

    summary = fetch_summary(owner, select_next_event_summary)

    assert (summary["title"], summary["is_going"], summary["going_count"]) == ("next", True, 1)


@pytest.mark.parametrize(
    ("field", "limit"), [("title", 200), ("place", 200), ("description", 10_000)]
)
@pytest.mark.parametrize(("excess", "expected"), [(0, 201), (1, 422)])
def test_text_length_limit(manager, field, limit, excess, expected):
    fields = build_event_fields() | {field: "я" * (limit + excess)}

    assert manager.post("/events", fields).status_code == expected


@pytest.mark.parametrize(("excess_seconds", "expected"), [(0, 201), (1, 422)])
def test_duration_limit(manager, excess_seconds, expected):
    fields = build_event_fields(duration=timedelta(days=31, seconds=excess_seconds))

    assert manager.post("/events", fields).status_code == expected
