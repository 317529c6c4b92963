from collections.abc import Mapping
from typing import get_args
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, or_

from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.events import emit_after_commit
from totealong.core.localization import Language
from totealong.notifications.contents import NotificationContent
from totealong.notifications.models import Notification
from totealong.notifications.schemas import NotificationResponse
from totealong.users.models import User

INSERT_NOTIFICATIONS = insert(Notification)


def create_notifications(
    actor: User, content_by_recipient_id: Mapping[UUID, NotificationContent]
) -> None:
    """Notify each recipient except `actor`, in the app and by push, once the write commits."""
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
        if recipient_id != actor.id
    }
    if not rows_by_recipient_id:
        return
    db.session.execute(INSERT_NOTIFICATIONS, list(rows_by_recipient_id.values()))
    for recipient_id, row in rows_by_recipient_id.items():
        payload = NotificationResponse.model_validate(row)
        emit_after_commit("notification:new", payload, [recipient_id])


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


def erase_user_notifications(user_id: UUID) -> None:
    """Delete the notifications that were sent to `user_id` or that name them."""
    db.session.execute(
        delete(Notification).where(
            or_(Notification.user_id == user_id, Notification.actor_id == user_id)
        )
    )
