from uuid import UUID

from sqlalchemy import select

from totealong.board.models import BoardPin
from totealong.circles.access import exclude_blocked
from totealong.circles.models import Membership
from totealong.core.errors import ForbiddenError
from totealong.core.visibility import VisibilityRule
from totealong.users.models import User

PIN_VIEWER_PAIRS = (
    select(BoardPin.id, Membership.user_id)
    .join(Membership, Membership.circle_id == BoardPin.circle_id)
    .where(exclude_blocked(BoardPin.user_id, Membership.user_id))
)

pin_visibility = VisibilityRule(BoardPin, PIN_VIEWER_PAIRS)


def get_owned_pin(user: User, pin_id: UUID) -> BoardPin:
    """Return the pin under a row lock, if `user` is its author."""
    pin = pin_visibility.get_visible(user.id, pin_id, lock=True)
    if pin.user_id != user.id:
        raise ForbiddenError("only the author can change a pin")
    return pin
