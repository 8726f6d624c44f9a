import json
from uuid import uuid4

import pytest
from sqlalchemy import select

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.features.accounts.models import Invite
from sadyba.features.towns.models import Town

TOWN_OPTIONS = ("--name", "Бір", "--timezone", "Europe/Kyiv")


def find_invite(code):
    return db.session.scalar(select(Invite).where(Invite.code == code))


@pytest.fixture
def run_towns_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["towns", *map(str, arguments)])


def test_create_prints_a_manager_invite_of_the_town(run_towns_command):
    output = json.loads(run_towns_command("create", *TOWN_OPTIONS).stdout)

    invite = find_invite(output["managerInviteCode"])

    assert (str(invite.town_id), invite.role) == (output["townId"], Role.MANAGER)


def test_create_prints_three_distinct_webhook_secrets(run_towns_command):
    secrets = json.loads(run_towns_command("create", *TOWN_OPTIONS).stdout)["webhookSecrets"]

    assert list(secrets) == ["payments", "hubs", "securityCompany"]
    assert len({secret for secret in secrets.values() if secret.startswith("whsec_")}) == 3


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--name", " "),
        ("--timezone", "Kyiv"),
        ("--hub-gateway-url", "hubs.sadyba.test"),
        ("--camera-gateway-url", "https://"),
        ("--security-company-url", "https://security.sadyba.test:port"),
        ("--payment-url-template", "https://pay.sadyba.test/{amount}"),
    ],
)
def test_invalid_option_is_named_and_creates_no_town(run_towns_command, option, value):
    result = run_towns_command("create", *TOWN_OPTIONS, option, value)

    assert (result.exit_code, option in result.stderr) == (2, True)
    assert db.session.scalar(select(Town)) is None


def test_configure_changes_only_the_given_options(run_towns_command, town):
    run_towns_command("configure", town.id, "--hub-gateway-url", "https://hubs.sadyba.test/")

    db.session.refresh(town)
    assert (town.name, town.hub_gateway_url) == ("Сосновий Бір", "https://hubs.sadyba.test")


def test_empty_url_removes_the_integration(run_towns_command, town):
    run_towns_command("configure", town.id, "--hub-gateway-url", "https://hubs.sadyba.test")

    run_towns_command("configure", town.id, "--hub-gateway-url", "")

    db.session.refresh(town)
    assert town.hub_gateway_url is None


def test_invite_manager_prints_a_new_invite(run_towns_command, town):
    output = json.loads(run_towns_command("invite-manager", town.id).stdout)

    assert find_invite(output["managerInviteCode"]).town_id == town.id


def test_unknown_town_is_a_usage_error(run_towns_command):
    assert run_towns_command("invite-manager", uuid4()).exit_code == 2


def test_station_key_and_camera_secret_stay_out_of_the_output_and_audit_log(
    run_towns_command, town, manager
):
    secret = "0123456789ABCDEF"
    url = f"dc09://AAA:{secret}@station.test:7700"

    result = run_towns_command(
        "configure", town.id, "--security-company-url", url, "--camera-gateway-secret", secret
    )

    audit_log = manager.get("/audit-entries").text
    assert "station.test" in audit_log
    assert secret not in result.output + audit_log


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        ("dc09://AAA:0123456789ABCDEF@station.test", "HOST:PORT"),
        ("dc09://AAA:01234567/9ABCDEF@station.test:7700", "percent-encoded"),
        ("dc09://XYZ:0123456789ABCDEF@station.test:7700", "ACCOUNT must"),
        ("dc09://AAA:01234567@station.test:7700", "KEY must"),
        ("dc09://AAA:0123456789ABCDEF@station.test:7700?port=1", "receiver and line"),
    ],
)
def test_invalid_station_is_explained_without_its_key(
    run_towns_command, town, url, expected_message
):
    result = run_towns_command("configure", town.id, "--security-company-url", url)

    assert expected_message in result.output
    assert "01234567" not in result.output


def test_delete_account_ends_its_access(run_towns_command, resident):
    result = run_towns_command("delete-account", resident.user.email.upper(), "--yes")

    assert result.exit_code == 0
    assert resident.get("/me").json["code"] == "no_memberships"


def test_delete_account_refuses_the_last_manager(run_towns_command, manager):
    result = run_towns_command("delete-account", manager.user.email, "--yes")

    assert "last_manager" in result.stderr
    assert manager.get("/me").status_code == 200


def test_delete_account_names_an_unknown_address(run_towns_command):
    result = run_towns_command("delete-account", "nobody@sadyba.test", "--yes")

    assert "no account has the address nobody@sadyba.test" in result.stderr
