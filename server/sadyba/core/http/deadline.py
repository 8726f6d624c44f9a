"""Ends a request that waits on a stalled service, so that it frees its connection."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from flask import request
from gevent import Timeout

from sadyba.core.errors import UnavailableError

# Below the app's own timeout of 15 s, so that the caller gets the server's answer.
REQUEST_TIMEOUT_SECONDS = 14
# For processing an upload, such as an import at the row limit. The app waits 3 minutes.
UPLOAD_TIMEOUT_SECONDS = 50

logger = logging.getLogger(__name__)


@contextmanager
def enforce_deadline(timeout_seconds: int) -> Iterator[None]:
    """Raise UnavailableError if the block exceeds `timeout_seconds` under gevent.

    Timeout is a BaseException, so SQLAlchemy discards the interrupted connection.
    """
    try:
        with Timeout(timeout_seconds):
            yield
    except Timeout:
        logger.error("Endpoint %s exceeded %d s", request.endpoint, timeout_seconds)
        raise UnavailableError from None
