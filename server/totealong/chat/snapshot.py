"""This package's part of `GET /sync`."""

from totealong.core.schemas import ResponseSchema
from totealong.users.models import User


class Snapshot(ResponseSchema):
    pass


def load_snapshot(user: User) -> dict[str, object]:
    return {}
