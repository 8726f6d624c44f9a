"""A manager's side of a house's DC-09 account."""

import secrets
from datetime import timedelta
from urllib.parse import urlsplit
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, select

from sadyba.config import get_settings
from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import acquire_lock, db
from sadyba.features.alarms.hub_reports import (
    find_offline_incident,
    publish_state_change,
)
from sadyba.features.alarms.incidents import close_incident
from sadyba.features.alarms.models import AlarmState, SiaAccount
from sadyba.features.alarms.schemas import (
    SiaAccountResponse,
    SiaCredentialsResponse,
    SiaStatus,
)
from sadyba.features.towns.models import House
from sadyba.features.towns.operations import load_active_house, load_house

# Six hexadecimal digits without a leading zero, which some hubs drop.
ACCOUNT_NUMBERS = range(0x100000, 0x1000000)
KEY_LENGTH = 16
MISSED_TEST_LIMIT = 3


def get_offline_timeout() -> timedelta:
    return timedelta(minutes=get_settings().sia_test_interval_minutes * MISSED_TEST_LIMIT)


def generate_account_number() -> str:
    acquire_lock("sia_accounts")
    while True:
        number = f"{secrets.choice(ACCOUNT_NUMBERS):X}"
        if db.session.scalar(select(SiaAccount.number).where(SiaAccount.number == number)) is None:
            return number


def lock_account(house: House) -> SiaAccount | None:
    return db.session.get(SiaAccount, house.id, with_for_update=True, populate_existing=True)


def issue_key(actor: Actor, house_id: UUID) -> SiaCredentialsResponse:
    """Create the house's account, or replace its key and keep its number."""
    house = load_active_house(actor, house_id, lock=True)
    account = lock_account(house)
    is_new = account is None
    account = account or SiaAccount(house_id=house.id, number=generate_account_number())
    # Hexadecimal, because some hubs accept no other characters.
    account.key = secrets.token_hex(KEY_LENGTH // 2).upper()
    account.household_id = house.household_id
    account.first_message_at = None
    db.session.add(account)

    def render_text() -> str:
        if is_new:
            return _("An alarm hub was connected to house %(number)s", number=house.address)
        return _("The alarm hub of house %(number)s got a new key", number=house.address)

    action = "house.hub_connected" if is_new else "house.hub_key_replaced"
    after = {"siaAccount": account.number}
    record_change(actor, AuditChange(action, render_text, house.id, house.id, after=after))
    publish_state_change(house)
    return SiaCredentialsResponse(account=account.number, key=account.key)


def delete_account(actor: Actor, house_id: UUID) -> None:
    house = load_house(actor, house_id, lock=True)
    account = lock_account(house)
    if account is None:
        return
    db.session.delete(account)
    if house.alarm_hub_id is None:
        db.session.execute(delete(AlarmState).where(AlarmState.house_id == house.id))
        if incident := find_offline_incident(house):
            close_incident(incident)
    change = AuditChange(
        "house.hub_disconnected",
        lambda: _("The alarm hub of house %(number)s was disconnected", number=house.address),
        house.id,
        house.id,
        before={"siaAccount": account.number},
    )
    record_change(actor, change)
    publish_state_change(house)


def get_status(house: House, account: SiaAccount | None) -> SiaStatus:
    if account is None:
        return SiaStatus.NOT_CONNECTED
    if account.household_id != house.household_id:
        return SiaStatus.KEY_REVOKED
    if account.first_message_at is None:
        return SiaStatus.WAITING
    return SiaStatus.OFFLINE if account.is_offline else SiaStatus.ONLINE


def get_account(actor: Actor, house_id: UUID) -> SiaAccountResponse:
    house = load_house(actor, house_id)
    account = db.session.get(SiaAccount, house.id, populate_existing=True)
    settings = get_settings()
    return SiaAccountResponse(
        house_id=house.id,
        house_number=house.address,
        status=get_status(house, account),
        account=account.number if account else None,
        first_message_at=account.first_message_at if account else None,
        last_message_at=account.last_message_at if account else None,
        receiver_host=settings.sia_public_host or str(urlsplit(settings.public_url).hostname),
        receiver_port=settings.sia_public_port,
        test_interval_minutes=settings.sia_test_interval_minutes,
    )
