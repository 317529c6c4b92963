"""This package's part of `GET /sync`."""

from totealong.board.access import pin_visibility
from totealong.board.schemas import BoardPinResponse
from totealong.core.schemas import ResponseSchema
from totealong.core.statements import aggregate_rows


class Snapshot(ResponseSchema):
    board_pins: list[BoardPinResponse]


COLUMNS = [aggregate_rows(pin_visibility.select_all, BoardPinResponse).label("board_pins")]
