from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Update, delete, or_, select, update

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.events import emit_after_commit
from totealong.core.tasks import CLEANUP_INTERVAL_SECONDS, enqueue_after_commit, register_task
from totealong.gateways import get_gateways
from totealong.gateways.push import PushResult
from totealong.notifications.models import Notification
from totealong.notifications.schemas import NotificationResponse
from totealong.notifications.topics import PUSH_ONLY_TOPICS, PUSH_RULE_BY_TOPIC
from totealong.users.models import User

MAX_PUSH_ATTEMPTS = 2
RETRY_DELAY = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(days=30)


@register_task(interval_seconds=10)
def dispatch_due_pushes() -> None:
    """Enqueue each due push. It falls due again after RETRY_DELAY, in case its task is lost."""
    current_time = get_current_time()
    due_ids = (
        select(Notification.id)
        .where(Notification.push_due_at <= current_time)
        .with_for_update(skip_locked=True)
    )
    notifications = db.session.scalars(
        _update_push_state(Notification.id.in_(due_ids))
        .values(push_due_at=current_time + RETRY_DELAY)
        .returning(Notification)
    )
    for notification in notifications:
        attempt_number = notification.push_attempt_count + 1
        enqueue_after_commit(attempt_push, str(notification.id), attempt_number)
        # Emitted here, so that the cost of a request does not include one event per recipient.
        if attempt_number == 1 and notification.topic not in PUSH_ONLY_TOPICS:
            payload = NotificationResponse.model_validate(notification)
            emit_after_commit("notification:new", payload, [notification.user_id])


@register_task()
def attempt_push(notification_id: str, attempt_number: int) -> None:
    """Make attempt `attempt_number`, unless a duplicate of this task already has."""
    is_notification = Notification.id == UUID(notification_id)
    retry_at = get_current_time() + RETRY_DELAY if attempt_number < MAX_PUSH_ATTEMPTS else None
    notification = db.session.scalar(
        _update_push_state(is_notification)
        .where(Notification.push_attempt_count < attempt_number)
        .values(push_attempt_count=attempt_number, push_due_at=retry_at)
        .returning(Notification)
    )
    if notification is not None and _send_push(notification) == "ok":
        db.session.execute(_update_push_state(is_notification).values(push_due_at=None))


def _update_push_state(condition: ColumnElement[bool]) -> Update:
    # The app never sees the push state, so a new version would only invalidate its cache.
    return update(Notification).where(condition).values(version=Notification.version)


def _send_push(notification: Notification) -> PushResult:
    gateway = get_gateways().push
    recipient = db.session.get_one(User, notification.user_id)
    rule = PUSH_RULE_BY_TOPIC[notification.topic]
    if gateway is None or not getattr(recipient, rule.setting_name):
        return "ok"
    payload = {
        "id": str(notification.id),
        **notification.translations[recipient.language],
        "topic": notification.topic,
        "target": notification.target,
    }
    return gateway.send(recipient.id, rule.kind, payload)


@register_task(interval_seconds=CLEANUP_INTERVAL_SECONDS)
def delete_expired_notifications() -> None:
    db.session.execute(
        delete(Notification).where(
            or_(
                Notification.created_at < get_current_time() - RETENTION_PERIOD,
                Notification.topic.in_(PUSH_ONLY_TOPICS) & Notification.push_due_at.is_(None),
            )
        )
    )
