"""Sign-in by e-mail code. An invite creates the account or adds a membership to it."""

from flask_babel import get_locale
from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.errors import ConflictError
from sadyba.core.text.i18n import Language
from sadyba.features.accounts.codes import check_code, lock_email
from sadyba.features.accounts.joining import load_invite, redeem_invite
from sadyba.features.accounts.memberships import lock_accounts
from sadyba.features.accounts.models import Account, User, UserSession
from sadyba.features.accounts.queries import match_active_memberships
from sadyba.features.accounts.schemas import SignInVerification
from sadyba.features.accounts.sessions import create_session


def create_account(verification: SignInVerification) -> Account:
    account = Account(
        email=verification.email,
        display_name=verification.display_name or _("Neighbour"),
        language=Language(get_locale().language),
    )
    db.session.add(account)
    db.session.flush()
    return account


def join_town(verification: SignInVerification, invite_code: str) -> User:
    invite = load_invite(verification.email, invite_code)
    accounts = lock_accounts(Account.email == verification.email)
    return redeem_invite(invite, accounts[0] if accounts else create_account(verification))


def load_oldest_membership(email: str) -> User:
    account_ids = [account.id for account in lock_accounts(Account.email == email)]
    user = db.session.scalar(
        select(User)
        .where(User.account_id.in_(account_ids), match_active_memberships())
        .order_by(User.created_at, User.id)
        .limit(1)
    )
    if user is None:
        raise ConflictError("invite_required", _("Enter your invite code to join your town."))
    return user


def verify_code(verification: SignInVerification) -> UserSession:
    """Start a session. The code is spent only on success, so a wrong invite can be corrected."""
    lock_email(verification.email)
    sign_in_code = check_code(verification.email, verification.code)
    if verification.invite_code:
        user = join_town(verification, verification.invite_code)
    else:
        user = load_oldest_membership(verification.email)
    sign_in_code.is_valid = False
    return create_session(user, verification.device_name)
