"""During a database outage, the app must get an answer after which it retries."""

from unittest.mock import Mock

from sqlalchemy.exc import OperationalError

from tests.support.clients import connect_socket
from totealong.auth import hooks
from totealong.core.database import db

CONNECTION_ERROR = OperationalError(None, None, ConnectionResetError())


def test_connection_lost_during_commit_returns_503(owner_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "commit", Mock(side_effect=CONNECTION_ERROR))

        response = owner_client.patch("/me", json={"displayName": "Pat"})

    assert response.status_code == 503


def test_handshake_closes_the_transport_so_that_the_app_retries(owner_client, monkeypatch):
    close_transport = Mock()
    monkeypatch.setattr(hooks, "close_transport", close_transport)
    monkeypatch.setattr(hooks, "authenticate_session", Mock(side_effect=CONNECTION_ERROR))

    connect_socket(owner_client.token)

    close_transport.assert_called_once()
