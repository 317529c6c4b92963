"""This package's part of `GET /sync`."""

from sqlalchemy import select

from totealong.core.schemas import ResponseSchema
from totealong.core.statements import aggregate_rows
from totealong.notifications.access import IS_VISIBLE_TO_VIEWER
from totealong.notifications.models import Notification
from totealong.notifications.schemas import NotificationResponse

MAX_LISTED_NOTIFICATIONS = 30

SELECT_LATEST_NOTIFICATIONS = (
    select(Notification)
    .where(IS_VISIBLE_TO_VIEWER)
    .order_by(Notification.created_at.desc(), Notification.id)
    .limit(MAX_LISTED_NOTIFICATIONS)
)


class Snapshot(ResponseSchema):
    notifications: list[NotificationResponse]


COLUMNS = [aggregate_rows(SELECT_LATEST_NOTIFICATIONS, NotificationResponse).label("notifications")]
