from datetime import timedelta

import pytest
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.accounts import socket_leases
from sadyba.features.accounts.models import SocketConnection
from sadyba.features.accounts.sessions import create_session
from sadyba.features.accounts.tasks import delete_expired_socket_rows
from tests.support.recorders import run_periodic_task


@pytest.fixture
def closed_socket_ids(monkeypatch):
    socket_ids = []
    monkeypatch.setattr(
        socket_leases, "disconnect", lambda socket_id, **_options: socket_ids.append(socket_id)
    )
    return socket_ids


def store_connections(user, *socket_ids):
    session = create_session(user)
    db.session.add_all(
        SocketConnection(socket_id=socket_id, session_id=session.id) for socket_id in socket_ids
    )
    db.session.commit()


def test_only_the_row_of_an_open_socket_outlasts_the_lease(owner, monkeypatch, time_machine):
    store_connections(owner.user, "open", "crashed")
    monkeypatch.setattr(socket_leases, "open_socket_ids", {"open"})
    time_machine.move_to(get_now() + timedelta(days=2))

    socket_leases.renew_leases()
    run_periodic_task(delete_expired_socket_rows)

    assert db.session.scalars(select(SocketConnection.socket_id)).all() == ["open"]


def test_socket_without_a_row_is_closed(owner, monkeypatch, closed_socket_ids):
    store_connections(owner.user, "tracked")
    monkeypatch.setattr(socket_leases, "open_socket_ids", {"tracked", "untracked"})

    socket_leases.renew_leases()

    assert closed_socket_ids == ["untracked"]
