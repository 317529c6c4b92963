from datetime import timedelta

from sqlalchemy import select

from tests.support.clients import connect_socket, create_client
from totealong.auth.models import SessionSocket, UserSession
from totealong.auth.sessions import decode_session_id
from totealong.auth.tasks import delete_expired_idempotency_keys, delete_expired_sessions
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.idempotency import IdempotencyKey


def test_sign_out_revokes_token(owner_client):
    owner_client.delete("/auth/session")

    assert owner_client.get("/me").status_code == 401


def test_session_id_alone_revokes_token(owner_client, anonymous_client):
    session_id = decode_session_id(owner_client.token)

    anonymous_client.post("/auth/revocations", json={"sessionId": str(session_id)})

    assert owner_client.get("/me").status_code == 401


def test_sign_out_closes_socket_of_session(owner_client):
    socket = connect_socket(owner_client.token)

    owner_client.delete("/auth/session")

    assert not socket.is_connected()


def test_sign_out_keeps_socket_of_other_device(owner, owner_client):
    socket = connect_socket(create_client(owner).token)

    owner_client.delete("/auth/session")

    assert socket.is_connected()


def test_revoked_token_cannot_open_socket(owner_client):
    owner_client.delete("/auth/session")

    assert not connect_socket(owner_client.token).is_connected()


def test_closed_socket_is_unregistered(owner_client):
    connect_socket(owner_client.token).disconnect()

    assert db.session.scalars(select(SessionSocket)).all() == []


def test_session_expires_after_180_idle_days(owner_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=181))

    assert owner_client.get("/me").status_code == 401


def test_request_extends_session(owner_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=100))
    owner_client.get("/me")
    time_machine.shift(timedelta(days=100))

    assert owner_client.get("/me").status_code == 200


def test_cleanup_deletes_only_expired_sessions(owner, member, time_machine):
    create_client(owner)
    time_machine.move_to(get_current_time() + timedelta(days=181))
    create_client(member)

    delete_expired_sessions()

    assert db.session.scalars(select(UserSession.user_id)).all() == [member.id]


def test_cleanup_deletes_only_expired_idempotency_keys(owner):
    for key, age_days in [("expired", 181), ("current", 179)]:
        created_at = get_current_time() - timedelta(days=age_days)
        db.session.add(IdempotencyKey(user_id=owner.id, key=key, created_at=created_at))

    delete_expired_idempotency_keys()

    assert db.session.scalars(select(IdempotencyKey.key)).all() == ["current"]
