from uuid import UUID

from totealong.circles.models import Invite, Membership
from totealong.core.clock import get_current_time
from totealong.core.errors import check_limit
from totealong.core.statements import count_rows

MAX_CIRCLES_PER_USER = 50
MAX_MEMBERS_PER_CIRCLE = 200
MAX_ACTIVE_INVITES_PER_CIRCLE = 100
MAX_RECIPIENTS_PER_INVITE = 20


def check_circle_limit(user_id: UUID) -> None:
    """Raise unless `user_id` is below MAX_CIRCLES_PER_USER."""
    circle_count = count_rows(Membership.user_id == user_id) + 1
    check_limit("tooManyCircles", "circles per user", circle_count, MAX_CIRCLES_PER_USER)


def check_member_limit(circle_id: UUID) -> None:
    """Raise unless `circle_id` is below MAX_MEMBERS_PER_CIRCLE."""
    member_count = count_rows(Membership.circle_id == circle_id) + 1
    check_limit("circleFull", "members per circle", member_count, MAX_MEMBERS_PER_CIRCLE)


def check_invite_limit(circle_id: UUID) -> None:
    """Raise unless `circle_id` is below MAX_ACTIVE_INVITES_PER_CIRCLE."""
    invite_count = (
        count_rows(Invite.circle_id == circle_id, Invite.expires_at > get_current_time()) + 1
    )
    check_limit("tooManyInvites", "active invites", invite_count, MAX_ACTIVE_INVITES_PER_CIRCLE)


def check_recipient_limit(recipient_count: int) -> None:
    check_limit("tooManyRecipients", "phoneNumbers", recipient_count, MAX_RECIPIENTS_PER_INVITE)
