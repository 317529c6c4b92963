"""The people in `GET /sync`."""

from totealong.circles.access import friend_visibility
from totealong.core.schemas import ResponseSchema
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse, UserResponse


class Snapshot(ResponseSchema):
    me: ProfileResponse
    users: list[UserResponse]


def load_snapshot(user: User) -> dict[str, object]:
    return {"me": user, "users": friend_visibility.list_visible(user.id)}
