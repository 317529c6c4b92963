from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from totealong.board.access import PIN_VIEWER_PAIRS
from totealong.board.models import BoardPin
from totealong.board.schemas import BoardPinResponse
from totealong.core.database import db
from totealong.core.events import BatchEvent, emit_after_commit


def emit_updated_pins(pins: Sequence[BoardPin]) -> None:
    for viewer_ids, group in _group_by_viewers(pins).items():
        event = BatchEvent(entities=[BoardPinResponse.model_validate(pin) for pin in group])
        emit_after_commit("boardPin:batch", event, viewer_ids)


def emit_deleted_pins(pins: Sequence[BoardPin]) -> None:
    """Call this before deleting `pins`: their rows determine the recipients."""
    for viewer_ids, group in _group_by_viewers(pins).items():
        event = BatchEvent(deleted_ids=[pin.id for pin in group])
        emit_after_commit("boardPin:batch", event, viewer_ids)


def _group_by_viewers(pins: Sequence[BoardPin]) -> dict[frozenset[UUID], list[BoardPin]]:
    if not pins:
        return {}
    viewer_ids_by_pin_id = defaultdict(set)
    pairs = PIN_VIEWER_PAIRS.where(BoardPin.id.in_([pin.id for pin in pins]))
    for pin_id, viewer_id in db.session.execute(pairs):
        viewer_ids_by_pin_id[pin_id].add(viewer_id)
    groups = defaultdict(list)
    for pin in pins:
        groups[frozenset(viewer_ids_by_pin_id[pin.id])].append(pin)
    return groups
