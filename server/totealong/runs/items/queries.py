from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from totealong.core.database import db
from totealong.core.statements import BulkInsert, match_any_id
from totealong.runs.items.models import Item
from totealong.runs.items.schemas import ItemCreate, ItemResponse
from totealong.runs.requests.models import Request

# Plain rows are read about twice as fast as ORM instances.
ITEM_RESPONSE_COLUMNS = [Item.__table__.columns[name] for name in ItemResponse.model_fields]

SELECT_ITEM_ROWS = (
    select(*ITEM_RESPONSE_COLUMNS)
    .join(Request)
    .where(match_any_id(Request.id, "request_ids"))
    .order_by(Request.created_at, Request.id, Item.position)
)

INSERT_ITEMS = BulkInsert(Item, [*ItemCreate.model_fields, "request_id", "position"])


def insert_items(request_id: UUID, items: Iterable[ItemCreate], *, first_position: int) -> None:
    rows = [
        dict(item.model_dump(), request_id=request_id, position=position)
        for position, item in enumerate(items, start=first_position)
    ]
    INSERT_ITEMS.insert_rows(rows)


def load_item_rows(request_ids: Iterable[UUID]) -> Sequence[dict[str, Any]]:
    """Return the fields of ItemResponse for each item of `request_ids`, oldest request first."""
    result = db.session.execute(SELECT_ITEM_ROWS, {"request_ids": list(request_ids)})
    field_names = list(result.keys())
    return [dict(zip(field_names, row, strict=True)) for row in result.all()]
