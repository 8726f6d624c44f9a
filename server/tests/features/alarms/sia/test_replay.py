"""Frames assembled from the cipher blocks of earlier ones, by a sender without the key."""

import pytest
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.models import SiaAccount
from sadyba.integrations.dc09.frames import parse_frame
from tests.features.alarms.sia.frames import FakeHub, wrap_message

# In hexadecimal digits.
BLOCK_LENGTH = 32


@pytest.fixture
def hub(sia_hub, time_machine):
    """A fixed key and clock, so that the garbled block of a joined body is always the same."""
    account = db.session.scalars(select(SiaAccount)).one()
    account.number, account.key = "A1B2C3", "A" * 16
    db.session.commit()
    time_machine.move_to(get_now().replace(second=0, microsecond=0), tick=False)
    return FakeHub(sia_hub.address, "A1B2C3", "A" * 16)


def exchange_frame(hub, frame):
    with hub.connect() as connection:
        connection.sendall(frame)
        return parse_frame(connection.recv(4096))


def send_body(hub, token, body):
    return hub.send_bytes(wrap_message(f'"*{token}"0099L0#{hub.account}[{body}'))


def join_old_disarming(hub, recent_body):
    """Keep the data of an expired frame, and give it the timestamp of `recent_body`."""
    old_body = parse_frame(hub.build_frame("Nri1/OP501^Front door^", age_seconds=3600)).body
    return old_body[: -2 * BLOCK_LENGTH] + "0" * BLOCK_LENGTH + recent_body


def test_old_message_with_the_timestamp_of_a_link_test_changes_nothing(hub, owner):
    link_test = hub.build_frame("", token="NULL")
    hub.send_bytes(link_test)
    body = join_old_disarming(hub, parse_frame(link_test).body)

    assert send_body(hub, "SIA-DCS", body) == ["*ACK"]
    assert owner.get("/alarm").json["mode"] == "unknown"


def test_old_message_with_the_timestamp_of_an_ack_is_refused(hub, caplog):
    ack = exchange_frame(hub, hub.build_frame("Nri1/CL501"))

    assert send_body(hub, "SIA-DCS", join_old_disarming(hub, ack.body)) == ["NAK"]
    assert "copied from an ACK" in caplog.text


def test_ack_sent_back_as_a_link_test_is_refused(hub):
    ack = exchange_frame(hub, hub.build_frame("", token="NULL"))

    assert send_body(hub, "NULL", ack.body) == ["NAK"]
