from uuid import UUID

from totealong.board import service
from totealong.board.models import BoardPin
from totealong.board.schemas import (
    BoardPinCreate,
    BoardPinResponse,
    BoardPinUpdate,
    BoardQuery,
    BoardResponse,
)
from totealong.core.blueprint import Blueprint
from totealong.users.current_user import get_current_user

blueprint = Blueprint("board", __name__)


@blueprint.get("/board")
@blueprint.input(BoardQuery, location="query")
@blueprint.output(BoardResponse)
def list_pins(query_data: BoardQuery) -> dict[str, object]:
    """Return the pins of one circle, or of all the caller's circles."""
    return {"pins": service.list_pins(get_current_user(), query_data.circle_id)}


@blueprint.post("/board")
@blueprint.input(BoardPinCreate)
@blueprint.output(BoardPinResponse, status_code=201)
def create_pin(json_data: BoardPinCreate) -> BoardPin:
    """Create a pin on a circle's board."""
    return service.create_pin(get_current_user(), json_data)


@blueprint.patch("/board/<uuid:pin_id>")
@blueprint.input(BoardPinUpdate)
@blueprint.output(BoardPinResponse)
def update_pin(pin_id: UUID, json_data: BoardPinUpdate) -> BoardPin:
    """Edit one of the caller's pins."""
    return service.update_pin(get_current_user(), pin_id, json_data.get_changes())


@blueprint.delete("/board/<uuid:pin_id>")
@blueprint.output({}, status_code=204)
def delete_pin(pin_id: UUID) -> None:
    """Remove one of the caller's pins."""
    service.delete_pin(get_current_user(), pin_id)
