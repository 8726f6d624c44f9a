from datetime import date

import pytest

from tests.features.alarms.factories import send_hub_report
from tests.features.bills.factories import BillFactory, record_payment
from tests.features.households.factories import join_house
from tests.features.service_requests.factories import create_request, set_status


@pytest.fixture
def armed_house(house, owner, manager):
    manager.patch(f"/houses/{house.id}", {"alarmHubId": "hub-1"})
    send_hub_report(house, "mode_changed", mode="armed")
    return house


def get_alarm_mode(client):
    return client.get("/alarm").json["mode"]


def test_detail_sums_the_bills_that_are_not_paid(house, manager):
    BillFactory(house=house, amount=100)
    BillFactory(house=house, amount=20, due_date=date(2020, 1, 20))
    record_payment(manager, BillFactory(house=house, amount=3))

    detail = manager.get(f"/houses/{house.id}").json

    assert (detail["balance"], detail["debtAmount"], detail["overdueAmount"]) == (120, 20, 20)


def test_detail_counts_the_open_requests_of_the_house(house, owner, neighbour, manager):
    create_request(owner)
    create_request(neighbour)
    set_status(manager, create_request(owner), "resolved")

    assert manager.get(f"/houses/{house.id}").json["openRequestCount"] == 1


def test_detail_hides_earlier_requests_from_the_next_household(house, owner, manager):
    create_request(owner)
    manager.post(f"/houses/{house.id}/transfer")

    assert join_house(manager, house).get(f"/houses/{house.id}").json["openRequestCount"] == 0


def test_changing_the_hub_makes_the_alarm_unknown(armed_house, owner, manager):
    manager.patch(f"/houses/{armed_house.id}", {"alarmHubId": "hub-2"})

    assert get_alarm_mode(owner) == "unknown"


def test_restoring_the_previous_hub_keeps_the_alarm_unknown(armed_house, owner, manager):
    for hub_id in (None, "hub-1"):
        manager.patch(f"/houses/{armed_house.id}", {"alarmHubId": hub_id})

    assert get_alarm_mode(owner) == "unknown"


def test_importing_another_hub_publishes_the_alarm_state(armed_house, manager, socket_events):
    manager.upload_file(b"House,Hub\n12,hub-2\n", "houses.csv", "/houses/import")

    assert [event.name for event in socket_events] == ["alarm:state", "house:changed"]


def test_saving_the_same_hub_keeps_the_alarm_mode(armed_house, owner, manager):
    manager.patch(f"/houses/{armed_house.id}", {"number": "13", "alarmHubId": "hub-1"})

    assert get_alarm_mode(owner) == "armed"
