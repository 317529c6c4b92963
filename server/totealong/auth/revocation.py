"""Deletes sessions and closes their sockets."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from totealong.auth.models import UserSession
from totealong.auth.sockets import disconnect_sockets, list_socket_ids
from totealong.core.database import db
from totealong.core.transactions import call_after_commit
from totealong.users.models import User


def revoke_session(session_id: UUID) -> None:
    _revoke_sessions(UserSession.id == session_id)


def revoke_user_sessions(user: User) -> None:
    _revoke_sessions(UserSession.user_id == user.id)


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    # The lock waits for handshakes that are registering a socket, and blocks later ones.
    session_ids = db.session.scalars(
        select(UserSession.id).where(condition).with_for_update()
    ).all()
    call_after_commit(partial(disconnect_sockets, list_socket_ids(session_ids)))
    db.session.execute(delete(UserSession).where(condition))
