"""The operator's commands."""

import json
from collections.abc import Callable
from pathlib import Path
from typing import Any
from uuid import UUID

import click
from flask.cli import AppGroup, with_appcontext
from flask_babel import force_locale
from pydantic import ValidationError
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ConflictError
from sadyba.core.http.openapi import build_openapi_document
from sadyba.core.text.i18n import Language
from sadyba.features.accounts.invites import create_manager_invite
from sadyba.features.accounts.models import Account
from sadyba.features.households import members
from sadyba.features.towns import operations
from sadyba.features.towns.models import Town
from sadyba.features.towns.schemas import TownConfiguration
from sadyba.integrations.dc09.station import STATION_URL_FORMAT

towns_commands = AppGroup("towns", help="Create and configure towns.")

INTEGRATION_OPTIONS = {
    "--payment-url-template": "The payment page, with {paymentId} and {amount} (kopecks).",
    "--hub-gateway-url": "The alarm hub gateway.",
    "--camera-gateway-url": "The HLS camera gateway.",
    "--camera-gateway-secret": "The camera gateway's hlsCDNSecret.",
    "--security-company-url": (
        f"Receives panics and alarms: a webhook endpoint, or a station as {STATION_URL_FORMAT}."
    ),
}


def add_integration_options(command: Callable[..., None]) -> Callable[..., None]:
    for name, description in INTEGRATION_OPTIONS.items():
        metavar = "SECRET" if name.endswith("secret") else "URL"
        command = click.option(name, metavar=metavar, help=description)(command)
    return command


def parse_configuration(options: dict[str, str | None]) -> TownConfiguration:
    values = {name: value or None for name, value in options.items() if value is not None}
    try:
        return TownConfiguration.model_validate(values)
    except ValidationError as error:
        problem = error.errors()[0]
        option = "--" + str(problem["loc"][0]).replace("_", "-")
        raise click.BadParameter(problem["msg"], param_hint=option) from None


def get_town(town_id: UUID) -> Town:
    town = db.session.get(Town, town_id)
    if town is None:
        raise click.BadParameter(f"no town has the id {town_id}", param_hint="TOWN_ID")
    return town


def print_town(town: Town, **extra_fields: Any) -> None:
    secrets = {
        "payments": town.payments_webhook_secret,
        "hubs": town.hubs_webhook_secret,
        "securityCompany": town.security_company_webhook_secret,
    }
    click.echo(json.dumps({"townId": str(town.id), **extra_fields, "webhookSecrets": secrets}))


@towns_commands.command("create")
@click.option("--name", required=True)
@click.option("--timezone", required=True, help="An IANA name, such as Europe/Kyiv.")
@add_integration_options
def create_town(**options: str | None) -> None:
    """Create a town and print its id, the first manager's invite and the webhook secrets."""
    town = operations.create_town(parse_configuration(options))
    invite = create_manager_invite(town.id)
    commit_transaction()
    print_town(town, managerInviteCode=invite.code)


@towns_commands.command("configure")
@click.argument("town_id", type=click.UUID)
@click.option("--name")
@click.option("--timezone")
@add_integration_options
def configure_town(town_id: UUID, **options: str | None) -> None:
    """Change the given settings of a town. An empty value removes that setting."""
    town = get_town(town_id)
    operations.configure_town(town, parse_configuration(options))
    commit_transaction()
    print_town(town)


@towns_commands.command("invite-manager")
@click.argument("town_id", type=click.UUID)
def invite_manager(town_id: UUID) -> None:
    """Issue a manager invite and print its code."""
    invite = create_manager_invite(get_town(town_id).id)
    commit_transaction()
    click.echo(json.dumps({"managerInviteCode": invite.code}))


@towns_commands.command("delete-account")
@click.argument("email")
@click.confirmation_option(prompt="Delete this account in every town?")
def delete_account(email: str) -> None:
    """Delete the account of EMAIL at its owner's request, as they can in the app."""
    account_id = db.session.scalar(select(Account.id).where(Account.email == email.lower()))
    if account_id is None:
        raise click.BadParameter(f"no account has the address {email}", param_hint="EMAIL")
    try:
        with force_locale(Language.EN):
            members.delete_account(account_id)
    except ConflictError as error:
        raise click.ClickException(f"{error.code}: {error.message}") from None
    commit_transaction()


@click.command("openapi")
@click.argument("output_path", type=click.Path(path_type=Path))
@with_appcontext
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(build_openapi_document(), indent=2, sort_keys=True, ensure_ascii=False)
    output_path.write_text(document + "\n", encoding="utf-8")
