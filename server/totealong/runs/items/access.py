from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, true, union_all
from sqlalchemy.orm import aliased

from totealong.core.database import db
from totealong.core.errors import NotFoundError
from totealong.media.access import register_media_viewers
from totealong.runs.access import check_unfinished
from totealong.runs.items.models import Item, RemovedItem
from totealong.runs.models import Run
from totealong.runs.requests.access import (
    IS_VISIBLE_TO_REQUESTER,
    IS_VISIBLE_TO_VIEWER,
    LOCK_RUN_OF_VISIBLE_REQUEST,
    check_open,
)
from totealong.runs.requests.models import Request

register_media_viewers(
    union_all(
        select(Item.photo_id, Request.runner_id).join(Request),
        select(Item.photo_id, Request.requester_id).join(Request).where(IS_VISIBLE_TO_REQUESTER),
    )
)

_is_requested_item = Item.id == bindparam("item_id")
_locked_run = aliased(
    Run, LOCK_RUN_OF_VISIBLE_REQUEST.join(Item).where(_is_requested_item).subquery()
)

# The subquery locks the run before the join yields the row whose request and item are then locked.
LOCK_ITEM = (
    select(_locked_run, Request, Item)
    .join_from(Request, Item)
    .outerjoin(_locked_run, true())
    .where(_is_requested_item, IS_VISIBLE_TO_VIEWER)
    .with_for_update(of=[Request, Item], key_share=True)
)


class EditableItem(NamedTuple):
    item: Item
    request: Request
    # None for a surprise, which must not change its run.
    run: Run | None


def get_editable_item(user_id: UUID, item_id: UUID) -> EditableItem:
    """Lock the item's run, its request and the item, in that order, if it can still change."""
    row = db.session.execute(LOCK_ITEM, {"viewer_id": user_id, "item_id": item_id}).first()
    if row is None:
        raise NotFoundError("Item")
    locked_run, request, item = row
    run = None if request.surprise else locked_run
    if run:
        check_unfinished(run)
    check_open(request)
    return EditableItem(item, request, run)


def get_restorable_item(runner_id: UUID, item_id: UUID) -> tuple[RemovedItem, Request, Run]:
    """Lock the run from which `runner_id` removed the item, if its request can still change."""
    is_item = RemovedItem.id == item_id
    run = db.session.scalar(
        LOCK_RUN_OF_VISIBLE_REQUEST.join(RemovedItem).where(is_item, Run.runner_id == runner_id),
        {"viewer_id": runner_id},
    )
    row = db.session.execute(select(RemovedItem, Request).join(Request).where(is_item)).first()
    if run is None or row is None:
        raise NotFoundError("Item")
    removed_item, request = row
    check_unfinished(run)
    check_open(request)
    return removed_item, request, run
