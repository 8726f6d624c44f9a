from datetime import timedelta

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import delete

from sadyba.core.clock import get_now
from sadyba.core.database import db
from sadyba.core.jobs import handle_job, run_periodically
from sadyba.features.accounts.models import SignInCode, SignInFailure, UserSession
from sadyba.features.accounts.sessions import SESSION_IDLE_TIMEOUT, end_sessions
from sadyba.features.accounts.sign_in import SEND_SIGN_IN_MAIL_JOB
from sadyba.integrations.mail import send_mail


@handle_job(SEND_SIGN_IN_MAIL_JOB)
def send_sign_in_mail(email: str, code: str, language: str) -> None:
    with force_locale(language):
        body = _(
            "Your Sadyba sign-in code is %(code)s\n\n"
            "It works for ten minutes. If you didn't ask for it, ignore this e-mail.",
            code=code,
        )
        send_mail(email, _("Your Sadyba sign-in code"), body)


@run_periodically(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_now()
    for model in (SignInCode, SignInFailure):
        db.session.execute(delete(model).where(model.created_at < now - timedelta(days=1)))
    end_sessions(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)
