"""HTTP and Socket.IO clients that are signed in as a given user."""

from flask import current_app
from flask.testing import FlaskClient
from flask_socketio import SocketIOTestClient

from totealong.auth.sessions import create_session_token
from totealong.core.database import db
from totealong.core.events import socketio


class ApiClient(FlaskClient):
    def open(self, *args, **kwargs):
        # A new app context gives the request its own `g` and database session, as in production.
        with self.application.app_context():
            return super().open(*args, **kwargs)


class SocketClient(SocketIOTestClient):
    def connect(self, *args, **kwargs):
        with self.app.app_context():
            return super().connect(*args, **kwargs)

    def emit(self, *args, **kwargs):
        with self.app.app_context():
            return super().emit(*args, **kwargs)

    def pop_events(self):
        """Return the (name, payload) pairs received since the previous call."""
        return [(event["name"], event["args"][0]) for event in self.get_received() if event["args"]]

    def pop_payloads(self, event_name):
        return [payload for name, payload in self.pop_events() if name == event_name]


def create_token(user):
    token = create_session_token(user)
    db.session.commit()
    return token


def create_client(user):
    client = current_app.test_client()
    client.token = create_token(user)
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    return client


def connect_socket(token):
    return SocketClient(current_app._get_current_object(), socketio, auth={"token": token})
