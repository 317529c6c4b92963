"""Tests run on a temporary PostgreSQL database built by the migrations, emptied after each test."""

import flask_migrate
import pytest
from socketio import Manager
from sqlalchemy import text

from dev.databases import create_temporary_settings
from dev.fakes import create_fake_gateways
from tests.support.clients import ApiClient, create_client
from tests.support.factories import UserFactory, create_circle
from totealong.app import create_app
from totealong.core.database import db
from totealong.core.events import socketio
from totealong.core.rate_limits import limiter
from totealong.core.tasks import publish_tasks


@pytest.fixture(scope="session")
def app():
    with create_temporary_settings() as settings:
        app = create_app(settings, create_fake_gateways())
        app.testing = True
        app.test_client_class = ApiClient
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        app.extensions["dispatch_task"] = lambda call: publish_tasks([call])
        # Flask-SocketIO's test client does not support the Redis manager.
        socketio.server.manager = Manager()
        socketio.server.manager.set_server(socketio.server)
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture(autouse=True)
def app_context(app):
    app.extensions["gateways"] = create_fake_gateways()
    with app.app_context():
        yield
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
        limiter.reset()


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def owner():
    return UserFactory(display_name="Ana")


@pytest.fixture
def member():
    return UserFactory(display_name="Rosa")


@pytest.fixture
def stranger():
    return UserFactory(display_name="Sam")


@pytest.fixture
def circle(owner, member):
    return create_circle(owner, member)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def stranger_client(stranger):
    return create_client(stranger)
