"""Forwards incidents to pysiaalarm's own receiver."""

from datetime import timedelta

import pytest
from pysiaalarm import SIAAccount, SIAClient

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.support.live_server import wait_until
from tests.support.recorders import run_due_jobs
from tests.support.stub_servers import find_free_port

ACCOUNT, KEY = "C0FFEE", "0123456789ABCDEF"


@pytest.fixture
def station(town):
    port, events = find_free_port(), []
    town.security_company_url = f"dc09://{ACCOUNT}:{KEY}@127.0.0.1:{port}?receiver=1&line=2"
    db.session.commit()
    client = SIAClient("127.0.0.1", port, [SIAAccount(ACCOUNT, KEY)], events.append)
    client.events = events
    client.start(poll_interval=0.01)
    yield client
    client.stop()


def get_company_status(owner):
    return owner.get("/alarm").json["activeIncident"]["companyStatus"]


def test_panic_arrives_encrypted_and_identifies_the_house(station, community, owner):
    community.house.number, community.house.street = "12Б", "Липова [нова]"
    db.session.commit()
    owner.post("/security/panic", {})

    run_due_jobs()

    [event] = wait_until(lambda: station.events)
    assert (event.encrypted, event.receiver, event.line) == (True, "R1", "L2")
    assert (event.code, event.message) == ("PA", "12^12B, Lypova nova^")
    assert get_company_status(owner) == "delivered"


@pytest.mark.parametrize("code", ["BA", "FA", "GA", "WA", "MA", "HA"])
def test_hub_alarm_keeps_its_code(station, sia_hub, code):
    sia_hub.send_data(f"Nri1/{code}3")

    run_due_jobs()

    assert [event.code for event in wait_until(lambda: station.events)] == [code]


def test_refused_report_is_pending_and_retried(station, owner, time_machine, caplog):
    account = station.sia_server.accounts.pop(ACCOUNT)
    owner.post("/security/panic", {})
    run_due_jobs()
    assert get_company_status(owner) == "pending"

    station.sia_server.accounts[ACCOUNT] = account
    time_machine.move_to(get_now() + timedelta(minutes=1))
    run_due_jobs()

    assert get_company_status(owner) == "delivered"
    assert KEY not in caplog.text


def test_incident_without_a_company_has_no_company_status(owner):
    owner.post("/security/panic", {})

    assert get_company_status(owner) is None
