"""Production settings. Command-line options and GUNICORN_CMD_ARGS override them."""

import os

bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Each open socket counts as a connection; at the limit, HTTP requests wait.
worker_connections = 10_000
keepalive = 75
graceful_timeout = 20
control_socket_disable = True
