"""Applies a hub's authenticated messages, and notices a hub that sends none."""

import logging
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.time.clock import get_now
from sadyba.features.alarms.hub_reports import (
    apply_mode,
    apply_offline,
    build_hub_event,
    get_reported_mode,
    lock_gateway_hub,
)
from sadyba.features.alarms.incidents import open_incident
from sadyba.features.alarms.models import AlarmMode, SecurityEvent, SiaAccount, SiaReceipt
from sadyba.features.alarms.queries import IS_OPEN
from sadyba.features.alarms.sia import codes
from sadyba.features.alarms.sia.accounts import get_offline_timeout
from sadyba.features.towns.models import House
from sadyba.integrations.dc09.content import Content
from sadyba.integrations.dc09.events import Event

# How long a hub may repeat an unacknowledged message with a new timestamp.
RETRY_PERIOD = timedelta(minutes=10)
# The hour of a timestamp lies outside the fingerprint's block, so a receipt outlives its date.
RECEIPT_RETENTION = timedelta(hours=25)
# A sale gives the house a new household, which revokes the key.
HAS_VALID_KEY = SiaAccount.household_id == House.household_id
# Built once, because thousands of hubs reconnect together after a power cut.
LOCK_ACCOUNTS = (
    select(SiaAccount, House)
    .join_from(SiaAccount, House)
    .with_for_update(of=SiaAccount)
    .execution_options(populate_existing=True)
)
LOCK_ACCOUNT_BY_NUMBER = LOCK_ACCOUNTS.where(
    SiaAccount.number == bindparam("number"), HAS_VALID_KEY
)
INSERT_RECEIPT = insert(SiaReceipt).on_conflict_do_nothing().returning(SiaReceipt.house_id)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class HubMessage:
    account_number: str
    key: str = field(repr=False)
    sequence: str
    content: Content
    events: list[Event]

    @property
    def has_incident(self) -> bool:
        return any(event.code in codes.INCIDENTS for event in self.events)


def fetch_keys(account_numbers: Collection[str]) -> dict[str, str]:
    statement = select(SiaAccount.number, SiaAccount.key).join(House)
    rows = db.session.execute(
        statement.where(SiaAccount.number.in_(account_numbers), HAS_VALID_KEY)
    )
    return {row.number: row.key for row in rows}


def has_open_incident(house: House, event: Event) -> bool:
    event_type, kind = codes.INCIDENTS[event.code]
    same_incident = exists().where(
        SecurityEvent.household_id == house.household_id,
        SecurityEvent.type == event_type,
        SecurityEvent.kind.is_not_distinct_from(kind),
        SecurityEvent.zone.is_not_distinct_from(event.address),
        IS_OPEN,
    )
    return bool(db.session.scalar(select(same_incident)))


def is_retry(house: House, message: HubMessage) -> bool:
    """A hub that got no ACK may encrypt a message again, under the same sequence.

    Some hubs never change the sequence, so an alarm counts as new once its incident is resolved.
    """
    previous_summary = db.session.scalar(
        select(SiaReceipt.summary)
        .where(
            SiaReceipt.house_id == house.id,
            SiaReceipt.received_at > get_now() - RETRY_PERIOD,
            SiaReceipt.sequence == message.sequence,
            SiaReceipt.fingerprint != message.content.fingerprint,
            SiaReceipt.summary != "",
        )
        .order_by(SiaReceipt.received_at.desc())
        .limit(1)
    )
    return previous_summary == summarize_events(message) and all(
        has_open_incident(house, event) for event in message.events if event.code in codes.INCIDENTS
    )


def summarize_events(message: HubMessage) -> str:
    return " ".join(f"{event.code}/{event.address or 0}" for event in message.events)


def record_contact(account: SiaAccount, house: House, message: HubMessage) -> None:
    now = get_now()
    # By the hub's clock, so that a delayed frame does not extend the hub's time online.
    sent_at = min(message.content.sent_at, now)
    account.first_message_at = account.first_message_at or now
    account.last_message_at = max(sent_at, account.last_message_at or sent_at)
    if account.is_offline:
        account.is_offline = False
        lock_gateway_hub(house.town_id, house.alarm_hub_id)
        apply_mode(house, get_reported_mode(house), now, None)


def apply_mode_code(account: SiaAccount, house: House, code: str, message: HubMessage) -> None:
    now = get_now()
    sent_at = min(message.content.sent_at, now.replace(microsecond=0))
    if account.mode_sent_at and sent_at < account.mode_sent_at:
        return
    lock_gateway_hub(house.town_id, house.alarm_hub_id)
    if code in codes.NIGHT_OFF_CODES and get_reported_mode(house) is AlarmMode.ARMED:
        return
    account.mode_sent_at = sent_at
    apply_mode(house, codes.MODES.get(code, AlarmMode.DISARMED), now, None)


def apply_event(account: SiaAccount, house: House, event: Event, message: HubMessage) -> None:
    if event.code in codes.INCIDENTS:
        event_type, kind = codes.INCIDENTS[event.code]
        incident = build_hub_event(house, event_type, get_now())
        incident.kind, incident.zone = kind, event.address
        open_incident(incident)
    elif event.code in codes.MODES or event.code in codes.NIGHT_OFF_CODES:
        apply_mode_code(account, house, event.code, message)
    elif event.code not in codes.IGNORED_CODES:
        logger.warning("Account %s sent the unknown code %s", account.number, event.code)


def claim_receipt(house: House, message: HubMessage) -> bool:
    """Return False if a frame with the same fingerprint was applied before.

    A link test gets a receipt too. Otherwise its timestamp could be appended to an old message.
    """
    receipt = {
        "house_id": house.id,
        "fingerprint": message.content.fingerprint,
        "sequence": message.sequence,
        "summary": summarize_events(message),
        "received_at": get_now(),
    }
    return db.session.connection().scalar(INSERT_RECEIPT, receipt) is not None


def store_message(message: HubMessage) -> bool:
    """Apply and commit `message`, once. Return False if its key has just been replaced."""
    row = db.session.execute(LOCK_ACCOUNT_BY_NUMBER, {"number": message.account_number}).first()
    if row is None or row.SiaAccount.key != message.key:
        db.session.rollback()
        return False
    account, house = row
    if claim_receipt(house, message):
        record_contact(account, house, message)
        if message.events and not is_retry(house, message):
            for event in message.events:
                apply_event(account, house, event, message)
    commit_transaction()
    return True


def mark_silent_hubs_offline() -> None:
    """Commit hub by hub, so that a town-wide power cut holds no lock for long."""
    statement = LOCK_ACCOUNTS.where(
        ~SiaAccount.is_offline,
        SiaAccount.last_message_at < get_now() - get_offline_timeout(),
        House.archived_at.is_(None),
    ).limit(1)
    while row := db.session.execute(statement).first():
        account, house = row
        account.is_offline = True
        lock_gateway_hub(house.town_id, house.alarm_hub_id)
        apply_offline(house, get_now())
        commit_transaction()


def delete_old_receipts() -> None:
    cutoff = get_now() - RECEIPT_RETENTION
    db.session.execute(delete(SiaReceipt).where(SiaReceipt.received_at < cutoff))
