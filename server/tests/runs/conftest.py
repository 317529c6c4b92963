import pytest
from sqlalchemy import select

from tests.support.clients import create_client
from tests.support.factories import MembershipFactory, UserFactory
from tests.support.run_api import post_items
from tests.support.runs import create_run
from totealong.core.database import db
from totealong.notifications.models import Notification


@pytest.fixture
def run(owner, circle):
    """A live run of `owner`, posted to `circle`."""
    return create_run(owner, circle)


@pytest.fixture
def item(member_client, run):
    """The one item of the list that `member` sent to `run`."""
    return post_items(member_client, run, "Eggs").json["items"][0]


@pytest.fixture
def other_member(circle):
    user = UserFactory(display_name="Theo")
    MembershipFactory(circle_id=circle.id, user_id=user.id)
    return user


@pytest.fixture
def other_member_client(other_member):
    return create_client(other_member)


@pytest.fixture
def list_topics():
    """Return a function that lists the topics of a user's notifications, oldest first."""

    def list_user_topics(user):
        statement = select(Notification.topic).filter_by(user_id=user.id)
        return db.session.scalars(statement.order_by(Notification.created_at)).all()

    return list_user_topics


@pytest.fixture
def run_scheduler(app):
    """Return the periodic task that starts due runs, with its own transaction."""
    return app.extensions["celery"].tasks["totealong.runs.tasks.start_due_runs"].run
