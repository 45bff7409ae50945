"""Rate limits for sign-in. They count in Redis, and in each process while Redis is down."""

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tillfinch.config import Settings, get_settings

REDIS_TIMEOUT_SECONDS = 1

limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)

limit_by_address = limiter.limit(lambda: get_settings().sign_in_limit_per_address)


@limiter.request_filter
def _is_exempt() -> bool:
    """Skip the costly lookup of limits. A limit on a route outside `auth` would be ignored."""
    return request.blueprint != "auth"


def register_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    }
    limiter.init_app(app)
