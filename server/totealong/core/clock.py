"""The server's clock. Timestamps come from Python, not PostgreSQL, so tests can control them."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
