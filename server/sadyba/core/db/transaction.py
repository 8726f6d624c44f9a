"""Commits the current transaction, then runs the side effects that waited for it."""

from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session

from sadyba.core.db.database import db
from sadyba.core.logs import log_exception

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_rollback")
def discard_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(CALLBACKS_KEY, None)


def commit_transaction() -> None:
    """Commit and release the connection. A failing callback is logged and does not raise."""
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception as error:
            log_exception("An after-commit callback", error)
