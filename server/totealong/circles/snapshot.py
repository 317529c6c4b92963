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
from totealong.core.schemas import ResponseSchema
from totealong.core.statements import aggregate_rows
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


COLUMNS = [
    aggregate_rows(access.circle_visibility.select_all, CircleResponse).label("circles"),
    aggregate_rows(SELECT_MEMBERSHIPS, MembershipResponse).label("memberships"),
    aggregate_rows(access.block_visibility.select_all, BlockResponse).label("blocks"),
]


def load_snapshot(user: User) -> dict[str, object]:
    return {"pending_invites": recipients.list_pending_invites(user)}
