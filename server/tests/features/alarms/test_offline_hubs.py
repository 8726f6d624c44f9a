import pytest

from sadyba.core.db.database import db
from tests.features.alarms.factories import send_hub_report


@pytest.fixture
def resolved_house(house, guard):
    """A house whose hub is offline, and whose incident the guard has resolved."""
    send_hub_report(house, "offline")
    guard.post("/security/offline-hubs/resolve", {"note": "Power cut"})
    return house


def test_hub_that_is_still_offline_stays_listed(resolved_house, guard):
    [incident] = guard.list_items("/security/offline-hubs")

    assert (incident["houseNumber"], incident["resolved"]) == ("12", True)


def test_hub_that_is_still_offline_stays_in_the_group(resolved_house, guard):
    assert guard.get("/security/open-incidents").json["offlineHubs"]["count"] == 1


def test_hub_leaves_the_list_when_it_reconnects(resolved_house, guard):
    send_hub_report(resolved_house, "mode_changed", mode="armed")

    assert guard.list_items("/security/offline-hubs") == []


def test_hub_leaves_the_list_when_it_is_replaced(resolved_house, guard):
    db.session.merge(resolved_house).alarm_hub_id = "new-hub"
    db.session.commit()

    assert guard.list_items("/security/offline-hubs") == []
