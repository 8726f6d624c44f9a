"""Changes an account's address, by a code mailed to the new one and a notice to the old one."""

from datetime import timedelta

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ConflictError, InvalidFieldError
from sadyba.core.messaging.jobs import enqueue_job
from sadyba.features.accounts.authentication import require_actor
from sadyba.features.accounts.codes import check_code, lock_email, request_code
from sadyba.features.accounts.memberships import lock_accounts
from sadyba.features.accounts.models import Account

SEND_EMAIL_CHANGE_NOTICE_JOB = "send_email_change_notice"
NOTICE_MAX_AGE = timedelta(days=3)


def lock_new_email(actor: Actor, email: str) -> Account:
    """Lock `email`, then the account. The lock of authentication is released to keep that order."""
    commit_transaction()
    lock_email(email)
    accounts = lock_accounts(Account.id == actor.account_id)
    require_actor(actor.session_id, actor.id)
    return accounts[0]


def request_email_change(actor: Actor, email: str) -> None:
    account = lock_new_email(actor, email)
    if email == account.email:
        raise InvalidFieldError("email", _("This is already your address."))
    request_code(email, account.id)


def change_email(actor: Actor, email: str, code: str) -> None:
    account = lock_new_email(actor, email)
    if email == account.email:
        return
    confirmation_code = check_code(email, code, account.id)
    # Checked after the code, so that only the owner of an address learns that it has an account.
    if db.session.scalar(select(Account.id).where(Account.email == email)):
        message = _("Another account already uses this address.")
        raise ConflictError("email_taken", message, {"email": message})
    confirmation_code.is_valid = False
    arguments = {"old_email": account.email, "new_email": email, "language": account.language}
    enqueue_job(SEND_EMAIL_CHANGE_NOTICE_JOB, arguments, max_age=NOTICE_MAX_AGE)
    account.email = email
