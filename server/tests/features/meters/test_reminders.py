from datetime import datetime

import pytest

from sadyba.features.meters.tasks import send_meter_reminders
from tests.features.meters.factories import MeterFactory, submit_reading
from tests.support.recorders import run_periodic_task


@pytest.fixture
def move_clock(time_machine):
    return lambda instant: time_machine.move_to(datetime.fromisoformat(instant), tick=False)


@pytest.fixture
def configure_reminder(community, move_clock):
    """Return a function that sets the reminder day at `instant`, for house 12 with one meter."""

    def set_reminder_day(instant, reminder_day):
        move_clock(instant)
        community.manager.put("/meter-settings", {"reminderDay": reminder_day})
        assert community.owner.get("/meter-settings").json == {"reminderDay": reminder_day}
        return MeterFactory(house=community.house)

    return set_reminder_day


@pytest.fixture
def count_reminders(community, move_clock):
    """Return a function that runs the task at `instant` and counts the owner's reminders."""

    def count_reminders_at(instant):
        move_clock(instant)
        run_periodic_task(send_meter_reminders)
        return len(community.owner.list_items("/notifications"))

    return count_reminders_at


@pytest.mark.parametrize(
    ("day", "offset"),
    [("2027-06-25", "+03:00"), ("2027-03-28", "+03:00"), ("2027-10-31", "+02:00")],
)
def test_reminder_is_sent_at_nine_town_time(configure_reminder, count_reminders, day, offset):
    configure_reminder(f"{day[:7]}-01T12:00Z", int(day[-2:]))

    assert count_reminders(f"{day}T08:59{offset}") == 0
    assert count_reminders(f"{day}T09:00{offset}") == 1


def test_no_reminder_before_the_day(configure_reminder, count_reminders):
    configure_reminder("2027-06-01T12:00Z", 25)

    assert count_reminders("2027-06-24T12:00Z") == 0


def test_reminder_is_sent_once_a_month(configure_reminder, count_reminders):
    configure_reminder("2027-06-01T12:00Z", 25)

    days = ["2027-06-25", "2027-06-25", "2027-06-26", "2027-07-25"]

    assert [count_reminders(f"{day}T12:00Z") for day in days] == [1, 1, 1, 2]


def test_house_that_submitted_gets_no_reminder(community, configure_reminder, count_reminders):
    meter = configure_reminder("2027-06-01T12:00Z", 25)
    submit_reading(community.owner, meter, "1")

    assert count_reminders("2027-06-25T12:00Z") == 0


def test_short_month_uses_its_last_day(configure_reminder, count_reminders):
    configure_reminder("2027-02-01T12:00Z", 31)

    assert count_reminders("2027-02-28T12:00Z") == 1


def test_reminder_missed_in_an_outage_is_sent_later(configure_reminder, count_reminders):
    configure_reminder("2027-06-01T12:00Z", 25)

    assert count_reminders("2027-06-27T12:00Z") == 1


def test_setting_a_past_day_skips_this_month(configure_reminder, count_reminders):
    configure_reminder("2027-06-20T12:00Z", 5)

    assert count_reminders("2027-06-20T12:05Z") == 0


def test_null_day_turns_reminders_off(configure_reminder, count_reminders):
    configure_reminder("2027-06-01T12:00Z", None)

    assert count_reminders("2027-06-30T12:00Z") == 0
