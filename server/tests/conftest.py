"""Tests run on a temporary PostgreSQL database built by the migrations, emptied after each test."""

import flask_migrate
import pytest
from socketio import Manager
from sqlalchemy import text

from dev.databases import create_temporary_settings
from dev.fakes import create_fake_gateways
from tests.support.clients import ApiClient, create_client
from tests.support.factories import MembershipFactory, UserFactory, create_circle
from tests.support.invites import create_invite
from tests.support.run_api import patch_item, post_items
from tests.support.runs import create_run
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


@pytest.fixture
def other_member(circle):
    user = UserFactory(display_name="Dan")
    MembershipFactory(circle_id=circle.id, user_id=user.id)
    return user


@pytest.fixture
def other_member_client(other_member):
    return create_client(other_member)


@pytest.fixture
def invite(owner_client, circle):
    return create_invite(owner_client, circle)


@pytest.fixture
def run(owner, circle):
    """A live run of `owner`, posted to `circle`."""
    return create_run(owner, circle)


@pytest.fixture
def item(member_client, run):
    """The one item of the list that `member` sent to `run`."""
    return post_items(member_client, run, "Eggs").json["items"][0]


@pytest.fixture
def checked_item(owner_client, item):
    return patch_item(owner_client, item, checked=True).json


@pytest.fixture
def run_scheduler(app):
    """Return the periodic task that starts due runs, with its own transaction."""
    return app.extensions["celery"].tasks["totealong.runs.tasks.start_due_runs"].run
