from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from totealong.circles.models import Invite, Membership
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.core.errors import check_limit

MAX_CIRCLES_PER_USER = 50
MAX_MEMBERS_PER_CIRCLE = 200
MAX_ACTIVE_INVITES_PER_CIRCLE = 100
MAX_RECIPIENTS_PER_INVITE = 20


def check_circle_limit(user_id: UUID) -> None:
    """Raise unless `user_id` has room for one more circle."""
    circle_count = _count_rows(Membership.user_id == user_id) + 1
    check_limit("tooManyCircles", "circles per user", circle_count, MAX_CIRCLES_PER_USER)


def check_member_limit(circle_id: UUID) -> None:
    """Raise unless `circle_id` has room for one more member."""
    member_count = _count_rows(Membership.circle_id == circle_id) + 1
    check_limit("circleFull", "members per circle", member_count, MAX_MEMBERS_PER_CIRCLE)


def check_invite_limit(circle_id: UUID) -> None:
    """Raise unless `circle_id` has room for one more unexpired invite."""
    invite_count = (
        _count_rows(Invite.circle_id == circle_id, Invite.expires_at > get_current_time()) + 1
    )
    check_limit("tooManyInvites", "active invites", invite_count, MAX_ACTIVE_INVITES_PER_CIRCLE)


def check_recipient_limit(recipient_count: int) -> None:
    check_limit("tooManyRecipients", "phoneNumbers", recipient_count, MAX_RECIPIENTS_PER_INVITE)


def _count_rows(*conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).where(*conditions)).scalar_one()
