"""This package's part of `GET /sync`."""

from sqlalchemy import select

from totealong.core.database import db
from totealong.core.schemas import ResponseSchema
from totealong.notifications.access import IS_VISIBLE_TO_VIEWER
from totealong.notifications.models import Notification
from totealong.notifications.schemas import NotificationResponse
from totealong.users.models import User

MAX_LISTED_NOTIFICATIONS = 30

SELECT_LATEST_NOTIFICATIONS = (
    select(Notification)
    .where(IS_VISIBLE_TO_VIEWER)
    .order_by(Notification.created_at.desc(), Notification.id)
    .limit(MAX_LISTED_NOTIFICATIONS)
)


class Snapshot(ResponseSchema):
    notifications: list[NotificationResponse]


def load_snapshot(user: User) -> dict[str, object]:
    notifications = db.session.scalars(SELECT_LATEST_NOTIFICATIONS, {"viewer_id": user.id})
    return {"notifications": notifications.all()}
