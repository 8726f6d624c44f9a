import pytest


def test_manager_changes_the_phones_that_residents_see(manager, owner):
    manager.patch("/town", {"guardPhone": "+380 44 000 00 02"})

    assert owner.get("/town").json["guardPhone"] == "+380 44 000 00 02"


def test_blank_phone_clears_it(manager):
    manager.patch("/town", {"officePhone": "102"})

    assert manager.patch("/town", {"officePhone": " "}).json["officePhone"] is None


def test_manager_cannot_set_a_url_that_the_server_calls(manager, town):
    manager.patch("/town", {"hubGatewayUrl": "https://hubs.sadyba.test"})

    assert town.hub_gateway_url is None


def test_response_holds_no_webhook_secret(manager):
    assert "whsec_" not in manager.get("/town").text


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_name_length_limit(manager, length, expected_status):
    assert manager.patch("/town", {"name": "я" * length}).status_code == expected_status
