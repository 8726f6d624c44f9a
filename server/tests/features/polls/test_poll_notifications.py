from datetime import timedelta

import pytest

from sadyba.core.time.clock import get_now
from sadyba.features.polls.tasks import announce_poll_results, send_poll_reminders
from tests.features.notifications.factories import list_notification_titles
from tests.features.polls.factories import cast_vote, create_poll, update_status
from tests.support.recorders import run_periodic_task

REMINDER_TITLE = "Last day to vote"


@pytest.fixture
def run_tasks_after(time_machine):
    def run_tasks(**duration):
        time_machine.move_to(get_now() + timedelta(**duration))
        run_periodic_task(send_poll_reminders)
        run_periodic_task(announce_poll_results)

    return run_tasks


def test_draft_notifies_nobody(manager, owner, run_tasks_after):
    create_poll(manager, status="draft")

    run_tasks_after(hours=49)
    run_tasks_after(days=2)

    assert list_notification_titles(owner) == []


def test_repeated_opening_notifies_once(manager, owner):
    poll = create_poll(manager, status="draft")

    for _attempt in range(2):
        assert update_status(manager, poll, "open").json["status"] == "open"

    assert list_notification_titles(owner) == ["New poll"]


def test_reminder_goes_once_to_those_yet_to_vote(manager, owner, resident, run_tasks_after):
    cast_vote(owner, create_poll(manager))

    run_tasks_after(hours=49)
    run_tasks_after(hours=1)

    assert list_notification_titles(resident).count(REMINDER_TITLE) == 1
    assert REMINDER_TITLE not in list_notification_titles(owner)


def test_per_house_reminder_goes_to_owners_yet_to_vote(
    manager, owner, resident, neighbour, run_tasks_after
):
    cast_vote(neighbour, create_poll(manager, perHouse=True))

    run_tasks_after(hours=49)

    assert REMINDER_TITLE in list_notification_titles(owner)
    assert REMINDER_TITLE not in list_notification_titles(resident) + list_notification_titles(
        neighbour
    )


def test_extension_postpones_the_reminder(manager, owner, run_tasks_after):
    poll = create_poll(manager)
    manager.patch(f"/polls/{poll['id']}", {"closesAt": (get_now() + timedelta(days=9)).isoformat()})

    run_tasks_after(hours=49)

    assert REMINDER_TITLE not in list_notification_titles(owner)


def test_poll_shorter_than_a_day_sends_no_reminder(manager, owner, run_tasks_after):
    create_poll(manager, closesAt=(get_now() + timedelta(hours=5)).isoformat())

    run_tasks_after(minutes=1)

    assert list_notification_titles(owner) == ["New poll"]


def test_result_is_announced_once(manager, owner, run_tasks_after):
    cast_vote(owner, create_poll(manager), 1)

    run_tasks_after(days=4)
    run_tasks_after(minutes=1)

    assert list_notification_titles(owner) == ["Poll result: Gym", "New poll"]


def test_early_closing_is_announced_once(manager, owner, run_tasks_after):
    poll = create_poll(manager)

    update_status(manager, poll, "closed")
    update_status(manager, poll, "closed")
    run_tasks_after(days=4)

    assert list_notification_titles(owner) == ["Poll closed with no votes", "New poll"]


def test_tie_names_no_winner(manager, owner, resident):
    poll = create_poll(manager)
    cast_vote(owner, poll, 0)
    cast_vote(resident, poll, 1)

    update_status(manager, poll, "closed")

    assert list_notification_titles(owner)[0] == "Poll ended in a tie"
