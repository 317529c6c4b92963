"""Health check for load balancers."""

from functools import cache

from redis import Redis, RedisError
from sqlalchemy import select

from totealong.core.anonymous_access import allow_anonymous
from totealong.core.blueprint import Blueprint
from totealong.core.database import db
from totealong.core.schemas import ResponseSchema
from totealong.core.settings import get_settings

blueprint = Blueprint("health", __name__)


class HealthResponse(ResponseSchema):
    database: bool
    redis: bool


@cache
def _get_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, socket_connect_timeout=1, socket_timeout=1)


def is_redis_reachable(redis_url: str) -> bool:
    try:
        return bool(_get_redis_client(redis_url).ping())
    except RedisError:
        return False


@blueprint.get("/health")
@blueprint.output(HealthResponse)
@allow_anonymous
def get_health() -> HealthResponse:
    """Answer 200 when PostgreSQL is reachable, and report whether Redis is."""
    db.session.execute(select(1))
    return HealthResponse(database=True, redis=is_redis_reachable(get_settings().redis_url))
