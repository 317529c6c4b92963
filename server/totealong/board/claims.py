"""Claims of runs on board pins. No function's statement count grows with its input."""

from collections.abc import Collection
from uuid import UUID

from totealong.board.access import pin_visibility
from totealong.board.events import emit_updated_pins
from totealong.board.models import BoardPin
from totealong.board.service import delete_matching_pins
from totealong.core.claims import UNCLAIMED_VALUES


def claim_pins(
    pin_ids: Collection[UUID], *, user_id: UUID, requester_id: UUID, run_id: UUID, runner_id: UUID
) -> set[UUID]:
    """Claim the unclaimed `pin_ids` that `user_id` may see and that `requester_id` wrote.

    Return the ids claimed. The author condition keeps a pin off other users' settlements.
    """
    pins = BoardPin.claim_rows(
        pin_ids,
        run_id,
        runner_id,
        BoardPin.user_id == requester_id,
        BoardPin.id.in_(pin_visibility.select_visible_ids(user_id)),
    )
    emit_updated_pins(pins)
    return {pin.id for pin in pins}


def release_pins(pin_ids: Collection[UUID]) -> None:
    emit_updated_pins(BoardPin.update_rows(pin_ids, UNCLAIMED_VALUES))


def complete_pins(pin_ids: Collection[UUID]) -> None:
    if pin_ids:
        delete_matching_pins(BoardPin.id.in_(pin_ids))
