"""Settlements as each party may see them, in responses and events."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from totealong.core.database import db
from totealong.core.events import BatchEvent, emit_after_commit
from totealong.core.statements import match_any_id
from totealong.runs.settlements.models import Settlement
from totealong.runs.settlements.schemas import SettlementResponse

SELECT_SETTLEMENTS = (
    select(Settlement).where(match_any_id(Settlement.id, "request_ids")).order_by(Settlement.id)
)


def serialize_settlement(settlement: Settlement, viewer_id: UUID) -> SettlementResponse:
    response = SettlementResponse.model_validate(settlement)
    if viewer_id != settlement.runner_id and not settlement.photo_released:
        response.photo_id = None
    return response


def load_serialized_settlements(
    request_ids: Iterable[UUID], viewer_id: UUID
) -> list[SettlementResponse]:
    """Load in one statement. The caller has checked that `viewer_id` may see `request_ids`."""
    settlements = db.session.scalars(SELECT_SETTLEMENTS, {"request_ids": list(request_ids)})
    return [serialize_settlement(settlement, viewer_id) for settlement in settlements]


def emit_settlements(settlements: Iterable[Settlement]) -> None:
    payloads_by_viewer_id = defaultdict(list)
    for settlement in settlements:
        for viewer_id in (settlement.runner_id, settlement.requester_id):
            payloads_by_viewer_id[viewer_id].append(serialize_settlement(settlement, viewer_id))
    for viewer_id, payloads in payloads_by_viewer_id.items():
        emit_after_commit("settlement:batch", BatchEvent(entities=payloads), [viewer_id])
