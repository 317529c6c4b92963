"""This package's part of `GET /sync`."""

from totealong.board.access import pin_visibility
from totealong.board.schemas import BoardPinResponse
from totealong.core.schemas import ResponseSchema
from totealong.users.models import User


class Snapshot(ResponseSchema):
    board_pins: list[BoardPinResponse]


def load_snapshot(user: User) -> dict[str, object]:
    return {"board_pins": pin_visibility.list_visible(user.id)}
