"""Rate limits, counted in Redis so that they hold across processes."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from totealong.core.settings import Settings

limiter = Limiter(key_func=get_remote_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
