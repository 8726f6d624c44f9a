"""Request rate limits, counted in Redis, or in each process while Redis is unreachable."""

from flask import Flask
from flask_jwt_extended import get_current_user
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from sadyba.config import Settings, get_settings
from sadyba.core.messaging.redis import REDIS_CLIENT_OPTIONS

limiter = Limiter(get_remote_address, swallow_errors=True, in_memory_fallback_enabled=True)

limit_user_requests = limiter.shared_limit(
    lambda: f"{get_settings().user_requests_per_minute}/minute",
    scope="user",
    key_func=lambda: str(get_current_user().id),
)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS=dict(REDIS_CLIENT_OPTIONS),
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
    )
    limiter.init_app(app)
