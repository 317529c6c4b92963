"""This package's part of `GET /sync`."""

from totealong.circles import access
from totealong.circles.schemas import CircleResponse, MembershipResponse
from totealong.core.schemas import ResponseSchema
from totealong.users.models import User


class Snapshot(ResponseSchema):
    circles: list[CircleResponse]
    memberships: list[MembershipResponse]


def load_snapshot(user: User) -> dict[str, object]:
    return {
        "circles": access.circle_visibility.list_visible(user.id),
        "memberships": access.membership_visibility.list_visible(user.id),
    }
