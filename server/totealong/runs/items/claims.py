"""Keeps list entries and board pins consistent with the items that were made from them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from totealong.board.claims import claim_pins, complete_pins, release_pins
from totealong.core.database import db
from totealong.runs.items.events import emit_updated_items
from totealong.runs.items.models import Item
from totealong.runs.items.schemas import ItemCreate
from totealong.runs.models import Run
from totealong.runs.requests.access import get_request_viewer_ids
from totealong.runs.requests.models import Request
from totealong.shopping_list.claims import (
    claim_entries,
    complete_entries,
    release_entries,
    return_texts,
)

ItemType = TypeVar("ItemType", Item, ItemCreate)


def has_source(item: Item | ItemCreate) -> bool:
    return item.list_entry_id is not None or item.board_pin_id is not None


def claim_sources(
    items: Sequence[ItemType], run: Run, *, user_id: UUID, requester_id: UUID
) -> list[ItemType]:
    """Claim each item's entry or pin. Return the items except those whose claim failed."""
    if not any(map(has_source, items)):
        return list(items)
    claim = {"user_id": user_id, "run_id": run.id, "runner_id": run.runner_id}
    entry_ids = claim_entries(_get_entry_ids(items), **claim)
    pin_ids = claim_pins(_get_pin_ids(items), requester_id=requester_id, **claim)
    accepted_items = []
    for item in items:
        # Each id is consumed, so that two items that name one source give one item.
        if item.list_entry_id in entry_ids:
            entry_ids.remove(item.list_entry_id)
        elif item.board_pin_id in pin_ids:
            pin_ids.remove(item.board_pin_id)
        elif has_source(item):
            continue
        accepted_items.append(item)
    return accepted_items


def release_sources(items: Sequence[Item]) -> None:
    release_entries(_get_entry_ids(items))
    release_pins(_get_pin_ids(items))


def return_items(requests: Sequence[Request], *conditions: ColumnElement[bool]) -> None:
    """Reopen the source of each matching item, or else add its text to the requester's list."""
    requester_ids = {request.id: request.requester_id for request in requests}
    items = _load_items(requests, *conditions)
    return_texts(
        [(requester_ids[item.request_id], item.text) for item in items if not has_source(item)]
    )
    release_sources(items)
    _detach_sources(requests, items)


def complete_sources(requests: Sequence[Request]) -> None:
    """Complete the entries and pins that the items of delivered `requests` still claim."""
    items = _load_items(requests)
    complete_entries(_get_entry_ids(items))
    complete_pins(_get_pin_ids(items))
    _detach_sources(requests, items)


def _get_entry_ids(items: Iterable[Item | ItemCreate]) -> list[UUID]:
    return [item.list_entry_id for item in items if item.list_entry_id]


def _get_pin_ids(items: Iterable[Item | ItemCreate]) -> list[UUID]:
    return [item.board_pin_id for item in items if item.board_pin_id]


def _load_items(requests: Sequence[Request], *conditions: ColumnElement[bool]) -> Sequence[Item]:
    return db.session.scalars(
        select(Item)
        .where(Item.request_id.in_(request.id for request in requests), *conditions)
        .order_by(Item.request_id, Item.position)
    ).all()


def _detach_sources(requests: Sequence[Request], items: Sequence[Item]) -> None:
    item_ids = [item.id for item in items if has_source(item)]
    if not item_ids:
        return
    detached_items = db.session.scalars(
        update(Item)
        .where(Item.id.in_(item_ids))
        .values(list_entry_id=None, board_pin_id=None)
        .returning(Item),
        execution_options={"populate_existing": True},
    )
    items_by_request_id = defaultdict(list)
    for item in detached_items:
        items_by_request_id[item.request_id].append(item)
    for request in requests:
        emit_updated_items(items_by_request_id[request.id], get_request_viewer_ids(request))
