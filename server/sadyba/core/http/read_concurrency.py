"""Limits a worker's concurrent read transactions, so that writes stay fast under read load.

A worker resumes every runnable request between two statements of a write. Without the limit, a
panic waits for a pooled connection and then for all other holders after each of its statements.
"""

from threading import BoundedSemaphore

from flask import Flask, current_app, has_request_context, request
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

MAX_CONCURRENT_READS = 4
# A read that has waited this long runs regardless, so that slow reads cannot block the others.
MAX_WAIT_SECONDS = 1
SEMAPHORE_KEY = "read_semaphore"


@event.listens_for(Session, "after_transaction_create")
def acquire_read_permit(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None and has_request_context() and request.method == "GET":
        semaphore = current_app.extensions[SEMAPHORE_KEY]
        if semaphore.acquire(timeout=MAX_WAIT_SECONDS):
            session.info[SEMAPHORE_KEY] = semaphore


@event.listens_for(Session, "after_transaction_end")
def release_read_permit(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None and SEMAPHORE_KEY in session.info:
        session.info.pop(SEMAPHORE_KEY).release()


def init_read_concurrency(app: Flask) -> None:
    app.extensions[SEMAPHORE_KEY] = BoundedSemaphore(MAX_CONCURRENT_READS)
