from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from totealong.core.database import db
from totealong.core.errors import ForbiddenError, NotFoundError
from totealong.core.statements import aggregate_rows
from totealong.notifications.contents import ListAdded
from totealong.notifications.service import create_notifications
from totealong.runs.access import get_run_accepting_items
from totealong.runs.items.claims import claim_sources
from totealong.runs.items.models import Item
from totealong.runs.items.queries import insert_items
from totealong.runs.items.schemas import ItemResponse
from totealong.runs.models import Run
from totealong.runs.requests import access, transitions
from totealong.runs.requests.models import Request, get_request_id
from totealong.runs.requests.schemas import (
    RequestCreate,
    RequestCreateResponse,
    RequestDetailResponse,
    RequestResponse,
    RequestUpdate,
)
from totealong.runs.requests.serialization import (
    emit_new_items,
    emit_request_update,
    serialize_request,
    serialize_request_detail,
)
from totealong.runs.signals import run_items_changed
from totealong.users.models import User

_select_items = select(Item).filter_by(request_id=bindparam("entity_id")).order_by(Item.position)
_items_column = aggregate_rows(_select_items, ItemResponse).label("items")
SELECT_REQUEST_WITH_ITEMS = access.request_visibility.select_one.add_columns(_items_column)

# `from_statement` skips the ORM's bulk insert, which copies the statement on each execution.
UPSERT_REQUEST = select(Request, _items_column).from_statement(
    insert(Request)
    .values(added_item_count=bindparam("item_count"))
    .on_conflict_do_update(
        index_elements=[Request.id],
        set_={
            "added_item_count": Request.added_item_count + bindparam("item_count"),
            "status": "open",
            "version": Request.version + 1,
        },
    )
    .returning(Request, _items_column)
)


def get_request(user: User, request_id: UUID) -> RequestDetailResponse:
    parameters = {"viewer_id": user.id, "entity_id": request_id}
    row = db.session.execute(SELECT_REQUEST_WITH_ITEMS, parameters).first()
    if row is None:
        raise NotFoundError("Request")
    request, items = row
    return serialize_request_detail(request, items, user.id)


def add_items(user: User, run_id: UUID, fields: RequestCreate) -> RequestCreateResponse:
    access.check_item_count(len(fields.items))
    requester_id = fields.requester_id or user.id
    run = get_run_accepting_items(user, run_id, requester_id)
    new_items = claim_sources(fields.items, run, user_id=user.id, requester_id=requester_id)
    request, existing_items = _upsert_request(run, requester_id, len(new_items))
    access.check_item_count(len(existing_items) + len(new_items))
    rows = insert_items(
        request.id, new_items, first_position=request.added_item_count - len(new_items)
    )

    detail = serialize_request_detail(request, [*existing_items, *rows], user.id)
    emit_new_items(request, detail.items[len(existing_items) :])
    if new_items:
        content = ListAdded(run_id=run.id, chain_name=run.chain_name, item_count=len(new_items))
        create_notifications(user, {run.runner_id: content})
        run_items_changed.send(run, actor_id=user.id)
    new_item_ids = {item.id for item in new_items}
    skipped_item_ids = [item.id for item in fields.items if item.id not in new_item_ids]
    return RequestCreateResponse(**dict(detail), skipped_item_ids=skipped_item_ids)


def update_request(user: User, request_id: UUID, fields: RequestUpdate) -> RequestResponse:
    request, run = access.get_request_as_runner(user.id, request_id)
    seen_item_count = min(fields.seen_item_count or 0, request.added_item_count)
    if seen_item_count > request.seen_item_count:
        request.seen_item_count = seen_item_count
        db.session.flush()
        emit_request_update(request)
    if fields.status and fields.status != request.status:
        _change_status(user, request, run, fields.status)
    return serialize_request(request, user.id)


def _change_status(runner: User, request: Request, run: Run | None, status: str) -> None:
    access.check_open(request)
    if run is None and status == "declined":
        raise ForbiddenError("a surprise cannot be declined")
    if run is None:
        transitions.deliver_surprise(runner, request)
    elif status == "declined":
        transitions.decline_request(runner, request, run)
    else:
        transitions.deliver_request(runner, request, run)


def _upsert_request(
    run: Run, requester_id: UUID, item_count: int
) -> tuple[Request, list[ItemResponse]]:
    """Create or reopen the request, and add `item_count` to its `added_item_count`.

    Return it with the items that it already has.
    """
    request_id = get_request_id(run.id, requester_id)
    parameters = {
        "id": request_id,
        "entity_id": request_id,
        "run_id": run.id,
        "runner_id": run.runner_id,
        "requester_id": requester_id,
        "item_count": item_count,
    }
    request, existing_items = db.session.execute(UPSERT_REQUEST, parameters).one()
    return request, existing_items
