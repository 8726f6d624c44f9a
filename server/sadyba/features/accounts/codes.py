"""The mailed codes that prove the ownership of an address, and their limits."""

import hmac
from datetime import timedelta
from uuid import UUID, uuid4

from flask_babel import get_locale
from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, func, select, update

from sadyba.config import get_settings
from sadyba.core.db.database import acquire_lock, db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import InvalidFieldError, RateLimitError
from sadyba.core.messaging.jobs import enqueue_job
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import (
    FailureKind,
    SignInCode,
    SignInFailure,
)

SEND_SIGN_IN_MAIL_JOB = "send_sign_in_mail"
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_HOUR = 10
MAX_CODE_FAILURES_PER_DAY = 20


def compute_hmac(message: str) -> str:
    return hmac.new(get_settings().secret_key.encode(), message.encode(), "sha256").hexdigest()


def derive_code(code_id: UUID) -> str:
    """Compute the six digits from a SignInCode's random id, so that no table holds them."""
    number = int(compute_hmac(f"sign_in_code:{code_id}"), 16)
    return f"{number % 1_000_000:06}"


def hash_code(email: str, code: str) -> str:
    return compute_hmac(f"{email}:{code}")


def lock_email(email: str) -> None:
    """Serialize the attempts that count against `email`. It comes before every other lock."""
    acquire_lock(f"sign_in:{email}")


def match_codes(email: str, account_id: UUID | None) -> ColumnElement[bool]:
    return and_(SignInCode.email == email, SignInCode.account_id == account_id)


def request_code(email: str, account_id: UUID | None = None) -> None:
    """Mail a new code, which replaces earlier ones. It does not look at whether `email` is in use.

    With `account_id`, the code confirms that account's new address instead of a sign-in.
    """
    lock_email(email)
    recent_code_count = db.session.execute(
        select(func.count()).where(
            SignInCode.email == email, SignInCode.created_at > get_now() - timedelta(hours=1)
        )
    ).scalar_one()
    if recent_code_count >= MAX_CODES_PER_HOUR:
        message = _("You can ask for %(count)s codes an hour. Try later.", count=MAX_CODES_PER_HOUR)
        raise RateLimitError("too_many_codes", message)

    db.session.execute(
        update(SignInCode).where(match_codes(email, account_id)).values(is_valid=False)
    )
    code_id = uuid4()
    code_hash = hash_code(email, derive_code(code_id))
    db.session.add(SignInCode(id=code_id, email=email, account_id=account_id, code_hash=code_hash))
    arguments = {"code_id": str(code_id), "language": get_locale().language}
    enqueue_job(SEND_SIGN_IN_MAIL_JOB, arguments, max_age=CODE_LIFETIME)


def count_failures(email: str, kind: FailureKind, period: timedelta) -> int:
    statement = select(func.count()).where(
        SignInFailure.email == email,
        SignInFailure.kind == kind,
        SignInFailure.created_at > get_now() - period,
    )
    return db.session.execute(statement).scalar_one()


def record_failure(email: str, kind: FailureKind) -> None:
    """Commit the failure now, because the error response that follows rolls back."""
    db.session.add(SignInFailure(email=email, kind=kind))
    commit_transaction()


def check_code(email: str, code: str, account_id: UUID | None = None) -> SignInCode:
    if count_failures(email, FailureKind.CODE, timedelta(days=1)) >= MAX_CODE_FAILURES_PER_DAY:
        message = _(
            "%(count)s wrong codes in a day. Try again tomorrow.", count=MAX_CODE_FAILURES_PER_DAY
        )
        raise RateLimitError("too_many_failures", message)

    sign_in_code = db.session.scalar(
        select(SignInCode).where(
            match_codes(email, account_id),
            SignInCode.is_valid,
            SignInCode.created_at > get_now() - CODE_LIFETIME,
        )
    )
    if sign_in_code is None:
        raise InvalidFieldError(
            "code", _("This code has expired. Ask for a new one."), "code_expired"
        )
    if sign_in_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        message = _("%(count)s wrong attempts. Ask for a new code.", count=MAX_ATTEMPTS_PER_CODE)
        raise RateLimitError("too_many_attempts", message)
    if not hmac.compare_digest(sign_in_code.code_hash, hash_code(email, code)):
        sign_in_code.attempt_count += 1
        record_failure(email, FailureKind.CODE)
        raise InvalidFieldError("code", _("Wrong code. Check the latest e-mail."), "code_invalid")
    return sign_in_code
