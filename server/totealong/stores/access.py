from sqlalchemy import ColumnElement, or_, select, true

from totealong.circles.access import UserIdExpression, select_friend_pairs
from totealong.core.visibility import VisibilityRule
from totealong.stores.models import Store
from totealong.users.models import User


def is_store_visible(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Imported stores are public. A user-placed one is visible to its creator and their friends."""
    pairs = select_friend_pairs().subquery()
    friend_ids = select(pairs.c.friend_id).where(pairs.c.user_id == viewer_id)
    return or_(
        Store.creator_id.is_(None), Store.creator_id == viewer_id, Store.creator_id.in_(friend_ids)
    )


store_visibility = VisibilityRule(
    Store, select(Store.id, User.id).join(User, true()).where(is_store_visible(User.id))
)
