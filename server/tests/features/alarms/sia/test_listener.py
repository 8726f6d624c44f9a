import socket
from datetime import timedelta

import pytest
from sqlalchemy.exc import OperationalError

from sadyba.core.time.clock import get_now
from sadyba.features.alarms.sia import listener, messages
from sadyba.features.alarms.tasks import detect_silent_hubs
from tests.features.alarms.sia.frames import FakeHub, read_tokens, wrap_message
from tests.support.client import run_concurrently
from tests.support.recorders import run_periodic_task

ACK, NAK = ["*ACK"], ["NAK"]


def get_mode(owner):
    return owner.get("/alarm").json["mode"]


def list_incidents(guard):
    return guard.get("/security/open-incidents").json["items"]


@pytest.mark.parametrize(
    ("codes", "expected_mode"),
    [
        ("CL", "armed"),
        ("CF", "armed"),
        ("CL OQ", "disarmed"),
        ("NL", "night"),
        ("NC", "night"),
        ("NL NP", "disarmed"),
        ("NL NO", "disarmed"),
        ("NL CL NP", "armed"),
        ("OP CG", "disarmed"),
        ("CL OG", "armed"),
    ],
)
def test_codes_set_the_mode_and_open_no_incident(sia_hub, owner, guard, codes, expected_mode):
    for code in codes.split():
        assert sia_hub.send_data(f"Nri1/{code}501") == ACK

    assert (get_mode(owner), list_incidents(guard)) == (expected_mode, [])


@pytest.mark.parametrize(
    ("token", "data", "expected"),
    [
        ("SIA-DCS", "Nri1/BA002", ("alarm", "burglary", 2)),
        ("SIA-DCS", "Nri1/FA3", ("alarm", "fire", 3)),
        ("SIA-DCS", "Nri1/GA4", ("alarm", "gas", 4)),
        ("SIA-DCS", "Nri1/WA000", ("alarm", "leak", None)),
        ("SIA-DCS", "Nri1/MA5", ("panic", "medical", 5)),
        ("SIA-DCS", "Nri1/PA6", ("panic", None, 6)),
        ("SIA-DCS", "Nri1/TA7", ("tamper", None, 7)),
        ("ADM-CID", "1110 00 129", ("alarm", "fire", 129)),
        ("ADM-CID", "1121 01 001", ("panic", "duress", 1)),
    ],
)
def test_guard_sees_the_kind_and_zone(sia_hub, guard, token, data, expected):
    sia_hub.send_data(data, token=token)

    [incident] = list_incidents(guard)
    assert (incident["type"], incident["kind"], incident["zone"]) == expected


def test_notification_names_the_kind_and_zone(sia_hub, guard):
    sia_hub.send_data("Nri1/FA3")

    [notification] = guard.get("/notifications").json["items"]
    assert notification["title"] == "Fire · House 12"
    assert notification["body"] == "A fire detector has gone off. Zone 3."


def test_unknown_code_is_acknowledged_and_logged(sia_hub, owner, caplog):
    assert sia_hub.send_data("Nri1/ZX9") == ACK

    assert "unknown code ZX" in caplog.text
    assert owner.get("/security/events").json["items"] == []


def test_plain_frame_changes_nothing(sia_hub, owner):
    account, timestamp = sia_hub.account, f"{get_now():%H:%M:%S,%m-%d-%Y}"
    frame = wrap_message(f'"SIA-DCS"0001L0#{account}[#{account}|Nri1/OP501]_{timestamp}')

    assert sia_hub.send_bytes(frame) == NAK
    assert get_mode(owner) == "unknown"


def test_wrong_key_changes_nothing_and_logs_no_key(sia_hub, owner, caplog):
    other_hub = FakeHub(sia_hub.address, sia_hub.account, "A" * 16)

    assert other_hub.send_data("Nri1/OP501") == NAK
    assert get_mode(owner) == "unknown"
    assert sia_hub.account in caplog.text
    assert sia_hub.key not in caplog.text


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(41, NAK), (40, ACK), (-20, ACK), (-21, NAK)]
)
def test_time_window(sia_hub, time_machine, age_seconds, expected):
    time_machine.move_to(get_now().replace(microsecond=0), tick=False)

    assert sia_hub.send_data("Nri1/CL501", age_seconds=age_seconds) == expected


def test_concurrent_repeats_are_acknowledged_and_open_one_incident(sia_hub, guard):
    frame = sia_hub.build_frame("Nri1/BA1")

    replies = run_concurrently([lambda: sia_hub.send_bytes(frame)] * 4)

    assert (replies, len(list_incidents(guard))) == ([ACK] * 4, 1)


def test_retry_with_a_new_timestamp_opens_no_second_incident(sia_hub, guard):
    sia_hub.send_data("Nri1/BA1", sequence=7, age_seconds=20)

    assert sia_hub.send_data("Nri1/BA1", sequence=7) == ACK
    assert len(list_incidents(guard)) == 1


