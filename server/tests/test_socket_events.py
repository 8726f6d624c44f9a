"""Each change that an open app shows has a socket event."""

import re
from pathlib import Path

import pytest

from tests.support.recorders import run_due_jobs

ROOT_DIRECTORY = Path(__file__).parents[2]
TEXT = {"uk": "Текст", "en": None}


def list_rooms(socket_events, event_name):
    return [room for event in socket_events if event.name == event_name for room in event.rooms]


def test_app_has_a_rule_for_each_event():
    sources = (path.read_text() for path in (ROOT_DIRECTORY / "server/sadyba").rglob("*.py"))
    event_names = set(re.findall(r'publish_event\(\s*"(.+?)"', "".join(sources)))
    rules = (ROOT_DIRECTORY / "src/constants/resources.ts").read_text()

    assert event_names == set(re.findall(r"^  '(.+:.+?)': \{", rules, re.MULTILINE))


@pytest.mark.parametrize(
    ("method", "path", "body", "event_name"),
    [
        ("patch", "/town", {"guardPhone": "+380501234567"}, "town:changed"),
        ("post", "/faq", {"question": TEXT, "answer": TEXT}, "faq:changed"),
        (
            "post",
            "/cameras",
            {"name": "Gate", "zone": "entrance", "streamName": "gate"},
            "camera:changed",
        ),
    ],
)
def test_change_reaches_the_town(manager, town, socket_events, method, path, body, event_name):
    getattr(manager, method)(path, body)

    assert list_rooms(socket_events, event_name) == [f"town:{town.id}"]


def test_new_house_number_reaches_the_household(manager, owner, house, socket_events):
    manager.patch(f"/houses/{house.id}", {"number": "777"})

    assert f"household:{house.household_id}" in list_rooms(socket_events, "house:changed")


def test_hidden_post_leaves_open_inboxes(manager, owner, socket_events):
    post = manager.post("/posts", {"title": "Water", "body": "No water today."}).json
    run_due_jobs()

    manager.patch(f"/posts/{post['id']}", {"hidden": True})

    assert list_rooms(socket_events, "notification:removed") == [f"user:{owner.id}"]
