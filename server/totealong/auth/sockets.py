"""Records each session's open sockets, so that any process can close them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from totealong.auth.models import SessionSocket
from totealong.auth.sessions import UnauthorizedError
from totealong.core.database import db
from totealong.core.events import socketio
from totealong.core.transactions import commit_transaction


def register_socket(socket_id: str, session_id: UUID) -> None:
    """Raise UnauthorizedError if `session_id` was revoked during the handshake."""
    db.session.add(SessionSocket(id=socket_id, session_id=session_id))
    try:
        commit_transaction()
    except IntegrityError as error:
        raise UnauthorizedError from error


def unregister_socket(socket_id: str) -> None:
    db.session.execute(delete(SessionSocket).filter_by(id=socket_id))
    commit_transaction()


def list_socket_ids(session_ids: Sequence[UUID]) -> Sequence[str]:
    statement = select(SessionSocket.id).where(SessionSocket.session_id.in_(session_ids))
    return db.session.scalars(statement).all()


def disconnect_sockets(socket_ids: Sequence[str]) -> None:
    """Socket.IO forwards each request through Redis to the process that holds the socket."""
    for socket_id in socket_ids:
        socketio.server.disconnect(socket_id, namespace="/")
