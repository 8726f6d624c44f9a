"""Observes side effects: socket events, SQL statements, and background work."""

from contextlib import contextmanager
from typing import NamedTuple

import pytest
from sqlalchemy import event

from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.messaging.jobs import list_due_job_ids, run_job
from sadyba.core.messaging.realtime import get_publisher


class SocketEvent(NamedTuple):
    name: str
    payload: dict
    rooms: list


@pytest.fixture
def socket_events(monkeypatch):
    events = []
    monkeypatch.setattr(
        get_publisher(), "emit", lambda name, data, to: events.append(SocketEvent(name, data, to))
    )
    return events


@contextmanager
def record_statements():
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)


def run_due_jobs():
    """Run stored jobs, as the worker would, until none is due."""
    while job_ids := list_due_job_ids():
        for job_id in job_ids:
            run_job(job_id)


def run_periodic_task(task):
    task()
    commit_transaction()
