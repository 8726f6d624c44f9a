"""The locks of a membership change, and what ending a membership does to its account.

Every transaction takes the locks that it needs in this order: the town's memberships, accounts,
sessions, the town's ledger, its house list, houses, other rows.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from sadyba.core.db.database import acquire_lock, db
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import Account, EndedSession, EndReason, User, UserSession
from sadyba.features.accounts.queries import IS_MEMBER
from sadyba.features.accounts.sessions import close_sockets, end_sessions


def lock_town_memberships(town_id: UUID) -> None:
    """Serialize the town's joins, removals and sales. The transaction must hold no account lock."""
    acquire_lock(f"memberships:{town_id}")


def lock_accounts(condition: ColumnElement[bool]) -> list[Account]:
    """Wait for the running writes of the matching accounts, and block their next ones."""
    statement = select(Account).where(condition).order_by(Account.id).with_for_update()
    return list(db.session.scalars(statement, execution_options={"populate_existing": True}))


def match_member_accounts(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return Account.id.in_(select(User.account_id).where(IS_MEMBER, *conditions))


def close_memberships(user_ids: list[UUID], reason: EndReason) -> None:
    """End the memberships, and delete each account that has none left. Lock the accounts first."""
    account_ids = db.session.scalars(
        update(User)
        .where(User.id.in_(user_ids))
        .values(removed_at=get_now(), end_reason=reason, former_name=User.display_name)
        .returning(User.account_id),
        execution_options={"synchronize_session": "fetch"},
    ).all()
    has_membership = select(User.id).where(User.account_id == Account.id, IS_MEMBER).exists()
    empty_account_ids = db.session.scalars(
        select(Account.id).where(Account.id.in_(account_ids), ~has_membership)
    ).all()
    session_ids = end_sessions(UserSession.account_id.in_(empty_account_ids))
    db.session.add_all(EndedSession(id=session_id, reason=reason) for session_id in session_ids)
    db.session.execute(delete(Account).where(Account.id.in_(empty_account_ids)))
    close_sockets(UserSession.account_id.in_(account_ids))
