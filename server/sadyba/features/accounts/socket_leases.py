"""Keeps the rows of `socket_connections` in step with the sockets that are really open.

Each API process renews the rows of its sockets, so only those of a crashed process expire. It also
closes any of its sockets that has no row, because the end of a session could not find that socket.
"""

from collections.abc import Callable
from datetime import timedelta
from functools import cache

from flask import current_app
from flask.ctx import AppContext
from flask_socketio import disconnect
from sqlalchemy import delete, select, update

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.logs import log_exception
from sadyba.core.messaging.realtime import socketio
from sadyba.core.time.clock import get_now
from sadyba.features.accounts.models import SocketConnection

RENEWAL_INTERVAL_SECONDS = 300
LEASE_DURATION = timedelta(days=1)

# The sockets of this process whose row has been committed.
open_socket_ids: set[str] = set()


def renew_leases() -> None:
    socket_ids = set(open_socket_ids)
    stored_ids = select(SocketConnection.socket_id).where(
        SocketConnection.socket_id.in_(socket_ids)
    )
    # Waiting for a locked row could deadlock with a transaction that ends several sessions.
    is_unlocked = SocketConnection.socket_id.in_(stored_ids.with_for_update(skip_locked=True))
    db.session.execute(update(SocketConnection).where(is_unlocked).values(renewed_at=get_now()))
    untracked_ids = socket_ids - set(db.session.scalars(stored_ids))
    commit_transaction()
    open_socket_ids.difference_update(untracked_ids)
    for socket_id in untracked_ids:
        # A client whose session is still valid reconnects and gets a new row.
        disconnect(socket_id, namespace="/")


def run_renewal_loop(create_context: Callable[[], AppContext]) -> None:
    while True:
        socketio.sleep(RENEWAL_INTERVAL_SECONDS)
        try:
            with create_context():
                renew_leases()
        except Exception as error:
            log_exception("Renewal of socket leases", error)


@cache
def start_renewal_loop() -> None:
    """Only the first call in a process has an effect."""
    socketio.start_background_task(run_renewal_loop, current_app.app_context)


def delete_expired_leases() -> None:
    is_expired = SocketConnection.renewed_at < get_now() - LEASE_DURATION
    db.session.execute(delete(SocketConnection).where(is_expired))
