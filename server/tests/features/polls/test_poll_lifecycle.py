from datetime import timedelta

import pytest

from sadyba.core.access import Role
from sadyba.core.time.clock import get_now
from sadyba.features.polls.summary import select_pending_poll_count
from tests.features.polls.factories import build_poll_fields, cast_vote, create_poll, update_status
from tests.support.summaries import fetch_summary


def build_options(count):
    return [{"label": f"Option {index}"} for index in range(count)]


def get_future_time(days):
    return (get_now() + timedelta(days=days)).isoformat()


def list_questions(client, **query):
    return [poll["question"] for poll in client.list_items("/polls", **query)]


@pytest.mark.parametrize(
    "fields",
    [
        {"options": build_options(1)},
        {"options": [{"label": "Так"}, {"label": " так "}]},
        {"closesAt": "2020-01-01T00:00:00Z"},
    ],
)
def test_invalid_field_returns_422(manager, fields):
    response = manager.post("/polls", build_poll_fields(**fields))

    assert response.json["fields"].keys() == fields.keys()


@pytest.mark.parametrize(("option_count", "expected"), [(50, 201), (51, 422)])
def test_option_count_limit(manager, option_count, expected):
    fields = build_poll_fields(options=build_options(option_count))

    assert manager.post("/polls", fields).status_code == expected


@pytest.mark.parametrize(("length", "expected"), [(200, 201), (201, 422)])
def test_option_label_length_limit(manager, length, expected):
    fields = build_poll_fields(options=[{"label": "я" * length}, {"label": "Gym"}])

    assert manager.post("/polls", fields).status_code == expected


@pytest.mark.parametrize(("length", "expected"), [(500, 201), (501, 422)])
def test_question_length_limit(manager, length, expected):
    assert manager.post("/polls", build_poll_fields(question="я" * length)).status_code == expected


def test_retried_create_returns_the_first_poll(manager):
    assert create_poll(manager, clientId="a")["id"] == create_poll(manager, clientId="a")["id"]


def test_status_filter_separates_the_lists(manager):
    create_poll(manager, question="draft", status="draft")
    create_poll(manager, question="open")
    update_status(manager, create_poll(manager, question="closed"), "closed")

    for status in ("draft", "open", "closed"):
        assert list_questions(manager, status=status) == [status]


def test_open_polls_are_listed_by_nearest_closing_time(manager):
    create_poll(manager, question="later", closesAt=get_future_time(5))
    create_poll(manager, question="sooner", closesAt=get_future_time(2))

    assert list_questions(manager, status="open") == ["sooner", "later"]


def test_draft_options_are_replaced_in_order(manager):
    poll = create_poll(manager, status="draft")

    response = manager.patch(f"/polls/{poll['id']}", {"options": build_options(3)})

    assert [{"label": option["label"]} for option in response.json["options"]] == build_options(3)


@pytest.mark.parametrize(
    "changes",
    [
        {"question": "Other"},
        {"options": build_options(2)},
        {"perHouse": True},
        {"liveResults": True},
    ],
)
def test_open_poll_is_frozen(manager, changes):
    poll = create_poll(manager)

    assert manager.patch(f"/polls/{poll['id']}", changes).json["code"] == "poll_frozen"


def test_open_poll_can_be_extended_with_its_other_fields_unchanged(manager):
    poll = create_poll(manager)

    response = manager.patch(f"/polls/{poll['id']}", build_poll_fields(closesAt=get_future_time(9)))

    assert response.json["closesAt"] > poll["closesAt"]
    assert response.json["options"] == poll["options"]


def test_closed_poll_cannot_be_reopened(manager):
    poll = create_poll(manager)
    update_status(manager, poll, "closed")

    assert update_status(manager, poll, "open").status_code == 409


def test_closed_poll_cannot_be_extended(manager):
    poll = create_poll(manager)
    update_status(manager, poll, "closed")

    response = manager.patch(f"/polls/{poll['id']}", {"closesAt": get_future_time(9)})

    assert response.status_code == 409


def test_draft_past_its_closing_time_cannot_be_opened(manager, time_machine):
    poll = create_poll(manager, status="draft")

    time_machine.move_to(get_now() + timedelta(days=4))

    assert update_status(manager, poll, "open").status_code == 422


def test_draft_with_live_results_has_no_vote_counts(manager):
    poll = create_poll(manager, status="draft", liveResults=True)

    assert [option["voteCount"] for option in poll["options"]] == [None, None]


def test_draft_cannot_be_closed(manager):
    assert update_status(manager, create_poll(manager, status="draft"), "closed").status_code == 409


def test_open_poll_cannot_be_deleted(manager):
    assert manager.delete(f"/polls/{create_poll(manager)['id']}").status_code == 409


def test_draft_is_published_to_managers_only(manager, town, socket_events):
    create_poll(manager, status="draft")

    assert [event.rooms for event in socket_events] == [[f"town:{town.id}:manager"]]


@pytest.mark.parametrize(
    ("role", "expected_count"), [(Role.OWNER, 2), (Role.RESIDENT, 1), (Role.MANAGER, 0)]
)
def test_summary_counts_open_polls_that_await_the_actor(community, role, expected_count):
    manager = community.manager
    create_poll(manager)
    create_poll(manager, perHouse=True)
    create_poll(manager, status="draft")
    answered_poll = create_poll(manager)
    cast_vote(community.owner, answered_poll)
    cast_vote(community.resident, answered_poll)

    assert fetch_summary(getattr(community, role), select_pending_poll_count) == expected_count
