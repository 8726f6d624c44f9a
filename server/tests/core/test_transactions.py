import socket
from unittest.mock import Mock

import httpx
import pytest
from sqlalchemy import select

from sadyba.core.database import db
from sadyba.core.realtime import publish_event
from sadyba.core.transaction import commit_transaction, run_after_commit
from tests.support.live_server import run_api
from tests.support.recorders import run_due_jobs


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


def test_requests_succeed_and_keep_their_jobs_while_redis_is_down(manager, mail_inbox, settings):
    headers = {"Authorization": f"Bearer {manager.token}"}
    # A port that is bound but not listening refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        with (
            run_api(settings.model_copy(update={"redis_url": redis_url})) as url,
            httpx.Client(base_url=url, headers=headers, timeout=15) as client,
        ):
            post_response = client.post("/posts", json={"title": "A", "body": "B"})
            code_response = client.post("/auth/request", json={"email": "new@sadyba.test"})
    run_due_jobs()

    assert (post_response.status_code, code_response.status_code) == (201, 200)
    assert len(mail_inbox) == 1
