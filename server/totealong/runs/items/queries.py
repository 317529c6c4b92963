from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from totealong.core.database import db
from totealong.runs.items.models import Item
from totealong.runs.items.schemas import ItemResponse

# Plain rows are read about twice as fast as ORM instances.
ITEM_RESPONSE_COLUMNS = [Item.__table__.columns[name] for name in ItemResponse.model_fields]

SELECT_ITEM_ROWS = (
    select(*ITEM_RESPONSE_COLUMNS)
    .where(Item.request_id.in_(bindparam("request_ids")))
    .order_by(Item.request_id, Item.position)
)


def load_item_rows(request_ids: Iterable[UUID]) -> Sequence[dict[str, Any]]:
    """Return the fields of ItemResponse for each item of `request_ids`, in the order added."""
    result = db.session.execute(SELECT_ITEM_ROWS, {"request_ids": list(request_ids)})
    field_names = list(result.keys())
    return [dict(zip(field_names, row, strict=True)) for row in result.all()]
