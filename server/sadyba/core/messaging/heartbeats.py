"""Redis keys that expire unless beat, or a worker of each queue, renews them."""

from contextlib import suppress
from functools import cache

from redis import Redis, RedisError

from sadyba.config import get_settings
from sadyba.core.messaging.redis import REDIS_CLIENT_OPTIONS

BEAT_SOURCE = "beat"
HEARTBEAT_TTL_SECONDS = 60


@cache
def get_redis_client(url: str) -> Redis:
    client: Redis = Redis.from_url(url, **REDIS_CLIENT_OPTIONS)
    return client


def build_heartbeat_key(source: str) -> str:
    return f"{get_settings().redis_key_prefix}:heartbeat:{source}"


def record_heartbeat(source: str) -> None:
    """`source` is BEAT_SOURCE or a queue's name. `has_heartbeat` reports a Redis failure."""
    redis = get_redis_client(get_settings().redis_url)
    with suppress(RedisError):
        redis.set(build_heartbeat_key(source), 1, ex=HEARTBEAT_TTL_SECONDS)


def has_heartbeat(source: str) -> bool:
    return bool(get_redis_client(get_settings().redis_url).exists(build_heartbeat_key(source)))
