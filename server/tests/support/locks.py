"""Orders a request after a concurrent write that it has to wait for."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from sadyba.core.db.database import db
from tests.support.live_server import wait_until

BLOCKED_LOCK_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def commit_once_blocked(send_request):
    """Commit the test's open transaction once `send_request` waits for it. Return the response."""
    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(send_request)
        wait_until(lambda: db.session.scalar(BLOCKED_LOCK_COUNT))
        db.session.commit()
    return response.result()
