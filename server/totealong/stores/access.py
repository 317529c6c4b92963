from uuid import UUID

from sqlalchemy import select, true, union_all

from totealong.circles.access import select_friend_pairs
from totealong.core.errors import ForbiddenError, NotFoundError
from totealong.core.visibility import VisibilityRule
from totealong.stores.models import Store
from totealong.users.models import User

_friends = select_friend_pairs().subquery()
_user_created_pairs = [
    select(Store.id, Store.creator_id).where(Store.creator_id.is_not(None)),
    select(Store.id, _friends.c.friend_id).join(_friends, _friends.c.user_id == Store.creator_id),
]
_imported_pairs = select(Store.id, User.id).join(User, true()).where(Store.creator_id.is_(None))

# A user-created store is visible to its creator and their friends, an imported one to everyone.
user_store_visibility = VisibilityRule(Store, union_all(*_user_created_pairs))
store_visibility = VisibilityRule(Store, union_all(*_user_created_pairs, _imported_pairs))


def find_visible_store(viewer_id: UUID, store_id: UUID | None) -> Store | None:
    """Return the store under a row lock, so that it is not deleted before the caller refers to it.

    A queued write can name a store that was deleted or hidden since. It then uses the name.
    """
    try:
        return store_visibility.get_visible(viewer_id, store_id, lock=True) if store_id else None
    except NotFoundError:
        return None


def get_owned_store(user: User, store_id: UUID) -> Store:
    """Return the store under a row lock, if `user` created it."""
    store = store_visibility.get_visible(user.id, store_id, lock=True)
    if store.creator_id != user.id:
        raise ForbiddenError("only the store's creator can change it")
    return store
