from collections.abc import Iterable, Sequence
from uuid import UUID

from totealong.core.events import BatchEvent, emit_after_commit
from totealong.runs.items.models import Item
from totealong.runs.items.schemas import ItemResponse


def emit_updated_items(items: Sequence[Item], viewer_ids: Iterable[UUID]) -> None:
    if items:
        event = BatchEvent(entities=[ItemResponse.model_validate(item) for item in items])
        emit_after_commit("item:batch", event, viewer_ids)
