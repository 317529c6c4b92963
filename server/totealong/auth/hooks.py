"""Authentication of HTTP requests and the Socket.IO handshake."""

from contextlib import suppress

from flask import current_app, request, session
from flask_socketio import ConnectionRefusedError, join_room

from totealong.auth.sessions import UnauthorizedError, authenticate_session, decode_session_id
from totealong.auth.sockets import register_socket, unregister_socket
from totealong.core.anonymous_access import is_anonymous_allowed
from totealong.core.errors import DATABASE_OUTAGE_ERRORS
from totealong.core.events import close_transport, get_user_room, socketio


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_anonymous_allowed(current_app.view_functions[request.endpoint]):
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    authenticate_session(decode_session_id(authorization.token))


def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session_id = decode_session_id(str(token))
        user = authenticate_session(session_id)
        register_socket(_get_socket_id(), session_id)
    except UnauthorizedError as error:
        raise ConnectionRefusedError("unauthorized") from error
    except DATABASE_OUTAGE_ERRORS as error:
        # The app's client reconnects after a closed transport, but not after a rejection.
        close_transport(_get_socket_id())
        raise ConnectionRefusedError("unavailable") from error
    # Flask-SocketIO keeps this session per socket, in memory; event handlers authenticate with it.
    session["session_id"] = session_id
    join_room(get_user_room(user.id))


def handle_socket_disconnect(_reason: str) -> None:
    # If this handler raises, Socket.IO never removes the socket from its rooms.
    with suppress(*DATABASE_OUTAGE_ERRORS):
        unregister_socket(_get_socket_id())


socketio.on_event("connect", authenticate_socket)
socketio.on_event("disconnect", handle_socket_disconnect)
