from datetime import timedelta
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import delete

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import handle_job, run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import SignInCode, SignInFailure, UserSession
from sadyba.features.accounts.sessions import SESSION_IDLE_TIMEOUT, end_sessions
from sadyba.features.accounts.sign_in import SEND_SIGN_IN_MAIL_JOB, derive_code
from sadyba.integrations.mail import send_mail


@handle_job(SEND_SIGN_IN_MAIL_JOB)
def send_sign_in_mail(code_id: str, language: str) -> None:
    """Skip a code that has been replaced or erased, whose retry could arrive after a newer one."""
    sign_in_code = db.session.get(SignInCode, UUID(code_id))
    if sign_in_code is None or not sign_in_code.is_valid:
        return
    # Releases the database connection for the wait.
    commit_transaction()
    with force_locale(language):
        body = _(
            "Your Sadyba sign-in code is %(code)s\n\n"
            "It works for ten minutes. If you didn't ask for it, ignore this e-mail.",
            code=derive_code(sign_in_code.id),
        )
        send_mail(sign_in_code.email, _("Your Sadyba sign-in code"), body)


@run_periodically(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_now()
    for model in (SignInCode, SignInFailure):
        db.session.execute(delete(model).where(model.created_at < now - timedelta(days=1)))
    end_sessions(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
