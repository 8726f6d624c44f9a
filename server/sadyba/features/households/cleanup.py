"""Ends and erases what a departing member has in the other features."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete

from sadyba.core.database import db
from sadyba.features.accounts.models import SignInCode, SignInFailure, User
from sadyba.features.notifications.models import InboxEntry, MutedCategory


def end_member_records(user_ids: list[UUID]) -> None:
    db.session.execute(delete(InboxEntry).where(InboxEntry.user_id.in_(user_ids)))
    db.session.execute(delete(MutedCategory).where(MutedCategory.user_id.in_(user_ids)))


def erase_member_data(user: User, email: str) -> None:
    """Erase the personal data of `user`, whose address was `email` until the membership ended."""
    user.display_name = _("Deleted account")
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    db.session.execute(delete(SignInFailure).where(SignInFailure.email == email))
