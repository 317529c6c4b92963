"""Client-to-server events. Each is acknowledged with `{status, body}`, like an HTTP request."""

from collections.abc import Callable
from contextlib import suppress
from functools import partial
from typing import get_args
from uuid import UUID

from flask import session
from pydantic import TypeAdapter, ValidationError

from totealong.auth.sessions import authenticate_session
from totealong.chat import access, service
from totealong.chat.models import ThreadType
from totealong.chat.schemas import JoinResponse, MessageCreate, MessageResponse
from totealong.core.errors import (
    DATABASE_OUTAGE_ERRORS,
    ApiError,
    ErrorResult,
    NotFoundError,
    render_api_error,
    render_database_outage,
    render_unexpected_error,
)
from totealong.core.events import socketio
from totealong.core.idempotency import Rejection, claim_key, is_rejection_status, store_rejection
from totealong.core.schemas import ResponseSchema
from totealong.core.transactions import commit_transaction, roll_back_transaction
from totealong.users.models import User

UUID_ADAPTER = TypeAdapter(UUID)


def handle_message(user: User, payload: object) -> MessageResponse:
    """The message's id serves as its idempotency key."""
    fields = MessageCreate.model_validate(payload)
    key = f"message:{fields.id}"
    claim_key(key)
    try:
        return service.send_message(user, fields)
    except ApiError as error:
        body, status = render_api_error(error)
        rejection = Rejection(status=status, body=body)
        if not is_rejection_status(status) or store_rejection(key, rejection):
            raise
    # A concurrent copy was applied, so this returns the stored message.
    return service.send_message(user, fields)


def handle_join(user: User, payload: object) -> JoinResponse:
    """Report the caller's access to a thread id. Messages reach a socket without joining."""
    thread_id = UUID_ADAPTER.validate_python(payload)
    for thread_type in get_args(ThreadType):
        with suppress(NotFoundError):
            return JoinResponse.model_validate(access.get_thread(user, thread_type, thread_id))
    raise NotFoundError("Thread")


def _render_error(error: Exception) -> ErrorResult:
    if isinstance(error, ApiError):
        return render_api_error(error)
    if isinstance(error, ValidationError):
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc'])) or 'payload'}: {detail['msg']}"
            for detail in error.errors()
        )
        return render_api_error(ApiError(422, "validationFailed", message))
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        return render_database_outage(error)
    return render_unexpected_error(error)


def _acknowledge_event(
    handler: Callable[[User, object], ResponseSchema], payload: object = None, *_extra: object
) -> dict[str, object]:
    try:
        response = handler(authenticate_session(session["session_id"]), payload)
        commit_transaction()
    except Exception as error:
        # Without an acknowledgement, the app would resend the event forever.
        roll_back_transaction()
        body, status = _render_error(error)
        return {"status": status, "body": body}
    return {"status": 200, "body": response.model_dump(mode="json")}


def register_socket_events() -> None:
    socketio.on_event("message", partial(_acknowledge_event, handle_message))
    socketio.on_event("join", partial(_acknowledge_event, handle_join))
