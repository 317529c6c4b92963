"""The people in `GET /sync`."""

from totealong.circles.schemas import KnownUserResponse
from totealong.core.database import db
from totealong.core.schemas import ResponseSchema
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse
from totealong.workflows.known_users import SELECT_KNOWN_USERS


class Snapshot(ResponseSchema):
    me: ProfileResponse
    users: list[KnownUserResponse]


def load_snapshot(user: User) -> dict[str, object]:
    known_users = db.session.execute(SELECT_KNOWN_USERS, {"viewer_id": user.id}).all()
    return {"me": user, "users": known_users}
