"""The HTTP client of all integrations."""

from functools import cache

import httpx

DEFAULT_TIMEOUT_SECONDS = 10


@cache
def get_http_client() -> httpx.Client:
    """Return the process's client. Its pool is unbounded, so slow calls never queue others."""
    return httpx.Client(
        timeout=DEFAULT_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        trust_env=False,
    )