def test_retry_of_several_unacknowledged_messages_opens_no_second_incident(sia_hub, guard):
    for age_seconds in (20, 0):
        sia_hub.send_data("Nri1/BA1", sequence=7, age_seconds=age_seconds)
        sia_hub.send_data("Nri1/FA2", sequence=8, age_seconds=age_seconds)

    assert len(list_incidents(guard)) == 2


def test_alarm_under_the_same_sequence_is_new_once_the_first_is_resolved(sia_hub, guard):
    sia_hub.send_data("Nri1/BA1", sequence=7, age_seconds=20)
    [incident] = list_incidents(guard)
    guard.post(f"/security/events/{incident['id']}/resolve", {"note": "Nobody there"})

    sia_hub.send_data("Nri1/BA1", sequence=7)

    assert len(list_incidents(guard)) == 1


def test_hub_with_a_constant_sequence_can_arm_again(sia_hub, owner):
    for age_seconds, code in [(20, "CL"), (10, "OP"), (0, "CL")]:
        sia_hub.send_data(f"Nri1/{code}1", sequence=1, age_seconds=age_seconds)

    assert get_mode(owner) == "armed"


def test_replay_under_another_sequence_does_not_disarm(sia_hub, owner, time_machine):
    time_machine.move_to(get_now(), tick=False)
    sia_hub.send_data("Nri1/OP501", sequence=1)
    sia_hub.send_data("Nri1/CL501", sequence=2)

    sia_hub.send_data("Nri1/OP501", sequence=3)

    assert get_mode(owner) == "armed"


def test_backlog_sent_within_one_second_applies_in_order(sia_hub, owner):
    codes = {"a": "CL", "b": "OP", "c": "CL"}
    frames = [sia_hub.build_frame(f"Nri1/{code}1", padding=text) for text, code in codes.items()]

    assert sia_hub.send_bytes(b"".join(frames)) == ACK * 3
    assert get_mode(owner) == "armed"


def test_delayed_frame_does_not_override_a_newer_mode(sia_hub, owner):
    sia_hub.send_data("Nri1/CL501")

    sia_hub.send_data("Nri1/OP501", age_seconds=10)

    assert get_mode(owner) == "armed"


def test_failed_commit_is_not_acknowledged_and_the_repeat_applies(sia_hub, guard, monkeypatch):
    def fail_commit():
        raise OperationalError("COMMIT", None, ConnectionError())

    frame = sia_hub.build_frame("Nri1/BA1")
    with monkeypatch.context() as patch:
        patch.setattr(messages, "commit_transaction", fail_commit)
        assert sia_hub.send_bytes(frame) == []

    assert sia_hub.send_bytes(frame) == ACK
    assert len(list_incidents(guard)) == 1


def test_frame_split_into_bytes_after_garbage_is_acknowledged(sia_hub):
    with sia_hub.connect() as connection:
        connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        for byte in b"\xff\x00\rGET /" + sia_hub.build_frame("", token="NULL"):
            connection.sendall(bytes([byte]))

        assert read_tokens(connection) == ACK


def test_oversized_frame_closes_the_connection(sia_hub):
    with sia_hub.connect() as connection:
        connection.sendall(b"\n" + b"A" * 5000)

        assert connection.recv(1) == b""


def test_refused_frame_delays_only_its_own_connection(sia_hub, monkeypatch):
    monkeypatch.setattr(listener, "FAILURE_DELAY_SECONDS", 1)
    unsupported_frame = wrap_message(f'"SIA-PUL"0001L0#{sia_hub.account}[]')

    with sia_hub.connect() as connection:
        connection.sendall(unsupported_frame * 40)

        assert sia_hub.send_data("Nri1/BA1") == ACK
        assert connection.recv(4096).count(b"DUH") < 40


def test_idle_connection_is_closed(sia_hub, monkeypatch):
    monkeypatch.setattr(listener, "ANONYMOUS_TIMEOUT_SECONDS", 0.05)

    with sia_hub.connect() as connection:
        assert connection.recv(1) == b""


def test_idle_connection_gives_way_to_a_hub(sia_hub, monkeypatch):
    monkeypatch.setattr(listener, "MAX_ANONYMOUS_CONNECTIONS", 1)

    with sia_hub.connect() as idle_connection:
        assert sia_hub.send_data("Nri1/BA1") == ACK
        assert idle_connection.recv(1) == b""


def skip_minutes(time_machine, minutes):
    time_machine.move_to(get_now() + timedelta(minutes=minutes))
    run_periodic_task(detect_silent_hubs)


def test_hub_is_offline_after_three_missed_tests(sia_hub, owner, time_machine):
    sia_hub.send_data("Nri1/CL501")

    skip_minutes(time_machine, 14)
    assert get_mode(owner) == "armed"
    skip_minutes(time_machine, 2)
    assert owner.get("/alarm").json["isOffline"] is True


def test_link_test_brings_an_offline_hub_back(sia_hub, owner, guard, time_machine):
    sia_hub.send_data("Nri1/CL501")
    skip_minutes(time_machine, 16)

    sia_hub.send_data("", token="NULL", age_seconds=30)

    assert get_mode(owner) == "armed"
    assert guard.get("/security/open-incidents").json["offlineHubs"] is None
