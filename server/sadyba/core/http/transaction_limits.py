"""Limits a worker's concurrent transactions, so that an emergency stays fast in any burst.

A worker resumes every runnable request between two statements of a panic. Without the limits, the
panic waits for a pooled connection and then for all other holders after each of its statements.
A request waits for its permit until its deadline. Socket handlers count as reads.
"""

from threading import BoundedSemaphore

from flask import Flask, current_app, g, has_request_context, request
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

# Together they leave 3 of the pool's 15 connections to routes with `is_emergency`.
MAX_CONCURRENT_READS = 4
MAX_CONCURRENT_WRITES = 8
SEMAPHORE_KEY = "transaction_semaphore"


@event.listens_for(Session, "after_transaction_create")
def acquire_permit(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None and has_request_context() and not g.get("is_emergency"):
        kind = "read" if request.method == "GET" else "write"
        semaphore = current_app.extensions[SEMAPHORE_KEY][kind]
        semaphore.acquire()
        session.info[SEMAPHORE_KEY] = semaphore


@event.listens_for(Session, "after_transaction_end")
def release_permit(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None and SEMAPHORE_KEY in session.info:
        session.info.pop(SEMAPHORE_KEY).release()


def init_transaction_limits(app: Flask) -> None:
    app.extensions[SEMAPHORE_KEY] = {
        "read": BoundedSemaphore(MAX_CONCURRENT_READS),
        "write": BoundedSemaphore(MAX_CONCURRENT_WRITES),
    }
