from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Result, select

from totealong.core.database import db
from totealong.core.statements import BulkInsert, match_any_id
from totealong.runs.items.models import Item
from totealong.runs.items.schemas import ItemCreate, ItemResponse
from totealong.runs.requests.models import Request

# Selecting from the tables is about twice as fast as loading ORM instances.
_items, _requests = Item.__table__, Request.__table__
ITEM_RESPONSE_COLUMNS = [_items.c[name] for name in ItemResponse.model_fields]

SELECT_ITEM_ROWS = (
    select(*ITEM_RESPONSE_COLUMNS)
    .join(_requests)
    .where(match_any_id(_requests.c.id, "request_ids"))
    .order_by(_requests.c.created_at, _requests.c.id, _items.c.position)
)

INSERT_ITEMS = BulkInsert(
    Item, [*ItemCreate.model_fields, "request_id", "position"], returning=ITEM_RESPONSE_COLUMNS
)


def insert_items(
    request_id: UUID, items: Iterable[ItemCreate], *, first_position: int
) -> list[dict[str, Any]]:
    """Insert `items`, and return the fields of ItemResponse for each."""
    rows = [
        dict(item.model_dump(), request_id=request_id, position=position)
        for position, item in enumerate(items, start=first_position)
    ]
    return _fetch_item_rows(INSERT_ITEMS.insert_rows(rows))


def load_item_rows(request_ids: Iterable[UUID]) -> list[dict[str, Any]]:
    """Return the fields of ItemResponse for each item of `request_ids`, oldest request first."""
    return _fetch_item_rows(
        db.session.execute(SELECT_ITEM_ROWS, {"request_ids": list(request_ids)})
    )


def _fetch_item_rows(result: Result[Any]) -> list[dict[str, Any]]:
    field_names = list(result.keys())
    return [dict(zip(field_names, row, strict=True)) for row in result.all()]
