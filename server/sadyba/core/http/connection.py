"""Frees the database connection during slow work in the middle of a write."""

from collections.abc import Iterator
from contextlib import contextmanager

from flask_jwt_extended import verify_jwt_in_request

from sadyba.core.db.transaction import commit_transaction


@contextmanager
def release_connection() -> Iterator[None]:
    """Run the block without a transaction, then authenticate the request again.

    The commit drops the lock that makes a removal of the caller wait for this request, so the
    caller may be gone when the block ends. Use it before taking any other lock.
    """
    commit_transaction()
    yield
    verify_jwt_in_request()
