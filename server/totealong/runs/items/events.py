from collections.abc import Iterable, Sequence
from uuid import UUID

from totealong.core.database import db
from totealong.core.events import BatchEvent, emit_after_commit
from totealong.runs.items.models import Item
from totealong.runs.items.schemas import ItemResponse
from totealong.runs.models import Run
from totealong.runs.requests.access import get_request_viewer_ids
from totealong.runs.requests.models import Request
from totealong.runs.signals import run_items_changed
from totealong.users.models import User


def emit_item_update(actor: User, item: Item, request: Request, run: Run | None) -> ItemResponse:
    """Flush and emit `item`, and return the payload."""
    db.session.flush()
    payload = ItemResponse.model_validate(item)
    emit_after_commit("item:update", payload, get_request_viewer_ids(request))
    if run:
        run_items_changed.send(run, actor_id=actor.id)
    return payload


def emit_updated_items(items: Sequence[Item], viewer_ids: Iterable[UUID]) -> None:
    if items:
        event = BatchEvent(entities=[ItemResponse.model_validate(item) for item in items])
        emit_after_commit("item:batch", event, viewer_ids)
