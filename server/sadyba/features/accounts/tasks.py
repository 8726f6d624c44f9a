from datetime import timedelta
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import delete

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import handle_job, run_periodically
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.authentication import SESSION_IDLE_TIMEOUT
from sadyba.features.accounts.codes import SEND_SIGN_IN_MAIL_JOB, derive_code
from sadyba.features.accounts.email_change import SEND_EMAIL_CHANGE_NOTICE_JOB
from sadyba.features.accounts.models import EndedSession, SignInCode, SignInFailure, UserSession
from sadyba.features.accounts.sessions import end_sessions
from sadyba.features.accounts.socket_leases import delete_expired_leases
from sadyba.integrations.mail import send_mail


def render_code_mail(sign_in_code: SignInCode) -> tuple[str, str]:
    """Return the subject and the body."""
    code = derive_code(sign_in_code.id)
    if sign_in_code.account_id:
        return _("Confirm your new address in Sadyba"), _(
            "Enter %(code)s in Sadyba to make this your e-mail address.\n\n"
            "It works for ten minutes. If you didn't ask for it, ignore this e-mail.",
            code=code,
        )
    return _("Your Sadyba sign-in code"), _(
        "Your Sadyba sign-in code is %(code)s\n\n"
        "It works for ten minutes. If you didn't ask for it, ignore this e-mail.",
        code=code,
    )


@handle_job(SEND_SIGN_IN_MAIL_JOB)
def send_sign_in_mail(code_id: str, language: str) -> None:
    """Skip a code that has been replaced or erased, whose retry could arrive after a newer one."""
    sign_in_code = db.session.get(SignInCode, UUID(code_id))
    if sign_in_code is None or not sign_in_code.is_valid:
        return
    # Releases the database connection for the wait.
    commit_transaction()
    with force_locale(language):
        send_mail(sign_in_code.email, *render_code_mail(sign_in_code))


@handle_job(SEND_EMAIL_CHANGE_NOTICE_JOB)
def send_email_change_notice(old_email: str, new_email: str, language: str) -> None:
    with force_locale(language):
        body = _(
            "You now sign in to Sadyba with %(email)s instead of this address.\n\n"
            "If you didn't change it, tell your town's office at once.",
            email=new_email,
        )
        send_mail(old_email, _("Your Sadyba e-mail address has changed"), body)


@run_periodically(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_now()
    for model in (SignInCode, SignInFailure):
        db.session.execute(delete(model).where(model.created_at < now - timedelta(days=1)))
    db.session.execute(
        delete(EndedSession).where(EndedSession.created_at <= now - SESSION_IDLE_TIMEOUT)
    )
    end_sessions(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT)


@run_periodically(timedelta(hours=1))
def delete_expired_socket_rows() -> None:
    delete_expired_leases()
