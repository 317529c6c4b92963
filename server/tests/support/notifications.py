from uuid import UUID

from sqlalchemy import select

from tests.support.clients import create_client
from tests.support.responses import get_synced
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.transactions import commit_transaction
from totealong.notifications.contents import RunLive
from totealong.notifications.models import Notification
from totealong.notifications.service import create_notifications
from totealong.notifications.tasks import RETRY_DELAY, dispatch_due_pushes

RUN_ID = "00000000-0000-4000-8000-000000000001"
RUN_LIVE = RunLive(
    run_id=UUID(RUN_ID), chain_name="Corner Market", eta_minutes=30, tagged_entry_count=0
)


def register_device(user, token, platform="ios"):
    """Sign `user` in on a new device with the push token `token`, and return its client."""
    client = create_client(user)
    response = client.put("/me/device", json={"platform": platform, "token": token})
    assert response.status_code == 204, response.json
    return client


def notify_user(actor, recipient, content=RUN_LIVE):
    create_notifications(actor, {recipient.id: content})
    commit_transaction()


def dispatch_after_retry_delay(time_machine):
    time_machine.move_to(get_current_time() + RETRY_DELAY)
    dispatch_due_pushes()
    commit_transaction()


def list_notifications(client):
    return get_synced(client, "notifications")


def list_topics(user):
    """Return the topics of the user's notifications, oldest first."""
    statement = select(Notification.topic).filter_by(user_id=user.id)
    return db.session.scalars(statement.order_by(Notification.created_at)).all()
