from flask_babel import gettext as _

from sadyba.core.access import MANAGERS, Actor
from sadyba.core.db.audit import (
    AuditChange,
    describe_differences,
    record_change,
    select_differences,
)
from sadyba.core.db.database import db
from sadyba.core.db.updates import apply_changes
from sadyba.core.messaging.realtime import get_town_room, publish_event
from sadyba.features.bank_accounts.models import BankAccount
from sadyba.features.bank_accounts.queries import find_bank_account, get_bank_account
from sadyba.features.bank_accounts.schemas import BankAccountUpdate
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.notifications.audiences import match_roles
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_users


def announce_account(actor: Actor, iban: str) -> None:
    """The actor is told too, in case someone else has their phone."""
    content = NotificationContent(
        NotificationCategory.BILLS,
        "/bank-account",
        lambda: _("Bank account changed"),
        lambda: _(
            "%(name)s set the details. Residents now pay to %(iban)s.",
            name=actor.display_name,
            iban=iban,
        ),
    )
    notify_users(actor.town_id, match_roles(MANAGERS), content)
    publish_event("bank-account:changed", [get_town_room(actor.town_id)])


def set_bank_account(actor: Actor, fields: BankAccountUpdate) -> None:
    lock_ledger(actor.town_id)
    before, after = select_differences(get_bank_account(actor).model_dump(), fields.model_dump())
    if not after:
        return
    account = find_bank_account(actor.town_id) or BankAccount(town_id=actor.town_id)
    apply_changes(account, fields)
    db.session.add(account)

    def render_text() -> str:
        labels = {"recipientName": _("recipient"), "iban": "IBAN", "taxCode": _("tax code")}
        changes = describe_differences(labels, before, after)
        return _("The bank account was changed — %(changes)s", changes=changes)

    action = "town.bank_account_changed"
    record_change(
        actor, AuditChange(action, render_text, actor.town_id, before=before, after=after)
    )
    announce_account(actor, account.iban)
