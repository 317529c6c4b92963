"""Spells store tags as the imported stores do. The app knows only the catalogue's chains."""

from collections.abc import Sequence
from typing import Protocol

from sqlalchemy import ARRAY, Text, bindparam, func, select

from totealong.core.database import db
from totealong.core.text import normalize_name
from totealong.stores.models import Store

_name = func.unnest(bindparam("normalized_names", type_=ARRAY(Text))).column_valued("name")
SELECT_CHAIN_NAMES = select(
    _name,
    select(Store.chain_name)
    .where(Store.normalized_name == _name, Store.creator_id.is_(None))
    .limit(1)
    .scalar_subquery(),
)


class TaggedRow(Protocol):
    store_tag: str | None


def resolve_store_tags(rows: Sequence[TaggedRow]) -> None:
    """Replace each `store_tag` that names an imported store with that store's `chain_name`."""
    names = {normalize_name(row.store_tag) for row in rows if row.store_tag}
    if not names:
        return
    result = db.session.execute(SELECT_CHAIN_NAMES, {"normalized_names": list(names)})
    chain_names = dict(result.all())
    for row in rows:
        if row.store_tag:
            row.store_tag = chain_names[normalize_name(row.store_tag)] or row.store_tag
