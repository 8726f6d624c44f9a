"""Options of every Redis client that a request waits on."""

from typing import Any

REDIS_TIMEOUT_SECONDS = 1

REDIS_CLIENT_OPTIONS: dict[str, Any] = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}
