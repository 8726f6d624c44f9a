from pysiaalarm import SIAAccount

from tests.features.alarms.sia.frames import FakeHub


def test_credentials_are_valid_for_pysiaalarm(sia_hub):
    SIAAccount.validate_account(sia_hub.account, sia_hub.key)

    assert len(sia_hub.key) == 16


def test_status_shows_the_first_message(sia_hub, manager, account_path):
    assert manager.get(account_path).json["status"] == "waiting"

    sia_hub.send_data("", token="NULL")

    account = manager.get(account_path).json
    assert account["status"] == "online"
    assert account["firstMessageAt"] is not None


def test_connecting_is_audited_without_the_key(sia_hub, manager, account_path):
    audit_log = manager.get("/audit-entries").text

    assert "house.hub_connected" in audit_log
    assert sia_hub.key not in audit_log + manager.get(account_path).text


def test_repeat_keeps_the_account_and_replaces_the_key(sia_hub, manager, account_path):
    new_hub = FakeHub(sia_hub.address, **manager.post(account_path).json)

    assert new_hub.account == sia_hub.account
    assert sia_hub.send_data("Nri1/CL1") == ["NAK"]
    assert new_hub.send_data("Nri1/CL1") == ["*ACK"]


def test_sale_revokes_the_key(sia_hub, community, manager, account_path):
    manager.post(f"/houses/{community.house.id}/transfer", {})

    assert sia_hub.send_data("Nri1/OP1") == ["NAK"]
    assert manager.get(account_path).json["status"] == "key_revoked"


def test_house_shows_its_hub_without_commands(sia_hub, owner):
    state = owner.get("/alarm").json

    assert (state["hasHub"], state["canCommand"]) == (True, False)


def test_disconnected_house_has_no_hub(sia_hub, owner, manager, account_path):
    sia_hub.send_data("Nri1/CL1")

    manager.delete(account_path)

    state = owner.get("/alarm").json
    assert (state["hasHub"], state["mode"]) == (False, "unknown")
    assert sia_hub.send_data("Nri1/OP1") == ["NAK"]
