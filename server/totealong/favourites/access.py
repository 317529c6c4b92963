from sqlalchemy import select, union_all

from totealong.circles.access import select_friend_pairs
from totealong.core.visibility import VisibilityRule
from totealong.favourites.models import Favourite

_friends = select_friend_pairs().subquery()

favourite_visibility = VisibilityRule(
    Favourite,
    union_all(
        select(Favourite.id, Favourite.user_id),
        select(Favourite.id, _friends.c.friend_id).join(
            _friends, _friends.c.user_id == Favourite.user_id
        ),
    ),
)
