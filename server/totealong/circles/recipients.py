"""The phone numbers of contacts invites, and the verified users that they match."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select, update

from totealong.circles.access import exclude_blocked
from totealong.circles.models import (
    Circle,
    Invite,
    InviteRecipient,
    MemberRemoval,
    Membership,
    RecipientStatus,
)
from totealong.circles.schemas import PendingInviteResponse
from totealong.core.clock import get_current_time
from totealong.core.database import db
from totealong.users.models import User

SELECT_PENDING_INVITES = (
    select(
        InviteRecipient.id,
        InviteRecipient.version,
        Invite.token,
        Invite.circle_id,
        Circle.name.label("circle_name"),
        User.display_name.label("inviter_name"),
    )
    .join(Invite, Invite.id == InviteRecipient.invite_id)
    .join(Invite.circle)
    .join(Invite.inviter)
    .where(
        InviteRecipient.phone_hash == bindparam("phone_hash"),
        InviteRecipient.status == "pending",
        Invite.expires_at > bindparam("current_time"),
        exclude_blocked(Invite.inviter_id, bindparam("user_id")),
        ~exists().where(
            Membership.circle_id == Invite.circle_id, Membership.user_id == bindparam("user_id")
        ),
        ~exists().where(
            MemberRemoval.circle_id == Invite.circle_id,
            MemberRemoval.user_id == bindparam("user_id"),
            MemberRemoval.removed_at >= Invite.created_at,
        ),
    )
    .order_by(Invite.created_at)
)


def list_pending_invites(user: User) -> list[PendingInviteResponse]:
    """Return the newest unanswered invite per circle to the verified number of `user`."""
    if user.phone_hash is None:
        return []
    rows = db.session.execute(
        SELECT_PENDING_INVITES,
        {"user_id": user.id, "phone_hash": user.phone_hash, "current_time": get_current_time()},
    )
    rows_by_circle_id = {row.circle_id: row for row in rows}
    return [PendingInviteResponse.model_validate(row) for row in rows_by_circle_id.values()]


def list_invited_user_ids(*invite_conditions: ColumnElement[bool]) -> Sequence[UUID]:
    """Return the users who have not yet answered an invite that matches `invite_conditions`."""
    return db.session.scalars(
        select(User.id)
        .join(InviteRecipient, InviteRecipient.phone_hash == User.phone_hash)
        .join(Invite, Invite.id == InviteRecipient.invite_id)
        .where(InviteRecipient.status == "pending", *invite_conditions)
    ).all()


def is_unused_recipient(user: User, invite: Invite) -> bool:
    """Return whether `invite` was sent to the user's verified number, which has not joined yet."""
    is_recipient = exists().where(
        InviteRecipient.invite_id == invite.id,
        InviteRecipient.phone_hash == user.phone_hash,
        InviteRecipient.status != "accepted",
    )
    return db.session.execute(select(is_recipient)).scalar_one()


def record_answer(user: User, circle_id: UUID, status: RecipientStatus) -> None:
    """Set `status` on each unaccepted invite to `circle_id` for the user's verified number."""
    db.session.execute(
        update(InviteRecipient)
        .where(
            InviteRecipient.phone_hash == user.phone_hash,
            InviteRecipient.status != "accepted",
            InviteRecipient.invite_id.in_(select(Invite.id).filter_by(circle_id=circle_id)),
        )
        .values(status=status)
    )
