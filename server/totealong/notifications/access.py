from sqlalchemy import and_, bindparam

from totealong.circles.access import exclude_blocked
from totealong.notifications.models import Notification
from totealong.notifications.topics import PUSH_ONLY_TOPICS

# Holds for the rows in the in-app list of the `viewer_id` parameter.
IS_VISIBLE_TO_VIEWER = and_(
    Notification.user_id == bindparam("viewer_id"),
    Notification.topic.not_in(PUSH_ONLY_TOPICS),
    exclude_blocked(Notification.user_id, Notification.actor_id),
)
