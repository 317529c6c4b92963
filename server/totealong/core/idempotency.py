"""Applies a write at most once per `Idempotency-Key` header and user."""

from datetime import datetime
from uuid import UUID

from flask import Response, g, request
from sqlalchemy import text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.clock import get_current_time
from totealong.core.database import Base, db
from totealong.core.errors import ApiError

WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}
MAX_KEY_LENGTH = 100


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)


INSERT_KEY = text(
    "INSERT INTO idempotency_keys (user_id, key, created_at) VALUES (:user_id, :key, :created_at) "
    "ON CONFLICT DO NOTHING RETURNING key"
)


def claim_idempotency_key() -> Response | None:
    """Insert the key in the request's transaction, or answer 204 if it is already committed.

    A concurrent request with the same key blocks on the insert until the first one finishes.
    """
    key = request.headers.get("Idempotency-Key")
    if not key or request.method not in WRITE_METHODS or "user" not in g:
        return None
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        message = f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters"
        raise ApiError(400, "badRequest", message)
    parameters = {"user_id": g.user.id, "key": key, "created_at": get_current_time()}
    if db.session.scalar(INSERT_KEY, parameters) is None:
        return Response(status=204, headers={"Idempotent-Replayed": "true"})
    return None
