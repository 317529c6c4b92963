"""Creates and drops the databases that development and tests use."""

import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.settings import DevelopmentSettings
from totealong.core.health import is_redis_reachable


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}: "
            "start it, or set DATABASE_URL to its address and a role that can create databases."
        )


def prepare_services(settings: DevelopmentSettings) -> None:
    """Create the database if it is missing. Exit if PostgreSQL or Redis is unreachable."""
    if not is_redis_reachable(settings.redis_url):
        sys.exit(
            f"Cannot connect to Redis at {make_url(settings.redis_url)}: "
            "start it, or set REDIS_URL to its address."
        )
    name = str(make_url(settings.database_url).database)
    with _connect_to_server(settings.database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_settings() -> Iterator[DevelopmentSettings]:
    """Yield settings with an empty database and a Redis key prefix that are removed on exit."""
    name = f"totealong_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(DevelopmentSettings().database_url, name)
    settings = DevelopmentSettings(database_url=database_url, redis_key_prefix=name)
    prepare_services(settings)
    try:
        yield settings
    finally:
        with _connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
        with Redis.from_url(settings.redis_url) as redis:
            for key in redis.scan_iter(f"{name}:*"):
                redis.delete(key)
