"""Production settings. Command-line options and GUNICORN_CMD_ARGS override them."""

import os
import sys
from typing import Any

# While a thread parses a spreadsheet, the event loop waits this long for the GIL after each system
# call. With the default of 5 ms, a panic would take seconds.
sys.setswitchinterval(0.0002)

bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Each open socket counts as a connection; at the limit, HTTP requests wait.
worker_connections = 10_000
keepalive = 75
graceful_timeout = 20
control_socket_disable = True


def post_fork(_arbiter: object, worker: Any) -> None:
    """Let the worker accept every waiting connection at once.

    A worker that knows of others accepts one per turn of its event loop. In a burst, a panic would
    then wait for seconds in the kernel's queue, where it has no priority.
    """
    worker.cfg.set("workers", 1)
