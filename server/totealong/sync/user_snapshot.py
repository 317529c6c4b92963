"""The people in `GET /sync`."""

from totealong.circles.schemas import KnownUserResponse
from totealong.core.schemas import ResponseSchema
from totealong.core.statements import aggregate_rows
from totealong.users.models import User
from totealong.users.schemas import ProfileResponse
from totealong.workflows.known_users import SELECT_KNOWN_USERS


class Snapshot(ResponseSchema):
    me: ProfileResponse
    users: list[KnownUserResponse]


COLUMNS = [aggregate_rows(SELECT_KNOWN_USERS, KnownUserResponse).label("users")]


def load_snapshot(user: User) -> dict[str, object]:
    return {"me": user}
