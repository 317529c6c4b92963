"""Gives every copy of a write, identified by its user and key, the outcome of the first copy."""

from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from flask import Response, current_app, g, request
from sqlalchemy import JSON, bindparam, delete, select, text
from sqlalchemy.orm import Mapped, mapped_column

from totealong.core.clock import get_current_time
from totealong.core.database import Base, db
from totealong.core.errors import ApiError
from totealong.core.transactions import commit_transaction, roll_back_transaction

WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}
MAX_KEY_LENGTH = 100
# The app sends a write again after these.
RETRYABLE_CLIENT_STATUSES = {401, 408, 429}
# Not JSONB, which rejects the NUL that an error message can quote.
REJECTION_TYPE = JSON(none_as_null=True)


class Rejection(TypedDict):
    status: int
    body: dict[str, Any]


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
    # None if the write was applied.
    rejection: Mapped[Rejection | None] = mapped_column(REJECTION_TYPE)


INSERT_KEY = text(
    "INSERT INTO idempotency_keys (user_id, key, created_at, rejection) "
    "VALUES (:user_id, :key, :created_at, :rejection) ON CONFLICT DO NOTHING RETURNING key"
).bindparams(bindparam("rejection", type_=REJECTION_TYPE))


def is_rejection_status(status: int) -> bool:
    return 400 <= status < 500 and status not in RETRYABLE_CLIENT_STATUSES


def claim_key(key: str, rejection: Rejection | None = None) -> bool:
    """Insert `key`. Return False if its write was applied; raise its error if it was rejected.

    A concurrent transaction with the same key blocks on the insert until the first one ends.
    """
    identity = {"user_id": g.user.id, "key": key}
    values = {"created_at": get_current_time(), "rejection": rejection}
    if db.session.scalar(INSERT_KEY, identity | values):
        return True
    stored_rejection = db.session.scalar(select(IdempotencyKey.rejection).filter_by(**identity))
    if stored_rejection:
        body = stored_rejection["body"]
        raise ApiError(stored_rejection["status"], body["code"], body["message"], **body["details"])
    return False


def store_rejection(key: str, rejection: Rejection) -> bool:
    """Roll the write back and commit `rejection`. Return False if a copy was applied in between."""
    roll_back_transaction()
    is_stored = claim_key(key, rejection)
    commit_transaction()
    return is_stored


def claim_request_key() -> Response | None:
    """Insert `Idempotency-Key` in the request's transaction, or repeat its stored outcome."""
    key = request.headers.get("Idempotency-Key")
    if not key or request.method not in WRITE_METHODS or "user" not in g:
        return None
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        message = f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters"
        raise ApiError(400, "badRequest", message)
    if not claim_key(key):
        return _build_replay_response()
    g.idempotency_key = key
    return None


def release_request_key() -> None:
    """Call before a commit after which the request can still fail, or it would count as applied."""
    if "idempotency_key" in g:
        identity = {"user_id": g.user.id, "key": g.idempotency_key}
        db.session.execute(delete(IdempotencyKey).filter_by(**identity))


def store_request_rejection(response: Response) -> Response:
    if "idempotency_key" not in g or not is_rejection_status(response.status_code):
        return response
    rejection = Rejection(status=response.status_code, body=response.get_json())
    try:
        is_stored = store_rejection(g.idempotency_key, rejection)
    except Exception as error:
        # Flask skips the error handlers in an `after_request` hook.
        return current_app.make_response(current_app.handle_user_exception(error))
    return response if is_stored else _build_replay_response()


def _build_replay_response() -> Response:
    return Response(status=204, headers={"Idempotent-Replayed": "true"})
