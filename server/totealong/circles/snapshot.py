"""This package's part of `GET /sync`."""

from sqlalchemy import and_, bindparam, select

from totealong.circles import access, recipients
from totealong.circles.models import Membership
from totealong.circles.schemas import (
    BlockResponse,
    CircleResponse,
    MembershipResponse,
    PendingInviteResponse,
)
from totealong.core.database import db
from totealong.core.schemas import ResponseSchema
from totealong.users.models import User

SELECT_MEMBERSHIPS = (
    select(
        Membership.id,
        Membership.version,
        Membership.circle_id,
        Membership.user_id,
        Membership.role,
        Membership.created_at.label("joined_at"),
        and_(Membership.muted, Membership.user_id == bindparam("viewer_id")).label("muted"),
    )
    .where(
        Membership.circle_id.in_(
            access.circle_visibility.select_visible_ids(bindparam("viewer_id"))
        )
    )
    .order_by(Membership.created_at, Membership.id)
)


class Snapshot(ResponseSchema):
    circles: list[CircleResponse]
    memberships: list[MembershipResponse]
    pending_invites: list[PendingInviteResponse]
    blocks: list[BlockResponse]


def load_snapshot(user: User) -> dict[str, object]:
    return {
        "circles": access.circle_visibility.list_visible(user.id),
        "memberships": db.session.execute(SELECT_MEMBERSHIPS, {"viewer_id": user.id}).all(),
        "pending_invites": recipients.list_pending_invites(user),
        "blocks": access.block_visibility.list_visible(user.id),
    }
