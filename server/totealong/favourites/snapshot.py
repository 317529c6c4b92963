"""This package's part of `GET /sync`."""

from totealong.core.schemas import ResponseSchema
from totealong.favourites.access import favourite_visibility
from totealong.favourites.schemas import FavouriteResponse
from totealong.users.models import User


class Snapshot(ResponseSchema):
    favourites: list[FavouriteResponse]


def load_snapshot(user: User) -> dict[str, object]:
    return {"favourites": favourite_visibility.list_visible(user.id)}
