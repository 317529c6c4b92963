"""The people whom a user's app can name, and how much of each profile that user may see."""

from enum import IntEnum
from uuid import UUID

from sqlalchemy import (
    Select,
    SelectBase,
    Uuid,
    bindparam,
    case,
    func,
    literal,
    select,
    true,
    union_all,
)

from totealong.chat.models import InboxEntry
from totealong.circles.access import circle_visibility, friend_visibility
from totealong.circles.models import Block, Membership
from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.core.events import emit_sync_required
from totealong.runs.settlements.access import select_payee_ids
from totealong.runs.working_set import SELECT_COUNTERPARTY_IDS
from totealong.users.models import User
from totealong.users.signals import profile_updated


class ProfileAccess(IntEnum):
    """Each level includes the fields of the levels below it."""

    NAME = 1
    PAYMENT_HANDLES = 2
    FULL = 3


def _grant_access(user_ids: SelectBase, level: ProfileAccess) -> Select[UUID, int]:
    (user_id,) = user_ids.subquery().columns
    return select(user_id.label("user_id"), literal(level.value).label("level"))


_viewer_id = bindparam("viewer_id", type_=Uuid)
_co_member_ids = select(Membership.user_id).where(
    Membership.circle_id.in_(circle_visibility.select_visible_ids(_viewer_id))
)
_direct_chat_user_ids = select(InboxEntry.thread_id).filter_by(
    user_id=_viewer_id, thread_type="direct"
)
_grants = union_all(
    _grant_access(friend_visibility.select_visible_ids(_viewer_id), ProfileAccess.FULL),
    _grant_access(select_payee_ids(_viewer_id), ProfileAccess.PAYMENT_HANDLES),
    _grant_access(SELECT_COUNTERPARTY_IDS, ProfileAccess.NAME),
    _grant_access(_co_member_ids, ProfileAccess.NAME),
    _grant_access(_direct_chat_user_ids, ProfileAccess.NAME),
    _grant_access(select(Block.blocked_id).filter_by(blocker_id=_viewer_id), ProfileAccess.NAME),
).subquery()
_access = (
    select(_grants.c.user_id, func.max(_grants.c.level).label("level"))
    .where(_grants.c.user_id != _viewer_id)
    .group_by(_grants.c.user_id)
    .subquery()
)
_has_full_access = _access.c.level >= ProfileAccess.FULL.value
_has_handle_access = _access.c.level >= ProfileAccess.PAYMENT_HANDLES.value

# LIMIT forces one index lookup per user; a plain join is planned as a scan of the whole table.
_user = select(User).where(User.id == _access.c.user_id).limit(1).lateral()

SELECT_KNOWN_USERS = (
    select(
        _user.c.id,
        _user.c.version,
        _user.c.display_name,
        case((_has_full_access, _user.c.address)).label("address"),
        case((_has_handle_access, _user.c.venmo_handle)).label("venmo_handle"),
        case((_has_handle_access, _user.c.zelle_handle)).label("zelle_handle"),
        (~_has_full_access).label("is_restricted"),
    )
    .join_from(_access, _user, true())
    .order_by(_user.c.created_at, _user.c.id)
)


def check_user_known(viewer: User, user_id: UUID) -> None:
    """Raise NotFoundError unless `viewer` may see the name of `user_id`."""
    statement = SELECT_KNOWN_USERS.where(_access.c.user_id == user_id)
    if db.session.scalar(statement, {"viewer_id": viewer.id}) is None:
        raise NotFoundError("User")


@profile_updated.connect
def emit_sync_required_to_former_friends(user: User) -> None:
    """A former friend gets no `user:update`, but must not pay to an outdated handle."""
    rows = db.session.execute(SELECT_KNOWN_USERS, {"viewer_id": user.id})
    emit_sync_required(row.id for row in rows if row.is_restricted)
