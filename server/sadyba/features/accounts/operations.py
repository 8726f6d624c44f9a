from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.database import db
from sadyba.core.db.queries import load_record
from sadyba.core.db.updates import apply_changes
from sadyba.core.errors import InvalidFieldError
from sadyba.features.accounts.models import Account, UserSession
from sadyba.features.accounts.schemas import ProfileUpdate
from sadyba.features.accounts.sessions import end_sessions, set_push_token


def update_profile(actor: Actor, changes: ProfileUpdate) -> None:
    if "push_token" in changes.model_fields_set:
        if changes.push_token and changes.push_platform is None:
            raise InvalidFieldError("pushPlatform", _("Fill in this field."))
        set_push_token(actor.session_id, changes.push_token, changes.push_platform)
    account = db.session.get_one(Account, actor.account_id)
    apply_changes(account, changes, exclude={"push_token", "push_platform"})
    db.session.flush()


def sign_out(actor: Actor) -> None:
    end_sessions(UserSession.id == actor.session_id)


def sign_out_session(actor: Actor, session_id: UUID) -> None:
    session = load_record(
        UserSession, UserSession.id == session_id, UserSession.account_id == actor.account_id
    )
    end_sessions(UserSession.id == session.id)


def sign_out_other_sessions(actor: Actor) -> None:
    end_sessions(UserSession.account_id == actor.account_id, UserSession.id != actor.session_id)
