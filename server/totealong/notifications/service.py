from collections.abc import Mapping, Sequence
from typing import get_args
from uuid import UUID, uuid4

from sqlalchemy import delete, or_, select, update

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.events import BatchEvent, emit_after_commit
from totealong.core.localization import Language
from totealong.core.statements import BulkInsert, match_any_id
from totealong.core.tasks import enqueue_after_commit
from totealong.notifications.access import IS_VISIBLE_TO_VIEWER
from totealong.notifications.contents import NotificationContent
from totealong.notifications.models import Notification
from totealong.notifications.schemas import NotificationResponse
from totealong.notifications.tasks import dispatch_due_pushes
from totealong.notifications.topics import PUSH_ONLY_TOPICS, PUSH_RULE_BY_TOPIC
from totealong.users.models import User

INSERT_NOTIFICATIONS = BulkInsert(
    Notification, ["id", "user_id", "actor_id", "topic", "translations", "target", "push_due_at"]
)
SELECT_OPTED_OUT_IDS_BY_TOPIC = {
    topic: select(User.id).where(
        match_any_id(User.id, "user_ids"), ~getattr(User, PUSH_RULE_BY_TOPIC[topic].setting_name)
    )
    for topic in PUSH_ONLY_TOPICS
}


def create_notifications(
    actor: User, content_by_recipient_id: Mapping[UUID, NotificationContent]
) -> None:
    """Notify each recipient except `actor`, in the app and by push, once the write commits."""
    excluded_ids = {actor.id} | _find_opted_out_ids(content_by_recipient_id)
    values_by_content = {
        content: {
            "actor_id": actor.id,
            "topic": content.topic,
            "translations": _render_translations(content, actor.display_name),
            "target": content.get_target(),
            "push_due_at": get_current_time(),
        }
        for content in set(content_by_recipient_id.values())
    }
    rows = [
        {"id": uuid4(), "user_id": recipient_id, **values_by_content[content]}
        for recipient_id, content in content_by_recipient_id.items()
        if recipient_id not in excluded_ids
    ]
    if rows:
        INSERT_NOTIFICATIONS.insert_rows(rows)
        enqueue_after_commit(dispatch_due_pushes)


def _find_opted_out_ids(content_by_recipient_id: Mapping[UUID, NotificationContent]) -> set[UUID]:
    """Return the recipients of a push-only topic who have not enabled it."""
    opted_out_ids: set[UUID] = set()
    for topic, statement in SELECT_OPTED_OUT_IDS_BY_TOPIC.items():
        recipient_ids = [
            recipient_id
            for recipient_id, content in content_by_recipient_id.items()
            if content.topic == topic
        ]
        if recipient_ids:
            opted_out_ids.update(db.session.scalars(statement, {"user_ids": recipient_ids}))
    return opted_out_ids


def _render_translations(
    content: NotificationContent, actor_name: str
) -> dict[str, dict[str, str]]:
    return {
        language: {
            "title": content.render_title(language, actor_name),
            "body": content.render_body(language),
        }
        for language in get_args(Language)
    }


def mark_notifications_read(user: User, notification_ids: list[UUID]) -> Sequence[Notification]:
    notifications = db.session.scalars(
        update(Notification)
        .where(Notification.id.in_(notification_ids), IS_VISIBLE_TO_VIEWER)
        .values(read=True)
        .returning(Notification),
        {"viewer_id": user.id},
    ).all()
    entities = [NotificationResponse.model_validate(entity) for entity in notifications]
    emit_after_commit("notification:batch", BatchEvent(entities=entities), [user.id])
    return notifications


def erase_user_notifications(user_id: UUID) -> None:
    """Delete the notifications that were sent to `user_id` or that name them."""
    db.session.execute(
        delete(Notification).where(
            or_(Notification.user_id == user_id, Notification.actor_id == user_id)
        )
    )
