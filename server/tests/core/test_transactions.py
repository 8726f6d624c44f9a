from unittest.mock import Mock

import pytest
from sqlalchemy import select

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction, run_after_commit
from sadyba.core.messaging.realtime import publish_event


@pytest.fixture
def callback():
    db.session.execute(select(1))
    callback = Mock()
    run_after_commit(callback)
    return callback


def test_callback_runs_once_after_the_commit(callback):
    callback.assert_not_called()

    commit_transaction()
    commit_transaction()

    callback.assert_called_once()


def test_rollback_discards_the_callback(callback):
    db.session.rollback()

    commit_transaction()

    callback.assert_not_called()


def test_savepoint_rollback_keeps_the_callback(callback):
    db.session.begin_nested().rollback()

    commit_transaction()

    callback.assert_called_once()


def test_failing_callback_does_not_stop_the_next(callback):
    callback.side_effect = OSError
    next_callback = Mock()
    run_after_commit(next_callback)

    commit_transaction()

    next_callback.assert_called_once()


def test_event_without_rooms_is_not_broadcast(socket_events):
    publish_event("post:new", [])

    commit_transaction()

    assert socket_events == []
