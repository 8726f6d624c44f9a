from datetime import timedelta

import pytest

from sadyba.core.time.clock import get_now
from tests.features.events.factories import EventFactory


@pytest.mark.parametrize(
    ("start_hours", "expected_title"), [(5, "Short"), (-1, "Short"), (24 * 40, "Month-long")]
)
def test_long_event_does_not_hide_a_nearer_one(owner, town, start_hours, expected_title):
    now = get_now()
    EventFactory(
        town=town,
        title="Month-long",
        starts_at=now - timedelta(days=2),
        ends_at=now + timedelta(days=28),
    )
    starts_at = now + timedelta(hours=start_hours)
    EventFactory(
        town=town, title="Short", starts_at=starts_at, ends_at=starts_at + timedelta(hours=2)
    )

    assert owner.get("/home").json["nextEvent"]["title"] == expected_title
