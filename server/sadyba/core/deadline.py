"""Ends a request that waits on a stalled service, so that it frees its connection."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from flask import request
from gevent import Timeout

from sadyba.core.errors import UnavailableError

# Above the longest intended wait, 15 s for an alarm hub.
REQUEST_TIMEOUT_SECONDS = 18

logger = logging.getLogger(__name__)


@contextmanager
def enforce_deadline() -> Iterator[None]:
    """Raise UnavailableError if the block exceeds REQUEST_TIMEOUT_SECONDS under gevent.

    Timeout is a BaseException, so SQLAlchemy discards the interrupted connection.
    """
    try:
        with Timeout(REQUEST_TIMEOUT_SECONDS):
            yield
    except Timeout:
        logger.error("Endpoint %s exceeded %d s", request.endpoint, REQUEST_TIMEOUT_SECONDS)
        raise UnavailableError from None
