from collections.abc import Mapping, Sequence
from typing import get_args
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, or_, select, update

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.events import BatchEvent, emit_after_commit
from totealong.core.localization import Language
from totealong.core.tasks import enqueue_after_commit
from totealong.notifications.access import IS_VISIBLE_TO_VIEWER
from totealong.notifications.contents import NotificationContent
from totealong.notifications.models import Notification
from totealong.notifications.schemas import NotificationResponse
from totealong.notifications.tasks import dispatch_due_pushes
from totealong.notifications.topics import PUSH_ONLY_TOPICS, PUSH_RULE_BY_TOPIC
from totealong.users.models import User

INSERT_NOTIFICATIONS = insert(Notification)


def create_notifications(
    actor: User, content_by_recipient_id: Mapping[UUID, NotificationContent]
) -> None:
    """Notify each recipient except `actor`, in the app and by push, once the write commits."""
    excluded_ids = {actor.id} | _find_opted_out_ids(content_by_recipient_id)
    translations_by_content = {
        content: _render_translations(content, actor.display_name)
        for content in set(content_by_recipient_id.values())
    }
    current_time = get_current_time()
    rows_by_recipient_id = {
        recipient_id: {
            "id": uuid4(),
            "version": 1,
            "user_id": recipient_id,
            "actor_id": actor.id,
            "topic": content.topic,
            "translations": translations_by_content[content],
            "target": content.get_target(),
            "read": False,
            "created_at": current_time,
            "push_due_at": current_time,
        }
        for recipient_id, content in content_by_recipient_id.items()
        if recipient_id not in excluded_ids
    }
    if not rows_by_recipient_id:
        return
    db.session.execute(INSERT_NOTIFICATIONS, list(rows_by_recipient_id.values()))
    for recipient_id, row in rows_by_recipient_id.items():
        if row["topic"] not in PUSH_ONLY_TOPICS:
            payload = NotificationResponse.model_validate(row)
            emit_after_commit("notification:new", payload, [recipient_id])
    enqueue_after_commit(dispatch_due_pushes)


def _find_opted_out_ids(content_by_recipient_id: Mapping[UUID, NotificationContent]) -> set[UUID]:
    """Return the recipients of a push-only topic who have not enabled it."""
    setting_name_by_id = {
        recipient_id: PUSH_RULE_BY_TOPIC[content.topic].setting_name
        for recipient_id, content in content_by_recipient_id.items()
        if content.topic in PUSH_ONLY_TOPICS
    }
    if not setting_name_by_id:
        return set()
    recipients = db.session.scalars(select(User).where(User.id.in_(setting_name_by_id)))
    return {user.id for user in recipients if not getattr(user, setting_name_by_id[user.id])}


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
